//! `POST /audio/speech`

use bytes::Bytes;
use reqwest::{Method, StatusCode, multipart::Part};
use serde_json::json;

use super::{CallOptions, ProviderClient, ProviderError};

const MAX_WAV_BYTES: usize = 32 << 20;

pub struct SpeechProvider {
    pub(super) client: ProviderClient,
}

impl SpeechProvider {
    /// Engines cut longer inputs off at their output token budget.
    pub const MAX_INPUT_CHARACTERS: usize = 400;

    pub fn model(&self) -> &str {
        self.client.model()
    }

    pub fn max_concurrency(&self) -> usize {
        self.client.max_concurrency()
    }

    /// Returns `text` spoken by `model` in `voice`, as a WAV file that is not yet validated, or
    /// `None` if the engine does not know `voice`.
    pub async fn synthesize_wav(
        &self,
        text: &str,
        model: &str,
        voice: &str,
    ) -> Result<Option<Bytes>, ProviderError> {
        let body = self.client.build_json_body(json!({
            "model": model,
            "input": text,
            "voice": voice,
            "response_format": "wav",
        }));
        let options = CallOptions {
            max_response_bytes: MAX_WAV_BYTES,
            ..CallOptions::default()
        };
        let build_request = || {
            self.client
                .build_request(Method::POST, "audio/speech")
                .json(&body)
        };
        let response = match self.client.send(options, build_request).await {
            // This error is dropped, not logged: its message can list every user's cloned voice.
            Err(error) if is_unknown_voice_error(&error) => return Ok(None),
            result => result?,
        };
        if response
            .headers
            .get("x-audio-truncated")
            .is_some_and(|value| value == "true")
        {
            return Err(ProviderError::InvalidResponse("speech is truncated".into()));
        }
        Ok(Some(response.body))
    }
}

/// Builds the multipart field that uploads `wav`. Engines need its extension and content type.
pub(super) fn build_wav_part(wav: &Bytes) -> Part {
    Part::stream_with_length(wav.clone(), wav.len() as u64)
        .file_name("audio.wav")
        .mime_str("audio/wav")
        .expect("audio/wav is a valid MIME type")
}

fn is_unknown_voice_error(error: &ProviderError) -> bool {
    let ProviderError::Status {
        status: StatusCode::BAD_REQUEST,
        message,
        ..
    } = error
    else {
        return false;
    };
    message.starts_with("Invalid voice") || message.starts_with("Unknown voice")
}
