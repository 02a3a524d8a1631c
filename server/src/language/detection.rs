//! Distinguishes Urdu, Roman Urdu and English.
//!
//! Urdu speakers mix English nouns and verbs into their sentences ("laptop ki battery replace
//! karni hai"), so a majority of words is misleading. Function words decide instead.

use std::{collections::HashMap, fmt, sync::LazyLock};

use regex::Regex;
use serde::Serialize;
use utoipa::ToSchema;

use super::{is_arabic_script_letter, normalize_text, split_words};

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

/// A text whose best score is lower is ambiguous.
const MIN_SCORE: u32 = 2;
const UNLISTED_URDU_WORD_WEIGHT: u32 = 2;
/// Roman Urdu of this length nearly always contains a listed word.
const MIN_UNLISTED_ENGLISH_WORD_COUNT: u32 = 4;
/// A first or last line is an instruction when the other lines have this many times its words.
const MIN_PASTED_TEXT_RATIO: usize = 2;

static LEXICON: LazyLock<HashMap<String, (ReplyLanguage, u32)>> = LazyLock::new(|| {
    let mut lexicon = HashMap::new();
    for (language, source) in [
        (ReplyLanguage::Urdu, include_str!("lexicons/urdu.txt")),
        (
            ReplyLanguage::RomanUrdu,
            include_str!("lexicons/roman_urdu.txt"),
        ),
        (ReplyLanguage::English, include_str!("lexicons/english.txt")),
    ] {
        let entries = source.lines().filter(|line| !line.starts_with('#'));
        for (weight, words) in entries.filter_map(|line| line.split_once(' ')) {
            let weight = weight
                .parse()
                .expect("each lexicon line starts with a weight");
            lexicon.extend(
                words
                    .split(' ')
                    .map(|word| (normalize_text(word), (language, weight))),
            );
        }
    }
    lexicon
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

/// Yields the parts of `text` that may be an instruction about pasted text in another language.
fn find_instructions(text: &str) -> impl Iterator<Item = &str> {
    let first_line = text.lines().next().unwrap_or_default();
    let last_line = text.lines().next_back().unwrap_or_default();
    let word_count = text.split_whitespace().count();
    let overall_language = classify_words(text);
    let is_instruction = move |line: &&str| {
        line.split_whitespace().count() * (MIN_PASTED_TEXT_RATIO + 1) <= word_count
            && classify_words(line) != overall_language
    };
    let clause_before_colon = first_line.split_once(": ").map(|(clause, _)| clause);
    clause_before_colon
        .into_iter()
        .chain([first_line, last_line].into_iter().filter(is_instruction))
}

fn classify_words(text: &str) -> Option<ReplyLanguage> {
    let (mut urdu_score, mut roman_urdu_score, mut english_score) = (0, 0, 0);
    let mut unlisted_word_count = 0;
    for word in split_words(text) {
        match LEXICON.get(word) {
            Some((ReplyLanguage::Urdu, weight)) => urdu_score += weight,
            Some((ReplyLanguage::RomanUrdu, weight)) => roman_urdu_score += weight,
            Some((ReplyLanguage::English, weight)) => english_score += weight,
            None if word.starts_with(is_arabic_script_letter) => {
                urdu_score += UNLISTED_URDU_WORD_WEIGHT
            }
            None if word.len() > 2 && word.bytes().all(|byte| byte.is_ascii_alphabetic()) => {
                unlisted_word_count += 1
            }
            None => {}
        }
    }

    if urdu_score + roman_urdu_score >= english_score.max(MIN_SCORE) {
        let is_roman = roman_urdu_score > urdu_score;
        return Some(if is_roman {
            ReplyLanguage::RomanUrdu
        } else {
            ReplyLanguage::Urdu
        });
    }
    let is_english =
        english_score >= MIN_SCORE || unlisted_word_count >= MIN_UNLISTED_ENGLISH_WORD_COUNT;
    is_english.then_some(ReplyLanguage::English)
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
    fn reports_devanagari_as_unsupported_script() {
        assert!(has_unsupported_script("चाय कैसे बनाते हैं"));
    }

    #[test]
    fn accepts_arabic_and_latin_scripts() {
        assert!(!has_unsupported_script("چائے کیسے بناتے ہیں، café 2؟"));
    }
}
