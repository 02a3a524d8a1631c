//! `POST /images/generations`

use std::time::Duration;

use base64::{Engine, prelude::BASE64_STANDARD};
use bytes::Bytes;
use reqwest::Method;
use serde::{Deserialize, Serialize};
use serde_json::{Value, json};
use utoipa::ToSchema;

use super::{
    CallOptions, ProviderClient, ProviderError, RetryPolicy,
    diffusion::{Dimensions, generate_seed, sanitize_prompt},
};

const CALL_OPTIONS: CallOptions = CallOptions {
    timeout: Duration::from_secs(180),
    max_response_bytes: 32 << 20,
    retry_policy: RetryPolicy::Idempotent,
};

#[derive(Clone, Copy, Deserialize, Serialize, ToSchema)]
pub enum ImageAspectRatio {
    #[serde(rename = "1:1")]
    Square,
    #[serde(rename = "3:4")]
    Portrait,
    #[serde(rename = "16:9")]
    Landscape,
}

#[derive(Clone, Copy, clap::Args)]
pub(super) struct ImageSettings {
    /// Size requested for 1:1 images.
    #[arg(long, env, default_value = "1024x1024")]
    image_square_size: Dimensions,
    /// Size requested for 3:4 images.
    #[arg(long, env, default_value = "864x1152")]
    image_portrait_size: Dimensions,
    /// Size requested for 16:9 images.
    #[arg(long, env, default_value = "1536x864")]
    image_landscape_size: Dimensions,
}

pub struct ImageProvider {
    pub(super) client: ProviderClient,
    pub(super) settings: ImageSettings,
}

impl ImageProvider {
    pub fn max_concurrency(&self) -> usize {
        self.client.max_concurrency()
    }

    /// Returns one image in the provider's format, not yet validated.
    pub async fn generate_image(
        &self,
        prompt: &str,
        aspect_ratio: ImageAspectRatio,
    ) -> Result<Bytes, ProviderError> {
        let size = match aspect_ratio {
            ImageAspectRatio::Square => self.settings.image_square_size,
            ImageAspectRatio::Portrait => self.settings.image_portrait_size,
            ImageAspectRatio::Landscape => self.settings.image_landscape_size,
        };
        let body = self.client.build_json_body(json!({
            "prompt": sanitize_prompt(prompt),
            "n": 1,
            "size": size.to_string(),
            "response_format": "b64_json",
            "seed": generate_seed(),
        }));
        let build_request = || {
            self.client
                .build_request(Method::POST, "images/generations")
                .json(&body)
        };
        let response: Value = self
            .client
            .send(CALL_OPTIONS, build_request)
            .await?
            .parse_json()?;

        // A `url` in the response is never fetched: it could name any host.
        response["data"][0]["b64_json"]
            .as_str()
            .and_then(|base64| BASE64_STANDARD.decode(base64).ok())
            .map(Bytes::from)
            .ok_or_else(|| ProviderError::InvalidResponse("data[0].b64_json is not base64".into()))
    }
}
