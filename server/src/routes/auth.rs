use actix_web::web::{Data, Json};
use actix_web::{HttpResponse, post};
use serde::Deserialize;
use utoipa::ToSchema;

use super::AnyError;
use crate::accounts::find_or_create_account;
use crate::auth::code::{self, SignInCode};
use crate::auth::device::{DeviceId, DeviceToken};
use crate::auth::email::EmailAddress;
use crate::auth::linking::link_device;
use crate::auth::session::SessionResponse;
use crate::clock::get_current_time_ms;
use crate::error::{ApiError, ApiResult, ErrorBody};
use crate::http::extractors::JsonBody;
use crate::http::rate_limit::ClientAddress;
use crate::server::AppState;
use crate::sync::records::Language;

#[derive(Deserialize, ToSchema)]
#[serde(deny_unknown_fields)]
pub struct CodeRequest {
    email: EmailAddress,
    language: Language,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase", deny_unknown_fields)]
pub struct SessionRequest {
    device_token: DeviceToken,
    mailed_code: Option<MailedCode>,
}

#[derive(Deserialize, ToSchema)]
#[serde(deny_unknown_fields)]
pub struct MailedCode {
    email: EmailAddress,
    code: SignInCode,
}

/// Mail a code that links a device.
///
/// The server does the same work and gives the same reply whether or not it knows the address.
#[utoipa::path(
    operation_id = "requestCode",
    request_body = CodeRequest,
    responses((status = NO_CONTENT, description = "The code was sent."), AnyError),
)]
#[post("/auth/code")]
pub async fn request_code(
    state: Data<AppState>,
    client: ClientAddress,
    JsonBody(CodeRequest { email, language }): JsonBody<CodeRequest>,
) -> ApiResult<HttpResponse> {
    state.rate_limiters.check_code_request(client, &email)?;
    let code = SignInCode::generate();
    let code_hash = state.code_hasher.hash_code(code.clone()).await?;
    // Sending comes first, so that a mail outage leaves the previous code valid.
    state
        .mailer
        .send_code(&email, language, &code)
        .await
        .map_err(ApiError::MailUnavailable)?;
    state
        .database
        .write(move |context| code::replace_code(context.connection, &email, &code_hash))
        .await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Sign in with a device token, creating an empty account for an unknown one.
///
/// With `mailedCode`, the device joins the account of that address. If no account has the address,
/// the device's own account takes it.
#[utoipa::path(
    operation_id = "createSession",
    request_body = SessionRequest,
    responses(
        (status = OK, description = "A session for the device.", body = SessionResponse),
        (status = BAD_REQUEST, description = "`invalid_code` or `invalid_request`", body = ErrorBody),
        AnyError,
    ),
)]
#[post("/auth/session")]
pub async fn create_session(
    state: Data<AppState>,
    client: ClientAddress,
    JsonBody(request): JsonBody<SessionRequest>,
) -> ApiResult<Json<SessionResponse>> {
    state.rate_limiters.check_verification(client)?;
    let device_id = request.device_token.to_device_id();
    match request.mailed_code {
        Some(mailed_code) => redeem_code(&state, device_id.clone(), mailed_code).await?,
        None => register_device(&state, device_id.clone()).await?,
    }
    state
        .session_keys
        .issue_session(device_id, get_current_time_ms())
        .map(Json)
}

async fn register_device(state: &AppState, device_id: DeviceId) -> ApiResult<()> {
    state
        .database
        .write(move |context| Ok(find_or_create_account(context.connection, &device_id)?))
        .await?;
    Ok(())
}

async fn redeem_code(
    state: &AppState,
    device_id: DeviceId,
    MailedCode { email, code }: MailedCode,
) -> ApiResult<()> {
    let attempted_email = email.clone();
    let code_hash = state
        .database
        .write(move |context| code::start_attempt(context.connection, &attempted_email))
        .await?;
    state
        .code_hasher
        .verify_code(code, code_hash.clone())
        .await?;
    state
        .database
        .write(move |context| {
            code::consume_code(context.connection, &email, &code_hash)?;
            link_device(context, &device_id, &email)
        })
        .await
}
