mod code_limits;
mod codes;
mod sessions;

use serde_json::json;

use crate::support::{TestResponse, TestServer};

const EMAIL: &str = "ayesha@example.com";

impl TestServer {
    async fn request_code(&self, email: &str, language: &str) -> TestResponse {
        let body = json!({ "email": email, "language": language });
        self.create_anonymous_client()
            .post("/auth/code", body)
            .await
    }

    async fn verify_code(&self, email: &str, code: &str) -> TestResponse {
        let body = json!({ "email": email, "code": code });
        self.create_anonymous_client()
            .post("/auth/verify", body)
            .await
    }

    /// Requests a code for [`EMAIL`] and reads it from the mail.
    async fn issue_code(&self) -> String {
        self.request_code(EMAIL, "en").await.assert_success();
        self.mailbox.get_latest_code(EMAIL)
    }
}

fn build_wrong_code(code: &str) -> String {
    format!("{:06}", 999_999 - code.parse::<u32>().unwrap())
}
