//! `POST /audio/speech`

use bytes::Bytes;
use reqwest::{Method, multipart::Part};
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

    /// Returns `text` spoken by `model` in `voice`, as a WAV file that is not yet validated.
    pub async fn synthesize_wav(
        &self,
        text: &str,
        model: &str,
        voice: &str,
    ) -> Result<Bytes, ProviderError> {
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
        let response = self.client.send(options, build_request).await?;
        if response
            .headers
            .get("x-audio-truncated")
            .is_some_and(|value| value == "true")
        {
            return Err(ProviderError::InvalidResponse("speech is truncated".into()));
        }
        Ok(response.body)
    }
}

/// Builds the multipart field that uploads `wav`. Engines need its extension and content type.
pub(super) fn build_wav_part(wav: &Bytes) -> Part {
    Part::stream_with_length(wav.clone(), wav.len() as u64)
        .file_name("audio.wav")
        .mime_str("audio/wav")
        .expect("audio/wav is a valid MIME type")
}
