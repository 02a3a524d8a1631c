use serde_json::{Value, json};
use sqlx::PgPool;

use super::{start_test_chat, start_test_chat_with};

/// Sends `texts` in one conversation, and returns the language that each request names.
async fn list_requested_languages(pool: PgPool, preferences: Value, texts: &[&str]) -> Vec<String> {
    let (server, chat) = start_test_chat(pool).await;
    chat.update_preferences(preferences).await;
    let mut languages = Vec::new();
    for text in texts {
        chat.send_message(text).await;
        languages.push(server.get_last_reply_language());
    }
    languages
}

#[sqlx::test]
async fn follows_language_of_each_message(pool: PgPool) {
    let texts = [
        "چائے کیسے بناتے ہیں؟",
        "chai kaise banate hain?",
        "How do I make tea?",
    ];

    let languages = list_requested_languages(pool, json!({}), &texts).await;

    assert_eq!(languages, ["Urdu", "Roman Urdu", "English"]);
}

#[sqlx::test]
async fn keeps_conversation_language_for_ambiguous_messages(pool: PgPool) {
    let texts = ["mujhe chutti ki darkhwast likh do", "ok", "2"];

    let languages = list_requested_languages(pool, json!({}), &texts).await;

    assert_eq!(languages, ["Roman Urdu"; 3]);
}

#[sqlx::test]
async fn keeps_language_of_turn_that_exceeds_context_limit(pool: PgPool) {
    let (server, chat) =
        start_test_chat_with(pool, &[("CHAT_MAX_CONTEXT_CHARACTERS", Some("10"))]).await;
    chat.send_message("mujhe chutti ki darkhwast likh do").await;

    chat.send_message("ok").await;

    assert_eq!(server.get_last_reply_language(), "Roman Urdu");
}

#[sqlx::test]
async fn uses_app_language_for_first_message_without_letters(pool: PgPool) {
    let languages = list_requested_languages(pool, json!({ "language": "ur" }), &["2 + 2"]).await;

    assert_eq!(languages, ["Urdu"]);
}

#[sqlx::test]
async fn prefers_setting_to_message_language(pool: PgPool) {
    let preferences = json!({ "replyLanguage": "ur-Latn" });

    let languages = list_requested_languages(pool, preferences, &["بجلی کا بل کیسے کم کروں"]).await;

    assert_eq!(languages, ["Roman Urdu"]);
}

#[sqlx::test]
async fn prefers_explicit_request_to_setting(pool: PgPool) {
    let preferences = json!({ "replyLanguage": "ur" });

    let languages =
        list_requested_languages(pool, preferences, &["اس کا انگریزی میں ترجمہ کریں"]).await;

    assert_eq!(languages, ["English"]);
}
