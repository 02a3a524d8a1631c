//! One-time sign-in codes.

use std::sync::Arc;

use argon2::{Argon2, PasswordHash, PasswordHasher, PasswordVerifier};
use chrono::TimeDelta;
use tokio::sync::Semaphore;

use crate::{language, locale::Locale, mail::Mail};

pub const CODE_LIFETIME: TimeDelta = TimeDelta::minutes(10);
pub const MAX_CODE_ATTEMPTS: i32 = 5;
/// A hash takes 19 MiB, so this bounds the memory of a burst of sign-ins.
const MAX_CONCURRENT_HASHES: usize = 2;

pub struct CodeHasher {
    permits: Arc<Semaphore>,
}

impl Default for CodeHasher {
    fn default() -> Self {
        Self {
            permits: Arc::new(Semaphore::new(MAX_CONCURRENT_HASHES)),
        }
    }
}

impl CodeHasher {
    pub async fn hash_code(&self, code: String) -> anyhow::Result<String> {
        let hash = self
            .run_argon2(move |argon2| argon2.hash_password(code.as_bytes()))
            .await??;
        Ok(hash.to_string())
    }

    pub async fn verify_code(&self, typed_code: &str, code_hash: &str) -> anyhow::Result<bool> {
        let code = normalize_code(typed_code);
        let hash = PasswordHash::new(code_hash)?;
        self.run_argon2(move |argon2| argon2.verify_password(code.as_bytes(), &hash).is_ok())
            .await
    }

    async fn run_argon2<T: Send + 'static>(
        &self,
        operation: impl FnOnce(Argon2) -> T + Send + 'static,
    ) -> anyhow::Result<T> {
        let permit = Arc::clone(&self.permits).acquire_owned().await?;
        // The thread holds the permit, because it keeps running when the client disconnects.
        let task = tokio::task::spawn_blocking(move || {
            let _permit = permit;
            operation(Argon2::default())
        });
        Ok(task.await?)
    }
}

pub fn generate_code() -> String {
    format!("{:06}", rand::random_range(0..1_000_000))
}

pub fn build_code_mail(code: &str, locale: Locale) -> Mail<'_> {
    match locale {
        Locale::English => Mail {
            locale,
            subject: "Your Khayal sign-in code",
            introduction: "Enter this code in Khayal to sign in:",
            value: code,
            note: "It works once and expires in 10 minutes. Don’t share it with anyone. \
                   If you didn’t ask for it, you can ignore this email.",
        },
        Locale::Urdu => Mail {
            locale,
            subject: "خیال میں سائن اِن کا کوڈ",
            introduction: "سائن اِن کرنے کے لیے یہ کوڈ خیال میں درج کریں:",
            value: code,
            note: "یہ کوڈ 10 منٹ تک صرف ایک بار استعمال ہو سکتا ہے۔ یہ کسی کو نہ بتائیں۔ \
                   اگر آپ نے کوڈ نہیں منگوایا تو اس ای میل کو نظر انداز کر دیں۔",
        },
    }
}

/// Keeps only the digits, and converts those of Urdu and Arabic keyboards to ASCII.
fn normalize_code(typed_code: &str) -> String {
    language::normalize_text(typed_code)
        .chars()
        .filter(char::is_ascii_digit)
        .collect()
}
