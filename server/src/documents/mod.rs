//! Document uploads, text extraction and retrieval.

mod extraction;
mod extractor;
mod handlers;
mod model;
mod page_reading;
mod processing;
mod queries;
mod retrieval;
mod upload;
mod user_data;

use utoipa_axum::{router::OpenApiRouter, routes};

pub use self::{
    extraction::{ExtractionCommand, run_extraction_command},
    extractor::DocumentSettings,
    model::{Document, DocumentErrorCode, DocumentStatus},
    processing::start_workers,
    queries::find_document,
    retrieval::{DocumentContext, DocumentQuestion, Passage, retrieve_context},
    user_data::{erase_user_data, export_user_data},
};
use self::{extractor::Extractor, retrieval::IndexCache};
use crate::state::AppState;

pub struct DocumentRuntime {
    extractor: Extractor,
    index_cache: IndexCache,
}

impl DocumentRuntime {
    pub fn new(settings: &DocumentSettings) -> anyhow::Result<Self> {
        Ok(Self {
            extractor: Extractor::new(settings)?,
            index_cache: IndexCache::default(),
        })
    }
}

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(handlers::list_documents, upload::upload_document))
        .routes(routes!(handlers::get_document, handlers::delete_document))
        .routes(routes!(handlers::get_document_page))
}
