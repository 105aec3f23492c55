use actix_web::web::{Data, Json};
use actix_web::{HttpResponse, delete, get, post};
use serde::Serialize;
use utoipa::ToSchema;

use super::AnyError;
use crate::accounts;
use crate::entitlement::{PurchaseProof, verify_purchase};
use crate::error::{ApiResult, ErrorBody};
use crate::http::extractors::{JsonBody, SignedInDevice};
use crate::http::rate_limit::ClientAddress;
use crate::server::AppState;
use crate::sync::SyncPosition;

#[derive(Serialize, ToSchema)]
pub struct AccountResponse {
    /// The address with which other devices link, if the account has one.
    #[schema(required)]
    email: Option<String>,
    position: SyncPosition,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PurchaseResponse {
    /// Epoch milliseconds. After this, sync answers 403 until a fresh proof is submitted.
    entitled_until: i64,
}

/// Describe the device's account. Needs no subscription.
#[utoipa::path(
    operation_id = "getAccount",
    security(("session" = [])),
    responses((status = OK, description = "The account.", body = AccountResponse), AnyError),
)]
#[get("/account")]
pub async fn get_account(
    state: Data<AppState>,
    SignedInDevice(device_id): SignedInDevice,
) -> ApiResult<Json<AccountResponse>> {
    let account = state
        .database
        .read(move |connection| accounts::get_account(connection, &device_id))
        .await?;
    Ok(Json(AccountResponse {
        position: account.get_position(),
        email: account.email,
    }))
}

/// Delete the account with its address, devices and records. Needs no subscription.
#[utoipa::path(
    operation_id = "deleteAccount",
    security(("session" = [])),
    responses((status = NO_CONTENT, description = "The account no longer exists."), AnyError),
)]
#[delete("/account")]
pub async fn delete_account(
    state: Data<AppState>,
    SignedInDevice(device_id): SignedInDevice,
) -> ApiResult<HttpResponse> {
    state
        .database
        .write(move |context| Ok(accounts::delete_account(context, &device_id)?))
        .await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Verify a store's proof of purchase and entitle the account to sync.
#[utoipa::path(
    operation_id = "submitPurchase",
    security(("session" = [])),
    request_body = PurchaseProof,
    responses(
        (status = OK, description = "The purchase is valid.", body = PurchaseResponse),
        (status = FORBIDDEN, description = "`purchase_refused`", body = ErrorBody),
        (status = SERVICE_UNAVAILABLE, description = "`store_unavailable` or `overloaded`", body = ErrorBody),
        AnyError,
    ),
)]
#[post("/purchase")]
pub async fn submit_purchase(
    state: Data<AppState>,
    client: ClientAddress,
    SignedInDevice(device_id): SignedInDevice,
    JsonBody(proof): JsonBody<PurchaseProof>,
) -> ApiResult<Json<PurchaseResponse>> {
    state.rate_limiters.check_verification(client)?;
    let proven_until = verify_purchase(state.verifier.as_ref(), &proof).await?;
    let entitled_until = state
        .database
        .write(move |context| {
            let account = accounts::get_account(context.connection, &device_id)?;
            Ok(accounts::extend_entitlement(
                context.connection,
                &account,
                proven_until,
            )?)
        })
        .await?;
    Ok(Json(PurchaseResponse { entitled_until }))
}
