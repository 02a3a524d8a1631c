//! DOCX text, with tables, headers, footers, notes and accepted tracked changes.

use std::io::Cursor;

use office_oxide::{
    Document, DocumentFormat, OfficeError, cfb::CfbReader, core::Error as PackageError,
    docx::DocxError, options::ParseOptions,
};

use super::format::is_compound_file;
use crate::documents::DocumentErrorCode;

pub fn extract_text(content: Vec<u8>) -> Result<String, DocumentErrorCode> {
    if is_compound_file(&content) {
        return Err(classify_compound_file(&content));
    }
    Document::from_reader_with(
        Cursor::new(content),
        DocumentFormat::Docx,
        &ParseOptions::strict(),
    )
    .map(|document| document.plain_text())
    .map_err(|error| match error {
        OfficeError::Core(error) | OfficeError::Docx(DocxError::Core(error)) => {
            classify_package_error(&error)
        }
        _ => DocumentErrorCode::CorruptFile,
    })
}

/// office_oxide reports every compound file as password-protected, including a legacy `.doc`.
fn classify_compound_file(content: &[u8]) -> DocumentErrorCode {
    match CfbReader::new(Cursor::new(content)) {
        Ok(reader) if reader.has_stream("EncryptedPackage") => DocumentErrorCode::PasswordRequired,
        _ => DocumentErrorCode::UnsupportedFormat,
    }
}

fn classify_package_error(error: &PackageError) -> DocumentErrorCode {
    match error {
        PackageError::FormatMismatch { .. } | PackageError::MissingPart(_) => {
            DocumentErrorCode::UnsupportedFormat
        }
        PackageError::DecompressionLimit { .. } => DocumentErrorCode::TooComplex,
        _ => DocumentErrorCode::CorruptFile,
    }
}
