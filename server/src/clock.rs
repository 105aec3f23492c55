//! The wall clock, in the epoch milliseconds that the API and the database use.

pub const MINUTE_MS: i64 = 60_000;
pub const DAY_MS: i64 = 24 * 60 * MINUTE_MS;

pub fn get_current_time_ms() -> i64 {
    chrono::Utc::now().timestamp_millis()
}
