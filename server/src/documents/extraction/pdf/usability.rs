//! Decides whether a page's text layer can be used, or the page must be read from its image.

use super::content::PageGraphics;
use crate::language::{is_arabic_script_letter, normalize_text, split_words};

const MIN_CHARACTERS_BESIDE_GRAPHICS: usize = 20;
const MAX_DECORATIVE_PATH_SEGMENTS: usize = 100;
const MIN_CHARACTERS_OVER_SCAN: usize = 100;
const MIN_SCAN_COVERAGE: f64 = 0.5;
const MAX_UNMAPPED_PERCENT: usize = 2;
const MAX_LATIN_1_PERCENT: usize = 15;
const MIN_URDU_SAMPLE_WORDS: usize = 10;
const MAX_MALFORMED_WORD_PERCENT: usize = 8;

const SINGLE_LETTER_WORDS: [&str; 2] = ["و", "ء"];
/// Yeh barree and noon ghunna.
const WORD_FINAL_LETTERS: [char; 2] = ['\u{06D2}', '\u{06BA}'];

pub fn is_text_layer_usable(text: &str, graphics: PageGraphics) -> bool {
    let tokens: Vec<&str> = text.lines().flat_map(split_tokens_after_bullet).collect();
    let characters: Vec<char> = tokens.iter().flat_map(|token| token.chars()).collect();
    !(is_mostly_graphics(characters.len(), graphics)
        || exceeds_percent(&characters, MAX_UNMAPPED_PERCENT, |&character| {
            is_unmapped(character)
        })
        || exceeds_percent(&tokens, MAX_UNMAPPED_PERCENT, |token| {
            token.contains(char::REPLACEMENT_CHARACTER)
        })
        || exceeds_percent(&characters, MAX_LATIN_1_PERCENT, is_legacy_font_character)
        || has_malformed_urdu(text))
}

/// Whether `character` stands for a glyph whose meaning the font does not declare.
pub fn is_unmapped(character: char) -> bool {
    matches!(character, char::REPLACEMENT_CHARACTER | '\u{E000}'..='\u{F8FF}' | '\u{F0000}'..)
}

/// A bullet from a symbol font is a single unmapped character that starts a line of text.
fn split_tokens_after_bullet(line: &str) -> impl Iterator<Item = &str> {
    line.strip_prefix(is_unmapped)
        .filter(|item| item.starts_with(char::is_whitespace))
        .unwrap_or(line)
        .split_whitespace()
}

/// Detects a scan, with or without a watermark, and text that was converted to outlines.
fn is_mostly_graphics(character_count: usize, graphics: PageGraphics) -> bool {
    let has_graphics =
        graphics.image_coverage > 0.0 || graphics.path_segment_count > MAX_DECORATIVE_PATH_SEGMENTS;
    (has_graphics && character_count < MIN_CHARACTERS_BESIDE_GRAPHICS)
        || (graphics.image_coverage > MIN_SCAN_COVERAGE
            && character_count < MIN_CHARACTERS_OVER_SCAN)
}

/// Pre-Unicode Urdu fonts put their glyphs at the code points of the Latin-1 supplement.
fn is_legacy_font_character(character: &char) -> bool {
    ('\u{00A1}'..='\u{00FF}').contains(character)
}

/// Detects an incorrect Unicode map from words that Urdu spelling does not allow.
fn has_malformed_urdu(text: &str) -> bool {
    let normalized_text = normalize_text(text);
    let words: Vec<&str> = split_words(&normalized_text)
        .filter(|word| word.starts_with(is_arabic_script_letter))
        .collect();
    words.len() >= MIN_URDU_SAMPLE_WORDS
        && (exceeds_percent(&words, MAX_MALFORMED_WORD_PERCENT, |word| is_fragment(word))
            || exceeds_percent(&words, MAX_MALFORMED_WORD_PERCENT, |word| {
                is_reversed_or_merged(word)
            }))
}

fn is_fragment(word: &str) -> bool {
    word.chars().count() == 1 && !SINGLE_LETTER_WORDS.contains(&word)
}

fn is_reversed_or_merged(word: &str) -> bool {
    word.chars()
        .rev()
        .skip(1)
        .any(|letter| WORD_FINAL_LETTERS.contains(&letter))
}

fn exceeds_percent<T>(items: &[T], percent: usize, predicate: impl Fn(&T) -> bool) -> bool {
    items.iter().filter(|item| predicate(item)).count() * 100 > items.len() * percent
}

#[cfg(test)]
mod tests {
    use super::{super::cluster::test_support::reverse_text, *};

    const URDU_TEXT: &str = "نئے سال کے داخلے کھلے ہیں اور فارم دفتر سے ملتے ہیں جو صبح کھلتا ہے";
    const NO_GRAPHICS: PageGraphics = PageGraphics {
        image_coverage: 0.0,
        path_segment_count: 0,
    };
    const FULL_PAGE_IMAGE: PageGraphics = PageGraphics {
        image_coverage: 1.0,
        ..NO_GRAPHICS
    };

    #[test]
    fn accepts_well_formed_urdu() {
        assert!(is_text_layer_usable(URDU_TEXT, NO_GRAPHICS));
    }

    #[test]
    fn accepts_blank_page() {
        assert!(is_text_layer_usable("", NO_GRAPHICS));
    }

    #[test]
    fn accepts_text_over_background_image() {
        assert!(is_text_layer_usable(
            &[URDU_TEXT; 3].join(" "),
            FULL_PAGE_IMAGE
        ));
    }

    #[test]
    fn accepts_symbol_font_bullets() {
        assert!(is_text_layer_usable(
            "\u{F0B7}\tTea\n\u{F0B7} Milk",
            NO_GRAPHICS
        ));
    }

    #[test]
    fn rejects_scan_with_watermark() {
        assert!(!is_text_layer_usable(
            "Scanned with a phone scanner app",
            FULL_PAGE_IMAGE
        ));
    }

    #[test]
    fn rejects_small_image_without_text() {
        assert!(!is_text_layer_usable(
            "",
            PageGraphics {
                image_coverage: 0.1,
                ..NO_GRAPHICS
            }
        ));
    }

    #[test]
    fn rejects_text_converted_to_outlines() {
        let outlines = PageGraphics {
            path_segment_count: 5000,
            ..NO_GRAPHICS
        };

        assert!(!is_text_layer_usable("12", outlines));
    }

    #[test]
    fn rejects_private_use_characters() {
        assert!(!is_text_layer_usable(
            "\u{E012}\u{E045} \u{E101}\u{E0A3}",
            NO_GRAPHICS
        ));
    }

    #[test]
    fn rejects_words_with_unmapped_ligatures() {
        let text = "The o\u{FFFD}ce of the registrar publishes examination results every September";

        assert!(!is_text_layer_usable(text, NO_GRAPHICS));
    }

    #[test]
    fn rejects_legacy_latin_1_encoding() {
        assert!(!is_text_layer_usable("ÐÑò ¤ÆØ kÙ¶ ìZ", NO_GRAPHICS));
    }

    #[test]
    fn rejects_fragmented_urdu() {
        assert!(!is_text_layer_usable(
            &URDU_TEXT.replace('ا', " ا "),
            NO_GRAPHICS
        ));
    }

    #[test]
    fn rejects_reversed_urdu() {
        assert!(!is_text_layer_usable(&reverse_text(URDU_TEXT), NO_GRAPHICS));
    }
}
