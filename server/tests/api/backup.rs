use std::fs;
use std::path::PathBuf;

use futures_util::future::join_all;
use senda_server::db::prepare_database;
use senda_server::jobs::back_up_database;
use serde_json::json;

use crate::common::records::create_run;
use crate::support::server::TestServer;

/// Runs the backup job, and returns the files in the backup directory in order of name.
async fn run_backup_job(server: &TestServer) -> Vec<PathBuf> {
    back_up_database(server.state.clone()).await.unwrap();
    let entries = fs::read_dir(&server.state.config.backup.as_ref().unwrap().directory).unwrap();
    let mut paths: Vec<PathBuf> = entries.map(|entry| entry.unwrap().path()).collect();
    paths.sort();
    paths
}

#[actix_web::test]
async fn a_restored_backup_has_the_records_under_a_new_epoch() {
    let server = TestServer::start();
    let mut device = server.create_subscriber().await;
    device
        .push_runs(&[create_run(1, 100.0)])
        .await
        .expect_success();
    let backups = run_backup_job(&server).await;

    let restored = TestServer::start_from_file(&backups[0]);

    device.base_url = restored.base_url.clone();
    device
        .pull_since(1)
        .await
        .assert_error(409, "epoch_changed");
    device.adopt_position().await;
    assert_eq!(
        device.pull_first_page().await["runs"],
        json!([create_run(1, 100.0)])
    );
}

#[actix_web::test]
async fn a_restart_after_a_restore_keeps_the_epoch() {
    let server = TestServer::start();
    let mut device = server.create_subscriber().await;
    let restored = TestServer::start_from_file(&run_backup_job(&server).await[0]);
    device.base_url = restored.base_url.clone();
    device.adopt_position().await;

    prepare_database(&restored.state.config.database_path).unwrap();

    device.pull_since(0).await.expect_success();
}

#[actix_web::test]
async fn rotation_deletes_only_the_oldest_backups() {
    let server = TestServer::start();
    let unrelated_file = run_backup_job(&server).await[0].with_file_name("senda-notes.sqlite3");
    fs::write(&unrelated_file, "").unwrap();
    let before = run_backup_job(&server).await;

    let after = run_backup_job(&server).await;

    assert_eq!(after.len(), 3);
    assert_eq!((&after[0], &after[2]), (&before[1], &unrelated_file));
}

#[actix_web::test]
async fn an_epoch_from_before_a_restore_is_deleted_with_the_account() {
    let server = TestServer::start();
    let (mut deleting, mut offline_device) = server.create_linked_devices().await;
    let restored = TestServer::start_from_file(&run_backup_job(&server).await[0]);
    deleting.base_url = restored.base_url.clone();
    offline_device.base_url = restored.base_url.clone();

    deleting.delete_account().await.expect_success();

    offline_device
        .push_runs(&[create_run(1, 100.0)])
        .await
        .assert_error(410, "account_deleted");
}

#[actix_web::test]
async fn concurrent_backups_all_succeed() {
    let server = TestServer::start();

    let results = join_all((0..8).map(|_| back_up_database(server.state.clone()))).await;

    assert!(results.iter().all(Result::is_ok), "{results:?}");
}
