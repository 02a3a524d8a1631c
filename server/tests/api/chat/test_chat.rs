//! A signed-in user with a conversation.

use reqwest::{Method, RequestBuilder, StatusCode};
use serde_json::{Value, json};
use sqlx::PgPool;

use super::{ReplyEvents, ReplyStream};
use crate::{provider_mock::*, support::*};

#[derive(Clone)]
pub struct TestChat {
    pub client: TestClient,
    /// `/conversations/{id}`
    pub path: String,
}

/// Starts a server with one Free user, who has 50 credits and an empty conversation.
pub async fn start_test_chat(pool: PgPool) -> (TestServer, TestChat) {
    start_test_chat_with(pool, &[]).await
}

pub async fn start_test_chat_with(
    pool: PgPool,
    overrides: &[(&str, Option<&str>)],
) -> (TestServer, TestChat) {
    let server = start_test_server_with(pool, overrides).await;
    let chat = server.sign_in_user(Plan::Free).await.create_chat().await;
    (server, chat)
}

impl TestClient {
    pub async fn create_chat(&self) -> TestChat {
        self.create_chat_with(json!({})).await
    }

    pub async fn create_chat_with(&self, body: Value) -> TestChat {
        let conversation = self
            .post("/conversations", body)
            .await
            .assert_success()
            .parse_json();
        let path = format!("/conversations/{}", conversation["id"].as_str().unwrap());
        TestChat {
            client: self.clone(),
            path,
        }
    }
}

impl TestChat {
    pub fn connect_to(&self, replica: &TestServer) -> Self {
        Self {
            client: self.client.connect_to(replica),
            ..self.clone()
        }
    }

    pub fn build_post_request(&self, path: &str, body: Value) -> RequestBuilder {
        self.client.build_request(Method::POST, path).json(&body)
    }

    pub fn build_messages_path(&self) -> String {
        format!("{}/messages", self.path)
    }

    pub fn build_send_request(&self, text: &str) -> RequestBuilder {
        self.build_post_request(&self.build_messages_path(), json!({ "text": text }))
    }

    pub async fn start_reply(&self, text: &str) -> ReplyStream {
        ReplyStream::open(self.build_send_request(text)).await
    }

    pub async fn send_message(&self, text: &str) -> ReplyEvents {
        read_reply(self.build_send_request(text)).await
    }

    /// Starts a reply that has delivered `"First "`, and finishes with `"second"` once the gate
    /// is open.
    pub async fn start_paused_reply(&self, server: &TestServer) -> (ReplyStream, Gate) {
        let gate = server.enqueue_paused_reply("First ", "second");
        let mut stream = self.start_reply("Question").await;
        stream.read_until("delta").await;
        (stream, gate)
    }

    pub async fn resume_reply(&self, reply: &ReplyEvents) -> ReplyStream {
        ReplyStream::open(
            self.client
                .build_request(Method::GET, &reply.build_reply_path("stream")),
        )
        .await
    }

    pub async fn stop_reply(&self, reply: &ReplyEvents) {
        self.client
            .post(&reply.build_reply_path("stop"), json!({}))
            .await
            .assert_success();
    }

    pub async fn regenerate_reply(&self, reply: &ReplyEvents) -> ReplyEvents {
        read_reply(
            self.client
                .build_request(Method::POST, &reply.build_reply_path("regenerate")),
        )
        .await
    }

    pub async fn edit_prompt(&self, reply: &ReplyEvents, text: &str) -> ReplyEvents {
        read_reply(self.build_post_request(&reply.build_edit_path(), json!({ "text": text }))).await
    }

    pub async fn report_reply(&self, reply: &ReplyEvents) {
        let report =
            json!({ "targetType": "message", "targetId": reply.get_reply_id(), "reason": "wrong" });
        self.client.post("/reports", report).await.assert_success();
    }

