//! Runs FFmpeg and ffprobe on untrusted files.

use std::{num::NonZeroUsize, sync::LazyLock, time::Duration};

use bytes::Bytes;
use tempfile::TempDir;
use tokio::{process::Command, sync::Semaphore};

use super::{MediaError, ProcessError, ProcessLimits, run_process};

/// Precedes every input. Without the allowlists, an uploaded playlist could read other files.
pub(super) const INPUT_OPTIONS: &str =
    "-protocol_whitelist file -format_whitelist aac,matroska,mov,mp3,ogg,wav -threads 2";

/// The default is a thread per core, and their stacks count against the memory limit.
const GLOBAL_OPTIONS: &str = "-nostdin -filter_threads 1 -filter_complex_threads 1";

const LIMITS: ProcessLimits = ProcessLimits {
    timeout: Duration::from_secs(60),
    max_memory_bytes: 1 << 30,
    max_output_bytes: 32 << 20,
};

/// Two processes per core, which bounds the memory that simultaneous uploads can take.
static PROCESS_PERMITS: LazyLock<Semaphore> = LazyLock::new(|| {
    Semaphore::new(2 * std::thread::available_parallelism().map_or(1, NonZeroUsize::get))
});

/// Separate from `PROCESS_PERMITS`, so that a slow speech provider delays no other conversion.
static WAITING_PROCESS_PERMITS: Semaphore = Semaphore::const_new(16);

/// The temporary working directory of one conversion. MP4 needs seekable files, so pipes do not
/// suffice.
pub(super) struct WorkingDirectory(TempDir);

impl WorkingDirectory {
    pub fn new() -> std::io::Result<Self> {
        TempDir::with_prefix("khayal-").map(Self)
    }

    pub async fn write_file(&self, name: &str, content: &[u8]) -> std::io::Result<()> {
        tokio::fs::write(self.0.path().join(name), content).await
    }

    pub async fn read_file(&self, name: &str) -> std::io::Result<Bytes> {
        tokio::fs::read(self.0.path().join(name))
            .await
            .map(Bytes::from)
    }

    /// Runs FFmpeg with the whitespace-separated `arguments` and returns its stdout.
    pub async fn run_ffmpeg(&self, arguments: &str) -> Result<Vec<u8>, MediaError> {
        let arguments = format!("{GLOBAL_OPTIONS} {arguments}");
        self.run_program(
            "ffmpeg",
            &arguments,
            async { Bytes::new() },
            &PROCESS_PERMITS,
        )
        .await
    }

    /// Starts FFmpeg before its stdin, `input`, is ready, which hides its 100 ms of startup.
    pub async fn run_ffmpeg_with_input(
        &self,
        arguments: &str,
        input: impl Future<Output = Bytes>,
    ) -> Result<Vec<u8>, MediaError> {
        let arguments = format!("{GLOBAL_OPTIONS} {arguments}");
        self.run_program("ffmpeg", &arguments, input, &WAITING_PROCESS_PERMITS)
            .await
    }

    /// Runs ffprobe with the whitespace-separated `arguments` and returns its stdout.
    pub async fn run_ffprobe(&self, arguments: &str) -> Result<Vec<u8>, MediaError> {
        self.run_program(
            "ffprobe",
            arguments,
            async { Bytes::new() },
            &PROCESS_PERMITS,
        )
        .await
    }

    async fn run_program(
        &self,
        program: &'static str,
        arguments: &str,
        input: impl Future<Output = Bytes>,
        permits: &Semaphore,
    ) -> Result<Vec<u8>, MediaError> {
        let mut command = Command::new(program);
        command
            .current_dir(self.0.path())
            .args(["-loglevel", "error"])
            .args(arguments.split_whitespace());
        let _permit = permits.acquire().await.map_err(anyhow::Error::new)?;
        match run_process(command, input, LIMITS).await {
            Ok(output) => Ok(output),
            Err(ProcessError::Failed { status, stderr }) => {
                tracing::info!(program, %status, stderr, "media file rejected");
                Err(MediaError::UnsupportedFormat)
            }
            Err(error) => Err(anyhow::Error::new(error).context(program).into()),
        }
    }
}
