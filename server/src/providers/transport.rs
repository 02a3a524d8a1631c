//! The connection pools that all capabilities share.
//!
//! Both use HTTP/1.1, because HTTP/2 would queue requests beyond the peer's stream limit on a
//! single connection. Neither follows a redirect or uses a proxy, which would bypass
//! `TRUSTED_PLAINTEXT_HOSTS`.

use std::time::Duration;

use hyper_rustls::{HttpsConnector, HttpsConnectorBuilder};
use hyper_util::client::legacy::{self as hyper_client, connect::HttpConnector};
use hyper_util::rt::{TokioExecutor, TokioIo, TokioTimer};
use reqwest::{Body, Method, RequestBuilder, Response, header::ACCEPT, redirect};
use rustls::crypto::aws_lc_rs;
use tokio::net::TcpStream;
use tower::util::MapResponse;
use url::Url;

use super::ProviderError;
use super::throttled_socket::ThrottledSocket;

/// llama.cpp and uvicorn close idle connections after 5 s.
const POOL_IDLE_TIMEOUT: Duration = Duration::from_secs(4);

type WrapSocket = fn(TokioIo<TcpStream>) -> TokioIo<ThrottledSocket>;
type StreamClient =
    hyper_client::Client<HttpsConnector<MapResponse<HttpConnector, WrapSocket>>, Body>;

pub struct Transport {
    client: reqwest::Client,
    /// Uses hyper directly, because reqwest cannot be given a [`ThrottledSocket`].
    stream_client: StreamClient,
}

impl Transport {
    pub fn new() -> anyhow::Result<Self> {
        let client = reqwest::Client::builder()
            .http1_only()
            .no_proxy()
            .redirect(redirect::Policy::none())
            .pool_idle_timeout(POOL_IDLE_TIMEOUT)
            .build()?;
        Ok(Self {
            client,
            stream_client: build_stream_client()?,
        })
    }

    pub fn build_request(&self, method: Method, url: Url) -> RequestBuilder {
        self.client.request(method, url)
    }

    /// Sends `request` on a [`ThrottledSocket`].
    pub async fn open_stream(&self, request: RequestBuilder) -> Result<Response, ProviderError> {
        // reqwest adds this header only to the requests that it sends.
        let request = request.header(ACCEPT, "*/*").build()?;
        let response = self.stream_client.request(request.try_into()?).await?;
        Ok(response.map(Body::wrap).into())
    }
}

fn build_stream_client() -> std::io::Result<StreamClient> {
    let mut tcp_connector = HttpConnector::new();
    tcp_connector.enforce_http(false);
    tcp_connector.set_nodelay(true);
    let wrap_socket: WrapSocket = |socket| TokioIo::new(ThrottledSocket::new(socket.into_inner()));
    let connector = HttpsConnectorBuilder::new()
        .with_provider_and_platform_verifier(aws_lc_rs::default_provider())?
        .https_or_http()
        .enable_http1()
        .wrap_connector(MapResponse::new(tcp_connector, wrap_socket));
    Ok(hyper_client::Client::builder(TokioExecutor::new())
        .pool_timer(TokioTimer::new())
        .pool_idle_timeout(POOL_IDLE_TIMEOUT)
        .build(connector))
}

#[cfg(test)]
mod tests {
    use std::sync::Arc;

    use axum::Router;
    use tokio::net::TcpListener;

    use super::*;
    use crate::providers::throttled_socket::ReadThrottle;

    #[tokio::test]
    async fn attaches_read_throttle_to_streamed_response() {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let url = format!("http://{}", listener.local_addr().unwrap());
        tokio::spawn(axum::serve(listener, Router::new()).into_future());
        let transport = Transport::new().unwrap();
        let request = transport.build_request(Method::GET, url.parse().unwrap());

        let response = transport.open_stream(request).await.unwrap();

        assert!(response.extensions().get::<Arc<ReadThrottle>>().is_some());
    }
}
