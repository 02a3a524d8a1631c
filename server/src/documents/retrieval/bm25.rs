//! Okapi BM25 over an inverted index.
//!
//! The `bm25` crate scans all of a chunk's terms for each query term. With character n-grams, that
//! is tens of millions of comparisons per question on a long document.

use std::collections::{BTreeSet, HashMap};

/// `k1`
const FREQUENCY_SATURATION: f32 = 1.2;
/// `b`
const LENGTH_NORMALIZATION: f32 = 0.75;

#[derive(Default)]
pub struct Bm25Index {
    postings_by_term: HashMap<String, Vec<Posting>>,
    chunk_lengths: Vec<f32>,
}

struct Posting {
    chunk_index: u32,
    term_frequency: f32,
}

impl Bm25Index {
    /// Indexes `chunks`, each given as its terms.
    pub fn new(chunks: impl Iterator<Item = Vec<String>>) -> Self {
        let mut index = Self::default();
        for (chunk_index, terms) in (0..).zip(chunks) {
            index.chunk_lengths.push(terms.len() as f32);
            for term in terms {
                let postings = index.postings_by_term.entry(term).or_default();
                match postings.last_mut() {
                    Some(posting) if posting.chunk_index == chunk_index => {
                        posting.term_frequency += 1.0
                    }
                    _ => postings.push(Posting {
                        chunk_index,
                        term_frequency: 1.0,
                    }),
                }
            }
        }
        index
    }

    /// Returns the score of every chunk, in chunk order. A repeated query term counts once.
    pub fn score_chunks(&self, query_terms: &[String]) -> Vec<f32> {
        let chunk_count = self.chunk_lengths.len() as f32;
        let average_length = self.chunk_lengths.iter().sum::<f32>() / chunk_count;
        let distinct_terms: BTreeSet<&String> = query_terms.iter().collect();

        let mut scores = vec![0.0; self.chunk_lengths.len()];
        for postings in distinct_terms
            .into_iter()
            .filter_map(|term| self.postings_by_term.get(term))
        {
            let match_count = postings.len() as f32;
            let idf = ((chunk_count - match_count + 0.5) / (match_count + 0.5)).ln_1p();
            for &Posting {
                chunk_index,
                term_frequency,
            } in postings
            {
                let relative_length = self.chunk_lengths[chunk_index as usize] / average_length;
                let length_factor = 1.0 + LENGTH_NORMALIZATION * (relative_length - 1.0);
                scores[chunk_index as usize] += idf * term_frequency * (FREQUENCY_SATURATION + 1.0)
                    / (term_frequency + FREQUENCY_SATURATION * length_factor);
            }
        }
        scores
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn score_texts(chunks: &[&str], query: &str) -> Vec<f32> {
        let split_terms = |text: &str| text.split(' ').map(String::from).collect::<Vec<_>>();
        Bm25Index::new(chunks.iter().map(|chunk| split_terms(chunk)))
            .score_chunks(&split_terms(query))
    }

    #[test]
    fn scores_single_match_in_average_chunk_with_idf() {
        let scores = score_texts(&["rent due", "keys lost"], "rent");

        assert!((scores[0] - std::f32::consts::LN_2).abs() < 1e-6);
    }

    #[test]
    fn weights_rare_term_above_common_term() {
        let scores = score_texts(&["deposit paid", "rent paid", "rent due"], "rent deposit");

        assert!(scores[0] > scores[1]);
    }

    #[test]
    fn weights_match_in_short_chunk_above_long_chunk() {
        let scores = score_texts(&["rent due", "rent is due on the fifth"], "rent");

        assert!(scores[0] > scores[1]);
    }
}
