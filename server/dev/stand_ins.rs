//! Replacements for the SMTP server and the stores. The production binary does not link this file.

use std::collections::HashMap;
use std::num::NonZeroU32;
use std::sync::Mutex;

use anyhow::anyhow;
use async_trait::async_trait;
use governor::Quota;
use senda_server::auth::code::SignInCode;
use senda_server::auth::email::EmailAddress;
use senda_server::clock::{DAY_MS, get_current_time_ms};
use senda_server::entitlement::{PurchaseProof, PurchaseVerifier};
use senda_server::error::{ApiError, ApiResult};
use senda_server::http::rate_limit::RateLimits;
use senda_server::mail::Mailer;
use senda_server::sync::records::Language;

const LOOSE_QUOTA: Quota = Quota::per_second(NonZeroU32::new(100_000).unwrap());

pub const LOOSE_RATE_LIMITS: RateLimits = RateLimits {
    requests_per_client: LOOSE_QUOTA,
    verifications_per_client: LOOSE_QUOTA,
    codes_per_client: LOOSE_QUOTA,
    codes_per_address: LOOSE_QUOTA,
};

/// Logs each code instead of mailing it, and keeps the latest one of each address.
#[derive(Default)]
pub struct LoggingMailer {
    latest_codes: Mutex<HashMap<EmailAddress, String>>,
}

impl LoggingMailer {
    pub fn get_latest_code(&self, email: &EmailAddress) -> Option<String> {
        self.latest_codes.lock().unwrap().get(email).cloned()
    }
}

#[async_trait]
impl Mailer for LoggingMailer {
    async fn send_code(
        &self,
        recipient: &EmailAddress,
        language: Language,
        code: &SignInCode,
    ) -> anyhow::Result<()> {
        tracing::info!(
            ?language,
            "code for {}: {}",
            recipient.as_str(),
            code.as_str()
        );
        self.latest_codes
            .lock()
            .unwrap()
            .insert(recipient.clone(), code.as_str().to_owned());
        Ok(())
    }
}

/// Knows the Play purchase tokens `dev-voyager`, `dev-expired` and `dev-outage`.
pub struct FakeVerifier;

#[async_trait]
impl PurchaseVerifier for FakeVerifier {
    async fn get_expiry_time(&self, proof: &PurchaseProof) -> ApiResult<i64> {
        let PurchaseProof::PlayStore { purchase_token } = proof else {
            return Err(ApiError::PurchaseRefused(
                "the fake verifier has no App Store purchases",
            ));
        };
        match purchase_token.as_str() {
            "dev-voyager" => Ok(get_current_time_ms() + 365 * DAY_MS),
            "dev-expired" => Ok(get_current_time_ms() - DAY_MS),
            "dev-outage" => Err(ApiError::StoreUnavailable(anyhow!("simulated outage"))),
            _ => Err(ApiError::PurchaseRefused(
                "purchaseToken is unknown to the fake verifier",
            )),
        }
    }
}
