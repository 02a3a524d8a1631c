//! Classifies normalized text by its words.
//!
//! Urdu speakers mix English nouns and verbs into their sentences ("laptop ki battery replace
//! karni hai"), so a majority of words is misleading. Function words decide instead, and the
//! spelling of the other words matters only in a text that has none.

use std::{
    collections::{HashMap, HashSet},
    sync::LazyLock,
};

use regex::Regex;

use super::{ReplyLanguage, is_arabic_script_letter, normalize_text, split_words};

/// The evidence below which a text is ambiguous.
const MIN_SCORE: usize = 2;
const UNLISTED_URDU_WORD_WEIGHT: usize = 2;
/// A shorter text without listed words is usually a name or a borrowed term.
const MIN_SPELLING_WORD_COUNT: usize = 3;

static LEXICON: LazyLock<HashMap<String, (ReplyLanguage, usize)>> = LazyLock::new(|| {
    let mut lexicon = HashMap::new();
    for (language, source) in [
        (ReplyLanguage::Urdu, include_str!("lexicons/urdu.txt")),
        (
            ReplyLanguage::RomanUrdu,
            include_str!("lexicons/roman_urdu.txt"),
        ),
        (ReplyLanguage::English, include_str!("lexicons/english.txt")),
    ] {
        let entries = source.lines().filter(|line| !line.starts_with('#'));
        for (weight, words) in entries.filter_map(|line| line.split_once(' ')) {
            let weight = weight
                .parse()
                .expect("each lexicon line starts with a weight");
            lexicon.extend(
                words
                    .split(' ')
                    .map(|word| (normalize_text(word), (language, weight))),
            );
        }
    }
    lexicon
});

static ROMAN_URDU_SPELLING: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(r"aa|ii|[bdjk]h|iy|q[^u]|ah[^e]|[aiq]$|[aeu]z[^ez]|[aeu]j|[^cs]war|(?:[^dlpw]ay|een|at|ar)$")
        .expect("the pattern is valid")
});
static ENGLISH_SPELLING: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(r"c[^h]|x|qu|ea|ou|io|ph|^(?:wh|s[klpt]|[bfgpt][lr])|[aeiou][^aeiou]e$|(?:ing|ed|er|ent|ly|ty|ry|[^a]s|ll)$")
        .expect("the pattern is valid")
});

#[derive(Default)]
struct Scores {
    urdu: usize,
    roman_urdu: usize,
    english: usize,
}

pub fn classify_words(text: &str) -> Option<ReplyLanguage> {
    let mut scores = Scores::default();
    let mut unlisted_latin_words = Vec::new();
    for word in HashSet::<&str>::from_iter(split_words(text)) {
        match LEXICON.get(word) {
            Some((ReplyLanguage::Urdu, weight)) => scores.urdu += weight,
            Some((ReplyLanguage::RomanUrdu, weight)) => scores.roman_urdu += weight,
            Some((ReplyLanguage::English, weight)) => scores.english += weight,
            None if word.starts_with(is_arabic_script_letter) => {
                scores.urdu += UNLISTED_URDU_WORD_WEIGHT
            }
            None if is_latin_word(word) => unlisted_latin_words.push(word),
            None => {}
        }
    }

    scores
        .select_language()
        .or_else(|| classify_spelling(&unlisted_latin_words, &scores))
}

fn classify_spelling(unlisted_words: &[&str], listed_scores: &Scores) -> Option<ReplyLanguage> {
    if unlisted_words.len() < MIN_SPELLING_WORD_COUNT {
        return None;
    }
    let count_matches = |spelling: &Regex| {
        unlisted_words
            .iter()
            .filter(|word| spelling.is_match(word))
            .count()
    };
    let roman_urdu_score = listed_scores.roman_urdu + count_matches(&ROMAN_URDU_SPELLING);
    let english_score = listed_scores.english + count_matches(&ENGLISH_SPELLING);
    if english_score >= roman_urdu_score + MIN_SCORE {
        return Some(ReplyLanguage::English);
    }
    // Pakistani names have Roman Urdu spelling too, so spelling alone is not enough.
    let is_roman_urdu =
        listed_scores.roman_urdu > 0 && roman_urdu_score >= english_score + MIN_SCORE;
    is_roman_urdu.then_some(ReplyLanguage::RomanUrdu)
}

impl Scores {
    fn select_language(&self) -> Option<ReplyLanguage> {
        if self.urdu + self.roman_urdu < self.english.max(MIN_SCORE) {
            (self.english >= MIN_SCORE).then_some(ReplyLanguage::English)
        } else if self.roman_urdu > self.urdu {
            Some(ReplyLanguage::RomanUrdu)
        } else {
            Some(ReplyLanguage::Urdu)
        }
    }
}

/// Excludes variable names and units.
fn is_latin_word(word: &str) -> bool {
    word.len() > 2 && word.bytes().all(|byte| byte.is_ascii_alphabetic())
}
