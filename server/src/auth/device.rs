//! A device's secret token, and the hash by which the server knows the device.

use serde::{Deserialize, Serialize};
use sha2::{Digest, Sha256};
use utoipa::ToSchema;

/// 256 random bits, as 64 hexadecimal digits.
#[derive(Deserialize, ToSchema)]
#[serde(try_from = "String")]
#[schema(value_type = String)]
pub struct DeviceToken([u8; 32]);

impl DeviceToken {
    /// Hashes the token. It is too random to guess, so a fast, unsalted hash suffices.
    pub fn to_device_id(&self) -> DeviceId {
        DeviceId(hex::encode(Sha256::digest(self.0)))
    }
}

impl TryFrom<String> for DeviceToken {
    type Error = &'static str;

    fn try_from(value: String) -> Result<Self, Self::Error> {
        hex::FromHex::from_hex(value)
            .map(Self)
            .map_err(|_| "expected 64 hexadecimal digits")
    }
}

/// The SHA-256 hash of a device token, in hexadecimal.
#[derive(Debug, Clone, Serialize, Deserialize)]
pub struct DeviceId(String);

impl DeviceId {
    pub fn as_str(&self) -> &str {
        &self.0
    }
}
