use reqwest::Method;
use senda_server::auth::device::DeviceToken;
use senda_server::auth::session::SessionKeys;
use senda_server::clock::{DAY_MS, get_current_time_ms};
use senda_server::jobs::remove_expired_data;
use serde_json::json;

use crate::common::process::SESSION_SECRET;
use crate::support::device::Device;
use crate::support::server::TestServer;

fn replace_session(device: &mut Device, secret: &str, issued_at: i64) {
    let device_id = DeviceToken::try_from(device.device_token.clone())
        .unwrap()
        .to_device_id();
    device.session_token = SessionKeys::new(secret)
        .unwrap()
        .issue_session(device_id, issued_at)
        .unwrap()
        .session_token;
}

#[actix_web::test]
async fn a_device_token_returns_to_its_account() {
    let server = TestServer::start();
    let device = server.create_device().await;
    let mut same_token_device = device.clone();

    same_token_device.sign_in().await;

    assert_eq!(same_token_device.epoch, device.epoch);
}

#[actix_web::test]
async fn a_device_token_is_not_stored() {
    let server = TestServer::start();

    let device = server.create_device().await;

    let files = server.read_database_files();
    assert!(files.contains(&device.epoch) && !files.contains(&device.device_token));
}

#[actix_web::test]
async fn every_account_route_requires_a_session() {
    let server = TestServer::start();
    let device = Device::new(&server.base_url);
    for (method, path) in [
        (Method::GET, "/sync?since=0"),
        (Method::PUT, "/sync"),
        (Method::DELETE, "/sync"),
        (Method::GET, "/sync/socket"),
        (Method::GET, "/account"),
        (Method::DELETE, "/account"),
        (Method::POST, "/purchase"),
    ] {
        device
            .send_empty(method, path)
            .await
            .assert_error(401, "unauthorized");
    }
}

#[actix_web::test]
async fn an_expired_session_is_refused() {
    let server = TestServer::start();
    let mut device = server.create_device().await;

    replace_session(
        &mut device,
        SESSION_SECRET,
        get_current_time_ms() - 31 * DAY_MS,
    );

    device.get_account().await.assert_error(401, "unauthorized");
}

#[actix_web::test]
async fn a_session_signed_with_another_secret_is_refused() {
    let server = TestServer::start();
    let mut device = server.create_device().await;

    replace_session(
        &mut device,
        "another-secret-of-at-least-32-bytes",
        get_current_time_ms(),
    );

    device.get_account().await.assert_error(401, "unauthorized");
}

#[actix_web::test]
async fn sync_requires_a_verified_purchase() {
    let server = TestServer::start();
    let device = server.create_device().await;

    device
        .pull_since(0)
        .await
        .assert_error(403, "subscription_required");
    device
        .push_runs(&[])
        .await
        .assert_error(403, "subscription_required");
}

#[actix_web::test]
async fn an_expired_purchase_grants_nothing() {
    let server = TestServer::start();
    let device = server.create_device().await;

    device
        .submit_purchase("dev-expired")
        .await
        .assert_error(403, "purchase_refused");

    device
        .pull_since(0)
        .await
        .assert_error(403, "subscription_required");
}

#[actix_web::test]
async fn a_store_outage_is_503_with_retry_after() {
    let server = TestServer::start();

    let reply = server
        .create_device()
        .await
        .submit_purchase("dev-outage")
        .await;

    reply.assert_error(503, "store_unavailable");
    assert_eq!(reply.headers["retry-after"], "30");
}

#[actix_web::test]
async fn a_proof_is_trusted_for_seven_days() {
    let server = TestServer::start();
    let device = server.create_device().await;
    let submitted_at = get_current_time_ms();

    let body = device.submit_purchase("dev-voyager").await.expect_success();

    let verified_at = body["entitledUntil"].as_i64().unwrap() - 7 * DAY_MS;
    assert!((submitted_at..=get_current_time_ms()).contains(&verified_at));
}

#[actix_web::test]
async fn a_fresh_proof_restores_a_lapsed_account() {
    let server = TestServer::start();
    let device = server.create_subscriber().await;
    server
        .execute_sql("UPDATE accounts SET entitled_until = 1")
        .await;
    device
        .pull_since(0)
        .await
        .assert_error(403, "subscription_required");

    device.submit_purchase("dev-voyager").await.expect_success();

    assert_eq!(device.pull_first_page().await["runs"], json!([]));
}

#[actix_web::test]
async fn cleanup_removes_only_old_accounts_that_were_never_used() {
    let server = TestServer::start();
    let old_unused = server.create_device().await;
    let old_subscribed = server.create_subscriber().await;
    let old_with_address = server.create_device().await;
    server
        .link_device(&old_with_address, "walker@example.org")
        .await
        .expect_success();
    server
        .execute_sql("UPDATE accounts SET created_at = 0")
        .await;
    let recent_unused = server.create_device().await;

    remove_expired_data(server.state.clone()).await.unwrap();

    old_unused
        .get_account()
        .await
        .assert_error(401, "unauthorized");
    for device in [old_subscribed, old_with_address, recent_unused] {
        device.get_account().await.expect_success();
    }
}
