//! Explicit requests for a reply language, written in any of the three languages.

use std::sync::LazyLock;

use regex::Regex;

use super::{ReplyLanguage, normalize_text};

const LANGUAGE_NAME: &str = r"(?:
    (?<roman_urdu> roman \s (?:urdu|english) | رومن (?:\s اردو)? )
  | (?<urdu> urdu | اردو )
  | (?<english> english | angre[zj]i | angraizi | انگریزی | انگلش )
)";

/// In these patterns, `<name>` stands for [`LANGUAGE_NAME`]. A name alone is not a request:
/// "how can I improve my English" has a language as its subject.
const REQUEST_PATTERNS: [&str; 6] = [
    // "translate this to English"
    r"\b(?:translate|convert) \b [^.?!\n]{0,200}? \b(?:to|into|in) \s (?:\w+ \s)?? <name>",
    // "can you explain it in simple Urdu"
    r"(?:^|[.,?!:\n] \s* | \b(?:please|pls|plz|you|now|and|but|just|always|only|kindly) \s)
      (?:reply|answer|respond|write|rewrite|draft|explain|describe|summari[sz]e|say|speak|talk|tell|give)
      \b [^.?!\n]{0,200}? \b in \s (?:(?:simple|easy|plain|formal) \s)? <name>
      \s* (?:$|[^\w\s]|\n|(?:please|pls|plz|only|language|script|from|for|about|on|to|with|and|how|what|why)\b)",
    // "English only", "switch to Urdu", "what is inflation? In Urdu please"
    r"(?:^ (?:switch \s to \s)? | (?:^|[.,?!(\n]) \s* (?:(?:please|now|only) \s)? in \s) <name>
      (?:\s (?:me|mein|main|mai|میں))? (?:,? \s (?:please|pls|plz|only))? [\s.!)۔]* $",
    // "English mein likho", "urdu me jawab do"
    r"<name> \s (?:zaban \s)? (?:me|mein|main|mai|may|mn|men|m|ma) \b [^.?!\n]{0,60}?
      \b(?:likh(?:o|e|en|ein|ain|iye|\s d\w+)|bata\w*|bta\w*|samjha\w*|smjha\w*|bol(?:o|en|ein|ain)
        |jawab|reply|answer|tarjuma|translat\w+|explain|baa?t \s ka?r(?:o|en|ein|ain)|ka?r \s? d\w+|chahi?y?e)\b",
    // "انگریزی میں جواب دیں"
    r"<name> \s (?:زبان \s)? میں \b [^۔؟.?!\n]{0,60}?
      \b(?:(?:لکھ|بول)(?:و|یں|یے|\s د\w+)|بتا\w*|سمجھا\w*|جواب|ترجمہ|بات \s کر(?:و|یں)|کر \s? د\w+|چاہیے)\b",
    // "is ka English tarjuma", "اردو ترجمہ"
    r"<name> \s (?:tarjuma|translation|ترجمہ)",
];

static NAME_MENTION: LazyLock<Regex> = LazyLock::new(|| compile_pattern(LANGUAGE_NAME));
static REQUESTS: LazyLock<[Regex; REQUEST_PATTERNS.len()]> = LazyLock::new(|| {
    let whole_name = format!(r"\b{LANGUAGE_NAME}\b");
    REQUEST_PATTERNS.map(|pattern| compile_pattern(&pattern.replace("<name>", &whole_name)))
});

/// Returns the language in which `text` explicitly asks to be answered.
pub fn detect_requested_language(text: &str) -> Option<ReplyLanguage> {
    let text = normalize_text(text);
    // Most messages name no language, and word boundaries are slow to match in non-ASCII text.
    if !NAME_MENTION.is_match(&text) {
        return None;
    }
    let captures = REQUESTS
        .iter()
        .find_map(|request| request.captures(text.trim()))?;
    [
        ("roman_urdu", ReplyLanguage::RomanUrdu),
        ("urdu", ReplyLanguage::Urdu),
        ("english", ReplyLanguage::English),
    ]
    .into_iter()
    .find_map(|(group_name, language)| captures.name(group_name).and(Some(language)))
}

/// The pattern matches normalized text, so its Urdu words are normalized too.
fn compile_pattern(pattern: &str) -> Regex {
    Regex::new(&format!("(?x){}", normalize_text(pattern))).expect("the pattern is valid")
}

#[cfg(test)]
mod tests {
    use super::*;

    fn assert_requested_language(expected: Option<ReplyLanguage>, texts: &[&str]) {
        for text in texts {
            assert_eq!(detect_requested_language(text), expected, "{text}");
        }
    }

    #[test]
    fn detects_requests_for_english() {
        assert_requested_language(
            Some(ReplyLanguage::English),
            &[
                "translate this to English: میں کل نہیں آ سکوں گا",
                "Translate from Urdu into formal English",
                "english mein chutti ki darkhwast likh do",
                "اس کا انگریزی میں ترجمہ کریں",
                "انگلش ميں لكھيں",
                "English please",
            ],
        );
    }

    #[test]
    fn detects_requests_for_urdu() {
        assert_requested_language(
            Some(ReplyLanguage::Urdu),
            &[
                "Can you explain inflation in simple Urdu?",
                "What is inflation? Answer in Urdu.",
                "urdu me btao",
                "is ka urdu tarjuma",
                "in urdu",
            ],
        );
    }

    #[test]
    fn detects_requests_for_roman_urdu() {
        assert_requested_language(
            Some(ReplyLanguage::RomanUrdu),
            &[
                "reply in Roman Urdu please",
                "translate it to roman urdu",
                "رومن اردو میں جواب دیں",
            ],
        );
    }

    #[test]
    fn ignores_language_that_is_only_the_subject() {
        assert_requested_language(
            None,
            &[
                "How can I improve my English?",
                "How do I switch my keyboard to Urdu?",
                "Convert 49 to Roman numerals",
                "mera timetable banao: Maths, Physics, English",
                "Write about romanticism in Urdu poetry",
                "Why did Iqbal write in Urdu?",
                "english mein baat karna kaise seekhun",
                "میں انگریزی میں کمزور ہوں",
            ],
        );
    }
}
