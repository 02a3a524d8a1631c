use reqwest::multipart::Form;
use reqwest::{Method, RequestBuilder, StatusCode};
use serde_json::json;
use sqlx::PgPool;

use super::{ReplyEvents, ReplyStream, TestChat, read_reply, start_test_chat};
use crate::{provider_mock::*, support::*};

use crate::voices::build_recording_form;

impl TestChat {
    fn build_voice_request(&self, form: Form) -> RequestBuilder {
        self.client
            .build_request(Method::POST, &format!("{}/voice-turns", self.path))
            .multipart(form)
    }

    pub async fn start_voice_turn(&self) -> ReplyStream {
        ReplyStream::open(self.build_voice_request(build_speech_form())).await
    }

    pub async fn send_voice_turn(&self) -> ReplyEvents {
        self.start_voice_turn().await.read_to_end().await
    }
}

fn build_speech_form() -> Form {
    build_recording_form(build_speech_wav(2.0))
}

#[sqlx::test]
async fn answers_transcript_for_one_credit(pool: PgPool) {
    let (_server, chat) = start_test_chat(pool).await;

    let reply = chat.send_voice_turn().await;

    assert_eq!(reply.start["userMessage"]["text"], DEFAULT_TRANSCRIPT);
    reply.assert_end("done", DEFAULT_REPLY, 49);
}

#[sqlx::test]
async fn transcribes_devanagari_again_as_urdu_for_one_charge(pool: PgPool) {
    let (server, chat) = start_test_chat(pool).await;
    for transcript in ["चाय कैसे बनाते हैं", "چائے کیسے بناتے ہیں"]
    {
        server
            .providers
            .enqueue_response(&TRANSCRIPTION, MockResponse::transcript(transcript));
    }

    let reply = chat.send_voice_turn().await;

    assert_eq!(reply.start["userMessage"]["text"], "چائے کیسے بناتے ہیں");
    reply.assert_end("done", DEFAULT_REPLY, 49);
}

#[sqlx::test]
async fn lists_voice_conversation(pool: PgPool) {
    let (_server, chat) = start_test_chat(pool).await;

    chat.send_voice_turn().await;

    assert_eq!(chat.list_conversation_fields("kind").await, ["voice"]);
}

#[sqlx::test]
async fn requests_urdu_script_when_setting_is_roman_urdu(pool: PgPool) {
    let (server, chat) = start_test_chat(pool).await;
    chat.update_preferences(json!({ "replyLanguage": "ur-Latn" }))
        .await;
    server.providers.enqueue_response(
        &TRANSCRIPTION,
        MockResponse::transcript("بجلی کا بل کیسے کم کروں"),
    );

    chat.send_voice_turn().await;

    assert_eq!(server.get_last_reply_language(), "Urdu");
}

#[sqlx::test]
async fn refuses_recording_without_speech_before_any_charge(pool: PgPool) {
    let (_server, chat) = start_test_chat(pool).await;

    for recording in [build_silent_wav(5.0), build_noise_wav(5.0)] {
        let response =
            send_request(chat.build_voice_request(build_recording_form(recording))).await;
        response.assert_error(StatusCode::UNPROCESSABLE_ENTITY, "no_speech");
    }

    assert!(chat.list_message_fields("id").await.is_empty());
    assert_eq!(chat.client.get_credit_balance().await, 50);
}

#[sqlx::test]
async fn does_not_transcribe_without_credits(pool: PgPool) {
    let (server, chat) = start_test_chat(pool).await;
    server.set_credit_balance(&chat.client, 0).await;

    let response = send_request(chat.build_voice_request(build_speech_form())).await;

    response.assert_error(StatusCode::PAYMENT_REQUIRED, "insufficient_credits");
    assert!(server.providers.get_requests(&TRANSCRIPTION).is_empty());
}

#[sqlx::test]
async fn refuses_voice_of_another_user(pool: PgPool) {
    let (server, chat) = start_test_chat(pool).await;
    let voice = server
        .sign_in_user(Plan::AllInOne)
        .await
        .clone_voice("My voice")
        .await;
    let form = build_speech_form().text("voiceId", voice["id"].as_str().unwrap().to_owned());

    let response = send_request(chat.build_voice_request(form)).await;

    response.assert_error(StatusCode::NOT_FOUND, "not_found");
}

#[sqlx::test]
async fn replays_repeated_turn_without_transcribing_again(pool: PgPool) {
    let (server, chat) = start_test_chat(pool).await;
    let build_request = || {
        chat.build_voice_request(build_speech_form())
            .header("Idempotency-Key", "key-1")
    };
    let original = read_reply(build_request()).await;

    let repeated = read_reply(build_request()).await;

    assert_eq!(repeated.audio_segments, original.audio_segments);
    assert_eq!(repeated.end, original.end);
    assert_eq!(server.providers.get_requests(&TRANSCRIPTION).len(), 1);
}

#[sqlx::test]
async fn speaks_retry_of_failed_turn(pool: PgPool) {
    let (server, chat) = start_test_chat(pool).await;
    server.enqueue_reply_failure();
    let failed_reply = chat.send_voice_turn().await;

    let reply = chat.regenerate_reply(&failed_reply).await;

    assert_eq!(reply.audio_segments.len(), 1);
}
