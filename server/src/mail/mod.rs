//! Outgoing mail.

#[derive(clap::Args)]
pub struct MailSettings {}

pub struct Mailer {}

impl Mailer {
    pub fn new(
        _settings: &MailSettings,
        _transport_policy: &crate::config::TransportPolicy,
    ) -> anyhow::Result<Self> {
        Ok(Self {})
    }
}
