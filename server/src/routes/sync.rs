use actix_web::web::{Data, Json};
use actix_web::{delete, get, put};

use super::AnyError;
use crate::error::{ApiResult, ErrorBody};
use crate::http::extractors::{JsonBody, QueryParams, SignedInDevice};
use crate::server::AppState;
use crate::sync::{DeleteQuery, PullQuery, PullResponse, PushRequest, SyncPosition, store};

/// Fetch one page of the records that changed after a revision.
#[utoipa::path(
    operation_id = "pullRecords",
    security(("session" = [])),
    params(PullQuery),
    responses(
        (status = OK, description = "Up to 200 records, oldest first.", body = PullResponse),
        (status = FORBIDDEN, description = "`subscription_required`", body = ErrorBody),
        (status = CONFLICT, description = "`epoch_changed` or `generation_changed`", body = ErrorBody),
        (status = GONE, description = "`account_deleted`", body = ErrorBody),
        AnyError,
    ),
)]
#[get("/sync")]
pub async fn pull_records(
    state: Data<AppState>,
    SignedInDevice(device_id): SignedInDevice,
    QueryParams(query): QueryParams<PullQuery>,
) -> ApiResult<Json<PullResponse>> {
    let position = query.into_position()?;
    let page = state
        .database
        .read(move |connection| store::pull_records(connection, &device_id, position.as_ref()))
        .await?;
    Ok(Json(page))
}

/// Merge records into the account, atomically and durably.
#[utoipa::path(
    operation_id = "pushRecords",
    security(("session" = [])),
    request_body = PushRequest,
    responses(
        (status = OK, description = "The account's position after the push.", body = SyncPosition),
        (status = FORBIDDEN, description = "`subscription_required`", body = ErrorBody),
        (status = CONFLICT, description = "`epoch_changed` or `generation_changed`", body = ErrorBody),
        (status = GONE, description = "`account_deleted`", body = ErrorBody),
        (status = UNPROCESSABLE_ENTITY, description = "`account_full`", body = ErrorBody),
        AnyError,
    ),
)]
#[put("/sync")]
pub async fn push_records(
    state: Data<AppState>,
    SignedInDevice(device_id): SignedInDevice,
    JsonBody(request): JsonBody<PushRequest>,
) -> ApiResult<Json<SyncPosition>> {
    request.validate()?;
    let position = state
        .database
        .write(move |context| store::push_records(context, &device_id, request))
        .await?;
    Ok(Json(position))
}

/// Delete all of the account's records. Needs no subscription.
#[utoipa::path(
    operation_id = "deleteRecords",
    security(("session" = [])),
    params(DeleteQuery),
    responses(
        (status = OK, description = "The account's position after the deletion.", body = SyncPosition),
        (status = CONFLICT, description = "`epoch_changed`", body = ErrorBody),
        (status = GONE, description = "`account_deleted`", body = ErrorBody),
        AnyError,
    ),
)]
#[delete("/sync")]
pub async fn delete_records(
    state: Data<AppState>,
    SignedInDevice(device_id): SignedInDevice,
    QueryParams(query): QueryParams<DeleteQuery>,
) -> ApiResult<Json<SyncPosition>> {
    let position = state
        .database
        .write(move |context| store::delete_records(context, &device_id, query))
        .await?;
    Ok(Json(position))
}
