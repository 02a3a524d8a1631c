//! Balances and the credit ledger. No other module changes a balance.
//!
//! An ended period is renewed by the first read or charge that finds it, so no scheduler is
//! involved.

mod charges;
mod idempotency;
mod ledger;
mod periods;
mod receipts;

pub use charges::{
    Charge, ChargeArgument, ChargeOutcome, ChargeReason, charge_credits, refund_charge,
    resolve_unapplied_charge,
};
pub use idempotency::{IdempotencyKey, PaidRequest, find_repeated_request};
pub use ledger::{LedgerEntry, list_ledger_entries, sum_team_usage};
pub use periods::{
    Balance, create_balance, find_balance, get_credit_balance, get_plan, lock_balance,
};
pub use receipts::{Receipt, Redemption, find_next_plan, redeem_receipt};
