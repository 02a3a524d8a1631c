use reqwest::StatusCode;
use serde_json::json;
use sqlx::PgPool;

use super::{TestChat, start_test_chat};
use crate::{provider_mock::*, support::*};

const DOCUMENT_TEXT: &str = "The tenant must give 60 days of notice.";
const QUESTION: &str = "How much notice must the tenant give?";

/// Returns the server, a conversation about [`DOCUMENT_TEXT`], and the document's path.
async fn start_document_chat(pool: PgPool) -> (TestServer, TestChat, String) {
    let (server, chat) = start_test_chat(pool).await;
    let document = chat.client.upload_document(DOCUMENT_TEXT).await;
    let chat = chat
        .client
        .create_chat_with(json!({ "documentId": document.id }))
        .await;
    (server, chat, document.build_path())
}

#[sqlx::test]
async fn sends_passages_for_two_credits(pool: PgPool) {
    let (server, chat, _) = start_document_chat(pool).await;

    chat.send_message(QUESTION)
        .await
        .assert_end("done", DEFAULT_REPLY, 48);

    let expected_passage = format!("<passage index=\"1\" page=\"1\">\n{DOCUMENT_TEXT}\n</passage>");
    assert!(
        server
            .get_last_chat_request()
            .get_system_prompt()
            .contains(&expected_passage)
    );
}

#[sqlx::test]
async fn cites_only_passages_that_were_sent(pool: PgPool) {
    let (server, chat, _) = start_document_chat(pool).await;
    server.enqueue_reply("Sixty days [1], in writing [4].");

    let reply = chat.send_message(QUESTION).await;

    assert_eq!(
        reply.end["message"]["citations"],
        json!([{ "citationIndex": 1, "pageNumber": 1, "text": DOCUMENT_TEXT }])
    );
}

#[sqlx::test]
async fn takes_reply_language_from_question_and_not_from_document(pool: PgPool) {
    let (server, chat, _) = start_document_chat(pool).await;

    chat.send_message("کتنے دن کا نوٹس دینا ہے؟").await;

    assert_eq!(server.get_last_reply_language(), "Urdu");
}

#[sqlx::test]
async fn describes_document_in_conversation(pool: PgPool) {
    let (_server, chat, _) = start_document_chat(pool).await;

    let conversation = chat.get_conversation().await;

    assert_eq!(conversation["kind"], "document");
    assert_eq!(conversation["title"], conversation["documentName"]);
    assert_eq!(conversation["nextMessageCost"], 2);
}

#[sqlx::test]
async fn continues_as_ordinary_chat_after_document_is_deleted(pool: PgPool) {
    let (_server, chat, document_path) = start_document_chat(pool).await;

    chat.client.delete(&document_path).await.assert_success();

    chat.send_message(QUESTION)
        .await
        .assert_end("done", DEFAULT_REPLY, 49);
    assert_eq!(chat.get_conversation().await["kind"], "text");
}

#[sqlx::test]
async fn erases_citations_when_document_is_deleted(pool: PgPool) {
    let (server, chat, document_path) = start_document_chat(pool).await;
    server.enqueue_reply("Sixty days [1].");
    chat.send_message(QUESTION).await;

    chat.client.delete(&document_path).await.assert_success();

    assert_eq!(
        chat.list_message_fields("citations").await,
        [json!([]), json!([])]
    );
}

#[sqlx::test]
async fn stores_no_citation_when_document_is_deleted_during_reply(pool: PgPool) {
    let (server, chat, document_path) = start_document_chat(pool).await;
    let gate = server.enqueue_paused_reply("Sixty days ", "[1].");
    let mut stream = chat.start_reply(QUESTION).await;
    stream.read_until("delta").await;

    chat.client.delete(&document_path).await.assert_success();
    gate.open();

    assert_eq!(
        stream.read_to_end().await.end["message"]["citations"],
        json!([])
    );
}

#[sqlx::test]
async fn refuses_document_of_another_user(pool: PgPool) {
    let (server, chat) = start_test_chat(pool).await;
    let document = chat.client.upload_document(DOCUMENT_TEXT).await;
    let other_client = server.sign_in_user(Plan::Free).await;

    let response = other_client
        .post("/conversations", json!({ "documentId": document.id }))
        .await;

    response.assert_error(StatusCode::NOT_FOUND, "not_found");
}

#[sqlx::test]
async fn refuses_document_that_is_not_ready(pool: PgPool) {
    let (_server, chat) = start_test_chat(pool).await;
    let document = chat.client.upload_document("%PDF-1.7 truncated").await;

    let response = chat
        .client
        .post("/conversations", json!({ "documentId": document.id }))
        .await;

    response.assert_error(StatusCode::NOT_FOUND, "not_found");
}
