//! The development entry point: no configuration, no mail server and no store.

mod stand_ins;

use std::io::IsTerminal;
use std::path::Path;
use std::sync::Arc;

use actix_cors::Cors;
use actix_web::get;
use actix_web::web::{Data, Json};
use senda_server::auth::email::EmailAddress;
use senda_server::config::{self, ServerConfig};
use senda_server::error::{ApiError, ApiResult};
use senda_server::http::extractors::QueryParams;
use senda_server::server::{AppState, create_app, listen_for_stop_signal, run_server};
use serde::Deserialize;
use serde_json::{Value, json};
use stand_ins::{FakeVerifier, LOOSE_RATE_LIMITS, LoggingMailer};
use tracing_subscriber::EnvFilter;

#[derive(Deserialize)]
struct CodeQuery {
    email: EmailAddress,
}

#[get("/dev/code")]
async fn get_latest_code(
    mailer: Data<LoggingMailer>,
    QueryParams(query): QueryParams<CodeQuery>,
) -> ApiResult<Json<Value>> {
    let code = mailer
        .get_latest_code(&query.email)
        .ok_or(ApiError::NotFound)?;
    Ok(Json(json!({ "code": code })))
}

#[actix_web::main]
async fn main() -> anyhow::Result<()> {
    // By default, shows mailed codes and errors but not every request.
    let filter =
        EnvFilter::try_from_default_env().unwrap_or_else(|_| EnvFilter::new("warn,dev=info"));
    tracing_subscriber::fmt()
        .with_env_filter(filter)
        .with_writer(std::io::stderr)
        .with_ansi(std::io::stderr().is_terminal())
        .init();

    let default_database_path = Path::new(env!("CARGO_MANIFEST_DIR")).join(".data/senda.sqlite3");
    let config = ServerConfig {
        // All interfaces, so that a phone on the same network can connect.
        address: config::read_address("0.0.0.0")?,
        database_path: config::read_optional("SENDA_DATABASE_PATH")?
            .unwrap_or(default_database_path),
        session_secret: "development-session-secret-not-for-production".to_owned(),
        rate_limits: LOOSE_RATE_LIMITS,
        client_ip_header: None,
        backup: None,
    };
    let mailer = Arc::new(LoggingMailer::default());
    let state = AppState::new(config, mailer.clone(), Arc::new(FakeVerifier))?;
    let create_dev_app = move |state| {
        create_app(state)
            .app_data(Data::from(mailer.clone()))
            .service(get_latest_code)
            .wrap(Cors::permissive())
    };

    let stop_signal = listen_for_stop_signal()?;
    let listener = state.bind_listener()?;
    println!("Listening on http://{}", listener.local_addr()?);
    run_server(state, listener, create_dev_app, stop_signal).await
}
