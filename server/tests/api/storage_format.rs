//! `fixtures/format-1.sqlite3` was written by the first release. Every later release must open it
//! whole, so it is never regenerated; a new format adds a new fixture.

use serde_json::{Value, json};

use crate::support::device::Device;
use crate::support::server::TestServer;

const FIXTURE_PATH: &str = concat!(
    env!("CARGO_MANIFEST_DIR"),
    "/tests/fixtures/format-1.sqlite3"
);
const EXPECTED_JSON: &str = include_str!("../fixtures/format-1.json");

/// Signs in with the fixture's device token that repeats `digit`.
async fn sign_in_device(server: &TestServer, digit: &str) -> Device {
    let mut device = Device {
        device_token: digit.repeat(64),
        ..Device::new(&server.base_url)
    };
    device.sign_in().await;
    device
}

fn load_expected(name: &str) -> Value {
    serde_json::from_str::<Value>(EXPECTED_JSON).unwrap()[name].take()
}

#[actix_web::test]
async fn both_linked_devices_read_the_account_and_every_record() {
    let server = TestServer::start_from_file(FIXTURE_PATH);
    for digit in ["a", "b"] {
        let device = sign_in_device(&server, digit).await;

        assert_eq!(
            device.get_account().await.expect_success(),
            load_expected("account")
        );
        assert_eq!(device.pull_first_page().await, load_expected("page"));
    }
}

#[actix_web::test]
async fn stored_records_merge_with_a_push() {
    let server = TestServer::start_from_file(FIXTURE_PATH);
    let device = sign_in_device(&server, "a").await;
    let mut runs = load_expected("page")["runs"].as_array().unwrap().clone();
    runs[0]["progressM"] = json!(99_000.5);

    device.push_runs(&runs).await.expect_success();

    let page = device
        .pull_since(load_expected("page")["revision"].as_u64().unwrap())
        .await
        .expect_success();
    assert_eq!(page["runs"], json!([runs[0]]));
}

#[actix_web::test]
async fn a_deleted_account_stays_deleted() {
    let server = TestServer::start_from_file(FIXTURE_PATH);
    let mut device = sign_in_device(&server, "c").await;

    device.epoch = load_expected("deletedEpoch").as_str().unwrap().to_owned();

    device
        .pull_since(0)
        .await
        .assert_error(410, "account_deleted");
}
