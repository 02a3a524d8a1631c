//! HTTP infrastructure that every feature shares.

mod body_drain;
mod error;
mod extractors;
mod listener;
mod middleware;
mod openapi;
mod pagination;
mod upload;

pub use error::{ApiError, ErrorBody, ErrorCode};
pub use extractors::{ValidBody, ValidPath, ValidQuery, validate_not_blank, validate_text_length};
pub use listener::{ListenerSettings, TlsListener};
pub use middleware::apply_middleware;
pub use openapi::{add_error_responses, build_base_document};
pub use pagination::{CursorTime, Page, PageQuery};
pub use upload::UploadForm;
