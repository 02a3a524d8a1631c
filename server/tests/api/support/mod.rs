//! The server, client and stand-ins that all API tests share.

mod billing;
mod client;
mod mailbox;
mod process;
mod recordings;
mod response;
mod server;
mod settings;

use std::time::Duration;

use chrono::{DateTime, Utc};
use serde_json::Value;

pub use billing::{build_receipt_claims, sign_receipt};
pub use client::TestClient;
pub use khayal_server::catalog::Plan;
pub use process::ServerProcess;
pub use recordings::{
    build_noise_wav, build_silent_wav, build_speech_wav, build_video, convert_wav, probe_stream,
};
pub use response::{TestResponse, send_request};
pub use server::{TestServer, start_test_server, start_test_server_with};
pub use settings::RECEIPT_SECRET;

const WAIT_TIMEOUT: Duration = Duration::from_secs(60);
const POLL_INTERVAL: Duration = Duration::from_millis(25);

/// Polls until `get_value` returns a value. `condition` names it in the timeout's message.
pub async fn wait_until<T>(condition: &str, mut get_value: impl AsyncFnMut() -> Option<T>) -> T {
    let deadline = tokio::time::Instant::now() + WAIT_TIMEOUT;
    loop {
        if let Some(value) = get_value().await {
            return value;
        }
        assert!(
            tokio::time::Instant::now() < deadline,
            "timed out waiting until {condition}"
        );
        tokio::time::sleep(POLL_INTERVAL).await;
    }
}

pub fn parse_time(value: &Value) -> DateTime<Utc> {
    value.as_str().unwrap().parse().unwrap()
}
