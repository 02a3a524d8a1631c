use std::io;
use std::pin::Pin;
use std::sync::Arc;
use std::time::Duration;

use bytes::Bytes;
use futures::StreamExt;
use futures::stream::BoxStream;
use reqwest::header::HeaderMap;
use reqwest::{Response, StatusCode};
use sse_stream::{Sse, SseByteStream};
use tokio::sync::OwnedSemaphorePermit;
use tokio::time::{Instant, Sleep, sleep, timeout};

use super::ProviderError;
use super::chat::Completion;
use super::reasoning::ReasoningFilter;
use super::throttled_socket::{ReadThrottle, ThrottleGuard};

const MAX_TEXT_BYTES: usize = 64 * 1024;
/// Bounds the memory of the SSE parser, which has no event size limit.
const MAX_BODY_BYTES: usize = 32 * 1024 * 1024;
const DRAIN_TIMEOUT: Duration = Duration::from_secs(1);

/// The text of a streamed completion. Dropping it closes the connection, which stops generation.
pub struct ChatStream {
    events: SseByteStream<BoxStream<'static, io::Result<Bytes>>>,
    reasoning_filter: ReasoningFilter,
    idle_timeout: Duration,
    /// Postponing one timer costs less than registering a new one for each event.
    idle_timer: Pin<Box<Sleep>>,
    text_byte_count: usize,
    is_finished: bool,
    read_throttle: Option<Arc<ReadThrottle>>,
    _throttle_guard: Option<ThrottleGuard>,
    _permit: OwnedSemaphorePermit,
}

impl ChatStream {
    pub(super) fn new(
        response: Response,
        permit: OwnedSemaphorePermit,
        idle_timeout: Duration,
    ) -> Self {
        Self {
            read_throttle: response.extensions().get().cloned(),
            _throttle_guard: None,
            events: SseByteStream::new(limit_body_size(response)),
            reasoning_filter: ReasoningFilter::default(),
            idle_timeout,
            idle_timer: Box::pin(sleep(idle_timeout)),
            text_byte_count: 0,
            is_finished: false,
            _permit: permit,
        }
    }

    /// Returns the next non-empty text, or `None` after a successful completion. Cancel safe.
    pub async fn read_text(&mut self) -> Result<Option<String>, ProviderError> {
        while !self.is_finished {
            let data = self.read_event_data().await?;
            let text = self.process_event(data)?;
            if !text.is_empty() {
                return Ok(Some(text));
            }
        }
        if self.text_byte_count == 0 {
            let reason = "stream finished without text".to_owned();
            return Err(ProviderError::InvalidResponse(reason));
        }
        Ok(None)
    }

    /// Reads the rest of the body once per tick, which delays its text and saves CPU.
    pub fn throttle_reads(&mut self) {
        if let Some(throttle) = self.read_throttle.take() {
            self._throttle_guard = Some(throttle.enable());
        }
    }

    /// Reads the events after `finish_reason` in the background: only a connection whose body
    /// was read to its end returns to the pool.
    pub fn release_connection(self) {
        tokio::spawn(timeout(DRAIN_TIMEOUT, self.events.count()));
    }

    /// Keep-alive comments do not extend the idle timeout.
    async fn read_event_data(&mut self) -> Result<String, ProviderError> {
        let deadline = Instant::now() + self.idle_timeout;
        self.idle_timer.as_mut().reset(deadline);
        while let Some(event) = self.read_event().await? {
            match event.data {
                Some(data) if data == "[DONE]" => break,
                Some(data) if !data.is_empty() => return Ok(data),
                _ => {}
            }
        }
        let reason = "stream ended without finish_reason".to_owned();
        Err(ProviderError::InvalidResponse(reason))
    }

    async fn read_event(&mut self) -> Result<Option<Sse>, ProviderError> {
        tokio::select! {
            biased;
            event = self.events.next() => event
                .transpose()
                .map_err(|error| ProviderError::InvalidResponse(error.to_string())),
            () = &mut self.idle_timer => Err(ProviderError::Timeout),
        }
    }

    fn process_event(&mut self, data: String) -> Result<String, ProviderError> {
        let completion: Completion = serde_json::from_str(&data)?;
        if completion.error.is_some() {
            return Err(ProviderError::from_response(
                StatusCode::OK,
                &HeaderMap::new(),
                data.into(),
            ));
        }
        let Some(choice) = completion.into_first_choice() else {
            return Ok(String::new());
        };
        self.is_finished = choice.finish_reason.is_some();

        let mut text = self.reasoning_filter.filter_text(choice.into_text()?);
        let remaining_bytes = MAX_TEXT_BYTES - self.text_byte_count;
        if text.len() >= remaining_bytes {
            text.truncate(text.floor_char_boundary(remaining_bytes));
            self.is_finished = true;
        }
        self.text_byte_count += text.len();
        Ok(text)
    }
}

fn limit_body_size(response: Response) -> BoxStream<'static, io::Result<Bytes>> {
    let mut byte_count = 0;
    let count_chunk = move |chunk: reqwest::Result<Bytes>| {
        let chunk = chunk.map_err(|error| io::Error::other(error.without_url()))?;
        byte_count += chunk.len();
        if byte_count > MAX_BODY_BYTES {
            return Err(io::Error::other(format!(
                "body exceeds {MAX_BODY_BYTES} bytes"
            )));
        }
        Ok(chunk)
    };
    response.bytes_stream().map(count_chunk).boxed()
}
