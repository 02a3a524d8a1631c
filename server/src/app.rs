//! Composes the features' routes and workers into one server.

use utoipa_axum::router::OpenApiRouter;

use crate::{
    accounts, auth, catalog, chat, creations, documents, health, http, media_files, prompts,
    rate_limits, reports, state::AppState, teams, voices,
};

/// Serves until `state.shutdown` is cancelled, then waits for requests and tracked tasks.
pub async fn serve_api(state: AppState, listener: http::TlsListener) -> anyhow::Result<()> {
    start_workers(&state);
    let (router, _) = build_router().split_for_parts();
    let router = http::apply_middleware(router.with_state(state.clone()));
    let serve_result = listener.serve_router(router, state.shutdown.clone()).await;

    state.shutdown.cancel();
    state.tasks.close();
    state.tasks.wait().await;
    serve_result
}

pub fn build_openapi_document() -> utoipa::openapi::OpenApi {
    let mut document = build_router().into_openapi();
    http::add_error_responses(&mut document);
    document
}

fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::with_openapi(http::build_base_document())
        .merge(accounts::build_router())
        .merge(auth::build_router())
        .merge(catalog::build_router())
        .merge(chat::build_router())
        .merge(creations::build_router())
        .merge(documents::build_router())
        .merge(health::build_router())
        .merge(media_files::build_router())
        .merge(prompts::build_router())
        .merge(reports::build_router())
        .merge(teams::build_router())
        .merge(voices::build_router())
}

fn start_workers(state: &AppState) {
    accounts::start_workers(state);
    auth::start_workers(state);
    chat::start_workers(state);
    creations::start_workers(state);
    documents::start_workers(state);
    media_files::start_workers(state);
    rate_limits::start_workers(state);
    teams::start_workers(state);
    voices::start_workers(state);
}
