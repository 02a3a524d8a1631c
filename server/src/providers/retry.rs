use std::time::Duration;

use backon::{ExponentialBuilder, Retryable};

use super::error::{ProviderError, RetryAdvice};

const BACKOFF: ExponentialBuilder = ExponentialBuilder::new()
    .with_min_delay(Duration::from_millis(500))
    .with_max_times(2)
    .with_jitter();

/// Selects the failures after which a request is repeated.
#[derive(Clone, Copy, Debug)]
pub enum RetryPolicy {
    /// Retries every transient failure. Status 500 is often deterministic and is not retried.
    Idempotent,
    /// Retries only failures that prove that the provider did not accept the request.
    NonIdempotent,
}

impl RetryPolicy {
    pub(super) async fn run_with_retries<T, Attempt>(
        self,
        start_attempt: impl FnMut() -> Attempt,
    ) -> Result<T, ProviderError>
    where
        Attempt: Future<Output = Result<T, ProviderError>>,
    {
        start_attempt
            .retry(BACKOFF)
            .when(|error| self.allows_retry(error))
            .adjust(|error, backoff| {
                backoff.map(|delay| get_requested_delay(error).unwrap_or(delay))
            })
            .notify(|error, delay| tracing::warn!(%error, ?delay, "retrying provider call"))
            .await
    }

    fn allows_retry(self, error: &ProviderError) -> bool {
        match error {
            ProviderError::Transport(error) => match self {
                Self::Idempotent => true,
                Self::NonIdempotent => error.is_connect(),
            },
            ProviderError::StreamTransport(_) => matches!(self, Self::Idempotent),
            ProviderError::Status {
                retry_advice: RetryAdvice::Never,
                ..
            } => false,
            ProviderError::Status { status, .. } => match self {
                Self::Idempotent => matches!(status.as_u16(), 408 | 429 | 502 | 503 | 504),
                Self::NonIdempotent => matches!(status.as_u16(), 429 | 503),
            },
            _ => false,
        }
    }
}

fn get_requested_delay(error: &ProviderError) -> Option<Duration> {
    match error {
        ProviderError::Status {
            retry_advice: RetryAdvice::After(delay),
            ..
        } => Some(*delay),
        _ => None,
    }
}
