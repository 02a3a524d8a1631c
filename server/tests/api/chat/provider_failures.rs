use serde_json::json;
use sqlx::PgPool;

use super::{ReplyEvents, start_test_chat, start_test_chat_with};
use crate::provider_mock::*;

async fn send_with_response(pool: PgPool, response: MockResponse) -> ReplyEvents {
    let (server, chat) = start_test_chat(pool).await;
    server.providers.enqueue_response(&CHAT_STREAM, response);
    chat.send_message("Question").await
}

/// The provider sends some text, then `last_part`.
async fn send_with_last_part(pool: PgPool, last_part: BodyPart) -> ReplyEvents {
    send_with_response(
        pool,
        MockResponse::stream([BodyPart::delta("Partial"), last_part]),
    )
    .await
}

#[sqlx::test]
async fn fails_and_refunds_after_provider_error(pool: PgPool) {
    let (server, chat) = start_test_chat(pool).await;
    server.enqueue_reply_failure();

    let reply = chat.send_message("Question").await;

    reply.assert_end("failed", "", 50);
    assert_eq!(reply.end["message"]["errorCode"], "provider_failed");
}

#[sqlx::test]
async fn keeps_prompt_of_failed_reply(pool: PgPool) {
    let (server, chat) = start_test_chat(pool).await;
    server.enqueue_reply_failure();

    chat.send_message("Question").await;

    assert_eq!(chat.list_message_fields("text").await, ["Question", ""]);
}

#[sqlx::test]
async fn fails_when_provider_stalls(pool: PgPool) {
    let (server, chat) =
        start_test_chat_with(pool, &[("PROVIDER_TIMEOUT_SECONDS", Some("1"))]).await;
    server.enqueue_paused_reply("Partial", "never sent");

    chat.send_message("Question")
        .await
        .assert_end("failed", "", 50);
}

#[sqlx::test]
async fn fails_when_stream_ends_without_finish_reason(pool: PgPool) {
    let response = MockResponse::stream([BodyPart::delta("Partial")]);

    send_with_response(pool, response)
        .await
        .assert_end("failed", "", 50);
}

#[sqlx::test]
async fn fails_when_connection_closes_inside_event(pool: PgPool) {
    let parts = vec![
        BodyPart::delta("Partial"),
        BodyPart::Bytes("data: {\"cho".into()),
    ];
    let response = MockResponse::from_parts("text/event-stream", parts);

    send_with_response(pool, response)
        .await
        .assert_end("failed", "", 50);
}

#[sqlx::test]
async fn fails_after_error_event(pool: PgPool) {
    let error_event = BodyPart::event(json!({ "error": { "message": "out of memory" } }));
    let response = MockResponse::stream([
        BodyPart::delta("Partial"),
        error_event,
        BodyPart::finish("stop"),
    ]);

    send_with_response(pool, response)
        .await
        .assert_end("failed", "", 50);
}

#[sqlx::test]
async fn fails_when_provider_aborts(pool: PgPool) {
    send_with_last_part(pool, BodyPart::finish("abort"))
        .await
        .assert_end("failed", "", 50);
}

#[sqlx::test]
async fn fails_when_reply_has_only_reasoning(pool: PgPool) {
    let response = MockResponse::reply(&["<think>Hmm</think>", "\n"]);

    send_with_response(pool, response)
        .await
        .assert_end("failed", "", 50);
}

#[sqlx::test]
async fn blocks_reply_that_provider_filtered(pool: PgPool) {
    send_with_last_part(pool, BodyPart::finish("content_filter"))
        .await
        .assert_end("blocked", "", 50);
}

#[sqlx::test]
async fn blocks_reply_that_provider_refused(pool: PgPool) {
    let refusal = BodyPart::event(json!({ "choices": [{ "delta": { "refusal": "No." } }] }));

    send_with_last_part(pool, refusal)
        .await
        .assert_end("blocked", "", 50);
}

#[sqlx::test]
async fn keeps_reply_that_reached_token_limit(pool: PgPool) {
    send_with_last_part(pool, BodyPart::finish("length"))
        .await
        .assert_end("done", "Partial", 49);
}

#[sqlx::test]
async fn ends_reply_at_64_kib(pool: PgPool) {
    let reply = send_with_last_part(pool, BodyPart::delta(&"ب".repeat(40_000))).await;

    let expected_text = format!("Partial{}", "ب".repeat((65_536 - 7) / 2));
    reply.assert_end("done", &expected_text, 49);
}

#[sqlx::test]
async fn ignores_comments_and_events_without_text(pool: PgPool) {
    let response = MockResponse::stream([
        BodyPart::event(
            json!({ "choices": [{ "delta": { "content": null, "reasoning": "Hmm" } }] }),
        ),
        BodyPart::Bytes(":\n\n".into()),
        BodyPart::event(json!({ "choices": [] })),
        BodyPart::delta("An\0swer"),
        BodyPart::finish("stop"),
    ]);

    send_with_response(pool, response)
        .await
        .assert_end("done", "Answer", 49);
}

#[sqlx::test]
async fn decodes_text_delivered_one_byte_at_a_time(pool: PgPool) {
    let choice = json!({ "delta": { "content": "خوش آمدید 🌙" }, "finish_reason": "stop" });
    let body = format!("data: {}\n\n", json!({ "choices": [choice] }));
    let parts = body.bytes().map(|byte| BodyPart::Bytes(vec![byte].into()));

    let reply = send_with_response(pool, MockResponse::stream(parts)).await;

    reply.assert_end("done", "خوش آمدید 🌙", 49);
}
