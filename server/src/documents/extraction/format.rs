//! Detects a document's format from its bytes.

use std::io::Cursor;

use office_oxide::cfb::is_cfb_container;

use super::plain_text::decode_text;

#[derive(Debug, PartialEq)]
pub enum DocumentFormat {
    Pdf,
    /// A ZIP archive, or the compound file that wraps an encrypted one. Only the parser can tell
    /// whether it holds a Word document.
    Docx,
    Txt,
}

pub fn detect_format(content: &[u8]) -> Option<DocumentFormat> {
    if content.trim_ascii_start().starts_with(b"%PDF-") {
        Some(DocumentFormat::Pdf)
    } else if infer::archive::is_zip(content) || is_compound_file(content) {
        Some(DocumentFormat::Docx)
    } else if decode_text(content).is_some() {
        Some(DocumentFormat::Txt)
    } else {
        // Readers accept other bytes before a PDF's header. Text that mentions it is handled above.
        infer::archive::is_pdf(content).then_some(DocumentFormat::Pdf)
    }
}

pub fn is_compound_file(content: &[u8]) -> bool {
    is_cfb_container(&mut Cursor::new(content)).unwrap_or(false)
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn detects_pdf_after_leading_bytes() {
        assert_eq!(
            detect_format(b"\xFF\x00%PDF-1.7\n"),
            Some(DocumentFormat::Pdf)
        );
    }

    #[test]
    fn detects_text_that_mentions_pdf_header() {
        assert_eq!(
            detect_format(b"A PDF starts with %PDF-1.7"),
            Some(DocumentFormat::Txt)
        );
    }

    #[test]
    fn detects_text_that_starts_like_bitmap() {
        assert_eq!(
            detect_format(b"BMW service record"),
            Some(DocumentFormat::Txt)
        );
    }

    #[test]
    fn rejects_binary_data_that_is_valid_utf8() {
        assert_eq!(detect_format(b"\x7FELF\x02\x01\x01\0\0\0"), None);
    }
}
