use reqwest::Method;
use senda_server::sync::store::{MAX_BYTES_PER_ACCOUNT, MAX_RECORDS_PER_ACCOUNT};
use serde_json::{Value, json};

use crate::common::records::{create_coin, create_run};
use crate::support::device::Reply;
use crate::support::server::TestServer;

#[actix_web::test]
async fn an_invalid_run_is_named_and_nothing_is_stored() {
    let server = TestServer::start();
    let device = server.create_subscriber().await;
    for (name, value) in [
        ("id", json!("not-a-uuid")),
        ("journeyId", json!("")),
        ("journeyId", json!("a".repeat(65))),
        ("journeyId", json!("Last Lantern")),
        ("mode", json!("expert")),
        ("extended", json!("yes")),
        ("progressM", json!(-0.5)),
        ("progressM", json!(1e300)),
        ("progressM", json!("100")),
        ("progressM", Value::Null),
        ("startedAt", json!(-1)),
        ("startedAt", json!(1.5)),
        ("updatedAt", json!(u64::MAX)),
        ("completedAt", json!(i64::MAX)),
        (
            "creditWindows",
            json!(vec![json!({ "startsAt": 1, "endsAt": 1 }); 5001]),
        ),
        ("steps", json!(4000)),
    ] {
        let mut run = create_run(2, 0.0);
        run[name] = value;

        device
            .push_runs(&[create_run(1, 0.0), run])
            .await
            .assert_invalid_field(&format!("runs[1].{name}"));
    }
    assert_eq!(server.count_rows("records").await, 0);
}

#[actix_web::test]
async fn a_missing_field_is_named() {
    let server = TestServer::start();
    let mut coin = create_coin(1);
    coin.as_object_mut().unwrap().remove("earnedAt");

    server
        .create_subscriber()
        .await
        .push_coins(&[coin])
        .await
        .assert_invalid_field("coins[0].earnedAt");
}

#[actix_web::test]
async fn a_window_that_ends_before_it_starts_is_named() {
    let server = TestServer::start();
    let mut run = create_run(1, 0.0);
    run["creditWindows"][0]["endsAt"] = json!(1);

    server
        .create_subscriber()
        .await
        .push_runs(&[run])
        .await
        .assert_invalid_field("runs[0].creditWindows[0].endsAt");
}

#[actix_web::test]
async fn health_data_is_rejected() {
    let server = TestServer::start();
    let device = server.create_subscriber().await;
    let mut body = device.create_push(&[], &[]);
    body["dailyCredits"] = json!([{ "steps": 4000 }]);

    device
        .push_body(&body)
        .await
        .assert_invalid_field("dailyCredits");
}

#[actix_web::test]
async fn a_push_of_201_records_is_rejected() {
    let server = TestServer::start();
    let coins: Vec<Value> = (0..201).map(create_coin).collect();

    server
        .create_subscriber()
        .await
        .push_coins(&coins)
        .await
        .assert_invalid_field("coins");
}

#[actix_web::test]
async fn a_body_over_one_mebibyte_is_rejected() {
    let server = TestServer::start();
    let request = server
        .create_subscriber()
        .await
        .create_request(Method::PUT, "/sync");

    let reply = Reply::fetch(request.body(" ".repeat(1024 * 1024 + 1))).await;

    reply.assert_error(413, "body_too_large");
}

#[actix_web::test]
async fn a_body_that_is_not_one_json_object_is_rejected() {
    let server = TestServer::start();
    let device = server.create_subscriber().await;
    let trailing_text = format!("{} x", device.create_push(&[], &[]));
    let deep_nesting = "[".repeat(100_000);
    for body in [
        b"",
        b"{".as_slice(),
        b"null",
        b"\xff\xfe",
        trailing_text.as_bytes(),
        deep_nesting.as_bytes(),
    ] {
        let reply = Reply::fetch(
            device
                .create_request(Method::PUT, "/sync")
                .body(body.to_vec()),
        )
        .await;

        reply.assert_error(400, "invalid_request");
    }
}

