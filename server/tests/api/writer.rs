use std::sync::{Arc, mpsc};

use actix_web::ResponseError;
use diesel::connection::SimpleConnection;
use diesel::dsl::sql;
use diesel::prelude::*;
use diesel::sql_types::{Integer, Text};
use futures_util::FutureExt;
use senda_server::db::prepare_database;
use senda_server::db::schema::deleted_epochs;
use senda_server::db::writer::{WriteContext, Writer};
use senda_server::error::{ApiError, ApiResult};
use senda_server::sync::hub::ChangeHub;
use tempfile::TempDir;

const QUEUE_CAPACITY: usize = 3;
const ACCOUNT_ID: i64 = 1;

struct TestWriter {
    writer: Writer,
    hub: Arc<ChangeHub>,
    connection: SqliteConnection,
    _directory: TempDir,
}

impl TestWriter {
    fn start() -> Self {
        let directory = TempDir::new().unwrap();
        let path = directory.path().join("senda.sqlite3");
        let connection = prepare_database(&path).unwrap();
        let hub = Arc::new(ChangeHub::default());
        let writer = Writer::spawn(path, QUEUE_CAPACITY, Arc::clone(&hub)).unwrap();
        Self {
            writer,
            hub,
            connection,
            _directory: directory,
        }
    }

    /// Blocks the writer until the returned sender is dropped. Writes queued meanwhile form one batch.
    fn block_writer(&self) -> mpsc::Sender<()> {
        let (started_sender, started) = mpsc::channel();
        let (release_sender, release) = mpsc::channel();
        drop(self.enqueue(move |_| {
            started_sender.send(()).unwrap();
            release.recv().unwrap_err();
            Ok(())
        }));
        started.recv().unwrap();
        release_sender
    }

    fn enqueue<F>(&self, operation: F) -> impl Future<Output = ApiResult<()>> + use<F>
    where
        F: FnOnce(&mut WriteContext) -> ApiResult<()> + Send + 'static,
    {
        self.writer.enqueue_write(operation).unwrap()
    }

    fn load_rows(&mut self) -> Vec<String> {
        deleted_epochs::table
            .select(deleted_epochs::epoch)
            .load(&mut self.connection)
            .unwrap()
    }
}

fn insert_row(context: &mut WriteContext, value: &str) -> ApiResult<()> {
    diesel::insert_into(deleted_epochs::table)
        .values(deleted_epochs::epoch.eq(value))
        .execute(context.connection)?;
    context.announce_after_commit(ACCOUNT_ID);
    Ok(())
}

/// Violates a foreign key that is checked only by the commit.
fn break_commit(context: &mut WriteContext) -> ApiResult<()> {
    Ok(context.connection.batch_execute(
        "PRAGMA defer_foreign_keys = ON; INSERT INTO devices VALUES ('hash', 404)",
    )?)
}

#[actix_web::test]
async fn the_writer_uses_wal_with_full_sync() {
    let test = TestWriter::start();

    let settings = test.writer.enqueue_write(|context| {
        let query = sql::<(Text, Integer)>("SELECT * FROM pragma_journal_mode, pragma_synchronous");
        Ok(query.get_result::<(String, i32)>(context.connection)?)
    });

    assert_eq!(settings.unwrap().await.unwrap(), ("wal".to_owned(), 2));
}

#[actix_web::test]
async fn a_rejected_write_leaves_the_rest_of_its_batch_intact() {
    let mut test = TestWriter::start();
    let release = test.block_writer();
    let first = test.enqueue(|context| insert_row(context, "first"));
    let rejected =
        test.enqueue(|context| insert_row(context, "rejected").and(Err(ApiError::AccountFull)));
    let last = test.enqueue(|context| insert_row(context, "last"));

    drop(release);

    assert!(matches!(
        tokio::join!(first, rejected, last),
        (Ok(()), Err(ApiError::AccountFull), Ok(()))
    ));
    assert_eq!(test.load_rows(), ["first", "last"]);
}

#[actix_web::test]
async fn a_failed_commit_fails_its_batch_and_announces_nothing() {
    let mut test = TestWriter::start();
    let mut listener = test.hub.add_listener(ACCOUNT_ID).unwrap();
    let release = test.block_writer();
    let valid = test.enqueue(|context| insert_row(context, "valid"));
    let invalid = test.enqueue(break_commit);

    drop(release);

    assert!(matches!(
        tokio::join!(valid, invalid),
        (Err(ApiError::Internal(_)), Err(ApiError::Internal(_)))
    ));
    assert!(test.load_rows().is_empty());
    assert!(listener.wait_for_change().now_or_never().is_none());
}

#[actix_web::test]
async fn the_writer_continues_after_a_failure() {
    let failures: [fn(&mut WriteContext) -> ApiResult<()>; 3] = [
        break_commit,
        // SQLite does the same by itself when the disk is full.
        |context| Ok(context.connection.batch_execute("ROLLBACK")?),
        |_| panic!("simulated defect"),
    ];
    for failure in failures {
        let mut test = TestWriter::start();
        test.enqueue(move |context| insert_row(context, "failed").and_then(|()| failure(context)))
            .await
            .unwrap_err();

        test.enqueue(|context| insert_row(context, "later"))
            .await
            .unwrap();

        assert_eq!(test.load_rows(), ["later"]);
    }
}

#[actix_web::test]
async fn a_full_queue_answers_503_with_retry_after() {
    let test = TestWriter::start();
    let _release = test.block_writer();
    for _ in 0..QUEUE_CAPACITY {
        drop(test.enqueue(|_| Ok(())));
    }

    let response = test
        .writer
        .enqueue_write(|_| Ok(()))
        .err()
        .unwrap()
        .error_response();

    assert_eq!(response.status(), 503);
    assert_eq!(response.headers().get("retry-after").unwrap(), "1");
}
