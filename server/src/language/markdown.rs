use std::sync::LazyLock;

use pulldown_cmark::{Event, Options, Parser, Tag, TagEnd};
use regex::Regex;

/// The parser leaves these as text when a fragment cuts through emphasis or a table.
const UNPAIRED_MARKERS: [char; 5] = ['*', '_', '~', '`', '|'];

static HTML_TAG: LazyLock<Regex> =
    LazyLock::new(|| Regex::new(r"<[^<>]*>").expect("the pattern is valid"));

/// Returns the prose of a Markdown document or fragment on one line, without markup, code blocks
/// or link targets.
pub fn strip_markdown(markdown: &str) -> String {
    let options =
        Options::ENABLE_TABLES | Options::ENABLE_STRIKETHROUGH | Options::ENABLE_TASKLISTS;
    let mut prose = String::new();
    let mut is_in_code_block = false;
    for (event, range) in Parser::new_ext(markdown, options).into_offset_iter() {
        match event {
            // An indented block is more often indented prose than code.
            Event::Start(Tag::CodeBlock(kind)) => is_in_code_block = kind.is_fenced(),
            Event::End(TagEnd::CodeBlock) => is_in_code_block = false,
            Event::Text(text) | Event::Code(text) if !is_in_code_block => prose.push_str(&text),
            Event::Html(html) => prose.push_str(&HTML_TAG.replace_all(&html, " ")),
            // A sentence such as "1947." is parsed as an empty item of an ordered list.
            Event::Start(Tag::Item) if is_number_sentence(&markdown[range.clone()]) => {
                prose.push(' ');
                prose.push_str(&markdown[range]);
            }
            Event::End(
                TagEnd::Emphasis | TagEnd::Strong | TagEnd::Strikethrough | TagEnd::Link,
            ) => {}
            Event::Start(Tag::Item)
            | Event::End(_)
            | Event::SoftBreak
            | Event::HardBreak
            | Event::InlineHtml(_) => prose.push(' '),
            _ => {}
        }
    }
    let words = prose.split_whitespace().map(trim_markers);
    Vec::from_iter(words.filter(|word| !word.is_empty())).join(" ")
}

fn is_number_sentence(text: &str) -> bool {
    text.trim()
        .strip_suffix('.')
        .is_some_and(|digits| digits.bytes().all(|byte| byte.is_ascii_digit()))
}

fn trim_markers(word: &str) -> &str {
    let is_multiplication_sign = word == "*";
    if is_multiplication_sign {
        word
    } else {
        word.trim_matches(UNPAIRED_MARKERS)
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn keeps_visible_words_without_markup_or_link_target() {
        let markdown = "## ترکیب\n*آدھا* کپ **چینی** [دیکھیں](https://example.com)";
        assert_eq!(strip_markdown(markdown), "ترکیب آدھا کپ چینی دیکھیں");
    }

    #[test]
    fn keeps_punctuation_attached_to_emphasized_word() {
        assert_eq!(
            strip_markdown("**Save first**, then spend."),
            "Save first, then spend."
        );
    }

    #[test]
    fn separates_nested_list_items() {
        assert_eq!(strip_markdown("- tea\n  - green\n- milk"), "tea green milk");
    }

    #[test]
    fn separates_table_cells() {
        assert_eq!(
            strip_markdown("|Item|Price|\n|-|-|\n|Tea|50|"),
            "Item Price Tea 50"
        );
    }

    #[test]
    fn omits_code_block_but_keeps_inline_code() {
        assert_eq!(
            strip_markdown("Run `ls`:\n```sh\nls -la\n```\nDone"),
            "Run ls: Done"
        );
    }

    #[test]
    fn removes_unpaired_marker_of_fragment() {
        assert_eq!(strip_markdown("**Boil 2 * 3 cups."), "Boil 2 * 3 cups.");
    }

    #[test]
    fn keeps_sentence_that_is_only_a_number() {
        assert_eq!(strip_markdown("1947."), "1947.");
    }

    #[test]
    fn omits_numbers_of_list_items() {
        assert_eq!(strip_markdown("1. Boil.\n2. Serve."), "Boil. Serve.");
    }

    #[test]
    fn keeps_words_of_html_block() {
        assert_eq!(
            strip_markdown("<p>Boil water.</p>\nServe."),
            "Boil water. Serve."
        );
    }
}
