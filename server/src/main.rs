use anyhow::Context;
use clap::Parser;
use khayal_server::{
    app, database, documents, http, settings::Settings, state::AppState, telemetry,
};
use tokio::signal::unix::{SignalKind, signal};
use tokio_util::sync::CancellationToken;
use tracing_subscriber::{EnvFilter, filter::LevelFilter};

// glibc's allocator retains the 19 MiB of each Argon2 hash; jemalloc releases it.
#[global_allocator]
static ALLOCATOR: tikv_jemallocator::Jemalloc = tikv_jemallocator::Jemalloc;

/// Returns freed memory to the system after 1 s instead of 10 s.
// SAFETY: jemalloc declares this symbol as a weak pointer to a NUL-terminated string.
#[unsafe(export_name = "_rjem_malloc_conf")]
static ALLOCATOR_OPTIONS: &[u8; 20] = b"dirty_decay_ms:1000\0";

#[derive(Parser)]
#[command(version, about, flatten_help = true)]
enum Command {
    /// Apply pending migrations and serve the API.
    Serve(Box<Settings>),
    /// Print the OpenAPI document.
    Openapi,
    /// Parse one document. `serve` runs this as a child process with resource limits.
    #[command(hide = true)]
    ExtractDocument(documents::ExtractionCommand),
}

fn main() -> anyhow::Result<()> {
    match Command::parse() {
        Command::Serve(settings) => run_server(*settings),
        Command::Openapi => print_openapi_document(),
        Command::ExtractDocument(command) => documents::run_extraction_command(command),
    }
}

#[tokio::main]
async fn run_server(settings: Settings) -> anyhow::Result<()> {
    initialize_logging()?;
    // A reply holds two sockets, and the usual soft limit is 1,024 file descriptors.
    rlimit::increase_nofile_limit(u64::MAX).context("cannot raise RLIMIT_NOFILE")?;
    let pool = database::connect_pool(&settings.database, &settings.transport_policy).await?;
    let listener = http::TlsListener::bind(&settings.listener).await?;
    let state = AppState::new(settings, pool)?;
    database::apply_migrations(&state.pool).await?;
    telemetry::start_exporter(&state).await?;
    cancel_on_termination_signal(state.shutdown.clone())?;
    app::serve_api(state, listener).await
}

fn print_openapi_document() -> anyhow::Result<()> {
    println!("{}", app::build_openapi_document().to_pretty_json()?);
    Ok(())
}

fn initialize_logging() -> anyhow::Result<()> {
    let filter = EnvFilter::builder()
        .with_default_directive(LevelFilter::INFO.into())
        .from_env()?;
    tracing_subscriber::fmt()
        .json()
        .with_span_list(false)
        .with_env_filter(filter)
        .init();
    Ok(())
}

fn cancel_on_termination_signal(shutdown: CancellationToken) -> std::io::Result<()> {
    let mut sigterm = signal(SignalKind::terminate())?;
    let mut sigint = signal(SignalKind::interrupt())?;
    tokio::spawn(async move {
        tokio::select! {
            _ = sigterm.recv() => {}
            _ = sigint.recv() => {}
        }
        tracing::info!("shutdown requested");
        shutdown.cancel();
    });
    Ok(())
}
