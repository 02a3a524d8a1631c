//! The unit of text assembly.

use crate::language::is_arabic_script_letter;

const MAX_MARK_WIDTH_EM: f64 = 0.01;

/// One `/ActualText` span, or one glyph outside such a span.
///
/// Coordinates are in points, in a frame rotated by `angle`, so that x runs along the cluster's
/// own baseline and y points up. `text` is in logical order; it is empty for a glyph that occupies
/// space but represents no character.
#[derive(Clone, Debug)]
pub struct Cluster {
    pub text: String,
    pub left: f64,
    pub right: f64,
    pub baseline: f64,
    /// The size of one em.
    pub font_size: f64,
    /// The baseline's angle on the page, in radians.
    pub angle: f64,
}

impl Cluster {
    pub fn width(&self) -> f64 {
        self.right - self.left
    }

    /// Whether the cluster has no advance, like a diacritic or the dots of a Nastaliq letter.
    pub fn is_mark(&self) -> bool {
        self.width() < MAX_MARK_WIDTH_EM * self.font_size
    }

    pub fn is_space(&self) -> bool {
        !self.text.is_empty() && self.text.trim().is_empty()
    }

    pub fn has_urdu(&self) -> bool {
        self.text.chars().any(is_arabic_script_letter)
    }

    /// Converts a distance in points to ems of this cluster's font.
    pub fn to_ems(&self, distance: f64) -> f64 {
        distance / self.font_size
    }
}

#[cfg(test)]
pub mod test_support {
    use super::Cluster;

    pub const FONT_SIZE: f64 = 10.0;
    pub const GLYPH_WIDTH: f64 = 5.0;

    pub fn build_cluster(text: &str, left: f64, baseline: f64) -> Cluster {
        Cluster {
            text: text.to_owned(),
            left,
            right: left + GLYPH_WIDTH,
            baseline,
            font_size: FONT_SIZE,
            angle: 0.0,
        }
    }

    pub fn build_mark(text: &str, left: f64, baseline: f64) -> Cluster {
        Cluster {
            right: left,
            ..build_cluster(text, left, baseline)
        }
    }

    /// Lays out one cluster per character of `visual_text`, from left to right.
    pub fn lay_out_text(visual_text: &str, left: f64, baseline: f64) -> Vec<Cluster> {
        (0..)
            .zip(visual_text.chars())
            .map(|(index, character)| {
                let offset = f64::from(index) * GLYPH_WIDTH;
                build_cluster(&character.to_string(), left + offset, baseline)
            })
            .collect()
    }

    /// Converts right-to-left `text` to visual order.
    pub fn reverse_text(text: &str) -> String {
        text.chars().rev().collect()
    }
}
