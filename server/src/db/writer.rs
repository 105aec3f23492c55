//! The only thread that writes to the database.
//!
//! It applies everything that is queued in one transaction, each operation under its own savepoint,
//! so a batch costs one disk sync. Replies and announcements wait for the commit.

use std::panic::{AssertUnwindSafe, catch_unwind};
use std::path::{Path, PathBuf};
use std::sync::Arc;
use std::sync::mpsc::{Receiver, SyncSender, TrySendError, sync_channel};
use std::thread::{self, JoinHandle};

use anyhow::{Context, anyhow};
use diesel::prelude::*;
use tokio::sync::oneshot;

use super::open_write_connection;
use crate::accounts::AccountId;
use crate::error::{ApiError, ApiResult};
use crate::sync::hub::ChangeHub;

const MAX_BATCH_SIZE: usize = 256;

/// What an operation receives on the writer thread.
pub struct WriteContext<'a> {
    pub connection: &'a mut SqliteConnection,
    changed_account_ids: Vec<AccountId>,
}

impl<'a> WriteContext<'a> {
    pub fn new(connection: &'a mut SqliteConnection) -> Self {
        Self {
            connection,
            changed_account_ids: Vec::new(),
        }
    }

    pub fn announce_after_commit(&mut self, account_id: AccountId) {
        self.changed_account_ids.push(account_id);
    }
}

/// Applies one operation. An error fails its whole batch.
type Job = Box<dyn FnOnce(&mut SqliteConnection) -> QueryResult<AppliedJob> + Send>;

struct AppliedJob {
    changed_account_ids: Vec<AccountId>,
    /// Dropping this without calling it tells the caller that the batch failed.
    send_reply: Box<dyn FnOnce()>,
}

pub struct Writer {
    // Fields drop in this order: closing the queue ends the thread, which is then joined.
    queue: SyncSender<Job>,
    _thread: JoinOnDrop,
}

impl Writer {
    pub fn spawn(
        path: PathBuf,
        queue_capacity: usize,
        hub: Arc<ChangeHub>,
    ) -> anyhow::Result<Self> {
        let connection = open_write_connection(&path)?;
        let (queue, jobs) = sync_channel(queue_capacity);
        let thread = thread::Builder::new()
            .name("database-writer".to_owned())
            .spawn(move || process_jobs(connection, &path, &jobs, &hub))?;
        Ok(Self {
            queue,
            _thread: JoinOnDrop(Some(thread)),
        })
    }

    /// Queues `operation`, or fails at once with `Overloaded`. The future completes after the commit.
    pub fn enqueue_write<T, F>(
        &self,
        operation: F,
    ) -> ApiResult<impl Future<Output = ApiResult<T>> + use<T, F>>
    where
        T: Send + 'static,
        F: FnOnce(&mut WriteContext) -> ApiResult<T> + Send + 'static,
    {
        let (reply_sender, reply) = oneshot::channel();
        let job: Job =
            Box::new(move |connection| apply_operation(connection, operation, reply_sender));
        self.queue.try_send(job).map_err(|error| match error {
            TrySendError::Full(_) => ApiError::Overloaded,
            TrySendError::Disconnected(_) => anyhow!("writer thread has stopped").into(),
        })?;
        Ok(async { reply.await.context("write batch failed")? })
    }
}

fn apply_operation<T: 'static>(
    connection: &mut SqliteConnection,
    operation: impl FnOnce(&mut WriteContext) -> ApiResult<T>,
    reply_sender: oneshot::Sender<ApiResult<T>>,
) -> QueryResult<AppliedJob> {
    let mut changed_account_ids = Vec::new();
    let result = connection.transaction(|connection| {
        let mut context = WriteContext::new(connection);
        let value = operation(&mut context)?;
        changed_account_ids = context.changed_account_ids;
        Ok(value)
    });
    // After an I/O error or a full disk, SQLite may have rolled back the outer transaction too.
    if let Err(ApiError::Database(error)) = result {
        return Err(error);
    }
    // Sending fails only if the client has disconnected.
    let send_reply = Box::new(move || drop(reply_sender.send(result)));
    Ok(AppliedJob {
        changed_account_ids,
        send_reply,
    })
}

fn process_jobs(connection: SqliteConnection, path: &Path, jobs: &Receiver<Job>, hub: &ChangeHub) {
    let mut connection = Some(connection);
    while let Ok(first_job) = jobs.recv() {
        let batch = std::iter::once(first_job)
            .chain(jobs.try_iter())
            .take(MAX_BATCH_SIZE)
            .collect();
        match catch_unwind(AssertUnwindSafe(|| {
            commit_batch(&mut connection, path, batch)
        })) {
            Ok(Ok(applied_jobs)) => {
                for job in applied_jobs {
                    for account_id in job.changed_account_ids {
                        hub.announce_change(account_id);
                    }
                    (job.send_reply)();
                }
            }
            Ok(Err(error)) => tracing::error!(?error, "write batch failed"),
            Err(_) => tracing::error!("write batch panicked"),
        }
    }
}

/// Commits `batch`. A failure leaves the connection's transaction state unknown, so the connection
/// returns to `idle_connection` only on success, and the next batch opens a new one otherwise.
fn commit_batch(
    idle_connection: &mut Option<SqliteConnection>,
    path: &Path,
    batch: Vec<Job>,
) -> anyhow::Result<Vec<AppliedJob>> {
    let mut connection = idle_connection
        .take()
        .map_or_else(|| open_write_connection(path), Ok)?;
    let applied_jobs = connection.immediate_transaction(|connection| {
        batch
            .into_iter()
            .map(|job| job(connection))
            .collect::<QueryResult<_>>()
    })?;
    *idle_connection = Some(connection);
    Ok(applied_jobs)
}

struct JoinOnDrop(Option<JoinHandle<()>>);

impl Drop for JoinOnDrop {
    fn drop(&mut self) {
        if self.0.take().is_some_and(|thread| thread.join().is_err()) {
            tracing::error!("writer thread panicked");
        }
    }
}
