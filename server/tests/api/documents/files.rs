//! The files that the tests upload.

use async_zip::{Compression, ZipEntryBuilder, base::write::ZipFileWriter};

pub const NASTALIQ_PDF: &[u8] = include_bytes!("fixtures/nastaliq.pdf");
pub const SCANNED_PAGE_PDF: &[u8] = include_bytes!("fixtures/scanned-page.pdf");
pub const OWNER_PASSWORD_PDF: &[u8] = include_bytes!("fixtures/owner-password.pdf");
pub const USER_PASSWORD_PDF: &[u8] = include_bytes!("fixtures/user-password.pdf");
pub const USER_PASSWORD_DOCX: &[u8] = include_bytes!("fixtures/user-password.docx");

const HELVETICA_FONT: &str = "<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>";
const OOXML_SCHEMAS: &str = "http://schemas.openxmlformats.org";

/// Builds a PDF whose pages measure 600 by 100 points. Each has Helvetica as the font `/Body`.
#[derive(Default)]
pub struct PdfBuilder {
    /// The objects after the catalog and the page tree, which are numbers 1 and 2.
    objects: Vec<String>,
    page_references: Vec<String>,
}

/// The content stream of a page, and the entries to add to its dictionaries.
#[derive(Default)]
pub struct PdfPage<'a> {
    pub content: &'a str,
    pub fonts: &'a str,
    pub x_objects: &'a str,
    pub annotations: &'a str,
    pub rotation_degrees: u16,
}

impl PdfBuilder {
    /// Returns a reference to the new object.
    pub fn add_object(&mut self, object: String) -> String {
        self.objects.push(object);
        format!("{} 0 R", self.objects.len() + 2)
    }

    pub fn add_stream(&mut self, entries: &str, content: &str) -> String {
        let length = content.len();
        self.add_object(format!(
            "<< {entries} /Length {length} >>\nstream\n{content}\nendstream"
        ))
    }

    pub fn add_page(mut self, page: PdfPage) -> Self {
        let PdfPage {
            content,
            fonts,
            x_objects,
            annotations,
            rotation_degrees,
        } = page;
        let content_reference = self.add_stream("", content);
        let page_reference = self.add_object(format!(
            "<< /Type /Page /Parent 2 0 R /MediaBox [0 0 600 100] /Rotate {rotation_degrees}
                /Resources << /Font << /Body {HELVETICA_FONT} {fonts} >> /XObject << {x_objects} >> >>
                /Annots [{annotations}] /Contents {content_reference} >>"
        ));
        self.page_references.push(page_reference);
        self
    }

    pub fn build(self) -> String {
        let catalog = "<< /Type /Catalog /Pages 2 0 R >>".to_owned();
        let page_tree = format!(
            "<< /Type /Pages /Count {} /Kids [{}] >>",
            self.page_references.len(),
            self.page_references.join(" "),
        );
        let entry_count = self.objects.len() + 3;
        let mut body = "%PDF-1.7\n".to_owned();
        let mut xref_table = format!("xref\n0 {entry_count}\n0000000000 65535 f \n");
        for (number, object) in (1..).zip([catalog, page_tree].into_iter().chain(self.objects)) {
            xref_table += &format!("{:010} 00000 n \n", body.len());
            body += &format!("{number} 0 obj\n{object}\nendobj\n");
        }
        let trailer = format!("trailer\n<< /Size {entry_count} /Root 1 0 R >>");
        format!(
            "{body}{xref_table}{trailer}\nstartxref\n{}\n%%EOF\n",
            body.len()
        )
    }
}

/// Returns the operators that draw `text` on the baseline `y`.
pub fn draw_text(text: &str, y: i32) -> String {
    format!("BT /Body 10 Tf 10 {y} Td ({text}) Tj ET\n")
}

pub fn build_pdf(page_content: &str, page_count: usize) -> String {
    (0..page_count)
        .fold(PdfBuilder::default(), |builder, _| {
            builder.add_page(PdfPage {
                content: page_content,
                ..PdfPage::default()
            })
        })
        .build()
}

/// Builds a PDF with one line of text on each page.
pub fn build_text_pdf(page_texts: &[&str]) -> String {
    page_texts
        .iter()
        .fold(PdfBuilder::default(), |builder, text| {
            builder.add_page(PdfPage {
                content: &draw_text(text, 50),
                ..PdfPage::default()
            })
        })
        .build()
}

/// Builds a PDF whose pages are each covered by an image.
pub fn build_scanned_pdf(page_count: usize) -> String {
    build_pdf(
        "600 0 0 100 0 0 cm BI /W 1 /H 1 /BPC 8 /CS /G /F /AHx ID EE> EI",
        page_count,
    )
}

pub async fn build_zip(entries: &[(&str, &str)]) -> Vec<u8> {
    let mut writer = ZipFileWriter::new(Vec::new());
    for &(path, content) in entries {
        let entry = ZipEntryBuilder::new(path.into(), Compression::Deflate);
        writer
            .write_entry_whole(entry, content.as_bytes())
            .await
            .unwrap();
    }
    writer.close().await.unwrap()
}

/// Builds an Office package whose main part has the content type named by `main_type`.
pub async fn build_office_package(main_type: &str, main_part: &str) -> Vec<u8> {
    let content_types = format!(
        r#"<Types xmlns="{OOXML_SCHEMAS}/package/2006/content-types">
             <Override PartName="/main.xml"
               ContentType="application/vnd.openxmlformats-officedocument.{main_type}.main+xml"/>
           </Types>"#
    );
    let relationships = format!(
        r#"<Relationships xmlns="{OOXML_SCHEMAS}/package/2006/relationships">
             <Relationship Id="main" Target="main.xml"
               Type="{OOXML_SCHEMAS}/officeDocument/2006/relationships/officeDocument"/>
           </Relationships>"#
    );
    build_zip(&[
        ("[Content_Types].xml", &content_types),
        ("_rels/.rels", &relationships),
        ("main.xml", main_part),
    ])
    .await
}

pub async fn build_docx(body: &str) -> Vec<u8> {
    let namespace = format!("{OOXML_SCHEMAS}/wordprocessingml/2006/main");
    let document =
        format!(r#"<w:document xmlns:w="{namespace}"><w:body>{body}</w:body></w:document>"#);
    build_office_package("wordprocessingml.document", &document).await
}
