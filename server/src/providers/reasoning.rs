const OPENING_TAG: &str = "<think>";
const CLOSING_TAG: &str = "</think>";

/// Removes from model output what precedes the answer: whitespace and one `<think>` block, whose
/// tags may span chunks. Also removes NUL, which PostgreSQL cannot store.
#[derive(Default)]
pub(super) struct ReasoningFilter {
    position: Position,
    /// Text that cannot be classified yet because it may be part of a tag.
    pending_text: String,
}

#[derive(Default, PartialEq)]
enum Position {
    #[default]
    BeforeAnswer,
    InReasoning,
    InAnswer,
}

impl ReasoningFilter {
    /// Returns the visible part of the next `chunk`.
    pub fn filter_text(&mut self, mut chunk: String) -> String {
        chunk.retain(|character| character != '\0');
        if self.position == Position::InAnswer {
            return chunk;
        }

        let text = std::mem::take(&mut self.pending_text) + &chunk;
        let mut remainder = text.trim_start();
        if self.position == Position::InReasoning || remainder.starts_with(OPENING_TAG) {
            let Some((_, answer)) = remainder.split_once(CLOSING_TAG) else {
                let suffix_offset = text.len().saturating_sub(CLOSING_TAG.len());
                self.pending_text = text[text.floor_char_boundary(suffix_offset)..].to_owned();
                self.position = Position::InReasoning;
                return String::new();
            };
            remainder = answer.trim_start();
        }

        if OPENING_TAG.starts_with(remainder) {
            self.pending_text = remainder.to_owned();
            self.position = Position::BeforeAnswer;
            return String::new();
        }
        self.position = Position::InAnswer;
        remainder.to_owned()
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn filter_in_chunks(text: &str, chunk_length: usize) -> String {
        let mut filter = ReasoningFilter::default();
        let characters: Vec<char> = text.chars().collect();
        characters
            .chunks(chunk_length)
            .map(|chunk| filter.filter_text(chunk.iter().collect()))
            .collect()
    }

    #[test]
    fn removes_leading_reasoning_for_every_chunk_length() {
        let text = "\n<think>صارف نے سلام کیا</think>\n\nوعلیکم السلام";
        for chunk_length in 1..=text.len() {
            assert_eq!(filter_in_chunks(text, chunk_length), "وعلیکم السلام");
        }
    }

    #[test]
    fn keeps_think_tag_inside_answer() {
        let text = "Use <think>tags</think> here";
        assert_eq!(filter_in_chunks(text, 1), text);
    }

    #[test]
    fn keeps_answer_that_starts_like_opening_tag() {
        assert_eq!(filter_in_chunks("<thead> is HTML", 1), "<thead> is HTML");
    }

    #[test]
    fn returns_no_text_for_unterminated_reasoning() {
        assert_eq!(filter_in_chunks("<think>first, consider", 3), "");
    }

    #[test]
    fn removes_nul() {
        assert_eq!(filter_in_chunks("\0a\0b", 2), "ab");
    }
}
