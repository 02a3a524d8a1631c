//! Sign-in by one-time code or passkey, and sessions.

mod client_address;
mod codes;
mod current_user;
mod handlers;
mod passkeys;
mod queries;
mod sessions;

use std::time::Duration;

use secrecy::SecretString;
use utoipa_axum::{router::OpenApiRouter, routes};

use crate::{jobs, jwt::JwtKey, state::AppState};
pub use current_user::CurrentUser;
pub use queries::delete_code;

const CLEANUP_INTERVAL: Duration = Duration::from_secs(600);

#[derive(clap::Args)]
pub struct AuthSettings {
    /// Key that signs session tokens; at least 32 bytes.
    #[arg(long, env, hide_env_values = true)]
    session_secret: SecretString,
    /// Sign-in codes that one IP address may request per hour.
    #[arg(long, env, default_value_t = 100, value_parser = clap::value_parser!(u32).range(1..))]
    code_requests_per_ip_per_hour: u32,
    /// Number of reverse proxies in front of the server that append to `X-Forwarded-For`.
    #[arg(long, env, default_value_t = 0)]
    trusted_proxy_count: usize,
    #[command(flatten)]
    passkeys: passkeys::PasskeySettings,
}

pub struct Authenticator {
    token_key: JwtKey,
    code_hasher: codes::CodeHasher,
    relying_party: Option<passkeys::RelyingParty>,
}

impl Authenticator {
    pub fn new(settings: &AuthSettings) -> anyhow::Result<Self> {
        Ok(Self {
            token_key: JwtKey::new("SESSION_SECRET", &settings.session_secret)?,
            code_hasher: codes::CodeHasher::default(),
            relying_party: passkeys::RelyingParty::from_settings(&settings.passkeys)?,
        })
    }

    pub fn supports_passkeys(&self) -> bool {
        self.relying_party.is_some()
    }
}

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(handlers::request_code))
        .routes(routes!(handlers::verify_code))
        .routes(routes!(handlers::delete_session))
        .merge(passkeys::build_router())
}

pub fn start_workers(state: &AppState) {
    jobs::start_periodic_task(
        state,
        "credential cleanup",
        CLEANUP_INTERVAL,
        |state| async move {
            let mut connection = state.pool.acquire().await?;
            Ok(queries::delete_expired_credentials(&mut connection).await?)
        },
    );
}
