//! Image decoding and JPEG encoding. Re-encoding also removes metadata such as GPS coordinates.

use std::io::Cursor;

use anyhow::Context;
use bytes::Bytes;
use image::{
    DynamicImage, ImageDecoder, ImageError, ImageReader, Rgba, codecs::jpeg::JpegEncoder,
    metadata::Orientation,
};
use tokio::sync::Semaphore;

use super::MediaError;

const PHOTO_MAX_EDGE: u32 = 1568;
const PHOTO_QUALITY: u8 = 85;
const GENERATED_MAX_EDGE: u32 = 4096;
const GENERATED_MAX_PIXELS: u64 = 4096 * 4096;
const GENERATED_QUALITY: u8 = 92;
/// 8-bit RGBA. An image with 16-bit channels gets a proportionally lower pixel limit.
const MAX_BYTES_PER_PIXEL: u64 = 4;
const MAX_THUMBNAIL_BYTES: usize = 40_000;
/// Longest edge and JPEG quality, tried in order. The last pair is small enough for any image.
const THUMBNAIL_ENCODINGS: [(u32, u8); 5] = [(640, 75), (512, 65), (384, 60), (256, 55), (128, 50)];

/// A 64-megapixel photo decodes to at most 256 MB, so few images are processed at once.
static PROCESSING_PERMITS: Semaphore = Semaphore::const_new(4);

pub struct ProcessedImage {
    pub jpeg: Bytes,
    pub thumbnail: Bytes,
}

/// Converts an uploaded JPEG, PNG or WebP photo to an upright JPEG sized for a vision model.
pub async fn normalize_photo(photo: Bytes, max_pixels: u64) -> Result<Bytes, MediaError> {
    run_image_task(move || {
        encode_jpeg(
            &decode_image(&photo, max_pixels, PHOTO_MAX_EDGE)?,
            PHOTO_QUALITY,
        )
    })
    .await
}

pub async fn process_generated_image(content: Bytes) -> Result<ProcessedImage, MediaError> {
    run_image_task(move || {
        let image = decode_image(&content, GENERATED_MAX_PIXELS, GENERATED_MAX_EDGE)?;
        Ok(ProcessedImage {
            jpeg: encode_jpeg(&image, GENERATED_QUALITY)?,
            thumbnail: encode_thumbnail(&image)?,
        })
    })
    .await
}

pub(super) async fn create_thumbnail(content: Bytes) -> Result<Bytes, MediaError> {
    run_image_task(move || {
        encode_thumbnail(&decode_image(
            &content,
            GENERATED_MAX_PIXELS,
            GENERATED_MAX_EDGE,
        )?)
    })
    .await
}

async fn run_image_task<T: Send + 'static>(
    task: impl FnOnce() -> Result<T, MediaError> + Send + 'static,
) -> Result<T, MediaError> {
    let permit = PROCESSING_PERMITS
        .acquire()
        .await
        .map_err(anyhow::Error::new)?;
    // The thread owns the permit, because it keeps running when the caller is dropped.
    let handle = tokio::task::spawn_blocking(move || {
        let _permit = permit;
        task()
    });
    handle.await.context("image task panicked")?
}

/// Returns an upright, opaque image whose edges are at most `max_edge` pixels.
fn decode_image(
    content: &[u8],
    max_pixels: u64,
    max_edge: u32,
) -> Result<DynamicImage, MediaError> {
    let convert_error = |error| match error {
        ImageError::Limits(_) => MediaError::TooManyPixels { max_pixels },
        _ => MediaError::UnsupportedFormat,
    };
    let reader = ImageReader::new(Cursor::new(content)).with_guessed_format()?;
    let mut decoder = reader.into_decoder().map_err(convert_error)?;
    // `from_decoder` applies no allocation limit, so the header's dimensions are checked first.
    let (width, height) = decoder.dimensions();
    if u64::from(width) * u64::from(height) > max_pixels
        || decoder.total_bytes() > max_pixels * MAX_BYTES_PER_PIXEL
    {
        return Err(MediaError::TooManyPixels { max_pixels });
    }
    let orientation = decoder.orientation().unwrap_or(Orientation::NoTransforms);
    let decoded_image = DynamicImage::from_decoder(decoder).map_err(convert_error)?;

    let mut image = downscale_image(&decoded_image, max_edge);
    image.apply_orientation(orientation);
    Ok(flatten_transparency(image))
}

fn downscale_image(image: &DynamicImage, max_edge: u32) -> DynamicImage {
    if image.width().max(image.height()) <= max_edge {
        return image.clone();
    }
    image.thumbnail(max_edge, max_edge)
}

/// Composites `image` over white. Dropping the alpha channel would put dark text on black.
fn flatten_transparency(image: DynamicImage) -> DynamicImage {
    if !image.has_alpha() {
        return image.into_rgb8().into();
    }
    let mut pixels = image.into_rgba8();
    for Rgba([red, green, blue, alpha]) in pixels.pixels_mut() {
        for channel in [red, green, blue] {
            *channel = 255 - (u16::from(255 - *channel) * u16::from(*alpha) / 255) as u8;
        }
    }
    DynamicImage::from(pixels).into_rgb8().into()
}

