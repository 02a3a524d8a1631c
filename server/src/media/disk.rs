//! Media storage in a local directory.

use std::{
    io::{self, SeekFrom},
    ops::Range,
    path::PathBuf,
};

use anyhow::Context;
use bytes::Bytes;
use futures::StreamExt;
use tokio::{
    fs::{self, File},
    io::{AsyncReadExt, AsyncSeekExt, AsyncWriteExt},
};
use tokio_util::io::ReaderStream;
use url::Url;

use super::ByteStream;

const READ_BUFFER_BYTES: usize = 64 * 1024;

pub(super) struct DiskStore {
    directory: PathBuf,
}

impl DiskStore {
    pub fn new(storage_url: &Url) -> anyhow::Result<Self> {
        let Ok(directory) = storage_url.to_file_path() else {
            anyhow::bail!("MEDIA_STORAGE_URL must hold an absolute path, as in file:///srv/media");
        };
        std::fs::create_dir_all(&directory).with_context(|| {
            format!(
                "failed to create MEDIA_STORAGE_URL directory {}",
                directory.display()
            )
        })?;
        Ok(Self { directory })
    }

    pub async fn write(&self, name: &str, content: Bytes) -> anyhow::Result<()> {
        let temporary_path = self.build_temporary_path(name);
        let mut file = File::create(&temporary_path).await?;
        file.write_all(&content).await?;
        // Tokio reports an error of the last buffered write from `flush`, not from `sync_all`.
        file.flush().await?;
        file.sync_all().await?;
        fs::rename(temporary_path, self.directory.join(name)).await?;
        // A rename is durable only after its directory is synced.
        File::open(&self.directory).await?.sync_all().await?;
        Ok(())
    }

    pub async fn open_stream(
        &self,
        name: &str,
        range: Option<Range<u64>>,
    ) -> anyhow::Result<ByteStream> {
        let range = range.unwrap_or(0..u64::MAX);
        let mut file = File::open(self.directory.join(name)).await?;
        file.seek(SeekFrom::Start(range.start)).await?;
        let reader = file.take(range.end - range.start);
        Ok(ReaderStream::with_capacity(reader, READ_BUFFER_BYTES).boxed())
    }

    pub async fn delete(&self, name: &str) -> anyhow::Result<()> {
        for path in [self.build_temporary_path(name), self.directory.join(name)] {
            if let Err(error) = fs::remove_file(path).await
                && error.kind() != io::ErrorKind::NotFound
            {
                return Err(error.into());
            }
        }
        Ok(())
    }

    /// Derived from `name`, so that [`Self::delete`] also removes an interrupted write.
    fn build_temporary_path(&self, name: &str) -> PathBuf {
        self.directory.join(format!("{name}.partial"))
    }
}
