//! The voices that the operator offers to every user.

use std::{collections::HashSet, path::PathBuf, sync::Arc};

use anyhow::{Context, ensure};
use serde::Deserialize;

use crate::{
    locale::Locale,
    providers::{Providers, SpeechProvider},
};

const DEFAULT_VOICES_JSON: &str = include_str!("../../data/stock-voices.json");
/// Shorter than any UUID, so a stock id never equals the id of a cloned voice.
const MAX_ID_LENGTH: usize = 30;

#[derive(clap::Args)]
pub struct VoiceSettings {
    /// JSON file that lists the stock voices. Without it, the only one is the provider's `default`.
    #[arg(long, env)]
    stock_voices_path: Option<PathBuf>,
}

#[derive(Deserialize)]
#[serde(deny_unknown_fields)]
pub struct StockVoice {
    pub id: String,
    en: VoiceVariant,
    ur: VoiceVariant,
}

/// How a stock voice is presented and spoken in one language.
#[derive(Deserialize)]
#[serde(deny_unknown_fields)]
pub struct VoiceVariant {
    pub name: String,
    pub description: String,
    /// The provider's name of the voice.
    pub voice: String,
    model: Option<String>,
    #[serde(default)]
    provider: ProviderName,
}

#[derive(Default, Deserialize)]
#[serde(rename_all = "snake_case")]
enum ProviderName {
    #[default]
    Speech,
    Cloning,
}

pub struct StockVoices {
    /// Never empty.
    voices: Vec<Arc<StockVoice>>,
    /// Held while a preview is synthesized, so that simultaneous requests synthesize it once.
    pub(super) preview_lock: tokio::sync::Mutex<()>,
}

impl StockVoices {
    pub fn new(settings: &VoiceSettings) -> anyhow::Result<Self> {
        let Some(path) = &settings.stock_voices_path else {
            return Self::parse_json(DEFAULT_VOICES_JSON);
        };
        let json = std::fs::read_to_string(path).context("failed to read STOCK_VOICES_PATH")?;
        Self::parse_json(&json).context("STOCK_VOICES_PATH is invalid")
    }

    fn parse_json(json: &str) -> anyhow::Result<Self> {
        let voices: Vec<StockVoice> = serde_json::from_str(json)?;
        ensure!(!voices.is_empty(), "the list is empty");
        let mut ids = HashSet::new();
        for StockVoice { id, .. } in &voices {
            ensure!(
                is_valid_id(id),
                "id `{id}` must be 1 to {MAX_ID_LENGTH} ASCII letters, digits or hyphens"
            );
            ensure!(ids.insert(id), "id `{id}` is repeated");
        }
        Ok(Self {
            voices: voices.into_iter().map(Arc::new).collect(),
            preview_lock: Default::default(),
        })
    }

    pub(super) fn iter(&self) -> impl Iterator<Item = &Arc<StockVoice>> {
        self.voices.iter()
    }

    pub(super) fn first(&self) -> &Arc<StockVoice> {
        &self.voices[0]
    }

    pub(super) fn find_voice(&self, voice_id: &str) -> Option<&Arc<StockVoice>> {
        self.iter().find(|voice| voice.id == voice_id)
    }
}

impl StockVoice {
    pub fn get_variant(&self, language: Locale) -> &VoiceVariant {
        match language {
            Locale::English => &self.en,
            Locale::Urdu => &self.ur,
        }
    }
}

impl VoiceVariant {
    /// Returns the provider and the model that speak this variant, if the provider is configured.
    pub fn find_engine<'a>(
        &'a self,
        providers: &'a Providers,
    ) -> Option<(&'a SpeechProvider, &'a str)> {
        let provider = match self.provider {
            ProviderName::Speech => providers.speech.as_ref()?,
            ProviderName::Cloning => &providers.cloning.as_ref()?.speech,
        };
        Some((provider, self.model.as_deref().unwrap_or(provider.model())))
    }
}

fn is_valid_id(id: &str) -> bool {
    (1..=MAX_ID_LENGTH).contains(&id.len())
        && id
            .bytes()
            .all(|byte| byte.is_ascii_alphanumeric() || byte == b'-')
}

#[cfg(test)]
mod tests {
    use serde_json::{Value, json};

    use super::*;

    fn get_parse_error(ids: &[&str]) -> String {
        let variant = json!({ "name": "Mehr", "description": "Warm", "voice": "mehr" });
        let voices: Value = ids
            .iter()
            .map(|id| json!({ "id": id, "en": variant, "ur": variant }))
            .collect();
        let result = StockVoices::parse_json(&voices.to_string());
        result.err().expect("the list is invalid").to_string()
    }

    #[test]
    fn rejects_empty_list() {
        assert_eq!(get_parse_error(&[]), "the list is empty");
    }

    #[test]
    fn rejects_repeated_id() {
        assert_eq!(get_parse_error(&["mehr", "mehr"]), "id `mehr` is repeated");
    }

    #[test]
    fn rejects_id_that_is_unsafe_in_url() {
        assert!(get_parse_error(&["a/b"]).starts_with("id `a/b` must be"));
    }
}
