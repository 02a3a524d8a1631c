//! Sheds new requests, and not accepted work, when PostgreSQL cannot keep up.

use sqlx::{PgPool, Postgres, pool::PoolConnection};
use tokio::{sync::Semaphore, time::timeout};

/// Where a request waits for its first connection.
///
/// The pool serves its waiters in order, so a backlog of requests there would also time out the
/// heartbeats and final writes of charged work. Only as many requests as the pool has connections
/// wait in the pool; the others wait here.
pub struct RequestQueue {
    pool: PgPool,
    permits: Semaphore,
}

impl RequestQueue {
    pub fn new(pool: PgPool) -> Self {
        let permits = Semaphore::new(pool.options().get_max_connections() as usize);
        Self { pool, permits }
    }

    /// The pool's acquire timeout covers both waits.
    pub async fn acquire_connection(&self) -> sqlx::Result<PoolConnection<Postgres>> {
        let acquisition = async {
            let _permit = self.permits.acquire().await;
            self.pool.acquire().await
        };
        timeout(self.pool.options().get_acquire_timeout(), acquisition)
            .await
            .unwrap_or(Err(sqlx::Error::PoolTimedOut))
    }
}
