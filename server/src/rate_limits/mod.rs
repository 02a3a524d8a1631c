//! Usage counters that all replicas share.

pub fn start_workers(_state: &crate::state::AppState) {}