    pub async fn get_conversation(&self) -> Value {
        self.client.get_json(&self.path).await
    }

    pub async fn update_conversation(&self, update: Value) {
        self.client.patch(&self.path, update).await.assert_success();
    }

    pub async fn update_preferences(&self, preferences: Value) {
        self.client
            .patch("/account", preferences)
            .await
            .assert_success();
    }

    /// Returns `field_name` of each message, oldest first.
    pub async fn list_message_fields(&self, field_name: &str) -> Vec<Value> {
        let mut values = self
            .list_fields(&self.build_messages_path(), field_name)
            .await;
        values.reverse();
        values
    }

    pub async fn wait_for_message_fields(&self, field_name: &str, expected_values: &[&str]) {
        wait_until(
            &format!("each {field_name} is as in {expected_values:?}"),
            async || (self.list_message_fields(field_name).await == expected_values).then_some(()),
        )
        .await;
    }

    /// Returns `field_name` of each of the user's conversations, in list order.
    pub async fn list_conversation_fields(&self, field_name: &str) -> Vec<Value> {
        self.list_fields("/conversations", field_name).await
    }

    pub async fn count_search_results(&self, query: &str) -> usize {
        let request = self
            .client
            .build_request(Method::GET, "/conversations")
            .query(&[("query", query)]);
        let page = send_request(request).await.assert_success().parse_json();
        page["items"].as_array().unwrap().len()
    }

    /// Follows the cursors with a small page size, so that every list also exercises pagination.
    async fn list_fields(&self, path: &str, field_name: &str) -> Vec<Value> {
        let mut values = Vec::new();
        let mut page = self.client.get_json(&format!("{path}?limit=2")).await;
        loop {
            let items = page["items"].as_array().unwrap();
            values.extend(items.iter().map(|item| item[field_name].clone()));
            let Some(cursor) = page["nextCursor"].as_str() else {
                return values;
            };
            page = self
                .client
                .get_json(&format!("{path}?limit=2&cursor={cursor}"))
                .await;
        }
    }
}

impl TestServer {
    pub fn enqueue_reply(&self, text: &str) {
        self.providers
            .enqueue_response(&CHAT_STREAM, MockResponse::reply(&[text]));
    }

    /// The returned gate releases `last_text`.
    pub fn enqueue_paused_reply(&self, first_text: &str, last_text: &str) -> Gate {
        let gate = Gate::default();
        let response = MockResponse::stream([
            BodyPart::delta(first_text),
            BodyPart::WaitFor(gate.clone()),
            BodyPart::delta(last_text),
            BodyPart::finish("stop"),
        ]);
        self.providers.enqueue_response(&CHAT_STREAM, response);
        gate
    }

    pub fn enqueue_reply_failure(&self) {
        let response = MockResponse::error(StatusCode::INTERNAL_SERVER_ERROR, "out of memory");
        self.providers.enqueue_response(&CHAT_STREAM, response);
    }

    pub fn count_chat_requests(&self) -> usize {
        self.providers.get_requests(&CHAT_STREAM).len()
    }

    pub fn get_last_chat_request(&self) -> RecordedRequest {
        self.providers.get_requests(&CHAT_STREAM).pop().unwrap()
    }

    pub fn get_last_reply_language(&self) -> String {
        let request = self.get_last_chat_request();
        let mut lines = request.get_system_prompt().lines();
        lines
            .find_map(|line| line.strip_prefix("Reply language: "))
            .unwrap()
            .to_owned()
    }

    /// Returns the messages of the last chat request, without the system message.
    pub fn get_last_chat_context(&self) -> Vec<String> {
        let request = self.get_last_chat_request();
        request
            .get_message_texts()
            .into_iter()
            .skip(1)
            .map(str::to_owned)
            .collect()
    }
}

pub async fn read_reply(request: RequestBuilder) -> ReplyEvents {
    ReplyStream::open(request).await.read_to_end().await
}
