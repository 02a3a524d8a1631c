//! Clients of the AI providers.

#[derive(clap::Args)]
pub struct ProviderSettings {}

pub struct Providers {}

impl Providers {
    pub fn new(
        _settings: &ProviderSettings,
        _transport_policy: &crate::config::TransportPolicy,
    ) -> anyhow::Result<Self> {
        Ok(Self {})
    }
}
