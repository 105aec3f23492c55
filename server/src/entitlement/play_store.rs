//! Verification of Google Play purchase tokens through the Play Developer API.

use std::time::Duration;

use anyhow::{Context, anyhow, ensure};
use chrono::{DateTime, Utc};
use gcp_auth::{CustomServiceAccount, TokenProvider};
use reqwest::{StatusCode, Url};
use serde::Deserialize;

use super::Product;
use crate::error::{ApiError, ApiResult};

pub const API_URL: &str = "https://androidpublisher.googleapis.com";
const OAUTH_SCOPE: &str = "https://www.googleapis.com/auth/androidpublisher";
/// Covers the token exchange and the API call, and is below the app's timeout of 15 seconds.
const LOOKUP_TIMEOUT: Duration = Duration::from_secs(10);
/// A cancelled subscription lasts until its `expiryTime`.
const ENTITLED_STATES: [&str; 3] = [
    "SUBSCRIPTION_STATE_ACTIVE",
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD",
    "SUBSCRIPTION_STATE_CANCELED",
];

pub struct PlayStoreConfig {
    /// The contents of the service account's JSON key file.
    pub service_account_key: String,
    pub api_url: Url,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct Subscription {
    subscription_state: String,
    #[serde(default)]
    line_items: Vec<LineItem>,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct LineItem {
    product_id: String,
    expiry_time: Option<DateTime<Utc>>,
}

pub struct PlayStoreVerifier {
    service_account: CustomServiceAccount,
    client: reqwest::Client,
    api_url: Url,
    product: Product,
}

impl PlayStoreVerifier {
    pub fn new(config: &PlayStoreConfig, product: &Product) -> anyhow::Result<Self> {
        Ok(Self {
            service_account: CustomServiceAccount::from_json(&config.service_account_key)?,
            client: reqwest::Client::builder().build()?,
            api_url: config.api_url.clone(),
            product: product.clone(),
        })
    }

    pub async fn get_expiry_time(&self, purchase_token: &str) -> ApiResult<i64> {
        let subscription =
            tokio::time::timeout(LOOKUP_TIMEOUT, self.fetch_subscription(purchase_token))
                .await
                .context("Play Developer API timeout")
                .flatten()
                .map_err(ApiError::StoreUnavailable)?
                .ok_or(ApiError::PurchaseRefused(
                    "purchaseToken is unknown to Google Play",
                ))?;
        if !ENTITLED_STATES.contains(&subscription.subscription_state.as_str()) {
            return Err(ApiError::PurchaseRefused("subscription is not active"));
        }
        subscription
            .line_items
            .iter()
            .filter(|item| item.product_id == self.product.product_id)
            .find_map(|item| item.expiry_time)
            .map(|time| time.timestamp_millis())
            .ok_or(ApiError::PurchaseRefused(
                "purchaseToken is for another product",
            ))
    }

    /// Returns `None` for an invalid token. Every other failure is an outage, a quota or our own
    /// configuration, and says nothing about the purchase.
    async fn fetch_subscription(
        &self,
        purchase_token: &str,
    ) -> anyhow::Result<Option<Subscription>> {
        let mut url = self.api_url.clone();
        url.path_segments_mut()
            .map_err(|()| anyhow!("api_url cannot have a path"))?
            .pop_if_empty()
            .extend([
                "androidpublisher",
                "v3",
                "applications",
                &self.product.app_id,
            ])
            .extend(["purchases", "subscriptionsv2", "tokens", purchase_token]);
        let access_token = self.service_account.token(&[OAUTH_SCOPE]).await?;
        // The URL holds the purchase token, so errors are stripped of it before they are logged.
        let response = self
            .client
            .get(url)
            .bearer_auth(access_token.as_str())
            .send()
            .await
            .map_err(reqwest::Error::without_url)?;

        let status = response.status();
        if matches!(
            status,
            StatusCode::BAD_REQUEST | StatusCode::NOT_FOUND | StatusCode::GONE
        ) {
            return Ok(None);
        }
        ensure!(
            status.is_success(),
            "Play Developer API replied with status {status}"
        );
        Ok(Some(
            response.json().await.map_err(reqwest::Error::without_url)?,
        ))
    }
}
