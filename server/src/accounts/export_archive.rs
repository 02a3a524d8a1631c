use async_zip::{Compression, ZipEntryBuilder, tokio::write::ZipFileWriter};
use chrono::Utc;
use futures::{AsyncWriteExt, TryStreamExt};
use serde::Serialize;
use tokio::io::DuplexStream;

use crate::state::AppState;

/// `S_IFREG` and `rw-r--r--`. Without a mode, `unzip` creates unreadable files.
const REGULAR_FILE_MODE: u16 = 0o100_644;

/// The ZIP archive that each feature writes its part of an export to. Build every `path` from
/// ids, never from user text.
pub struct ExportArchive {
    state: AppState,
    writer: ZipFileWriter<DuplexStream>,
}

impl ExportArchive {
    pub(super) fn new(state: AppState, output: DuplexStream) -> Self {
        Self {
            state,
            writer: ZipFileWriter::with_tokio(output),
        }
    }

    pub async fn write_json(&mut self, path: &str, value: &impl Serialize) -> anyhow::Result<()> {
        self.write_text(path, &serde_json::to_string_pretty(value)?)
            .await
    }

    pub async fn write_text(&mut self, path: &str, text: &str) -> anyhow::Result<()> {
        Ok(self
            .writer
            .write_entry_whole(build_entry(path), text.as_bytes())
            .await?)
    }

    /// Copies a file from media storage without holding it in memory.
    pub async fn write_media(&mut self, path: &str, file_name: &str) -> anyhow::Result<()> {
        let mut chunks = self.state.media.open_stream(file_name, None).await?;
        // Media is already compressed. It is deflated anyway, because streaming ZIP readers
        // cannot find the end of a stored entry whose size follows its data.
        let mut entry_writer = self.writer.write_entry_stream(build_entry(path)).await?;
        while let Some(chunk) = chunks.try_next().await? {
            entry_writer.write_all(&chunk).await?;
        }
        Ok(entry_writer.close().await?)
    }

    pub(super) async fn finish(self) -> anyhow::Result<()> {
        self.writer.close().await?;
        Ok(())
    }
}

fn build_entry(path: &str) -> ZipEntryBuilder {
    ZipEntryBuilder::new(path.into(), Compression::Deflate)
        .last_modification_date(Utc::now().into())
        .unix_permissions(REGULAR_FILE_MODE)
}
