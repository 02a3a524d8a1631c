//! Word splitting and stemming for search.

use std::borrow::Cow;

use rust_stemmers::{Algorithm, Stemmer};

#[derive(Clone, Copy, PartialEq)]
enum CharacterClass {
    Digit,
    ArabicScriptLetter,
    OtherLetter,
    Separator,
}

/// Whether `character` is a letter or vowel mark of the Arabic script, presentation forms included.
pub fn is_arabic_script_letter(character: char) -> bool {
    match character {
        // Every Urdu letter. `is_alphabetic` searches a table, and PDF assembly asks per glyph.
        '\u{0620}'..='\u{064A}' | '\u{066E}'..='\u{06D3}' => true,
        '\u{0600}'..='\u{06FF}'
        | '\u{0750}'..='\u{077F}'
        | '\u{08A0}'..='\u{08FF}'
        | '\u{FB50}'..='\u{FDFF}'
        | '\u{FE70}'..='\u{FEFF}' => character.is_alphabetic(),
        _ => false,
    }
}

/// Splits `text` into runs of digits, of Arabic-script letters and of other letters.
pub fn split_words(text: &str) -> impl Iterator<Item = &str> {
    let mut remainder = text;
    std::iter::from_fn(move || {
        remainder = remainder.trim_start_matches(|character| {
            classify_character(character) == CharacterClass::Separator
        });
        let word_class = classify_character(remainder.chars().next()?);
        let word_length = remainder
            .find(|character| classify_character(character) != word_class)
            .unwrap_or(remainder.len());
        let (word, following_text) = remainder.split_at(word_length);
        remainder = following_text;
        Some(word)
    })
}

/// Returns the Snowball stem of a lowercase English `word`, and any other word unchanged.
pub fn stem_word(word: &str) -> Cow<'_, str> {
    if word.is_ascii() {
        Stemmer::create(Algorithm::English).stem(word)
    } else {
        Cow::Borrowed(word)
    }
}

fn classify_character(character: char) -> CharacterClass {
    if is_arabic_script_letter(character) {
        CharacterClass::ArabicScriptLetter
    } else if character.is_alphabetic() {
        CharacterClass::OtherLetter
    } else if character.is_numeric() {
        CharacterClass::Digit
    } else {
        CharacterClass::Separator
    }
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;

    use super::*;
    use crate::property_testing::build_seeded_config;

    #[test]
    fn splits_at_urdu_and_english_punctuation() {
        let words: Vec<_> = split_words("کیا، ہے؟ yes, no۔").collect();

        assert_eq!(words, ["کیا", "ہے", "yes", "no"]);
    }

    #[test]
    fn splits_where_script_changes_without_space() {
        let words: Vec<_> = split_words("pdfفائل2750روپے").collect();

        assert_eq!(words, ["pdf", "فائل", "2750", "روپے"]);
    }

    #[test]
    fn stems_english_word() {
        assert_eq!(stem_word("payments"), "payment");
    }

    #[test]
    fn leaves_urdu_word_unstemmed() {
        assert_eq!(stem_word("کتابیں"), "کتابیں");
    }

    proptest! {
        #![proptest_config(build_seeded_config())]

        #[test]
        fn keeps_exactly_letters_and_digits(text in r"(\PC|\p{Arabic}){0,60}") {
            let expected: String =
                text.chars().filter(|character| character.is_alphanumeric()).collect();

            prop_assert_eq!(split_words(&text).collect::<String>(), expected);
        }
    }
}