fn encode_thumbnail(image: &DynamicImage) -> Result<Bytes, MediaError> {
    for (max_edge, quality) in THUMBNAIL_ENCODINGS {
        let thumbnail = encode_jpeg(&downscale_image(image, max_edge), quality)?;
        if thumbnail.len() <= MAX_THUMBNAIL_BYTES {
            return Ok(thumbnail);
        }
    }
    Err(anyhow::anyhow!("thumbnail exceeds {MAX_THUMBNAIL_BYTES} bytes").into())
}

fn encode_jpeg(image: &DynamicImage, quality: u8) -> Result<Bytes, MediaError> {
    let mut jpeg = Vec::new();
    let encoder = JpegEncoder::new_with_quality(&mut jpeg, quality);
    image
        .write_with_encoder(encoder)
        .context("JPEG encoding failed")?;
    Ok(jpeg.into())
}

#[cfg(test)]
mod tests {
    use image::{GenericImageView, ImageEncoder, ImageFormat, Rgb, RgbImage};
    use rand::{RngExt, SeedableRng, rngs::StdRng};

    use super::*;

    const MAX_PIXELS: u64 = 1_000_000;
    /// A big-endian TIFF header and one entry: orientation 6, "rotate 90° clockwise".
    const ROTATION_EXIF: &[u8] =
        b"MM\0\x2a\0\0\0\x08\0\x01\x01\x12\0\x03\0\0\0\x01\0\x06\0\0\0\0\0\0";

    fn encode_png(image: &DynamicImage) -> Bytes {
        let mut png = Cursor::new(Vec::new());
        image.write_to(&mut png, ImageFormat::Png).unwrap();
        png.into_inner().into()
    }

    fn build_rotated_jpeg(width: u32, height: u32) -> Bytes {
        let mut jpeg = Vec::new();
        let mut encoder = JpegEncoder::new(&mut jpeg);
        encoder.set_exif_metadata(ROTATION_EXIF.to_vec()).unwrap();
        DynamicImage::new_rgb8(width, height)
            .write_with_encoder(encoder)
            .unwrap();
        jpeg.into()
    }

    async fn load_normalized_photo(photo: Bytes) -> DynamicImage {
        let jpeg = normalize_photo(photo, MAX_PIXELS).await.unwrap();
        image::load_from_memory_with_format(&jpeg, ImageFormat::Jpeg).unwrap()
    }

    #[tokio::test]
    async fn applies_exif_orientation() {
        let photo = load_normalized_photo(build_rotated_jpeg(40, 20)).await;

        assert_eq!(photo.dimensions(), (20, 40));
    }

    #[tokio::test]
    async fn removes_exif_metadata() {
        let jpeg = normalize_photo(build_rotated_jpeg(40, 20), MAX_PIXELS)
            .await
            .unwrap();

        assert!(!jpeg.windows(4).any(|bytes| bytes == b"Exif"));
    }

    #[tokio::test]
    async fn downscales_large_photo_proportionally() {
        let png = encode_png(&DynamicImage::new_rgb8(2 * PHOTO_MAX_EDGE, 20));

        assert_eq!(
            load_normalized_photo(png).await.dimensions(),
            (PHOTO_MAX_EDGE, 10)
        );
    }

    #[tokio::test]
    async fn turns_transparent_pixels_white() {
        let photo = load_normalized_photo(encode_png(&DynamicImage::new_rgba8(8, 8))).await;

        assert_eq!(photo.get_pixel(4, 4), Rgba([255; 4]));
    }

    #[tokio::test]
    async fn rejects_photo_above_pixel_limit() {
        let result = normalize_photo(
            encode_png(&DynamicImage::new_luma8(1_001, 1_000)),
            MAX_PIXELS,
        )
        .await;

        assert!(matches!(
            result,
            Err(MediaError::TooManyPixels {
                max_pixels: MAX_PIXELS
            })
        ));
    }

    #[tokio::test]
    async fn rejects_16_bit_photo_above_memory_limit() {
        let png = encode_png(&DynamicImage::new_rgba16(10, 10));

        let result = normalize_photo(png, 100).await;

        assert!(matches!(result, Err(MediaError::TooManyPixels { .. })));
    }

    #[tokio::test]
    async fn rejects_heic_photo() {
        let result = normalize_photo(
            Bytes::from_static(b"\0\0\0\x18ftypheic\0\0\0\0mif1heic"),
            MAX_PIXELS,
        )
        .await;

        assert!(matches!(result, Err(MediaError::UnsupportedFormat)));
    }

    #[test]
    fn fits_thumbnail_of_incompressible_image_into_size_limit() {
        let mut generator = StdRng::seed_from_u64(1);
        let noise = RgbImage::from_fn(400, 400, |_, _| Rgb(generator.random()));

        let thumbnail = encode_thumbnail(&noise.into()).unwrap();

        assert!(thumbnail.len() <= MAX_THUMBNAIL_BYTES);
    }
}
