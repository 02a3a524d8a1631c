//! Recognizes questions that name pages or ask for a summary, in English, Urdu and Roman Urdu.
//!
//! The patterns match normalized text, in which `آ` is `ا` and `ھ` is `ہ`.

use std::sync::LazyLock;

use regex::Regex;

use super::index::MAX_PASSAGE_COUNT;
use crate::language::normalize_text;

const PAGE: &str = r"(?:pages?|pg|pp?\.|safh(?:a|ah|e|ay|ey|aa?t)|safah|صفح[ہاے]|صفحات|پیج)";
const NUMBER_LABEL: &str = r"(?:number|no|نمبر)";
const RANGE_SEPARATOR: &str = r"(?:-|–|to|se|سے|تا)";
const LIST_SEPARATOR: &str = r"(?:,? ?and|,|،|&|aur|اور)";

/// `page 4`, `صفحہ نمبر 4`, `pages 2, 4 and 7-9`
static PAGE_LIST: LazyLock<Regex> = LazyLock::new(|| {
    compile_pattern(&format!(
        r"\b{PAGE}\s*{NUMBER_LABEL}?[\s.:#]*(\d+(?:\s*(?:{RANGE_SEPARATOR}|{LIST_SEPARATOR})\s*\d+)*)"
    ))
});
static PAGE_RANGE: LazyLock<Regex> =
    LazyLock::new(|| compile_pattern(&format!(r"(\d+)(?:\s*{RANGE_SEPARATOR}\s*(\d+))?")));
/// `4th page`, `12ویں صفحے`, `last page`
static ORDINAL_PAGE: LazyLock<Regex> = LazyLock::new(|| {
    compile_pattern(&format!(
        r"\b(?:(\d+)\s?(?:st|nd|rd|th|واں|ویں)|(\pL+))\s+{PAGE}\b"
    ))
});
static SUMMARY_REQUEST: LazyLock<Regex> = LazyLock::new(|| {
    compile_pattern(
        r"(?x)\b(?:
            summar(?:y|i[sz]e) | overview | gist | tl;?dr | (?:main|key)\s(?:points|ideas|takeaways)
            | what(?:\sis|['’]s)\s(?:this|it|(?:this|the)\s(?:document|file|pdf|book))\sabout
            | kh[ou]laa?s(?:a|ah|e|ay) | ah[ae]?m\sn[iu]kaa?t
            | خلاص[ہاے] | تلخیص | سمری | لب\sلباب | اہم\sنکات
            | (?:document|file|pdf|دستاویز|فایل|کتاب)\s(?:kis|کس)\s(?:(?:ke|کے)\s)?(?:baa?r(?:e|ay)|بارے)
        )\b",
    )
});

/// Returns the first pages that `question` names, in the order of mention.
pub fn find_page_numbers(question: &str, last_page_number: i32) -> Vec<i32> {
    let question = normalize_text(question);
    let listed_numbers = PAGE_LIST
        .captures_iter(&question)
        .flat_map(|list| parse_page_list(&list[1]));
    let ordinal_numbers = ORDINAL_PAGE.captures_iter(&question).filter_map(|ordinal| {
        let (_, [digits_or_word]) = ordinal.extract();
        parse_ordinal(digits_or_word, last_page_number)
    });
    listed_numbers
        .chain(ordinal_numbers)
        .take(MAX_PASSAGE_COUNT)
        .collect()
}

pub fn is_summary_request(question: &str) -> bool {
    SUMMARY_REQUEST.is_match(&normalize_text(question))
}

fn parse_page_list(list: &str) -> Vec<i32> {
    let ranges = PAGE_RANGE.captures_iter(list).filter_map(|range| {
        let first_number: i32 = range[1].parse().ok()?;
        let last_number = range.get(2).and_then(|digits| digits.as_str().parse().ok());
        Some(first_number..=last_number.unwrap_or(first_number).max(first_number))
    });
    ranges.flatten().take(MAX_PASSAGE_COUNT).collect()
}

fn parse_ordinal(digits_or_word: &str, last_page_number: i32) -> Option<i32> {
    match digits_or_word {
        "first" | "pehla" | "pehle" | "pehlay" | "پہلا" | "پہلے" => Some(1),
        "second" | "dusra" | "dusre" | "doosra" | "doosre" | "دوسرا" | "دوسرے" => Some(2),
        "third" | "teesra" | "teesre" | "تیسرا" | "تیسرے" => Some(3),
        "fourth" | "chautha" | "chauthe" | "چوتہا" | "چوتہے" => Some(4),
        "fifth" | "panchwan" | "panchwen" | "پانچواں" | "پانچویں" => Some(5),
        "last" | "final" | "akhri" | "aakhri" | "اخری" => Some(last_page_number),
        digits => digits.parse().ok(),
    }
}

fn compile_pattern(pattern: &str) -> Regex {
    Regex::new(pattern).expect("pattern is a valid regular expression")
}

#[cfg(test)]
mod tests {
    use super::*;

    const LAST_PAGE_NUMBER: i32 = 60;

    #[test]
    fn finds_page_number_in_each_language() {
        for question in [
            "Explain Page 42",
            "p. 42?",
            "صفحہ ۴۲ سمجھائیں",
            "safha no. 42 samjhao",
        ] {
            assert_eq!(
                find_page_numbers(question, LAST_PAGE_NUMBER),
                [42],
                "{question}"
            );
        }
    }

    #[test]
    fn finds_lists_and_ranges() {
        assert_eq!(
            find_page_numbers("pages 2, 4 and 7-9", LAST_PAGE_NUMBER),
            [2, 4, 7, 8, 9]
        );
    }

    #[test]
    fn finds_ordinal_page() {
        for question in ["the 4th page", "the fourth page", "چوتھے صفحے پر کیا ہے؟"]
        {
            assert_eq!(
                find_page_numbers(question, LAST_PAGE_NUMBER),
                [4],
                "{question}"
            );
        }
    }

    #[test]
    fn finds_last_page() {
        assert_eq!(
            find_page_numbers("آخری صفحہ", LAST_PAGE_NUMBER),
            [LAST_PAGE_NUMBER]
        );
    }

    #[test]
    fn limits_long_range() {
        assert_eq!(
            find_page_numbers("pages 1 to 2000000000", LAST_PAGE_NUMBER),
            [1, 2, 3, 4, 5]
        );
    }

    #[test]
    fn ignores_numbers_that_name_no_page() {
        for question in [
            "Write 2 pages on it",
            "homepage 3",
            "page 99999999999",
            "clause 7",
        ] {
            assert!(
                find_page_numbers(question, LAST_PAGE_NUMBER).is_empty(),
                "{question}"
            );
        }
    }

    #[test]
    fn recognizes_summary_request_in_each_language() {
        for question in [
            "Summarise this",
            "What is this document about?",
            "پوری فائل کا خلاصہ",
            "یہ فائل کس بارے میں ہے؟",
            "iska khulasa likho",
        ] {
            assert!(is_summary_request(question), "{question}");
        }
    }

    #[test]
    fn treats_specific_question_as_no_summary_request() {
        assert!(!is_summary_request(
            "What does the geologist say about rent?"
        ));
    }
}
