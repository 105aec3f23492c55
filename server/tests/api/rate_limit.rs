use std::num::NonZeroU32;

use governor::Quota;
use reqwest::Method;
use senda_server::http::rate_limit::RateLimits;

use crate::support::device::{Device, Reply};
use crate::support::server::TestServer;

const ONE_PER_HOUR: Quota = Quota::per_hour(NonZeroU32::MIN);

/// Returns the status of one request per `X-Forwarded-For` value, when each client may make one.
async fn collect_statuses(is_header_trusted: bool, forwarded_values: &[&str]) -> Vec<u16> {
    let server = TestServer::start_with(|config| {
        config.rate_limits.requests_per_client = ONE_PER_HOUR;
        config.client_ip_header = is_header_trusted.then(|| "X-Forwarded-For".parse().unwrap());
    });
    let mut statuses = Vec::new();
    for value in forwarded_values {
        let request = Device::new(&server.base_url).create_request(Method::GET, "/health");
        statuses.push(
            Reply::fetch(request.header("X-Forwarded-For", *value))
                .await
                .status,
        );
    }
    statuses
}

#[actix_web::test]
async fn the_proxy_header_is_ignored_unless_configured() {
    assert_eq!(
        collect_statuses(false, &["192.0.2.1", "192.0.2.2"]).await,
        [200, 429]
    );
}

#[actix_web::test]
async fn a_configured_header_identifies_a_client_by_its_last_address() {
    assert_eq!(
        collect_statuses(true, &["192.0.2.1", "192.0.2.2", "192.0.2.3, 192.0.2.1"]).await,
        [200, 200, 429]
    );
}

#[actix_web::test]
async fn an_ipv6_network_is_one_client() {
    assert_eq!(
        collect_statuses(true, &["2001:db8::1", "2001:db8::2", "2001:db8:0:1::1"]).await,
        [200, 429, 200]
    );
}

#[actix_web::test]
async fn an_address_gets_five_codes_at_once() {
    let server = TestServer::start_with(|config| config.rate_limits = RateLimits::PRODUCTION);
    let device = Device::new(&server.base_url);
    for _ in 0..5 {
        device
            .request_code("walker@example.org")
            .await
            .expect_success();
    }

    let reply = device.request_code("WALKER@example.org").await;

    reply.assert_error(429, "rate_limited");
    assert!(reply.headers.contains_key("retry-after"));
    device
        .request_code("other@example.org")
        .await
        .expect_success();
}

#[actix_web::test]
async fn a_clients_code_requests_are_limited_across_addresses() {
    let server =
        TestServer::start_with(|config| config.rate_limits.codes_per_client = ONE_PER_HOUR);
    let device = Device::new(&server.base_url);
    device
        .request_code("first@example.org")
        .await
        .expect_success();

    device
        .request_code("second@example.org")
        .await
        .assert_error(429, "rate_limited");
}

#[actix_web::test]
async fn sign_ins_and_proofs_share_a_limit() {
    let server =
        TestServer::start_with(|config| config.rate_limits.verifications_per_client = ONE_PER_HOUR);

    let device = server.create_device().await;

    device
        .submit_code("walker@example.org", "123456")
        .await
        .assert_error(429, "rate_limited");
    device
        .submit_purchase("dev-voyager")
        .await
        .assert_error(429, "rate_limited");
}
