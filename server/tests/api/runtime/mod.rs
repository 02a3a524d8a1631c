//! The server as its operator sees it: settings, transport, logs, metrics and cleanup.

mod cleanup;
mod logging;
mod metrics;
mod settings;
mod transport;
