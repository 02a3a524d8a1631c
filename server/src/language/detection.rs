//! Distinguishes Urdu, Roman Urdu and English.

use std::{fmt, sync::LazyLock};

use regex::Regex;
use serde::Serialize;
use utoipa::ToSchema;

use super::{classification::classify_words, normalize_text};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[sqlx(type_name = "message_language")]
pub enum ReplyLanguage {
    #[serde(rename = "ur")]
    #[sqlx(rename = "ur")]
    Urdu,
    #[serde(rename = "ur-Latn")]
    #[sqlx(rename = "ur-Latn")]
    RomanUrdu,
    #[serde(rename = "en")]
    #[sqlx(rename = "en")]
    English,
}

impl fmt::Display for ReplyLanguage {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        formatter.write_str(match self {
            Self::Urdu => "Urdu",
            Self::RomanUrdu => "Roman Urdu",
            Self::English => "English",
        })
    }
}

/// Words with which an instruction refers to pasted text.
static TEXT_REFERENCE: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(
        r"(?x)\b(?: this | these | following | above | below | summari[sz]e | explain | translate
            | is \s? (?:ka|ki|ke|ko|me) | ise | isay | yeh? | khulasa | matlab | tarjuma
            | اس | اسے | یہ | ذیل | خلاصہ | مطلب | ترجمہ )\b",
    )
    .expect("the pattern is valid")
});
static CODE_OR_ADDRESS: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(r"(?s)```.*?(?:```|$)|`[^`\n]*`|(?:https?://|www\.)\S+|\S+@\S+")
        .expect("the pattern is valid")
});
static QUOTATION: LazyLock<Regex> =
    LazyLock::new(|| Regex::new(r#"["“”«][^"“”»]*["“”»]"#).expect("the pattern is valid"));

/// Returns the language of the author's own words, or `None` for an ambiguous text such as "ok".
pub fn detect_language(text: &str) -> Option<ReplyLanguage> {
    let text = normalize_text(text).replace("thank you", "thanks");
    let prose = CODE_OR_ADDRESS.replace_all(&text, " ");
    let unquoted_prose = QUOTATION.replace_all(&prose, " ");
    find_instructions(unquoted_prose.trim())
        .chain([&*unquoted_prose, &*prose])
        .find_map(classify_words)
}

/// Whether `text` has letters outside the Arabic and Latin scripts.
pub fn has_unsupported_script(text: &str) -> bool {
    static OTHER_LETTER: LazyLock<Regex> = LazyLock::new(|| {
        Regex::new(r"[\p{Letter}--[\p{Arabic}\p{Latin}\p{Common}]]").expect("the pattern is valid")
    });
    OTHER_LETTER.is_match(text)
}

/// Yields the parts of `text` that may be an instruction about pasted text in another language:
/// the clause before a colon, and a first or last line that refers to the longer rest.
fn find_instructions(text: &str) -> impl Iterator<Item = &str> {
    let first_line = text.lines().next().unwrap_or_default();
    let last_line = text.lines().next_back().unwrap_or_default();
    let clause_before_colon = first_line.split_once(": ").map(|(clause, _)| clause);

    let mut lines = [first_line, last_line];
    lines.sort_by_key(|line| line.len());
    let is_instruction = |line: &&str| line.len() < text.len() / 2 && TEXT_REFERENCE.is_match(line);
    clause_before_colon
        .into_iter()
        .chain(lines.into_iter().filter(is_instruction))
}

#[cfg(test)]
mod tests {
    use super::*;

    fn assert_language(expected: Option<ReplyLanguage>, texts: &[&str]) {
        for text in texts {
            assert_eq!(detect_language(text), expected, "{text}");
        }
    }

    #[test]
    fn detects_urdu_with_english_terms() {
        assert_language(
            Some(ReplyLanguage::Urdu),
            &[
                "شکریہ",
                "PDF کا خلاصہ بنا دیں۔",
                "The Lord of the Rings کیا ہے؟",
                "React Native state management سمجھائیں",
            ],
        );
    }

    #[test]
    fn detects_roman_urdu_with_english_terms() {
        assert_language(
            Some(ReplyLanguage::RomanUrdu),
            &[
                "mujhe chutti ki darkhwast likh do",
                "photosynthesis explain karo",
                "is chapter ka main idea",
                "work from home ke faide kya hain",
            ],
        );
    }

    #[test]
    fn detects_abbreviated_roman_urdu() {
        assert_language(
            Some(ReplyLanguage::RomanUrdu),
            &["mjhe smjh nhi aya", "ap kr skty ho?"],
        );
    }

    #[test]
    fn detects_english_with_urdu_terms() {
        assert_language(
            Some(ReplyLanguage::English),
            &[
                "شکریہ means thank you in Urdu.",
                "What does خدا حافظ mean?",
                "How do I make gajar ka halwa?",
                "Explain zakat",
            ],
        );
    }

    #[test]
    fn treats_acknowledgements_and_numbers_as_ambiguous() {
        assert_language(
            None,
            &[
                "",
                "ok",
                "2",
                "۲",
                "👍",
                "yes please",
                "Thank you!",
                "no",
                "2 + 2 = ?",
                "Lahore",
            ],
        );
    }

    #[test]
    fn ignores_code_and_urls() {
        assert_language(
            Some(ReplyLanguage::RomanUrdu),
            &[
                "theek karo ```for this in that: if not this and that```",
                "https://example.com/what-is-this-about dekho",
            ],
        );
    }

    #[test]
    fn ignores_quoted_text() {
        assert_language(
            Some(ReplyLanguage::English),
            &[r#"Explain "دل ہی تو ہے نہ سنگ و خشت""#],
        );
    }

    #[test]
    fn follows_instruction_instead_of_pasted_text() {
        let pasted_text =
            "We are sorry that your order has been delayed, and it will arrive on Monday.";
        assert_language(
            Some(ReplyLanguage::RomanUrdu),
            &[
                &format!("is ka matlab batao: {pasted_text}"),
                &format!("is ka jawab likho\n{pasted_text}"),
                &format!("{pasted_text}\n\nye kya keh rahe hain?"),
            ],
        );
    }

    #[test]
    fn does_not_take_closing_line_for_instruction() {
        assert_language(
            Some(ReplyLanguage::English),
            &["What is the best way to learn Python?\nshukriya"],
        );
    }

    #[test]
    fn detects_english_keywords_by_spelling() {
        assert_language(
            Some(ReplyLanguage::English),
            &["direct deposit instructions"],
        );
    }

    #[test]
    fn treats_names_and_formulas_as_ambiguous() {
        assert_language(None, &["Quaid e Azam Muhammad Ali Jinnah", "a + b = c"]);
    }

    #[test]
    fn reports_devanagari_as_unsupported_script() {
        assert!(has_unsupported_script("चाय कैसे बनाते हैं"));
    }

    #[test]
    fn accepts_arabic_and_latin_scripts() {
        assert!(!has_unsupported_script("چائے کیسے بناتے ہیں، café 2؟"));
    }
}
