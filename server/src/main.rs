//! The production entry point: real mail and real stores.

use std::sync::Arc;

use anyhow::{Context, bail};
use senda_server::config::{self, ProductionConfig};
use senda_server::db::backup::create_backup;
use senda_server::entitlement::StoreVerifier;
use senda_server::entitlement::app_store::AppStoreVerifier;
use senda_server::entitlement::play_store::PlayStoreVerifier;
use senda_server::mail::SmtpMailer;
use senda_server::server::{AppState, create_app, listen_for_stop_signal, run_server};
use tracing_subscriber::EnvFilter;

#[actix_web::main]
async fn main() -> anyhow::Result<()> {
    let arguments: Vec<String> = std::env::args().skip(1).collect();
    match arguments.as_slice() {
        [] => serve_api().await,
        [command] if command == "backup" => back_up_database(),
        _ => bail!("usage: senda-server [backup]"),
    }
}

async fn serve_api() -> anyhow::Result<()> {
    let config = ProductionConfig::from_env()?;
    let filter = EnvFilter::try_from_default_env().unwrap_or_else(|_| EnvFilter::new("info"));
    tracing_subscriber::fmt()
        .json()
        .flatten_event(true)
        .with_env_filter(filter)
        .init();

    let mailer = SmtpMailer::new(config.mail).context("SENDA_SMTP_URL is invalid")?;
    let verifier = StoreVerifier {
        app_store: AppStoreVerifier::new(&config.app_store, &config.product)
            .context("SENDA_APPLE_ROOT_CERTIFICATE_PATH is invalid")?,
        play_store: PlayStoreVerifier::new(&config.play_store, &config.product)
            .context("SENDA_PLAY_SERVICE_ACCOUNT_PATH is invalid")?,
    };
    let state = AppState::new(config.server, Arc::new(mailer), Arc::new(verifier))?;
    let listener = state.bind_listener()?;
    run_server(state, listener, create_app, listen_for_stop_signal()?).await
}

fn back_up_database() -> anyhow::Result<()> {
    let path = create_backup(
        &config::read_database_path()?,
        &config::read_backup_config()?,
    )?;
    println!("{}", path.display());
    Ok(())
}
