//! Audio conversion. Engines receive WAV, and phones receive AAC.

use bytes::{BufMut, Bytes, BytesMut};

use super::{
    MediaError,
    ffmpeg::{INPUT_OPTIONS, WorkingDirectory},
};

const AAC_OPTIONS: &str = "-map_metadata -1 -c:a aac -aac_coder fast -b:a 48k -movflags +faststart";
const WAVEFORM_BAR_COUNT: usize = 64;
const WAVEFORM_SAMPLE_RATE: u32 = 8_000;

/// Mono 16-bit audio.
pub struct PcmAudio {
    pub samples: Vec<i16>,
    pub sample_rate: u32,
}

pub struct EncodedSpeech {
    pub m4a: Bytes,
    pub duration_seconds: f64,
    /// The loudness of equal intervals, as a percentage of the loudest one.
    pub waveform: Vec<i16>,
}

impl PcmAudio {
    fn from_little_endian(bytes: &[u8], sample_rate: u32) -> Self {
        let (pairs, _) = bytes.as_chunks();
        let samples = pairs.iter().copied().map(i16::from_le_bytes).collect();
        Self {
            samples,
            sample_rate,
        }
    }

    pub fn duration_seconds(&self) -> f64 {
        self.samples.len() as f64 / f64::from(self.sample_rate)
    }

    pub fn encode_wav(&self) -> Bytes {
        let data_bytes = 2 * self.samples.len() as u32;
        let mut wav = BytesMut::with_capacity(44 + data_bytes as usize);
        wav.put_slice(b"RIFF");
        wav.put_u32_le(36 + data_bytes);
        wav.put_slice(b"WAVEfmt ");
        wav.put_u32_le(16); // Size of the format chunk.
        wav.put_u16_le(1); // Integer PCM.
        wav.put_u16_le(1); // Channel count.
        wav.put_u32_le(self.sample_rate);
        wav.put_u32_le(2 * self.sample_rate); // Bytes per second.
        wav.put_u16_le(2); // Bytes per sample.
        wav.put_u16_le(16); // Bits per sample.
        wav.put_slice(b"data");
        wav.put_u32_le(data_bytes);
        for &sample in &self.samples {
            wav.put_i16_le(sample);
        }
        wav.freeze()
    }
}

/// Decodes the first `max_seconds` of `recording` at `sample_rate`.
///
/// The decoded samples are the only reliable duration: streamed WebM declares none.
pub async fn decode_audio(
    recording: &[u8],
    sample_rate: u32,
    max_seconds: u32,
) -> Result<PcmAudio, MediaError> {
    let directory = WorkingDirectory::new()?;
    directory.write_file("input", recording).await?;
    let arguments = format!(
        "{INPUT_OPTIONS} -i input -map 0:a:0 -t {max_seconds} -ac 1 -ar {sample_rate} -f s16le -"
    );
    let output = directory.run_ffmpeg(&arguments).await?;
    Ok(PcmAudio::from_little_endian(&output, sample_rate))
}

/// Joins `wav_segments`, whose sample rates may differ, into one AAC file.
pub async fn encode_speech(wav_segments: &[Bytes]) -> Result<EncodedSpeech, MediaError> {
    let directory = WorkingDirectory::new()?;
    let mut inputs = String::new();
    for (index, segment) in wav_segments.iter().enumerate() {
        directory
            .write_file(&format!("{index}.wav"), segment)
            .await?;
        // A streamed WAV has placeholders in its length fields.
        inputs += &format!("{INPUT_OPTIONS} -f wav -ignore_length 1 -i {index}.wav ");
    }
    let segment_count = wav_segments.len();
    let arguments = format!(
        "{inputs} -filter_complex concat=n={segment_count}:v=0:a=1,\
             aformat=sample_rates=24000:channel_layouts=mono,asplit[speech][waveform]
         -map [speech] {AAC_OPTIONS} speech.m4a
         -map [waveform] -ar {WAVEFORM_SAMPLE_RATE} -f s16le -"
    );
    let output = directory.run_ffmpeg(&arguments).await?;
    let audio = PcmAudio::from_little_endian(&output, WAVEFORM_SAMPLE_RATE);
    if audio.samples.len() < WAVEFORM_BAR_COUNT {
        return Err(MediaError::UnsupportedFormat);
    }
    Ok(EncodedSpeech {
        m4a: directory.read_file("speech.m4a").await?,
        duration_seconds: audio.duration_seconds(),
        waveform: calculate_waveform(&audio.samples),
    })
}

