//! Splits pages into the chunks that are searched, sent to the provider and cited.

use text_splitter::{ChunkConfig, TextSplitter};

use crate::documents::model::DocumentPage;

const MAX_CHUNK_CHARACTERS: usize = 1200;
const MAX_OVERLAP_CHARACTERS: usize = 200;

/// A substring of one page's text.
#[derive(Clone, Debug, PartialEq)]
pub struct Passage {
    pub page_number: i32,
    pub text: String,
}

/// Splits `page` between paragraphs where they fit a chunk, and otherwise between sentences.
pub fn split_chunks(page: &DocumentPage) -> Vec<Passage> {
    let config = ChunkConfig::new(MAX_CHUNK_CHARACTERS)
        .with_overlap(MAX_OVERLAP_CHARACTERS)
        .expect("MAX_OVERLAP_CHARACTERS is below MAX_CHUNK_CHARACTERS");
    TextSplitter::new(config)
        .chunks(&page.text)
        .map(|chunk| Passage {
            page_number: page.page_number,
            text: chunk.to_owned(),
        })
        .collect()
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;

    use super::*;
    use crate::property_testing::build_seeded_config;

    fn split_text(text: &str) -> Vec<String> {
        let page = DocumentPage {
            page_number: 1,
            text: text.to_owned(),
        };
        split_chunks(&page)
            .into_iter()
            .map(|chunk| chunk.text)
            .collect()
    }

    #[test]
    fn ends_chunks_at_urdu_sentence_boundaries() {
        let chunks = split_text(&"کرایہ ہر ماہ کی پانچ تاریخ تک ادا ہوگا۔ ".repeat(40));

        let final_characters: Vec<_> = chunks.iter().map(|chunk| chunk.chars().last()).collect();
        assert_eq!(final_characters, [Some('۔'); 2]);
    }

    #[test]
    fn splits_text_without_spaces() {
        let chunks = split_text(&"ب".repeat(MAX_CHUNK_CHARACTERS + 1));

        assert_eq!(chunks.len(), 2);
    }

    prop_compose! {
        /// Generates a text whose words are numbered, and so occur once.
        fn generate_text()(separators in prop::collection::vec("(۔ |\\. |\n|\n\n| {1,3})", 0..300)) -> String {
            let words = separators.iter().enumerate();
            words.map(|(index, separator)| format!("لفظ{index}word{separator}")).collect()
        }
    }

    proptest! {
        #![proptest_config(ProptestConfig { cases: 48, ..build_seeded_config() })]

        #[test]
        fn produces_substrings_within_size_limit(text in generate_text()) {
            for chunk in split_text(&text) {
                prop_assert!(text.contains(&chunk));
                prop_assert!(chunk.chars().count() <= MAX_CHUNK_CHARACTERS);
            }
        }

        #[test]
        fn keeps_every_word_whole_in_some_chunk(text in generate_text()) {
            let chunks = split_text(&text);

            for word in text.split_whitespace() {
                prop_assert!(chunks.iter().any(|chunk| chunk.contains(word)));
            }
        }
    }
}
