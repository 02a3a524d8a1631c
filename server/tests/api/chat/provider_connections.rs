use std::collections::HashSet;

use sqlx::PgPool;

use super::start_test_chat;
use crate::{provider_mock::*, support::*};

impl TestServer {
    /// Moves the chat provider to HTTPS with the server's own certificate, and returns its path.
    async fn enable_provider_tls(&mut self) -> String {
        let variables = self.settings.get_variables();
        let certificate_path = variables["TLS_CERTIFICATE_PATH"].clone();
        let key_path = &variables["TLS_KEY_PATH"];
        let address = self
            .providers
            .start_tls_listener(&certificate_path, key_path)
            .await;
        self.settings
            .set_value("CHAT_BASE_URL", format!("https://{address}/chat/v1"));
        certificate_path
    }
}

/// Only Linux reads its trusted certificates from `SSL_CERT_FILE`.
#[cfg(target_os = "linux")]
#[sqlx::test]
async fn streams_paced_reply_over_tls(pool: PgPool) {
    let (mut server, chat) = start_test_chat(pool).await;
    let certificate_path = server.enable_provider_tls().await;
    server.settings.set_value("SSL_CERT_FILE", certificate_path);
    let _process = server.replace_with_process().await;
    server.providers.enqueue_response(
        &CHAT_STREAM,
        MockResponse::reply(&["لفظ "; 20]).with_pacing(),
    );

    let reply = chat.send_message("Question").await;

    reply.assert_end("done", &"لفظ ".repeat(20), 49);
}

#[sqlx::test]
async fn sends_nothing_to_provider_with_untrusted_certificate(pool: PgPool) {
    let (mut server, chat) = start_test_chat(pool).await;
    server.enable_provider_tls().await;
    server.restart().await;

    let reply = chat.send_message("Question").await;

    reply.assert_end("failed", "", 50);
    assert_eq!(server.count_chat_requests(), 0);
}

#[sqlx::test]
async fn reuses_connection_of_paced_reply(pool: PgPool) {
    let (server, chat) = start_test_chat(pool).await;
    server.providers.set_responder(&CHAT_STREAM, |_| {
        MockResponse::reply(&["لفظ "; 20]).with_pacing()
    });

    let mut client_addresses = HashSet::new();

    // A reply ends before its connection returns to the pool, so the next one may open another.
    let reply = wait_until("a connection is reused", async || {
        let reply = chat.send_message("Question").await;
        let is_new_connection =
            client_addresses.insert(server.get_last_chat_request().client_address);
        (!is_new_connection).then_some(reply)
    })
    .await;

    assert_eq!(reply.deltas.concat(), "لفظ ".repeat(20));
}

#[sqlx::test]
async fn ignores_proxy_variable(pool: PgPool) {
    let (mut server, chat) = start_test_chat(pool).await;
    let proxy = ProviderMock::start().await;
    server
        .settings
        .set_value("HTTP_PROXY", proxy.get_base_url("proxy"));
    let _process = server.replace_with_process().await;

    chat.send_message("Question")
        .await
        .assert_end("done", DEFAULT_REPLY, 49);

    assert!(proxy.get_requests(&CHAT_STREAM).is_empty());
    assert!(proxy.get_requests(&MODERATION).is_empty());
}
