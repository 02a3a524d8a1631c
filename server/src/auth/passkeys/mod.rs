//! Passkeys: discoverable WebAuthn credentials that sign in without an address.

mod association;
mod management;
mod queries;
mod sign_in;

use anyhow::Context;
use serde::Serialize;
use serde_json::Value;
use url::Url;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;
use webauthn_rs::{Webauthn, WebauthnBuilder};

use crate::{http::ApiError, state::AppState};

#[derive(clap::Args)]
pub struct PasskeySettings {
    /// Domain that passkeys belong to. Without it, passkeys are unavailable.
    #[arg(long, env)]
    passkey_rp_id: Option<String>,
    /// Comma-separated origins accepted besides `https://<PASSKEY_RP_ID>`, which iOS sends.
    /// Android sends `android:apk-key-hash:<base64url SHA-256 of the signing certificate>`.
    #[arg(long, env, value_delimiter = ',', requires = "passkey_rp_id")]
    passkey_origins: Vec<Url>,
    /// Application id that `assetlinks.json` publishes.
    #[arg(long, env, default_value = "com.khayal.app")]
    passkey_android_package: String,
    /// Comma-separated `<team id>.<bundle id>` values that `apple-app-site-association` publishes.
    #[arg(long, env, value_delimiter = ',', requires = "passkey_rp_id")]
    passkey_apple_app_ids: Vec<String>,
}

pub struct RelyingParty {
    webauthn: Webauthn,
    association_files: association::AssociationFiles,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PasskeyChallenge {
    /// Sent back with the credential. Single-use, valid for 5 minutes.
    challenge_id: Uuid,
    /// WebAuthn creation or request options, with base64url binary fields.
    #[schema(value_type = HashMap<String, Value>)]
    public_key: Value,
}

impl RelyingParty {
    /// Returns `None` when passkeys are not configured.
    pub fn from_settings(settings: &PasskeySettings) -> anyhow::Result<Option<Self>> {
        let Some(rp_id) = &settings.passkey_rp_id else {
            return Ok(None);
        };
        for origin in &settings.passkey_origins {
            anyhow::ensure!(
                matches!(origin.scheme(), "https" | "http" | "android"),
                "PASSKEY_ORIGINS entry `{origin}` is neither a web nor an Android origin"
            );
        }
        let describe_error = || format!("PASSKEY_RP_ID `{rp_id}` is not a lowercase domain");
        let web_origin = Url::parse(&format!("https://{rp_id}")).with_context(describe_error)?;
        let builder = WebauthnBuilder::new(rp_id, &web_origin).with_context(describe_error)?;
        let webauthn = settings
            .passkey_origins
            .iter()
            .fold(
                builder.rp_name("Khayal"),
                WebauthnBuilder::append_allowed_origin,
            )
            .build()?;
        Ok(Some(Self {
            webauthn,
            association_files: association::AssociationFiles::new(settings)?,
        }))
    }
}

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(association::get_android_asset_links))
        .routes(routes!(association::get_apple_site_association))
        .routes(routes!(
            management::list_passkeys,
            management::register_passkey
        ))
        .routes(routes!(management::start_passkey_registration))
        .routes(routes!(management::delete_passkey))
        .routes(routes!(sign_in::start_passkey_sign_in))
        .routes(routes!(sign_in::verify_passkey))
}

fn get_webauthn(state: &AppState) -> Result<&Webauthn, ApiError> {
    match &state.authenticator.relying_party {
        Some(relying_party) => Ok(&relying_party.webauthn),
        None => Err(ApiError::capability_unavailable("passkeys")),
    }
}
