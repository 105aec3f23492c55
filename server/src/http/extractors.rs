//! Extractors whose errors have the API's shape and name the invalid field.

use std::fmt::Display;
use std::future::{Ready, ready};
use std::pin::Pin;
use std::time::Duration;

use actix_web::dev::Payload;
use actix_web::{FromRequest, HttpRequest, web};
use actix_web_httpauth::extractors::bearer::BearerAuth;
use serde::de::DeserializeOwned;

use super::rate_limit::ClientAddress;
use crate::auth::device::DeviceId;
use crate::error::{ApiError, ApiResult};
use crate::server::AppState;

pub const MAX_BODY_BYTES: usize = 1024 * 1024;
/// Frees the buffer of a stalled upload. Above the app's request timeout of 15 seconds.
const BODY_TIMEOUT: Duration = Duration::from_secs(20);

/// The device whose valid session token the request carries.
pub struct SignedInDevice(pub DeviceId);

impl FromRequest for SignedInDevice {
    type Error = ApiError;
    type Future = Ready<ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        ready(match BearerAuth::extract(request).into_inner() {
            Ok(bearer) => get_state(request)
                .session_keys
                .verify_session(bearer.token())
                .map(Self),
            Err(_) => Err(ApiError::Unauthorized),
        })
    }
}

impl FromRequest for ClientAddress {
    type Error = ApiError;
    type Future = Ready<ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        ready(Ok(get_state(request)
            .rate_limiters
            .identify_client(request)))
    }
}

pub struct JsonBody<T>(pub T);

impl<T: DeserializeOwned> FromRequest for JsonBody<T> {
    type Error = ApiError;
    type Future = Pin<Box<dyn Future<Output = ApiResult<Self>>>>;

    fn from_request(request: &HttpRequest, payload: &mut Payload) -> Self::Future {
        let payload = web::Payload::from_request(request, payload).into_inner();
        Box::pin(async move {
            let bytes = read_body(payload.map_err(describe_malformed_request)?).await?;
            let mut deserializer = serde_json::Deserializer::from_slice(&bytes);
            let value = serde_path_to_error::deserialize(&mut deserializer)
                .map_err(describe_parse_error)?;
            deserializer.end().map_err(describe_malformed_request)?;
            Ok(Self(value))
        })
    }
}

pub struct QueryParams<T>(pub T);

impl<T: DeserializeOwned> FromRequest for QueryParams<T> {
    type Error = ApiError;
    type Future = Ready<ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        let pairs = form_urlencoded::parse(request.query_string().as_bytes());
        let result = serde_path_to_error::deserialize(serde_urlencoded::Deserializer::new(pairs));
        ready(result.map(Self).map_err(describe_parse_error))
    }
}

pub fn get_state(request: &HttpRequest) -> &AppState {
    request
        .app_data::<web::Data<AppState>>()
        .expect("create_app registers AppState")
}

pub fn describe_malformed_request(error: impl Display) -> ApiError {
    ApiError::InvalidRequest {
        field: None,
        message: error.to_string(),
    }
}

async fn read_body(payload: web::Payload) -> ApiResult<web::Bytes> {
    tokio::time::timeout(BODY_TIMEOUT, payload.to_bytes_limited(MAX_BODY_BYTES))
        .await
        .map_err(|_| describe_malformed_request("request body timeout"))?
        .map_err(|_| ApiError::BodyTooLarge)?
        .map_err(describe_malformed_request)
}

fn describe_parse_error<E: Display>(error: serde_path_to_error::Error<E>) -> ApiError {
    let reason = error.inner().to_string();
    let path = error.path().iter().next().map(|_| error.path().to_string());
    // Serde reports a missing field at the path of its parent.
    let missing_field = reason
        .strip_prefix("missing field `")
        .and_then(|rest| rest.split('`').next());
    match (path, missing_field) {
        (Some(path), Some(name)) => ApiError::invalid_field(format!("{path}.{name}"), "is missing"),
        (None, Some(name)) => ApiError::invalid_field(name, "is missing"),
        (Some(path), None) if path != "?" => ApiError::invalid_field(path, reason),
        _ => describe_malformed_request(reason),
    }
}
