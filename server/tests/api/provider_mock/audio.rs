//! The speech, transcription and cloning routes.

use axum::http::Method;
use serde_json::json;

use super::{MockResponse, Route};
use crate::support::build_speech_wav;

pub const DEFAULT_TRANSCRIPT: &str = "How do I make tea?";

pub const SPEECH: Route = Route::new(Method::POST, "/speech/v1/audio/speech", |_| {
    MockResponse::speech()
});

pub const CLONED_SPEECH: Route = Route::new(Method::POST, "/cloning/v1/audio/speech", |_| {
    MockResponse::speech()
});

pub const TRANSCRIPTION: Route = Route::new(
    Method::POST,
    "/transcription/v1/audio/transcriptions",
    |_| MockResponse::transcript(DEFAULT_TRANSCRIPT),
);

pub const VOICE_REGISTRATION: Route = Route::new(Method::POST, "/cloning/v1/audio/voices", |_| {
    MockResponse::success()
});

pub const VOICE_DELETION: Route = Route::new(Method::DELETE, "/cloning/v1/audio/voices/*", |_| {
    MockResponse::success()
});

impl MockResponse {
    /// One second of speech.
    pub fn speech() -> Self {
        Self::bytes("audio/wav", build_speech_wav(1.0))
    }

    pub fn transcript(text: &str) -> Self {
        Self::json(json!({ "text": text }))
    }

    pub fn success() -> Self {
        Self::json(json!({ "success": true }))
    }
}
