//! Plans, costs and limits. `data/catalog.json` is their only source.

mod handlers;

use std::sync::LazyLock;

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};

use crate::state::AppState;

pub static CATALOG: LazyLock<Catalog> = LazyLock::new(|| {
    serde_json::from_str(include_str!("../../data/catalog.json"))
        .expect("data/catalog.json should match `Catalog`")
});

/// Declared in ascending order, so an upgrade compares greater.
#[derive(
    Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Serialize, Deserialize, ToSchema, sqlx::Type,
)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "plan", rename_all = "lowercase")]
pub enum Plan {
    Free,
    AllInOne,
    Business,
}

#[derive(Deserialize)]
#[serde(deny_unknown_fields)]
pub struct Catalog {
    plans: Vec<PlanDetails>,
    pub costs: Costs,
    pub limits: Limits,
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase", deny_unknown_fields)]
pub struct PlanDetails {
    pub id: Plan,
    pub monthly_credits: i32,
    /// Includes the owner.
    pub seat_limit: i64,
    pub includes_video: bool,
    pub cloned_voice_limit: i64,
    pub document_limit: i64,
    /// Pages read by the vision provider, per user and period.
    pub vision_page_limit: i64,
}

/// Prices in credits.
#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase", deny_unknown_fields)]
pub struct Costs {
    pub chat_message: i32,
    /// A message that is sent to the provider with a photo or document text.
    pub attachment_message: i32,
    pub voice_turn: i32,
    pub image: i32,
    /// Charged per `videoUnitSeconds`.
    video_unit: i32,
    video_unit_seconds: u32,
    /// Charged per `speechUnitCharacters`, rounded up.
    speech_unit: i32,
    speech_unit_characters: usize,
    pub voice_clone: i32,
}

/// Inclusive maximums, unless the name says otherwise. Characters are Unicode code points.
#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase", deny_unknown_fields)]
pub struct Limits {
    pub chat_message_characters: usize,
    pub chat_context_messages: usize,
    pub custom_instructions_characters: usize,
    pub report_note_characters: usize,
    pub creation_prompt_characters: usize,
    pub speech_characters: usize,
    pub spoken_reply_characters: usize,
    pub image_count: usize,
    pub image_aspect_ratios: Vec<String>,
    pub video_aspect_ratios: Vec<String>,
    pub video_durations_seconds: Vec<u32>,
    pub photo_bytes: usize,
    pub photo_pixels: u64,
    /// A voice turn or a dictation.
    pub recording_seconds: u32,
    pub recording_bytes: usize,
    pub clone_sample_min_seconds: u32,
    pub clone_sample_max_seconds: u32,
    pub clone_sample_bytes: usize,
    pub voice_name_characters: usize,
    pub document_bytes: usize,
    pub document_pages: usize,
    /// The size of a DOCX or TXT page.
    pub document_page_characters: usize,
    pub dictations_per_day: u32,
    pub uploads_per_day: u32,
    pub blocked_requests_per_hour: u32,
    pub saved_prompts: i64,
    pub prompt_title_characters: usize,
    pub passkeys: usize,
}

impl Catalog {
    pub fn get_plan(&self, plan: Plan) -> &PlanDetails {
        self.plans
            .iter()
            .find(|details| details.id == plan)
            .expect("data/catalog.json should list every plan")
    }
}

impl Costs {
    pub fn calculate_video_cost(&self, duration_seconds: u32) -> i32 {
        duration_seconds.div_ceil(self.video_unit_seconds) as i32 * self.video_unit
    }

    pub fn calculate_speech_cost(&self, character_count: usize) -> i32 {
        character_count.div_ceil(self.speech_unit_characters) as i32 * self.speech_unit
    }
}

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(handlers::get_catalog))
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn lists_monthly_credits_of_every_plan() {
        let plans = [Plan::Free, Plan::AllInOne, Plan::Business];

        let credits = plans.map(|plan| CATALOG.get_plan(plan).monthly_credits);

        assert_eq!(credits, [50, 2_000, 10_000]);
    }

    #[test]
    fn charges_video_per_five_seconds() {
        let costs = [5, 10].map(|seconds| CATALOG.costs.calculate_video_cost(seconds));

        assert_eq!(costs, [40, 80]);
    }

    #[test]
    fn rounds_speech_cost_up() {
        let costs = [1, 200, 201, 2_000].map(|count| CATALOG.costs.calculate_speech_cost(count));

        assert_eq!(costs, [1, 1, 2, 10]);
    }
}
