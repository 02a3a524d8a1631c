//! Outgoing mail over SMTP.

mod address;
mod layout;

use std::time::Duration;

use anyhow::Context;
use lettre::{
    AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor,
    message::{Mailbox, MultiPart},
    transport::smtp,
};
use secrecy::{ExposeSecret, SecretString};
use url::Url;

use crate::{
    config::TransportPolicy,
    http::{ApiError, ErrorCode},
};
pub use address::EmailAddress;
pub use layout::Mail;

/// The transport's own timeout does not cover a server that accepts a connection and stays silent.
const SEND_TIMEOUT: Duration = Duration::from_secs(15);

#[derive(clap::Args)]
pub struct MailSettings {
    /// `smtps://user:password@host`, or `smtp://host?tls=required` for STARTTLS.
    #[arg(long, env, hide_env_values = true)]
    smtp_url: SecretString,
    /// Sender of all mails, such as `Khayal <no-reply@example.com>`.
    #[arg(long, env)]
    mail_from: Mailbox,
}

pub struct Mailer {
    transport: AsyncSmtpTransport<Tokio1Executor>,
    sender: Mailbox,
}

impl Mailer {
    pub fn new(
        settings: &MailSettings,
        transport_policy: &TransportPolicy,
    ) -> anyhow::Result<Self> {
        let smtp_url = settings.smtp_url.expose_secret();
        validate_smtp_url(smtp_url, transport_policy)?;
        let transport = AsyncSmtpTransport::<Tokio1Executor>::from_url(smtp_url)
            .context("SMTP_URL is invalid")?
            .build();
        Ok(Self {
            transport,
            sender: settings.mail_from.clone(),
        })
    }

    /// Fails with `mail_unavailable` unless the SMTP server accepts the mail.
    pub async fn send_mail(
        &self,
        recipient: &EmailAddress,
        mail: &Mail<'_>,
    ) -> Result<(), ApiError> {
        let message = Message::builder()
            .from(self.sender.clone())
            .to(recipient.into())
            .subject(mail.subject)
            .message_id(None)
            .multipart(MultiPart::alternative_plain_html(
                mail.render_text(),
                mail.render_html(),
            ))
            .context("cannot build mail")?;
        let cause = match tokio::time::timeout(SEND_TIMEOUT, self.transport.send(message)).await {
            Ok(Ok(_)) => return Ok(()),
            Ok(Err(error)) => describe_smtp_error(&error),
            Err(_) => format!("no response within {SEND_TIMEOUT:?}"),
        };
        tracing::error!(cause, "SMTP delivery failed");
        Err(ApiError::new(
            ErrorCode::MailUnavailable,
            "SMTP delivery failed",
        ))
    }
}

/// Omits the text of an SMTP reply, which often quotes the recipient's address.
fn describe_smtp_error(error: &smtp::Error) -> String {
    match error.status() {
        Some(code) => format!("reply code {code}"),
        None => error.to_string(),
    }
}

fn validate_smtp_url(smtp_url: &str, transport_policy: &TransportPolicy) -> anyhow::Result<()> {
    let url = Url::parse(smtp_url).context("SMTP_URL is invalid")?;
    let host = url.host_str().context("SMTP_URL has no host")?;
    let requires_tls = url.scheme() == "smtps"
        || url
            .query_pairs()
            .any(|(name, value)| name == "tls" && value == "required");
    anyhow::ensure!(
        requires_tls || transport_policy.allows_plaintext(host),
        "SMTP_URL must use smtps or tls=required: host `{host}` is not in TRUSTED_PLAINTEXT_HOSTS"
    );
    Ok(())
}
