use std::collections::HashMap;
use std::net::SocketAddr;

use axum::extract::{ConnectInfo, FromRequest, Multipart, Request};
use axum::http::header::CONTENT_TYPE;
use axum::http::{HeaderMap, Method};
use bytes::Bytes;
use serde_json::Value;

#[derive(Clone, Debug)]
pub struct RecordedRequest {
    pub client_address: SocketAddr,
    pub method: Method,
    pub path: String,
    pub headers: HeaderMap,
    /// `Null` unless the body is JSON.
    pub json: Value,
    /// Empty unless the body is multipart.
    pub form: HashMap<String, Bytes>,
}

impl RecordedRequest {
    pub(super) async fn from_request(request: Request) -> Self {
        let &ConnectInfo(client_address) = request.extensions().get().unwrap();
        let mut recorded = Self {
            client_address,
            method: request.method().clone(),
            path: request.uri().path().to_owned(),
            headers: request.headers().clone(),
            json: Value::Null,
            form: HashMap::new(),
        };
        let content_type = recorded.headers.get(CONTENT_TYPE);
        if content_type.is_some_and(|value| value.as_bytes().starts_with(b"multipart/")) {
            let mut multipart = Multipart::from_request(request, &()).await.unwrap();
            while let Some(field) = multipart.next_field().await.unwrap() {
                let name = field.name().unwrap().to_owned();
                recorded.form.insert(name, field.bytes().await.unwrap());
            }
        } else {
            let body = Bytes::from_request(request, &()).await.unwrap();
            recorded.json = serde_json::from_slice(&body).unwrap_or_default();
        }
        recorded
    }

    pub fn get_form_text(&self, name: &str) -> Option<String> {
        let bytes = self.form.get(name)?;
        Some(String::from_utf8(bytes.to_vec()).unwrap())
    }

    /// Returns the text of each message of a chat request, the system message included.
    pub fn get_message_texts(&self) -> Vec<&str> {
        self.get_message_contents()
            .map(|content| content.as_str().or(content[0]["text"].as_str()).unwrap())
            .collect()
    }

    pub fn get_system_prompt(&self) -> &str {
        self.get_message_texts()[0]
    }

    pub fn get_last_user_text(&self) -> &str {
        self.get_message_texts().pop().unwrap()
    }

    pub fn count_images(&self) -> usize {
        self.get_message_contents()
            .filter(|content| content[1]["type"] == "image_url")
            .count()
    }

    fn get_message_contents(&self) -> impl Iterator<Item = &Value> {
        let messages = self.json["messages"].as_array().unwrap();
        messages.iter().map(|message| &message["content"])
    }
}
