//! Search terms of titles and messages.
//!
//! PostgreSQL's text search parser neither folds Urdu keyboard variants nor keeps punctuation, so
//! the terms are built here and stored verbatim. Each term starts with a part of its owner's id,
//! so that a search reads only that user's range of the index. Queries still check ownership.

use std::collections::BTreeSet;

use uuid::Uuid;

use crate::language::{normalize_text, split_words};

const OWNER_PREFIX_MASK: u128 = 0xff_ffff;
const MAX_WORD_BYTES: usize = 64;

/// Returns the argument of `array_to_tsvector`: one term per distinct word and symbol.
pub fn build_search_terms(user_id: Uuid, text: &str) -> Vec<String> {
    let text = normalize_text(text)
        .replace(['‘', '’'], "'")
        .replace(['“', '”'], "\"");
    let words = split_words(&text).map(|word| &word[..word.floor_char_boundary(MAX_WORD_BYTES)]);
    let symbols =
        text.matches(|character: char| !character.is_alphanumeric() && !character.is_whitespace());
    let owner_prefix = format!("{:06x}", user_id.as_u128() & OWNER_PREFIX_MASK);
    BTreeSet::from_iter(words.chain(symbols))
        .into_iter()
        .map(|term| [&owner_prefix, term].concat())
        .collect()
}

/// Returns a `tsquery` literal in which every term matches as a prefix, or `None` for a blank
/// `query`.
pub fn build_search_query(user_id: Uuid, query: &str) -> Option<String> {
    let operands: Vec<String> = build_search_terms(user_id, query)
        .iter()
        .map(|term| format!("'{}':*", term.replace('\\', r"\\").replace('\'', "''")))
        .collect();
    (!operands.is_empty()).then(|| operands.join(" & "))
}
