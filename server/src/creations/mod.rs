//! Generated images, videos and audio clips.

pub fn build_router() -> utoipa_axum::router::OpenApiRouter<crate::state::AppState> {
    utoipa_axum::router::OpenApiRouter::new()
}

pub fn start_workers(_state: &crate::state::AppState) {}
