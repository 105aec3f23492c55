use std::time::Duration;

use diesel::connection::SimpleConnection;
use futures_util::future::join_all;
use reqwest::Method;
use senda_server::db::open_write_connection;
use tokio::sync::Semaphore;

use crate::common::process::Deployment;
use crate::common::records::create_run;
use crate::support::WAIT_TIMEOUT;
use crate::support::device::Device;

const ROUND_COUNT: u64 = 20;
const DEVICE_COUNT: u32 = 16;

/// Each push advances two runs to the same progress, so a partial push would be visible.
struct PushingDevice {
    device: Device,
    client_address: String,
    sent_m: f64,
    acknowledged_m: f64,
}

impl PushingDevice {
    async fn push_until_disconnected(&mut self, acknowledgements: &Semaphore) {
        loop {
            self.sent_m += 1.0;
            let body = self.device.create_push(
                &[create_run(1, self.sent_m), create_run(2, self.sent_m)],
                &[],
            );
            let request = self
                .device
                .create_request(Method::PUT, "/sync")
                .header("X-Forwarded-For", &self.client_address);
            let Ok(response) = request.json(&body).send().await else {
                return;
            };
            assert_eq!(response.status(), 200);
            self.acknowledged_m = self.sent_m;
            acknowledgements.add_permits(1);
        }
    }

    async fn assert_acknowledged_push_is_stored(&self) {
        let page = self.device.pull_first_page().await;
        let stored_m = [0, 1].map(|index| page["runs"][index]["progressM"].as_f64().unwrap_or(0.0));
        assert_eq!(stored_m[0], stored_m[1], "a push was stored in part");
        assert!(
            stored_m[0] >= self.acknowledged_m,
            "stored {stored_m:?}, acknowledged {}",
            self.acknowledged_m
        );
    }
}

#[actix_web::test]
async fn killing_the_server_under_load_loses_no_acknowledged_push() {
    let deployment = Deployment::create();
    let mut server = deployment.start_server(deployment.create_command()).await;
    let mut devices = Vec::new();
    for index in 0..DEVICE_COUNT {
        let mut device = Device::new(&server.base_url);
        device.sign_in().await;
        devices.push(PushingDevice {
            device,
            client_address: format!("192.0.2.{index}"),
            sent_m: 0.0,
            acknowledged_m: 0.0,
        });
    }
    let entitle_all = format!("UPDATE accounts SET entitled_until = {}", i64::MAX);
    open_write_connection(&deployment.get_database_path())
        .unwrap()
        .batch_execute(&entitle_all)
        .unwrap();

    for round in 0..ROUND_COUNT {
        let acknowledgements = Semaphore::new(0);
        let pushes = join_all(
            devices
                .iter_mut()
                .map(|device| device.push_until_disconnected(&acknowledgements)),
        );
        let kill = async {
            let permits = tokio::time::timeout(
                WAIT_TIMEOUT,
                acknowledgements.acquire_many(4 * DEVICE_COUNT),
            )
            .await;
            permits.unwrap().unwrap().forget();
            // A different delay each round puts SIGKILL at a different point of a batch.
            tokio::time::sleep(Duration::from_millis(round)).await;
            server.child.kill().await.unwrap();
        };
        tokio::join!(pushes, kill);

        server = deployment.start_server(deployment.create_command()).await;
        for pushing in &mut devices {
            pushing.device.base_url = server.base_url.clone();
            pushing.assert_acknowledged_push_is_stored().await;
        }
    }
}
