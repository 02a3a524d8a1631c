//! Speaks text in a stock or cloned voice.

use bytes::Bytes;
use uuid::Uuid;

use super::{SpeakingVoice, model::VoiceProfile, queries, stock::StockVoice};
use crate::{
    jobs::{self, JobKind},
    language,
    locale::Locale,
    providers::{CloningProvider, ProviderError, SpeechProvider, VoiceRegistration},
    state::AppState,
};

#[derive(Debug, thiserror::Error)]
pub enum SynthesisError {
    #[error("the voice is deleted, unknown to its provider or has no configured provider")]
    VoiceUnavailable,
    #[error(transparent)]
    Provider(#[from] ProviderError),
    #[error(transparent)]
    Internal(#[from] anyhow::Error),
}

impl From<sqlx::Error> for SynthesisError {
    fn from(error: sqlx::Error) -> Self {
        Self::Internal(error.into())
    }
}

pub fn has_speakable_text(markdown: &str) -> bool {
    contains_word(&language::strip_markdown(markdown))
}

/// Returns `prose` as consecutive WAV files, or none if it has no words. The caller has removed
/// its Markdown and moderated the result.
pub async fn synthesize_speech(
    state: &AppState,
    voice: &SpeakingVoice,
    prose: &str,
) -> Result<Vec<Bytes>, SynthesisError> {
    let mut segments = language::split_into_segments(prose, SpeechProvider::MAX_INPUT_CHARACTERS);
    segments.retain(|segment| contains_word(segment));

    let mut wav_segments = Vec::new();
    for segment in segments {
        wav_segments.push(match voice {
            SpeakingVoice::Stock(voice) => synthesize_in_stock_voice(state, voice, segment).await?,
            SpeakingVoice::Cloned(profile) => {
                synthesize_in_cloned_voice(state, profile, segment).await?
            }
        });
    }
    Ok(wav_segments)
}

/// Uploads the clip of the profile `profile_id` to the cloning provider.
pub(super) async fn register_profile(
    state: &AppState,
    profile_id: Uuid,
) -> Result<(), SynthesisError> {
    let profile = queries::find_profile(&state.pool, profile_id)
        .await?
        .ok_or(SynthesisError::VoiceUnavailable)?;
    let registration = VoiceRegistration {
        provider_voice_id: profile.provider_voice_id,
        consent_id: profile.id,
        clip_wav: state.media.read(&profile.clip_file_name).await?,
        clip_transcript: profile.clip_transcript.as_deref(),
    };
    get_cloning_provider(state)?
        .register_voice(registration)
        .await?;

    // A deletion during the upload can have reached the provider before the voice did.
    if queries::find_profile(&state.pool, profile_id)
        .await?
        .is_none()
    {
        let mut connection = state.pool.acquire().await?;
        jobs::enqueue_job(
            &mut connection,
            JobKind::VoiceDeletion,
            profile.provider_voice_id,
            None,
        )
        .await?;
        return Err(SynthesisError::VoiceUnavailable);
    }
    Ok(())
}

async fn synthesize_in_stock_voice(
    state: &AppState,
    voice: &StockVoice,
    text: &str,
) -> Result<Bytes, SynthesisError> {
    // Mixed text goes to the Urdu variant, because an English voice cannot read Urdu script.
    let language = if text.contains(language::is_arabic_script_letter) {
        Locale::Urdu
    } else {
        Locale::English
    };
    let variant = voice.get_variant(language);
    let (provider, model) = variant
        .find_engine(&state.providers)
        .ok_or(SynthesisError::VoiceUnavailable)?;
    provider
        .synthesize_wav(text, model, &variant.voice)
        .await?
        .ok_or(SynthesisError::VoiceUnavailable)
}

/// Registers the voice again, once, if the provider has lost it.
async fn synthesize_in_cloned_voice(
    state: &AppState,
    profile: &VoiceProfile,
    text: &str,
) -> Result<Bytes, SynthesisError> {
    let provider = get_cloning_provider(state)?;
    if let Some(wav) = provider
        .synthesize_wav(text, profile.provider_voice_id)
        .await?
    {
        return Ok(wav);
    }
    register_profile(state, profile.id).await?;
    provider
        .synthesize_wav(text, profile.provider_voice_id)
        .await?
        .ok_or(SynthesisError::VoiceUnavailable)
}

fn get_cloning_provider(state: &AppState) -> Result<&CloningProvider, SynthesisError> {
    state
        .providers
        .cloning
        .as_ref()
        .ok_or(SynthesisError::VoiceUnavailable)
}

fn contains_word(text: &str) -> bool {
    text.contains(char::is_alphanumeric)
}
