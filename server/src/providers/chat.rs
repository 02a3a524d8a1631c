use std::time::Duration;

use base64::Engine;
use base64::prelude::BASE64_STANDARD;
use reqwest::{Method, RequestBuilder};
use serde::Deserialize;
use serde_json::{Value, json};

use super::reasoning::ReasoningFilter;
use super::{CallOptions, ChatStream, ProviderClient, ProviderError};

/// One message of a chat request.
#[derive(Clone)]
pub struct ChatMessage {
    role: &'static str,
    text: String,
    image_part: Option<Value>,
}

impl ChatMessage {
    pub fn system(text: impl Into<String>) -> Self {
        Self::new("system", text.into())
    }

    pub fn user(text: impl Into<String>) -> Self {
        Self::new("user", text.into())
    }

    pub fn assistant(text: impl Into<String>) -> Self {
        Self::new("assistant", text.into())
    }

    pub fn with_image(self, jpeg: &[u8]) -> Self {
        Self {
            image_part: Some(build_image_part(jpeg)),
            ..self
        }
    }

    fn new(role: &'static str, text: String) -> Self {
        Self {
            role,
            text,
            image_part: None,
        }
    }

    fn to_json(&self) -> Value {
        let content = match &self.image_part {
            Some(image_part) => json!([{ "type": "text", "text": self.text }, image_part]),
            None => json!(self.text),
        };
        json!({ "role": self.role, "content": content })
    }
}

pub(super) fn build_image_part(jpeg: &[u8]) -> Value {
    let url = format!("data:image/jpeg;base64,{}", BASE64_STANDARD.encode(jpeg));
    json!({ "type": "image_url", "image_url": { "url": url } })
}

/// A complete response, or one event of a streamed response.
#[derive(Deserialize)]
pub(super) struct Completion {
    choices: Option<Vec<Choice>>,
    pub error: Option<Value>,
}

impl Completion {
    pub fn into_first_choice(self) -> Option<Choice> {
        self.choices?.into_iter().next()
    }
}

#[derive(Deserialize)]
pub(super) struct Choice {
    delta: Option<ChoiceContent>,
    message: Option<ChoiceContent>,
    pub finish_reason: Option<String>,
}

#[derive(Default, Deserialize)]
struct ChoiceContent {
    content: Option<String>,
    refusal: Option<String>,
}

impl Choice {
    /// Returns the text, or the error that a refusal or an abnormal `finish_reason` reports.
    pub fn into_text(self) -> Result<String, ProviderError> {
        let ChoiceContent { content, refusal } = self.delta.or(self.message).unwrap_or_default();
        if refusal.is_some_and(|refusal| !refusal.is_empty()) {
            return Err(ProviderError::Blocked);
        }
        match self.finish_reason.as_deref() {
            None | Some("stop" | "length") => Ok(content.unwrap_or_default()),
            Some("content_filter") => Err(ProviderError::Blocked),
            Some(reason) => Err(ProviderError::InvalidResponse(format!(
                "finish_reason is {reason:?}"
            ))),
        }
    }
}

/// A client of `/chat/completions`, used for the chat, vision and guard models.
#[derive(Clone)]
pub struct ChatProvider {
    client: ProviderClient,
    timeout: Duration,
}

impl ChatProvider {
    pub(super) fn new(client: ProviderClient, timeout: Duration) -> Self {
        Self { client, timeout }
    }

    pub fn max_concurrency(&self) -> usize {
        self.client.max_concurrency()
    }

    /// Returns once the response headers arrive; the body is read only through the stream.
    pub async fn stream_chat(
        &self,
        messages: &[ChatMessage],
        max_tokens: u32,
    ) -> Result<ChatStream, ProviderError> {
        let parameters = json!({ "stream": true, "max_completion_tokens": max_tokens });
        let build_request = || self.build_request(messages, parameters.clone());
        let (response, permit) = self.client.open_stream(self.timeout, build_request).await?;
        Ok(ChatStream::new(response, permit, self.timeout))
    }

    /// Returns the trimmed text of a non-streamed completion, which may be empty.
    pub async fn complete_chat(
        &self,
        messages: &[ChatMessage],
        max_tokens: u32,
    ) -> Result<String, ProviderError> {
        let parameters = json!({ "stream": false, "max_completion_tokens": max_tokens });
        self.request_completion(messages, parameters).await
    }

    pub(super) async fn request_completion(
        &self,
        messages: &[ChatMessage],
        parameters: Value,
    ) -> Result<String, ProviderError> {
        let options = CallOptions {
            timeout: self.timeout,
            ..CallOptions::default()
        };
        let build_request = || self.build_request(messages, parameters.clone());
        let response = self.client.send(options, build_request).await?;
        let choice = response
            .parse_json::<Completion>()?
            .into_first_choice()
            .ok_or_else(|| ProviderError::InvalidResponse("choices is empty".to_owned()))?;
        let text = ReasoningFilter::default().filter_text(choice.into_text()?);
        Ok(text.trim_end().to_owned())
    }

    fn build_request(&self, messages: &[ChatMessage], mut parameters: Value) -> RequestBuilder {
        parameters["messages"] = messages.iter().map(ChatMessage::to_json).collect();
        self.client
            .build_request(Method::POST, "chat/completions")
            .json(&self.client.build_json_body(parameters))
    }
}