#[actix_web::test]
async fn a_push_past_an_account_limit_stores_none_of_its_records() {
    for (column, limit) in [
        ("record_count", MAX_RECORDS_PER_ACCOUNT),
        ("byte_count", MAX_BYTES_PER_ACCOUNT),
    ] {
        let server = TestServer::start();
        let device = server.create_subscriber().await;
        server
            .execute_sql(format!("UPDATE accounts SET {column} = {}", limit - 1))
            .await;

        device
            .push_coins(&[create_coin(1), create_coin(2)])
            .await
            .assert_error(422, "account_full");

        assert_eq!(server.count_rows("records").await, 0, "{column}");
    }
}

#[actix_web::test]
async fn account_sizes_match_the_stored_records() {
    let server = TestServer::start();
    let device = server.create_subscriber().await;

    device
        .push_runs(&[create_run(1, 1.234_567), create_run(2, 1.0)])
        .await
        .expect_success();
    device
        .push_runs(&[create_run(1, 2.0)])
        .await
        .expect_success();

    let matching_accounts =
        "accounts WHERE record_count = 2 AND byte_count = (SELECT sum(length(body)) FROM records)";
    assert_eq!(server.count_rows(matching_accounts).await, 1);
}

#[actix_web::test]
async fn an_invalid_query_parameter_is_named() {
    let server = TestServer::start();
    let device = server.create_subscriber().await;
    for (query, field) in [
        ("", "since"),
        ("since=-1", "since"),
        ("since=2027-01-01", "since"),
        ("since=99999999999999999999", "since"),
        ("since=5", "epoch"),
        ("since=0&epoch=a", "generation"),
        ("since=0&limit=5", "limit"),
    ] {
        device
            .send_empty(Method::GET, &format!("/sync?{query}"))
            .await
            .assert_invalid_field(field);
    }
}

#[actix_web::test]
async fn an_invalid_address_is_named() {
    let server = TestServer::start();
    let device = server.create_device().await;
    let long_address = format!("{}@example.org", "a".repeat(300));
    for email in [
        "",
        "walker",
        "walker@example",
        "a@[127.0.0.1]",
        "a@example.org, b@example.org",
        "a@example.org\r\nBcc: b@example.org",
        &long_address,
    ] {
        device
            .request_code(email)
            .await
            .assert_invalid_field("email");
    }
}

#[actix_web::test]
async fn invalid_sign_in_fields_are_named() {
    let server = TestServer::start();
    let mut device = server.create_device().await;

    device
        .submit_code("walker@example.org", "12345")
        .await
        .assert_invalid_field("mailedCode.code");
    device.device_token = "short".to_owned();
    device
        .submit_code("walker@example.org", "123456")
        .await
        .assert_invalid_field("deviceToken");
}

#[actix_web::test]
async fn an_invalid_proof_field_is_named() {
    let server = TestServer::start();
    let device = server.create_device().await;
    for (proof, field) in [
        (json!({ "store": "other" }), "store"),
        (json!({ "store": "appStore" }), "signedTransaction"),
        (
            json!({ "store": "playStore", "purchaseToken": 5 }),
            "purchaseToken",
        ),
        (
            json!({ "store": "playStore", "purchaseToken": "" }),
            "purchaseToken",
        ),
        (
            json!({ "store": "playStore", "purchaseToken": "dev-voyager", "voyager": true }),
            "voyager",
        ),
    ] {
        device
            .send_json(Method::POST, "/purchase", &proof)
            .await
            .assert_invalid_field(field);
    }
}

#[actix_web::test]
async fn unknown_routes_and_methods_have_the_error_shape() {
    let server = TestServer::start();
    let device = server.create_device().await;
    for (method, path) in [(Method::GET, "/missing"), (Method::POST, "/sync")] {
        let reply = device.send_empty(method, path).await;

        assert_eq!(reply.status, 404);
        assert_eq!(
            reply.body,
            json!({ "code": "not_found", "message": "no such route", "field": null, "position": null })
        );
    }
}
