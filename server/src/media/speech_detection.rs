//! Energy-based voice activity detection.
//!
//! Speech alternates between syllables and pauses, while silence and steady noise stay at one
//! level. A frame therefore counts as speech only if it exceeds the recording's own noise floor.

use std::{f64::consts::TAU, ops::Range};

use super::{PcmAudio, audio::calculate_rms};

const FRAMES_PER_SECOND: usize = 40;
/// Removes rumble, whose level fluctuates from frame to frame as that of speech does.
const HIGH_PASS_CUTOFF_HZ: f64 = 250.0;
/// An RMS level of about -54 dBFS.
const MIN_SPEECH_LEVEL: f64 = 64.0;
/// About 7 dB.
const MIN_SPEECH_TO_NOISE_RATIO: f64 = 2.25;
/// 150 ms, the length of a short word.
const MIN_SPEECH_FRAME_COUNT: usize = 6;
const MIN_RECORDING_SECONDS: f64 = 0.3;
const CLIP_FRAME_COUNT: usize = 10 * FRAMES_PER_SECOND;
/// How far each end of a clip may move to reach a pause.
const PAUSE_SEARCH_FRAME_COUNT: usize = FRAMES_PER_SECOND;

pub fn contains_speech(audio: &PcmAudio) -> bool {
    if audio.duration_seconds() < MIN_RECORDING_SECONDS {
        return false;
    }
    let levels = measure_frame_levels(audio);
    count_speech_frames(&levels, calculate_speech_threshold(&levels)) >= MIN_SPEECH_FRAME_COUNT
}

/// Returns the interval of about 10 s with the most speech, cut at the nearest pauses.
pub fn extract_speech_clip(audio: &PcmAudio) -> PcmAudio {
    let levels = measure_frame_levels(audio);
    let window = find_densest_window(&levels);
    let frame_length = get_frame_length(audio);
    let start_index = find_nearby_pause(&levels, window.start) * frame_length;
    let end_index = find_nearby_pause(&levels, window.end) * frame_length;
    PcmAudio {
        samples: audio.samples[start_index..end_index].to_vec(),
        sample_rate: audio.sample_rate,
    }
}

fn get_frame_length(audio: &PcmAudio) -> usize {
    audio.sample_rate as usize / FRAMES_PER_SECOND
}

/// Returns the RMS level of each frame after a first-order high-pass filter.
fn measure_frame_levels(audio: &PcmAudio) -> Vec<f64> {
    let smoothing_factor = TAU * HIGH_PASS_CUTOFF_HZ / f64::from(audio.sample_rate);
    let mut low_frequency_part = 0.0;
    let mut filter_sample = |&sample: &i16| {
        low_frequency_part += smoothing_factor * (f64::from(sample) - low_frequency_part);
        f64::from(sample) - low_frequency_part
    };
    audio
        .samples
        .chunks_exact(get_frame_length(audio))
        .map(|frame| calculate_rms(frame.iter().map(&mut filter_sample)))
        .collect()
}

/// The noise floor is the tenth percentile of `levels`.
fn calculate_speech_threshold(levels: &[f64]) -> f64 {
    let mut sorted_levels = levels.to_vec();
    sorted_levels.sort_by(f64::total_cmp);
    let noise_floor = sorted_levels.get(levels.len() / 10).unwrap_or(&0.0);
    MIN_SPEECH_LEVEL.max(noise_floor * MIN_SPEECH_TO_NOISE_RATIO)
}

fn count_speech_frames(levels: &[f64], threshold: f64) -> usize {
    levels.iter().filter(|&&level| level > threshold).count()
}

fn find_densest_window(levels: &[f64]) -> Range<usize> {
    let threshold = calculate_speech_threshold(levels);
    levels
        .windows(CLIP_FRAME_COUNT)
        .enumerate()
        .step_by(FRAMES_PER_SECOND / 2)
        .max_by_key(|(_, window)| count_speech_frames(window, threshold))
        .map_or(0..levels.len(), |(index, _)| {
            index..index + CLIP_FRAME_COUNT
        })
}

