//! Runs one attempt at a job under its lease.

use std::{
    panic::AssertUnwindSafe,
    time::{Duration, Instant},
};

use futures::FutureExt;
use sqlx::PgPool;

use super::{AbandonReason, Job, JobHandler, queries, worker::Worker};
use crate::telemetry;

pub(super) const LEASE_DURATION: Duration = Duration::from_secs(30);
const LEASE_RENEWAL_INTERVAL: Duration = Duration::from_secs(10);
const MAX_RETRY_DELAY: Duration = Duration::from_secs(10 * 60);

/// Runs the handler and records how it ended. After an error, the lease's expiry retries the job.
pub(super) async fn run_attempt(worker: &Worker<impl JobHandler>, job: &Job) -> anyhow::Result<()> {
    let max_attempts = worker.options.max_attempts.unwrap_or(i32::MAX);
    if job.attempt_count > max_attempts {
        return abandon_exhausted_job(worker, job).await;
    }

    let start_time = Instant::now();
    let attempt = run_handler(&worker.handler, job).inspect(|result| {
        let kind = worker.options.kind.as_label();
        telemetry::record_job_attempt(kind, result.is_ok(), start_time.elapsed());
    });
    let pool = &worker.state.pool;
    let retry_delay = tokio::select! {
        result = attempt => match result {
            Ok(()) => {
                queries::delete_leased_job(pool, job).await?;
                return Ok(());
            }
            Err(error) => {
                tracing::error!(error = format!("{error:#}"), "job attempt failed");
                if job.attempt_count == max_attempts {
                    return abandon_exhausted_job(worker, job).await;
                }
                calculate_retry_delay(job.attempt_count)
            }
        },
        // Releasing the lease lets another replica resume the job without waiting for its expiry.
        () = worker.state.shutdown.cancelled() => return Ok(queries::release_job(pool, job).await?),
        () = renew_lease_until_lost(pool, job) => return Ok(()),
        () = wait_for_deadline(job) => return Ok(()),
    };
    queries::postpone_next_claim(pool, job, retry_delay).await?;
    Ok(())
}

async fn run_handler(handler: &impl JobHandler, job: &Job) -> anyhow::Result<()> {
    let result = AssertUnwindSafe(handler.run_job(job)).catch_unwind().await;
    result.unwrap_or_else(|_| Err(anyhow::anyhow!("job handler panicked")))
}

async fn renew_lease_until_lost(pool: &PgPool, job: &Job) {
    loop {
        tokio::time::sleep(LEASE_RENEWAL_INTERVAL).await;
        match queries::postpone_next_claim(pool, job, LEASE_DURATION).await {
            Ok(true) => {}
            Ok(false) => return,
            // The attempt continues through a database outage: its final write is fenced.
            Err(error) => tracing::warn!(%error, "lease renewal failed"),
        }
    }
}

async fn wait_for_deadline(job: &Job) {
    match job.seconds_until_deadline {
        Some(seconds) => tokio::time::sleep(Duration::from_secs_f64(seconds)).await,
        None => std::future::pending().await,
    }
}

async fn abandon_exhausted_job(worker: &Worker<impl JobHandler>, job: &Job) -> anyhow::Result<()> {
    let mut transaction = worker.state.pool.begin().await?;
    if job.complete(&mut transaction).await? {
        let reason = AbandonReason::AttemptsExhausted;
        worker
            .handler
            .abandon_job(&mut transaction, job.subject_id, reason)
            .await?;
        transaction.commit().await?;
        tracing::error!("job abandoned after its last attempt");
        telemetry::record_abandoned_job(worker.options.kind.as_label(), reason.as_label());
    }
    Ok(())
}

/// 1 s after the first attempt, doubled after each later one.
fn calculate_retry_delay(attempt_count: i32) -> Duration {
    let exponent = (attempt_count - 1).unsigned_abs();
    Duration::from_secs(2_u64.saturating_pow(exponent)).min(MAX_RETRY_DELAY)
}

#[cfg(test)]
mod tests {
    use super::*;

    struct PanickingHandler;

    impl JobHandler for PanickingHandler {
        async fn run_job(&self, _job: &Job) -> anyhow::Result<()> {
            panic!("defect in the handler")
        }
    }

    #[tokio::test]
    async fn treats_panic_as_failed_attempt() {
        let job = Job {
            subject_id: uuid::Uuid::nil(),
            id: 1,
            attempt_count: 1,
            seconds_until_deadline: None,
        };

        let result = run_handler(&PanickingHandler, &job).await;

        assert_eq!(result.unwrap_err().to_string(), "job handler panicked");
    }

    #[test]
    fn doubles_retry_delay_after_each_attempt() {
        let delays = [1, 2, 3].map(|attempt_count| calculate_retry_delay(attempt_count).as_secs());

        assert_eq!(delays, [1, 2, 4]);
    }

    #[test]
    fn caps_retry_delay() {
        assert_eq!(calculate_retry_delay(1_000), MAX_RETRY_DELAY);
    }
}
