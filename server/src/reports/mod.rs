//! Reports of generated content.
//!
//! Moderators work in the database, so triggers, not this module, hide and restore a reported item.

mod handlers;
mod model;
mod queries;

use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(handlers::create_report))
}

pub async fn erase_user_data(state: &AppState, user_id: Uuid) -> anyhow::Result<()> {
    Ok(queries::delete_user_reports(&state.pool, user_id).await?)
}
