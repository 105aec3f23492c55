//! Runs the production binary with generated credentials. Every address in them is on loopback.

use std::fs::{self, File};
use std::net::TcpListener;
use std::path::{Path, PathBuf};
use std::process::Stdio;
use std::sync::LazyLock;
use std::time::{Duration, Instant};

use rcgen::{CertificateParams, KeyPair, PKCS_RSA_SHA256, RsaKeySize};
use serde_json::{Value, json};
use tempfile::TempDir;
use tokio::process::{Child, Command};

pub const SESSION_SECRET: &str = "a-session-secret-for-tests-and-benchmarks";
const START_TIMEOUT: Duration = Duration::from_secs(60);

pub fn create_service_account_key(token_uri: &str) -> String {
    static PRIVATE_KEY: LazyLock<String> = LazyLock::new(|| {
        KeyPair::generate_rsa_for(&PKCS_RSA_SHA256, RsaKeySize::_2048)
            .unwrap()
            .serialize_pem()
    });
    json!({ "client_email": "sync@example.org", "private_key": *PRIVATE_KEY, "token_uri": token_uri }).to_string()
}

/// The files and environment of one production server.
pub struct Deployment {
    pub directory: TempDir,
    /// Stands in for the mail server and Google Play, unless a test overrides their addresses.
    unused_service: TcpListener,
}

impl Deployment {
    pub fn create() -> Self {
        // The system's temporary directory may be in memory, where a disk sync costs nothing.
        let directory = TempDir::new_in(env!("CARGO_TARGET_TMPDIR")).unwrap();
        let deployment = Self {
            directory,
            unused_service: TcpListener::bind("127.0.0.1:0").unwrap(),
        };
        let root = CertificateParams::default()
            .self_signed(&KeyPair::generate().unwrap())
            .unwrap();
        fs::write(deployment.get_path("root.cer"), root.der()).unwrap();
        deployment.write_service_account_key(&deployment.get_unused_url("http"));
        deployment
    }

    pub fn get_path(&self, file_name: &str) -> PathBuf {
        self.directory.path().join(file_name)
    }

    pub fn get_database_path(&self) -> PathBuf {
        self.get_path("senda.sqlite3")
    }

    pub fn write_service_account_key(&self, token_uri: &str) {
        fs::write(
            self.get_path("play.json"),
            create_service_account_key(token_uri),
        )
        .unwrap();
    }

    pub fn create_command(&self) -> Command {
        let mut command = Command::new(env!("CARGO_BIN_EXE_senda-server"));
        command
            .env_clear()
            .env("SENDA_PORT", "0")
            .env("SENDA_DATABASE_PATH", self.get_database_path())
            .env("SENDA_BACKUP_DIRECTORY", self.get_path("backups"))
            .env("SENDA_SESSION_SECRET", SESSION_SECRET)
            .env("SENDA_CLIENT_IP_HEADER", "X-Forwarded-For")
            .env("SENDA_SMTP_URL", self.get_unused_url("smtp"))
            .env("SENDA_MAIL_FROM", "Senda <codes@example.org>")
            .env("SENDA_APP_APPLE_ID", "1")
            .env(
                "SENDA_APPLE_ROOT_CERTIFICATE_PATH",
                self.get_path("root.cer"),
            )
            .env(
                "SENDA_PLAY_SERVICE_ACCOUNT_PATH",
                self.get_path("play.json"),
            )
            .env("SENDA_PLAY_API_URL", self.get_unused_url("http"))
            .kill_on_drop(true);
        command
    }

    /// Spawns `command` with its output in `server.log`, and waits until it is listening.
    pub async fn start_server(&self, mut command: Command) -> ServerProcess {
        let log_path = self.get_path("server.log");
        let mut child = command
            .stdout(Stdio::from(File::create(&log_path).unwrap()))
            .spawn()
            .unwrap();
        let deadline = Instant::now() + START_TIMEOUT;
        loop {
            if let Some(address) = find_logged_address(&log_path) {
                return ServerProcess {
                    child,
                    base_url: format!("http://{address}"),
                };
            }
            assert_eq!(
                child.try_wait().unwrap(),
                None,
                "server exited before listening"
            );
            assert!(
                Instant::now() < deadline,
                "server did not listen within {START_TIMEOUT:?}"
            );
            tokio::time::sleep(Duration::from_millis(10)).await;
        }
    }

    fn get_unused_url(&self, scheme: &str) -> String {
        format!("{scheme}://{}", self.unused_service.local_addr().unwrap())
    }
}

pub struct ServerProcess {
    pub child: Child,
    pub base_url: String,
}

fn find_logged_address(log_path: &Path) -> Option<String> {
    let log = fs::read_to_string(log_path).unwrap();
    let mut events = log
        .lines()
        .filter_map(|line| serde_json::from_str::<Value>(line).ok());
    let event = events.find(|event| event["message"] == "listening")?;
    event["address"].as_str().map(str::to_owned)
}
