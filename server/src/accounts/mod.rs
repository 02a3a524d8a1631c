//! The account: preferences, entitlement, credit history, export and deletion.

mod account;
mod deletion;
mod entitlement;
mod export;
mod export_archive;
mod handlers;
mod preferences;
mod queries;

use utoipa_axum::{router::OpenApiRouter, routes};

use crate::state::AppState;
pub use account::{
    Account, find_or_create_account, load_account, lock_account, lock_account_exclusively,
};
pub use deletion::start_workers;
pub use entitlement::{BillingSettings, ReceiptVerifier};
pub use export_archive::ExportArchive;
pub use preferences::{Preferences, ReplyLanguagePreference};
pub use queries::{clear_default_voice, find_language, lock_account_if_exists};

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(
            handlers::get_account,
            preferences::update_preferences,
            deletion::delete_account
        ))
        .routes(routes!(entitlement::submit_entitlement))
        .routes(routes!(export::export_account))
        .routes(routes!(handlers::list_ledger_entries))
}
