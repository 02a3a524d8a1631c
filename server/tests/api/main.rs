//! API tests. Each runs the real server over TLS against its own PostgreSQL database.

mod auth;
mod provider_mock;
mod support;
