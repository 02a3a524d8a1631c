use std::net::SocketAddr;

use reqwest::{Certificate, ClientBuilder, Method, RequestBuilder, multipart::Form};
use serde_json::Value;
use uuid::Uuid;

use super::{TestResponse, TestServer, send_request, settings::TLS_IDENTITY};

/// An HTTPS client. Until it has a session, `user_id` is nil and `email` is empty.
#[derive(Clone)]
pub struct TestClient {
    pub user_id: Uuid,
    pub email: String,
    pub token: Option<String>,
    server_address: SocketAddr,
    http_client: reqwest::Client,
}

impl TestClient {
    pub fn new(server_address: SocketAddr) -> Self {
        Self {
            user_id: Uuid::nil(),
            email: String::new(),
            token: None,
            server_address,
            http_client: configure_http_client().build().unwrap(),
        }
    }

    /// `session` is the body of a successful sign-in.
    pub fn with_session(self, session: &Value) -> Self {
        Self {
            user_id: session["account"]["id"].as_str().unwrap().parse().unwrap(),
            email: session["account"]["email"].as_str().unwrap().to_owned(),
            token: session["token"].as_str().map(str::to_owned),
            ..self
        }
    }

    /// Returns a client with the same session on another replica.
    pub fn connect_to(&self, server: &TestServer) -> Self {
        Self {
            server_address: server.address,
            ..self.clone()
        }
    }

    /// Returns a client with the same session that does not negotiate HTTP/2.
    pub fn with_http1(self) -> Self {
        Self {
            http_client: configure_http_client().http1_only().build().unwrap(),
            ..self
        }
    }

    pub fn build_request(&self, method: Method, path: &str) -> RequestBuilder {
        let request = self
            .http_client
            .request(method, format!("https://{}{path}", self.server_address));
        match &self.token {
            Some(token) => request.bearer_auth(token),
            None => request,
        }
    }

    pub async fn get(&self, path: &str) -> TestResponse {
        send_request(self.build_request(Method::GET, path)).await
    }

    pub async fn delete(&self, path: &str) -> TestResponse {
        send_request(self.build_request(Method::DELETE, path)).await
    }

    pub async fn post(&self, path: &str, body: Value) -> TestResponse {
        send_request(self.build_request(Method::POST, path).json(&body)).await
    }

    pub async fn patch(&self, path: &str, body: Value) -> TestResponse {
        send_request(self.build_request(Method::PATCH, path).json(&body)).await
    }

    pub async fn put(&self, path: &str, body: Value) -> TestResponse {
        send_request(self.build_request(Method::PUT, path).json(&body)).await
    }

    pub async fn post_with_key(
        &self,
        path: &str,
        body: Value,
        idempotency_key: &str,
    ) -> TestResponse {
        let request = self.build_request(Method::POST, path).json(&body);
        send_request(request.header("Idempotency-Key", idempotency_key)).await
    }

    pub async fn post_multipart(&self, path: &str, form: Form) -> TestResponse {
        send_request(self.build_request(Method::POST, path).multipart(form)).await
    }

    /// Returns the body of a GET that must succeed.
    pub async fn get_json(&self, path: &str) -> Value {
        self.get(path).await.assert_success().parse_json()
    }

    pub async fn get_credit_balance(&self) -> i64 {
        self.get_json("/account").await["creditBalance"]
            .as_i64()
            .unwrap()
    }
}

fn configure_http_client() -> ClientBuilder {
    let certificate = Certificate::from_der(TLS_IDENTITY.cert.der()).unwrap();
    reqwest::Client::builder()
        .tls_certs_only([certificate])
        .no_proxy()
}
