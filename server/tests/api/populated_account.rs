//! An account that has used every feature, for the tests that cut across features.

use std::io::Cursor;

use image::{ImageFormat, RgbImage};
use reqwest::multipart::{Form, Part};
use serde_json::{Value, json};

use crate::{
    chat::{ReplyEvents, TestChat, read_reply},
    creations::{build_audio_request, build_image_request, build_video_request},
    documents::TestDocument,
    passkeys::PasskeyDevice,
    support::{Plan, TestClient, TestServer, build_speech_wav},
    voices::build_recording_form,
};

/// Every text that the user enters, so that a search for it finds any leak.
pub const PRIVATE_TEXT: &str = "Zubaida راز";

/// A Business owner with one member, a sent and a received invite, and content of every kind.
pub struct PopulatedAccount {
    pub client: TestClient,
    pub member: TestClient,
    /// The owner of another team, who sent `received_invite`.
    pub other_owner: TestClient,
    pub received_invite: Value,
    pub passkey: Value,
    pub prompt_id: String,
    pub document: TestDocument,
    pub chat: TestChat,
    pub reply: ReplyEvents,
    pub voice: Value,
    pub image: Value,
}

impl TestServer {
    pub async fn populate_account(&self) -> PopulatedAccount {
        let (client, member) = self.create_team().await;
        let other_owner = self.sign_in_user(Plan::Business).await;
        client.create_invite("invited@example.com").await;
        let preferences = json!({ "customInstructions": PRIVATE_TEXT });
        client.patch("/account", preferences).await.assert_success();

        let voice = client.clone_voice(PRIVATE_TEXT).await;
        generate_creation(
            &client,
            build_audio_request(PRIVATE_TEXT, voice["id"].as_str()),
        )
        .await;
        generate_creation(&client, build_video_request(5)).await;
        let reported_image = generate_creation(&client, build_image_request(1)).await;
        report_item(&client, "creation", &reported_image["id"]).await;

        let document = client.upload_document(PRIVATE_TEXT).await;
        let document_chat = client
            .create_chat_with(json!({ "documentId": document.id }))
            .await;
        let reported_reply = document_chat.send_message(PRIVATE_TEXT).await;
        report_item(&client, "message", &reported_reply.end["message"]["id"]).await;

        let chat = client.create_chat().await;
        for path in ["/transcriptions", &format!("{}/voice-turns", chat.path)] {
            let form = build_recording_form(build_speech_wav(2.0));
            client.post_multipart(path, form).await.assert_success();
        }

        PopulatedAccount {
            received_invite: other_owner.create_invite(&client.email).await,
            passkey: PasskeyDevice::default().register_passkey(&client).await,
            prompt_id: client.create_prompt(PRIVATE_TEXT).await,
            reply: send_photo_message(&chat).await,
            image: generate_creation(&client, build_image_request(1)).await,
            client,
            member,
            other_owner,
            document,
            chat,
            voice,
        }
    }
}

async fn generate_creation(client: &TestClient, mut request: Value) -> Value {
    request["prompt"] = json!(PRIVATE_TEXT);
    let creation = client.generate_creation(request).await;
    assert_eq!(creation["status"], "done", "{creation}");
    creation
}

async fn report_item(client: &TestClient, target_type: &str, target_id: &Value) {
    let report = json!({
        "targetType": target_type,
        "targetId": target_id,
        "reason": "other",
        "note": PRIVATE_TEXT,
    });
    client.post("/reports", report).await.assert_success();
}

async fn send_photo_message(chat: &TestChat) -> ReplyEvents {
    let mut png = Cursor::new(Vec::new());
    RgbImage::new(32, 24)
        .write_to(&mut png, ImageFormat::Png)
        .unwrap();
    let form = Form::new().part("file", Part::bytes(png.into_inner()).file_name("photo.png"));
    let attachment = chat
        .client
        .post_multipart("/attachments", form)
        .await
        .assert_success()
        .parse_json();
    let message = json!({ "text": PRIVATE_TEXT, "attachmentId": attachment["id"] });
    read_reply(chat.build_post_request(&chat.build_messages_path(), message)).await
}
