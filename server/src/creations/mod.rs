//! Generated images, videos and audio clips.

mod generation;
mod handlers;
mod lifecycle;
mod model;
mod prompt;
mod queries;
mod request;
mod user_data;
mod video;
mod video_submissions;
mod worker;

use utoipa_axum::{router::OpenApiRouter, routes};

pub use user_data::{erase_user_data, export_user_data};
pub use worker::start_workers;

use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(
            handlers::list_creations,
            handlers::create_creations
        ))
        .routes(routes!(handlers::get_creation, handlers::delete_creation))
}

#[derive(clap::Args)]
pub struct CreationSettings {
    /// Whether the chat provider translates Urdu image and video prompts to English.
    #[arg(long, env, default_value_t = true, action = clap::ArgAction::Set)]
    translate_prompts: bool,
}
