mod audio;
mod deletion;
mod gallery;
mod image_faults;
mod images;
mod prompts;
mod recovery;
mod requests;
mod video_faults;
mod videos;

use reqwest::StatusCode;
use serde_json::{Value, json};

use crate::{
    provider_mock::{Gate, IMAGE_GENERATION, MockResponse, VIDEO_STATUS},
    support::{TestClient, TestResponse, TestServer, wait_until},
};

pub const PROMPT: &str = "Kites over the roofs of Lahore";

pub fn build_image_request(image_count: usize) -> Value {
    let params = json!({ "aspectRatio": "1:1", "imageCount": image_count });
    json!({ "kind": "image", "prompt": PROMPT, "params": params })
}

pub fn build_video_request(duration_seconds: u32) -> Value {
    let params = json!({ "aspectRatio": "16:9", "durationSeconds": duration_seconds });
    json!({ "kind": "video", "prompt": PROMPT, "params": params })
}

pub fn build_audio_request(text: &str, voice_id: Option<&str>) -> Value {
    json!({ "kind": "audio", "prompt": text, "params": { "voiceId": voice_id } })
}

pub fn build_creation_path(creation: &Value) -> String {
    format!("/creations/{}", creation["id"].as_str().unwrap())
}

fn replace_prompt(mut request: Value, prompt: &str) -> Value {
    request["prompt"] = prompt.into();
    request
}

#[track_caller]
pub fn assert_outcome(creation: &Value, expected_status: &str, expected_error_code: &str) {
    assert_eq!(creation["status"], expected_status);
    assert_eq!(creation["errorCode"], expected_error_code);
}

impl TestClient {
    /// Returns the creations of `request` without waiting for them.
    pub async fn start_creations(&self, request: Value) -> Vec<Value> {
        let response = self.post("/creations", request).await;
        let body = response.assert_status(StatusCode::CREATED).parse_json();
        body["items"].as_array().unwrap().clone()
    }

    pub async fn start_creation(&self, request: Value) -> Value {
        self.start_creations(request).await.remove(0)
    }

    /// Returns the first creation of `request` once it has finished.
    pub async fn generate_creation(&self, request: Value) -> Value {
        self.wait_for_creation(&self.start_creation(request).await)
            .await
    }

    pub async fn wait_for_creation(&self, creation: &Value) -> Value {
        wait_until("the creation has finished", async || {
            let creation = self.get_json(&build_creation_path(creation)).await;
            let is_unfinished = matches!(creation["status"].as_str(), Some("queued" | "running"));
            (!is_unfinished).then_some(creation)
        })
        .await
    }

    pub async fn wait_for_all_creations(&self) -> Vec<Value> {
        wait_until("every creation has finished", async || {
            self.list_creations("unfinished=true")
                .await
                .is_empty()
                .then_some(())
        })
        .await;
        self.list_creations("").await
    }

    pub async fn list_creations(&self, query: &str) -> Vec<Value> {
        let page = self.get_json(&format!("/creations?{query}")).await;
        page["items"].as_array().unwrap().clone()
    }

    /// `url` is a JSON string, such as a creation's `fileUrl`.
    pub async fn download_file(&self, url: &Value) -> TestResponse {
        self.get(url.as_str().unwrap()).await
    }
}

impl TestServer {
    /// Makes the image provider withhold its images until the returned gate is open.
    pub fn hold_images(&self) -> Gate {
        let gate = Gate::default();
        let response = MockResponse::generated_image().hold_until(&gate);
        self.providers
            .set_responder(&IMAGE_GENERATION, move |_| response.clone());
        gate
    }

    pub fn set_video_job_status(&self, status: &'static str) {
        self.providers
            .set_responder(&VIDEO_STATUS, move |_| MockResponse::video_job(status));
    }

    pub async fn expire_job_deadlines(&self) {
        self.execute_sql("UPDATE jobs SET deadline_at = now() WHERE deadline_at IS NOT NULL")
            .await;
    }

    /// Ends every lease and retry delay.
    pub async fn make_jobs_claimable(&self) {
        self.execute_sql("UPDATE jobs SET claimable_at = now()")
            .await;
    }

    /// Waits for attempts that no longer have a job row. Each attempt is one tracked task.
    pub async fn wait_for_task_count(&self, task_count: usize) {
        wait_until("the attempts have ended", async || {
            (self.state.tasks.len() <= task_count).then_some(())
        })
        .await;
    }

    pub async fn wait_until_no_jobs(&self) {
        self.wait_until_no_rows("SELECT FROM jobs").await;
    }

    pub async fn wait_until_no_files(&self) {
        self.wait_until_no_rows("SELECT FROM media_files").await;
        let paths = self.list_media_files();
        assert!(paths.is_empty(), "orphaned files: {paths:?}");
    }

    pub async fn wait_until_no_rows(&self, query: &'static str) {
        wait_until(&format!("`{query}` returns no row"), async || {
            let row = sqlx::query(query).fetch_optional(&self.pool).await.unwrap();
            row.is_none().then_some(())
        })
        .await;
    }
}
