//! Converts a provider's video to an MP4 that phones can stream.

use std::io;

use anyhow::Context;
use bytes::Bytes;
use serde::Deserialize;

use super::{
    MediaError,
    ffmpeg::{INPUT_OPTIONS, WorkingDirectory},
    images::create_thumbnail,
};

/// Bounds the work on a video that is far longer than requested.
const MAX_VIDEO_SECONDS: u32 = 30;
/// H.264 needs even dimensions.
const TRANSCODING_OPTIONS: &str = "-vf crop=trunc(iw/2)*2:trunc(ih/2)*2 \
    -c:v libx264 -preset veryfast -crf 21 -pix_fmt yuv420p -threads 2";
/// The first frame and then one every 2 s.
const FRAME_FILTER: &str = "fps=1/2:round=up,scale=640:640:force_original_aspect_ratio=decrease";

pub struct ProcessedVideo {
    pub mp4: Bytes,
    pub poster: Bytes,
    /// JPEG frames at regular intervals, for moderation.
    pub sampled_frames: Vec<Bytes>,
    pub duration_seconds: f64,
}

#[derive(Deserialize)]
struct ProbeOutput {
    streams: Vec<VideoStream>,
}

#[derive(Default, Deserialize)]
#[serde(default)]
struct VideoStream {
    codec_name: String,
    pix_fmt: String,
    duration: String,
}

pub async fn process_generated_video(content: &[u8]) -> Result<ProcessedVideo, MediaError> {
    let directory = WorkingDirectory::new()?;
    directory.write_file("input", content).await?;
    let input_stream = probe_video_stream(&directory, "input").await?;
    let is_playable = input_stream.codec_name == "h264" && input_stream.pix_fmt == "yuv420p";
    let video_options = if is_playable {
        "-c:v copy"
    } else {
        TRANSCODING_OPTIONS
    };
    let arguments = format!(
        "{INPUT_OPTIONS} -t {MAX_VIDEO_SECONDS} -i input
         -map 0:v:0 {video_options} -map 0:a:0? -c:a aac
             -map_metadata -1 -movflags +faststart video.mp4
         -map 0:v:0 -vf {FRAME_FILTER} -q:v 3 -threads 1 frame-%d.jpg"
    );
    directory.run_ffmpeg(&arguments).await?;

    let sampled_frames = read_frames(&directory).await?;
    let first_frame = sampled_frames
        .first()
        .ok_or(MediaError::UnsupportedFormat)?;
    let output_stream = probe_video_stream(&directory, "video.mp4").await?;
    Ok(ProcessedVideo {
        mp4: directory.read_file("video.mp4").await?,
        poster: create_thumbnail(first_frame.clone()).await?,
        duration_seconds: output_stream
            .duration
            .parse()
            .context("MP4 has no duration")?,
        sampled_frames,
    })
}

async fn probe_video_stream(
    directory: &WorkingDirectory,
    file_name: &str,
) -> Result<VideoStream, MediaError> {
    let arguments = format!(
        "{INPUT_OPTIONS} -select_streams v:0 -show_entries stream=codec_name,pix_fmt,duration
         -of json {file_name}"
    );
    let json = directory.run_ffprobe(&arguments).await?;
    let mut output: ProbeOutput =
        serde_json::from_slice(&json).context("invalid ffprobe output")?;
    output.streams.pop().ok_or(MediaError::UnsupportedFormat)
}

async fn read_frames(directory: &WorkingDirectory) -> io::Result<Vec<Bytes>> {
    let mut frames = Vec::new();
    loop {
        match directory
            .read_file(&format!("frame-{}.jpg", frames.len() + 1))
            .await
        {
            Ok(frame) => frames.push(frame),
            Err(error) if error.kind() == io::ErrorKind::NotFound => return Ok(frames),
            Err(error) => return Err(error),
        }
    }
}
