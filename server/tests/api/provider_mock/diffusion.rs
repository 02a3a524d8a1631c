//! The image and video routes.

use std::{io::Cursor, sync::LazyLock};

use axum::http::{Method, StatusCode};
use base64::{Engine, prelude::BASE64_STANDARD};
use image::{ImageFormat, Rgb, RgbImage};
use serde_json::json;

use super::{MockResponse, Route};
use crate::support::build_video;

pub const VIDEO_JOB_ID: &str = "video_gen_1";

pub const IMAGE_GENERATION: Route =
    Route::new(Method::POST, "/image/v1/images/generations", |_| {
        MockResponse::generated_image()
    });

pub const VIDEO_SUBMISSION: Route = Route::new(Method::POST, "/video/v1/videos", |_| {
    MockResponse::video_job("queued")
});

pub const VIDEO_STATUS: Route = Route::new(Method::GET, "/video/v1/videos/*", |_| {
    MockResponse::video_job("completed")
});

pub const VIDEO_CONTENT: Route = Route::new(Method::GET, "/video/v1/videos/*/content", |_| {
    MockResponse::bytes("video/mp4", MP4.as_slice())
});

pub const VIDEO_DELETION: Route = Route::new(Method::DELETE, "/video/v1/videos/*", |_| {
    MockResponse::json(json!({ "deleted": true }))
});

static MP4: LazyLock<Vec<u8>> =
    LazyLock::new(|| build_video("-c:v libx264 -pix_fmt yuv420p -f mp4"));

impl MockResponse {
    /// A successful image generation.
    pub fn generated_image() -> Self {
        Self::png(&RgbImage::from_fn(64, 64, |x, y| {
            Rgb([4 * x as u8, 4 * y as u8, 128])
        }))
    }

    pub fn png(image: &RgbImage) -> Self {
        let mut png = Cursor::new(Vec::new());
        image.write_to(&mut png, ImageFormat::Png).unwrap();
        Self::image_bytes(png.get_ref())
    }

    pub fn image_bytes(content: &[u8]) -> Self {
        Self::json(json!({ "data": [{ "b64_json": BASE64_STANDARD.encode(content) }] }))
    }

    /// A failure that the client does not retry.
    pub fn server_error() -> Self {
        Self::error(StatusCode::INTERNAL_SERVER_ERROR, "out of memory")
    }

    pub fn video_job(status: &str) -> Self {
        Self::json(json!({ "id": VIDEO_JOB_ID, "status": status }))
    }
}
