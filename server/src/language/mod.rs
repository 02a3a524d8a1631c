//! Detection, normalization and segmentation of Urdu and English text.

mod chunking;
mod classification;
mod consonant_skeleton;
mod detection;
mod markdown;
mod normalization;
mod pagination;
mod requests;
mod sentences;
mod tokenization;

pub use chunking::split_into_chunks;
pub use consonant_skeleton::{build_consonant_skeleton, classify_boundary_sounds};
pub use detection::{ReplyLanguage, detect_language, has_unsupported_script};
pub use markdown::strip_markdown;
pub use normalization::normalize_text;
pub use pagination::split_pages;
pub use requests::detect_requested_language;
pub use sentences::{SentenceSplitter, split_into_segments, truncate_text};
pub use tokenization::{is_arabic_script_letter, split_words, stem_word};
