//! The PostgreSQL connection pool and migrations.

use std::{num::NonZeroU32, time::Duration};

use anyhow::Context;
use secrecy::{ExposeSecret, SecretString};
use sqlx::{
    Connection, PgPool,
    postgres::{PgConnectOptions, PgPoolOptions, PgSslMode},
};

use crate::config::TransportPolicy;

const ACQUIRE_TIMEOUT: Duration = Duration::from_secs(5);
/// A connection that was used more recently than this is reused without a ping.
const PING_IDLE_THRESHOLD: Duration = Duration::from_secs(1);

#[derive(clap::Args)]
pub struct DatabaseSettings {
    /// PostgreSQL address.
    #[arg(long, env, hide_env_values = true)]
    database_url: SecretString,
    /// Size of this process's connection pool.
    #[arg(long, env, default_value = "10")]
    database_max_connections: NonZeroU32,
}

pub async fn connect_pool(
    settings: &DatabaseSettings,
    transport_policy: &TransportPolicy,
) -> anyhow::Result<PgPool> {
    let options = parse_connect_options(settings, transport_policy)?;
    PgPoolOptions::new()
        .max_connections(settings.database_max_connections.get())
        .acquire_timeout(ACQUIRE_TIMEOUT)
        .test_before_acquire(false)
        .before_acquire(|connection, metadata| {
            Box::pin(async move {
                if metadata.idle_for > PING_IDLE_THRESHOLD {
                    connection.ping().await?;
                }
                Ok(true)
            })
        })
        .connect_with(options)
        .await
        .context("cannot connect to DATABASE_URL")
}

pub async fn apply_migrations(pool: &PgPool) -> anyhow::Result<()> {
    sqlx::migrate!()
        .run(pool)
        .await
        .context("cannot apply database migrations")
}

/// Whether `error` means that PostgreSQL is unreachable or saturated, so a retry can succeed.
pub fn is_connection_error(error: &sqlx::Error) -> bool {
    match error {
        sqlx::Error::Io(_) | sqlx::Error::PoolTimedOut | sqlx::Error::PoolClosed => true,
        // SQLSTATE classes: 08 connection exception, 53 insufficient resources, 57P shutdown.
        sqlx::Error::Database(error) => error.code().is_some_and(|code| {
            ["08", "53", "57P"]
                .iter()
                .any(|class| code.starts_with(class))
        }),
        _ => false,
    }
}

fn parse_connect_options(
    settings: &DatabaseSettings,
    transport_policy: &TransportPolicy,
) -> anyhow::Result<PgConnectOptions> {
    let options: PgConnectOptions = settings
        .database_url
        .expose_secret()
        .parse()
        .context("DATABASE_URL is invalid")?;
    let is_unix_socket = options.get_socket().is_some() || options.get_host().starts_with('/');
    let allows_plaintext = is_unix_socket || transport_policy.allows_plaintext(options.get_host());
    let ssl_mode = match options.get_ssl_mode() {
        _ if !allows_plaintext => PgSslMode::VerifyFull,
        // The default mode has the CPU cost of TLS and none of its guarantees.
        PgSslMode::Prefer => PgSslMode::Disable,
        configured_mode => configured_mode,
    };
    Ok(options.ssl_mode(ssl_mode))
}
