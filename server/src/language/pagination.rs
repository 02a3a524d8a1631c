//! Divides text that has no pages of its own.

use text_splitter::TextSplitter;

/// Pages consist of whole segments, so a page ends early by at most a third of its length.
const MIN_SEGMENTS_PER_PAGE: usize = 3;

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
