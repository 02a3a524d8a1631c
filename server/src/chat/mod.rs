//! Conversations, messages and replies. `docs/chat.md` describes the reply lifecycle.

mod attachments;
mod conversations;
mod messages;
mod replies;
mod search;
mod user_data;

use utoipa_axum::router::OpenApiRouter;

pub use replies::{ActiveReplies, fail_abandoned_replies};
pub use user_data::{erase_user_data, export_user_data};

use crate::{jobs, state::AppState};

#[derive(clap::Args)]
pub struct ChatSettings {
    /// Characters of messages in one chat request; older messages are left out.
    #[arg(long, env, default_value = "48000")]
    chat_max_context_characters: usize,
    /// Token limit of one reply.
    #[arg(long, env, default_value = "4096", value_parser = clap::value_parser!(u32).range(1..))]
    chat_max_completion_tokens: u32,
}

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .merge(attachments::build_router())
        .merge(conversations::build_router())
        .merge(messages::build_router())
        .merge(replies::build_router())
}

pub fn start_workers(state: &AppState) {
    replies::start_heartbeats(state.clone());
    jobs::start_periodic_task(
        state,
        "reply sweep",
        replies::SWEEP_INTERVAL,
        |state| async move { Ok(fail_abandoned_replies(&state.pool).await?) },
    );
}
