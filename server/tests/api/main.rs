//! API tests. Each runs the real server over TLS against its own PostgreSQL database.

mod accounts;
mod auth;
mod catalog;
mod credits;
mod documents;
mod passkeys;
mod prompts;
mod provider_mock;
mod rate_limits;
mod support;
mod teams;
