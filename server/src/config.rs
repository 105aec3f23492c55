//! Configuration, and how production reads it from the environment. See `.env.example`.

use std::fmt::Display;
use std::fs;
use std::net::{IpAddr, SocketAddr};
use std::path::PathBuf;
use std::str::FromStr;

use actix_web::http::header::HeaderName;
use anyhow::{Context, anyhow, ensure};

use crate::db::backup::BackupConfig;
use crate::entitlement::Product;
use crate::entitlement::app_store::AppStoreConfig;
use crate::entitlement::play_store::{self, PlayStoreConfig};
use crate::http::rate_limit::RateLimits;
use crate::mail::MailConfig;

const MIN_SESSION_SECRET_BYTES: usize = 32;

/// What every entry point needs, whichever mailer and purchase verifier it hands in.
pub struct ServerConfig {
    pub address: SocketAddr,
    pub database_path: PathBuf,
    pub session_secret: String,
    pub rate_limits: RateLimits,
    /// The header in which a trusted proxy sends the client's address.
    pub client_ip_header: Option<HeaderName>,
    pub backup: Option<BackupConfig>,
}

pub struct ProductionConfig {
    pub server: ServerConfig,
    pub mail: MailConfig,
    pub product: Product,
    pub app_store: AppStoreConfig,
    pub play_store: PlayStoreConfig,
}

impl ProductionConfig {
    /// Fails with the name of the first missing or invalid variable.
    pub fn from_env() -> anyhow::Result<Self> {
        Ok(Self {
            server: ServerConfig {
                address: read_address("127.0.0.1")?,
                database_path: read_database_path()?,
                session_secret: read_session_secret()?,
                rate_limits: RateLimits::PRODUCTION,
                client_ip_header: read_optional("SENDA_CLIENT_IP_HEADER")?,
                backup: Some(read_backup_config()?),
            },
            mail: MailConfig {
                smtp_url: read_required("SENDA_SMTP_URL")?,
                sender: read_required("SENDA_MAIL_FROM")?,
            },
            product: Product {
                app_id: read_or_default("SENDA_APP_ID", "app.senda.walk")?,
                product_id: read_or_default("SENDA_PRODUCT_ID", "voyager_yearly")?,
            },
            app_store: AppStoreConfig {
                root_certificate: read_file("SENDA_APPLE_ROOT_CERTIFICATE_PATH", fs::read)?,
                app_apple_id: read_required("SENDA_APP_APPLE_ID")?,
            },
            play_store: PlayStoreConfig {
                service_account_key: read_file(
                    "SENDA_PLAY_SERVICE_ACCOUNT_PATH",
                    fs::read_to_string,
                )?,
                api_url: read_or_default("SENDA_PLAY_API_URL", play_store::API_URL)?,
            },
        })
    }
}

pub fn read_address(default_host: &str) -> anyhow::Result<SocketAddr> {
    let host: IpAddr = read_or_default("SENDA_HOST", default_host)?;
    Ok(SocketAddr::new(
        host,
        read_or_default("SENDA_PORT", "8787")?,
    ))
}

pub fn read_database_path() -> anyhow::Result<PathBuf> {
    read_required("SENDA_DATABASE_PATH")
}

pub fn read_backup_config() -> anyhow::Result<BackupConfig> {
    Ok(BackupConfig {
        directory: read_required("SENDA_BACKUP_DIRECTORY")?,
        retained_count: read_or_default("SENDA_BACKUP_COUNT", "14")?,
    })
}

/// Parses the variable `name`. An empty value counts as unset.
pub fn read_optional<T: FromStr<Err: Display>>(name: &str) -> anyhow::Result<Option<T>> {
    let Some(value) = std::env::var_os(name).filter(|value| !value.is_empty()) else {
        return Ok(None);
    };
    let value = value
        .to_str()
        .with_context(|| format!("{name} is not UTF-8"))?;
    parse_value(name, value).map(Some)
}

fn read_required<T: FromStr<Err: Display>>(name: &str) -> anyhow::Result<T> {
    read_optional(name)?.with_context(|| format!("{name} is not set"))
}

fn read_or_default<T: FromStr<Err: Display>>(name: &str, default: &str) -> anyhow::Result<T> {
    read_optional(name)?.map_or_else(|| parse_value(name, default), Ok)
}

fn parse_value<T: FromStr<Err: Display>>(name: &str, value: &str) -> anyhow::Result<T> {
    value
        .parse()
        .map_err(|error| anyhow!("{name} is invalid: {error}"))
}

fn read_session_secret() -> anyhow::Result<String> {
    let secret: String = read_required("SENDA_SESSION_SECRET")?;
    ensure!(
        secret.len() >= MIN_SESSION_SECRET_BYTES,
        "SENDA_SESSION_SECRET is shorter than {MIN_SESSION_SECRET_BYTES} bytes"
    );
    Ok(secret)
}

/// Reads the file whose path is in the variable `name`.
fn read_file<T>(name: &str, read: fn(PathBuf) -> std::io::Result<T>) -> anyhow::Result<T> {
    read(read_required(name)?).with_context(|| format!("{name} is not a readable file"))
}
