use serde_json::json;
use sqlx::PgPool;

use super::{TestChat, start_test_chat};

const EXCEED_SCANNED_TURN_LIMIT: &str = "UPDATE conversations SET turn_count = 1001";

async fn assert_result_count(chat: &TestChat, expected_count: usize, queries: &[&str]) {
    for query in queries {
        assert_eq!(
            chat.count_search_results(query).await,
            expected_count,
            "{query}"
        );
    }
}

#[sqlx::test]
async fn finds_words_of_title_prompt_and_reply(pool: PgPool) {
    let (server, chat) = start_test_chat(pool).await;
    server.enqueue_reply("Visit **Baltit** Fort.");
    chat.send_message("Three days in Hunza").await;
    chat.update_conversation(json!({ "title": "Summer trip" }))
        .await;

    assert_result_count(&chat, 1, &["summer", "HUNZA", "baltit fort"]).await;
}

#[sqlx::test]
async fn finds_word_by_its_beginning(pool: PgPool) {
    let (_server, chat) = start_test_chat(pool).await;
    chat.send_message("Three days in Hunza").await;

    assert_result_count(&chat, 1, &["hun"]).await;
}

#[sqlx::test]
async fn requires_every_word(pool: PgPool) {
    let (_server, chat) = start_test_chat(pool).await;
    chat.send_message("Three days in Hunza").await;

    assert_result_count(&chat, 0, &["skardu", "hunza skardu"]).await;
}

#[sqlx::test]
async fn finds_urdu_keyboard_text_with_arabic_keyboard(pool: PgPool) {
    let (_server, chat) = start_test_chat(pool).await;
    chat.send_message("بِجلی کا مسئلہ، ۲۵۰۰ روپے").await;

    assert_result_count(&chat, 1, &["بجلي", "كا مسئله", "2500", "٢٥٠٠"]).await;
}

#[sqlx::test]
async fn finds_arabic_keyboard_text_with_urdu_keyboard(pool: PgPool) {
    let (_server, chat) = start_test_chat(pool).await;
    chat.send_message("كراچي كا موسم").await;

    assert_result_count(&chat, 1, &["کراچی"]).await;
}

#[sqlx::test]
async fn finds_special_characters_as_ordinary_text(pool: PgPool) {
    let (_server, chat) = start_test_chat(pool).await;
    chat.send_message(r#"It's 50% of "file_name" in C:\temp"#)
        .await;

    assert_result_count(
        &chat,
        1,
        &["50%", "%", "_", "it's", "it’s", "\"file", r"C:\temp", "\\"],
    )
    .await;
}

#[sqlx::test]
async fn does_not_treat_special_characters_as_operators(pool: PgPool) {
    let (_server, chat) = start_test_chat(pool).await;
    chat.send_message("Three days in Hunza").await;

    assert_result_count(
        &chat,
        0,
        &[
            "%",
            "_",
            "H_nza",
            "'",
            "\\",
            "*",
            "!skardu",
            "skardu | hunza",
        ],
    )
    .await;
}

#[sqlx::test]
async fn treats_blank_query_as_no_filter(pool: PgPool) {
    let (_server, chat) = start_test_chat(pool).await;
    chat.send_message("Question").await;

    assert_result_count(&chat, 1, &["", "  "]).await;
}

#[sqlx::test]
async fn does_not_find_superseded_message(pool: PgPool) {
    let (_server, chat) = start_test_chat(pool).await;
    let original = chat.send_message("Three days in Hunza").await;

    chat.edit_prompt(&original, "Three days in Skardu").await;

    assert_result_count(&chat, 0, &["hunza"]).await;
}

#[sqlx::test]
async fn searches_index_beyond_scanned_turn_limit(pool: PgPool) {
    let (server, chat) = start_test_chat(pool).await;
    server.enqueue_reply("Visit Baltit Fort.");
    chat.send_message("Three days in Hunza").await;
    server.execute_sql(EXCEED_SCANNED_TURN_LIMIT).await;

    assert_result_count(&chat, 1, &["baltit"]).await;
    assert_result_count(&chat, 0, &["skardu"]).await;
}

#[sqlx::test]
async fn does_not_find_hidden_message_beyond_scanned_turn_limit(pool: PgPool) {
    let (server, chat) = start_test_chat(pool).await;
    server.enqueue_reply("Visit Baltit Fort.");
    chat.send_message("Three days in Hunza").await;
    server.execute_sql(EXCEED_SCANNED_TURN_LIMIT).await;
    server
        .execute_sql("UPDATE messages SET hidden = true WHERE role = 'assistant'")
        .await;

    assert_result_count(&chat, 0, &["baltit"]).await;
}
