//! Claims the jobs of one kind and enforces their deadlines.

use std::{num::NonZeroU64, sync::Arc, time::Duration};

use tokio::sync::Semaphore;
use tracing::Instrument;

use super::{
    AbandonReason, Job, JobHandler, JobKind,
    attempt::{LEASE_DURATION, run_attempt},
    queries, start_periodic_task,
};
use crate::{state::AppState, telemetry};

const DEADLINE_CHECK_INTERVAL: Duration = Duration::from_secs(2);

#[derive(clap::Args)]
pub struct JobSettings {
    /// How often an idle worker looks for retries, expired leases and other replicas' jobs.
    #[arg(long, env, default_value = "2")]
    job_poll_interval_seconds: NonZeroU64,
}

pub struct WorkerOptions {
    pub kind: JobKind,
    /// Simultaneous attempts in this process.
    pub max_concurrency: usize,
    /// `None` retries until the job succeeds or reaches its deadline.
    pub max_attempts: Option<i32>,
}

pub(super) struct Worker<H> {
    pub state: AppState,
    pub options: WorkerOptions,
    pub handler: H,
}

/// Runs the jobs of `options.kind` with `handler` until shutdown.
pub fn start_worker(state: &AppState, options: WorkerOptions, handler: impl JobHandler) {
    let worker = Arc::new(Worker {
        state: state.clone(),
        options,
        handler,
    });
    state.tasks.spawn(Arc::clone(&worker).dispatch_jobs());
    start_periodic_task(
        state,
        "abandon overdue jobs",
        DEADLINE_CHECK_INTERVAL,
        move |_| Arc::clone(&worker).abandon_overdue_jobs(),
    );
}

impl<H: JobHandler> Worker<H> {
    async fn dispatch_jobs(self: Arc<Self>) {
        let permits = Arc::new(Semaphore::new(self.options.max_concurrency));
        while let Ok(permit) = Arc::clone(&permits).acquire_owned().await
            && let Some(job) = self.claim_next_job().await
        {
            let span = tracing::info_span!(
                "job",
                kind = ?self.options.kind,
                subject_id = %job.subject_id,
                attempt_count = job.attempt_count,
            );
            let worker = Arc::clone(&self);
            let attempt = async move {
                if let Err(error) = run_attempt(&worker, &job).await {
                    tracing::error!(error = format!("{error:#}"), "job outcome not recorded");
                }
                drop(permit);
            };
            self.state.tasks.spawn(attempt.instrument(span));
        }
    }

    /// Waits for a claimable job. Returns `None` on shutdown.
    async fn claim_next_job(&self) -> Option<Job> {
        let kind = self.options.kind;
        let poll_interval =
            Duration::from_secs(self.state.settings.jobs.job_poll_interval_seconds.get());
        while !self.state.shutdown.is_cancelled() {
            match queries::claim_job(&self.state.pool, kind, LEASE_DURATION).await {
                Ok(Some(job)) => return Some(job),
                Ok(None) => {}
                Err(error) => tracing::error!(%error, ?kind, "job claim failed"),
            }
            tokio::select! {
                () = self.state.jobs.wait_for_wake_signal(kind) => {}
                () = tokio::time::sleep(poll_interval) => {}
                () = self.state.shutdown.cancelled() => {}
            }
        }
        None
    }

    async fn abandon_overdue_jobs(self: Arc<Self>) -> anyhow::Result<()> {
        let kind = self.options.kind;
        let reason = AbandonReason::TimedOut;
        loop {
            let mut transaction = self.state.pool.begin().await?;
            let Some(subject_id) = queries::delete_overdue_job(&mut transaction, kind).await?
            else {
                return Ok(());
            };
            self.handler
                .abandon_job(&mut transaction, subject_id, reason)
                .await?;
            transaction.commit().await?;
            tracing::warn!(?kind, %subject_id, "job timed out");
            telemetry::record_abandoned_job(kind.as_label(), reason.as_label());
        }
    }
}