/// Returns the index of the quietest frame near `frame_index`.
fn find_nearby_pause(levels: &[f64], frame_index: usize) -> usize {
    let start_index = frame_index.saturating_sub(PAUSE_SEARCH_FRAME_COUNT);
    let end_index = levels.len().min(frame_index + PAUSE_SEARCH_FRAME_COUNT);
    (start_index..end_index)
        .min_by(|&left, &right| levels[left].total_cmp(&levels[right]))
        .unwrap_or(frame_index)
}

#[cfg(test)]
mod tests {
    use rand::{RngExt, SeedableRng, rngs::StdRng};

    use super::*;

    const SAMPLE_RATE: u32 = 16_000;

    /// Samples `get_amplitude`, a function of the time in seconds.
    fn build_audio(seconds: f64, mut get_amplitude: impl FnMut(f64) -> f64) -> PcmAudio {
        let samples = (0..(seconds * f64::from(SAMPLE_RATE)) as u32)
            .map(|index| get_amplitude(f64::from(index) / f64::from(SAMPLE_RATE)) as i16)
            .collect();
        PcmAudio {
            samples,
            sample_rate: SAMPLE_RATE,
        }
    }

    /// Syllables of 250 ms and pauses of 150 ms, with a peak of 1.
    fn sample_syllables(time: f64) -> f64 {
        if time % 0.4 < 0.25 {
            (TAU * 440.0 * time).sin()
        } else {
            0.0
        }
    }

    fn create_noise_source() -> impl FnMut() -> f64 {
        let mut generator = StdRng::seed_from_u64(1);
        move || generator.random_range(-1.0..1.0)
    }

    #[test]
    fn detects_quiet_speech() {
        assert!(contains_speech(
            &build_audio(2.0, |time| 300.0 * sample_syllables(time))
        ));
    }

    #[test]
    fn detects_speech_over_steady_noise() {
        let mut sample_noise = create_noise_source();

        let audio = build_audio(5.0, |time| {
            6_000.0 * sample_syllables(time) + 2_000.0 * sample_noise()
        });

        assert!(contains_speech(&audio));
    }

    #[test]
    fn ignores_loud_rumble() {
        let mut sample_noise = create_noise_source();
        let mut rumble = 0.0;

        let audio = build_audio(30.0, |_| {
            rumble = 0.995 * rumble + 500.0 * sample_noise();
            rumble
        });

        assert!(!contains_speech(&audio));
    }

    #[test]
    fn ignores_single_click() {
        let audio = build_audio(2.0, |time| {
            if time < 0.03 {
                20_000.0 * sample_syllables(time)
            } else {
                0.0
            }
        });

        assert!(!contains_speech(&audio));
    }

    #[test]
    fn ignores_recording_shorter_than_300_ms() {
        assert!(!contains_speech(
            &build_audio(0.29, |time| 8_000.0 * sample_syllables(time))
        ));
    }

    #[test]
    fn extracts_clip_from_spoken_interval() {
        let audio = build_audio(45.0, |time| {
            if (20.0..33.0).contains(&time) {
                8_000.0 * sample_syllables(time)
            } else {
                0.0
            }
        });

        let clip = extract_speech_clip(&audio);

        let levels = measure_frame_levels(&clip);
        assert!((8.0..=12.0).contains(&clip.duration_seconds()));
        assert!(count_speech_frames(&levels, MIN_SPEECH_LEVEL) > levels.len() / 2);
    }

    #[test]
    fn starts_clip_in_pause() {
        let audio = build_audio(30.0, |time| 8_000.0 * sample_syllables(time + 0.1));

        let clip = extract_speech_clip(&audio);

        assert_eq!(clip.samples[..100], [0; 100]);
    }
}
