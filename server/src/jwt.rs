//! HS256 JSON Web Tokens, the format of session tokens and receipts.

use jsonwebtoken::{Algorithm, DecodingKey, EncodingKey, Header, Validation};
use secrecy::{ExposeSecret, SecretString};
use serde::{Serialize, de::DeserializeOwned};

/// RFC 7518 requires an HS256 key to be at least as long as the hash.
const MIN_SECRET_BYTES: usize = 32;

pub struct JwtKey {
    encoding_key: EncodingKey,
    decoding_key: DecodingKey,
    validation: Validation,
}

impl JwtKey {
    pub fn new(setting_name: &str, secret: &SecretString) -> anyhow::Result<Self> {
        let secret = secret.expose_secret().as_bytes();
        anyhow::ensure!(
            secret.len() >= MIN_SECRET_BYTES,
            "{setting_name} must have at least {MIN_SECRET_BYTES} bytes"
        );
        let mut validation = Validation::new(Algorithm::HS256);
        validation.leeway = 0;
        Ok(Self {
            encoding_key: EncodingKey::from_secret(secret)?,
            decoding_key: DecodingKey::from_secret(secret)?,
            validation,
        })
    }

    pub fn sign_claims(&self, claims: &impl Serialize) -> anyhow::Result<String> {
        Ok(jsonwebtoken::encode(
            &Header::new(Algorithm::HS256),
            claims,
            &self.encoding_key,
        )?)
    }

    /// Returns the claims, or `None` if `token` is malformed, forged or expired.
    pub fn verify_token<T: DeserializeOwned>(&self, token: &str) -> Option<T> {
        let token = jsonwebtoken::decode(token, &self.decoding_key, &self.validation).ok()?;
        Some(token.claims)
    }
}
