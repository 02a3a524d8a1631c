mod review;
mod submission;

use serde_json::{Value, json};

use crate::{creations::build_image_request, support::TestClient};

fn build_report(creation: &Value) -> Value {
    json!({ "targetType": "creation", "targetId": creation["id"], "reason": "violent" })
}

impl TestClient {
    /// Returns the image as it was before the report.
    pub async fn generate_and_report_image(&self) -> Value {
        let creation = self.generate_creation(build_image_request(1)).await;
        self.post("/reports", build_report(&creation))
            .await
            .assert_success();
        creation
    }
}
