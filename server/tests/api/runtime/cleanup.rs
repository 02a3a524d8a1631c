use serde_json::json;
use sqlx::{AssertSqlSafe, PgPool};

use crate::support::{Plan, start_test_server, wait_until};

const EXPIRING_TABLES: [&str; 5] = [
    "passkey_challenges",
    "rate_limit_counters",
    "sessions",
    "sign_in_codes",
    "team_invites",
];

#[sqlx::test]
async fn deletes_expired_credentials_counters_and_invites(pool: PgPool) {
    let mut server = start_test_server(pool.clone()).await;
    let client = server.sign_in_user(Plan::Business).await;
    client.create_invite("omar@example.com").await;
    client
        .post(
            "/auth/code",
            json!({ "email": client.email, "language": "en" }),
        )
        .await;
    client.post("/auth/passkey/options", json!({})).await;
    for table in EXPIRING_TABLES {
        let query = sqlx::query(AssertSqlSafe(format!(
            "UPDATE {table} SET expires_at = now()"
        )));
        assert_ne!(
            query.execute(&pool).await.unwrap().rows_affected(),
            0,
            "{table}"
        );
    }

    server.restart().await;

    for table in EXPIRING_TABLES {
        wait_until(&format!("{table} is empty"), async || {
            let query = sqlx::query(AssertSqlSafe(format!("SELECT FROM {table}")));
            query
                .fetch_all(&pool)
                .await
                .unwrap()
                .is_empty()
                .then_some(())
        })
        .await;
    }
}
