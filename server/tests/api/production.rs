//! Tests of the production binary.

use std::fs;

use reqwest::Method;
use senda_server::clock::{DAY_MS, get_current_time_ms};
use serde_json::{Value, json};
use tokio::process::Command;

use crate::common::process::{Deployment, ServerProcess};
use crate::common::records::create_run;
use crate::support::WAIT_TIMEOUT;
use crate::support::app_store::TestAppStore;
use crate::support::device::Device;
use crate::support::play_mock::{PURCHASE_TOKEN, create_subscription, start_play_mock};
use crate::support::smtp_listener::SmtpListener;
use crate::support::socket::{open_idle_socket, receive_message};

/// The production binary with loopback mail and stores, and one signed-in device.
struct Production {
    server: ServerProcess,
    deployment: Deployment,
    device: Device,
    smtp: SmtpListener,
    app_store: TestAppStore,
}

impl Production {
    async fn start() -> Self {
        let (deployment, smtp, app_store) = (
            Deployment::create(),
            SmtpListener::start().await,
            TestAppStore::generate(),
        );
        let play_url = start_play_mock(
            200,
            create_subscription("ACTIVE", "voyager_yearly", get_current_time_ms() + DAY_MS),
        );
        deployment.write_service_account_key(&format!("{play_url}/token"));
        fs::write(deployment.get_path("root.cer"), &app_store.root_certificate).unwrap();
        let mut command = deployment.create_command();
        command
            .env("SENDA_SMTP_URL", &smtp.url)
            .env("SENDA_PLAY_API_URL", play_url);

        let server = deployment.start_server(command).await;
        let mut device = Device::new(&server.base_url);
        device.sign_in().await;
        Self {
            server,
            deployment,
            device,
            smtp,
            app_store,
        }
    }

    async fn link_by_mail(&mut self, email: &str) {
        self.device.request_code(email).await.expect_success();
        let mail = self.smtp.receive_mail().await;
        self.device
            .submit_code(email, &mail.subject[..6])
            .await
            .expect_success();
    }
}

async fn collect_start_error(mut command: Command) -> String {
    let output = tokio::time::timeout(WAIT_TIMEOUT, command.output())
        .await
        .unwrap()
        .unwrap();
    assert!(!output.status.success());
    String::from_utf8(output.stderr).unwrap()
}

#[actix_web::test]
async fn a_missing_variable_is_named() {
    let deployment = Deployment::create();
    for name in [
        "SENDA_DATABASE_PATH",
        "SENDA_BACKUP_DIRECTORY",
        "SENDA_SESSION_SECRET",
        "SENDA_SMTP_URL",
        "SENDA_MAIL_FROM",
        "SENDA_APP_APPLE_ID",
        "SENDA_APPLE_ROOT_CERTIFICATE_PATH",
        "SENDA_PLAY_SERVICE_ACCOUNT_PATH",
    ] {
        let mut command = deployment.create_command();
        command.env_remove(name);

        let error = collect_start_error(command).await;

        assert!(error.contains(&format!("{name} is not set")), "{error}");
    }
}

#[actix_web::test]
async fn an_invalid_variable_is_named() {
    let deployment = Deployment::create();
    for (name, value) in [
        ("SENDA_SESSION_SECRET", "short".into()),
        ("SENDA_PORT", "eighty".into()),
        ("SENDA_BACKUP_COUNT", "0".into()),
        ("SENDA_SMTP_URL", "not a url".into()),
        (
            "SENDA_APPLE_ROOT_CERTIFICATE_PATH",
            deployment.get_path("play.json"),
        ),
        (
            "SENDA_PLAY_SERVICE_ACCOUNT_PATH",
            deployment.get_path("missing.json"),
        ),
    ] {
        let mut command = deployment.create_command();
        command.env(name, value);

        let error = collect_start_error(command).await;

        assert!(error.contains(name), "{name}: {error}");
    }
}

