//! Account preferences, entitlements, export and erasure.

#[derive(clap::Args)]
pub struct BillingSettings {}

pub fn build_router() -> utoipa_axum::router::OpenApiRouter<crate::state::AppState> {
    utoipa_axum::router::OpenApiRouter::new()
}

pub fn start_workers(_state: &crate::state::AppState) {}
