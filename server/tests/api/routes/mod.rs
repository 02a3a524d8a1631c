//! Rules that hold for every operation in `openapi.json`.

mod authorization;
mod malformed_input;

use reqwest::{Method, RequestBuilder};
use serde_json::{Value, json};

use crate::{
    creations::{build_audio_request, build_image_request, build_video_request},
    populated_account::PopulatedAccount,
    support::{TestClient, build_speech_wav},
    voices::build_recording_form,
};

struct Operation {
    /// Such as `GET /documents/{id}`.
    name: String,
    method: Method,
    route: String,
    is_public: bool,
    content_type: Option<String>,
}

fn list_operations() -> Vec<Operation> {
    let document: Value = serde_json::from_str(include_str!("../../../openapi.json")).unwrap();
    let mut operations = Vec::new();
    for (route, path_item) in document["paths"].as_object().unwrap() {
        for (method, operation) in path_item.as_object().unwrap() {
            let method: Method = method.to_uppercase().parse().unwrap();
            let content = operation["requestBody"]["content"].as_object();
            operations.push(Operation {
                name: format!("{method} {route}"),
                method,
                route: route.clone(),
                is_public: operation["security"] == json!([{}]),
                content_type: content.and_then(|content| content.keys().next().cloned()),
            });
        }
    }
    operations
}

impl Operation {
    /// Fills in the route's parameters with a resource of `account`.
    fn build_path(&self, account: &PopulatedAccount) -> String {
        let Some((collection, parameters)) = self.route.split_once("/{") else {
            return self.route.clone();
        };
        let (_, action) = parameters.split_once('}').unwrap();
        let build_item_path =
            |item: &Value| format!("{collection}/{}", item["id"].as_str().unwrap());
        let item_path = match (collection, action) {
            ("/account/passkeys", _) => build_item_path(&account.passkey),
            ("/conversations", _) => account.chat.path.clone(),
            ("/creations", _) => build_item_path(&account.image),
            ("/documents", _) => account.document.build_path(),
            ("/media", _) => account.image["fileUrl"].as_str().unwrap().to_owned(),
            ("/messages", "/edit") => build_item_path(&account.reply.start["userMessage"]),
            ("/messages", _) => build_item_path(&account.reply.start["assistantMessage"]),
            ("/prompts", _) => format!("{collection}/{}", account.prompt_id),
            ("/team/invites", _) => build_item_path(&account.received_invite),
            ("/team/members", _) => format!("{collection}/{}", account.member.user_id),
            ("/voice-previews", _) => format!("{collection}/default-en.m4a"),
            ("/voices", _) => build_item_path(&account.voice),
            _ => panic!("add a resource for {} to `build_path`", self.name),
        };
        item_path + &action.replace("{pageNumber}", "1")
    }

    /// Returns well-formed JSON bodies, so that a request gets past validation.
    fn list_example_bodies(&self, account: &PopulatedAccount) -> Vec<Value> {
        if self.content_type.as_deref() != Some("application/json") {
            return Vec::new();
        }
        let body = match self.route.as_str() {
            "/account" if self.method == Method::DELETE => json!({ "confirmation": "DELETE" }),
            "/account" => json!({
                "language": "ur",
                "replyLanguage": "auto",
                "defaultVoiceId": "default",
                "customInstructions": "Be brief.",
            }),
            "/account/entitlement" => json!({ "receipt": "receipt" }),
            "/account/passkeys" | "/auth/passkey/verify" => {
                json!({ "challengeId": account.passkey["id"], "credential": {} })
            }
            "/auth/code" => json!({ "email": "omar@example.com", "language": "ur" }),
            "/auth/verify" => json!({ "email": "omar@example.com", "code": "408615" }),
            "/conversations" => json!({ "id": null, "documentId": account.document.id }),
            "/conversations/{id}" => json!({ "title": "Title", "isPinned": true }),
            "/conversations/{id}/messages" => json!({ "text": "Hello", "attachmentId": null }),
            "/creations" => {
                let audio_request = build_audio_request("Hello", Some("default"));
                return vec![
                    build_image_request(1),
                    build_video_request(5),
                    audio_request,
                ];
            }
            "/messages/{id}/edit" => json!({ "text": "Hello" }),
            "/prompts" | "/prompts/{id}" => json!({
                "category": "writing",
                "target": "chat",
                "title": "Title",
                "body": "Body",
                "language": "en",
            }),
            "/reports" => json!({
                "targetType": "creation",
                "targetId": account.image["id"],
                "reason": "other",
                "note": "Note",
            }),
            "/team/invites" => json!({ "email": "omar@example.com" }),
            "/voices/{id}" => json!({ "name": "Name" }),
            _ => panic!("add a body for {} to `list_example_bodies`", self.name),
        };
        vec![body]
    }

    /// Returns a request without a body from `client` for a resource of `account`.
    fn build_request(&self, client: &TestClient, account: &PopulatedAccount) -> RequestBuilder {
        client.build_request(self.method.clone(), &self.build_path(account))
    }

    fn build_valid_request(
        &self,
        client: &TestClient,
        account: &PopulatedAccount,
    ) -> RequestBuilder {
        let request = self.build_request(client, account);
        match self.content_type.as_deref() {
            None => request,
            Some("multipart/form-data") => {
                request.multipart(build_recording_form(build_speech_wav(2.0)))
            }
            Some(_) => request.json(&self.list_example_bodies(account)[0]),
        }
    }
}
