use senda_server::clock::{DAY_MS, get_current_time_ms};
use senda_server::error::{ApiError, ApiResult};
use serde_json::json;

use crate::support::app_store::TestAppStore;

#[track_caller]
fn assert_refused(result: ApiResult<i64>) {
    assert!(
        matches!(result, Err(ApiError::PurchaseRefused(_))),
        "{result:?}"
    );
}

#[test]
fn production_and_sandbox_transactions_last_until_their_expiry_date() {
    let store = TestAppStore::generate();
    let expires_at = get_current_time_ms() + DAY_MS;
    for environment in ["Production", "Sandbox"] {
        let result = store
            .verify_transaction(json!({ "environment": environment, "expiresDate": expires_at }));

        assert_eq!(result.unwrap(), expires_at, "{environment}");
    }
}

#[test]
fn local_testing_environments_are_refused() {
    let store = TestAppStore::generate();

    assert_refused(store.verify_transaction(json!({ "environment": "Xcode" })));
    assert_refused(store.verify_transaction(json!({ "environment": "LocalTesting" })));
}

#[test]
fn a_revoked_transaction_is_refused() {
    assert_refused(
        TestAppStore::generate()
            .verify_transaction(json!({ "revocationDate": get_current_time_ms() })),
    );
}

#[test]
fn another_product_is_refused() {
    assert_refused(
        TestAppStore::generate().verify_transaction(json!({ "productId": "another_product" })),
    );
}

#[test]
fn another_app_is_refused() {
    assert_refused(
        TestAppStore::generate().verify_transaction(json!({ "bundleId": "org.example.other" })),
    );
}

#[test]
fn a_chain_from_another_root_is_refused() {
    let transaction = TestAppStore::generate().sign_payload(json!({}));

    assert_refused(
        TestAppStore::generate()
            .verifier
            .get_expiry_time(&transaction, None),
    );
}

#[test]
fn a_signature_by_another_key_is_refused() {
    let store = TestAppStore {
        signing_key: TestAppStore::generate().signing_key,
        ..TestAppStore::generate()
    };

    assert_refused(store.verify_transaction(json!({})));
}

#[test]
fn malformed_text_is_refused() {
    assert_refused(
        TestAppStore::generate()
            .verifier
            .get_expiry_time("not.a.jws", None),
    );
}

#[test]
fn a_grace_period_extends_an_expired_transaction() {
    let store = TestAppStore::generate();
    let grace_ends_at = get_current_time_ms() + DAY_MS;
    let transaction = store.sign_payload(json!({ "expiresDate": get_current_time_ms() - DAY_MS }));
    let renewal_info = store.sign_payload(json!({ "gracePeriodExpiresDate": grace_ends_at }));

    let result = store
        .verifier
        .get_expiry_time(&transaction, Some(&renewal_info));

    assert_eq!(result.unwrap(), grace_ends_at);
}

#[test]
fn renewal_info_of_another_subscription_is_refused() {
    let store = TestAppStore::generate();
    let renewal_info = store.sign_payload(json!({ "originalTransactionId": "2000" }));

    assert_refused(
        store
            .verifier
            .get_expiry_time(&store.sign_payload(json!({})), Some(&renewal_info)),
    );
}
