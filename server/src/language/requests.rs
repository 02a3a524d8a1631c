//! Explicit requests for a reply language, written in any of the three languages.

use std::sync::LazyLock;

use regex::Regex;

use super::{ReplyLanguage, normalize_text};

const LANGUAGE_NAME: &str = r"\b(?:
    (?<roman_urdu> roman (?:\s urdu | \s english)? | رومن (?:\s اردو)? )
  | (?<urdu> urdu | اردو )
  | (?<english> english | angre[zj]i | angraizi | انگریزی | انگلش )
)\b";

/// In these patterns, `<name>` stands for [`LANGUAGE_NAME`]. A name alone is not a request:
/// "how can I improve my English" has a language as its subject.
const REQUEST_PATTERNS: [&str; 6] = [
    // "translate this to English", "explain it in simple Urdu, please"
    r"\b(?:translate|convert|switch) \b [^.?!\n]{0,200}? \b(?:to|into|in) \s (?:\w+ \s)?? <name>",
    r"(?:^|[.,?!:\n] \s* | \b(?:please|pls|plz|you|now|and|but|just|always|only|kindly) \s)
      (?:reply|answer|respond|write|rewrite|draft|explain|describe|summari[sz]e|say|speak|talk|tell|give)
      \b [^.?!\n]{0,200}? \b in \s (?:(?:simple|easy|plain|formal) \s)? <name>
      \s* (?:$|[^\w\s]|\n|(?:please|pls|plz|only|language|script|from|for|about|on|to|with|and|how|what|why)\b)",
    // "in Urdu please", "English only"
    r"(?:^|[.,?!(\n]) \s* (?:(?:please|now|only) \s)? (?:in \s)? <name>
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

static REQUESTS: LazyLock<Vec<Regex>> = LazyLock::new(|| {
    let compile_pattern = |pattern: &&str| {
        // The patterns match normalized text, so their Urdu words are normalized too.
        let pattern = normalize_text(&pattern.replace("<name>", LANGUAGE_NAME));
        Regex::new(&format!("(?x){pattern}")).expect("the pattern is valid")
    };
    REQUEST_PATTERNS.iter().map(compile_pattern).collect()
});

/// Returns the language in which `text` explicitly asks to be answered.
pub fn detect_requested_language(text: &str) -> Option<ReplyLanguage> {
    let text = normalize_text(text);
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
                "Write about romanticism in Urdu poetry",
                "Why did Iqbal write in Urdu?",
                "english mein baat karna kaise seekhun",
                "میں انگریزی میں کمزور ہوں",
            ],
        );
    }
}
