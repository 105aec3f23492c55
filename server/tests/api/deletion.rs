use serde_json::{Value, json};

use crate::common::records::{create_coin, create_run};
use crate::support::server::TestServer;

#[actix_web::test]
async fn deleting_records_starts_an_empty_generation() {
    let server = TestServer::start();
    let mut device = server.create_subscriber().await;
    device
        .push_body(&device.create_push(&[create_run(1, 100.0)], &[create_coin(1)]))
        .await
        .expect_success();

    let position = device.delete_records().await.expect_success();

    assert_eq!(
        position,
        json!({ "epoch": device.epoch, "generation": 1, "revision": 3 })
    );
    device.adopt_position().await;
    let page = device.pull_first_page().await;
    assert_eq!((&page["runs"], &page["coins"]), (&json!([]), &json!([])));
}

#[actix_web::test]
async fn a_stale_device_cannot_restore_deleted_records() {
    let server = TestServer::start();
    let (deleting, stale) = server.create_linked_devices().await;
    stale
        .push_runs(&[create_run(1, 100.0)])
        .await
        .expect_success();
    let position = deleting.delete_records().await.expect_success();

    for reply in [
        stale.pull_since(1).await,
        stale.push_runs(&[create_run(1, 200.0)]).await,
    ] {
        reply.assert_error(409, "generation_changed");
        assert_eq!(reply.body["position"], position);
    }
    assert_eq!(server.count_rows("records").await, 0);
}

#[actix_web::test]
async fn a_repeated_deletion_keeps_newer_records() {
    let server = TestServer::start();
    let (deleting, mut other) = server.create_linked_devices().await;
    deleting.delete_records().await.expect_success();
    other.adopt_position().await;
    other
        .push_runs(&[create_run(2, 50.0)])
        .await
        .expect_success();

    let position = deleting.delete_records().await.expect_success();

    assert_eq!(position["generation"], 1);
    assert_eq!(
        other.pull_first_page().await["runs"],
        json!([create_run(2, 50.0)])
    );
}

#[actix_web::test]
async fn a_lapsed_account_can_delete_its_records() {
    let server = TestServer::start();
    let device = server.create_subscriber().await;
    device
        .push_runs(&[create_run(1, 100.0)])
        .await
        .expect_success();
    server
        .execute_sql("UPDATE accounts SET entitled_until = 1")
        .await;

    device.delete_records().await.expect_success();

    assert_eq!(server.count_rows("records").await, 0);
}

#[actix_web::test]
async fn deleting_an_account_removes_its_address_devices_and_records() {
    let server = TestServer::start();
    let (device, _) = server.create_linked_devices().await;
    device
        .push_runs(&[create_run(1, 100.0)])
        .await
        .expect_success();
    server.mail_code("walker@example.org").await;
    server
        .execute_sql("UPDATE accounts SET entitled_until = 1")
        .await;

    device.delete_account().await.expect_success();

    for table in ["accounts", "devices", "records", "sign_in_codes"] {
        assert_eq!(server.count_rows(table).await, 0, "{table}");
    }
}

#[actix_web::test]
async fn deleting_an_account_twice_succeeds() {
    let server = TestServer::start();
    let device = server.create_device().await;
    device.delete_account().await.expect_success();

    assert_eq!(device.delete_account().await.status, 204);
}

#[actix_web::test]
async fn a_linked_device_learns_that_the_account_was_deleted() {
    let server = TestServer::start();
    let (deleting, linked) = server.create_linked_devices().await;

    deleting.delete_account().await.expect_success();

    linked
        .pull_since(0)
        .await
        .assert_error(410, "account_deleted");
    linked
        .push_runs(&[create_run(1, 100.0)])
        .await
        .assert_error(410, "account_deleted");
    linked
        .delete_records()
        .await
        .assert_error(410, "account_deleted");
}

#[actix_web::test]
async fn a_device_sharing_the_token_cannot_upload_into_a_later_account() {
    let server = TestServer::start();
    let mut deleting = server.create_subscriber().await;
    let same_token_device = deleting.clone();
    deleting.delete_account().await.expect_success();
    deleting.sign_in().await;
    deleting
        .submit_purchase("dev-voyager")
        .await
        .expect_success();

    let reply = same_token_device.push_runs(&[create_run(1, 100.0)]).await;

    reply.assert_error(410, "account_deleted");
}

#[actix_web::test]
async fn signing_in_after_deletion_starts_an_empty_account() {
    let server = TestServer::start();
    let (mut device, _) = server.create_linked_devices().await;
    device.delete_account().await.expect_success();

    device.sign_in().await;

    assert_eq!(
        device.get_account().await.expect_success()["email"],
        Value::Null
    );
    device
        .pull_since(0)
        .await
        .assert_error(403, "subscription_required");
}

#[actix_web::test]
async fn an_epoch_from_before_linking_is_deleted_with_the_account() {
    let server = TestServer::start();
    let deleting = server.create_subscriber().await;
    let offline_device = deleting.clone();
    server.create_linked_devices().await;
    server
        .link_device(&deleting, "walker@example.org")
        .await
        .expect_success();

    deleting.delete_account().await.expect_success();

    offline_device
        .push_runs(&[create_run(1, 100.0)])
        .await
        .assert_error(410, "account_deleted");
}
