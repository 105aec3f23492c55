use diesel::connection::SimpleConnection;
use futures_util::future::join_all;
use rand::{Rng, SeedableRng, rngs::StdRng};
use reqwest::Method;
use senda_server::db::open_write_connection;
use serde_json::{Value, json};

use crate::common::records::{STARTED_AT, create_coin, create_run};
use crate::support::device::Device;
use crate::support::server::TestServer;

async fn push_settings(device: &Device, updated_at: i64) -> Value {
    let mut body = device.create_push(&[], &[]);
    body["settings"] =
        json!({ "units": "mi", "language": "ca", "appearance": "dark", "updatedAt": updated_at });
    device.push_body(&body).await.expect_success();
    body["settings"].take()
}

fn collect_records(pages: &[Value], kind: &str) -> Vec<Value> {
    pages
        .iter()
        .flat_map(|page| page[kind].as_array().unwrap().clone())
        .collect()
}

#[actix_web::test]
async fn a_first_pull_returns_every_kind_of_record_and_the_position() {
    let server = TestServer::start();
    let device = server.create_subscriber().await;
    device
        .push_body(&device.create_push(&[create_run(1, 2400.0)], &[create_coin(1)]))
        .await
        .expect_success();
    let settings = push_settings(&device, STARTED_AT).await;

    let page = device
        .send_empty(Method::GET, "/sync?since=0")
        .await
        .expect_success();

    let expected = json!({
        "epoch": device.epoch, "generation": 0, "revision": 3, "hasMore": false,
        "runs": [create_run(1, 2400.0)], "coins": [create_coin(1)], "settings": settings,
    });
    assert_eq!(page, expected);
}

#[actix_web::test]
async fn a_pull_returns_only_records_changed_after_since() {
    let server = TestServer::start();
    let device = server.create_subscriber().await;
    device
        .push_runs(&[create_run(1, 100.0), create_run(2, 100.0)])
        .await
        .expect_success();
    device
        .push_runs(&[create_run(1, 200.0)])
        .await
        .expect_success();

    let page = device.pull_since(2).await.expect_success();

    assert_eq!(page["runs"], json!([create_run(1, 200.0)]));
}

#[actix_web::test]
async fn a_push_is_merged_with_the_stored_record() {
    let server = TestServer::start();
    let (first, second) = server.create_linked_devices().await;
    let mut abandoned = create_run(1, 1000.0);
    abandoned["state"] = json!("abandoned");
    first.push_runs(&[abandoned]).await.expect_success();

    second
        .push_runs(&[create_run(1, 1050.0)])
        .await
        .expect_success();

    let run = &first.pull_first_page().await["runs"][0];
    assert_eq!(
        (&run["state"], &run["progressM"]),
        (&json!("abandoned"), &json!(1050.0))
    );
}

#[actix_web::test]
async fn a_push_that_changes_nothing_keeps_the_revision() {
    let server = TestServer::start();
    let device = server.create_subscriber().await;
    let position = device
        .push_runs(&[create_run(1, 500.0)])
        .await
        .expect_success();

    assert_eq!(
        device
            .push_runs(&[create_run(1, 500.0)])
            .await
            .expect_success(),
        position
    );
    assert_eq!(
        device
            .push_runs(&[create_run(1, 400.0)])
            .await
            .expect_success(),
        position
    );
}

#[actix_web::test]
async fn default_settings_are_not_stored() {
    let server = TestServer::start();
    let device = server.create_subscriber().await;

    push_settings(&device, 0).await;

    assert_eq!(device.pull_first_page().await["settings"], Value::Null);
}

#[actix_web::test]
async fn pages_hold_200_records_and_omit_none() {
    let server = TestServer::start();
    let device = server.create_subscriber().await;
    let coins: Vec<Value> = (0..400).map(create_coin).collect();
    for chunk in coins.chunks(150) {
        device.push_coins(chunk).await.expect_success();
    }

    let pages = device.pull_all_pages().await;

    assert_eq!(pages.len(), 2);
    assert_eq!(collect_records(&pages, "coins"), coins);
}

#[actix_web::test]
async fn large_records_shorten_a_page() {
    let server = TestServer::start();
    let device = server.create_subscriber().await;
    for index in 0..6 {
        let mut run = create_run(index, 0.0);
        run["creditWindows"] = json!(vec![
            json!({ "startsAt": STARTED_AT, "endsAt": STARTED_AT });
            5000
        ]);
        device.push_runs(&[run]).await.expect_success();
    }

    let pages = device.pull_all_pages().await;

    assert_eq!((pages.len(), collect_records(&pages, "runs").len()), (2, 6));
}

