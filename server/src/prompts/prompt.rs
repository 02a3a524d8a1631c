use std::sync::LazyLock;

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use crate::{catalog::CATALOG, http::validate_not_blank, locale::Locale};

pub static BUILT_IN_PROMPTS: LazyLock<Vec<Prompt>> = LazyLock::new(|| {
    serde_json::from_str(include_str!("../../data/prompts.json"))
        .expect("data/prompts.json must be a list of prompts")
});

#[derive(Clone, Copy, Debug, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "prompt_category", rename_all = "lowercase")]
pub enum PromptCategory {
    Writing,
    Study,
    Business,
    Images,
    Video,
}

/// The screen that a prompt opens.
#[derive(Clone, Copy, Debug, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "prompt_target", rename_all = "lowercase")]
pub enum PromptTarget {
    Chat,
    Image,
    Video,
    Voice,
}

#[derive(Clone, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Prompt {
    pub id: Uuid,
    /// Null for a built-in prompt.
    #[schema(required)]
    pub owner_id: Option<Uuid>,
    pub category: PromptCategory,
    pub target: PromptTarget,
    pub title: String,
    /// Text in square brackets is a variable that the user fills in.
    pub body: String,
    pub language: Locale,
}

#[derive(Deserialize, Validate, ToSchema)]
pub struct NewPrompt {
    pub category: PromptCategory,
    pub target: PromptTarget,
    /// At most `limits.promptTitleCharacters` of `/catalog`.
    #[validate(
        length(max = "(CATALOG.limits.prompt_title_characters as u64)"),
        custom(function = validate_not_blank)
    )]
    #[schema(min_length = 1)]
    pub title: String,
    /// At most `limits.chatMessageCharacters` of `/catalog`.
    #[validate(
        length(max = "(CATALOG.limits.chat_message_characters as u64)"),
        custom(function = validate_not_blank)
    )]
    #[schema(min_length = 1)]
    pub body: String,
    pub language: Locale,
}

/// An absent field keeps its value.
#[derive(Deserialize, Validate, ToSchema)]
pub struct PromptChanges {
    pub category: Option<PromptCategory>,
    pub target: Option<PromptTarget>,
    /// At most `limits.promptTitleCharacters` of `/catalog`.
    #[validate(
        length(max = "(CATALOG.limits.prompt_title_characters as u64)"),
        custom(function = validate_not_blank)
    )]
    #[schema(min_length = 1)]
    pub title: Option<String>,
    /// At most `limits.chatMessageCharacters` of `/catalog`.
    #[validate(
        length(max = "(CATALOG.limits.chat_message_characters as u64)"),
        custom(function = validate_not_blank)
    )]
    #[schema(min_length = 1)]
    pub body: Option<String>,
    pub language: Option<Locale>,
}
