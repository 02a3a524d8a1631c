//! PDF text extraction. hayro parses and interprets the file; this module assembles its glyphs
//! into Urdu and English text in logical order. `docs/documents.md` describes the method.

mod artifacts;
mod assembly;
mod cells;
mod cluster;
mod content;
mod form_values;
mod glyphs;
mod lines;
mod logical_order;
mod paragraphs;
mod rendering;
mod text_string;
mod usability;

use hayro::{
    hayro_interpret::InterpreterCache,
    hayro_syntax::{DecryptionError, LoadPdfError, Pdf, page::Page},
};

pub use self::rendering::render_page;
use super::{ExtractionResult, PageText, clean_text};
use crate::documents::DocumentErrorCode;

const END_OF_FILE_MARKER: &[u8] = b"%%EOF";
const TRAILER_BYTES: usize = 1024;

pub fn extract_pages(content: Vec<u8>, max_page_count: usize) -> ExtractionResult {
    if is_truncated(&content) {
        return Err(DocumentErrorCode::CorruptFile);
    }
    let pdf = Pdf::new(content).map_err(|error| match error {
        LoadPdfError::Decryption(DecryptionError::InvalidEncryption) | LoadPdfError::Invalid => {
            DocumentErrorCode::CorruptFile
        }
        LoadPdfError::Decryption(_) => DocumentErrorCode::PasswordRequired,
    })?;
    if pdf.pages().len() > max_page_count {
        return Err(DocumentErrorCode::TooManyPages);
    }
    let cache = InterpreterCache::new();
    Ok(pdf
        .pages()
        .iter()
        .map(|page| extract_page(page, &cache))
        .collect())
}

/// hayro opens many truncated files without an error, but with content missing.
fn is_truncated(content: &[u8]) -> bool {
    let trailer = &content[content.len().saturating_sub(TRAILER_BYTES)..];
    !trailer
        .windows(END_OF_FILE_MARKER.len())
        .any(|window| window == END_OF_FILE_MARKER)
}

fn extract_page<'a>(page: &Page<'a>, cache: &InterpreterCache<'a>) -> PageText {
    let content = content::read_page_content(page, cache);
    let mut text = assembly::assemble_text(content.clusters);
    form_values::append_form_values(page, &mut text);
    usability::is_text_layer_usable(&text, content.graphics)
        .then(|| clean_text(&text.replace(usability::is_unmapped, "")))
}
