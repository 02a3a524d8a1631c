use super::{History, Prompt};
use crate::{
    accounts::{Preferences, ReplyLanguagePreference},
    language::{ReplyLanguage, detect_language, detect_requested_language},
    locale::Locale,
};

pub fn select_reply_language(
    prompt: &Prompt,
    preferences: &Preferences,
    history: &History,
) -> ReplyLanguage {
    let language = detect_requested_language(&prompt.text)
        .or(get_configured_language(preferences))
        .or_else(|| detect_language(&prompt.text))
        .or(history.last_language)
        .unwrap_or_else(|| get_fallback_language(&prompt.text, preferences));

    // Speech engines cannot pronounce Roman Urdu.
    if language == ReplyLanguage::RomanUrdu && prompt.voice.is_some() {
        return ReplyLanguage::Urdu;
    }
    language
}

fn get_configured_language(preferences: &Preferences) -> Option<ReplyLanguage> {
    match preferences.reply_language {
        ReplyLanguagePreference::Automatic => None,
        ReplyLanguagePreference::Urdu => Some(ReplyLanguage::Urdu),
        ReplyLanguagePreference::RomanUrdu => Some(ReplyLanguage::RomanUrdu),
        ReplyLanguagePreference::English => Some(ReplyLanguage::English),
    }
}

/// For an ambiguous first message: "hello" gets English, and "2 + 2" the language of the app.
fn get_fallback_language(prompt_text: &str, preferences: &Preferences) -> ReplyLanguage {
    let has_latin_letter = prompt_text.bytes().any(|byte| byte.is_ascii_alphabetic());
    match preferences.language {
        Locale::Urdu if !has_latin_letter => ReplyLanguage::Urdu,
        _ => ReplyLanguage::English,
    }
}
