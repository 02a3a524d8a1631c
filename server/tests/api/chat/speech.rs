use reqwest::StatusCode;
use serde_json::Value;
use sqlx::PgPool;

use super::{TestChat, start_test_chat};
use crate::{provider_mock::*, support::*};

/// Sorted, because sentences are synthesized concurrently.
fn list_spoken_texts(server: &TestServer) -> Vec<String> {
    let requests = server.providers.get_requests(&SPEECH);
    let mut texts: Vec<String> = requests
        .iter()
        .map(|request| request.json["input"].as_str().unwrap().to_owned())
        .collect();
    texts.sort();
    texts
}

async fn get_audio(chat: &TestChat, url: &Value) -> TestResponse {
    chat.client.get(url.as_str().unwrap()).await
}

#[sqlx::test]
async fn delivers_first_sentence_while_reply_is_still_written(pool: PgPool) {
    let (server, chat) = start_test_chat(pool).await;
    server.enqueue_paused_reply("پانی ابالیں۔ پھر", " پتی ڈالیں۔");
    let mut stream = chat.start_voice_turn().await;

    stream.read_until("audio").await;

    let segment = get_audio(&chat, &stream.events.audio_segments[0]["url"]).await;
    assert_eq!(probe_stream(&segment.body, "codec_name"), "aac");
    assert_eq!(list_spoken_texts(&server), ["پانی ابالیں۔"]);
}

#[sqlx::test]
async fn sends_one_numbered_segment_per_sentence(pool: PgPool) {
    let (server, chat) = start_test_chat(pool).await;
    server.enqueue_reply("Boil water. Add tea. Serve.");

    let reply = chat.send_voice_turn().await;

    let indexes = reply
        .audio_segments
        .iter()
        .map(|segment| &segment["segmentIndex"]);
    assert_eq!(Vec::from_iter(indexes), [0, 1, 2]);
}

#[sqlx::test]
async fn stores_all_sentences_as_message_audio(pool: PgPool) {
    let (server, chat) = start_test_chat(pool).await;
    server.enqueue_reply("Boil water. Add tea. Serve.");

    let reply = chat.send_voice_turn().await;

    let audio = get_audio(&chat, &reply.end["message"]["audioUrl"]).await;
    let duration_seconds: f64 = probe_stream(&audio.body, "duration").parse().unwrap();
    assert_eq!(duration_seconds.round(), 3.0);
}

#[sqlx::test]
async fn speaks_prose_without_markdown(pool: PgPool) {
    let (server, chat) = start_test_chat(pool).await;
    server.enqueue_reply("## ترکیب\n*آدھا* کپ **چینی** [دیکھیں](https://example.com)");

    chat.send_voice_turn().await;

    assert_eq!(list_spoken_texts(&server), ["آدھا کپ چینی دیکھیں", "ترکیب"]);
}

#[sqlx::test]
async fn speaks_exactly_the_moderated_prose(pool: PgPool) {
    let (server, chat) = start_test_chat(pool).await;
    server.providers.flag_text("Forbidden");
    server.enqueue_reply("Type `&#70;orbidden` here.");

    chat.send_voice_turn().await;

    assert_eq!(list_spoken_texts(&server), ["Type &#70;orbidden here."]);
}

#[sqlx::test]
async fn speaks_reply_that_is_only_a_number(pool: PgPool) {
    let (server, chat) = start_test_chat(pool).await;
    server.enqueue_reply("1947.");

    chat.send_voice_turn().await;

    assert_eq!(list_spoken_texts(&server), ["1947."]);
}

#[sqlx::test]
async fn speaks_at_most_400_characters(pool: PgPool) {
    let (server, chat) = start_test_chat(pool).await;
    let sentence_of_150_characters = "word ".repeat(29) + "last. ";
    server.enqueue_reply(&sentence_of_150_characters.repeat(3));

    let reply = chat.send_voice_turn().await;

    assert_eq!(reply.audio_segments.len(), 2);
}

#[sqlx::test]
async fn keeps_text_when_only_synthesis_fails(pool: PgPool) {
    let (server, chat) = start_test_chat(pool).await;
    server
        .providers
        .set_responder(&SPEECH, |_| MockResponse::server_error());

    let reply = chat.send_voice_turn().await;

    reply.assert_end("done", DEFAULT_REPLY, 49);
    assert_eq!(reply.end["message"]["errorCode"], "speech_failed");
    assert!(reply.end["message"]["audioUrl"].is_null());
}

#[sqlx::test]
async fn does_not_synthesize_flagged_sentence(pool: PgPool) {
    let (server, chat) = start_test_chat(pool).await;
    server.providers.flag_text("Forbidden");
    server.enqueue_reply("Forbidden words.");

    chat.send_voice_turn().await.assert_end("blocked", "", 50);

    assert!(list_spoken_texts(&server).is_empty());
}

#[sqlx::test]
async fn erases_delivered_segment_of_blocked_reply(pool: PgPool) {
    let (server, chat) = start_test_chat(pool).await;
    server.providers.flag_text("Forbidden");
    let gate = server.enqueue_paused_reply("Boil water. ", "Forbidden words.");
    let mut stream = chat.start_voice_turn().await;
    stream.read_until("audio").await;

    gate.open();
    let reply = stream.read_to_end().await;

    get_audio(&chat, &reply.audio_segments[0]["url"])
        .await
        .assert_status(StatusCode::NOT_FOUND);
}

#[sqlx::test]
async fn expires_segment_even_if_reply_never_finishes(pool: PgPool) {
    let (server, chat) = start_test_chat(pool).await;
    server.enqueue_paused_reply("Boil water. ", "Add tea.");
    let mut stream = chat.start_voice_turn().await;
    stream.read_until("audio").await;

    server
        .execute_sql("UPDATE media_files SET expires_at = expires_at - interval '10 minutes'")
        .await;

    get_audio(&chat, &stream.events.audio_segments[0]["url"])
        .await
        .assert_status(StatusCode::NOT_FOUND);
}

#[sqlx::test]
async fn withdraws_all_audio_of_reported_reply(pool: PgPool) {
    let (_server, chat) = start_test_chat(pool).await;
    let reply = chat.send_voice_turn().await;

    chat.report_reply(&reply).await;

    for url in [
        &reply.end["message"]["audioUrl"],
        &reply.audio_segments[0]["url"],
    ] {
        get_audio(&chat, url)
            .await
            .assert_status(StatusCode::NOT_FOUND);
    }
}

#[sqlx::test]
async fn deletes_all_audio_with_its_conversation(pool: PgPool) {
    let (server, chat) = start_test_chat(pool).await;
    chat.send_voice_turn().await;
    assert_eq!(server.list_media_files().len(), 2);

    chat.client.delete(&chat.path).await.assert_success();

    wait_until("the audio is deleted", async || {
        server.list_media_files().is_empty().then_some(())
    })
    .await;
}
