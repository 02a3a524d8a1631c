//! All settings of `khayal-server serve`. Each module declares and validates its own.

use crate::{
    accounts, auth, chat, config, creations, database, documents, http, jobs, mail, media,
    providers, telemetry, voices,
};

#[derive(clap::Parser)]
pub struct Settings {
    #[command(flatten)]
    pub listener: http::ListenerSettings,
    #[command(flatten)]
    pub metrics: telemetry::MetricsSettings,
    #[command(flatten)]
    pub database: database::DatabaseSettings,
    #[command(flatten)]
    pub transport_policy: config::TransportPolicy,
    #[command(flatten)]
    pub mail: mail::MailSettings,
    #[command(flatten)]
    pub media: media::MediaSettings,
    #[command(flatten)]
    pub jobs: jobs::JobSettings,
    #[command(flatten)]
    pub providers: providers::ProviderSettings,
    #[command(flatten)]
    pub auth: auth::AuthSettings,
    #[command(flatten)]
    pub billing: accounts::BillingSettings,
    #[command(flatten)]
    pub chat: chat::ChatSettings,
    #[command(flatten)]
    pub creations: creations::CreationSettings,
    #[command(flatten)]
    pub documents: documents::DocumentSettings,
    #[command(flatten)]
    pub voices: voices::VoiceSettings,
}
