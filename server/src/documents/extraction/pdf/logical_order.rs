//! Converts a cell from visual to logical order: the inverse of the Unicode bidi algorithm.
//!
//! Clusters are reordered, never characters, so the letters of a ligature keep their order.

use std::ops::Range;

use unicode_bidi::{BidiClass, bidi_class};

use super::cells::Cell;
use crate::language::is_arabic_script_letter;

#[derive(Clone, Copy, PartialEq)]
pub enum Direction {
    LeftToRight,
    RightToLeft,
}

#[derive(Clone, Copy, PartialEq)]
enum TextClass {
    Letter(Direction),
    Digit,
    /// A separator that belongs to the number when it is between digits, as in `4,500` or `9:40`.
    NumberSeparator,
    Neutral,
}

/// Returns the text of `cell`, in a paragraph whose base direction is `direction`.
pub fn read_in_logical_order(mut cell: Cell, direction: Direction) -> String {
    match direction {
        Direction::RightToLeft => reverse_right_to_left_text(&mut cell),
        Direction::LeftToRight => {
            for range in find_embedded_ranges(&cell, Direction::RightToLeft) {
                reverse_right_to_left_text(&mut cell[range]);
            }
        }
    }
    cell.concat()
}

/// Reverses `texts`, except within Latin phrases and numbers.
fn reverse_right_to_left_text(texts: &mut [&str]) {
    // Each left-to-right range is reversed twice.
    let mut unprocessed_start = 0;
    for range in find_embedded_ranges(texts, Direction::LeftToRight) {
        reverse_numbers(&mut texts[unprocessed_start..range.start]);
        unprocessed_start = range.end;
        texts[range].reverse();
    }
    reverse_numbers(&mut texts[unprocessed_start..]);
    texts.reverse();
}

fn reverse_numbers(texts: &mut [&str]) {
    let is_digit = |class| class == TextClass::Digit;
    let is_outside_number = |class| !matches!(class, TextClass::Digit | TextClass::NumberSeparator);
    for range in find_ranges(texts, is_digit, is_outside_number) {
        texts[range].reverse();
    }
}

/// Finds the phrases of `direction` within text of the opposite direction.
fn find_embedded_ranges(texts: &[&str], direction: Direction) -> Vec<Range<usize>> {
    let is_own_letter = |class| class == TextClass::Letter(direction);
    let is_opposite_letter =
        |class| matches!(class, TextClass::Letter(other) if other != direction);
    // A number beside a Latin word reads left to right with it, as in `Windows 11`.
    let is_member = |class| {
        is_own_letter(class) || (class == TextClass::Digit && direction == Direction::LeftToRight)
    };
    let mut ranges = find_ranges(texts, is_member, is_opposite_letter);
    ranges.retain(|range| {
        texts[range.clone()]
            .iter()
            .any(|text| is_own_letter(classify_text(text)))
    });
    ranges
}

/// Finds the longest ranges that start and end with a member and contain no terminator.
fn find_ranges(
    texts: &[&str],
    is_member: impl Fn(TextClass) -> bool,
    is_terminator: impl Fn(TextClass) -> bool,
) -> Vec<Range<usize>> {
    let mut ranges = Vec::new();
    let mut open_range: Option<Range<usize>> = None;
    for (index, text) in texts.iter().enumerate() {
        let class = classify_text(text);
        if is_member(class) {
            open_range.get_or_insert(index..index).end = index + 1;
        } else if is_terminator(class) {
            ranges.extend(open_range.take());
        }
    }
    ranges.extend(open_range);
    ranges
}

fn classify_text(text: &str) -> TextClass {
    text.chars()
        .find_map(|character| match bidi_class(character) {
            BidiClass::L => Some(TextClass::Letter(Direction::LeftToRight)),
            BidiClass::AL | BidiClass::R => Some(TextClass::Letter(Direction::RightToLeft)),
            BidiClass::NSM if is_arabic_script_letter(character) => {
                Some(TextClass::Letter(Direction::RightToLeft))
            }
            BidiClass::EN | BidiClass::AN => Some(TextClass::Digit),
            BidiClass::CS => Some(TextClass::NumberSeparator),
            _ => None,
        })
        .unwrap_or(TextClass::Neutral)
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;
    use unicode_bidi::{Level, ParagraphBidiInfo};

    use super::*;
    use crate::property_testing::build_seeded_config;

    /// Displays `logical_text` with the Unicode bidi algorithm and reads it back.
    fn round_trip_text(logical_text: &str, direction: Direction) -> String {
        let level = match direction {
            Direction::LeftToRight => Level::ltr(),
            Direction::RightToLeft => Level::rtl(),
        };
        let visual_text =
            ParagraphBidiInfo::new(logical_text, Some(level)).reorder_line(0..logical_text.len());
        read_in_logical_order(visual_text.split_inclusive(|_| true).collect(), direction)
    }

    #[test]
    fn keeps_digit_order_inside_urdu() {
        let text = "فیس 2750 روپے ہے";

        assert_eq!(round_trip_text(text, Direction::RightToLeft), text);
    }

    #[test]
    fn keeps_separators_inside_numbers() {
        let text = "قیمت 4,500 اور وقت 9:40 ہے";

        assert_eq!(round_trip_text(text, Direction::RightToLeft), text);
    }

    #[test]
    fn keeps_order_of_adjacent_numbers() {
        let text = "سال 1947 1971 اور 1990-1995 میں";

        assert_eq!(round_trip_text(text, Direction::RightToLeft), text);
    }

    #[test]
    fn keeps_word_order_of_english_phrase_inside_urdu() {
        let text = "یہ Microsoft Windows 11 کی فائل ہے";

        assert_eq!(round_trip_text(text, Direction::RightToLeft), text);
    }

    #[test]
    fn reverses_only_urdu_phrase_inside_english() {
        let text = "The sign says کمرہ 12 بند ہے in red.";

        assert_eq!(round_trip_text(text, Direction::LeftToRight), text);
    }

    #[test]
    fn keeps_final_diacritic_of_urdu_phrase_inside_english() {
        let text = "It means تقریباً in Urdu.";

        assert_eq!(round_trip_text(text, Direction::LeftToRight), text);
    }

    #[test]
    fn keeps_letter_order_inside_ligature() {
        let visual_cell = vec!["ی", "م", "لا", "س", "ا"];

        assert_eq!(
            read_in_logical_order(visual_cell, Direction::RightToLeft),
            "اسلامی"
        );
    }

    proptest! {
        #![proptest_config(build_seeded_config())]

        #[test]
        fn inverts_bidi_algorithm_for_urdu_with_numbers_and_english(
            text in "([ابپکگلمنیے]{1,6} (([0-9]{1,4} ){1,2}|([a-z]{1,6} ){1,3})?){0,8}ہے",
        ) {
            prop_assert_eq!(round_trip_text(&text, Direction::RightToLeft), text);
        }
    }
}
