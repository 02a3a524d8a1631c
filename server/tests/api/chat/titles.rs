use reqwest::StatusCode;
use serde_json::{Value, json};
use sqlx::PgPool;

use super::{TestChat, start_test_chat};
use crate::{provider_mock::*, support::*};

async fn wait_for_final_title(chat: &TestChat) -> Value {
    wait_until("the title is final", async || {
        let conversation = chat.get_conversation().await;
        (conversation["isTitlePending"] == false).then(|| conversation["title"].clone())
    })
    .await
}

#[sqlx::test]
async fn uses_provider_title_without_markup(pool: PgPool) {
    let (server, chat) = start_test_chat(pool).await;
    let completion = MockResponse::completion("**\"Monthly budget\"**\nI hope this helps.");
    server
        .providers
        .enqueue_response(&CHAT_COMPLETION, completion);

    chat.send_message("Help me plan a budget").await;

    assert_eq!(wait_for_final_title(&chat).await, "Monthly budget");
}

#[sqlx::test]
async fn requests_title_in_reply_language(pool: PgPool) {
    let (server, chat) = start_test_chat(pool).await;

    chat.send_message("بجٹ کیسے بناؤں؟").await;

    let requests = server
        .providers
        .wait_for_requests(&CHAT_COMPLETION, 1)
        .await;
    assert!(
        requests[0]
            .get_system_prompt()
            .ends_with("Reply language: Urdu")
    );
}

#[sqlx::test]
async fn keeps_start_of_prompt_when_title_request_fails(pool: PgPool) {
    let (server, chat) = start_test_chat(pool).await;
    let error = MockResponse::error(StatusCode::INTERNAL_SERVER_ERROR, "out of memory");
    server.providers.enqueue_response(&CHAT_COMPLETION, error);

    chat.send_message(&"budget\n".repeat(20)).await;

    assert_eq!(wait_for_final_title(&chat).await, ["budget"; 8].join(" "));
}

#[sqlx::test]
async fn discards_flagged_title(pool: PgPool) {
    let (server, chat) = start_test_chat(pool).await;
    server.providers.flag_text(DEFAULT_TITLE);

    chat.send_message("Question").await;

    assert_eq!(wait_for_final_title(&chat).await, "Question");
}

#[sqlx::test]
async fn requests_title_from_first_turn_that_passed_moderation(pool: PgPool) {
    let (server, chat) = start_test_chat(pool).await;
    server.providers.flag_text("forbidden");
    chat.send_message("A forbidden question").await;

    chat.send_message("Next").await;

    let requests = server
        .providers
        .wait_for_requests(&CHAT_COMPLETION, 1)
        .await;
    assert_eq!(
        requests[0].get_last_user_text(),
        format!("User: Next\n\nAssistant: {DEFAULT_REPLY}")
    );
}

#[sqlx::test]
async fn keeps_name_given_while_title_request_runs(pool: PgPool) {
    let (mut server, chat) = start_test_chat(pool).await;
    let gate = Gate::default();
    server.providers.enqueue_response(
        &CHAT_COMPLETION,
        MockResponse::completion("Late title").hold_until(&gate),
    );
    chat.send_message("Question").await;

    chat.update_conversation(json!({ "title": "My title" }))
        .await;
    gate.open();
    // Shutdown waits for the title request.
    server.restart().await;

    assert_eq!(chat.get_conversation().await["title"], "My title");
}
