//! Synthetic audio and video files.

use std::{f64::consts::TAU, process::Command};

use khayal_server::media::PcmAudio;
use rand::{RngExt, SeedableRng, rngs::StdRng};
use tempfile::TempDir;

const SAMPLE_RATE: u32 = 8_000;

/// Tones of 250 ms between pauses of 150 ms, the rhythm by which the server recognizes speech.
pub fn build_speech_wav(seconds: f64) -> Vec<u8> {
    build_wav(seconds, |time| {
        if time % 0.4 < 0.25 {
            8_000.0 * (TAU * 440.0 * time).sin()
        } else {
            0.0
        }
    })
}

pub fn build_silent_wav(seconds: f64) -> Vec<u8> {
    build_wav(seconds, |_| 0.0)
}

/// The hum and hiss of a fan, as loud as speech.
pub fn build_noise_wav(seconds: f64) -> Vec<u8> {
    let mut generator = StdRng::seed_from_u64(1);
    build_wav(seconds, |time| {
        3_000.0 * (TAU * 100.0 * time).sin() + generator.random_range(-5_000.0..5_000.0)
    })
}

/// Converts `wav` with the FFmpeg `output_options`, which name the format with `-f`.
pub fn convert_wav(wav: &[u8], output_options: &str) -> Vec<u8> {
    let directory = TempDir::new().unwrap();
    std::fs::write(directory.path().join("input.wav"), wav).unwrap();
    run_ffmpeg(&directory, &format!("-i input.wav {output_options}"))
}

/// Returns 5 s of a test pattern, encoded with the FFmpeg `output_options`.
pub fn build_video(output_options: &str) -> Vec<u8> {
    let input_options = "-f lavfi -i testsrc=duration=5:size=160x90:rate=8";
    run_ffmpeg(
        &TempDir::new().unwrap(),
        &format!("{input_options} {output_options}"),
    )
}

/// Returns the comma-separated `entries`, such as `codec_name`, of the first stream in `content`.
pub fn probe_stream(content: &[u8], entries: &str) -> String {
    let directory = TempDir::new().unwrap();
    std::fs::write(directory.path().join("input"), content).unwrap();
    let arguments = format!("-select_streams 0 -show_entries stream={entries} -of csv=p=0 input");
    run_program(&directory, "ffprobe", &arguments)
        .trim()
        .to_owned()
}

fn run_ffmpeg(directory: &TempDir, arguments: &str) -> Vec<u8> {
    run_program(directory, "ffmpeg", &format!("{arguments} output"));
    std::fs::read(directory.path().join("output")).unwrap()
}

fn run_program(directory: &TempDir, program: &str, arguments: &str) -> String {
    let output = Command::new(program)
        .current_dir(directory)
        .args(arguments.split_whitespace())
        .output()
        .unwrap();
    assert!(
        output.status.success(),
        "{}",
        String::from_utf8_lossy(&output.stderr)
    );
    String::from_utf8(output.stdout).unwrap()
}

/// Samples `get_amplitude`, a function of the time in seconds.
fn build_wav(seconds: f64, mut get_amplitude: impl FnMut(f64) -> f64) -> Vec<u8> {
    let samples = (0..(seconds * f64::from(SAMPLE_RATE)) as u32)
        .map(|index| get_amplitude(f64::from(index) / f64::from(SAMPLE_RATE)) as i16)
        .collect();
    PcmAudio {
        samples,
        sample_rate: SAMPLE_RATE,
    }
    .encode_wav()
    .into()
}
