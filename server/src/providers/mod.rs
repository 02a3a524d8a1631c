//! Clients of the AI providers.

mod chat;
mod chat_stream;
mod client;
mod error;
mod guard_verdict;
mod moderation;
mod reasoning;
mod retry;
mod settings;

use std::time::Duration;

use anyhow::Context;

pub use chat::{ChatMessage, ChatProvider};
pub use chat_stream::ChatStream;
pub use client::{CallOptions, ProviderClient, ProviderResponse};
pub use error::ProviderError;
pub use moderation::ModerationProvider;
pub use retry::RetryPolicy;
pub use settings::ProviderSettings;

use crate::config::TransportPolicy;

/// One client per capability; `None` when the operator has not configured it.
pub struct Providers {
    pub chat: ChatProvider,
    pub vision: Option<ChatProvider>,
    pub moderation: ModerationProvider,
}

impl Providers {
    pub fn new(settings: &ProviderSettings, policy: &TransportPolicy) -> anyhow::Result<Self> {
        let timeout = Duration::from_secs(settings.provider_timeout_seconds.get());
        let build_chat_provider = |client| ChatProvider::new(client, timeout);
        let chat = settings.chat.build_client(policy)?.map(build_chat_provider);
        let vision = settings
            .vision
            .build_client(policy)?
            .map(build_chat_provider);
        let moderation_client = settings.moderation.build_client(policy)?;
        Ok(Self {
            chat: chat.context("CHAT_BASE_URL is required")?,
            moderation: ModerationProvider {
                client: moderation_client.context("MODERATION_BASE_URL is required")?,
                protocol: settings.moderation_protocol,
                allowed_categories: settings.moderation_allowed_categories.clone(),
                vision: vision.clone(),
                timeout,
            },
            vision,
        })
    }
}
