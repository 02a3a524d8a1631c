//! The searchable form of one document.

use super::{
    bm25::Bm25Index,
    terms::{AnalyzedText, TermKind},
};
use crate::{
    documents::model::DocumentPage,
    language::{split_into_chunks, truncate_text},
};

pub const MAX_PASSAGE_COUNT: usize = 5;
const MAX_CHUNK_CHARACTERS: usize = 1200;
const MAX_OVERLAP_CHARACTERS: usize = 200;
/// Shared among the named pages when they are sent whole.
const MAX_WHOLE_PAGE_CHARACTERS: usize = 12_000;
const SAMPLE_CHUNK_COUNT: usize = 20;
const SAMPLE_CHUNK_CHARACTERS: usize = 200;

/// A substring of one page's text.
#[derive(Clone, Debug, PartialEq)]
pub struct Passage {
    pub page_number: i32,
    pub text: String,
}

pub struct DocumentIndex {
    pub pages: Vec<DocumentPage>,
    chunks: Vec<Passage>,
    term_indexes: [(TermKind, Bm25Index); TermKind::ALL.len()],
}

impl DocumentIndex {
    pub fn new(pages: Vec<DocumentPage>) -> Self {
        let chunks: Vec<Passage> = pages.iter().flat_map(split_page).collect();
        let analyzed_chunks: Vec<_> = chunks
            .iter()
            .map(|chunk| AnalyzedText::new(&chunk.text))
            .collect();
        let term_indexes = TermKind::ALL.map(|kind| {
            (
                kind,
                Bm25Index::new(analyzed_chunks.iter().map(|chunk| chunk.list_terms(kind))),
            )
        });
        Self {
            pages,
            chunks,
            term_indexes,
        }
    }

    pub fn chunk_count(&self) -> usize {
        self.chunks.len()
    }

    /// Returns the most relevant chunks, best first. Chunks with equal scores keep their order.
    pub fn search_passages(&self, query: &str) -> Vec<Passage> {
        let analyzed_query = AnalyzedText::new(query);
        let mut scored_chunks: Vec<(f32, &Passage)> =
            self.chunks.iter().map(|chunk| (0.0, chunk)).collect();
        for (kind, term_index) in &self.term_indexes {
            let scores = term_index.score_chunks(&analyzed_query.list_terms(*kind));
            for ((total_score, _), score) in scored_chunks.iter_mut().zip(scores) {
                *total_score += kind.weight() * score;
            }
        }
        scored_chunks.sort_by(|(a, _), (b, _)| b.total_cmp(a));
        scored_chunks
            .into_iter()
            .take(MAX_PASSAGE_COUNT)
            .map(|(_, chunk)| chunk.clone())
            .collect()
    }

    /// Returns the chunks of `page_numbers` or, if there are too many, one passage per page.
    pub fn list_page_passages(&self, page_numbers: &[i32]) -> Vec<Passage> {
        let chunks = self
            .chunks
            .iter()
            .filter(|chunk| page_numbers.contains(&chunk.page_number));
        if chunks.clone().count() <= MAX_PASSAGE_COUNT {
            return chunks.cloned().collect();
        }
        let max_characters = MAX_WHOLE_PAGE_CHARACTERS / page_numbers.len();
        self.pages
            .iter()
            .filter(|page| page_numbers.contains(&page.page_number))
            .map(|page| Passage {
                page_number: page.page_number,
                text: truncate_text(&page.text, max_characters).to_owned(),
            })
            .collect()
    }

    /// Returns excerpts from across the document, for language detection.
    pub fn sample_text(&self) -> String {
        let excerpts: Vec<&str> = self
            .chunks
            .iter()
            .step_by(self.chunks.len() / SAMPLE_CHUNK_COUNT + 1)
            .map(|chunk| truncate_text(&chunk.text, SAMPLE_CHUNK_CHARACTERS))
            .collect();
        excerpts.join("\n")
    }
}

fn split_page(page: &DocumentPage) -> impl Iterator<Item = Passage> {
    split_into_chunks(&page.text, MAX_CHUNK_CHARACTERS, MAX_OVERLAP_CHARACTERS)
        .into_iter()
        .map(|text| Passage {
            page_number: page.page_number,
            text,
        })
}

#[cfg(test)]
mod tests {
    use super::*;

    const PAGE_TEXTS: [&str; 7] = [
        "مکان کی مرمت مالک کی ذمہ داری ہے۔",
        "بجلی کا بل کرایہ دار ادا کرے گا۔",
        "معاہدہ گیارہ ماہ کے لیے ہے۔",
        "The deposit is returned within 30 days.",
        "Pets are not allowed in the building.",
        "چابیاں دفتر میں جمع کروائیں۔",
        "ماہانہ فیس ۲۷۵۰ روپے ہے۔",
    ];

    fn build_index(page_texts: &[&str]) -> DocumentIndex {
        let pages = (1..)
            .zip(page_texts)
            .map(|(page_number, &text)| DocumentPage {
                page_number,
                text: text.to_owned(),
            });
        DocumentIndex::new(pages.collect())
    }

    fn search_page_numbers(query: &str) -> Vec<i32> {
        let passages = build_index(&PAGE_TEXTS).search_passages(query);
        passages.iter().map(|passage| passage.page_number).collect()
    }

    #[test]
    fn matches_inflected_english_words() {
        assert_eq!(search_page_numbers("returning deposits")[0], 4);
    }

    #[test]
    fn matches_question_from_arabic_keyboard() {
        assert_eq!(search_page_numbers("معا\u{0647}د\u{0647}")[0], 3);
    }

    #[test]
    fn matches_roman_urdu_question() {
        assert_eq!(search_page_numbers("bijli ka bill kaun dega")[0], 2);
    }

    #[test]
    fn matches_number_in_other_digit_script() {
        assert_eq!(search_page_numbers("2750")[0], 7);
    }

    #[test]
    fn returns_first_chunks_when_nothing_matches() {
        assert_eq!(search_page_numbers("؟"), [1, 2, 3, 4, 5]);
    }

    #[test]
    fn returns_dense_page_as_one_passage() {
        let dense_text = ["A dense page has many sentences."; 250].join(" ");

        let passages = build_index(&[&dense_text]).list_page_passages(&[1]);

        assert_eq!(
            passages,
            [Passage {
                page_number: 1,
                text: dense_text
            }]
        );
    }
}
