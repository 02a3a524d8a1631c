use reqwest::StatusCode;
use serde_json::json;
use sqlx::PgPool;

use super::{start_test_chat, start_test_chat_with};
use crate::{provider_mock::*, support::*};

const GUARD_PROTOCOL: [(&str, Option<&str>); 1] = [("MODERATION_PROTOCOL", Some("guard"))];

#[sqlx::test]
async fn blocks_and_refunds_flagged_prompt(pool: PgPool) {
    let (server, chat) = start_test_chat(pool).await;
    server.providers.flag_text("forbidden");

    chat.send_message("A forbidden question")
        .await
        .assert_end("blocked", "", 50);
}

#[sqlx::test]
async fn requests_reply_during_prompt_check_but_forwards_nothing_before_verdict(pool: PgPool) {
    let (server, chat) = start_test_chat(pool).await;
    let gate = Gate::default();
    server
        .providers
        .enqueue_response(&MODERATION, MockResponse::verdict(true).hold_until(&gate));

    let stream = chat.start_reply("Question").await;
    server.providers.wait_for_requests(&CHAT_STREAM, 1).await;
    let resumed_stream = chat.resume_reply(&stream.events).await;
    gate.open();

    assert!(stream.read_to_end().await.deltas.is_empty());
    assert!(resumed_stream.read_to_end().await.deltas.is_empty());
}

#[sqlx::test]
async fn withdraws_flagged_reply(pool: PgPool) {
    let (server, chat) = start_test_chat(pool).await;
    server.providers.flag_text("second");
    let (stream, gate) = chat.start_paused_reply(&server).await;

    gate.open();

    stream.read_to_end().await.assert_end("blocked", "", 50);
}

#[sqlx::test]
async fn fails_when_prompt_check_gives_no_verdict(pool: PgPool) {
    let (server, chat) = start_test_chat(pool).await;

    for response in [
        MockResponse::error(StatusCode::INTERNAL_SERVER_ERROR, "out of memory"),
        MockResponse::json(json!({ "results": [] })),
        MockResponse::json(json!({ "results": [{}] })),
        MockResponse::bytes("text/html", "<html>"),
    ] {
        server.providers.enqueue_response(&MODERATION, response);
        chat.send_message("Question")
            .await
            .assert_end("failed", "", 50);
    }
}

#[sqlx::test]
async fn fails_when_prompt_check_times_out(pool: PgPool) {
    let (server, chat) =
        start_test_chat_with(pool, &[("PROVIDER_TIMEOUT_SECONDS", Some("1"))]).await;
    server.providers.enqueue_response(
        &MODERATION,
        MockResponse::verdict(false).hold_until(&Gate::default()),
    );

    chat.send_message("Question")
        .await
        .assert_end("failed", "", 50);
}

#[sqlx::test]
async fn fails_when_reply_check_fails(pool: PgPool) {
    let (server, chat) = start_test_chat(pool).await;
    let error = MockResponse::error(StatusCode::INTERNAL_SERVER_ERROR, "out of memory");
    server
        .providers
        .enqueue_response(&MODERATION, MockResponse::verdict(false));
    server.providers.enqueue_response(&MODERATION, error);

    chat.send_message("Question")
        .await
        .assert_end("failed", "", 50);
}

#[sqlx::test]
async fn limits_user_after_20_blocked_requests(pool: PgPool) {
    let (server, chat) = start_test_chat(pool).await;
    server.providers.flag_text("forbidden");
    for _ in 0..20 {
        chat.send_message("forbidden").await;
    }

    let response = send_request(chat.build_send_request("Question")).await;

    response.assert_error(StatusCode::TOO_MANY_REQUESTS, "rate_limited");
}

#[sqlx::test]
async fn sends_guard_model_each_text_as_single_user_message(pool: PgPool) {
    let (server, chat) = start_test_chat_with(pool, &GUARD_PROTOCOL).await;

    chat.send_message("Question")
        .await
        .assert_end("done", DEFAULT_REPLY, 49);

    let requests = server.providers.get_requests(&GUARD_COMPLETION);
    for (request, text) in requests.iter().zip(["Question", DEFAULT_REPLY]) {
        assert_eq!(
            request.json["messages"],
            json!([{ "role": "user", "content": text }])
        );
    }
}

#[sqlx::test]
async fn blocks_prompt_that_guard_model_flags(pool: PgPool) {
    let (server, chat) = start_test_chat_with(pool, &GUARD_PROTOCOL).await;
    let verdict = MockResponse::completion("Safety: Unsafe\nCategories: Violent");
    server
        .providers
        .enqueue_response(&GUARD_COMPLETION, verdict);

    chat.send_message("Question")
        .await
        .assert_end("blocked", "", 50);
}

#[sqlx::test]
async fn fails_when_guard_output_is_not_a_verdict(pool: PgPool) {
    let (server, chat) = start_test_chat_with(pool, &GUARD_PROTOCOL).await;
    server
        .providers
        .enqueue_response(&GUARD_COMPLETION, MockResponse::completion("safe, I think"));

    chat.send_message("Question")
        .await
        .assert_end("failed", "", 50);
}
