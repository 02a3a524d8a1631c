use reqwest::StatusCode;
use serde_json::json;
use sqlx::PgPool;

use super::{TestChat, start_test_chat};
use crate::support::*;

async fn create_titled_chat(client: &TestClient, title: &str) -> TestChat {
    let chat = client.create_chat().await;
    chat.update_conversation(json!({ "title": title })).await;
    chat.send_message("Question").await;
    chat
}

#[sqlx::test]
async fn does_not_list_empty_conversation(pool: PgPool) {
    let (_server, chat) = start_test_chat(pool).await;

    let page = chat.client.get_json("/conversations").await;

    assert_eq!(page, json!({ "items": [], "nextCursor": null }));
}

#[sqlx::test]
async fn returns_existing_conversation_for_repeated_id(pool: PgPool) {
    let (_server, chat) = start_test_chat(pool).await;
    chat.update_conversation(json!({ "title": "Budget" })).await;
    let existing = chat.get_conversation().await;

    let response = chat
        .client
        .post("/conversations", json!({ "id": existing["id"] }))
        .await;

    assert_eq!(response.assert_success().parse_json(), existing);
}

#[sqlx::test]
async fn lists_most_recently_used_first(pool: PgPool) {
    let (_server, chat) = start_test_chat(pool).await;
    let oldest_chat = create_titled_chat(&chat.client, "A").await;
    create_titled_chat(&chat.client, "B").await;
    create_titled_chat(&chat.client, "C").await;

    oldest_chat.send_message("Follow-up").await;

    assert_eq!(
        chat.list_conversation_fields("title").await,
        ["A", "C", "B"]
    );
}

#[sqlx::test]
async fn lists_pinned_conversations_first_across_pages(pool: PgPool) {
    let (_server, chat) = start_test_chat(pool).await;

    for (title, is_pinned) in [
        ("A", true),
        ("B", false),
        ("C", true),
        ("D", true),
        ("E", false),
    ] {
        let titled_chat = create_titled_chat(&chat.client, title).await;
        titled_chat
            .update_conversation(json!({ "isPinned": is_pinned }))
            .await;
    }

    assert_eq!(
        chat.list_conversation_fields("title").await,
        ["D", "C", "A", "E", "B"]
    );
}

#[sqlx::test]
async fn previews_last_reply_as_plain_text(pool: PgPool) {
    let (server, chat) = start_test_chat(pool).await;
    server.enqueue_reply("## Budget\nTry the **50/30/20** rule.");

    chat.send_message("Question").await;

    assert_eq!(
        chat.list_conversation_fields("preview").await,
        ["Budget Try the 50/30/20 rule."]
    );
}

#[sqlx::test]
async fn previews_prompt_when_reply_failed(pool: PgPool) {
    let (server, chat) = start_test_chat(pool).await;
    server.enqueue_reply_failure();

    chat.send_message("Question").await;

    assert_eq!(chat.list_conversation_fields("preview").await, ["Question"]);
}

#[sqlx::test]
async fn renames_without_changing_pin(pool: PgPool) {
    let (_server, chat) = start_test_chat(pool).await;
    chat.update_conversation(json!({ "isPinned": true })).await;

    chat.update_conversation(json!({ "title": " گھر کا بجٹ " }))
        .await;

    let conversation = chat.get_conversation().await;
    assert_eq!(conversation["title"], "گھر کا بجٹ");
    assert_eq!(conversation["isPinned"], true);
}

#[sqlx::test]
async fn refuses_blank_or_long_title(pool: PgPool) {
    let (_server, chat) = start_test_chat(pool).await;

    for title in [" ".to_owned(), "a".repeat(101)] {
        let response = chat
            .client
            .patch(&chat.path, json!({ "title": title }))
            .await;
        response.assert_error(StatusCode::UNPROCESSABLE_ENTITY, "validation_failed");
    }
}

#[sqlx::test]
async fn refuses_malformed_cursor(pool: PgPool) {
    let (_server, chat) = start_test_chat(pool).await;

    let response = chat.client.get("/conversations?cursor=abc").await;

    response.assert_error(StatusCode::UNPROCESSABLE_ENTITY, "validation_failed");
}

#[sqlx::test]
async fn deletes_conversation_with_its_messages(pool: PgPool) {
    let (_server, chat) = start_test_chat(pool).await;
    let reply = chat.send_message("Question").await;

    chat.client
        .delete(&chat.path)
        .await
        .assert_status(StatusCode::NO_CONTENT);

    for path in [
        &chat.path,
        &chat.build_messages_path(),
        &reply.build_reply_path("stream"),
    ] {
        chat.client
            .get(path)
            .await
            .assert_error(StatusCode::NOT_FOUND, "not_found");
    }
}
