//! Stock voices, cloned voices, speech synthesis and transcription.

mod cloning;
mod handlers;
mod model;
mod previews;
mod queries;
mod selection;
mod stock;
mod synthesis;
mod transcription;
mod user_data;
mod workers;

use utoipa_axum::{router::OpenApiRouter, routes};

pub use selection::{SpeakingVoice, find_voice, resolve_voice};
pub use stock::{StockVoices, VoiceSettings};
pub use synthesis::{SynthesisError, has_speakable_text, synthesize_speech};
pub use transcription::transcribe_upload;
pub use user_data::{erase_user_data, export_user_data};
pub use workers::start_workers;

use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(handlers::list_voices, handlers::create_voice))
        .routes(routes!(handlers::rename_voice, handlers::delete_voice))
        .routes(routes!(previews::get_voice_preview))
        .routes(routes!(transcription::create_transcription))
}
