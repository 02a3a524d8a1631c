use std::{cell::Cell, net::TcpListener, time::Duration};

use axum::{
    http::{StatusCode, header::RETRY_AFTER},
    response::IntoResponse,
};
use futures::future::{join_all, join3};
use khayal_server::{http::ApiError, request_queue::RequestQueue};
use sqlx::postgres::{PgConnectOptions, PgPoolOptions};

const REQUEST_COUNT: usize = 20;

#[sqlx::test(migrations = false)]
async fn accepted_work_does_not_wait_for_request_backlog(
    _: PgPoolOptions,
    connect_options: PgConnectOptions,
) {
    let pool = PgPoolOptions::new()
        .max_connections(1)
        .connect_lazy_with(connect_options);
    let queue = RequestQueue::new(pool.clone());
    let busy_connection = pool.acquire().await.unwrap();
    let served_request_count = Cell::new(0);
    let requests = join_all((0..REQUEST_COUNT).map(async |_| {
        queue.acquire_connection().await.unwrap();
        served_request_count.update(|count| count + 1);
    }));
    let final_write = async {
        pool.acquire().await.unwrap();
        served_request_count.get()
    };

    let (_, preceding_request_count, ()) =
        join3(requests, final_write, async { drop(busy_connection) }).await;

    pool.close().await;
    assert_eq!(preceding_request_count, 1);
}

#[tokio::test]
async fn request_without_connection_gets_503_with_retry_after() {
    let silent_database = TcpListener::bind("127.0.0.1:0").unwrap();
    let pool = PgPoolOptions::new()
        .max_connections(1)
        .acquire_timeout(Duration::from_millis(50))
        .connect_lazy(&format!(
            "postgres://{}",
            silent_database.local_addr().unwrap()
        ))
        .unwrap();
    let queue = RequestQueue::new(pool);

    let results = join_all((0..REQUEST_COUNT).map(|_| queue.acquire_connection())).await;

    for result in results {
        let response = ApiError::from(result.unwrap_err()).into_response();
        assert_eq!(response.status(), StatusCode::SERVICE_UNAVAILABLE);
        assert!(response.headers().contains_key(RETRY_AFTER));
    }
}
