use khayal_server::chat::erase_user_data;
use serde_json::{Value, json};
use sqlx::PgPool;

use super::{TestChat, start_test_chat};
use crate::{provider_mock::*, support::*};

fn build_export_path(chat: &TestChat, extension: &str) -> String {
    format!(
        "{}.{extension}",
        chat.path.replace("/conversations", "chats")
    )
}

#[sqlx::test]
async fn exports_messages_oldest_first(pool: PgPool) {
    let (_server, chat) = start_test_chat(pool).await;
    chat.send_message("Question").await;

    let files = chat.client.export_files().await;

    let exported: Value =
        serde_json::from_slice(&files[&build_export_path(&chat, "json")]).unwrap();
    assert_eq!(exported["messages"][0]["text"], "Question");
    assert_eq!(exported["messages"][1]["text"], DEFAULT_REPLY);
}

#[sqlx::test]
async fn exports_transcript_without_reported_reply(pool: PgPool) {
    let (_server, chat) = start_test_chat(pool).await;
    chat.update_conversation(json!({ "title": "Notes" })).await;
    let first_reply = chat.send_message("One").await;
    chat.send_message("Two").await;
    chat.report_reply(&first_reply).await;

    let files = chat.client.export_files().await;

    let transcript = String::from_utf8_lossy(&files[&build_export_path(&chat, "md")]);
    assert_eq!(
        transcript,
        format!("# Notes\n\n> One\n\n> Two\n\n{DEFAULT_REPLY}\n")
    );
}

#[sqlx::test]
async fn exports_photo_and_reply_audio(pool: PgPool) {
    let (_server, chat) = start_test_chat(pool).await;
    chat.send_voice_turn().await;
    chat.send_photo().await;

    let files = chat.client.export_files().await;

    assert_eq!(
        files
            .keys()
            .filter(|path| path.starts_with("chats/media/"))
            .count(),
        2
    );
}

#[sqlx::test]
async fn erases_messages_of_deleted_account_only(pool: PgPool) {
    let (server, chat) = start_test_chat(pool).await;
    chat.send_message("Deleted user's question").await;
    let other_chat = server.sign_in_user(Plan::Free).await.create_chat().await;
    other_chat.send_message("Question").await;

    erase_user_data(&server.state, chat.client.user_id)
        .await
        .unwrap();

    let query = sqlx::query_scalar("SELECT text FROM messages ORDER BY sequence_number");
    let texts: Vec<String> = query.fetch_all(&server.pool).await.unwrap();
    assert_eq!(texts, ["Question", DEFAULT_REPLY]);
}
