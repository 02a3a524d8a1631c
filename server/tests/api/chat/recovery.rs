use futures::future::join_all;
use khayal_server::chat::fail_abandoned_replies;
use sqlx::PgPool;

use super::start_test_chat;
use crate::support::*;

/// Puts a finished reply's row into the state that a killed process leaves.
const ABANDON_REPLY: &str = "UPDATE messages
    SET status = 'streaming', heartbeat_at = now() - interval '41 seconds'
    WHERE role = 'assistant'";

/// Makes every update of a message fail. The sequence counts the attempts despite the rollbacks.
async fn start_write_outage(pool: &PgPool) {
    sqlx::raw_sql(
        "CREATE SEQUENCE failed_write_count;
         ALTER TABLE messages ADD CONSTRAINT outage
             CHECK (nextval('failed_write_count') < 0) NOT VALID",
    )
    .execute(pool)
    .await
    .unwrap();
}

async fn end_write_outage_after_failure(server: &TestServer) {
    wait_until("a write has failed", async || {
        let query = sqlx::query("SELECT FROM failed_write_count WHERE is_called");
        query.fetch_optional(&server.pool).await.unwrap()
    })
    .await;
    server
        .execute_sql("ALTER TABLE messages DROP CONSTRAINT outage")
        .await;
}

#[sqlx::test]
async fn periodic_sweep_fails_and_refunds_abandoned_reply(pool: PgPool) {
    let (server, chat) = start_test_chat(pool).await;
    let reply = chat.send_message("Question").await;
    server.execute_sql(ABANDON_REPLY).await;

    let resumed = chat.resume_reply(&reply).await.read_to_end().await;

    resumed.assert_end("failed", "", 50);
    assert_eq!(resumed.end["message"]["errorCode"], "interrupted");
    assert_eq!(resumed.start["userMessage"]["text"], "Question");
}

#[sqlx::test]
async fn simultaneous_sweeps_refund_once(pool: PgPool) {
    let (server, chat) = start_test_chat(pool).await;
    chat.send_message("Question").await;
    server.execute_sql(ABANDON_REPLY).await;

    let results = join_all((0..4).map(|_| fail_abandoned_replies(&server.pool))).await;

    assert!(results.iter().all(Result::is_ok), "{results:?}");
    assert_eq!(chat.client.get_credit_balance().await, 50);
}

#[sqlx::test]
async fn sweep_ignores_reply_with_recent_heartbeat(pool: PgPool) {
    let (server, chat) = start_test_chat(pool).await;
    let (stream, gate) = chat.start_paused_reply(&server).await;

    fail_abandoned_replies(&server.pool).await.unwrap();
    gate.open();

    stream
        .read_to_end()
        .await
        .assert_end("done", "First second", 49);
}

#[sqlx::test]
async fn discards_result_of_reply_that_has_already_failed(pool: PgPool) {
    let (server, chat) = start_test_chat(pool).await;
    let (stream, gate) = chat.start_paused_reply(&server).await;
    server
        .execute_sql("UPDATE messages SET status = 'failed', text = '' WHERE role = 'assistant'")
        .await;

    gate.open();
    stream.read_to_end().await;

    assert_eq!(chat.list_message_fields("status").await, ["done", "failed"]);
}

#[sqlx::test]
async fn continues_after_failed_heartbeat(pool: PgPool) {
    let (server, chat) = start_test_chat(pool).await;
    let (stream, gate) = chat.start_paused_reply(&server).await;

    start_write_outage(&server.pool).await;
    end_write_outage_after_failure(&server).await;
    gate.open();

    stream
        .read_to_end()
        .await
        .assert_end("done", "First second", 49);
}

#[sqlx::test]
async fn stores_reply_that_finishes_during_database_outage(pool: PgPool) {
    let (server, chat) = start_test_chat(pool).await;
    let (stream, gate) = chat.start_paused_reply(&server).await;

    start_write_outage(&server.pool).await;
    gate.open();
    end_write_outage_after_failure(&server).await;

    stream
        .read_to_end()
        .await
        .assert_end("done", "First second", 49);
}

#[sqlx::test]
async fn shutdown_waits_for_reply_of_disconnected_client(pool: PgPool) {
    let (mut server, chat) = start_test_chat(pool).await;
    let (stream, gate) = chat.start_paused_reply(&server).await;
    stream.disconnect();

    server.state.shutdown.cancel();
    wait_until("the listener has stopped", async || {
        server.state.tasks.is_closed().then_some(())
    })
    .await;
    gate.open();
    server.stop().await;

    let query = sqlx::query_scalar("SELECT text FROM messages WHERE status = 'done' ORDER BY role");
    let texts: Vec<String> = query.fetch_all(&server.pool).await.unwrap();
    assert_eq!(texts, ["Question", "First second"]);
}
