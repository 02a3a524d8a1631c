use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{previews::build_preview_url, stock::StockVoice};
use crate::{
    catalog::{CATALOG, Plan},
    locale::Locale,
    media_files,
};

/// A cloned voice.
#[derive(Clone)]
pub struct VoiceProfile {
    pub id: Uuid,
    pub user_id: Uuid,
    pub name: String,
    pub provider_voice_id: Uuid,
    pub is_ready: bool,
    pub sample_seconds: i32,
    pub clip_file_name: String,
    pub clip_transcript: Option<String>,
    pub preview_file_name: String,
    pub consent_at: DateTime<Utc>,
}

/// Whether `plan` locks the profile at `profile_index` among a user's profiles, oldest first.
pub fn is_profile_locked(plan: Plan, profile_index: usize) -> bool {
    profile_index as i64 >= CATALOG.get_plan(plan).cloned_voice_limit
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
enum VoiceKind {
    Stock,
    Cloned,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Voice {
    /// A UUID for a cloned voice, and the operator's identifier for a stock voice.
    id: String,
    kind: VoiceKind,
    name: String,
    /// Null for a cloned voice.
    #[schema(required)]
    description: Option<String>,
    preview_url: String,
    /// True for a cloned voice above the limit of the current plan.
    is_locked: bool,
    /// Null for a stock voice.
    #[schema(required)]
    sample_seconds: Option<i32>,
    /// When the voice was cloned. Null for a stock voice.
    #[schema(required)]
    consent_at: Option<DateTime<Utc>>,
}

impl Voice {
    pub fn from_stock_voice(voice: &StockVoice, language: Locale) -> Self {
        let variant = voice.get_variant(language);
        Self {
            id: voice.id.clone(),
            kind: VoiceKind::Stock,
            name: variant.name.clone(),
            description: Some(variant.description.clone()),
            preview_url: build_preview_url(voice, language),
            is_locked: false,
            sample_seconds: None,
            consent_at: None,
        }
    }

    pub fn from_profile(profile: VoiceProfile, is_locked: bool) -> Self {
        Self {
            id: profile.id.to_string(),
            kind: VoiceKind::Cloned,
            name: profile.name,
            description: None,
            preview_url: media_files::build_url(&profile.preview_file_name),
            is_locked,
            sample_seconds: Some(profile.sample_seconds),
            consent_at: Some(profile.consent_at),
        }
    }
}
