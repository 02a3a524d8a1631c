//! Multipart uploads: one `file` part and a few short text fields.

use std::collections::HashMap;

use axum::{
    extract::{DefaultBodyLimit, FromRequest, Multipart, Request, multipart::MultipartError},
    http::StatusCode,
};
use bytes::Bytes;

use super::{ApiError, ErrorCode, extractors::build_nul_error};

/// Allowance for the text fields, part headers and boundaries.
const MAX_OVERHEAD_BYTES: usize = 64 * 1024;

pub struct UploadForm {
    pub file: Bytes,
    text_fields: HashMap<String, String>,
}

impl UploadForm {
    /// Reads the body of `request`. A `file` above `max_file_bytes` is `file_too_large`.
    pub async fn read_request(
        mut request: Request,
        max_file_bytes: usize,
    ) -> Result<Self, ApiError> {
        DefaultBodyLimit::max(max_file_bytes + MAX_OVERHEAD_BYTES).apply(&mut request);
        let mut multipart = Multipart::from_request(request, &())
            .await
            .map_err(|rejection| ApiError::validation_failed(rejection.body_text()))?;
        let convert_error = |error: MultipartError| match error.status() {
            StatusCode::PAYLOAD_TOO_LARGE => build_size_error(max_file_bytes),
            _ => ApiError::validation_failed(error.body_text()),
        };

        let mut file = None;
        let mut text_fields = HashMap::new();
        while let Some(field) = multipart.next_field().await.map_err(convert_error)? {
            let field_name = field.name().unwrap_or_default().to_owned();
            if field_name == "file" {
                file = Some(field.bytes().await.map_err(convert_error)?);
                continue;
            }
            let text = field.text().await.map_err(convert_error)?;
            if text.contains('\0') {
                return Err(build_nul_error(&field_name));
            }
            text_fields.insert(field_name, text);
        }

        let file = file.ok_or_else(|| build_missing_field_error("file"))?;
        if file.len() > max_file_bytes {
            return Err(build_size_error(max_file_bytes));
        }
        Ok(Self { file, text_fields })
    }

    pub fn find_text(&self, field_name: &str) -> Option<&str> {
        self.text_fields.get(field_name).map(String::as_str)
    }

    pub fn require_text(&self, field_name: &str) -> Result<&str, ApiError> {
        self.find_text(field_name)
            .ok_or_else(|| build_missing_field_error(field_name))
    }
}

fn build_size_error(max_file_bytes: usize) -> ApiError {
    let message = format!("file exceeds {max_file_bytes} bytes");
    ApiError::with_limit(ErrorCode::FileTooLarge, message, max_file_bytes as u64)
}

fn build_missing_field_error(field_name: &str) -> ApiError {
    ApiError::validation_failed(format!("multipart field `{field_name}` is required"))
}
