//! `POST /audio/transcriptions`

use bytes::Bytes;
use reqwest::Method;
use serde::Deserialize;
use serde_json::{Value, json};

use super::{CallOptions, ProviderClient, ProviderError, speech::build_wav_part};
use crate::language;

pub struct TranscriptionProvider {
    pub(super) client: ProviderClient,
}

#[derive(Deserialize)]
struct TranscriptionResponse {
    text: String,
}

impl TranscriptionProvider {
    pub const SAMPLE_RATE: u32 = 16_000;

    /// Returns the words spoken in `wav`, or `None` if there are none.
    ///
    /// Language detection confuses Urdu with Hindi, so a transcript in a script other than Arabic
    /// or Latin is requested again as Urdu.
    pub async fn transcribe_wav(&self, wav: &Bytes) -> Result<Option<String>, ProviderError> {
        let mut fields = json!({ "response_format": "json" });
        let mut text = self.request_transcript(wav, &fields).await?;
        if language::has_unsupported_script(&text) {
            fields["language"] = "ur".into();
            text = self.request_transcript(wav, &fields).await?;
        }
        Ok(text.contains(char::is_alphanumeric).then_some(text))
    }

    async fn request_transcript(
        &self,
        wav: &Bytes,
        fields: &Value,
    ) -> Result<String, ProviderError> {
        let build_request = || {
            let form = self
                .client
                .build_form(fields.clone())
                .part("file", build_wav_part(wav));
            self.client
                .build_request(Method::POST, "audio/transcriptions")
                .multipart(form)
        };
        let response = self
            .client
            .send(CallOptions::default(), build_request)
            .await?;
        let TranscriptionResponse { text } = response.parse_json()?;
        // PostgreSQL cannot store U+0000.
        Ok(text.replace('\0', "").trim().to_owned())
    }
}
