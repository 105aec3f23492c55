//! The server's own check of a store's proof of purchase.

pub mod app_store;
pub mod play_store;
mod proof;

use async_trait::async_trait;

use crate::clock::{DAY_MS, get_current_time_ms};
use crate::error::{ApiError, ApiResult};
use app_store::AppStoreVerifier;
use play_store::PlayStoreVerifier;
pub use proof::PurchaseProof;

/// The app must submit a fresh proof this often, so that a refund ends sync before the year does.
const MAX_PROOF_LIFETIME_MS: i64 = 7 * DAY_MS;

/// The subscription that unlocks sync.
#[derive(Debug, Clone)]
pub struct Product {
    /// The iOS bundle id and the Android package name.
    pub app_id: String,
    pub product_id: String,
}

#[async_trait]
pub trait PurchaseVerifier: Send + Sync {
    /// Returns when the proven subscription ends, which may be in the past. Fails with
    /// `PurchaseRefused` or `StoreUnavailable`.
    async fn get_expiry_time(&self, proof: &PurchaseProof) -> ApiResult<i64>;
}

/// Returns the instant until which `proof` entitles an account to sync.
pub async fn verify_purchase(
    verifier: &dyn PurchaseVerifier,
    proof: &PurchaseProof,
) -> ApiResult<i64> {
    let expires_at = verifier.get_expiry_time(proof).await?;
    let now = get_current_time_ms();
    if expires_at <= now {
        return Err(ApiError::PurchaseRefused("subscription has expired"));
    }
    Ok(expires_at.min(now + MAX_PROOF_LIFETIME_MS))
}

pub struct StoreVerifier {
    pub app_store: AppStoreVerifier,
    pub play_store: PlayStoreVerifier,
}

#[async_trait]
impl PurchaseVerifier for StoreVerifier {
    async fn get_expiry_time(&self, proof: &PurchaseProof) -> ApiResult<i64> {
        match proof {
            PurchaseProof::AppStore {
                signed_transaction,
                signed_renewal_info,
            } => self
                .app_store
                .get_expiry_time(signed_transaction, signed_renewal_info.as_deref()),
            PurchaseProof::PlayStore { purchase_token } => {
                self.play_store.get_expiry_time(purchase_token).await
            }
        }
    }
}
