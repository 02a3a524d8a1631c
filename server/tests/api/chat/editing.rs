use reqwest::StatusCode;
use serde_json::json;
use sqlx::PgPool;

use super::{read_reply, start_test_chat};
use crate::provider_mock::*;

#[sqlx::test]
async fn replaces_last_turn_for_another_credit(pool: PgPool) {
    let (server, chat) = start_test_chat(pool).await;
    let original = chat.send_message("Question").await;
    server.enqueue_reply("New reply");

    chat.edit_prompt(&original, "Edited")
        .await
        .assert_end("done", "New reply", 48);

    assert_eq!(
        chat.list_message_fields("text").await,
        ["Edited", "New reply"]
    );
}

#[sqlx::test]
async fn sends_edited_text_without_original_turn(pool: PgPool) {
    let (server, chat) = start_test_chat(pool).await;
    chat.send_message("One").await;
    let original = chat.send_message("Two").await;

    chat.edit_prompt(&original, "Edited").await;

    assert_eq!(
        server.get_last_chat_context(),
        ["One", DEFAULT_REPLY, "Edited"]
    );
}

#[sqlx::test]
async fn keeps_both_prompts_when_reply_fails(pool: PgPool) {
    let (server, chat) = start_test_chat(pool).await;
    let original = chat.send_message("Question").await;
    server.enqueue_reply_failure();

    chat.edit_prompt(&original, "Edited").await;

    assert_eq!(
        chat.list_message_fields("text").await,
        ["Question", DEFAULT_REPLY, "Edited", ""]
    );
}

#[sqlx::test]
async fn replaces_original_turn_when_failed_edit_is_retried(pool: PgPool) {
    let (server, chat) = start_test_chat(pool).await;
    let original = chat.send_message("Question").await;
    server.enqueue_reply_failure();
    let failed_edit = chat.edit_prompt(&original, "Edited").await;

    chat.regenerate_reply(&failed_edit).await;

    assert_eq!(
        chat.list_message_fields("text").await,
        ["Edited", DEFAULT_REPLY]
    );
}

#[sqlx::test]
async fn charges_repeated_edit_once(pool: PgPool) {
    let (_server, chat) = start_test_chat(pool).await;
    let path = chat.send_message("Question").await.build_edit_path();

    for _ in 0..2 {
        let request = chat.build_post_request(&path, json!({ "text": "Edited" }));
        read_reply(request.header("Idempotency-Key", "key-1"))
            .await
            .assert_end("done", DEFAULT_REPLY, 48);
    }
}

#[sqlx::test]
async fn returns_original_reply_when_edit_is_repeated_after_later_turn(pool: PgPool) {
    let (_server, chat) = start_test_chat(pool).await;
    let path = chat.send_message("One").await.build_edit_path();
    let send_edit = || {
        let request = chat.build_post_request(&path, json!({ "text": "Edited" }));
        read_reply(request.header("Idempotency-Key", "key-1"))
    };
    let original = send_edit().await;
    chat.send_message("Two").await;

    let repetition = send_edit().await;

    assert_eq!(repetition.get_reply_id(), original.get_reply_id());
}

#[sqlx::test]
async fn refuses_message_before_last_turn(pool: PgPool) {
    let (_server, chat) = start_test_chat(pool).await;
    let first_reply = chat.send_message("One").await;
    chat.send_message("Two").await;

    let response = chat
        .client
        .post(&first_reply.build_edit_path(), json!({ "text": "Edited" }))
        .await;

    response.assert_error(StatusCode::UNPROCESSABLE_ENTITY, "validation_failed");
}

#[sqlx::test]
async fn refuses_assistant_message(pool: PgPool) {
    let (_server, chat) = start_test_chat(pool).await;
    let reply = chat.send_message("Question").await;

    let response = chat
        .client
        .post(&reply.build_reply_path("edit"), json!({ "text": "Edited" }))
        .await;

    response.assert_error(StatusCode::NOT_FOUND, "not_found");
}
