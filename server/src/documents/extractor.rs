//! Runs `extraction` in a child process, because a small file can make either parser exhaust
//! memory, and a failed allocation aborts the process.

use std::{num::NonZero, path::PathBuf, time::Duration};

use anyhow::Context;
use bytes::Bytes;
use tokio::{process::Command, sync::Semaphore};

use super::{extraction::ExtractionResult, model::DocumentErrorCode};
use crate::media::{self, ProcessError, ProcessLimits};

const MAX_MEMORY_BYTES: u64 = 512 * 1024 * 1024;
/// About 10,000 Urdu characters for each of 200 pages. It also bounds the size of a search index.
const MAX_OUTPUT_BYTES: u64 = 4 * 1024 * 1024;

#[derive(clap::Args)]
pub struct DocumentSettings {
    /// The `khayal-server` executable that parses documents. By default, the running one.
    #[arg(long, env = "DOCUMENT_EXTRACTOR_PATH")]
    document_extractor_path: Option<PathBuf>,
    /// Time limit for parsing one document or rendering one page.
    #[arg(long, env = "DOCUMENT_TIMEOUT_SECONDS", default_value = "60")]
    document_timeout_seconds: NonZero<u64>,
    /// Maximum number of simultaneous parser processes, each limited to 512 MiB.
    #[arg(long, env = "DOCUMENT_MAX_CONCURRENCY", default_value = "4")]
    document_max_concurrency: NonZero<u16>,
}

pub struct Extractor {
    executable_path: PathBuf,
    timeout: Duration,
    process_permits: Semaphore,
}

impl Extractor {
    pub fn new(settings: &DocumentSettings) -> anyhow::Result<Self> {
        let executable_path = match &settings.document_extractor_path {
            Some(path) => path.canonicalize(),
            None => std::env::current_exe(),
        };
        Ok(Self {
            executable_path: executable_path.context("cannot resolve DOCUMENT_EXTRACTOR_PATH")?,
            timeout: Duration::from_secs(settings.document_timeout_seconds.get()),
            process_permits: Semaphore::new(settings.document_max_concurrency.get().into()),
        })
    }

    /// The outer error is a fault of the host, which a retry may overcome. The inner one is a
    /// fault of `content`.
    pub async fn extract_pages(&self, content: Bytes) -> anyhow::Result<ExtractionResult> {
        let error = match self.run_operation(&["text"], content).await {
            Ok(output) => {
                return serde_json::from_slice(&output).context("invalid extractor output");
            }
            Err(error) => error,
        };
        let error_code = match &error {
            ProcessError::Io(_) => return Err(error).context("cannot run the extractor"),
            ProcessError::Failed { status, .. } if status.code().is_some() => {
                DocumentErrorCode::ProcessingFailed
            }
            // A failed allocation and a stack overflow end the process with a signal.
            ProcessError::Failed { .. } | ProcessError::TimedOut | ProcessError::OutputTooLarge => {
                DocumentErrorCode::TooComplex
            }
        };
        tracing::warn!(%error, "document extraction failed");
        Ok(Err(error_code))
    }

    /// Returns page `page_number` of the PDF in `content` as a JPEG.
    pub async fn render_page(
        &self,
        content: Bytes,
        page_number: i32,
    ) -> Result<Vec<u8>, ProcessError> {
        self.run_operation(&["page-image", &page_number.to_string()], content)
            .await
    }

    async fn run_operation(
        &self,
        arguments: &[&str],
        content: Bytes,
    ) -> Result<Vec<u8>, ProcessError> {
        let _permit = self.process_permits.acquire().await;
        let mut command = Command::new(&self.executable_path);
        command.arg("extract-document").args(arguments);
        let limits = ProcessLimits {
            timeout: self.timeout,
            max_memory_bytes: MAX_MEMORY_BYTES,
            max_output_bytes: MAX_OUTPUT_BYTES,
        };
        media::run_process(command, async { content }, limits).await
    }
}
