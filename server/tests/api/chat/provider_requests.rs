use reqwest::StatusCode;
use serde_json::json;
use sqlx::PgPool;

use super::{start_test_chat, start_test_chat_with};
use crate::provider_mock::*;

fn build_overload_response() -> MockResponse {
    MockResponse::error(StatusCode::TOO_MANY_REQUESTS, "queue is full")
        .with_header("retry-after", "0")
}

#[sqlx::test]
async fn sends_configured_api_key(pool: PgPool) {
    let (server, chat) = start_test_chat_with(pool, &[("CHAT_API_KEY", Some("test-key"))]).await;

    chat.send_message("Question").await;

    assert_eq!(
        server.get_last_chat_request().headers["authorization"],
        "Bearer test-key"
    );
}

#[sqlx::test]
async fn merges_extra_body_into_request(pool: PgPool) {
    let extra_body = r#"{"reasoning_effort":"none","max_completion_tokens":null}"#;
    let (server, chat) = start_test_chat_with(pool, &[("CHAT_EXTRA_BODY", Some(extra_body))]).await;

    chat.send_message("Question").await;

    let body = server.get_last_chat_request().json;
    assert_eq!(body["model"], "chat-model");
    assert_eq!(body["reasoning_effort"], "none");
    assert_eq!(body.get("max_completion_tokens"), None);
}

#[sqlx::test]
async fn retries_transient_error_for_one_charge(pool: PgPool) {
    let (server, chat) = start_test_chat(pool).await;
    server
        .providers
        .enqueue_response(&CHAT_STREAM, build_overload_response());

    chat.send_message("Question")
        .await
        .assert_end("done", DEFAULT_REPLY, 49);
}

#[sqlx::test]
async fn retries_at_most_twice(pool: PgPool) {
    let (server, chat) = start_test_chat(pool).await;
    server
        .providers
        .set_responder(&CHAT_STREAM, |_| build_overload_response());

    chat.send_message("Question").await;

    assert_eq!(server.count_chat_requests(), 3);
}

#[sqlx::test]
async fn does_not_retry_internal_server_error(pool: PgPool) {
    let (server, chat) = start_test_chat(pool).await;
    server.enqueue_reply_failure();

    chat.send_message("Question").await;

    assert_eq!(server.count_chat_requests(), 1);
}

#[sqlx::test]
async fn does_not_retry_when_provider_forbids_it(pool: PgPool) {
    let (server, chat) = start_test_chat(pool).await;
    let response = build_overload_response().with_header("x-should-retry", "false");
    server.providers.enqueue_response(&CHAT_STREAM, response);

    chat.send_message("Question").await;

    assert_eq!(server.count_chat_requests(), 1);
}

#[sqlx::test]
async fn does_not_follow_redirect(pool: PgPool) {
    let (server, chat) = start_test_chat(pool).await;
    let location = format!(
        "{}/chat/completions",
        server.providers.get_base_url("vision")
    );
    let redirect = MockResponse::error(StatusCode::TEMPORARY_REDIRECT, "moved")
        .with_header("location", &location);
    server.providers.enqueue_response(&CHAT_STREAM, redirect);

    chat.send_message("Question")
        .await
        .assert_end("failed", "", 50);
}

#[sqlx::test]
async fn includes_custom_instructions_in_system_prompt(pool: PgPool) {
    let (server, chat) = start_test_chat(pool).await;
    chat.update_preferences(json!({ "customInstructions": "I teach class 5." }))
        .await;

    chat.send_message("Question").await;

    assert!(
        server
            .get_last_chat_request()
            .get_system_prompt()
            .contains("I teach class 5.")
    );
}

#[sqlx::test]
async fn asks_for_formulas_in_plain_unicode(pool: PgPool) {
    let (server, chat) = start_test_chat(pool).await;

    chat.send_message("Question").await;

    assert!(
        server
            .get_last_chat_request()
            .get_system_prompt()
            .contains("formulas in plain Unicode")
    );
}
