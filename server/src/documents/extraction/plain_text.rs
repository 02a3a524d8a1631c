//! Decoding and cleaning of text.

use std::borrow::Cow;

use encoding_rs::UTF_8;

/// Decodes UTF-8, or UTF-16 with a byte order mark. Returns `None` for anything else.
pub fn decode_text(content: &[u8]) -> Option<Cow<'_, str>> {
    let (text, _, has_malformed_bytes) = UTF_8.decode(content);
    (!has_malformed_bytes && !text.contains('\0')).then_some(text)
}

/// Trims `text`, converts its line endings to `\n` and removes control codes other than tabs.
pub fn clean_text(text: &str) -> String {
    text.replace("\r\n", "\n")
        .replace(['\r', '\u{000B}', '\u{000C}', '\u{0085}'], "\n")
        .replace(
            |character: char| character.is_control() && !matches!(character, '\n' | '\t'),
            "",
        )
        .trim()
        .to_owned()
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn rejects_legacy_single_byte_encoding() {
        assert_eq!(decode_text(b"caf\xE9"), None);
    }

    #[test]
    fn converts_line_endings() {
        assert_eq!(
            clean_text("one\r\ntwo\rthree\u{000C}four"),
            "one\ntwo\nthree\nfour"
        );
    }

    #[test]
    fn removes_control_codes() {
        assert_eq!(clean_text("Item\0\tPrice\u{001A}"), "Item\tPrice");
    }
}
