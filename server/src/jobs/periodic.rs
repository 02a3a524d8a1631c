//! Recurring maintenance tasks.

use std::{sync::Arc, time::Duration};

use tokio::sync::Notify;
use tokio_cron_scheduler::{Job as ScheduledJob, JobScheduler, JobSchedulerError};

use crate::state::AppState;

/// Runs `run_task` at startup and then every `interval` (whole seconds), until shutdown.
///
/// Runs in one process never overlap, but every replica runs the task, so it must be idempotent.
pub fn start_periodic_task<F, R>(
    state: &AppState,
    name: &'static str,
    interval: Duration,
    run_task: F,
) where
    F: Fn(AppState) -> R + Send + 'static,
    R: Future<Output = anyhow::Result<()>> + Send,
{
    let tasks = state.tasks.clone();
    let state = state.clone();
    tasks.spawn(async move {
        let tick = Arc::new(Notify::new());
        let mut scheduler = match start_scheduler(interval, Arc::clone(&tick)).await {
            Ok(scheduler) => scheduler,
            Err(error) => {
                // Timeouts and refunds depend on these tasks, so the server stops without them.
                tracing::error!(%error, name, "periodic task not scheduled");
                return state.shutdown.cancel();
            }
        };
        while !state.shutdown.is_cancelled() {
            if let Err(error) = run_task(state.clone()).await {
                tracing::error!(error = format!("{error:#}"), name, "periodic task failed");
            }
            state.shutdown.run_until_cancelled(tick.notified()).await;
        }
        if let Err(error) = scheduler.shutdown().await {
            tracing::warn!(%error, name, "scheduler shutdown failed");
        }
    });
}

async fn start_scheduler(
    interval: Duration,
    tick: Arc<Notify>,
) -> Result<JobScheduler, JobSchedulerError> {
    let scheduler = JobScheduler::new().await?;
    scheduler
        .add(ScheduledJob::new_repeated(interval, move |_, _| {
            tick.notify_one()
        })?)
        .await?;
    scheduler.start().await?;
    Ok(scheduler)
}
