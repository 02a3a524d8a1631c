use reqwest::StatusCode;
use serde_json::json;
use sqlx::PgPool;

use super::{start_test_chat, start_test_chat_with};
use crate::{provider_mock::*, support::*};

#[sqlx::test]
async fn streams_urdu_reply_for_one_credit(pool: PgPool) {
    let (server, chat) = start_test_chat(pool).await;
    let response = MockResponse::reply(&["اسلام ", "آباد۔"]);
    server.providers.enqueue_response(&CHAT_STREAM, response);

    let reply = chat.send_message("پاکستان کا دارالحکومت کیا ہے؟").await;

    assert_eq!(reply.deltas.concat(), "اسلام آباد۔");
    reply.assert_end("done", "اسلام آباد۔", 49);
}

#[sqlx::test]
async fn starts_with_both_messages_and_new_balance(pool: PgPool) {
    let (_server, chat) = start_test_chat(pool).await;

    let start = chat.send_message("Question").await.start;

    assert_eq!(start["userMessage"]["text"], "Question");
    assert_eq!(start["assistantMessage"]["status"], "streaming");
    assert_eq!(
        start["assistantMessage"]["promptId"],
        start["userMessage"]["id"]
    );
    assert_eq!(start["creditBalance"], 49);
}

#[sqlx::test]
async fn ends_with_message_as_stored(pool: PgPool) {
    let (_server, chat) = start_test_chat(pool).await;

    let end = chat.send_message("Question").await.end;

    let page = chat.client.get_json(&chat.build_messages_path()).await;
    assert_eq!(end["message"], page["items"][0]);
}

#[sqlx::test]
async fn ends_with_renewed_balance_when_period_ends_during_reply(pool: PgPool) {
    let (server, chat) = start_test_chat(pool).await;
    let (stream, gate) = chat.start_paused_reply(&server).await;

    server.end_period(&chat.client).await;
    gate.open();

    stream
        .read_to_end()
        .await
        .assert_end("done", "First second", 50);
}

#[sqlx::test]
async fn sends_first_delta_before_provider_finishes(pool: PgPool) {
    let (server, chat) = start_test_chat(pool).await;

    let (stream, _gate) = chat.start_paused_reply(&server).await;

    assert_eq!(stream.events.deltas, ["First "]);
}

#[sqlx::test]
async fn coalesces_burst_of_chunks(pool: PgPool) {
    let (server, chat) = start_test_chat(pool).await;
    let burst = r#"data: {"choices":[{"delta":{"content":"a"}}]}"#.to_owned() + "\n\n";
    let parts = [
        BodyPart::Bytes(burst.repeat(200).into()),
        BodyPart::finish("stop"),
    ];
    server
        .providers
        .enqueue_response(&CHAT_STREAM, MockResponse::stream(parts));

    let reply = chat.send_message("Question").await;

    assert_eq!(reply.deltas.concat(), "a".repeat(200));
    assert!(reply.deltas.len() < 20, "{} deltas", reply.deltas.len());
}

#[sqlx::test]
async fn disables_proxy_buffering_and_compression(pool: PgPool) {
    let (_server, chat) = start_test_chat(pool).await;

    let response = send_request(
        chat.build_send_request("Question")
            .header("accept-encoding", "gzip"),
    )
    .await;

    assert_eq!(response.headers["x-accel-buffering"], "no");
    assert_eq!(response.headers.get("content-encoding"), None);
}

#[sqlx::test]
async fn lists_messages_in_conversation_order(pool: PgPool) {
    let (_server, chat) = start_test_chat(pool).await;

    chat.send_message("One").await;
    chat.send_message("Two").await;

    assert_eq!(
        chat.list_message_fields("text").await,
        ["One", DEFAULT_REPLY, "Two", DEFAULT_REPLY]
    );
}

#[sqlx::test]
async fn refuses_invalid_text_without_charge(pool: PgPool) {
    let (_server, chat) = start_test_chat(pool).await;

    for text in [
        json!(""),
        json!(" \n"),
        json!("a\0b"),
        json!(7),
        json!(null),
    ] {
        let response = chat
            .client
            .post(&chat.build_messages_path(), json!({ "text": text }))
            .await;
        response.assert_error(StatusCode::UNPROCESSABLE_ENTITY, "validation_failed");
    }

    assert_eq!(chat.client.get_credit_balance().await, 50);
}

#[sqlx::test]
async fn refuses_text_above_limit_and_names_limit(pool: PgPool) {
    let (_server, chat) = start_test_chat(pool).await;

    let response = send_request(chat.build_send_request(&"a".repeat(16_001))).await;

    response.assert_error(StatusCode::UNPROCESSABLE_ENTITY, "validation_failed");
    assert_eq!(response.parse_json()["limit"], 16_000);
}

#[sqlx::test]
async fn stores_unusual_text_unchanged(pool: PgPool) {
    let (_server, chat) = start_test_chat(pool).await;
    let longest_word = "ب".repeat(16_000);
    let longest_emoji_run = "🌙".repeat(16_000);

    for text in [
        &longest_word,
        &longest_emoji_run,
        "\u{200F}",
        "'\\:*&|!()",
        "ﷺ\u{202E}e\u{301}",
    ] {
        let reply = chat.send_message(text).await;
        assert_eq!(reply.start["userMessage"]["text"], text);
        assert_eq!(reply.end["message"]["status"], "done");
    }
}

#[sqlx::test]
async fn refuses_reply_at_capacity_without_charge(pool: PgPool) {
    let (server, chat) = start_test_chat_with(pool, &[("CHAT_MAX_CONCURRENCY", Some("1"))]).await;
    let _paused_reply = chat.start_paused_reply(&server).await;

    let response = send_request(chat.build_send_request("Second question")).await;

    response.assert_error(StatusCode::SERVICE_UNAVAILABLE, "overloaded");
    assert!(response.headers.contains_key("retry-after"));
    assert_eq!(chat.client.get_credit_balance().await, 49);
}

#[sqlx::test]
async fn releases_capacity_when_reply_ends(pool: PgPool) {
    let (server, chat) = start_test_chat_with(pool, &[("CHAT_MAX_CONCURRENCY", Some("1"))]).await;
    server.enqueue_reply_failure();
    chat.send_message("One").await;
    chat.send_message("Two").await;

    chat.send_message("Three")
        .await
        .assert_end("done", DEFAULT_REPLY, 48);
}

#[sqlx::test]
async fn holds_no_database_connection_while_provider_streams(pool: PgPool) {
    let (server, chat) = start_test_chat(pool).await;
    let reply_count = server.pool.options().get_max_connections() + 1;

    let mut paused_replies = Vec::new();
    for _ in 0..reply_count {
        paused_replies.push(chat.start_paused_reply(&server).await);
    }

    assert_eq!(
        chat.client.get_credit_balance().await,
        50 - i64::from(reply_count)
    );
}
