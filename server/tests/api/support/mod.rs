pub mod app_store;
pub mod device;
pub mod play_mock;
pub mod server;
pub mod smtp_listener;
pub mod socket;

/// Bounds a wait that a passing test ends at once.
pub const WAIT_TIMEOUT: std::time::Duration = std::time::Duration::from_secs(20);
