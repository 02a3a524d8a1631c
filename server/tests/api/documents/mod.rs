mod failures;
mod files;
mod formats;
mod pdf_content;
mod retrieval;
mod summaries;
mod uploads;
mod user_data;
mod vision;

use khayal_server::documents::{DocumentContext, DocumentQuestion, retrieve_context};
use reqwest::multipart::{Form, Part};
use serde::Deserialize;
use uuid::Uuid;

use crate::support::{TestClient, TestResponse, TestServer, wait_until};

#[derive(Debug, Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct TestDocument {
    pub id: Uuid,
    status: String,
    error_code: Option<String>,
    #[serde(rename = "pages")]
    page_count: usize,
    unread_page_numbers: Vec<usize>,
}

impl TestDocument {
    pub fn build_path(&self) -> String {
        format!("/documents/{}", self.id)
    }

    #[track_caller]
    fn assert_failure(&self, expected_code: &str) {
        assert_eq!(
            (&*self.status, self.error_code.as_deref()),
            ("failed", Some(expected_code))
        );
    }
}

impl TestClient {
    async fn post_document(&self, file_name: &str, content: impl AsRef<[u8]>) -> TestResponse {
        let file = Part::bytes(content.as_ref().to_vec()).file_name("upload");
        let form = Form::new()
            .text("fileName", file_name.to_owned())
            .part("file", file);
        self.post_multipart("/documents", form).await
    }

    async fn start_document_upload(&self, content: impl AsRef<[u8]>) -> TestDocument {
        let response = self.post_document("Notes", content).await;
        serde_json::from_value(response.assert_success().parse_json()).unwrap()
    }

    async fn wait_for_processing(&self, document: &TestDocument) -> TestDocument {
        wait_until("the document is processed", async || {
            let body = self.get_json(&document.build_path()).await;
            (body["status"] != "processing").then(|| serde_json::from_value(body).unwrap())
        })
        .await
    }

    /// Uploads `content` and waits until the document is `ready` or `failed`.
    pub async fn upload_document(&self, content: impl AsRef<[u8]>) -> TestDocument {
        self.wait_for_processing(&self.start_document_upload(content).await)
            .await
    }

    async fn get_page_text(&self, document: &TestDocument, page_number: usize) -> String {
        let page = self
            .get_json(&format!("{}/pages/{page_number}", document.build_path()))
            .await;
        page["text"].as_str().unwrap().to_owned()
    }

    async fn extract_first_page(&self, content: impl AsRef<[u8]>) -> String {
        self.get_page_text(&self.upload_document(content).await, 1)
            .await
    }
}

impl TestServer {
    /// Retrieves the context for the last of `messages`.
    async fn retrieve_context(
        &self,
        document: &TestDocument,
        messages: &[&str],
    ) -> anyhow::Result<DocumentContext> {
        let (text, earlier_messages) = messages.split_last().unwrap();
        let earlier_messages: Vec<String> = earlier_messages
            .iter()
            .map(|&text| text.to_owned())
            .collect();
        let question = DocumentQuestion {
            document_id: document.id,
            text,
            earlier_messages: &earlier_messages,
        };
        retrieve_context(&self.state, question).await
    }
}
