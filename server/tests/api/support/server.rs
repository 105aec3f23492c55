//! The server, in the test's process, on a free loopback port with a database of its own.

use std::path::PathBuf;
use std::sync::Arc;

use actix_web::web::Data;
use diesel::RunQueryDsl;
use diesel::connection::SimpleConnection;
use senda_server::config::ServerConfig;
use senda_server::db::backup::BackupConfig;
use senda_server::server::{AppState, create_app, run_server};
use tempfile::TempDir;
use tokio::sync::oneshot;

use super::device::{Device, Reply};
use crate::common::process::SESSION_SECRET;
use crate::stand_ins::{FakeVerifier, LOOSE_RATE_LIMITS, LoggingMailer};

pub struct TestServer {
    pub state: Data<AppState>,
    pub base_url: String,
    mailer: Arc<LoggingMailer>,
    _stop_on_drop: oneshot::Sender<()>,
    _directory: TempDir,
}

impl TestServer {
    pub fn start() -> Self {
        Self::start_with(|_| {})
    }

    /// Starts on a copy of the database file at `path`.
    pub fn start_from_file(path: impl Into<PathBuf>) -> Self {
        Self::start_with(|config| {
            std::fs::copy(path.into(), &config.database_path).unwrap();
        })
    }

    pub fn start_with(configure: impl FnOnce(&mut ServerConfig)) -> Self {
        let directory = TempDir::new().unwrap();
        let mut config = ServerConfig {
            address: ([127, 0, 0, 1], 0).into(),
            database_path: directory.path().join("senda.sqlite3"),
            session_secret: SESSION_SECRET.to_owned(),
            rate_limits: LOOSE_RATE_LIMITS,
            client_ip_header: None,
            backup: Some(BackupConfig {
                directory: directory.path().join("backups"),
                retained_count: 2.try_into().unwrap(),
            }),
        };
        configure(&mut config);
        let mailer = Arc::new(LoggingMailer::default());
        let state = AppState::new(config, mailer.clone(), Arc::new(FakeVerifier)).unwrap();
        let listener = state.bind_listener().unwrap();
        let base_url = format!("http://{}", listener.local_addr().unwrap());

        let (stop_sender, stop_receiver) = oneshot::channel();
        let stop_signal = async { stop_receiver.await.unwrap_or_default() };
        actix_web::rt::spawn(run_server(state.clone(), listener, create_app, stop_signal));
        Self {
            state,
            base_url,
            mailer,
            _stop_on_drop: stop_sender,
            _directory: directory,
        }
    }

    /// Returns a signed-in device with a new account and no subscription.
    pub async fn create_device(&self) -> Device {
        let mut device = Device::new(&self.base_url);
        device.sign_in().await;
        device
    }

    pub async fn create_subscriber(&self) -> Device {
        let device = self.create_device().await;
        device.submit_purchase("dev-voyager").await.expect_success();
        device
    }

    /// Returns two devices of one subscribed account.
    pub async fn create_linked_devices(&self) -> (Device, Device) {
        let (first, mut second) = (self.create_subscriber().await, self.create_device().await);
        self.link_device(&first, "walker@example.org")
            .await
            .expect_success();
        self.link_device(&second, "walker@example.org")
            .await
            .expect_success();
        second.adopt_position().await;
        (first, second)
    }

    /// Requests a code for `email` and returns the one that was mailed.
    pub async fn mail_code(&self, email: &str) -> String {
        Device::new(&self.base_url)
            .request_code(email)
            .await
            .expect_success();
        self.mailer
            .get_latest_code(&email.to_owned().try_into().unwrap())
            .unwrap()
    }

    pub async fn link_device(&self, device: &Device, email: &str) -> Reply {
        device
            .submit_code(email, &self.mail_code(email).await)
            .await
    }

    pub async fn execute_sql(&self, sql: impl Into<String>) {
        let sql = sql.into();
        self.state
            .database
            .write(move |context| Ok(context.connection.batch_execute(&sql)?))
            .await
            .unwrap();
    }

    pub async fn count_rows(&self, from_clause: &str) -> i64 {
        let query = diesel::dsl::sql::<diesel::sql_types::BigInt>(&format!(
            "SELECT count(*) FROM {from_clause}"
        ));
        self.state
            .database
            .read(move |connection| Ok(query.get_result(connection)?))
            .await
            .unwrap()
    }

    /// Returns the bytes of the database file and its WAL, as lossy text.
    pub fn read_database_files(&self) -> String {
        let path = &self.state.config.database_path;
        let files = [path.clone(), path.with_extension("sqlite3-wal")]
            .map(|path| std::fs::read(path).unwrap());
        String::from_utf8_lossy(&files.concat()).into_owned()
    }
}