#[actix_web::test]
async fn progress_comes_back_bit_for_bit() {
    let server = TestServer::start();
    let device = server.create_subscriber().await;
    let mut rng = StdRng::seed_from_u64(1);
    let mut values = vec![
        0.0,
        f64::from_bits(1),
        f64::MIN_POSITIVE,
        0.1 + 0.2,
        1e7_f64.next_down(),
        1e7,
    ];
    values.extend((0..1000).map(|_| rng.random_range(0.0..1e6)));
    values.extend((0..1000).map(|_| f64::from_bits(rng.random_range(0..1e7_f64.to_bits()))));
    let runs: Vec<Value> = (0..)
        .zip(&values)
        .map(|(index, value)| create_run(index, *value))
        .collect();
    for chunk in runs.chunks(200) {
        device.push_runs(chunk).await.expect_success();
    }

    let pulled_runs = collect_records(&device.pull_all_pages().await, "runs");

    let pulled_bits: Vec<u64> = pulled_runs
        .iter()
        .map(|run| run["progressM"].as_f64().unwrap().to_bits())
        .collect();
    assert_eq!(
        pulled_bits,
        values.into_iter().map(f64::to_bits).collect::<Vec<_>>()
    );
}

#[actix_web::test]
async fn accounts_with_the_same_record_id_stay_separate() {
    let server = TestServer::start();
    let (owner, other) = (
        server.create_subscriber().await,
        server.create_subscriber().await,
    );
    owner
        .push_body(&owner.create_push(&[create_run(1, 100.0)], &[create_coin(1)]))
        .await
        .expect_success();
    let owner_page = owner.pull_first_page().await;

    other
        .push_runs(&[create_run(1, 900.0)])
        .await
        .expect_success();
    assert_eq!(other.pull_first_page().await["coins"], json!([]));
    other.delete_records().await.expect_success();
    other.delete_account().await.expect_success();

    assert_eq!(owner.pull_first_page().await, owner_page);
}

#[actix_web::test]
async fn another_accounts_epoch_gives_no_access_to_it() {
    let server = TestServer::start();
    let (owner, mut other) = (
        server.create_subscriber().await,
        server.create_subscriber().await,
    );
    owner
        .push_runs(&[create_run(1, 100.0)])
        .await
        .expect_success();
    other.epoch = owner.epoch.clone();

    other.pull_since(0).await.assert_error(409, "epoch_changed");
    other
        .push_runs(&[create_run(1, 900.0)])
        .await
        .assert_error(409, "epoch_changed");
    other
        .delete_records()
        .await
        .assert_error(409, "epoch_changed");

    assert_eq!(
        owner.pull_first_page().await["runs"],
        json!([create_run(1, 100.0)])
    );
}

#[actix_web::test]
async fn a_device_ahead_of_the_server_is_told_to_send_everything() {
    let server = TestServer::start();
    let mut device = server.create_subscriber().await;

    device
        .pull_since(u64::MAX)
        .await
        .assert_error(409, "epoch_changed");
    device.generation = 1;
    device
        .pull_since(0)
        .await
        .assert_error(409, "epoch_changed");
}

#[actix_web::test]
async fn concurrent_pulls_see_each_push_whole() {
    let server = TestServer::start();
    let device = &server.create_subscriber().await;

    let pages = join_all((1..=64).map(|index| async move {
        let progress_m = f64::from(index);
        device
            .push_runs(&[create_run(1, progress_m), create_run(2, progress_m)])
            .await
            .expect_success();
        device.pull_first_page().await
    }))
    .await;

    for page in pages {
        assert_eq!(page["runs"][0]["progressM"], page["runs"][1]["progressM"]);
    }
}

#[actix_web::test]
async fn a_pull_neither_waits_for_nor_sees_an_uncommitted_write() {
    let server = TestServer::start();
    let device = server.create_subscriber().await;
    device.push_coins(&[create_coin(1)]).await.expect_success();
    let mut connection = open_write_connection(&server.state.config.database_path).unwrap();

    connection
        .batch_execute("BEGIN IMMEDIATE; DELETE FROM records")
        .unwrap();

    assert_eq!(
        device.pull_first_page().await["coins"],
        json!([create_coin(1)])
    );
}
