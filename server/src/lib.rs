//! The HTTP API of the Khayal assistant.
//!
//! `app` and `state` compose the modules. The infrastructure modules (`config`, `database`,
//! `http`, `jobs`, `language`, `mail`, `media`, `providers`, `request_queue` and `telemetry`)
//! never import a feature.

pub mod accounts;
pub mod app;
pub mod auth;
pub mod catalog;
pub mod chat;
pub mod config;
pub mod creations;
pub mod credits;
pub mod database;
pub mod documents;
pub mod health;
pub mod http;
pub mod jobs;
pub mod jwt;
pub mod language;
pub mod locale;
pub mod mail;
pub mod media;
pub mod media_files;
pub mod prompts;
#[cfg(test)]
mod property_testing;
pub mod providers;
pub mod rate_limits;
pub mod reports;
pub mod request_queue;
pub mod settings;
pub mod state;
pub mod teams;
pub mod telemetry;
mod tick;
pub mod voices;
