//! SQLite access: one writer thread, and a pool of read-only connections.

pub mod backup;
pub mod schema;
pub mod writer;

use std::path::Path;
use std::sync::Arc;

use actix_web::web;
use anyhow::{Context, anyhow};
use diesel::connection::SimpleConnection;
use diesel::prelude::*;
use diesel::r2d2::{self, ConnectionManager, CustomizeConnection, Pool};
use diesel_migrations::{EmbeddedMigrations, MigrationHarness, embed_migrations};

use crate::error::ApiResult;
use crate::sync::hub::ChangeHub;
use writer::{WriteContext, Writer};

const MIGRATIONS: EmbeddedMigrations = embed_migrations!();
const READ_CONNECTION_COUNT: u32 = 8;
const WRITE_QUEUE_CAPACITY: usize = 1024;

const WRITE_PRAGMAS: &str = "
    PRAGMA busy_timeout = 5000;
    PRAGMA journal_mode = WAL;
    PRAGMA synchronous = FULL;
    PRAGMA foreign_keys = ON;
    PRAGMA secure_delete = ON;
    PRAGMA temp_store = MEMORY; -- for the savepoint journal
    PRAGMA cache_size = -16384; -- KiB
    PRAGMA wal_autocheckpoint = 10000; -- pages; a page changed many times is copied once
    PRAGMA journal_size_limit = 67108864; -- bytes
";
const READ_PRAGMAS: &str = "
    PRAGMA busy_timeout = 5000;
    PRAGMA query_only = ON;
    PRAGMA cache_size = -512; -- KiB; every commit empties a reader's cache
";

pub struct Database {
    read_pool: Pool<ConnectionManager<SqliteConnection>>,
    writer: Writer,
}

impl Database {
    /// Opens the database at `path`, creating and migrating it as needed.
    pub fn open(path: &Path, hub: Arc<ChangeHub>) -> anyhow::Result<Self> {
        prepare_database(path)?;
        let read_pool = Pool::builder()
            .max_size(READ_CONNECTION_COUNT)
            .test_on_check_out(false)
            .idle_timeout(None)
            .max_lifetime(None)
            .connection_customizer(Box::new(ReadOnlyCustomizer))
            .build(ConnectionManager::new(convert_path(path)?))?;
        let writer = Writer::spawn(path.to_owned(), WRITE_QUEUE_CAPACITY, hub)?;
        Ok(Self { read_pool, writer })
    }

    /// Runs `query` on a blocking thread. In WAL mode it does not wait for the writer.
    pub async fn read<T, F>(&self, query: F) -> ApiResult<T>
    where
        T: Send + 'static,
        F: FnOnce(&mut SqliteConnection) -> ApiResult<T> + Send + 'static,
    {
        let pool = self.read_pool.clone();
        web::block(move || query(&mut *pool.get().context("checking out a read connection")?))
            .await
            .context("running a read")?
    }

    /// Runs `operation` atomically, and returns once its changes are durable.
    pub async fn write<T, F>(&self, operation: F) -> ApiResult<T>
    where
        T: Send + 'static,
        F: FnOnce(&mut WriteContext) -> ApiResult<T> + Send + 'static,
    {
        self.writer.enqueue_write(operation)?.await
    }
}

/// Creates or migrates the database at `path`, and returns a write connection to it.
pub fn prepare_database(path: &Path) -> anyhow::Result<SqliteConnection> {
    if let Some(directory) = path.parent() {
        std::fs::create_dir_all(directory)
            .with_context(|| format!("creating {}", directory.display()))?;
    }
    let mut connection = open_write_connection(path)?;
    connection
        .run_pending_migrations(MIGRATIONS)
        .map_err(|error| anyhow!(error).context("running migrations"))?;
    backup::replace_epochs_if_restored(&mut connection)?;
    Ok(connection)
}

pub fn open_write_connection(path: &Path) -> anyhow::Result<SqliteConnection> {
    let mut connection = SqliteConnection::establish(convert_path(path)?)
        .with_context(|| format!("opening {}", path.display()))?;
    connection
        .batch_execute(WRITE_PRAGMAS)
        .with_context(|| format!("configuring {}", path.display()))?;
    Ok(connection)
}

fn convert_path(path: &Path) -> anyhow::Result<&str> {
    path.to_str()
        .with_context(|| format!("path {} is not UTF-8", path.display()))
}

#[derive(Debug)]
struct ReadOnlyCustomizer;

impl CustomizeConnection<SqliteConnection, r2d2::Error> for ReadOnlyCustomizer {
    fn on_acquire(&self, connection: &mut SqliteConnection) -> Result<(), r2d2::Error> {
        connection
            .batch_execute(READ_PRAGMAS)
            .map_err(r2d2::Error::QueryError)
    }
}
