//! What the image and video clients share.

use std::{fmt, num::NonZeroU16, str::FromStr};

/// The size of a generated image or video in pixels, written `<width>x<height>`.
#[derive(Clone, Copy)]
pub(super) struct Dimensions {
    width: NonZeroU16,
    height: NonZeroU16,
}

impl FromStr for Dimensions {
    type Err = anyhow::Error;

    fn from_str(text: &str) -> anyhow::Result<Self> {
        let Some((width, height)) = text.split_once('x') else {
            anyhow::bail!("expected <width>x<height>, as in 1280x720");
        };
        Ok(Self {
            width: width.parse()?,
            height: height.parse()?,
        })
    }
}

impl fmt::Display for Dimensions {
    fn fmt(&self, formatter: &mut fmt::Formatter) -> fmt::Result {
        write!(formatter, "{}x{}", self.width, self.height)
    }
}

/// Removes the characters with which a prompt could set engine parameters: sd.cpp reads an XML
/// element, and LocalAI treats the text after `|` as the negative prompt.
pub(super) fn sanitize_prompt(prompt: &str) -> String {
    prompt.replace(['<', '>', '|'], " ")
}

/// SGLang defaults to a constant seed, so a repeated prompt would repeat the result.
pub(super) fn generate_seed() -> i32 {
    rand::random_range(0..=i32::MAX)
}
