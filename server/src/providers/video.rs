//! The `/videos` job API.

use std::time::Duration;

use bytes::Bytes;
use reqwest::{Method, StatusCode, header::HeaderMap};
use serde::{Deserialize, Serialize};
use serde_json::{Value, json};
use utoipa::ToSchema;

use super::{
    CallOptions, ProviderClient, ProviderError, RetryPolicy,
    diffusion::{Dimensions, generate_seed, sanitize_prompt},
};

const DOWNLOAD_OPTIONS: CallOptions = CallOptions {
    timeout: Duration::from_secs(120),
    max_response_bytes: 100 << 20,
    retry_policy: RetryPolicy::Idempotent,
};

#[derive(Clone, Copy, Deserialize, Serialize, ToSchema)]
pub enum VideoAspectRatio {
    #[serde(rename = "16:9")]
    Landscape,
    #[serde(rename = "9:16")]
    Portrait,
}

#[derive(Clone, Copy, clap::Args)]
pub(super) struct VideoSettings {
    /// Size requested for 16:9 videos.
    #[arg(long, env, default_value = "1280x720")]
    video_landscape_size: Dimensions,
    /// Size requested for 9:16 videos.
    #[arg(long, env, default_value = "720x1280")]
    video_portrait_size: Dimensions,
    /// Frame rate of the video model.
    #[arg(long, env, default_value_t = 24, value_parser = clap::value_parser!(u32).range(1..=120))]
    video_fps: u32,
}

pub enum VideoJobStatus {
    /// Queued or generating. SGLang does not distinguish the two.
    Pending,
    Completed,
    Failed(ProviderError),
}

pub struct VideoProvider {
    pub(super) client: ProviderClient,
    pub(super) settings: VideoSettings,
}

impl VideoProvider {
    pub fn max_concurrency(&self) -> usize {
        self.client.max_concurrency()
    }

    /// Starts a job and returns its id. Every call starts another job.
    pub async fn submit_job(
        &self,
        prompt: &str,
        aspect_ratio: VideoAspectRatio,
        duration_seconds: u32,
    ) -> Result<String, ProviderError> {
        let size = match aspect_ratio {
            VideoAspectRatio::Landscape => self.settings.video_landscape_size,
            VideoAspectRatio::Portrait => self.settings.video_portrait_size,
        };
        let fields = json!({
            "prompt": sanitize_prompt(prompt),
            "seconds": duration_seconds,
            "size": size.to_string(),
            "fps": self.settings.video_fps,
            // Wan needs 4k + 1 frames, and LTX-2 needs 8k + 1.
            "num_frames": self.settings.video_fps * duration_seconds + 1,
            "seed": generate_seed(),
        });
        let options = CallOptions {
            retry_policy: RetryPolicy::NonIdempotent,
            ..CallOptions::default()
        };
        let build_request = || {
            let form = self.client.build_form(fields.clone());
            self.client
                .build_request(Method::POST, "videos")
                .multipart(form)
        };
        let job: Value = self
            .client
            .send(options, build_request)
            .await?
            .parse_json()?;
        job["id"]
            .as_str()
            .filter(|job_id| is_valid_job_id(job_id))
            .map(str::to_owned)
            .ok_or_else(|| ProviderError::InvalidResponse("video job has no valid id".into()))
    }

    /// An `Err` means that the status is unknown, not that the job failed.
    pub async fn get_job_status(&self, job_id: &str) -> Result<VideoJobStatus, ProviderError> {
        let build_request = || {
            self.client
                .build_request(Method::GET, &format!("videos/{job_id}"))
        };
        let response = match self
            .client
            .send(CallOptions::default(), build_request)
            .await
        {
            Err(error) if is_job_failure(&error) => return Ok(VideoJobStatus::Failed(error)),
            result => result?,
        };
        let job: Value = response.parse_json()?;
        Ok(match job["status"].as_str() {
            Some("completed") => VideoJobStatus::Completed,
            Some("failed") => VideoJobStatus::Failed(classify_job_error(&job)),
            _ => VideoJobStatus::Pending,
        })
    }

    /// Returns the completed job's video, not yet validated.
    pub async fn download_video(&self, job_id: &str) -> Result<Bytes, ProviderError> {
        let build_request = || {
            self.client
                .build_request(Method::GET, &format!("videos/{job_id}/content"))
        };
        Ok(self
            .client
            .send(DOWNLOAD_OPTIONS, build_request)
            .await?
            .body)
    }

    /// Also succeeds if the provider does not know `job_id`.
    pub async fn delete_job(&self, job_id: &str) -> Result<(), ProviderError> {
        self.client
            .delete_resource(&format!("videos/{job_id}"))
            .await
    }
}

/// The id becomes one segment of a URL path.
fn is_valid_job_id(job_id: &str) -> bool {
    job_id.starts_with(|character: char| character.is_ascii_alphanumeric())
        && job_id
            .bytes()
            .all(|byte| byte.is_ascii_alphanumeric() || b"-_.:".contains(&byte))
}

/// A restarted engine answers 404, and vLLM-Omni sends a failed job with an HTTP error status.
fn is_job_failure(error: &ProviderError) -> bool {
    match error {
        ProviderError::Blocked | ProviderError::ContextOverflow => true,
        ProviderError::Status { status, body, .. } => {
            *status == StatusCode::NOT_FOUND
                || serde_json::from_slice::<Value>(body).is_ok_and(|job| job["status"] == "failed")
        }
        _ => false,
    }
}

/// Reads only the job's `error`, because its other fields can hold the prompt.
fn classify_job_error(job: &Value) -> ProviderError {
    let body = json!({ "error": job["error"] }).to_string();
    ProviderError::from_response(StatusCode::OK, &HeaderMap::new(), body.into())
}
