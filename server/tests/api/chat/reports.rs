use reqwest::StatusCode;
use sqlx::PgPool;

use super::{TestChat, start_test_chat};
use crate::support::*;

async fn start_chat_with_reported_reply(pool: PgPool) -> (TestServer, TestChat) {
    let (server, chat) = start_test_chat(pool).await;
    server.enqueue_reply("Offensive answer");
    let reply = chat.send_message("Question").await;
    chat.report_reply(&reply).await;
    (server, chat)
}

#[sqlx::test]
async fn removes_reported_reply_from_messages(pool: PgPool) {
    let (_server, chat) = start_chat_with_reported_reply(pool).await;

    assert_eq!(chat.list_message_fields("text").await, ["Question"]);
}

#[sqlx::test]
async fn removes_reported_reply_from_preview(pool: PgPool) {
    let (_server, chat) = start_chat_with_reported_reply(pool).await;

    assert_eq!(chat.list_conversation_fields("preview").await, ["Question"]);
}

#[sqlx::test]
async fn removes_reported_reply_from_search(pool: PgPool) {
    let (_server, chat) = start_chat_with_reported_reply(pool).await;

    assert_eq!(chat.count_search_results("offensive").await, 0);
}

#[sqlx::test]
async fn removes_reported_turn_from_context(pool: PgPool) {
    let (server, chat) = start_chat_with_reported_reply(pool).await;

    chat.send_message("Next").await;

    assert_eq!(server.get_last_chat_context(), ["Next"]);
}

#[sqlx::test]
async fn does_not_resume_reported_reply(pool: PgPool) {
    let (_server, chat) = start_test_chat(pool).await;
    let reply = chat.send_message("Question").await;
    chat.report_reply(&reply).await;

    let response = chat.client.get(&reply.build_reply_path("stream")).await;

    response.assert_error(StatusCode::NOT_FOUND, "not_found");
}

#[sqlx::test]
async fn keeps_reply_hidden_when_report_is_actioned(pool: PgPool) {
    let (server, chat) = start_chat_with_reported_reply(pool).await;

    server
        .execute_sql("UPDATE reports SET status = 'actioned'")
        .await;

    assert_eq!(chat.list_message_fields("text").await, ["Question"]);
}

#[sqlx::test]
async fn restores_reply_when_report_is_dismissed(pool: PgPool) {
    let (server, chat) = start_chat_with_reported_reply(pool).await;

    server
        .execute_sql("UPDATE reports SET status = 'dismissed'")
        .await;

    assert_eq!(
        chat.list_message_fields("text").await,
        ["Question", "Offensive answer"]
    );
}
