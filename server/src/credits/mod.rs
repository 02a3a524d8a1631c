//! Balances and the credit ledger.

pub fn start_workers(_state: &crate::state::AppState) {}
