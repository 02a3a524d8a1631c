//! The server as its operator sees it: settings, transport, logs, metrics, overload and cleanup.

mod cleanup;
mod logging;
mod metrics;
mod overload;
mod settings;
mod transport;
