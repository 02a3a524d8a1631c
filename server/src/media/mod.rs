//! Media storage and conversion.

#[derive(clap::Args)]
pub struct MediaSettings {}

pub struct MediaStore {}

impl MediaStore {
    pub fn new(
        _settings: &MediaSettings,
        _transport_policy: &crate::config::TransportPolicy,
    ) -> anyhow::Result<Self> {
        Ok(Self {})
    }
}
