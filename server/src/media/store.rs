//! The storage backend that `MEDIA_STORAGE_URL` selects.

use std::{io, ops::Range};

use anyhow::Context;
use bytes::{Bytes, BytesMut};
use futures::{TryStreamExt, stream::BoxStream};
use url::Url;

use super::{
    disk::DiskStore,
    s3::{S3Settings, S3Store},
};
use crate::config::TransportPolicy;

pub type ByteStream = BoxStream<'static, io::Result<Bytes>>;

#[derive(clap::Args)]
pub struct MediaSettings {
    /// Media storage: `file:///<directory>` or `s3://<bucket>/<optional prefix>`.
    #[arg(long, env)]
    media_storage_url: Url,
    #[command(flatten)]
    s3: S3Settings,
}

/// Immutable objects addressed by file name. Only `media_files` writes and deletes them.
pub struct MediaStore(Backend);

enum Backend {
    Disk(DiskStore),
    S3(S3Store),
}

impl MediaStore {
    pub fn new(
        settings: &MediaSettings,
        transport_policy: &TransportPolicy,
    ) -> anyhow::Result<Self> {
        let url = &settings.media_storage_url;
        let backend = match url.scheme() {
            "file" => Backend::Disk(DiskStore::new(url)?),
            "s3" => Backend::S3(S3Store::new(url, &settings.s3, transport_policy)?),
            scheme => anyhow::bail!("MEDIA_STORAGE_URL must use file or s3, not `{scheme}`"),
        };
        Ok(Self(backend))
    }

    /// Stores `content` durably. A reader never sees a partial object.
    pub async fn write(&self, name: &str, content: Bytes) -> anyhow::Result<()> {
        let result = match &self.0 {
            Backend::Disk(store) => store.write(name, content).await,
            Backend::S3(store) => store.write(name, content).await,
        };
        result.with_context(|| format!("failed to write media file {name}"))
    }

    pub async fn read(&self, name: &str) -> anyhow::Result<Bytes> {
        let stream = self.open_stream(name, None).await?;
        Ok(stream.try_collect::<BytesMut>().await?.freeze())
    }

    /// Streams the bytes in `range`, or the whole object.
    pub async fn open_stream(
        &self,
        name: &str,
        range: Option<Range<u64>>,
    ) -> anyhow::Result<ByteStream> {
        let result = match &self.0 {
            Backend::Disk(store) => store.open_stream(name, range).await,
            Backend::S3(store) => store.open_stream(name, range).await,
        };
        result.with_context(|| format!("failed to open media file {name}"))
    }

    /// Also succeeds if the object does not exist.
    pub async fn delete(&self, name: &str) -> anyhow::Result<()> {
        let result = match &self.0 {
            Backend::Disk(store) => store.delete(name).await,
            Backend::S3(store) => store.delete(name).await,
        };
        result.with_context(|| format!("failed to delete media file {name}"))
    }
}

#[cfg(test)]
mod tests {
    use clap::Parser;

    use super::*;

    const S3_ARGUMENTS: [&str; 4] = [
        "--media-storage-url=s3://media",
        "--s3-endpoint-url=http://127.0.0.1:8333",
        "--s3-access-key-id=key",
        "--s3-secret-access-key=secret",
    ];

    #[derive(Parser)]
    #[command(no_binary_name = true, args_override_self = true)]
    struct StorageSettings {
        #[command(flatten)]
        media: MediaSettings,
        #[command(flatten)]
        transport_policy: TransportPolicy,
    }

    /// Construction only validates the settings: it opens no connection.
    fn get_startup_error<'a>(arguments: impl IntoIterator<Item = &'a str>) -> String {
        let settings = StorageSettings::parse_from(arguments);
        let result = MediaStore::new(&settings.media, &settings.transport_policy);
        result.err().expect("settings are invalid").to_string()
    }

    #[test]
    fn requires_explicit_s3_endpoint_and_keys() {
        for (omitted_flag, setting_name) in [
            ("--s3-endpoint-url", "S3_ENDPOINT_URL"),
            ("--s3-access-key-id", "S3_ACCESS_KEY_ID"),
            ("--s3-secret-access-key", "S3_SECRET_ACCESS_KEY"),
        ] {
            let arguments = S3_ARGUMENTS
                .into_iter()
                .filter(|flag| !flag.starts_with(omitted_flag));

            let error = get_startup_error(arguments);

            assert!(
                error.starts_with(&format!("{setting_name} is required")),
                "{error}"
            );
        }
    }

    #[test]
    fn rejects_plaintext_s3_endpoint_of_untrusted_host() {
        let arguments = S3_ARGUMENTS
            .into_iter()
            .chain(["--s3-endpoint-url=http://storage.invalid"]);

        assert!(get_startup_error(arguments).starts_with("S3_ENDPOINT_URL must use https"));
    }

    #[test]
    fn rejects_unknown_storage_scheme() {
        let error = get_startup_error(["--media-storage-url=memory:///media"]);

        assert_eq!(error, "MEDIA_STORAGE_URL must use file or s3, not `memory`");
    }
}
