//! Offline verification of App Store signed transactions.

use anyhow::Context;
use app_store_server_library::models::app_store_environment::Environment;
use app_store_server_library::signed_data_verifier::SignedDataVerifier;
use x509_parser::parse_x509_certificate;

use super::Product;
use crate::error::{ApiError, ApiResult};

pub struct AppStoreConfig {
    /// Apple Root CA G3, DER-encoded.
    pub root_certificate: Vec<u8>,
    pub app_apple_id: i64,
}

pub struct AppStoreVerifier {
    verifiers: Vec<SignedDataVerifier>,
    product_id: String,
}

impl AppStoreVerifier {
    pub fn new(config: &AppStoreConfig, product: &Product) -> anyhow::Result<Self> {
        // The library parses the root only when it verifies, and would then refuse every purchase.
        parse_x509_certificate(&config.root_certificate).context("expected a DER certificate")?;
        // App Review buys in the sandbox. The library skips the signature in all other environments.
        let verifiers = [Environment::Production, Environment::Sandbox]
            .into_iter()
            .map(|environment| {
                let roots = vec![config.root_certificate.clone()];
                SignedDataVerifier::new(
                    roots,
                    environment,
                    product.app_id.clone(),
                    Some(config.app_apple_id),
                    false,
                )
            })
            .collect::<Result<_, _>>()?;
        Ok(Self {
            verifiers,
            product_id: product.product_id.clone(),
        })
    }

    /// Returns the end of the paid period, or of the billing grace period if that is later.
    pub fn get_expiry_time(
        &self,
        signed_transaction: &str,
        signed_renewal_info: Option<&str>,
    ) -> ApiResult<i64> {
        let (verifier, transaction) = self
            .verifiers
            .iter()
            .find_map(|verifier| {
                Some((
                    verifier,
                    verifier
                        .verify_and_decode_signed_transaction(signed_transaction)
                        .ok()?,
                ))
            })
            .ok_or(ApiError::PurchaseRefused(
                "signedTransaction is not signed by the App Store for this app",
            ))?;
        if transaction.product_id.as_ref() != Some(&self.product_id) {
            return Err(ApiError::PurchaseRefused(
                "signedTransaction is for another product",
            ));
        }
        if transaction.revocation_date.is_some() {
            return Err(ApiError::PurchaseRefused("signedTransaction was revoked"));
        }

        let mut expires_at = transaction.expires_date;
        if let Some(signed_renewal_info) = signed_renewal_info {
            let renewal_info = verifier
                .verify_and_decode_renewal_info(signed_renewal_info)
                .ok()
                .filter(|info| info.original_transaction_id == transaction.original_transaction_id)
                .ok_or(ApiError::PurchaseRefused(
                    "signedRenewalInfo does not belong to signedTransaction",
                ))?;
            expires_at = expires_at.max(renewal_info.grace_period_expires_date);
        }
        expires_at
            .map(|date| date.timestamp_millis())
            .ok_or(ApiError::PurchaseRefused(
                "signedTransaction has no expiresDate",
            ))
    }
}
