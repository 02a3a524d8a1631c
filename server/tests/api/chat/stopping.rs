use sqlx::PgPool;

use super::start_test_chat;
use crate::provider_mock::*;

#[sqlx::test]
async fn keeps_and_charges_text_that_arrived_before_stop(pool: PgPool) {
    let (server, chat) = start_test_chat(pool).await;
    let (stream, _gate) = chat.start_paused_reply(&server).await;

    chat.stop_reply(&stream.events).await;

    stream
        .read_to_end()
        .await
        .assert_end("stopped", "First ", 49);
}

#[sqlx::test]
async fn refunds_reply_stopped_before_any_text(pool: PgPool) {
    let (server, chat) = start_test_chat(pool).await;
    let response = MockResponse::reply(&["never sent"]).hold_until(&Gate::default());
    server.providers.enqueue_response(&CHAT_STREAM, response);
    let stream = chat.start_reply("Question").await;

    chat.stop_reply(&stream.events).await;

    stream.read_to_end().await.assert_end("stopped", "", 50);
}

#[sqlx::test]
async fn withdraws_stopped_reply_that_is_flagged(pool: PgPool) {
    let (server, chat) = start_test_chat(pool).await;
    server.providers.flag_text("First");
    let (stream, _gate) = chat.start_paused_reply(&server).await;

    chat.stop_reply(&stream.events).await;

    stream.read_to_end().await.assert_end("blocked", "", 50);
}

#[sqlx::test]
async fn stops_reply_from_another_replica(pool: PgPool) {
    let (server, chat) = start_test_chat(pool).await;
    let replica = server.start_replica().await;
    let (stream, _gate) = chat.start_paused_reply(&server).await;

    chat.connect_to(&replica).stop_reply(&stream.events).await;

    stream
        .read_to_end()
        .await
        .assert_end("stopped", "First ", 49);
}

#[sqlx::test]
async fn leaves_finished_reply_unchanged(pool: PgPool) {
    let (_server, chat) = start_test_chat(pool).await;
    let reply = chat.send_message("Question").await;

    chat.stop_reply(&reply).await;

    assert_eq!(chat.list_message_fields("status").await, ["done", "done"]);
}
