use reqwest::StatusCode;
use reqwest::multipart::{Form, Part};
use serde_json::{Value, json};
use sqlx::PgPool;

use super::{ReplyEvents, TestChat, read_reply, start_test_chat, start_test_chat_with};
use crate::{provider_mock::*, support::*};

use image::{ImageFormat, RgbImage};
use std::io::Cursor;

fn build_png(width: u32, height: u32) -> Vec<u8> {
    let mut png = Cursor::new(Vec::new());
    RgbImage::new(width, height)
        .write_to(&mut png, ImageFormat::Png)
        .unwrap();
    png.into_inner()
}

impl TestChat {
    async fn post_attachment(&self, content: Vec<u8>) -> TestResponse {
        let form = Form::new().part("file", Part::bytes(content).file_name("photo.jpg"));
        self.client.post_multipart("/attachments", form).await
    }

    async fn build_photo_message(&self) -> Value {
        let attachment = self
            .post_attachment(build_png(32, 24))
            .await
            .assert_success()
            .parse_json();
        json!({ "text": "What is this?", "attachmentId": attachment["id"] })
    }

    pub async fn send_photo(&self) -> ReplyEvents {
        let message = self.build_photo_message().await;
        read_reply(self.build_post_request(&self.build_messages_path(), message)).await
    }
}

#[sqlx::test]
async fn stores_upload_as_downscaled_jpeg(pool: PgPool) {
    let (_server, chat) = start_test_chat(pool).await;

    let attachment = chat
        .post_attachment(build_png(3_136, 20))
        .await
        .parse_json();

    let file = chat.client.get(attachment["url"].as_str().unwrap()).await;
    let photo = image::load_from_memory_with_format(&file.body, ImageFormat::Jpeg).unwrap();
    assert_eq!((photo.width(), photo.height()), (1_568, 10));
}

#[sqlx::test]
async fn refuses_heic_named_as_jpeg(pool: PgPool) {
    let (_server, chat) = start_test_chat(pool).await;

    let response = chat
        .post_attachment(b"\0\0\0\x18ftypheic\0\0\0\0mif1heic".to_vec())
        .await;

    response.assert_error(StatusCode::UNSUPPORTED_MEDIA_TYPE, "unsupported_format");
}

#[sqlx::test]
async fn refuses_photo_above_15_mb(pool: PgPool) {
    let (_server, chat) = start_test_chat(pool).await;

    let response = chat.post_attachment(vec![0; 15 * 1024 * 1024 + 1]).await;

    response.assert_error(StatusCode::PAYLOAD_TOO_LARGE, "file_too_large");
}

#[sqlx::test]
async fn refuses_photo_without_vision_provider(pool: PgPool) {
    let (_server, chat) = start_test_chat_with(pool, &[("VISION_BASE_URL", None)]).await;

    let response = chat.post_attachment(build_png(32, 24)).await;

    response.assert_error(StatusCode::SERVICE_UNAVAILABLE, "capability_unavailable");
}

#[sqlx::test]
async fn refuses_attachment_of_another_user(pool: PgPool) {
    let (server, chat) = start_test_chat(pool).await;
    let message = chat.build_photo_message().await;
    let other_chat = server.sign_in_user(Plan::Free).await.create_chat().await;

    let response = other_chat
        .client
        .post(&other_chat.build_messages_path(), message)
        .await;

    response.assert_error(StatusCode::NOT_FOUND, "not_found");
}

#[sqlx::test]
async fn sends_photo_to_vision_provider_for_two_credits(pool: PgPool) {
    let (server, chat) = start_test_chat(pool).await;

    chat.send_photo()
        .await
        .assert_end("done", DEFAULT_REPLY, 48);

    assert_eq!(
        server.providers.get_requests(&VISION_STREAM)[0].count_images(),
        1
    );
}

#[sqlx::test]
async fn sends_photo_with_follow_up_for_two_credits(pool: PgPool) {
    let (server, chat) = start_test_chat(pool).await;
    chat.send_photo().await;

    chat.send_message("How old is it?")
        .await
        .assert_end("done", DEFAULT_REPLY, 46);

    assert_eq!(
        server.providers.get_requests(&VISION_STREAM)[1].count_images(),
        1
    );
}

#[sqlx::test]
async fn announces_cost_of_follow_up(pool: PgPool) {
    let (_server, chat) = start_test_chat(pool).await;

    chat.send_photo().await;

    assert_eq!(chat.get_conversation().await["nextMessageCost"], 2);
}

#[sqlx::test]
async fn costs_one_credit_once_photo_has_left_context(pool: PgPool) {
    let (_server, chat) = start_test_chat(pool).await;
    chat.send_photo().await;
    for _ in 0..9 {
        chat.send_message("Follow-up").await;
    }

    chat.send_message("Next")
        .await
        .assert_end("done", DEFAULT_REPLY, 50 - 10 * 2 - 1);
}

#[sqlx::test]
async fn blocks_and_refunds_flagged_photo(pool: PgPool) {
    let (server, chat) = start_test_chat(pool).await;
    server.providers.flag_images();

    chat.send_photo().await.assert_end("blocked", "", 50);
}

#[sqlx::test]
async fn checks_photo_with_vision_model_under_guard_protocol(pool: PgPool) {
    let (server, chat) =
        start_test_chat_with(pool, &[("MODERATION_PROTOCOL", Some("guard"))]).await;
    server
        .providers
        .enqueue_response(&VISION_COMPLETION, MockResponse::completion("unsafe"));

    chat.send_photo().await.assert_end("blocked", "", 50);
}

#[sqlx::test]
async fn answers_photo_when_check_and_reply_share_one_vision_permit(pool: PgPool) {
    let overrides = [
        ("MODERATION_PROTOCOL", Some("guard")),
        ("VISION_MAX_CONCURRENCY", Some("1")),
    ];
    let (server, chat) = start_test_chat_with(pool, &overrides).await;
    server
        .providers
        .enqueue_response(&VISION_COMPLETION, MockResponse::completion("safe"));

    chat.send_photo()
        .await
        .assert_end("done", DEFAULT_REPLY, 48);
}

#[sqlx::test]
async fn keeps_photo_when_prompt_is_edited(pool: PgPool) {
    let (_server, chat) = start_test_chat(pool).await;
    let original = chat.send_photo().await;

    let edited = chat.edit_prompt(&original, "Edited").await;

    edited.assert_end("done", DEFAULT_REPLY, 46);
    assert_eq!(
        edited.start["userMessage"]["attachmentUrl"],
        original.start["userMessage"]["attachmentUrl"]
    );
}

#[sqlx::test]
async fn deletes_photo_with_its_conversation(pool: PgPool) {
    let (server, chat) = start_test_chat(pool).await;
    chat.send_photo().await;
    assert_eq!(server.list_media_files().len(), 1);

    chat.client.delete(&chat.path).await.assert_success();

    wait_until("the photo is deleted", async || {
        server.list_media_files().is_empty().then_some(())
    })
    .await;
}