#[actix_web::test]
async fn a_play_purchase_unlocks_sync() {
    let Production { device, .. } = &Production::start().await;

    device
        .submit_purchase(PURCHASE_TOKEN)
        .await
        .expect_success();

    device
        .push_runs(&[create_run(1, 100.0)])
        .await
        .expect_success();
}

#[actix_web::test]
async fn an_app_store_purchase_is_accepted_until_it_expires() {
    let Production {
        device, app_store, ..
    } = &Production::start().await;
    for (remaining_ms, expected_status) in [(-1, 403), (DAY_MS, 200)] {
        let transaction =
            app_store.sign_payload(json!({ "expiresDate": get_current_time_ms() + remaining_ms }));
        let proof = json!({ "store": "appStore", "signedTransaction": transaction, "signedRenewalInfo": null });

        assert_eq!(
            device
                .send_json(Method::POST, "/purchase", &proof)
                .await
                .status,
            expected_status
        );
        assert_eq!(device.pull_since(0).await.status, expected_status);
    }
}

#[actix_web::test]
async fn a_code_sent_over_smtp_links_the_device() {
    let mut production = Production::start().await;

    production.link_by_mail("walker@example.org").await;

    assert_eq!(
        production.device.get_account().await.expect_success()["email"],
        "walker@example.org"
    );
}

#[actix_web::test]
async fn a_mail_failure_is_503() {
    let Production { device, .. } = &Production::start().await;

    device
        .request_code("unknown@example.org")
        .await
        .assert_error(503, "mail_unavailable");
}

#[actix_web::test]
async fn development_stand_ins_are_unreachable() {
    let Production { device, .. } = &Production::start().await;

    device
        .submit_purchase("dev-voyager")
        .await
        .assert_error(403, "purchase_refused");
    device
        .send_empty(Method::GET, "/dev/code?email=walker@example.org")
        .await
        .assert_error(404, "not_found");
}

#[actix_web::test]
async fn logs_are_json_without_tokens_or_addresses() {
    let mut production = Production::start().await;
    production.link_by_mail("walker@example.org").await;
    let device = &production.device;
    device.request_code("unknown@example.org").await;
    device
        .submit_purchase(PURCHASE_TOKEN)
        .await
        .expect_success();
    device
        .create_request(Method::GET, "/sync?since=0")
        .header("X-Forwarded-For", "192.0.2.7")
        .send()
        .await
        .unwrap();

    let log = fs::read_to_string(production.deployment.get_path("server.log")).unwrap();

    let events: Vec<Value> = log
        .lines()
        .map(|line| serde_json::from_str(line).unwrap())
        .collect();
    assert!(
        events
            .iter()
            .any(|event| event["route"] == "pull_records" && event["status"] == 200),
        "{log}"
    );
    for secret in [
        &device.device_token,
        &device.session_token,
        PURCHASE_TOKEN,
        "example.org",
        "192.0.2.7",
    ] {
        assert!(!log.contains(secret), "{secret} is in {log}");
    }
}

#[actix_web::test]
async fn the_backup_command_copies_a_running_servers_database() {
    let production = Production::start().await;

    let output = production
        .deployment
        .create_command()
        .arg("backup")
        .output()
        .await
        .unwrap();

    let backup = fs::read(String::from_utf8(output.stdout).unwrap().trim()).unwrap();
    assert!(String::from_utf8_lossy(&backup).contains(&production.device.epoch));
}

#[cfg(unix)]
#[actix_web::test]
async fn sigterm_closes_sockets_and_exits_cleanly() {
    let mut production = Production::start().await;
    let mut socket = open_idle_socket(&production.device).await;
    let process_id = production.server.child.id().unwrap();

    Command::new("sh")
        .args(["-c", &format!("kill -TERM {process_id}")])
        .status()
        .await
        .unwrap();

    assert!(receive_message(&mut socket).await.is_close());
    let exit_status = tokio::time::timeout(WAIT_TIMEOUT, production.server.child.wait())
        .await
        .unwrap()
        .unwrap();
    assert!(exit_status.success());
}
