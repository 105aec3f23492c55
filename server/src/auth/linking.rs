//! What happens once a device has proved that it can read an address's mail.

use diesel::dsl::{exists, select};
use diesel::prelude::*;

use super::device::DeviceId;
use super::email::EmailAddress;
use crate::accounts::{Account, extend_entitlement, find_or_create_account};
use crate::db::schema::{accounts, devices, former_epochs};
use crate::db::writer::WriteContext;
use crate::error::ApiResult;
use crate::sync::store::copy_records;

/// Moves the device to the account of `email`, or gives `email` to the device's account if no
/// account has it.
pub fn link_device(
    context: &mut WriteContext,
    device_id: &DeviceId,
    email: &EmailAddress,
) -> ApiResult<()> {
    let current = find_or_create_account(context.connection, device_id)?;
    let owner = accounts::table
        .filter(accounts::email.eq(email.as_str()))
        .select(Account::as_select())
        .first(context.connection)
        .optional()?;
    match owner {
        Some(owner) if owner.id == current.id => Ok(()),
        Some(owner) => move_device(context, device_id, &current, owner),
        None => {
            diesel::update(accounts::table.find(current.id))
                .set(accounts::email.eq(email.as_str()))
                .execute(context.connection)?;
            Ok(())
        }
    }
}

fn move_device(
    context: &mut WriteContext,
    device_id: &DeviceId,
    source: &Account,
    mut target: Account,
) -> ApiResult<()> {
    diesel::update(devices::table.find(device_id.as_str()))
        .set(devices::account_id.eq(target.id))
        .execute(context.connection)?;
    context.announce_after_commit(source.id);

    let has_other_devices: bool = select(exists(
        devices::table.filter(devices::account_id.eq(source.id)),
    ))
    .get_result(context.connection)?;
    if has_other_devices || source.email.is_some() {
        return Ok(());
    }
    // Nobody can reach `source` any more, and the device may not have pulled all of it.
    copy_records(context, source.id, &mut target)?;
    extend_entitlement(context.connection, &target, source.entitled_until)?;
    transfer_epochs(context.connection, source, &target)?;
    diesel::delete(accounts::table.find(source.id)).execute(context.connection)?;
    Ok(())
}

/// Makes every epoch of `source` a former epoch of `target`. An offline phone that shares the moved
/// device's token still holds one of them.
fn transfer_epochs(
    connection: &mut SqliteConnection,
    source: &Account,
    target: &Account,
) -> QueryResult<()> {
    diesel::update(former_epochs::table.filter(former_epochs::account_id.eq(source.id)))
        .set(former_epochs::account_id.eq(target.id))
        .execute(connection)?;
    diesel::insert_into(former_epochs::table)
        .values((
            former_epochs::account_id.eq(target.id),
            former_epochs::epoch.eq(&source.epoch),
        ))
        .execute(connection)?;
    Ok(())
}
