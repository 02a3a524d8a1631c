//! The server as its operator sees it: settings, transport, logs and cleanup.

mod cleanup;
mod logging;
mod settings;
mod transport;
