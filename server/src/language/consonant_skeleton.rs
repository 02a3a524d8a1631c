//! A phonetic key that an Urdu word shares with its Roman Urdu spellings.

const CONSONANT_CLASS: char = '_';

/// Reduces a normalized `word` to its consonant classes: `کتاب`, `kitab` and `kitaab` all give
/// `ktb`. Numbers are returned unchanged, and a word without such consonants gives `""`.
///
/// Vowels, `h`, `w`, `v` and `y` are dropped, because Urdu script omits short vowels and Roman
/// Urdu has no standard spelling for the others.
pub fn build_consonant_skeleton(word: &str) -> String {
    if word.starts_with(|character: char| character.is_ascii_digit()) {
        return word.to_owned();
    }
    let mut consonants: Vec<char> = if word.is_ascii() {
        map_latin_consonants(word).chars().collect()
    } else {
        word.chars().filter_map(map_urdu_consonant).collect()
    };
    consonants.dedup();
    consonants.into_iter().collect()
}

/// Returns the classes of the first and the last sound of a normalized `word`. Both scripts write
/// a vowel or semivowel at those positions, so they tell apart words that share a skeleton, such
/// as `kar`, `kiraya` and `aakhir`.
pub fn classify_boundary_sounds(word: &str) -> (char, char) {
    let initial_class = match word.chars().next() {
        Some('a' | 'e' | 'i' | 'o' | 'u' | 'ا' | 'ع') => 'a',
        Some('h' | 'ہ' | 'ح') => 'h',
        Some('v' | 'w' | 'و') => 'w',
        Some('y' | 'ی') => 'y',
        _ => CONSONANT_CLASS,
    };
    let final_class = match word.chars().next_back() {
        Some('a' | 'h' | 'ا' | 'ع' | 'ہ' | 'ح') => 'a',
        Some('e' | 'i' | 'y' | 'ی' | 'ے') => 'y',
        Some('o' | 'u' | 'v' | 'w' | 'و') => 'w',
        _ => CONSONANT_CLASS,
    };
    (initial_class, final_class)
}

fn map_urdu_consonant(letter: char) -> Option<char> {
    const CONSONANT_CLASSES: [(char, &str); 13] = [
        ('b', "ب"),
        ('c', "چ"),
        ('d', "دڈ"),
        ('g', "گغ"),
        ('j', "ج"),
        ('k', "کقخ"),
        ('l', "ل"),
        ('m', "م"),
        ('n', "نں"),
        ('p', "پف"),
        ('r', "رڑ"),
        ('s', "سصثشزذضظژ"),
        ('t', "تٹط"),
    ];
    CONSONANT_CLASSES
        .iter()
        .find(|(_, letters)| letters.chars().any(|member| member == letter))
        .map(|&(consonant, _)| consonant)
}

fn map_latin_consonants(ascii_word: &str) -> String {
    (0..ascii_word.len())
        .map(|index| match &ascii_word.as_bytes()[index..] {
            [b't', b'i', b'o', b'n', ..] | [b'c', b'e' | b'i' | b'y', ..] | [b'z', ..] => "s",
            [b'c', b'h', ..] => "c",
            [b'c' | b'q', ..] => "k",
            [b'f', ..] => "p",
            [b'x', ..] => "ks",
            [
                b'a' | b'e' | b'i' | b'o' | b'u' | b'y' | b'h' | b'w' | b'v',
                ..,
            ] => "",
            _ => &ascii_word[index..=index],
        })
        .collect()
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn gives_urdu_word_and_roman_spellings_one_skeleton() {
        let skeletons = ["قیمت", "qeemat", "keemat", "qimat"].map(build_consonant_skeleton);

        assert_eq!(skeletons, ["kmt"; 4]);
    }

    #[test]
    fn matches_english_loanwords_with_urdu_spellings() {
        assert_eq!(
            ["station", "office", "tax", "teacher"].map(build_consonant_skeleton),
            ["اسٹیشن", "افس", "ٹیکس", "ٹیچر"].map(build_consonant_skeleton),
        );
    }

    #[test]
    fn gives_urdu_word_and_roman_spelling_same_boundary_sounds() {
        let expected = [('_', '_'), ('_', 'a'), ('a', '_'), ('w', 'y'), ('h', 'w')];

        assert_eq!(
            ["kar", "kiraya", "aakhir", "wali", "ho"].map(classify_boundary_sounds),
            expected
        );
        assert_eq!(
            ["کر", "کرایہ", "اخر", "والی", "ہو"].map(classify_boundary_sounds),
            expected
        );
    }

    #[test]
    fn collapses_doubled_consonants() {
        assert_eq!(build_consonant_skeleton("chutti"), "ct");
    }

    #[test]
    fn keeps_repeated_digits() {
        assert_eq!(build_consonant_skeleton("1100"), "1100");
    }
}
