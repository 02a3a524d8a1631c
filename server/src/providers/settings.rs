use std::num::{NonZeroU16, NonZeroU64};
use std::sync::Arc;

use anyhow::Context;
use secrecy::SecretString;
use serde_json::{Map, Value};
use url::Url;

use super::{
    ProviderClient, client::Endpoint, image::ImageSettings, moderation::ModerationProtocol,
    transport::Transport, video::VideoSettings,
};
use crate::config::TransportPolicy;

/// Declares the settings of one capability, because clap cannot flatten a struct under a prefix.
macro_rules! declare_endpoint_settings {
    ($name:ident, $prefix:literal, $flag:literal, default_max_concurrency = $limit:literal) => {
        #[derive(clap::Args)]
        pub(super) struct $name {
            /// Provider address, ending in `/v1`.
            #[arg(id = concat!($flag, "-base-url"), long = concat!($flag, "-base-url"))]
            #[arg(env = concat!($prefix, "_BASE_URL"), hide_env_values = true)]
            base_url: Option<Url>,
            /// The provider's name of the model.
            #[arg(id = concat!($flag, "-model"), long = concat!($flag, "-model"))]
            #[arg(env = concat!($prefix, "_MODEL"))]
            model: Option<String>,
            /// Bearer token, if the provider requires one.
            #[arg(id = concat!($flag, "-api-key"), long = concat!($flag, "-api-key"))]
            #[arg(env = concat!($prefix, "_API_KEY"), hide_env_values = true)]
            api_key: Option<SecretString>,
            /// JSON object merged into every request; a null value removes the field.
            #[arg(id = concat!($flag, "-extra-body"), long = concat!($flag, "-extra-body"))]
            #[arg(env = concat!($prefix, "_EXTRA_BODY"), default_value = "{}")]
            extra_body: Map<String, Value>,
            /// Maximum number of simultaneous requests from this process.
            #[arg(id = concat!($flag, "-max-concurrency"))]
            #[arg(long = concat!($flag, "-max-concurrency"))]
            #[arg(env = concat!($prefix, "_MAX_CONCURRENCY"), default_value = stringify!($limit))]
            max_concurrency: NonZeroU16,
        }

        impl $name {
            /// Returns `None` when the base URL is not set.
            pub(super) fn build_client(
                &self,
                transport_policy: &TransportPolicy,
                transport: &Arc<Transport>,
            ) -> anyhow::Result<Option<ProviderClient>> {
                let Some(base_url) = self.base_url.clone() else {
                    return Ok(None);
                };
                transport_policy.validate_http_url(concat!($prefix, "_BASE_URL"), &base_url)?;
                let model = self.model.clone();
                let endpoint = Endpoint {
                    capability: $flag,
                    base_url,
                    model: model.context(concat!($prefix, "_MODEL is required"))?,
                    api_key: self.api_key.clone(),
                    extra_body: self.extra_body.clone(),
                    max_concurrency: self.max_concurrency.get().into(),
                };
                Ok(Some(ProviderClient::new(endpoint, Arc::clone(transport))))
            }
        }
    };
}

declare_endpoint_settings!(ChatEndpoint, "CHAT", "chat", default_max_concurrency = 1024);
declare_endpoint_settings!(
    VisionEndpoint,
    "VISION",
    "vision",
    default_max_concurrency = 64
);
declare_endpoint_settings!(
    ModerationEndpoint,
    "MODERATION",
    "moderation",
    default_max_concurrency = 256
);
declare_endpoint_settings!(ImageEndpoint, "IMAGE", "image", default_max_concurrency = 8);
declare_endpoint_settings!(VideoEndpoint, "VIDEO", "video", default_max_concurrency = 4);
declare_endpoint_settings!(
    SpeechEndpoint,
    "SPEECH",
    "speech",
    default_max_concurrency = 16
);
declare_endpoint_settings!(
    TranscriptionEndpoint,
    "TRANSCRIPTION",
    "transcription",
    default_max_concurrency = 16
);
declare_endpoint_settings!(
    CloningEndpoint,
    "CLONING",
    "cloning",
    default_max_concurrency = 4
);

#[derive(clap::Args)]
pub struct ProviderSettings {
    #[command(flatten)]
    pub(super) chat: ChatEndpoint,
    #[command(flatten)]
    pub(super) vision: VisionEndpoint,
    #[command(flatten)]
    pub(super) moderation: ModerationEndpoint,
    #[command(flatten)]
    pub(super) image: ImageEndpoint,
    #[command(flatten)]
    pub(super) image_generation: ImageSettings,
    #[command(flatten)]
    pub(super) video: VideoEndpoint,
    #[command(flatten)]
    pub(super) video_generation: VideoSettings,
    #[command(flatten)]
    pub(super) speech: SpeechEndpoint,
    #[command(flatten)]
    pub(super) transcription: TranscriptionEndpoint,
    #[command(flatten)]
    pub(super) cloning: CloningEndpoint,
    /// How the moderation provider is called.
    #[arg(long, env, value_enum, default_value = "moderations")]
    pub(super) moderation_protocol: ModerationProtocol,
    /// Comma-separated guard model categories that do not block a request.
    #[arg(long, env, value_delimiter = ',')]
    pub(super) moderation_allowed_categories: Vec<String>,
    /// Deadline of a chat, vision or moderation call, and the longest gap in a reply stream.
    #[arg(long, env, default_value = "30")]
    pub(super) provider_timeout_seconds: NonZeroU64,
}
