//! Pull, push and delete, as database operations.

use anyhow::Context;
use diesel::connection::DefaultLoadingMode;
use diesel::prelude::*;

use super::merge::merge_records;
use super::records::Record;
use super::{DeleteQuery, PullResponse, PushRequest, SyncPosition};
use crate::accounts::{self, Account, AccountId};
use crate::auth::device::DeviceId;
use crate::db::schema::records;
use crate::db::writer::WriteContext;
use crate::error::{ApiError, ApiResult};

pub const MAX_RECORDS_PER_ACCOUNT: i64 = 20_000;
pub const MAX_BYTES_PER_ACCOUNT: i64 = 32 * 1024 * 1024;
pub const MAX_RECORDS_PER_PAGE: i64 = 200;
/// A page ends with the record that takes it to this size.
const MAX_BYTES_PER_PAGE: usize = 1024 * 1024;

/// Returns the page that follows `position`, or the first page if `position` is `None`.
pub fn pull_records(
    connection: &mut SqliteConnection,
    device_id: &DeviceId,
    position: Option<&SyncPosition>,
) -> ApiResult<PullResponse> {
    // Most pulls find nothing new, which one statement shows without a transaction.
    let account = authorize_pull(connection, device_id, position)?;
    let since = position.map_or(0, |position| position.revision);
    if account.revision.cast_unsigned() == since {
        return Ok(PullResponse::create_empty(account.get_position()));
    }
    // The account is read again so that it and its records are one snapshot.
    connection.transaction(|connection| {
        let account = authorize_pull(connection, device_id, position)?;
        load_page(connection, &account, since)
    })
}

pub fn push_records(
    context: &mut WriteContext,
    device_id: &DeviceId,
    request: PushRequest,
) -> ApiResult<SyncPosition> {
    let mut account =
        accounts::get_account_for_epoch(context.connection, device_id, Some(&request.epoch))?;
    account.require_subscription()?;
    check_position(
        &account,
        &SyncPosition {
            epoch: request.epoch.clone(),
            generation: request.generation,
            revision: 0,
        },
    )?;
    merge_into_account(context, &mut account, request.into_records())?;
    Ok(account.get_position())
}

pub fn delete_records(
    context: &mut WriteContext,
    device_id: &DeviceId,
    query: DeleteQuery,
) -> ApiResult<SyncPosition> {
    let mut account =
        accounts::get_account_for_epoch(context.connection, device_id, Some(&query.epoch))?;
    match check_position(
        &account,
        &SyncPosition {
            epoch: query.epoch,
            generation: query.generation,
            revision: 0,
        },
    ) {
        Err(ApiError::GenerationChanged(position)) => return Ok(position),
        result => result?,
    }

    diesel::delete(records::table.filter(records::account_id.eq(account.id)))
        .execute(context.connection)?;
    account.generation += 1;
    account.revision += 1;
    account.record_count = 0;
    account.byte_count = 0;
    accounts::save_counters(context, &account)?;
    Ok(account.get_position())
}

/// Merges every record of the account `source_id` into `target`.
pub fn copy_records(
    context: &mut WriteContext,
    source_id: AccountId,
    target: &mut Account,
) -> ApiResult<()> {
    let bodies: Vec<String> = records::table
        .filter(records::account_id.eq(source_id))
        .select(records::body)
        .load(context.connection)?;
    let records = bodies
        .iter()
        .map(|body| parse_record(body))
        .collect::<ApiResult<Vec<_>>>()?;
    merge_into_account(context, target, records)
}

fn authorize_pull(
    connection: &mut SqliteConnection,
    device_id: &DeviceId,
    position: Option<&SyncPosition>,
) -> ApiResult<Account> {
    let epoch = position.map(|position| position.epoch.as_str());
    let account = accounts::get_account_for_epoch(connection, device_id, epoch)?;
    account.require_subscription()?;
    if let Some(position) = position {
        check_position(&account, position)?;
    }
    Ok(account)
}

/// Fails unless `position` is a point in the account's current generation.
fn check_position(account: &Account, position: &SyncPosition) -> ApiResult<()> {
    let current = account.get_position();
    // A device is ahead only if the database was rolled back, so it must send everything again.
    let is_ahead = position.generation > current.generation || position.revision > current.revision;
    if position.epoch != current.epoch || is_ahead {
        Err(ApiError::EpochChanged(current))
    } else if position.generation < current.generation {
        Err(ApiError::GenerationChanged(current))
    } else {
        Ok(())
    }
}

fn load_page(
    connection: &mut SqliteConnection,
    account: &Account,
    since: u64,
) -> ApiResult<PullResponse> {
    let mut page = PullResponse::create_empty(account.get_position());
    let rows = records::table
        .filter(records::account_id.eq(account.id))
        .filter(records::revision.gt(since.cast_signed()))
        .order(records::revision)
        .limit(MAX_RECORDS_PER_PAGE + 1)
        .select((records::revision, records::body))
        .load_iter::<(i64, String), DefaultLoadingMode>(connection)?;
    let mut byte_count = 0;
    for (record_count, row) in (0..).zip(rows) {
        let (row_revision, body) = row?;
        if record_count == MAX_RECORDS_PER_PAGE || byte_count >= MAX_BYTES_PER_PAGE {
            page.has_more = true;
            page.revision = row_revision.cast_unsigned() - 1;
            break;
        }
        byte_count += body.len();
        match parse_record(&body)? {
            Record::Run(run) => page.runs.push(run),
            Record::Coin(coin) => page.coins.push(coin),
            Record::Settings(settings) => page.settings = Some(settings),
        }
    }
    Ok(page)
}

fn merge_into_account(
    context: &mut WriteContext,
    account: &mut Account,
    records: impl IntoIterator<Item = Record>,
) -> ApiResult<()> {
    let previous_revision = account.revision;
    for record in records {
        store_record(context.connection, account, record)?;
    }
    if account.record_count > MAX_RECORDS_PER_ACCOUNT || account.byte_count > MAX_BYTES_PER_ACCOUNT
    {
        return Err(ApiError::AccountFull);
    }
    if account.revision > previous_revision {
        accounts::save_counters(context, account)?;
    }
    Ok(())
}

/// Merges `record` with its stored version. If that changes it, stores the result under the next
/// revision and updates the counters of `account` in memory.
fn store_record(
    connection: &mut SqliteConnection,
    account: &mut Account,
    record: Record,
) -> ApiResult<()> {
    let key = record.get_key();
    let stored_body: Option<String> = records::table
        .find((account.id, &key))
        .select(records::body)
        .first(connection)
        .optional()?;
    let merged = match &stored_body {
        Some(body) => merge_records(&parse_record(body)?, &record)
            .context("stored record's kind does not match its key")?,
        None => record,
    };
    let body = serde_json::to_string(&merged).context("serialising a record")?;
    if stored_body.as_ref() == Some(&body) {
        return Ok(());
    }

    account.revision += 1;
    account.record_count += i64::from(stored_body.is_none());
    account.byte_count += body.len() as i64 - stored_body.map_or(0, |body| body.len() as i64);
    diesel::replace_into(records::table)
        .values((
            records::account_id.eq(account.id),
            records::record_key.eq(key),
            records::revision.eq(account.revision),
            records::body.eq(body),
        ))
        .execute(connection)?;
    Ok(())
}

fn parse_record(body: &str) -> ApiResult<Record> {
    Ok(serde_json::from_str(body).context("parsing a stored record")?)
}
