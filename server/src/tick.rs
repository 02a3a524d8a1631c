//! The clock on which replies are read from providers and sent to clients. Sharing it lets one
//! wake-up of the runtime serve all streams.

use std::{sync::LazyLock, time::Duration};

use tokio::time::Instant;

pub const TICK_INTERVAL: Duration = Duration::from_millis(50);

static FIRST_TICK: LazyLock<Instant> = LazyLock::new(Instant::now);

pub fn get_next_tick() -> Instant {
    *FIRST_TICK + calculate_next_tick(FIRST_TICK.elapsed())
}

/// Returns the first multiple of `TICK_INTERVAL` after `elapsed`.
fn calculate_next_tick(elapsed: Duration) -> Duration {
    let phase = Duration::from_nanos_u128(elapsed.as_nanos() % TICK_INTERVAL.as_nanos());
    elapsed - phase + TICK_INTERVAL
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn returns_same_tick_throughout_one_interval() {
        for elapsed in [100, 101, 149].map(Duration::from_millis) {
            assert_eq!(calculate_next_tick(elapsed), Duration::from_millis(150));
        }
    }
}
