//! Detection, normalization and segmentation of Urdu and English text.

mod consonant_skeleton;
mod normalization;
mod tokenization;

pub use consonant_skeleton::build_consonant_skeleton;
pub use normalization::normalize_text;
pub use tokenization::{is_arabic_script_letter, split_words, stem_word};
