use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Document {
    pub id: Uuid,
    pub user_id: Uuid,
    pub file_name: String,
    pub size_bytes: i32,
    /// 0 until the file has been parsed.
    #[serde(rename = "pages")]
    pub page_count: i32,
    pub status: DocumentStatus,
    /// Null unless `status` is `failed`.
    #[schema(required)]
    pub error_code: Option<DocumentErrorCode>,
    /// Pages without a usable text layer that the vision provider did not read.
    pub unread_page_numbers: Vec<i32>,
    pub created_at: DateTime<Utc>,
}

#[derive(Clone, Copy, Debug, PartialEq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "document_status", rename_all = "snake_case")]
pub enum DocumentStatus {
    Processing,
    /// At least one page has usable text.
    Ready,
    Failed,
}

#[derive(Clone, Copy, Debug, PartialEq, Deserialize, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "document_error_code", rename_all = "snake_case")]
pub enum DocumentErrorCode {
    PasswordRequired,
    TooManyPages,
    /// The file is truncated or malformed.
    CorruptFile,
    /// The file is an archive or an Office file other than DOCX.
    UnsupportedFormat,
    NoText,
    /// Parsing exceeded its time, memory or output limit.
    TooComplex,
    VisionQuotaExceeded,
    ProcessingFailed,
}

/// The uploaded file of a document.
pub struct DocumentFile {
    pub document_id: Uuid,
    pub user_id: Uuid,
    pub media_file_name: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DocumentPage {
    /// Counted from 1.
    pub page_number: i32,
    pub text: String,
}
