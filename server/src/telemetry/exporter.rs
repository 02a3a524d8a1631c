//! The listener that Prometheus scrapes.

use std::time::Duration;

use anyhow::Context;
use axum::{Router, routing::get};
use futures::future;
use metrics_exporter_prometheus::{PrometheusBuilder, PrometheusHandle};
use tokio::net::TcpListener;

use crate::{jobs, state::AppState};

const UPKEEP_INTERVAL: Duration = Duration::from_secs(5);
const DURATION_BUCKETS_SECONDS: [f64; 14] = [
    0.002, 0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 0.5, 1.0, 2.5, 10.0, 30.0, 120.0, 600.0,
];

#[derive(clap::Args)]
pub struct MetricsSettings {
    /// `host:port` that serves `GET /metrics` over plain HTTP, without authentication.
    #[arg(long, env)]
    metrics_address: Option<String>,
}

/// Installs the process-wide recorder and serves it, if `METRICS_ADDRESS` is set.
pub async fn start_exporter(state: &AppState) -> anyhow::Result<()> {
    let Some(address) = &state.settings.metrics.metrics_address else {
        return Ok(());
    };
    let listener = TcpListener::bind(address)
        .await
        .with_context(|| format!("cannot bind METRICS_ADDRESS `{address}`"))?;
    let recorder = PrometheusBuilder::new()
        .set_buckets(&DURATION_BUCKETS_SECONDS)?
        .install_recorder()?;
    start_upkeep(state, recorder.clone());
    jobs::start_periodic_task(
        state,
        "queue metrics",
        UPKEEP_INTERVAL,
        |state| async move { Ok(jobs::measure_queues(&state.pool).await?) },
    );

    tracing::info!(address = %listener.local_addr()?, "serving metrics");
    let router = Router::new().route("/metrics", get(async move || recorder.render()));
    // Not a tracked task: the metrics stay available while shutdown waits for replies.
    tokio::spawn(axum::serve(listener, router).into_future());
    Ok(())
}

/// The recorder keeps every histogram sample in memory until its upkeep runs.
fn start_upkeep(state: &AppState, recorder: PrometheusHandle) {
    jobs::start_periodic_task(state, "metrics upkeep", UPKEEP_INTERVAL, move |_state| {
        recorder.run_upkeep();
        future::ok(())
    });
}
