use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use crate::catalog::CATALOG;

#[derive(Clone, Copy, Deserialize, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "report_target_type", rename_all = "snake_case")]
pub enum ReportTargetType {
    Message,
    Creation,
}

#[derive(Clone, Copy, Deserialize, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "report_reason", rename_all = "snake_case")]
pub enum ReportReason {
    Sexual,
    Violent,
    Hateful,
    Wrong,
    Other,
}

#[derive(Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "report_status", rename_all = "snake_case")]
pub enum ReportStatus {
    Open,
    Actioned,
    Dismissed,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewReport {
    pub target_type: ReportTargetType,
    /// One of the user's finished replies or creations.
    pub target_id: Uuid,
    pub reason: ReportReason,
    /// At most the catalog's `reportNoteCharacters`.
    #[validate(length(max = "(CATALOG.limits.report_note_characters as u64)"))]
    pub note: Option<String>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Report {
    pub id: Uuid,
    pub user_id: Uuid,
    pub target_type: ReportTargetType,
    pub target_id: Uuid,
    pub reason: ReportReason,
    #[schema(required)]
    pub note: Option<String>,
    pub status: ReportStatus,
    pub created_at: DateTime<Utc>,
}

/// What a report retains of its target until review.
pub struct ReportedContent {
    pub text: String,
    pub file_name: Option<String>,
    pub thumbnail_file_name: Option<String>,
}