/// Encodes `pending_wav` as AAC. FFmpeg starts while the WAV is still being synthesized.
pub async fn encode_pending_speech(
    pending_wav: impl Future<Output = Bytes>,
) -> Result<Bytes, MediaError> {
    let directory = WorkingDirectory::new()?;
    let arguments = format!(
        "-protocol_whitelist pipe -threads 2 -f wav -ignore_length 1 -i pipe:0
         -abort_on empty_output -ar 24000 -ac 1 {AAC_OPTIONS} speech.m4a"
    );
    directory
        .run_ffmpeg_with_input(&arguments, pending_wav)
        .await?;
    Ok(directory.read_file("speech.m4a").await?)
}

fn calculate_waveform(samples: &[i16]) -> Vec<i16> {
    let levels: Vec<f64> = samples
        .chunks_exact(samples.len() / WAVEFORM_BAR_COUNT)
        .take(WAVEFORM_BAR_COUNT)
        .map(|interval| calculate_rms(interval.iter().copied().map(f64::from)))
        .collect();
    let peak_level = levels.iter().copied().fold(1.0, f64::max);
    levels
        .iter()
        .map(|level| (100.0 * level / peak_level).round() as i16)
        .collect()
}

pub(super) fn calculate_rms(samples: impl ExactSizeIterator<Item = f64>) -> f64 {
    let sample_count = samples.len() as f64;
    (samples.map(|sample| sample * sample).sum::<f64>() / sample_count).sqrt()
}

#[cfg(test)]
mod tests {
    use super::*;

    /// One second of a 400 Hz tone.
    fn build_tone(amplitude: f64, sample_rate: u32) -> PcmAudio {
        let phase_step = 400.0 * std::f64::consts::TAU / f64::from(sample_rate);
        let samples = (0..sample_rate)
            .map(|index| (amplitude * (f64::from(index) * phase_step).sin()) as i16)
            .collect();
        PcmAudio {
            samples,
            sample_rate,
        }
    }

    #[tokio::test]
    async fn decodes_encoded_wav_to_same_samples() {
        let tone = build_tone(8_000.0, 16_000);

        let decoded = decode_audio(&tone.encode_wav(), 16_000, 10).await.unwrap();

        assert!(decoded.samples == tone.samples);
    }

    #[tokio::test]
    async fn encodes_whole_pending_wav_with_placeholder_length() {
        let mut wav = build_tone(8_000.0, 22_050).encode_wav().to_vec();
        wav[40..44].fill(0);

        let m4a = encode_pending_speech(async { wav.into() }).await.unwrap();

        let decoded = decode_audio(&m4a, 16_000, 10).await.unwrap();
        assert!((decoded.duration_seconds() - 1.0).abs() < 0.05);
    }

    #[tokio::test]
    async fn joins_segments_with_different_sample_rates() {
        let segments = [22_050, 48_000].map(|rate| build_tone(8_000.0, rate).encode_wav());

        let speech = encode_speech(&segments).await.unwrap();

        assert!((speech.duration_seconds - 2.0).abs() < 0.01);
    }

    #[tokio::test]
    async fn reads_whole_wav_with_placeholder_length() {
        for declared_length in [0, 100, u32::MAX] {
            let mut wav = build_tone(8_000.0, 24_000).encode_wav().to_vec();
            wav[40..44].copy_from_slice(&declared_length.to_le_bytes());

            let speech = encode_speech(&[wav.into()]).await.unwrap();

            assert!(
                (speech.duration_seconds - 1.0).abs() < 0.01,
                "{declared_length}"
            );
        }
    }

    #[tokio::test]
    async fn derives_waveform_from_loudness() {
        let segments =
            [16_000.0, 0.0, 4_000.0].map(|amplitude| build_tone(amplitude, 24_000).encode_wav());

        let waveform = encode_speech(&segments).await.unwrap().waveform;

        assert_eq!(waveform.len(), WAVEFORM_BAR_COUNT);
        assert_eq!([waveform[10], waveform[32], waveform[54]], [100, 0, 25]);
    }

    #[tokio::test]
    async fn rejects_wav_without_samples() {
        let wav = PcmAudio {
            samples: Vec::new(),
            sample_rate: 24_000,
        }
        .encode_wav();

        let result = encode_speech(&[wav]).await;

        assert!(matches!(result, Err(MediaError::UnsupportedFormat)));
    }
}
