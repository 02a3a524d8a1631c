//! The chat, vision and moderation routes.

use axum::http::Method;
use serde_json::{Value, json};

use super::{BodyPart, MockResponse, ProviderMock, Route};

pub const DEFAULT_REPLY: &str = "This is the reply.";
pub const DEFAULT_TITLE: &str = "Generated title";

pub const CHAT_STREAM: Route = build_stream_route("/chat/v1/chat/completions");
pub const VISION_STREAM: Route = build_stream_route("/vision/v1/chat/completions");

/// Answers a title request with [`DEFAULT_TITLE`], and echoes any other request.
pub const CHAT_COMPLETION: Route =
    Route::new(Method::POST, "/chat/v1/chat/completions", |request| {
        if request.get_system_prompt().starts_with("Write a title") {
            MockResponse::completion(DEFAULT_TITLE)
        } else {
            MockResponse::completion(request.get_last_user_text())
        }
    });

pub const VISION_COMPLETION: Route =
    Route::new(Method::POST, "/vision/v1/chat/completions", |_| {
        MockResponse::completion(DEFAULT_REPLY)
    });

pub const MODERATION: Route = Route::new(Method::POST, "/moderation/v1/moderations", |_| {
    MockResponse::verdict(false)
});

pub const GUARD_COMPLETION: Route =
    Route::new(Method::POST, "/moderation/v1/chat/completions", |_| {
        MockResponse::completion("safe")
    });

const fn build_stream_route(path: &'static str) -> Route {
    Route {
        method: Method::POST,
        path,
        is_streamed: true,
        respond: |_| MockResponse::reply(&Vec::from_iter(DEFAULT_REPLY.split_inclusive(' '))),
    }
}

impl ProviderMock {
    /// Makes moderation flag every text that contains `flagged_text`.
    pub fn flag_text(&self, flagged_text: &str) {
        let flagged_text = flagged_text.to_owned();
        self.set_responder(&MODERATION, move |request| {
            let input = request.json["input"].as_str();
            MockResponse::verdict(input.is_some_and(|text| text.contains(&flagged_text)))
        });
    }

    /// Makes moderation flag every image.
    pub fn flag_images(&self) {
        self.set_responder(&MODERATION, |request| {
            MockResponse::verdict(request.json["input"].is_array())
        });
    }
}

impl BodyPart {
    pub fn event(data: Value) -> Self {
        Self::Bytes(format!("data: {data}\n\n").into())
    }

    pub fn delta(text: &str) -> Self {
        Self::event(json!({ "choices": [{ "delta": { "content": text }, "finish_reason": null }] }))
    }

    pub fn finish(reason: &str) -> Self {
        Self::event(json!({ "choices": [{ "delta": {}, "finish_reason": reason }] }))
    }
}

impl MockResponse {
    /// An event stream of `parts`, followed by `[DONE]`.
    pub fn stream(parts: impl IntoIterator<Item = BodyPart>) -> Self {
        let done = BodyPart::Bytes("data: [DONE]\n\n".into());
        Self::from_parts(
            "text/event-stream",
            parts.into_iter().chain([done]).collect(),
        )
    }

    /// A successful streamed completion.
    pub fn reply(deltas: &[&str]) -> Self {
        let deltas = deltas.iter().map(|text| BodyPart::delta(text));
        Self::stream(deltas.chain([BodyPart::finish("stop")]))
    }

    /// A successful non-streamed completion.
    pub fn completion(text: &str) -> Self {
        let choice = json!({ "message": { "content": text }, "finish_reason": "stop" });
        Self::json(json!({ "choices": [choice] }))
    }

    pub fn verdict(is_flagged: bool) -> Self {
        Self::json(json!({ "results": [{ "flagged": is_flagged }] }))
    }
}
