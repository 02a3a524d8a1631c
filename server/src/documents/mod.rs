//! Document uploads, text extraction and retrieval.

#[derive(clap::Args)]
pub struct DocumentSettings {}

#[derive(clap::Args)]
pub struct ExtractionCommand {}

pub struct DocumentRuntime {}

impl DocumentRuntime {
    pub fn new(_settings: &DocumentSettings) -> anyhow::Result<Self> {
        Ok(Self {})
    }
}
pub fn run_extraction_command(_command: ExtractionCommand) -> anyhow::Result<()> {
    Ok(())
}

pub fn build_router() -> utoipa_axum::router::OpenApiRouter<crate::state::AppState> {
    utoipa_axum::router::OpenApiRouter::new()
}

pub fn start_workers(_state: &crate::state::AppState) {}
