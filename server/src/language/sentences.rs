//! Sentence boundaries in Urdu and English text, which may contain Markdown.

const URDU_TERMINATORS: [char; 2] = ['۔', '؟'];
/// Quotes, brackets and emphasis markers that may follow a terminator.
const CLOSING_MARKS: [char; 9] = ['"', '\'', '”', '“', '’', '»', ')', '*', '_'];
const ABBREVIATIONS: [&str; 11] = [
    "dr", "mr", "mrs", "ms", "prof", "st", "rs", "vs", "e.g", "i.e", "approx",
];

/// Splits text into sentences while it arrives in chunks.
#[derive(Default)]
pub struct SentenceSplitter {
    pending_text: String,
}

impl SentenceSplitter {
    /// Appends `chunk` and returns the sentences that it completes.
    pub fn push_text(&mut self, chunk: &str) -> Vec<String> {
        let mut sentences = Vec::new();
        for character in chunk.chars() {
            if is_sentence_boundary(&self.pending_text, character) {
                sentences.extend(self.take_remainder());
            }
            self.pending_text.push(character);
        }
        sentences
    }

    /// Returns the text after the last complete sentence, unless it is blank.
    pub fn take_remainder(&mut self) -> Option<String> {
        let text = std::mem::take(&mut self.pending_text);
        Some(text.trim().to_owned()).filter(|sentence| !sentence.is_empty())
    }
}

/// Packs whole sentences into segments of at most `max_characters`. A longer sentence is split
/// between words, and a longer word between characters.
pub fn split_into_segments(text: &str, max_characters: usize) -> Vec<&str> {
    let mut segments = Vec::new();
    let mut remainder = text.trim();
    while !remainder.is_empty() {
        let (segment, rest) =
            remainder.split_at(find_segment_end(remainder, max_characters.max(1)));
        segments.push(segment.trim_end());
        remainder = rest.trim_start();
    }
    segments
}

/// Returns at most the first `max_characters`, cut between words where possible.
pub fn truncate_text(text: &str, max_characters: usize) -> &str {
    let Some((offset, next_character)) = text.char_indices().nth(max_characters) else {
        return text;
    };
    let word_end = text[..offset + next_character.len_utf8()].rfind(char::is_whitespace);
    text[..word_end.unwrap_or(offset)].trim_end()
}

fn find_segment_end(text: &str, max_characters: usize) -> usize {
    let mut sentence_end = None;
    for (character_count, (offset, character)) in text.char_indices().enumerate() {
        if is_sentence_boundary(&text[..offset], character) {
            sentence_end = Some(offset);
        }
        if character_count == max_characters {
            return sentence_end.unwrap_or_else(|| truncate_text(text, max_characters).len());
        }
    }
    text.len()
}

/// Whether a sentence ends between `text` and `next_character`. A code block or a link is never
/// split, so that each sentence is valid Markdown.
fn is_sentence_boundary(text: &str, next_character: char) -> bool {
    let is_candidate = next_character == '\n'
        || (ends_with_terminator(text, next_character) && !ends_in_link_text(text));
    is_candidate && text.matches("```").count().is_multiple_of(2)
}

fn ends_with_terminator(text: &str, next_character: char) -> bool {
    if !next_character.is_whitespace() {
        // Urdu is often typed without a space between sentences.
        return text.ends_with(URDU_TERMINATORS) && next_character.is_alphabetic();
    }
    let last_word = text.rsplit(char::is_whitespace).next().unwrap_or_default();
    let word = last_word
        .trim_matches(CLOSING_MARKS)
        .trim_start_matches('(');
    let Some(stem) = word.strip_suffix(['.', '۔']) else {
        return word.ends_with(['!', '?', '؟']);
    };
    let is_initial = stem.len() == 1 && stem.starts_with(char::is_uppercase);
    let is_abbreviation = ABBREVIATIONS.contains(&stem.to_lowercase().as_str());
    let is_list_number =
        stem.chars().all(char::is_numeric) && get_last_line(text).trim_start() == last_word;
    !(is_initial || is_abbreviation || is_list_number)
}

fn ends_in_link_text(text: &str) -> bool {
    let line = get_last_line(text);
    line.rfind('[') > line.rfind(']')
}

fn get_last_line(text: &str) -> &str {
    text.rsplit_once('\n').map_or(text, |(_, line)| line)
}

#[cfg(test)]
mod tests {
    use super::*;

    fn split_by_character(text: &str) -> Vec<String> {
        let mut splitter = SentenceSplitter::default();
        let mut sentences: Vec<String> = text
            .chars()
            .flat_map(|character| splitter.push_text(&character.to_string()))
            .collect();
        sentences.extend(splitter.take_remainder());
        sentences
    }

    #[test]
    fn splits_english_sentences() {
        assert_eq!(
            split_by_character("Boil water. Ready? Add tea!"),
            ["Boil water.", "Ready?", "Add tea!"]
        );
    }

    #[test]
    fn splits_urdu_sentences_with_or_without_space() {
        assert_eq!(
            split_by_character("پانی ابالیں۔ تیار ہے؟پتی ڈالیں۔"),
            ["پانی ابالیں۔", "تیار ہے؟", "پتی ڈالیں۔"]
        );
    }

    #[test]
    fn keeps_closing_quote_with_its_sentence() {
        assert_eq!(
            split_by_character(r#"Say "Go." Then wait."#),
            [r#"Say "Go.""#, "Then wait."]
        );
    }

    #[test]
    fn ignores_periods_that_do_not_end_a_sentence() {
        let sentence = "1. Dr. A. Khan paid Rs. 3.50 at example.com (e.g. by card).";
        assert_eq!(split_by_character(sentence), [sentence]);
    }

    #[test]
    fn splits_after_sentence_that_ends_with_number() {
        assert_eq!(split_by_character("It is 5. Go."), ["It is 5.", "Go."]);
    }

    #[test]
    fn keeps_link_whole() {
        let sentence = "See [Part one. Tea](https://example.com/?page=1) first.";
        assert_eq!(split_by_character(sentence), [sentence]);
    }

    #[test]
    fn keeps_code_block_whole() {
        assert_eq!(
            split_by_character("Run:\n```\nls\n```\nDone"),
            ["Run:", "```\nls\n```", "Done"]
        );
    }

    #[test]
    fn packs_whole_sentences_into_segments() {
        assert_eq!(
            split_into_segments("ایک۔ دو۔ تین چار۔", 12),
            ["ایک۔ دو۔", "تین چار۔"]
        );
    }

    #[test]
    fn splits_long_sentence_between_words() {
        assert_eq!(
            split_into_segments("one two three four", 9),
            ["one two", "three", "four"]
        );
    }

    #[test]
    fn splits_long_word_between_characters() {
        assert_eq!(split_into_segments("پاکستان", 4), ["پاکس", "تان"]);
    }
}
