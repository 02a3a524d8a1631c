//! The PDF constructs that real producers use, read by the extractor process without a server.

use std::{
    io::{Seek, Write},
    process::Command,
};

use serde_json::Value;

use super::files::*;

/// Returns `None` if the first page needs the vision provider.
fn extract_text(pdf: String) -> Option<String> {
    let mut input = tempfile::tempfile().unwrap();
    input.write_all(pdf.as_bytes()).unwrap();
    input.rewind().unwrap();
    let output = Command::new(env!("CARGO_BIN_EXE_khayal-server"))
        .args(["extract-document", "text"])
        .stdin(input)
        .output()
        .unwrap();
    let result: Value = serde_json::from_slice(&output.stdout).unwrap();
    result["Ok"].as_array().unwrap()[0]
        .as_str()
        .map(String::from)
}

fn extract_page(builder: PdfBuilder, page: PdfPage) -> String {
    extract_text(builder.add_page(page).build()).unwrap()
}

/// Builds a PDF that draws `text` in a font that maps `_` and `X` to a control code.
fn build_partly_mapped_pdf(text: &str) -> String {
    let mut builder = PdfBuilder::default();
    let unicode_map = builder.add_stream(
        "",
        "begincmap 1 begincodespacerange <00> <FF> endcodespacerange
         2 beginbfchar <5F> <0001> <58> <0001> endbfchar
         1 beginbfrange <61> <7A> <0061> endbfrange endcmap",
    );
    let fonts = &format!(
        "/Mapped << /Type /Font /Subtype /Type1 /BaseFont /Helvetica /ToUnicode {unicode_map} >>"
    );
    let content = &format!("BT /Mapped 10 Tf 10 50 Td ({text}) Tj ET");
    builder
        .add_page(PdfPage {
            content,
            fonts,
            ..PdfPage::default()
        })
        .build()
}

#[test]
fn prefers_outermost_actual_text() {
    let glyphs = draw_text("glyphs", 50);
    let content = format!(
        "/Span << /ActualText (outer) >> BDC /Span << /ActualText (inner) >> BDC {glyphs} EMC EMC"
    );

    assert_eq!(extract_text(build_pdf(&content, 1)).unwrap(), "outer");
}

#[test]
fn reads_filled_and_stroked_text_once() {
    let content = format!("2 Tr {}", draw_text("Bold", 50));

    assert_eq!(extract_text(build_pdf(&content, 1)).unwrap(), "Bold");
}

#[test]
fn omits_line_whose_baseline_is_clipped() {
    let content = format!(
        "0 40 600 60 re W n {} {}",
        draw_text("Shown", 50),
        draw_text("Repeated", 35)
    );

    assert_eq!(extract_text(build_pdf(&content, 1)).unwrap(), "Shown");
}

#[test]
fn omits_text_outside_page() {
    let content = draw_text("Shown", 50) + &draw_text("Crop mark", 150);

    assert_eq!(extract_text(build_pdf(&content, 1)).unwrap(), "Shown");
}

#[test]
fn reads_rotated_page() {
    let content = &(draw_text("First line", 60) + &draw_text("Second line", 45));
    let page = PdfPage {
        content,
        rotation_degrees: 90,
        ..PdfPage::default()
    };

    assert_eq!(
        extract_page(PdfBuilder::default(), page),
        "First line\nSecond line"
    );
}

#[test]
fn reads_mirrored_invisible_word_in_drawing_order() {
    let content = "BT 3 Tr /Body 10 Tf -1 0 0 1 200 50 Tm (word) Tj ET";

    assert_eq!(extract_text(build_pdf(content, 1)).unwrap(), "word");
}

#[test]
fn keeps_words_of_substituted_font_whole() {
    let widths = "450 ".repeat(26);
    let fonts = &format!(
        "/Missing << /Type /Font /Subtype /TrueType /BaseFont /NotEmbedded /Encoding /WinAnsiEncoding
                     /FirstChar 97 /LastChar 122 /Widths [{widths}] >>"
    );
    let content = "BT /Missing 10 Tf 10 50 Td (timetable) Tj ET";
    let page = PdfPage {
        content,
        fonts,
        ..PdfPage::default()
    };

    assert_eq!(extract_page(PdfBuilder::default(), page), "timetable");
}

#[test]
fn decodes_tex_type3_font_with_ligature() {
    let mut builder = PdfBuilder::default();
    let glyph = builder.add_stream("", "500 0 d0 0 0 400 700 re f");
    let (names, widths) = ("/box ".repeat(128), "500 ".repeat(128));
    let fonts = &format!(
        "/Bitmap << /Type /Font /Subtype /Type3 /FontBBox [0 0 500 700]
                    /FontMatrix [0.001 0 0 0.001 0 0] /CharProcs << /box {glyph} >>
                    /Encoding << /Differences [0 {names}] >>
                    /FirstChar 0 /LastChar 127 /Widths [{widths}] >>"
    );
    let content = r"BT /Bitmap 10 Tf 10 50 Td (\014le) Tj ET";

    assert_eq!(
        extract_page(
            builder,
            PdfPage {
                content,
                fonts,
                ..PdfPage::default()
            }
        ),
        "file"
    );
}

#[test]
fn omits_unmapped_glyph_shaped_like_kashida() {
    assert_eq!(
        extract_text(build_partly_mapped_pdf("ki__tab")).unwrap(),
        "kitab"
    );
}

#[test]
fn rejects_text_layer_with_unmapped_letter() {
    assert_eq!(extract_text(build_partly_mapped_pdf("kiXab")), None);
}

#[test]
fn appends_only_visible_form_values() {
    let annotations = "<< /Subtype /Widget /FT /Tx /V (Ayesha Khan) >>
                       << /Subtype /Widget /FT /Tx /V (Hidden) /F 2 >>";
    let page = PdfPage {
        content: &draw_text("Name:", 50),
        annotations,
        ..PdfPage::default()
    };

    assert_eq!(
        extract_page(PdfBuilder::default(), page),
        "Name:\nAyesha Khan"
    );
}
