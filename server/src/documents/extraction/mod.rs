//! Turns a PDF, DOCX or TXT file into pages of text. The parsers run only in the child process
//! that `extractor` starts.

mod docx;
mod format;
mod pdf;
mod plain_text;

use std::io::{self, Read, Write};

pub use self::{
    format::{DocumentFormat, detect_format},
    plain_text::clean_text,
};
use super::DocumentErrorCode;
use crate::{catalog::CATALOG, language::split_pages};

/// The text of a page, or `None` if the page must be read from its image.
pub type PageText = Option<String>;

pub type ExtractionResult = Result<Vec<PageText>, DocumentErrorCode>;

#[derive(clap::Args)]
pub struct ExtractionCommand {
    #[command(subcommand)]
    operation: Operation,
}

#[derive(clap::Subcommand)]
enum Operation {
    /// Print the pages of the file on standard input, or its error code, as JSON.
    Text,
    /// Print one page of the PDF on standard input as a JPEG.
    PageImage { page_number: usize },
}

pub fn run_extraction_command(command: ExtractionCommand) -> anyhow::Result<()> {
    let mut content = Vec::new();
    io::stdin().read_to_end(&mut content)?;
    let output = match command.operation {
        Operation::Text => serde_json::to_vec(&extract_pages(content))?,
        Operation::PageImage { page_number } => pdf::render_page(content, page_number)?,
    };
    Ok(io::stdout().write_all(&output)?)
}

fn extract_pages(content: Vec<u8>) -> ExtractionResult {
    let limits = &CATALOG.limits;
    let text = match detect_format(&content) {
        Some(DocumentFormat::Pdf) => return pdf::extract_pages(content, limits.document_pages),
        Some(DocumentFormat::Docx) => clean_text(&docx::extract_text(content)?),
        Some(DocumentFormat::Txt) | None => clean_text(
            &plain_text::decode_text(&content).ok_or(DocumentErrorCode::UnsupportedFormat)?,
        ),
    };
    if text.chars().count() > limits.document_pages * limits.document_page_characters {
        return Err(DocumentErrorCode::TooManyPages);
    }
    let pages = split_pages(&text, limits.document_page_characters);
    Ok(pages
        .into_iter()
        .map(|page| Some(page.to_owned()))
        .collect())
}
