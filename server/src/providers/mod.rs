//! Clients of the AI providers.

mod chat;
mod chat_stream;
mod client;
mod cloning;
mod diffusion;
mod error;
mod guard_verdict;
mod image;
mod moderation;
mod reasoning;
mod retry;
mod settings;
mod speech;
mod throttled_socket;
mod transcription;
mod transport;
mod video;

use std::{sync::Arc, time::Duration};

use anyhow::Context;

pub use chat::{ChatMessage, ChatProvider};
pub use chat_stream::ChatStream;
pub use client::{CallOptions, ProviderClient, ProviderResponse};
pub use cloning::{CloningProvider, VoiceRegistration};
pub use error::ProviderError;
pub use image::{ImageAspectRatio, ImageProvider};
pub use moderation::ModerationProvider;
pub use retry::RetryPolicy;
pub use settings::ProviderSettings;
pub use speech::SpeechProvider;
pub use transcription::TranscriptionProvider;
pub use video::{VideoAspectRatio, VideoJobStatus, VideoProvider};

use self::transport::Transport;
use crate::{
    config::TransportPolicy,
    http::{ApiError, ErrorCode},
};

/// One client per capability; `None` when the operator has not configured it.
pub struct Providers {
    pub chat: ChatProvider,
    pub vision: Option<ChatProvider>,
    pub moderation: ModerationProvider,
    pub image: Option<ImageProvider>,
    pub video: Option<VideoProvider>,
    pub speech: Option<SpeechProvider>,
    pub transcription: Option<TranscriptionProvider>,
    pub cloning: Option<CloningProvider>,
}

impl Providers {
    pub fn new(settings: &ProviderSettings, policy: &TransportPolicy) -> anyhow::Result<Self> {
        let transport = Arc::new(Transport::new()?);
        let timeout = Duration::from_secs(settings.provider_timeout_seconds.get());
        let build_chat_provider = |client| ChatProvider::new(client, timeout);
        let chat = settings
            .chat
            .build_client(policy, &transport)?
            .map(build_chat_provider);
        let vision = settings
            .vision
            .build_client(policy, &transport)?
            .map(build_chat_provider);
        let moderation_client = settings.moderation.build_client(policy, &transport)?;
        let providers = Self {
            chat: chat.context("CHAT_BASE_URL is required")?,
            moderation: ModerationProvider {
                client: moderation_client.context("MODERATION_BASE_URL is required")?,
                protocol: settings.moderation_protocol,
                allowed_categories: settings.moderation_allowed_categories.clone(),
                vision: vision.clone(),
                timeout,
            },
            vision,
            image: settings
                .image
                .build_client(policy, &transport)?
                .map(|client| ImageProvider {
                    client,
                    settings: settings.image_generation,
                }),
            video: settings
                .video
                .build_client(policy, &transport)?
                .map(|client| VideoProvider {
                    client,
                    settings: settings.video_generation,
                }),
            speech: settings
                .speech
                .build_client(policy, &transport)?
                .map(|client| SpeechProvider { client }),
            transcription: settings
                .transcription
                .build_client(policy, &transport)?
                .map(|client| TranscriptionProvider { client }),
            cloning: settings
                .cloning
                .build_client(policy, &transport)?
                .map(|client| CloningProvider {
                    speech: SpeechProvider { client },
                }),
        };
        let generates_images = providers.image.is_some() || providers.video.is_some();
        anyhow::ensure!(
            !generates_images || providers.moderation.supports_images(),
            "IMAGE and VIDEO require VISION_BASE_URL when MODERATION_PROTOCOL is guard"
        );
        Ok(providers)
    }

    /// Every feature that speaks in a cloned voice also requires the speech provider.
    pub fn supports_cloning(&self) -> bool {
        self.cloning.is_some() && self.speech.is_some()
    }
}

/// Logs `error`, because a provider's message is never sent to a client.
impl From<ProviderError> for ApiError {
    fn from(error: ProviderError) -> Self {
        if matches!(error, ProviderError::Blocked) {
            return Self::new(ErrorCode::ContentBlocked, error.to_string());
        }
        tracing::warn!(%error, "provider call failed");
        Self::new(ErrorCode::ProviderFailed, "provider call failed")
    }
}
