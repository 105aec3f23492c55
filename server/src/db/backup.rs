//! Rotating backups, and the step that makes a restored one safe to serve.

use std::fs::{self, File};
use std::num::NonZeroUsize;
use std::path::{Path, PathBuf};

use anyhow::{Context, ensure};
use diesel::dsl::sql;
use diesel::prelude::*;
use diesel::sql_types::Text;

use super::schema::{accounts, backup_markers, former_epochs};
use super::{convert_path, open_write_connection};

const FILE_NAME_FORMAT: &str = "senda-%Y%m%dT%H%M%S%.3fZ.sqlite3";
const PARTIAL_FILE_NAME: &str = "backup.partial";

#[derive(Debug, Clone)]
pub struct BackupConfig {
    pub directory: PathBuf,
    pub retained_count: NonZeroUsize,
}

/// Copies one snapshot of the database without blocking its writer, and deletes the oldest copies.
pub fn create_backup(database_path: &Path, config: &BackupConfig) -> anyhow::Result<PathBuf> {
    ensure!(
        database_path.exists(),
        "database {} does not exist",
        database_path.display()
    );
    let _lock_file = acquire_backup_lock(database_path)?;
    fs::create_dir_all(&config.directory)
        .with_context(|| format!("creating {}", config.directory.display()))?;
    let partial_path = config.directory.join(PARTIAL_FILE_NAME);
    // `VACUUM INTO` needs an empty target, and an interrupted backup may have left one behind.
    File::create(&partial_path).with_context(|| format!("creating {}", partial_path.display()))?;

    let now = chrono::Utc::now();
    diesel::sql_query("VACUUM INTO ?")
        .bind::<Text, _>(convert_path(&partial_path)?)
        .execute(&mut open_write_connection(database_path)?)?;
    diesel::insert_into(backup_markers::table)
        .values(backup_markers::created_at.eq(now.timestamp_millis()))
        .execute(&mut SqliteConnection::establish(convert_path(
            &partial_path,
        )?)?)?;

    let backup_path = config
        .directory
        .join(now.format(FILE_NAME_FORMAT).to_string());
    fs::rename(&partial_path, &backup_path)?;
    File::open(&config.directory)?.sync_all()?;
    delete_old_backups(config)?;
    Ok(backup_path)
}

/// Replaces every epoch if the database is a backup file. Devices then hold revisions that the
/// server has lost, and a new epoch makes them send and fetch everything.
pub(super) fn replace_epochs_if_restored(connection: &mut SqliteConnection) -> QueryResult<()> {
    connection.immediate_transaction(|connection| {
        if diesel::delete(backup_markers::table).execute(connection)? > 0 {
            accounts::table
                .select((accounts::id, accounts::epoch))
                .insert_into(former_epochs::table)
                .into_columns((former_epochs::account_id, former_epochs::epoch))
                .execute(connection)?;
            let account_count = diesel::update(accounts::table)
                .set(accounts::epoch.eq(sql::<Text>("lower(hex(randomblob(16)))")))
                .execute(connection)?;
            tracing::warn!(
                account_count,
                "database was restored from a backup; epochs replaced"
            );
        }
        Ok(())
    })
}

/// Waits for any other backup of the database, since all of them write to `PARTIAL_FILE_NAME`.
/// Closing the returned file releases the lock.
fn acquire_backup_lock(database_path: &Path) -> anyhow::Result<File> {
    let path = database_path.with_added_extension("backup-lock");
    let file = File::create(&path).with_context(|| format!("creating {}", path.display()))?;
    file.lock()
        .with_context(|| format!("locking {}", path.display()))?;
    Ok(file)
}

fn delete_old_backups(config: &BackupConfig) -> std::io::Result<()> {
    let mut file_names = Vec::new();
    for entry in fs::read_dir(&config.directory)? {
        let file_name = entry?.file_name().to_string_lossy().into_owned();
        if is_backup_file_name(&file_name) {
            file_names.push(file_name);
        }
    }
    file_names.sort_unstable();
    for file_name in file_names.iter().rev().skip(config.retained_count.get()) {
        fs::remove_file(config.directory.join(file_name))?;
    }
    Ok(())
}

fn is_backup_file_name(file_name: &str) -> bool {
    chrono::NaiveDateTime::parse_from_str(file_name, FILE_NAME_FORMAT).is_ok()
}
