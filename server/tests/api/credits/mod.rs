mod charges;
mod history;
mod ledger_property;
mod periods;
mod plan_changes;
mod receipts;

use serde_json::Value;

use crate::support::TestClient;

impl TestClient {
    /// Returns the first page of the credit history.
    async fn list_ledger_entries(&self) -> Vec<Value> {
        self.get_json("/account/ledger").await["items"]
            .as_array()
            .unwrap()
            .clone()
    }

    async fn list_ledger_deltas(&self) -> Vec<i64> {
        let entries = self.list_ledger_entries().await;
        entries
            .iter()
            .map(|entry| entry["delta"].as_i64().unwrap())
            .collect()
    }
}
