use reqwest::StatusCode;
use sqlx::PgPool;

use super::{start_test_chat, start_test_chat_with};
use crate::{provider_mock::*, support::*};

fn limit_context_window(server: &TestServer, max_characters: usize) {
    server
        .providers
        .set_responder(&CHAT_STREAM, move |request| {
            if request.get_message_texts().concat().chars().count() > max_characters {
                MockResponse::error(StatusCode::BAD_REQUEST, "maximum context length exceeded")
            } else {
                MockResponse::reply(&[DEFAULT_REPLY])
            }
        });
}

#[sqlx::test]
async fn sends_last_20_messages_starting_with_user_message(pool: PgPool) {
    let (server, chat) = start_test_chat(pool).await;

    for turn_number in 1..=12 {
        chat.send_message(&format!("Question {turn_number}")).await;
    }

    let context = server.get_last_chat_context();
    assert_eq!(context.len(), 19);
    assert_eq!(context[..2], ["Question 3", DEFAULT_REPLY]);
    assert_eq!(context[18], "Question 12");
}

#[sqlx::test]
async fn leaves_out_failed_and_blocked_turns(pool: PgPool) {
    let (server, chat) = start_test_chat(pool).await;
    server.providers.flag_text("forbidden");
    server.enqueue_reply_failure();
    chat.send_message("A question that fails").await;
    chat.send_message("A forbidden question").await;

    chat.send_message("Next").await;

    assert_eq!(server.get_last_chat_context(), ["Next"]);
}

#[sqlx::test]
async fn leaves_out_turn_that_is_still_streaming(pool: PgPool) {
    let (server, chat) = start_test_chat(pool).await;
    let _paused_reply = chat.start_paused_reply(&server).await;
    chat.wait_for_message_fields("text", &["Question", "First "])
        .await;

    chat.send_message("Next").await;

    assert_eq!(server.get_last_chat_context(), ["Next"]);
}

#[sqlx::test]
async fn includes_reply_that_was_stopped_with_text(pool: PgPool) {
    let (server, chat) = start_test_chat(pool).await;
    let (stream, _gate) = chat.start_paused_reply(&server).await;
    chat.stop_reply(&stream.events).await;
    stream.read_to_end().await;

    chat.send_message("Next").await;

    assert_eq!(
        server.get_last_chat_context(),
        ["Question", "First ", "Next"]
    );
}

#[sqlx::test]
async fn leaves_out_oldest_turns_above_character_limit(pool: PgPool) {
    let (server, chat) =
        start_test_chat_with(pool, &[("CHAT_MAX_CONTEXT_CHARACTERS", Some("40"))]).await;

    for text in ["One", "Two", "Three"] {
        chat.send_message(text).await;
    }

    assert_eq!(
        server.get_last_chat_context(),
        ["Two", DEFAULT_REPLY, "Three"]
    );
}

#[sqlx::test]
async fn shortens_history_until_provider_accepts_it_for_one_charge(pool: PgPool) {
    let (server, chat) = start_test_chat(pool).await;
    limit_context_window(&server, 4_000);
    let text = "word ".repeat(300);

    for message_count in 1..=10 {
        chat.send_message(&text)
            .await
            .assert_end("done", DEFAULT_REPLY, 50 - message_count);
    }

    assert_eq!(
        server.get_last_chat_context(),
        [&text, DEFAULT_REPLY, &text]
    );
}

#[sqlx::test]
async fn fails_when_prompt_alone_exceeds_context_window(pool: PgPool) {
    let (server, chat) = start_test_chat(pool).await;
    limit_context_window(&server, 4_000);
    chat.send_message("Question").await;

    let reply = chat.send_message(&"word ".repeat(1_000)).await;

    reply.assert_end("failed", "", 49);
    assert_eq!(reply.end["message"]["errorCode"], "message_too_long");
}
