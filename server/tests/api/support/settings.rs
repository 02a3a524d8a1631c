//! The settings and files of a test server.

use std::{collections::BTreeMap, path::Path, sync::LazyLock};

use rcgen::{CertifiedKey, KeyPair};

pub const RECEIPT_SECRET: &str = "receipt-secret-used-only-by-the-tests";
const SESSION_SECRET: &str = "session-secret-used-only-by-the-tests";

pub static TLS_IDENTITY: LazyLock<CertifiedKey<KeyPair>> =
    LazyLock::new(|| rcgen::generate_simple_self_signed(["127.0.0.1".to_owned()]).unwrap());

/// Setting values by environment variable name.
#[derive(Clone)]
pub struct TestSettings(BTreeMap<String, String>);

impl TestSettings {
    /// Writes the TLS files and creates the media directory in `directory`.
    pub fn new(directory: &Path) -> Self {
        let certificate_path = directory.join("certificate.pem");
        let key_path = directory.join("key.pem");
        let media_directory = directory.join("media");
        std::fs::write(&certificate_path, TLS_IDENTITY.cert.pem()).unwrap();
        std::fs::write(&key_path, TLS_IDENTITY.signing_key.serialize_pem()).unwrap();
        std::fs::create_dir(&media_directory).unwrap();

        let mut settings = Self(BTreeMap::new());
        settings.set_value("LISTEN_ADDRESS", "127.0.0.1:0");
        settings.set_value("TLS_CERTIFICATE_PATH", certificate_path.display());
        settings.set_value("TLS_KEY_PATH", key_path.display());
        settings.set_value(
            "MEDIA_STORAGE_URL",
            format!("file://{}", media_directory.display()),
        );
        settings.set_value("SESSION_SECRET", SESSION_SECRET);
        settings.set_value("BILLING_RECEIPT_SECRET", RECEIPT_SECRET);
        settings.set_value("MAIL_FROM", "Khayal <no-reply@khayal.example>");
        settings.set_value("PASSKEY_RP_ID", "example.com");
        settings.set_value(
            "DOCUMENT_EXTRACTOR_PATH",
            env!("CARGO_BIN_EXE_khayal-server"),
        );
        settings
    }

    pub fn set_value(&mut self, name: &str, value: impl ToString) {
        self.0.insert(name.to_owned(), value.to_string());
    }

    /// `None` unsets a setting.
    pub fn apply_overrides(&mut self, overrides: &[(&str, Option<&str>)]) {
        for &(name, value) in overrides {
            match value {
                Some(value) => self.set_value(name, value),
                None => drop(self.0.remove(name)),
            }
        }
    }

    pub fn get_variables(&self) -> &BTreeMap<String, String> {
        &self.0
    }

    /// Tests share one process environment, so the settings are passed as flags.
    pub fn build_arguments(&self) -> Vec<String> {
        self.0
            .iter()
            .map(|(name, value)| format!("--{}={value}", name.to_lowercase().replace('_', "-")))
            .collect()
    }
}
