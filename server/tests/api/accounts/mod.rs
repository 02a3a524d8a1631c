mod deletion;
mod preferences;

use reqwest::Method;
use serde_json::json;

use crate::support::{TestClient, TestResponse, send_request};

impl TestClient {
    pub async fn delete_account(&self) {
        self.request_deletion("DELETE").await.assert_success();
    }

    async fn request_deletion(&self, confirmation: &str) -> TestResponse {
        let body = json!({ "confirmation": confirmation });
        send_request(self.build_request(Method::DELETE, "/account").json(&body)).await
    }
}
