//! `/audio/voices`, as vLLM-Omni and SGLang-Omni implement it.

use bytes::Bytes;
use reqwest::Method;
use serde_json::json;
use uuid::Uuid;

use super::{CallOptions, ProviderError, SpeechProvider, speech::build_wav_part};

pub struct CloningProvider {
    /// A cloned voice exists only on the engine that registered it, which therefore speaks it.
    pub speech: SpeechProvider,
}

pub struct VoiceRegistration<'a> {
    pub provider_voice_id: Uuid,
    /// The id of the record that holds the user's consent.
    pub consent_id: Uuid,
    /// At most 30 s of speech.
    pub clip_wav: Bytes,
    pub clip_transcript: Option<&'a str>,
}

impl CloningProvider {
    /// Idempotent: registering an id again replaces its voice.
    pub async fn register_voice(
        &self,
        registration: VoiceRegistration<'_>,
    ) -> Result<(), ProviderError> {
        let client = &self.speech.client;
        let mut fields = json!({
            "name": build_voice_name(registration.provider_voice_id),
            "consent": registration.consent_id,
        });
        if let Some(transcript) = registration.clip_transcript {
            fields["ref_text"] = transcript.into();
        }
        let build_request = || {
            let form = client
                .build_form(fields.clone())
                .part("audio_sample", build_wav_part(&registration.clip_wav));
            client
                .build_request(Method::POST, "audio/voices")
                .multipart(form)
        };
        client.send(CallOptions::default(), build_request).await?;
        Ok(())
    }

    /// Returns `text` as a WAV file, or `None` if the engine does not know `provider_voice_id`.
    pub async fn synthesize_wav(
        &self,
        text: &str,
        provider_voice_id: Uuid,
    ) -> Result<Option<Bytes>, ProviderError> {
        let voice_name = build_voice_name(provider_voice_id);
        self.speech
            .synthesize_wav(text, self.speech.model(), &voice_name)
            .await
    }

    /// Also succeeds if the engine does not know `provider_voice_id`.
    pub async fn delete_voice(&self, provider_voice_id: Uuid) -> Result<(), ProviderError> {
        let path = format!("audio/voices/{}", build_voice_name(provider_voice_id));
        self.speech.client.delete_resource(&path).await
    }
}

fn build_voice_name(provider_voice_id: Uuid) -> String {
    provider_voice_id.simple().to_string()
}
