use reqwest::Method;
use senda_server::sync::hub::MAX_SOCKETS_PER_ACCOUNT;
use tokio_tungstenite::tungstenite::Error;

use crate::common::records::create_run;
use crate::support::server::TestServer;
use crate::support::socket::{open_idle_socket, receive_message, receive_position};

#[actix_web::test]
async fn a_socket_starts_with_the_current_position() {
    let server = TestServer::start();
    let device = server.create_subscriber().await;
    let position = device
        .push_runs(&[create_run(1, 100.0)])
        .await
        .expect_success();

    let mut socket = device.open_socket().await.unwrap();

    assert_eq!(receive_position(&mut socket).await, position);
}

#[actix_web::test]
async fn a_push_is_announced_to_a_linked_device() {
    let server = TestServer::start();
    let (pushing, listening) = server.create_linked_devices().await;
    let mut socket = open_idle_socket(&listening).await;

    let position = pushing
        .push_runs(&[create_run(1, 100.0)])
        .await
        .expect_success();

    assert_eq!(receive_position(&mut socket).await, position);
}

#[actix_web::test]
async fn only_the_accounts_own_changes_are_announced() {
    let server = TestServer::start();
    let (listening, other) = (
        server.create_subscriber().await,
        server.create_subscriber().await,
    );
    let mut socket = open_idle_socket(&listening).await;

    other
        .push_runs(&[create_run(1, 100.0)])
        .await
        .expect_success();
    listening.push_runs(&[]).await.expect_success();
    let position = listening.delete_records().await.expect_success();

    assert_eq!(receive_position(&mut socket).await, position);
}

#[actix_web::test]
async fn deleting_the_account_closes_its_sockets() {
    let server = TestServer::start();
    let (deleting, listening) = server.create_linked_devices().await;
    let mut socket = open_idle_socket(&listening).await;

    deleting.delete_account().await.expect_success();

    assert!(receive_message(&mut socket).await.is_close());
}

#[actix_web::test]
async fn joining_another_account_closes_the_devices_socket() {
    let server = TestServer::start();
    server.create_linked_devices().await;
    let joining = server.create_device().await;
    let mut socket = open_idle_socket(&joining).await;

    server
        .link_device(&joining, "walker@example.org")
        .await
        .expect_success();

    assert!(receive_message(&mut socket).await.is_close());
}

#[actix_web::test]
async fn an_account_has_a_limited_number_of_sockets() {
    let server = TestServer::start();
    let device = server.create_device().await;
    let mut sockets = Vec::new();
    for _ in 0..MAX_SOCKETS_PER_ACCOUNT {
        sockets.push(open_idle_socket(&device).await);
    }

    let error = device.open_socket().await.unwrap_err();

    assert!(
        matches!(&error, Error::Http(response) if response.status() == 429),
        "{error:?}"
    );
}

#[actix_web::test]
async fn a_request_without_an_upgrade_is_rejected() {
    let server = TestServer::start();

    server
        .create_device()
        .await
        .send_empty(Method::GET, "/sync/socket")
        .await
        .assert_error(400, "invalid_request");
}
