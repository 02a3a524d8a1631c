use sqlx::PgPool;

use super::start_test_chat;
use crate::provider_mock::*;

#[sqlx::test]
async fn finishes_reply_after_disconnect_for_one_charge(pool: PgPool) {
    let (server, chat) = start_test_chat(pool).await;
    let (stream, gate) = chat.start_paused_reply(&server).await;

    stream.disconnect();
    gate.open();

    chat.wait_for_message_fields("status", &["done", "done"])
        .await;
    assert_eq!(
        chat.list_message_fields("text").await,
        ["Question", "First second"]
    );
    assert_eq!(chat.client.get_credit_balance().await, 49);
}

#[sqlx::test]
async fn generates_reply_when_client_disconnects_during_charge(pool: PgPool) {
    let (server, chat) = start_test_chat(pool).await;
    let balance_lock = server.lock_rows("SELECT FROM balances FOR UPDATE").await;

    tokio::select! {
    _ = chat.start_reply("Question") => panic!("the reply started without its charge"),
    () = server.wait_for_blocked_statements(1) => {}
    }
    // The server handles the reset of the dropped request before this one on the same connection.
    chat.get_conversation().await;
    balance_lock.commit().await.unwrap();

    chat.wait_for_message_fields("text", &["Question", DEFAULT_REPLY])
        .await;
    assert_eq!(chat.client.get_credit_balance().await, 49);
}

#[sqlx::test]
async fn resumes_running_reply_without_losing_or_repeating_text(pool: PgPool) {
    let (server, chat) = start_test_chat(pool).await;
    let (stream, gate) = chat.start_paused_reply(&server).await;

    let mut resumed = chat.resume_reply(&stream.disconnect()).await;
    resumed.read_until("delta").await;
    gate.open();

    assert_eq!(resumed.read_to_end().await.deltas, ["First ", "second"]);
}

#[sqlx::test]
async fn resumes_running_reply_from_another_replica(pool: PgPool) {
    let (server, chat) = start_test_chat(pool).await;
    let replica = server.start_replica().await;
    let (stream, gate) = chat.start_paused_reply(&server).await;

    let mut resumed = chat
        .connect_to(&replica)
        .resume_reply(&stream.disconnect())
        .await;
    resumed.read_until("delta").await;
    gate.open();

    let reply = resumed.read_to_end().await;
    assert_eq!(reply.deltas, ["First ", "second"]);
    reply.assert_end("done", "First second", 49);
}

#[sqlx::test]
async fn replays_finished_reply_as_one_delta(pool: PgPool) {
    let (_server, chat) = start_test_chat(pool).await;
    let original = chat.send_message("Question").await;

    let resumed = chat.resume_reply(&original).await.read_to_end().await;

    assert_eq!(resumed.start["assistantMessage"]["text"], "");
    assert_eq!(resumed.deltas, [DEFAULT_REPLY]);
    assert_eq!(resumed.end, original.end);
}
