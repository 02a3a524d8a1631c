mod deletion;
mod erasure;
mod export;
mod preferences;

use std::collections::BTreeMap;

use async_zip::base::read1::seek::ZipArchiveReader;
use futures::{AsyncReadExt, io::Cursor};
use reqwest::{Method, header::CONTENT_TYPE};
use serde_json::json;

use crate::support::{TestClient, TestResponse, send_request};

impl TestClient {
    /// Returns the content of each file in the user's export, by path.
    pub async fn export_files(&self) -> BTreeMap<String, Vec<u8>> {
        let response = self.get("/account/export").await;
        assert_eq!(
            response.assert_success().headers[CONTENT_TYPE],
            "application/zip"
        );
        let mut archive = ZipArchiveReader::open(Cursor::new(response.body))
            .await
            .unwrap();
        let mut files = BTreeMap::new();
        for index in 0..archive.cdrs().len() {
            let path = archive.cdrs()[index].insecure_file_name.as_bytes().to_vec();
            let mut content = Vec::new();
            archive
                .file(index)
                .await
                .unwrap()
                .read_to_end(&mut content)
                .await
                .unwrap();
            files.insert(String::from_utf8(path).unwrap(), content);
        }
        files
    }

    pub async fn delete_account(&self) {
        self.request_deletion("DELETE").await.assert_success();
    }

    async fn request_deletion(&self, confirmation: &str) -> TestResponse {
        let body = json!({ "confirmation": confirmation });
        send_request(self.build_request(Method::DELETE, "/account").json(&body)).await
    }
}
