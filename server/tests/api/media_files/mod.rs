mod delivery;
mod lifetime;
mod s3;

use khayal_server::{media::MediaFormat, media_files};

use crate::support::{TestClient, TestServer};

impl TestServer {
    /// Stores `content` as an unreferenced file of `client`, and returns its URL.
    pub async fn store_file(&self, client: &TestClient, content: &'static str) -> String {
        let name = media_files::store_file(
            &self.state,
            client.user_id,
            MediaFormat::M4a,
            content.into(),
        )
        .await;
        media_files::build_url(&name.unwrap())
    }
}
