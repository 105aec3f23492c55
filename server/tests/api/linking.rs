use futures_util::future::join_all;
use senda_server::clock::MINUTE_MS;
use senda_server::jobs::remove_expired_data;
use serde_json::{Value, json};

use crate::common::records::create_run;
use crate::support::device::Device;
use crate::support::server::TestServer;

const EMAIL: &str = "walker@example.org";

async fn submit_wrong_codes(device: &Device, correct_code: &str, attempt_count: usize) {
    let wrong_code = if correct_code == "000000" {
        "111111"
    } else {
        "000000"
    };
    for reply in join_all((0..attempt_count).map(|_| device.submit_code(EMAIL, wrong_code))).await {
        reply.assert_error(400, "invalid_code");
    }
}

async fn age_codes(server: &TestServer, minutes: i64) {
    server
        .execute_sql(format!(
            "UPDATE sign_in_codes SET expires_at = expires_at - {}",
            minutes * MINUTE_MS
        ))
        .await;
}

#[actix_web::test]
async fn a_new_address_attaches_to_the_current_account() {
    let server = TestServer::start();
    let device = server.create_device().await;

    server.link_device(&device, EMAIL).await.expect_success();

    let account = device.get_account().await.expect_success();
    assert_eq!(
        (&account["email"], &account["position"]["epoch"]),
        (&json!(EMAIL), &json!(device.epoch))
    );
}

#[actix_web::test]
async fn a_linked_device_pulls_the_first_devices_records() {
    let server = TestServer::start();
    let (first, second) = server.create_linked_devices().await;

    first
        .push_runs(&[create_run(1, 2400.0)])
        .await
        .expect_success();

    assert_eq!(
        second.pull_first_page().await["runs"],
        json!([create_run(1, 2400.0)])
    );
}

#[actix_web::test]
async fn linking_changes_the_joining_devices_epoch() {
    let server = TestServer::start();
    let (first, _) = server.create_linked_devices().await;
    let joining = server.create_device().await;

    server.link_device(&joining, EMAIL).await.expect_success();

    let reply = joining.pull_since(0).await;
    reply.assert_error(409, "epoch_changed");
    assert_eq!(reply.body["position"]["epoch"], first.epoch);
}

#[actix_web::test]
async fn an_account_left_unreachable_is_merged_into_the_linked_one() {
    let server = TestServer::start();
    let (unsubscribed, subscribed) = (
        server.create_device().await,
        server.create_subscriber().await,
    );
    subscribed
        .push_runs(&[create_run(1, 900.0)])
        .await
        .expect_success();
    server
        .link_device(&unsubscribed, EMAIL)
        .await
        .expect_success();

    server
        .link_device(&subscribed, EMAIL)
        .await
        .expect_success();

    assert_eq!(
        unsubscribed.pull_first_page().await["runs"],
        json!([create_run(1, 900.0)])
    );
    assert_eq!(server.count_rows("accounts").await, 1);
}

#[actix_web::test]
async fn an_account_with_other_devices_keeps_its_records_when_one_leaves() {
    let server = TestServer::start();
    let (staying, leaving) = server.create_linked_devices().await;
    staying
        .push_runs(&[create_run(1, 900.0)])
        .await
        .expect_success();
    let other = server.create_subscriber().await;
    server
        .link_device(&other, "other@example.org")
        .await
        .expect_success();

    server
        .link_device(&leaving, "other@example.org")
        .await
        .expect_success();

    assert_eq!(
        staying.pull_first_page().await["runs"],
        json!([create_run(1, 900.0)])
    );
    assert_eq!(other.pull_first_page().await["runs"], json!([]));
}

#[actix_web::test]
async fn case_and_spaces_are_ignored() {
    let server = TestServer::start();
    let device = server.create_device().await;
    let code = server.mail_code(" Walker@Example.ORG ").await;

    device
        .submit_code(
            "WALKER@example.org",
            &format!("{} {}", &code[..3], &code[3..]),
        )
        .await
        .expect_success();

    assert_eq!(device.get_account().await.expect_success()["email"], EMAIL);
}

#[actix_web::test]
async fn concurrent_submissions_use_a_code_once() {
    let server = TestServer::start();
    let devices = [
        server.create_device().await,
        server.create_device().await,
        server.create_device().await,
    ];
    let code = server.mail_code(EMAIL).await;

    let replies = join_all(
        devices
            .iter()
            .map(|device| device.submit_code(EMAIL, &code)),
    )
    .await;

    let mut statuses: Vec<u16> = replies.iter().map(|reply| reply.status).collect();
    statuses.sort_unstable();
    assert_eq!(statuses, [200, 400, 400]);
}

#[actix_web::test]
async fn the_fifth_attempt_can_succeed() {
    let server = TestServer::start();
    let device = server.create_device().await;
    let code = server.mail_code(EMAIL).await;

    submit_wrong_codes(&device, &code, 4).await;

    device.submit_code(EMAIL, &code).await.expect_success();
}

#[actix_web::test]
async fn the_sixth_attempt_fails_with_the_correct_code() {
    let server = TestServer::start();
    let device = server.create_device().await;
    let code = server.mail_code(EMAIL).await;

    submit_wrong_codes(&device, &code, 5).await;

    device
        .submit_code(EMAIL, &code)
        .await
        .assert_error(400, "invalid_code");
    assert_eq!(
        device.get_account().await.expect_success()["email"],
        Value::Null
    );
}

#[actix_web::test]
async fn a_code_expires_after_ten_minutes() {
    let server = TestServer::start();
    let device = server.create_device().await;
    for (minutes, expected_status) in [(9, 200), (10, 400)] {
        let code = server.mail_code(EMAIL).await;

        age_codes(&server, minutes).await;

        assert_eq!(
            device.submit_code(EMAIL, &code).await.status,
            expected_status,
            "{minutes} minutes"
        );
    }
}

#[actix_web::test]
async fn a_code_is_stored_as_an_argon2_hash() {
    let server = TestServer::start();

    server.mail_code(EMAIL).await;

    assert_eq!(
        server
            .count_rows("sign_in_codes WHERE code_hash LIKE '$argon2id$%'")
            .await,
        1
    );
}

#[actix_web::test]
async fn cleanup_removes_only_expired_codes() {
    let server = TestServer::start();
    server.mail_code("expired@example.org").await;
    age_codes(&server, 10).await;
    let code = server.mail_code(EMAIL).await;

    remove_expired_data(server.state.clone()).await.unwrap();

    assert_eq!(server.count_rows("sign_in_codes").await, 1);
    server
        .create_device()
        .await
        .submit_code(EMAIL, &code)
        .await
        .expect_success();
}

#[actix_web::test]
async fn replies_are_the_same_for_known_and_unknown_addresses() {
    let server = TestServer::start();
    server.create_linked_devices().await;
    let device = server.create_device().await;

    let mut replies = Vec::new();
    for email in [EMAIL, "nobody@example.org"] {
        let (attempt, request) = (
            device.submit_code(email, "123456").await,
            device.request_code(email).await,
        );
        replies.push((attempt.status, attempt.body, request.status, request.body));
    }

    assert_eq!(replies[0], replies[1]);
}
