//! Configuration shared by the property tests.

use proptest::test_runner::{Config, RngSeed};

/// Uses a fixed seed, so that every run generates the same cases.
pub fn build_seeded_config() -> Config {
    Config {
        rng_seed: RngSeed::Fixed(1947),
        failure_persistence: None,
        ..Config::default()
    }
}
