//! Decodes PDF text strings, which hayro exposes as bytes.

use encoding_rs::WINDOWS_1252;
use hayro::hayro_syntax::object::{self, Dict};

/// Reads the text string at `key`. A byte order mark selects UTF-16 or UTF-8; without one the
/// string is PDFDocEncoding, which agrees with Windows-1252 on ASCII and the Latin-1 letters.
pub fn read_text_string(dictionary: &Dict, key: &[u8]) -> Option<String> {
    let string = dictionary.get::<object::String>(key)?;
    let (text, _, _) = WINDOWS_1252.decode(string.as_bytes());
    Some(text.into_owned())
}
