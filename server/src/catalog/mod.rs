//! Plans, costs, limits and configured capabilities.

pub struct Catalog {}

impl Catalog {
    pub fn new(
        _settings: &crate::settings::Settings,
        _providers: &crate::providers::Providers,
    ) -> anyhow::Result<Self> {
        Ok(Self {})
    }
}

pub fn build_router() -> utoipa_axum::router::OpenApiRouter<crate::state::AppState> {
    utoipa_axum::router::OpenApiRouter::new()
}
