//! Converts the glyph runs that hayro reports to clusters.

use std::collections::HashSet;

use hayro::{
    hayro_interpret::{
        font::{Glyph, PositionedGlyph},
        hayro_cmap::BfString,
    },
    kurbo::{Affine, Shape, Vec2},
};

use super::cluster::Cluster;

/// The text of a glyph that its font does not map to Unicode.
pub const UNMAPPED_TEXT: &str = "\u{FFFD}";

const UNITS_PER_EM: f64 = 1000.0;
const MAX_KASHIDA_HEIGHT_EM: f64 = 0.2;
const SCALE_TOLERANCE: f64 = 0.001;

/// Measures glyphs, and remembers which fonts hayro has substituted.
#[derive(Default)]
pub struct GlyphMeasurer {
    substituted_font_keys: HashSet<u128>,
}

impl GlyphMeasurer {
    /// Returns one cluster per glyph. `transform` maps text space to the page.
    pub fn measure_run(&mut self, glyphs: &[PositionedGlyph], transform: Affine) -> Vec<Cluster> {
        let is_substituted = self.is_substituted_font(glyphs);
        glyphs
            .iter()
            .map(|glyph| measure_glyph(glyph, transform * glyph.transform(), is_substituted))
            .collect()
    }

    /// hayro stretches each glyph of a font that is not embedded to the declared width, so the
    /// horizontal scale of such a font varies within a run.
    fn is_substituted_font(&mut self, glyphs: &[PositionedGlyph]) -> bool {
        let Some(Glyph::Outline(outline_glyph)) = glyphs.first().map(|glyph| &**glyph) else {
            return false;
        };
        let font_key = outline_glyph.identifier().font_key();
        let has_varying_scale = glyphs.windows(2).any(|pair| {
            let scale_ratio = pair[0].transform().determinant() / pair[1].transform().determinant();
            (scale_ratio - 1.0).abs() > SCALE_TOLERANCE
        });
        if has_varying_scale {
            self.substituted_font_keys.insert(font_key);
        }
        self.substituted_font_keys.contains(&font_key)
    }
}

fn measure_glyph(glyph: &Glyph, transform: Affine, is_substituted: bool) -> Cluster {
    let [xx, xy, yx, yy, ..] = transform.as_coeffs();
    let horizontal_axis = Vec2::new(xx, xy);
    // The baseline of a mirrored glyph points against its horizontal axis.
    let mirroring_sign = transform.determinant().signum();
    let direction = horizontal_axis.normalize() * mirroring_sign;
    let vertical_scale = direction.cross(Vec2::new(yx, yy));
    let advance_scale = if is_substituted {
        vertical_scale
    } else {
        horizontal_axis.length()
    };

    let origin = transform.translation();
    let start = direction.dot(origin);
    let end = start + get_advance(glyph) * advance_scale * mirroring_sign;
    Cluster {
        text: read_glyph_text(glyph),
        left: start.min(end),
        right: start.max(end),
        baseline: direction.cross(origin),
        font_size: vertical_scale * UNITS_PER_EM,
        angle: direction.atan2(),
    }
}

fn get_advance(glyph: &Glyph) -> f64 {
    let advance = match glyph {
        Glyph::Outline(outline_glyph) => outline_glyph.advance_width(),
        Glyph::Type3(type3_glyph) => type3_glyph.advance_width(),
    };
    advance.map_or(0.0, f64::from)
}

fn read_glyph_text(glyph: &Glyph) -> String {
    let mapped_text = match glyph.as_unicode() {
        Some(BfString::Char(character)) => character.to_string(),
        Some(BfString::String(text)) => text,
        None => UNMAPPED_TEXT.to_owned(),
    };
    let has_control_code = mapped_text
        .chars()
        .any(|character| character.is_control() && character != '\t');
    if mapped_text != UNMAPPED_TEXT && !has_control_code {
        mapped_text
    } else if is_kashida(glyph) {
        String::new()
    } else {
        decode_tex_glyph(glyph).unwrap_or_else(|| UNMAPPED_TEXT.to_owned())
    }
}

/// LibreOffice justifies Urdu with unmapped kashidas, which are flat strokes that advance.
fn is_kashida(unmapped_glyph: &Glyph) -> bool {
    let Glyph::Outline(outline_glyph) = unmapped_glyph else {
        return false;
    };
    if get_advance(unmapped_glyph) <= 0.0 {
        return false;
    }
    let height = outline_glyph.outline().bounding_box().height();
    height > 0.0 && height < MAX_KASHIDA_HEIGHT_EM * UNITS_PER_EM
}

/// pdfTeX's Type 3 fonts have no Unicode map. Their character codes are ASCII, plus the
/// ligatures of TeX's OT1 and T1 encodings.
fn decode_tex_glyph(unmapped_glyph: &Glyph) -> Option<String> {
    let Glyph::Type3(type3_glyph) = unmapped_glyph else {
        return None;
    };
    let ligature = match type3_glyph.char_code() {
        0x0B | 0x1B => "ff",
        0x0C | 0x1C => "fi",
        0x0D | 0x1D => "fl",
        0x0E | 0x1E => "ffi",
        0x0F | 0x1F => "ffl",
        code => {
            return char::from_u32(code)
                .filter(char::is_ascii_graphic)
                .map(String::from);
        }
    };
    Some(ligature.to_owned())
}
