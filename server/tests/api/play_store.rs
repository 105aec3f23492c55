use senda_server::clock::{DAY_MS, get_current_time_ms};
use senda_server::entitlement::Product;
use senda_server::entitlement::play_store::{PlayStoreConfig, PlayStoreVerifier};
use senda_server::error::{ApiError, ApiResult};
use serde_json::{Value, json};

use crate::common::process::create_service_account_key;
use crate::support::play_mock::{PURCHASE_TOKEN, create_subscription, start_play_mock};

fn create_verifier(base_url: &str, token_path: &str) -> PlayStoreVerifier {
    let config = PlayStoreConfig {
        service_account_key: create_service_account_key(&format!("{base_url}{token_path}")),
        api_url: base_url.parse().unwrap(),
    };
    let product = Product {
        app_id: "app.senda.walk".to_owned(),
        product_id: "voyager_yearly".to_owned(),
    };
    PlayStoreVerifier::new(&config, &product).unwrap()
}

fn create_active_subscription(product_id: &str) -> Value {
    create_subscription("ACTIVE", product_id, get_current_time_ms() + DAY_MS)
}

async fn verify_against_reply(status: u16, body: Value) -> ApiResult<i64> {
    create_verifier(&start_play_mock(status, body), "/token")
        .get_expiry_time(PURCHASE_TOKEN)
        .await
}

#[actix_web::test]
async fn entitled_states_last_until_their_expiry_time() {
    let expires_at = get_current_time_ms() + DAY_MS;
    for state in ["ACTIVE", "IN_GRACE_PERIOD", "CANCELED"] {
        let result = verify_against_reply(
            200,
            create_subscription(state, "voyager_yearly", expires_at),
        )
        .await;

        assert_eq!(result.unwrap(), expires_at, "{state}");
    }
}

#[actix_web::test]
async fn other_states_are_refused() {
    for state in [
        "EXPIRED",
        "ON_HOLD",
        "PAUSED",
        "PENDING",
        "PENDING_PURCHASE_CANCELED",
    ] {
        let subscription =
            create_subscription(state, "voyager_yearly", get_current_time_ms() + DAY_MS);

        let result = verify_against_reply(200, subscription).await;

        assert!(
            matches!(result, Err(ApiError::PurchaseRefused(_))),
            "{state}: {result:?}"
        );
    }
}

#[actix_web::test]
async fn another_product_is_refused() {
    let result = verify_against_reply(200, create_active_subscription("another_product")).await;

    assert!(
        matches!(result, Err(ApiError::PurchaseRefused(_))),
        "{result:?}"
    );
}

#[actix_web::test]
async fn an_invalid_token_is_refused() {
    for status in [400, 404, 410] {
        let result = verify_against_reply(status, json!({})).await;

        assert!(
            matches!(result, Err(ApiError::PurchaseRefused(_))),
            "{status}: {result:?}"
        );
    }
}

#[actix_web::test]
async fn a_token_is_sent_as_one_path_segment() {
    let base_url = start_play_mock(200, create_active_subscription("voyager_yearly"));

    let result = create_verifier(&base_url, "/token")
        .get_expiry_time(&format!("{PURCHASE_TOKEN}?suffix"))
        .await;

    assert!(
        matches!(result, Err(ApiError::PurchaseRefused(_))),
        "{result:?}"
    );
}

#[actix_web::test]
async fn an_api_failure_is_an_outage_not_a_refusal() {
    for status in [200, 401, 403, 429, 500, 503] {
        let result = verify_against_reply(status, json!({ "unexpected": true })).await;

        assert!(
            matches!(result, Err(ApiError::StoreUnavailable(_))),
            "{status}: {result:?}"
        );
    }
}

#[actix_web::test]
async fn a_failed_token_exchange_is_an_outage() {
    let base_url = start_play_mock(200, create_active_subscription("voyager_yearly"));

    let result = create_verifier(&base_url, "/missing")
        .get_expiry_time(PURCHASE_TOKEN)
        .await;

    assert!(
        matches!(result, Err(ApiError::StoreUnavailable(_))),
        "{result:?}"
    );
}
