//! Discards the rest of a large request body that its handler has refused.
//!
//! Closing the connection instead would reset it while the client is still sending, and the client
//! would report a network error in place of the response.

use std::{sync::Arc, time::Duration};

use axum::{
    body::{Body, BodyDataStream, HttpBody},
    extract::Request,
    middleware::Next,
    response::Response,
};
use bytes::Bytes;
use futures::{Stream, StreamExt, TryStreamExt, future, stream};
use tokio::{sync::Mutex, time::timeout};

/// A body of this size fits the socket buffers, so its client is never left sending.
const SMALL_BODY_BYTES: u64 = 16 * 1024;
const DRAIN_TIMEOUT: Duration = Duration::from_secs(30);

pub async fn drain_refused_body(request: Request, next: Next) -> Response {
    let body_size = request.body().size_hint().exact();
    if body_size.is_some_and(|size| size <= SMALL_BODY_BYTES) {
        return next.run(request).await;
    }
    let (parts, body) = request.into_parts();
    let chunks = Arc::new(Mutex::new(body.into_data_stream()));
    let handler_body = Body::from_stream(share_chunks(Arc::clone(&chunks)));
    let response = next.run(Request::from_parts(parts, handler_body)).await;
    if !response.status().is_success() {
        let drain = share_chunks(chunks).try_for_each(|_chunk| future::ok(()));
        tokio::spawn(timeout(DRAIN_TIMEOUT, drain));
    }
    response
}

fn share_chunks(
    chunks: Arc<Mutex<BodyDataStream>>,
) -> impl Stream<Item = Result<Bytes, axum::Error>> {
    let read_chunk = async |chunks: Arc<Mutex<BodyDataStream>>| {
        let chunk = chunks.lock().await.next().await?;
        Some((chunk, chunks))
    };
    stream::unfold(chunks, read_chunk).fuse()
}
