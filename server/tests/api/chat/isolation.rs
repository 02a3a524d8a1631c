use reqwest::{Method, StatusCode};
use serde_json::json;
use sqlx::PgPool;

use super::start_test_chat;
use crate::support::*;

#[sqlx::test]
async fn hides_every_chat_route_from_another_user(pool: PgPool) {
    let (server, chat) = start_test_chat(pool).await;
    let reply = chat.send_message("Question").await;
    let other_client = server.sign_in_user(Plan::Free).await;

    for (method, path) in [
        (Method::GET, chat.path.clone()),
        (Method::PATCH, chat.path.clone()),
        (Method::DELETE, chat.path.clone()),
        (Method::GET, chat.build_messages_path()),
        (Method::POST, chat.build_messages_path()),
        (Method::GET, reply.build_reply_path("stream")),
        (Method::POST, reply.build_reply_path("stop")),
        (Method::POST, reply.build_reply_path("regenerate")),
        (Method::POST, reply.build_edit_path()),
    ] {
        let request = other_client
            .build_request(method, &path)
            .json(&json!({ "text": "Hello" }));
        send_request(request)
            .await
            .assert_error(StatusCode::NOT_FOUND, "not_found");
    }
}

#[sqlx::test]
async fn refuses_conversation_id_of_another_user(pool: PgPool) {
    let (server, chat) = start_test_chat(pool).await;
    let body = json!({ "id": chat.get_conversation().await["id"] });
    let other_client = server.sign_in_user(Plan::Free).await;

    let response = other_client.post("/conversations", body).await;

    response.assert_error(StatusCode::NOT_FOUND, "not_found");
}

#[sqlx::test]
async fn lists_and_searches_only_own_conversations(pool: PgPool) {
    let (server, chat) = start_test_chat(pool).await;
    chat.send_message("Question").await;

    let other_chat = server.sign_in_user(Plan::Free).await.create_chat().await;

    assert!(other_chat.list_conversation_fields("id").await.is_empty());
    assert_eq!(other_chat.count_search_results("Question").await, 0);
}
