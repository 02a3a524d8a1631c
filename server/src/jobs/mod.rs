//! Durable jobs, leased from PostgreSQL.

#[derive(Default)]
pub struct JobQueue {}
