mod clone_faults;
mod clone_limits;
mod cloning;
mod profiles;
mod stock;
mod transcriptions;

use reqwest::{
    StatusCode,
    multipart::{Form, Part},
};
use serde_json::Value;

use crate::support::{TestClient, TestResponse, build_speech_wav};

/// The file name and content type are generic, because the server must not rely on them.
pub fn build_recording_form(recording: Vec<u8>) -> Form {
    Form::new().part("file", Part::bytes(recording).file_name("recording"))
}

fn build_clone_form(name: &str, sample: Vec<u8>) -> Form {
    build_recording_form(sample)
        .text("name", name.to_owned())
        .text("consent", "true")
}

fn build_voice_path(voice: &Value) -> String {
    format!("/voices/{}", voice["id"].as_str().unwrap())
}

impl TestClient {
    pub async fn clone_voice(&self, name: &str) -> Value {
        let response = self
            .post_multipart("/voices", build_clone_form(name, build_speech_wav(30.0)))
            .await;
        response.assert_status(StatusCode::CREATED).parse_json()
    }

    async fn post_voice_sample(&self, sample: Vec<u8>) -> TestResponse {
        self.post_multipart("/voices", build_clone_form("My voice", sample))
            .await
    }

    async fn list_cloned_voices(&self) -> Vec<Value> {
        let page = self.get_json("/voices").await;
        let voices = page["items"].as_array().unwrap().iter();
        voices
            .filter(|voice| voice["kind"] == "cloned")
            .cloned()
            .collect()
    }
}
