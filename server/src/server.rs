//! Assembles and runs the server. Entry points hand in the mailer and the purchase verifier.

use std::net::TcpListener;
use std::sync::Arc;

use actix_web::body::MessageBody;
use actix_web::dev::{ServiceFactory, ServiceRequest, ServiceResponse};
use actix_web::middleware::{DefaultHeaders, from_fn};
use actix_web::web::Data;
use actix_web::{App, Error, HttpServer, http::header};
use anyhow::Context;
use tokio::sync::watch;

use crate::auth::code::CodeHasher;
use crate::auth::session::SessionKeys;
use crate::config::ServerConfig;
use crate::db::Database;
use crate::entitlement::PurchaseVerifier;
use crate::http::middleware::{limit_request_rate, log_request};
use crate::http::rate_limit::RateLimiters;
use crate::mail::Mailer;
use crate::sync::hub::ChangeHub;
use crate::{jobs, routes};

/// More than the one that Argon2 can occupy, so that reads continue beside it.
const BLOCKING_THREADS_PER_WORKER: usize = 2;

pub struct AppState {
    pub config: ServerConfig,
    pub database: Database,
    pub hub: Arc<ChangeHub>,
    pub session_keys: SessionKeys,
    pub code_hasher: CodeHasher,
    pub rate_limiters: RateLimiters,
    pub mailer: Arc<dyn Mailer>,
    pub verifier: Arc<dyn PurchaseVerifier>,
    /// Becomes true when shutdown begins.
    pub shutdown: watch::Sender<bool>,
}

impl AppState {
    pub fn new(
        config: ServerConfig,
        mailer: Arc<dyn Mailer>,
        verifier: Arc<dyn PurchaseVerifier>,
    ) -> anyhow::Result<Data<Self>> {
        let hub = Arc::new(ChangeHub::default());
        Ok(Data::new(Self {
            database: Database::open(&config.database_path, Arc::clone(&hub))?,
            hub,
            session_keys: SessionKeys::new(&config.session_secret)?,
            code_hasher: CodeHasher::default(),
            rate_limiters: RateLimiters::new(config.rate_limits, config.client_ip_header.clone()),
            mailer,
            verifier,
            shutdown: watch::Sender::new(false),
            config,
        }))
    }

    pub fn bind_listener(&self) -> anyhow::Result<TcpListener> {
        let address = self.config.address;
        TcpListener::bind(address).with_context(|| format!("binding {address}"))
    }
}

pub fn create_app(
    state: Data<AppState>,
) -> App<
    impl ServiceFactory<
        ServiceRequest,
        Config = (),
        Response = ServiceResponse<impl MessageBody>,
        Error = Error,
        InitError = (),
    >,
> {
    App::new()
        .app_data(state)
        .configure(routes::configure_routes)
        .wrap(from_fn(limit_request_rate))
        .wrap(DefaultHeaders::new().add((header::CACHE_CONTROL, "no-store")))
        .wrap(from_fn(log_request))
}

/// Serves the apps that `app_factory` creates until `stop_signal` completes, then closes the sockets
/// and finishes the requests in progress.
pub async fn run_server<T, B>(
    state: Data<AppState>,
    listener: TcpListener,
    app_factory: impl Fn(Data<AppState>) -> App<T> + Clone + Send + 'static,
    stop_signal: impl Future<Output = ()> + Send + 'static,
) -> anyhow::Result<()>
where
    T: ServiceFactory<
            ServiceRequest,
            Config = (),
            Response = ServiceResponse<B>,
            Error = Error,
            InitError = (),
        > + 'static,
    B: MessageBody + 'static,
{
    let mut scheduler = jobs::start_scheduler(&state).await?;
    let shutdown = state.shutdown.clone();
    tracing::info!(address = %listener.local_addr()?, "listening");
    HttpServer::new(move || app_factory(state.clone()))
        .worker_max_blocking_threads(BLOCKING_THREADS_PER_WORKER)
        .shutdown_signal(async move {
            stop_signal.await;
            shutdown.send_replace(true);
        })
        .listen(listener)?
        .run()
        .await?;
    scheduler.shutdown().await?;
    tracing::info!("stopped");
    Ok(())
}

/// Installs the handlers at once, and returns a future that completes on SIGINT or SIGTERM.
#[cfg(unix)]
pub fn listen_for_stop_signal() -> std::io::Result<impl Future<Output = ()> + Send> {
    use tokio::signal::unix::{SignalKind, signal};

    let mut interrupt = signal(SignalKind::interrupt())?;
    let mut terminate = signal(SignalKind::terminate())?;
    Ok(async move {
        tokio::select! {
            _ = interrupt.recv() => {}
            _ = terminate.recv() => {}
        }
    })
}

/// Installs the handler at once, and returns a future that completes on Ctrl+C.
#[cfg(windows)]
pub fn listen_for_stop_signal() -> std::io::Result<impl Future<Output = ()> + Send> {
    let mut interrupt = tokio::signal::windows::ctrl_c()?;
    Ok(async move {
        interrupt.recv().await;
    })
}
