//! Splits long text into chunks of bounded size.

use text_splitter::{ChunkConfig, TextSplitter};

/// Returns substrings of `text`, split between paragraphs where they fit and otherwise between
/// sentences. Panics unless `max_overlap_characters` is below `max_characters`.
pub fn split_into_chunks(
    text: &str,
    max_characters: usize,
    max_overlap_characters: usize,
) -> Vec<String> {
    let config = ChunkConfig::new(max_characters)
        .with_overlap(max_overlap_characters)
        .expect("max_overlap_characters is below max_characters");
    TextSplitter::new(config)
        .chunks(text)
        .map(String::from)
        .collect()
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;

    use super::*;
    use crate::property_testing::build_seeded_config;

    const MAX_CHUNK_CHARACTERS: usize = 1200;

    fn split_text(text: &str) -> Vec<String> {
        split_into_chunks(text, MAX_CHUNK_CHARACTERS, 200)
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
