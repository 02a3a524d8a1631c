//! Media storage in an S3-compatible bucket.

use std::{io, ops::Range, time::Duration};

use anyhow::Context;
use bytes::Bytes;
use futures::{StreamExt, TryStreamExt};
use object_store::{
    ClientOptions, GetOptions, ObjectStore, ObjectStoreExt, RetryConfig,
    aws::{AmazonS3, AmazonS3Builder},
    path::Path,
    prefix::PrefixStore,
};
use secrecy::{ExposeSecret, SecretString};
use url::Url;

use super::ByteStream;
use crate::config::TransportPolicy;

const READ_TIMEOUT: Duration = Duration::from_secs(30);
const RETRY_TIMEOUT: Duration = Duration::from_secs(20);

#[derive(clap::Args)]
pub(super) struct S3Settings {
    /// URL of the S3-compatible service, without the bucket. Required with `s3://` storage.
    #[arg(long, env)]
    s3_endpoint_url: Option<Url>,
    /// Access key id. Required with `s3://` storage.
    #[arg(long, env, hide_env_values = true)]
    s3_access_key_id: Option<String>,
    /// Secret access key. Required with `s3://` storage.
    #[arg(long, env, hide_env_values = true)]
    s3_secret_access_key: Option<SecretString>,
    /// Region used in S3 request signatures.
    #[arg(long, env, default_value = "us-east-1")]
    s3_region: String,
}

pub(super) struct S3Store {
    objects: PrefixStore<AmazonS3>,
}

impl S3Store {
    /// Requires the endpoint and both keys. Without them, `object_store` would default to Amazon's
    /// endpoint and request credentials from the instance metadata service.
    pub fn new(
        storage_url: &Url,
        settings: &S3Settings,
        transport_policy: &TransportPolicy,
    ) -> anyhow::Result<Self> {
        let bucket_name = storage_url
            .host_str()
            .context("MEDIA_STORAGE_URL has no bucket name")?;
        let endpoint_url = require_setting("S3_ENDPOINT_URL", settings.s3_endpoint_url.as_ref())?;
        let key_id = require_setting("S3_ACCESS_KEY_ID", settings.s3_access_key_id.as_ref())?;
        let secret_key = require_setting(
            "S3_SECRET_ACCESS_KEY",
            settings.s3_secret_access_key.as_ref(),
        )?;
        transport_policy.validate_http_url("S3_ENDPOINT_URL", endpoint_url)?;

        // A download lasts as long as the phone takes to read it, so only inactivity times out.
        let client_options = ClientOptions::new()
            .with_allow_http(endpoint_url.scheme() == "http")
            .with_timeout_disabled()
            .with_read_timeout(READ_TIMEOUT);
        let bucket = AmazonS3Builder::new()
            .with_endpoint(endpoint_url.as_str())
            .with_region(&settings.s3_region)
            .with_bucket_name(bucket_name)
            .with_access_key_id(key_id)
            .with_secret_access_key(secret_key.expose_secret())
            .with_client_options(client_options)
            .with_retry(RetryConfig {
                retry_timeout: RETRY_TIMEOUT,
                ..RetryConfig::default()
            })
            // Some S3-compatible services do not implement `DeleteObjects`.
            .with_disable_bulk_delete(true)
            .build()?;
        let prefix = Path::from_url_path(storage_url.path())
            .context("MEDIA_STORAGE_URL has an invalid prefix")?;
        Ok(Self {
            objects: PrefixStore::new(bucket, prefix),
        })
    }

    pub async fn write(&self, name: &str, content: Bytes) -> anyhow::Result<()> {
        self.objects.put(&name.into(), content.into()).await?;
        Ok(())
    }

    pub async fn open_stream(
        &self,
        name: &str,
        range: Option<Range<u64>>,
    ) -> anyhow::Result<ByteStream> {
        let options = GetOptions::new().with_range(range);
        let object = self.objects.get_opts(&name.into(), options).await?;
        Ok(object.into_stream().map_err(io::Error::other).boxed())
    }

    pub async fn delete(&self, name: &str) -> anyhow::Result<()> {
        match self.objects.delete(&name.into()).await {
            Ok(()) | Err(object_store::Error::NotFound { .. }) => Ok(()),
            Err(error) => Err(error.into()),
        }
    }
}

fn require_setting<T>(setting_name: &str, value: Option<T>) -> anyhow::Result<T> {
    value.with_context(|| format!("{setting_name} is required when MEDIA_STORAGE_URL is s3://"))
}
