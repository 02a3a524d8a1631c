use std::{
    any::Any,
    time::{Duration, Instant},
};

use axum::{
    Router,
    extract::{MatchedPath, Request},
    http::{Extensions, HeaderMap, StatusCode, Version, header},
    middleware::{Next, from_fn},
    response::{IntoResponse, Response},
};
use tower_http::{
    CompressionLevel,
    catch_panic::CatchPanicLayer,
    compression::{CompressionLayer, Predicate, predicate::SizeAbove},
    timeout::RequestBodyTimeoutLayer,
    trace::{DefaultOnResponse, TraceLayer},
};
use tracing::{Level, Span};
use uuid::Uuid;

use super::{ApiError, ErrorCode, body_drain::drain_refused_body};
use crate::telemetry;

pub(super) const BODY_INACTIVITY_TIMEOUT: Duration = Duration::from_secs(30);

pub fn apply_middleware(router: Router) -> Router {
    let compression = CompressionLayer::new()
        .quality(CompressionLevel::Fastest)
        .compress_when(SizeAbove::new(1024).and(is_json_response));
    let tracing = TraceLayer::new_for_http()
        .make_span_with(create_request_span)
        .on_response(DefaultOnResponse::new().level(Level::INFO))
        .on_failure(());
    router
        .fallback(async || ApiError::not_found("route"))
        .method_not_allowed_fallback(async || {
            ApiError::new(
                ErrorCode::MethodNotAllowed,
                "route does not support this method",
            )
        })
        .layer(RequestBodyTimeoutLayer::new(BODY_INACTIVITY_TIMEOUT))
        .layer(from_fn(drain_refused_body))
        .layer(compression)
        .layer(CatchPanicLayer::custom(build_panic_response))
        .layer(from_fn(measure_request))
        .layer(tracing)
}

async fn measure_request(request: Request, next: Next) -> Response {
    let start_time = Instant::now();
    let method = request.method().clone();
    let matched_path = request.extensions().get::<MatchedPath>().cloned();
    let response = next.run(request).await;
    let route = matched_path.as_ref().map(MatchedPath::as_str);
    telemetry::record_http_request(&method, route, response.status(), start_time.elapsed());
    response
}

/// Only JSON is compressed: compression would buffer reply streams and disable media ranges.
fn is_json_response(_: StatusCode, _: Version, headers: &HeaderMap, _: &Extensions) -> bool {
    headers
        .get(header::CONTENT_TYPE)
        .is_some_and(|value| value == "application/json")
}

/// Records the route pattern and not the URI, whose query can contain search text.
fn create_request_span(request: &Request) -> Span {
    let route = request
        .extensions()
        .get::<MatchedPath>()
        .map(MatchedPath::as_str);
    tracing::info_span!("request", id = %Uuid::new_v4(), method = %request.method(), route)
}

fn build_panic_response(_payload: Box<dyn Any + Send>) -> Response {
    ApiError::Internal(anyhow::anyhow!("handler panicked")).into_response()
}
