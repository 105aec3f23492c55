//! Scalars whose range is checked as they are deserialised.

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

const MAX_TIMESTAMP_MS: i64 = 253_402_300_799_999;
const MAX_DISTANCE_M: f64 = 10_000_000.0;
const MAX_CONTENT_ID_LENGTH: usize = 64;

/// Epoch milliseconds, from 0 to the end of the year 9999.
#[derive(Debug, Clone, Copy, PartialEq, Eq, PartialOrd, Ord, Serialize, Deserialize, ToSchema)]
#[serde(try_from = "i64")]
pub struct Timestamp(i64);

impl Timestamp {
    pub const ZERO: Self = Self(0);
}

impl TryFrom<i64> for Timestamp {
    type Error = String;

    fn try_from(value: i64) -> Result<Self, String> {
        if (0..=MAX_TIMESTAMP_MS).contains(&value) {
            Ok(Self(value))
        } else {
            Err(format!("{value} is not between 0 and {MAX_TIMESTAMP_MS}"))
        }
    }
}

/// Metres, from 0 to 10,000,000.
#[derive(Debug, Clone, Copy, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(try_from = "f64")]
pub struct Distance(f64);

impl Distance {
    pub fn compare(self, other: Self) -> std::cmp::Ordering {
        self.0.total_cmp(&other.0)
    }
}

impl TryFrom<f64> for Distance {
    type Error = String;

    fn try_from(value: f64) -> Result<Self, String> {
        if (0.0..=MAX_DISTANCE_M).contains(&value) {
            Ok(Self(value))
        } else {
            Err(format!("{value:?} is not between 0 and {MAX_DISTANCE_M}"))
        }
    }
}

/// The id of a bundled journey or coin: 1 to 64 lower-case letters, digits and hyphens.
#[derive(Debug, Clone, PartialEq, Eq, PartialOrd, Ord, Serialize, Deserialize, ToSchema)]
#[serde(try_from = "String")]
pub struct ContentId(String);

impl ContentId {
    pub fn as_str(&self) -> &str {
        &self.0
    }
}

impl TryFrom<String> for ContentId {
    type Error = String;

    fn try_from(value: String) -> Result<Self, String> {
        let is_allowed = |byte| matches!(byte, b'a'..=b'z' | b'0'..=b'9' | b'-');
        if (1..=MAX_CONTENT_ID_LENGTH).contains(&value.len()) && value.bytes().all(is_allowed) {
            Ok(Self(value))
        } else {
            Err(format!(
                "expected 1 to {MAX_CONTENT_ID_LENGTH} characters of a-z, 0-9 and -"
            ))
        }
    }
}
