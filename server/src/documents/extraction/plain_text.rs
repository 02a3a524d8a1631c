//! Decoding, cleaning and pagination of text.

use std::borrow::Cow;

use encoding_rs::UTF_8;
use text_splitter::TextSplitter;

/// A page may end early by at most its length divided by this, to end with a whole sentence.
const MIN_SEGMENTS_PER_PAGE: usize = 3;

/// Decodes UTF-8, or UTF-16 with a byte order mark. Returns `None` for anything else.
pub fn decode_text(content: &[u8]) -> Option<Cow<'_, str>> {
    let (text, _, has_malformed_bytes) = UTF_8.decode(content);
    (!has_malformed_bytes && !text.contains('\0')).then_some(text)
}

/// Trims `text`, converts its line endings to `\n` and removes control codes other than tabs.
pub fn clean_text(text: &str) -> String {
    text.replace("\r\n", "\n")
        .replace(['\r', '\u{000B}', '\u{000C}', '\u{0085}'], "\n")
        .replace(
            |character: char| character.is_control() && !matches!(character, '\n' | '\t'),
            "",
        )
        .trim()
        .to_owned()
}

/// Splits `text` into one page per `page_characters`. Each page ends at a paragraph or sentence
/// boundary shortly before its nominal end, and the next page takes the remainder.
pub fn split_pages(text: &str, page_characters: usize) -> Vec<&str> {
    let splitter = TextSplitter::new(page_characters / MIN_SEGMENTS_PER_PAGE);
    let mut pages = Vec::new();
    let mut page_start = 0;
    for segment in splitter.chunk_char_indices(text) {
        let segment_end = segment.char_offset + segment.chunk.chars().count();
        while segment_end > (pages.len() + 1) * page_characters {
            pages.push(text[page_start..segment.byte_offset].trim());
            page_start = segment.byte_offset;
        }
    }
    pages.push(text[page_start..].trim());
    pages
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;

    use super::*;
    use crate::property_testing::build_seeded_config;

    const PAGE_CHARACTERS: usize = 60;
    const TEXT_PATTERN: &str = "[a-cابے .۔\n]{0,400}z";

    #[test]
    fn rejects_legacy_single_byte_encoding() {
        assert_eq!(decode_text(b"caf\xE9"), None);
    }

    #[test]
    fn converts_line_endings() {
        assert_eq!(
            clean_text("one\r\ntwo\rthree\u{000C}four"),
            "one\ntwo\nthree\nfour"
        );
    }

    #[test]
    fn removes_control_codes() {
        assert_eq!(clean_text("Item\0\tPrice\u{001A}"), "Item\tPrice");
    }

    #[test]
    fn ends_page_at_urdu_full_stop() {
        let text = ["امتحان پیر کو ہے۔"; 4].join(" ");

        let pages = split_pages(&text, PAGE_CHARACTERS);

        assert_eq!(
            pages,
            [&["امتحان پیر کو ہے۔"; 3].join(" "), "امتحان پیر کو ہے۔"]
        );
    }

    proptest! {
        #![proptest_config(build_seeded_config())]

        #[test]
        fn counts_one_page_per_page_characters(text in TEXT_PATTERN) {
            let expected_count = text.chars().count().div_ceil(PAGE_CHARACTERS);

            prop_assert_eq!(split_pages(&text, PAGE_CHARACTERS).len(), expected_count);
        }

        #[test]
        fn loses_only_whitespace_between_pages(text in TEXT_PATTERN) {
            let joined_pages = split_pages(&text, PAGE_CHARACTERS).concat();

            prop_assert_eq!(
                joined_pages.replace(char::is_whitespace, ""),
                text.replace(char::is_whitespace, "")
            );
        }
    }
}
