//! Discards the rest of a large request body that its handler has refused.
//!
//! Closing the connection instead would reset it while the client is still sending, and the client
//! would report a network error in place of the response.

use std::sync::Arc;

use axum::{
    body::{Body, BodyDataStream, HttpBody},
    extract::Request,
    middleware::Next,
    response::Response,
};
use futures::{StreamExt, stream};
use tokio::{sync::Mutex, time::timeout};

use super::middleware::BODY_INACTIVITY_TIMEOUT;

/// A body of this size fits the socket buffers, so its client is never left sending.
const SMALL_BODY_BYTES: u64 = 16 * 1024;
const MAX_DRAIN_BYTES: usize = 64 * 1024 * 1024;

type SharedChunks = Arc<Mutex<BodyDataStream>>;

pub async fn drain_refused_body(request: Request, next: Next) -> Response {
    let body_size = request.body().size_hint().exact();
    if body_size.is_some_and(|size| size <= SMALL_BODY_BYTES) {
        return next.run(request).await;
    }
    let (parts, body) = request.into_parts();
    let chunks = Arc::new(Mutex::new(body.into_data_stream()));
    let handler_body = build_body(Arc::clone(&chunks));
    let response = next.run(Request::from_parts(parts, handler_body)).await;
    if !response.status().is_success() {
        tokio::spawn(discard_chunks(chunks));
    }
    response
}

fn build_body(chunks: SharedChunks) -> Body {
    let read_chunk = async |chunks: SharedChunks| {
        let chunk = chunks.lock().await.next().await?;
        Some((chunk, chunks))
    };
    Body::from_stream(stream::unfold(chunks, read_chunk).fuse())
}

async fn discard_chunks(chunks: SharedChunks) {
    let mut chunks = chunks.lock().await;
    let mut byte_count = 0;
    while byte_count < MAX_DRAIN_BYTES
        && let Ok(Some(Ok(chunk))) = timeout(BODY_INACTIVITY_TIMEOUT, chunks.next()).await
    {
        byte_count += chunk.len();
    }
}

#[cfg(test)]
mod tests {
    use bytes::Bytes;

    use super::*;

    #[tokio::test]
    async fn stops_at_max_drain_bytes() {
        let chunk = Bytes::from(vec![0; MAX_DRAIN_BYTES / 64]);
        let body = Body::from_stream(stream::repeat(chunk).take(70).map(anyhow::Ok));
        let chunks = Arc::new(Mutex::new(body.into_data_stream()));

        discard_chunks(Arc::clone(&chunks)).await;

        assert_eq!(chunks.lock().await.by_ref().count().await, 6);
    }
}
