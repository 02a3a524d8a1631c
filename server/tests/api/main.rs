//! API tests. Each runs the real server over TLS against its own PostgreSQL database.

mod accounts;
mod auth;
mod catalog;
mod chat;
mod creations;
mod credits;
mod documents;
mod media_files;
mod passkeys;
mod populated_account;
mod prompts;
mod provider_mock;
mod rate_limits;
mod reports;
mod routes;
mod runtime;
mod support;
mod teams;
mod voices;
