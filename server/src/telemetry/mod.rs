//! Prometheus metrics. `docs/deployment.md` describes each of them.
//!
//! Every label has a fixed set of values, so no request can add a time series of its own. Without
//! `METRICS_ADDRESS` no recorder is installed, and the values are discarded.

mod exporter;

use std::time::Duration;

use axum::http::{Method, StatusCode};
use metrics::{counter, gauge, histogram};

pub use exporter::{MetricsSettings, start_exporter};

const METHOD_LABELS: [&str; 6] = ["GET", "POST", "PUT", "PATCH", "DELETE", "HEAD"];

/// `route` is the matched pattern, such as `/creations/{id}`.
pub fn record_http_request(
    method: &Method,
    route: Option<&str>,
    status: StatusCode,
    duration: Duration,
) {
    let method_label = METHOD_LABELS.into_iter().find(|label| method == label);
    histogram!(
        "khayal_http_request_duration_seconds",
        "method" => method_label.unwrap_or("other"),
        "route" => route.unwrap_or("unmatched").to_owned(),
        "status" => status.as_str().to_owned(),
    )
    .record(duration);
}

pub fn record_provider_call(capability: &'static str, outcome: &'static str, duration: Duration) {
    histogram!(
        "khayal_provider_call_duration_seconds",
        "capability" => capability,
        "outcome" => outcome,
    )
    .record(duration);
}

pub fn record_active_replies(reply_count: usize) {
    gauge!("khayal_active_replies").set(reply_count as f64);
}

pub fn record_finished_reply(status: &'static str) {
    counter!("khayal_replies_total", "status" => status).increment(1);
}

pub fn record_job_queue(kind: &'static str, job_count: i64, oldest_age_seconds: f64) {
    gauge!("khayal_unfinished_jobs", "kind" => kind).set(job_count as f64);
    gauge!("khayal_oldest_job_age_seconds", "kind" => kind).set(oldest_age_seconds);
}

pub fn record_job_attempt(kind: &'static str, is_completed: bool, duration: Duration) {
    histogram!(
        "khayal_job_attempt_duration_seconds",
        "kind" => kind,
        "outcome" => if is_completed { "completed" } else { "error" },
    )
    .record(duration);
}

pub fn record_abandoned_job(kind: &'static str, reason: &'static str) {
    counter!("khayal_abandoned_jobs_total", "kind" => kind, "reason" => reason).increment(1);
}

pub fn record_charge(reason: &'static str, credit_count: i32) {
    counter!("khayal_charged_credits_total", "reason" => reason)
        .increment(credit_count.unsigned_abs().into());
}

pub fn record_refund(credit_count: i32) {
    counter!("khayal_refunded_credits_total").increment(credit_count.unsigned_abs().into());
}
