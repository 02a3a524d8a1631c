//! The kinds of term by which a question can match a chunk.

use crate::language::{
    build_consonant_skeleton, classify_boundary_sounds, normalize_text, split_words, stem_word,
};

#[derive(Clone, Copy)]
pub enum TermKind {
    Stem,
    /// Tolerates Urdu inflection and misspelling.
    WordTrigram,
    /// Consonant skeletons and their pairs, which match across Urdu and Latin script.
    Skeleton,
    /// A skeleton between the word's first and last sound, which fewer words share.
    BoundedSkeleton,
    /// Tolerates different word boundaries, as in `karne wala` and `karnewala`.
    SkeletonFourGram,
}

impl TermKind {
    pub const ALL: [Self; 5] = [
        Self::Stem,
        Self::WordTrigram,
        Self::Skeleton,
        Self::BoundedSkeleton,
        Self::SkeletonFourGram,
    ];

    /// The factor of this kind's BM25 score in a chunk's total.
    pub fn weight(self) -> f32 {
        match self {
            Self::Stem | Self::Skeleton | Self::BoundedSkeleton => 1.0,
            Self::WordTrigram => 0.3,
            Self::SkeletonFourGram => 0.5,
        }
    }
}

#[derive(Default)]
pub struct AnalyzedText {
    stems: Vec<String>,
    skeletons: Vec<String>,
    bounded_skeletons: Vec<String>,
}

impl AnalyzedText {
    pub fn new(text: &str) -> Self {
        let mut analyzed_text = Self::default();
        for word in split_words(&normalize_text(text)) {
            let skeleton = build_consonant_skeleton(word);
            let (initial_class, final_class) = classify_boundary_sounds(word);
            analyzed_text.stems.push(stem_word(word).into_owned());
            analyzed_text
                .bounded_skeletons
                .push(format!("{initial_class}{skeleton}{final_class}"));
            if !skeleton.is_empty() {
                analyzed_text.skeletons.push(skeleton);
            }
        }
        analyzed_text
    }

    pub fn list_terms(&self, kind: TermKind) -> Vec<String> {
        match kind {
            TermKind::Stem => self.stems.clone(),
            TermKind::WordTrigram => self
                .stems
                .iter()
                .flat_map(|stem| list_ngrams(&format!("_{stem}_"), 3))
                .collect(),
            TermKind::Skeleton => {
                let pairs = self.skeletons.windows(2).map(|pair| pair.join(" "));
                self.skeletons.iter().cloned().chain(pairs).collect()
            }
            TermKind::BoundedSkeleton => self.bounded_skeletons.clone(),
            TermKind::SkeletonFourGram => list_ngrams(&self.skeletons.concat(), 4),
        }
    }
}

fn list_ngrams(text: &str, ngram_length: usize) -> Vec<String> {
    let characters: Vec<char> = text.chars().collect();
    characters
        .windows(ngram_length)
        .map(String::from_iter)
        .collect()
}
