use std::{collections::BTreeSet, sync::LazyLock};

use regex::Regex;

use crate::{chat::messages::Citation, documents::Passage, language::normalize_text};

static CITATION_MARKER: LazyLock<Regex> =
    LazyLock::new(|| Regex::new(r"\[[0-9]+(?:[,،] ?[0-9]+)*\]").expect("the pattern is valid"));

/// Returns the `passages` that `reply_text` cites by their 1-based index, in index order.
pub fn extract_citations(reply_text: &str, passages: &[Passage]) -> Vec<Citation> {
    if passages.is_empty() {
        return Vec::new();
    }
    let text = normalize_text(reply_text);
    let cited_indexes: BTreeSet<usize> = CITATION_MARKER
        .find_iter(&text)
        .flat_map(|marker| {
            marker
                .as_str()
                .split(|character: char| !character.is_ascii_digit())
        })
        .filter_map(|digits| digits.parse().ok())
        .collect();
    (1..)
        .zip(passages)
        .filter(|(index, _)| cited_indexes.contains(index))
        .map(|(citation_index, passage)| Citation {
            citation_index,
            page_number: passage.page_number,
            text: passage.text.clone(),
        })
        .collect()
}

#[cfg(test)]
mod tests {
    use super::*;

    fn list_cited_pages(reply_text: &str) -> Vec<i32> {
        let passages = [10, 20, 30].map(|page_number| Passage {
            page_number,
            text: String::new(),
        });
        let citations = extract_citations(reply_text, &passages);
        citations
            .iter()
            .map(|citation| citation.page_number)
            .collect()
    }

    #[test]
    fn returns_each_cited_passage_once() {
        assert_eq!(list_cited_pages("Rent [3]. Notice [1][3]."), [10, 30]);
    }

    #[test]
    fn reads_grouped_markers_with_urdu_digits() {
        assert_eq!(list_cited_pages("کرایہ ماہانہ ہے [۱، ۲]۔"), [10, 20]);
    }

    #[test]
    fn ignores_index_of_passage_that_was_not_sent() {
        assert!(list_cited_pages("See [0], [4] and [99999999999999999999999].").is_empty());
    }
}
