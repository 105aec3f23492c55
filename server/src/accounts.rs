//! Accounts and the devices that belong to them.

use diesel::dsl::{exists, select};
use diesel::prelude::*;

use crate::auth::device::DeviceId;
use crate::clock::{DAY_MS, get_current_time_ms};
use crate::db::schema::{accounts, deleted_epochs, devices, former_epochs, sign_in_codes};
use crate::db::writer::WriteContext;
use crate::error::{ApiError, ApiResult};
use crate::sync::SyncPosition;

const UNUSED_ACCOUNT_LIFETIME_MS: i64 = 30 * DAY_MS;

pub type AccountId = i64;

#[derive(Debug, Queryable, Selectable)]
pub struct Account {
    pub id: AccountId,
    pub email: Option<String>,
    pub epoch: String,
    pub generation: i64,
    pub revision: i64,
    pub record_count: i64,
    pub byte_count: i64,
    pub entitled_until: i64,
}

impl Account {
    pub fn get_position(&self) -> SyncPosition {
        SyncPosition {
            epoch: self.epoch.clone(),
            generation: self.generation.cast_unsigned(),
            revision: self.revision.cast_unsigned(),
        }
    }

    pub fn require_subscription(&self) -> ApiResult<()> {
        if self.entitled_until > get_current_time_ms() {
            Ok(())
        } else {
            Err(ApiError::SubscriptionRequired)
        }
    }
}

pub fn find_account(
    connection: &mut SqliteConnection,
    device_id: &DeviceId,
) -> QueryResult<Option<Account>> {
    devices::table
        .find(device_id.as_str())
        .inner_join(accounts::table)
        .select(Account::as_select())
        .get_result(connection)
        .optional()
}

pub fn get_account(connection: &mut SqliteConnection, device_id: &DeviceId) -> ApiResult<Account> {
    find_account(connection, device_id)?.ok_or(ApiError::Unauthorized)
}

/// Like `get_account`, but fails with `AccountDeleted` if `epoch` was a deleted account's, even if
/// the device has since been given a new account.
pub fn get_account_for_epoch(
    connection: &mut SqliteConnection,
    device_id: &DeviceId,
    epoch: Option<&str>,
) -> ApiResult<Account> {
    let account = find_account(connection, device_id)?;
    if let Some(epoch) = epoch
        && account
            .as_ref()
            .is_none_or(|account| account.epoch != epoch)
        && select(exists(deleted_epochs::table.find(epoch))).get_result(connection)?
    {
        return Err(ApiError::AccountDeleted);
    }
    account.ok_or(ApiError::Unauthorized)
}

pub fn find_or_create_account(
    connection: &mut SqliteConnection,
    device_id: &DeviceId,
) -> QueryResult<Account> {
    if let Some(account) = find_account(connection, device_id)? {
        return Ok(account);
    }
    let account = diesel::insert_into(accounts::table)
        .values(accounts::created_at.eq(get_current_time_ms()))
        .returning(Account::as_returning())
        .get_result(connection)?;
    diesel::insert_into(devices::table)
        .values((
            devices::token_hash.eq(device_id.as_str()),
            devices::account_id.eq(account.id),
        ))
        .execute(connection)?;
    Ok(account)
}

/// Stores the account's generation, revision and sizes, and announces the change.
pub fn save_counters(context: &mut WriteContext, account: &Account) -> QueryResult<()> {
    diesel::update(accounts::table.find(account.id))
        .set((
            accounts::generation.eq(account.generation),
            accounts::revision.eq(account.revision),
            accounts::record_count.eq(account.record_count),
            accounts::byte_count.eq(account.byte_count),
        ))
        .execute(context.connection)?;
    context.announce_after_commit(account.id);
    Ok(())
}

/// Entitles `account` until at least `entitled_until`, and returns the resulting instant.
pub fn extend_entitlement(
    connection: &mut SqliteConnection,
    account: &Account,
    entitled_until: i64,
) -> QueryResult<i64> {
    diesel::update(accounts::table.find(account.id))
        .set(accounts::entitled_until.eq(entitled_until.max(account.entitled_until)))
        .returning(accounts::entitled_until)
        .get_result(connection)
}

/// Deletes the device's account, if it has one, with its address, devices and records.
pub fn delete_account(context: &mut WriteContext, device_id: &DeviceId) -> QueryResult<()> {
    let Some(account) = find_account(context.connection, device_id)? else {
        return Ok(());
    };
    diesel::insert_into(deleted_epochs::table)
        .values(deleted_epochs::epoch.eq(&account.epoch))
        .execute(context.connection)?;
    former_epochs::table
        .filter(former_epochs::account_id.eq(account.id))
        .select((former_epochs::epoch,))
        .insert_into(deleted_epochs::table)
        .into_columns((deleted_epochs::epoch,))
        .execute(context.connection)?;
    if let Some(email) = &account.email {
        diesel::delete(sign_in_codes::table.find(email)).execute(context.connection)?;
    }
    diesel::delete(accounts::table.find(account.id)).execute(context.connection)?;
    context.announce_after_commit(account.id);
    Ok(())
}

/// Deletes old accounts that never had an address, a subscription or a record.
pub fn delete_unused_accounts(connection: &mut SqliteConnection) -> QueryResult<usize> {
    let unused_accounts = accounts::table
        .filter(accounts::email.is_null())
        .filter(accounts::entitled_until.eq(0))
        .filter(accounts::revision.eq(0))
        .filter(accounts::created_at.lt(get_current_time_ms() - UNUSED_ACCOUNT_LIFETIME_MS));
    diesel::delete(unused_accounts).execute(connection)
}
