//! Media storage and conversion. No other module touches storage or runs FFmpeg.

mod audio;
mod disk;
mod ffmpeg;
mod format;
mod images;
mod process;
mod s3;
mod speech_detection;
mod store;
mod video;

pub use audio::{EncodedSpeech, PcmAudio, decode_audio, encode_pending_speech, encode_speech};
pub use format::MediaFormat;
pub use images::{ProcessedImage, normalize_photo, process_generated_image};
pub use process::{ProcessError, ProcessLimits, run_process};
pub use speech_detection::{contains_speech, extract_speech_clip};
pub use store::{ByteStream, MediaSettings, MediaStore};
pub use video::{ProcessedVideo, process_generated_video};

use crate::http::{ApiError, ErrorCode};

#[derive(Debug, thiserror::Error)]
pub enum MediaError {
    #[error("file is corrupt or its format is unsupported")]
    UnsupportedFormat,
    #[error("image exceeds {max_pixels} pixels")]
    TooManyPixels { max_pixels: u64 },
    /// A failure that the input did not cause.
    #[error(transparent)]
    Internal(#[from] anyhow::Error),
}

impl From<std::io::Error> for MediaError {
    fn from(error: std::io::Error) -> Self {
        Self::Internal(error.into())
    }
}

impl From<MediaError> for ApiError {
    fn from(error: MediaError) -> Self {
        let message = error.to_string();
        match error {
            MediaError::UnsupportedFormat => Self::new(ErrorCode::UnsupportedFormat, message),
            MediaError::TooManyPixels { max_pixels } => {
                Self::with_limit(ErrorCode::FileTooLarge, message, max_pixels)
            }
            MediaError::Internal(error) => Self::Internal(error),
        }
    }
}
