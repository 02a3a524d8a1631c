//! Validation, authorization and pricing of a request, all before any charge.

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use validator::Validate;

use super::model::{AudioParams, CreationOptions, ImageParams, VideoParams};
use crate::{
    auth::CurrentUser,
    catalog::CATALOG,
    http::{ApiError, ErrorCode, validate_not_blank, validate_text_length},
    state::AppState,
    voices,
};

#[derive(Deserialize, Serialize, Validate, ToSchema)]
pub struct CreationRequest {
    #[serde(flatten)]
    options: CreationOptions,
    /// At most the catalog's `creationPromptCharacters`, or `speechCharacters` for audio.
    #[validate(custom(function = validate_not_blank))]
    #[schema(min_length = 1)]
    prompt: String,
}

/// A request that the user may submit, with its price.
pub struct PricedRequest {
    pub options: CreationOptions,
    pub prompt: String,
    pub voice_name: Option<String>,
    pub creation_count: usize,
    pub cost_per_creation: i32,
}

pub async fn price_request(
    state: &AppState,
    user: &CurrentUser,
    request: CreationRequest,
) -> Result<PricedRequest, ApiError> {
    let CreationRequest { options, prompt } = request;
    match options {
        CreationOptions::Image(params) => price_images(state, prompt, params),
        CreationOptions::Video(params) => price_video(state, user, prompt, params),
        CreationOptions::Audio(params) => price_audio(state, user, prompt, params).await,
    }
}

fn price_images(
    state: &AppState,
    prompt: String,
    params: ImageParams,
) -> Result<PricedRequest, ApiError> {
    validate_text_length("prompt", &prompt, CATALOG.limits.creation_prompt_characters)?;
    let max_count = CATALOG.limits.image_count;
    if !(1..=max_count).contains(&params.image_count) {
        let message = format!("imageCount must be from 1 to {max_count}");
        return Err(ApiError::with_limit(
            ErrorCode::ValidationFailed,
            message,
            max_count as u64,
        ));
    }
    if state.providers.image.is_none() {
        return Err(ApiError::capability_unavailable("image"));
    }
    Ok(PricedRequest {
        creation_count: params.image_count,
        cost_per_creation: CATALOG.costs.image,
        voice_name: None,
        options: CreationOptions::Image(params),
        prompt,
    })
}

fn price_video(
    state: &AppState,
    user: &CurrentUser,
    prompt: String,
    params: VideoParams,
) -> Result<PricedRequest, ApiError> {
    validate_text_length("prompt", &prompt, CATALOG.limits.creation_prompt_characters)?;
    let durations = &CATALOG.limits.video_durations_seconds;
    if !durations.contains(&params.duration_seconds) {
        return Err(ApiError::validation_failed(format!(
            "durationSeconds must be one of {durations:?}"
        )));
    }
    if state.providers.video.is_none() {
        return Err(ApiError::capability_unavailable("video"));
    }
    if !CATALOG.get_plan(user.plan).includes_video {
        return Err(ApiError::new(
            ErrorCode::PlanRequired,
            "the plan does not include video",
        ));
    }
    Ok(PricedRequest {
        creation_count: 1,
        cost_per_creation: CATALOG.costs.calculate_video_cost(params.duration_seconds),
        voice_name: None,
        options: CreationOptions::Video(params),
        prompt,
    })
}

async fn price_audio(
    state: &AppState,
    user: &CurrentUser,
    prompt: String,
    params: AudioParams,
) -> Result<PricedRequest, ApiError> {
    validate_text_length("prompt", &prompt, CATALOG.limits.speech_characters)?;
    if !voices::has_speakable_text(&prompt) {
        return Err(ApiError::validation_failed("prompt has no words to speak"));
    }
    let voice = voices::resolve_voice(state, user, params.voice_id.as_deref()).await?;
    Ok(PricedRequest {
        creation_count: 1,
        cost_per_creation: CATALOG.costs.calculate_speech_cost(prompt.chars().count()),
        voice_name: Some(voice.get_name(user.preferences.language).to_owned()),
        options: CreationOptions::Audio(AudioParams {
            voice_id: Some(voice.id()),
        }),
        prompt,
    })
}
