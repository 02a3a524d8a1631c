//! A phonetic key that an Urdu word shares with its Roman Urdu spellings.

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
    fn collapses_doubled_consonants() {
        assert_eq!(build_consonant_skeleton("chutti"), "ct");
    }

    #[test]
    fn keeps_repeated_digits() {
        assert_eq!(build_consonant_skeleton("1100"), "1100");
    }
}
