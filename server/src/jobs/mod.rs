//! Durable jobs, leased from PostgreSQL.
//!
//! A job is enqueued in the transaction that creates its subject, and deleted in the transaction
//! that records its outcome. Whoever deletes the row decides the outcome, so a job has exactly
//! one. A transaction locks a job's row before the row of its subject.

mod attempt;
mod periodic;
mod queries;
mod worker;

use std::collections::HashMap;

use sqlx::{PgConnection, PgPool};
use tokio::sync::Notify;
use uuid::Uuid;

pub use periodic::start_periodic_task;
pub use queries::{cancel_jobs, enqueue_delayed_job, enqueue_job};
pub use worker::{JobSettings, WorkerOptions, start_worker};

use crate::telemetry;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, sqlx::Type)]
#[sqlx(type_name = "job_kind", rename_all = "snake_case")]
pub enum JobKind {
    Image,
    Video,
    Audio,
    VideoDeletion,
    VoiceCloning,
    VoiceDeletion,
    Document,
    AccountErasure,
}

impl JobKind {
    const ALL: [Self; 8] = [
        Self::Image,
        Self::Video,
        Self::Audio,
        Self::VideoDeletion,
        Self::VoiceCloning,
        Self::VoiceDeletion,
        Self::Document,
        Self::AccountErasure,
    ];

    fn as_label(self) -> &'static str {
        match self {
            Self::Image => "image",
            Self::Video => "video",
            Self::Audio => "audio",
            Self::VideoDeletion => "video_deletion",
            Self::VoiceCloning => "voice_cloning",
            Self::VoiceDeletion => "voice_deletion",
            Self::Document => "document",
            Self::AccountErasure => "account_erasure",
        }
    }
}

/// One attempt at a job.
pub struct Job {
    pub subject_id: Uuid,
    id: i64,
    attempt_count: i32,
    /// Measured by the database when the attempt began, so that clock skew has no effect.
    seconds_until_deadline: Option<f64>,
}

impl Job {
    /// Deletes the job. Call it first in the transaction that stores the job's result.
    ///
    /// Returns false if the job was reclaimed, was cancelled or is past its deadline. The caller
    /// must then discard the result.
    pub async fn complete(&self, connection: &mut PgConnection) -> sqlx::Result<bool> {
        queries::delete_leased_job(connection, self).await
    }
}

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum AbandonReason {
    TimedOut,
    AttemptsExhausted,
}

impl AbandonReason {
    fn as_label(self) -> &'static str {
        match self {
            Self::TimedOut => "timed_out",
            Self::AttemptsExhausted => "attempts_exhausted",
        }
    }
}

pub trait JobHandler: Send + Sync + 'static {
    /// Runs one attempt. `Ok` deletes the job; an error or a panic schedules a retry.
    ///
    /// The future is dropped at the job's deadline, when the lease is lost and on shutdown.
    fn run_job(&self, job: &Job) -> impl Future<Output = anyhow::Result<()>> + Send;

    /// Records that the job will not run again, in the transaction that deletes it.
    fn abandon_job(
        &self,
        _connection: &mut PgConnection,
        _subject_id: Uuid,
        _reason: AbandonReason,
    ) -> impl Future<Output = anyhow::Result<()>> + Send {
        async { Ok(()) }
    }
}

/// The signals that wake this process's workers between polls.
pub struct JobQueue {
    wake_signals: HashMap<JobKind, Notify>,
}

impl Default for JobQueue {
    fn default() -> Self {
        let wake_signals = JobKind::ALL.map(|kind| (kind, Notify::new())).into();
        Self { wake_signals }
    }
}

impl JobQueue {
    /// Makes the worker for `kind` look for jobs now. Call it after committing a new job.
    pub fn wake_worker(&self, kind: JobKind) {
        self.wake_signals[&kind].notify_one();
    }

    async fn wait_for_wake_signal(&self, kind: JobKind) {
        self.wake_signals[&kind].notified().await;
    }
}

/// Updates the metrics of every kind's queue, which all replicas share.
pub async fn measure_queues(pool: &PgPool) -> sqlx::Result<()> {
    for queue in queries::list_queue_sizes(pool).await? {
        telemetry::record_job_queue(
            queue.kind.as_label(),
            queue.job_count,
            queue.oldest_age_seconds,
        );
    }
    Ok(())
}
