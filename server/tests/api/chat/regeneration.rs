use reqwest::StatusCode;
use serde_json::json;
use sqlx::PgPool;

use super::{read_reply, start_test_chat};
use crate::provider_mock::*;

#[sqlx::test]
async fn replaces_reply_for_another_credit(pool: PgPool) {
    let (server, chat) = start_test_chat(pool).await;
    let original = chat.send_message("Question").await;
    server.enqueue_reply("Better reply");

    chat.regenerate_reply(&original)
        .await
        .assert_end("done", "Better reply", 48);

    assert_eq!(
        chat.list_message_fields("text").await,
        ["Question", "Better reply"]
    );
}

#[sqlx::test]
async fn uses_only_context_before_reply(pool: PgPool) {
    let (server, chat) = start_test_chat(pool).await;
    chat.send_message("One").await;
    let second_reply = chat.send_message("Two").await;
    chat.send_message("Three").await;

    chat.regenerate_reply(&second_reply).await;

    assert_eq!(
        server.get_last_chat_context(),
        ["One", DEFAULT_REPLY, "Two"]
    );
}

#[sqlx::test]
async fn keeps_later_turns(pool: PgPool) {
    let (server, chat) = start_test_chat(pool).await;
    let first_reply = chat.send_message("One").await;
    chat.send_message("Two").await;
    server.enqueue_reply("Better reply");

    chat.regenerate_reply(&first_reply).await;

    assert_eq!(
        chat.list_message_fields("text").await,
        ["One", "Better reply", "Two", DEFAULT_REPLY]
    );
}

#[sqlx::test]
async fn keeps_original_reply_when_regeneration_fails(pool: PgPool) {
    let (server, chat) = start_test_chat(pool).await;
    let original = chat.send_message("Question").await;
    server.enqueue_reply_failure();

    chat.regenerate_reply(&original)
        .await
        .assert_end("failed", "", 49);

    assert_eq!(
        chat.list_message_fields("text").await,
        ["Question", DEFAULT_REPLY, ""]
    );
}

#[sqlx::test]
async fn retries_failed_reply(pool: PgPool) {
    let (server, chat) = start_test_chat(pool).await;
    server.enqueue_reply_failure();
    let failed_reply = chat.send_message("Question").await;

    chat.regenerate_reply(&failed_reply)
        .await
        .assert_end("done", DEFAULT_REPLY, 49);

    assert_eq!(
        chat.list_message_fields("text").await,
        ["Question", DEFAULT_REPLY]
    );
}

#[sqlx::test]
async fn lists_one_failed_reply_after_repeated_failures(pool: PgPool) {
    let (server, chat) = start_test_chat(pool).await;
    server.enqueue_reply_failure();
    server.enqueue_reply_failure();
    let failed_reply = chat.send_message("Question").await;

    chat.regenerate_reply(&failed_reply).await;

    assert_eq!(chat.list_message_fields("status").await, ["done", "failed"]);
}

#[sqlx::test]
async fn keeps_newer_reply_when_older_one_finishes_last(pool: PgPool) {
    let (server, chat) = start_test_chat(pool).await;
    let (older_stream, gate) = chat.start_paused_reply(&server).await;
    chat.regenerate_reply(&older_stream.events).await;

    gate.open();
    older_stream.read_to_end().await;

    assert_eq!(
        chat.list_message_fields("text").await,
        ["Question", DEFAULT_REPLY]
    );
}

#[sqlx::test]
async fn charges_repeated_regeneration_once(pool: PgPool) {
    let (_server, chat) = start_test_chat(pool).await;
    let path = chat
        .send_message("Question")
        .await
        .build_reply_path("regenerate");

    for _ in 0..2 {
        let request = chat
            .build_post_request(&path, json!({}))
            .header("Idempotency-Key", "key-1");
        read_reply(request)
            .await
            .assert_end("done", DEFAULT_REPLY, 48);
    }
}

#[sqlx::test]
async fn refuses_superseded_reply(pool: PgPool) {
    let (_server, chat) = start_test_chat(pool).await;
    let original = chat.send_message("Question").await;
    chat.regenerate_reply(&original).await;

    let response = chat
        .client
        .post(&original.build_reply_path("regenerate"), json!({}))
        .await;

    response.assert_error(StatusCode::NOT_FOUND, "not_found");
}

#[sqlx::test]
async fn does_not_rewrite_superseded_reply(pool: PgPool) {
    let (server, chat) = start_test_chat(pool).await;
    let original = chat.send_message("Question").await;
    let regenerated = chat.regenerate_reply(&original).await;
    let get_row_version = async || -> String {
        let query = sqlx::query_scalar("SELECT xmin::text FROM messages WHERE id = $1::uuid");
        query
            .bind(original.get_reply_id())
            .fetch_one(&server.pool)
            .await
            .unwrap()
    };
    let row_version = get_row_version().await;

    chat.regenerate_reply(&regenerated).await;

    assert_eq!(get_row_version().await, row_version);
}
