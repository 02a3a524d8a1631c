//! The canonical form in which Urdu and English text is searched.

use unicode_normalization::{UnicodeNormalization, char::is_combining_mark};

/// Removes the differences that depend on the keyboard or the typesetter: case, presentation
/// forms, diacritics, invisible controls, Arabic variants of Urdu letters and digit scripts.
///
/// The result is a search key and is not fit for display.
pub fn normalize_text(text: &str) -> String {
    text.nfkd()
        .filter(|&character| !is_ignorable(character))
        .flat_map(char::to_lowercase)
        .map(fold_character)
        .collect()
}

fn is_ignorable(character: char) -> bool {
    is_combining_mark(character)
        || matches!(
            character,
            '\u{00AD}' // Soft hyphen
            | '\u{0640}' // Tatweel
            | '\u{200D}' | '\u{2060}' | '\u{FEFF}' // Zero-width joiners
            | '\u{061C}' | '\u{200E}' | '\u{200F}' // Directional marks
            | '\u{202A}'..='\u{202E}' | '\u{2066}'..='\u{2069}' // Embeddings and isolates
        )
}

fn fold_character(character: char) -> char {
    match character {
        // Arabic yeh and alef maksura become Farsi yeh.
        '\u{064A}' | '\u{0649}' => '\u{06CC}',
        // Arabic kaf becomes keheh.
        '\u{0643}' => '\u{06A9}',
        // Arabic heh, heh doachashmee, ae and both teh marbutas become heh goal.
        '\u{0647}' | '\u{06BE}' | '\u{06D5}' | '\u{0629}' | '\u{06C3}' => '\u{06C1}',
        // Urdu typists put a zero-width space or non-joiner between the words of a compound.
        '\u{200B}' | '\u{200C}' => ' ',
        // Both Arabic-Indic digit ranges start at a multiple of 16.
        '\u{0660}'..='\u{0669}' | '\u{06F0}'..='\u{06F9}' => {
            char::from_digit(u32::from(character) % 16, 10).unwrap_or(character)
        }
        _ => character,
    }
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;

    use super::*;
    use crate::property_testing::build_seeded_config;

    #[test]
    fn folds_arabic_keyboard_letters_to_urdu() {
        let arabic_keyboard_text = "\u{0643}\u{064A}\u{0627} \u{0647}\u{06D2}";

        assert_eq!(normalize_text(arabic_keyboard_text), "کیا ہے");
    }

    #[test]
    fn expands_presentation_forms() {
        assert_eq!(
            normalize_text("\u{FEB3}\u{FEFC}\u{FEE1} \u{FB01}le"),
            "سلام file"
        );
    }

    #[test]
    fn converts_urdu_and_arabic_digits_to_ascii() {
        assert_eq!(normalize_text("۲۷۵۰ ٤٩"), "2750 49");
    }

    #[test]
    fn removes_diacritics_and_tatweel() {
        assert_eq!(normalize_text("اُردُو کتـــاب"), "اردو کتاب");
    }

    #[test]
    fn removes_bidi_controls() {
        assert_eq!(normalize_text("\u{2066}pdf\u{2069}\u{200F}"), "pdf");
    }

    #[test]
    fn replaces_zero_width_non_joiner_with_space() {
        assert_eq!(normalize_text("طالب\u{200C}علم"), "طالب علم");
    }

    #[test]
    fn folds_case_and_accents() {
        assert_eq!(normalize_text("Café MENU"), "cafe menu");
    }

    proptest! {
        #![proptest_config(build_seeded_config())]

        #[test]
        fn is_idempotent(text in r"(\PC|[\p{Arabic}\p{Mn}\p{Cf}]){0,40}") {
            let normalized_text = normalize_text(&text);

            prop_assert_eq!(normalize_text(&normalized_text), normalized_text);
        }

        #[test]
        fn gives_same_result_for_either_keyboard(text in "[ابپتکگلمنوہھیے ]{0,40}") {
            let arabic_keyboard_text = text
                .replace('ی', "\u{064A}")
                .replace('ک', "\u{0643}")
                .replace(['ہ', 'ھ'], "\u{0647}");

            prop_assert_eq!(normalize_text(&arabic_keyboard_text), normalize_text(&text));
        }
    }
}
