use lettre::{Address, message::Mailbox};
use serde::Deserialize;
use utoipa::ToSchema;
use validator::ValidateEmail;

const MAX_ADDRESS_LENGTH: usize = 254;

/// An email address. Case and surrounding whitespace are ignored.
#[derive(Deserialize, ToSchema)]
#[serde(try_from = "String")]
#[schema(value_type = String, format = Email)]
pub struct EmailAddress(Address);

#[derive(Debug, thiserror::Error)]
#[error("email must be an ASCII address such as name@example.com")]
pub struct InvalidEmailAddress;

impl EmailAddress {
    pub fn as_str(&self) -> &str {
        self.0.as_ref()
    }
}

impl TryFrom<String> for EmailAddress {
    type Error = InvalidEmailAddress;

    fn try_from(input: String) -> Result<Self, InvalidEmailAddress> {
        let text = input.trim_matches(is_invisible).to_ascii_lowercase();
        if text.len() > MAX_ADDRESS_LENGTH || !text.is_ascii() || !text.validate_email() {
            return Err(InvalidEmailAddress);
        }
        let address: Address = text.parse().map_err(|_| InvalidEmailAddress)?;
        // A bare host name or an IP literal would address the mail relay's own network.
        if !address.domain().contains('.') || address.domain().starts_with('[') {
            return Err(InvalidEmailAddress);
        }
        Ok(Self(address))
    }
}

impl From<&EmailAddress> for Mailbox {
    fn from(email: &EmailAddress) -> Self {
        Self::new(None, email.0.clone())
    }
}

/// Whitespace, and the direction marks around an address that was copied from Urdu text.
fn is_invisible(character: char) -> bool {
    character.is_whitespace()
        || matches!(character, '\u{200B}'..='\u{200F}' | '\u{202A}'..='\u{202E}')
        || matches!(character, '\u{2066}'..='\u{2069}')
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn normalizes_pasted_address() {
        let input = " \u{2066}Ayesha.Khan+AI@Example.COM\u{2069}\n".to_owned();

        assert_eq!(
            EmailAddress::try_from(input).unwrap().as_str(),
            "ayesha.khan+ai@example.com"
        );
    }

    #[test]
    fn rejects_anything_but_one_public_address() {
        for input in [
            "",
            "ayesha.example.com",
            "ayesha@localhost",
            "ayesha@[127.0.0.1]",
            "عائشہ@example.com",
            "Ayesha <ayesha@example.com>",
            "ayesha@example.com, bilal@example.com",
            "ayesha@example.com\r\nBcc: bilal@example.com",
            &format!("ayesha@{}com", "example.".repeat(31)),
        ] {
            assert!(
                EmailAddress::try_from(input.to_owned()).is_err(),
                "{input:?}"
            );
        }
    }
}
