use futures::future::join_all;
use reqwest::{RequestBuilder, StatusCode};
use sqlx::PgPool;

use super::{ReplyStream, TestChat, read_reply, start_test_chat, start_test_chat_with};
use crate::{provider_mock::*, support::*};

fn build_keyed_request(chat: &TestChat, text: &str) -> RequestBuilder {
    chat.build_send_request(text)
        .header("Idempotency-Key", "key-1")
}

#[sqlx::test]
async fn gives_exactly_50_replies_to_60_simultaneous_sends(pool: PgPool) {
    let (_server, chat) = start_test_chat(pool).await;
    let other_chat = chat.client.create_chat().await;
    let chats = [&chat, &other_chat].into_iter().cycle().take(60);

    let responses =
        join_all(chats.map(|chat| send_request(chat.build_send_request("Question")))).await;

    let count_responses = |text| {
        responses
            .iter()
            .filter(|response| response.decode_text().contains(text))
            .count()
    };
    assert_eq!(count_responses(DEFAULT_REPLY), 50);
    assert_eq!(count_responses("insufficient_credits"), 10);
    assert_eq!(chat.client.get_credit_balance().await, 0);
}

#[sqlx::test]
async fn stores_nothing_when_balance_is_insufficient(pool: PgPool) {
    let (server, chat) = start_test_chat(pool).await;
    server.set_credit_balance(&chat.client, 0).await;

    let response = send_request(chat.build_send_request("Question")).await;

    response.assert_error(StatusCode::PAYMENT_REQUIRED, "insufficient_credits");
    assert!(chat.list_message_fields("id").await.is_empty());
    assert!(chat.list_conversation_fields("id").await.is_empty());
}

#[sqlx::test]
async fn returns_original_reply_for_request_repeated_after_restart(pool: PgPool) {
    let (mut server, chat) = start_test_chat(pool).await;
    let original = read_reply(build_keyed_request(&chat, "Question")).await;
    server.restart().await;

    let repeated = read_reply(build_keyed_request(&chat, "Question")).await;

    assert_eq!(repeated.get_reply_id(), original.get_reply_id());
    repeated.assert_end("done", DEFAULT_REPLY, 49);
}

#[sqlx::test]
async fn generates_once_for_simultaneous_repetitions(pool: PgPool) {
    let (server, chat) = start_test_chat(pool).await;

    let replies =
        join_all((0..5).map(|_| read_reply(build_keyed_request(&chat, "Question")))).await;

    for reply in replies {
        reply.assert_end("done", DEFAULT_REPLY, 49);
    }
    assert_eq!(server.count_chat_requests(), 1);
    assert_eq!(
        chat.list_message_fields("text").await,
        ["Question", DEFAULT_REPLY]
    );
}

#[sqlx::test]
async fn resumes_repeated_request_at_capacity(pool: PgPool) {
    let (server, chat) = start_test_chat_with(pool, &[("CHAT_MAX_CONCURRENCY", Some("1"))]).await;
    let gate = server.enqueue_paused_reply("First ", "second");
    ReplyStream::open(build_keyed_request(&chat, "Question"))
        .await
        .disconnect();

    let repeated = ReplyStream::open(build_keyed_request(&chat, "Question")).await;
    gate.open();

    repeated
        .read_to_end()
        .await
        .assert_end("done", "First second", 49);
}

#[sqlx::test]
async fn resumes_repeated_request_that_spent_last_credit(pool: PgPool) {
    let (server, chat) = start_test_chat(pool).await;
    server.set_credit_balance(&chat.client, 1).await;
    read_reply(build_keyed_request(&chat, "Question")).await;

    let repeated = read_reply(build_keyed_request(&chat, "Question")).await;

    repeated.assert_end("done", DEFAULT_REPLY, 0);
}

#[sqlx::test]
async fn refuses_key_reused_with_different_text(pool: PgPool) {
    let (_server, chat) = start_test_chat(pool).await;
    read_reply(build_keyed_request(&chat, "Question")).await;

    let response = send_request(build_keyed_request(&chat, "Other question")).await;

    response.assert_error(StatusCode::UNPROCESSABLE_ENTITY, "validation_failed");
}

#[sqlx::test]
async fn does_not_deadlock_when_charges_and_refunds_interleave(pool: PgPool) {
    let (server, chat) = start_test_chat(pool).await;
    server.providers.flag_text("forbidden");
    let texts = ["allowed", "forbidden"].into_iter().cycle().take(30);

    join_all(texts.map(|text| chat.send_message(text))).await;

    assert_eq!(chat.client.get_credit_balance().await, 35);
}

#[sqlx::test]
async fn aborts_reply_of_deleted_conversation_without_refund(pool: PgPool) {
    let (server, chat) = start_test_chat(pool).await;
    let (stream, _gate) = chat.start_paused_reply(&server).await;

    chat.client.delete(&chat.path).await.assert_success();

    assert!(stream.read_to_end().await.end.is_null());
    assert_eq!(chat.client.get_credit_balance().await, 49);
}

#[sqlx::test]
async fn does_not_charge_for_conversation_deleted_during_admission(pool: PgPool) {
    let (server, chat) = start_test_chat(pool).await;
    let deletion = server.lock_rows("DELETE FROM conversations").await;

    let commit_deletion = async {
        server.wait_for_blocked_statements(1).await;
        deletion.commit().await.unwrap();
    };
    let (response, ()) = tokio::join!(
        send_request(chat.build_send_request("Question")),
        commit_deletion
    );

    response.assert_error(StatusCode::NOT_FOUND, "not_found");
    assert_eq!(chat.client.get_credit_balance().await, 50);
}

#[sqlx::test]
async fn accepts_key_of_refused_request_after_upgrade(pool: PgPool) {
    let (server, chat) = start_test_chat(pool).await;
    server.set_credit_balance(&chat.client, 0).await;
    let build_request = || {
        chat.build_send_request("Question")
            .header("Idempotency-Key", "key-1")
    };
    send_request(build_request())
        .await
        .assert_error(StatusCode::PAYMENT_REQUIRED, "insufficient_credits");
    chat.client.purchase_plan(Plan::Business).await;

    let reply = read_reply(build_request()).await;

    assert_eq!(reply.end["message"]["status"], "done");
}
