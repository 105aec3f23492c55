//! Session tokens. A session names a device, so it follows the device into a linked account and
//! stops working when the account is deleted.

use anyhow::Context;
use jsonwebtoken::{Algorithm, DecodingKey, EncodingKey, Header, Validation};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::device::DeviceId;
use crate::clock::DAY_MS;
use crate::error::{ApiError, ApiResult};

const SESSION_LIFETIME_MS: i64 = 30 * DAY_MS;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SessionResponse {
    /// Sent as `Authorization: Bearer`.
    pub session_token: String,
    /// Epoch milliseconds.
    pub expires_at: i64,
}

#[derive(Serialize, Deserialize)]
struct Claims {
    sub: DeviceId,
    exp: i64,
}

pub struct SessionKeys {
    encoding_key: EncodingKey,
    decoding_key: DecodingKey,
    validation: Validation,
}

impl SessionKeys {
    pub fn new(secret: &str) -> anyhow::Result<Self> {
        Ok(Self {
            encoding_key: EncodingKey::from_secret(secret.as_bytes())?,
            decoding_key: DecodingKey::from_secret(secret.as_bytes())?,
            validation: Validation::new(Algorithm::HS256),
        })
    }

    pub fn issue_session(&self, device_id: DeviceId, issued_at: i64) -> ApiResult<SessionResponse> {
        let expires_at = issued_at + SESSION_LIFETIME_MS;
        let claims = Claims {
            sub: device_id,
            exp: expires_at / 1000,
        };
        let session_token =
            jsonwebtoken::encode(&Header::new(Algorithm::HS256), &claims, &self.encoding_key)
                .context("signing a session token")?;
        Ok(SessionResponse {
            session_token,
            expires_at,
        })
    }

    pub fn verify_session(&self, session_token: &str) -> ApiResult<DeviceId> {
        jsonwebtoken::decode::<Claims>(session_token, &self.decoding_key, &self.validation)
            .map(|token| token.claims.sub)
            .map_err(|_| ApiError::Unauthorized)
    }
}
