//! Renders a page for the vision provider.

use anyhow::Context;
use hayro::{
    PixmapSettings, RenderCache, RenderSettings, hayro_interpret::InterpreterSettings,
    hayro_syntax::Pdf, vello_cpu::color::palette::css::WHITE,
};
use image::{ImageBuffer, Rgba, codecs::jpeg::JpegEncoder};

const LONG_EDGE_PIXELS: f32 = 2000.0;
const JPEG_QUALITY: u8 = 85;

/// Renders page `page_number`, counted from 1, of the PDF in `content` as a JPEG.
pub fn render_page(content: Vec<u8>, page_number: usize) -> anyhow::Result<Vec<u8>> {
    let pdf = Pdf::new(content)?;
    let page = page_number
        .checked_sub(1)
        .and_then(|index| pdf.pages().get(index))
        .with_context(|| format!("page_number {page_number} is out of range"))?;
    let (width, height) = page.render_dimensions();
    let scale = LONG_EDGE_PIXELS / width.max(height);
    let pixmap = hayro::render(
        page,
        &RenderCache::new(),
        &InterpreterSettings::default(),
        &RenderSettings::default(),
        &PixmapSettings {
            x_scale: scale,
            y_scale: scale,
            bg_color: WHITE,
        },
    );

    let image = ImageBuffer::<Rgba<u8>, _>::from_raw(
        pixmap.width().into(),
        pixmap.height().into(),
        pixmap.data_as_u8_slice(),
    )
    .context("pixmap data is shorter than its dimensions")?;
    let mut jpeg = Vec::new();
    JpegEncoder::new_with_quality(&mut jpeg, JPEG_QUALITY).encode_image(&image)?;
    Ok(jpeg)
}
