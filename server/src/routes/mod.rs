//! The HTTP routes and their OpenAPI document.

mod account;
mod auth;
mod health;
mod socket;
mod sync;

use actix_web::{HttpResponse, web};
use utoipa::openapi::security::{Http, HttpAuthScheme, SecurityScheme};
use utoipa::{IntoResponses, OpenApi};

use crate::error::{ApiError, ApiResult, ErrorBody};

pub fn configure_routes(config: &mut web::ServiceConfig) {
    config
        .service(sync::pull_records)
        .service(sync::push_records)
        .service(sync::delete_records)
        .service(socket::open_socket)
        .service(auth::request_code)
        .service(auth::create_session)
        .service(account::get_account)
        .service(account::delete_account)
        .service(account::submit_purchase)
        .service(health::check_health)
        .default_service(web::to(reject_unknown_route));
}

async fn reject_unknown_route() -> ApiResult<HttpResponse> {
    Err(ApiError::NotFound)
}

#[derive(OpenApi)]
#[openapi(
    info(title = "Senda sync API"),
    paths(
        sync::pull_records,
        sync::push_records,
        sync::delete_records,
        socket::open_socket,
        auth::request_code,
        auth::create_session,
        account::get_account,
        account::delete_account,
        account::submit_purchase,
        health::check_health,
    ),
    components(schemas(ErrorBody))
)]
struct ApiDoc;

/// Returns the document that `openapi.json` is a snapshot of.
pub fn create_openapi_document() -> utoipa::openapi::OpenApi {
    let mut document = ApiDoc::openapi();
    document.info.license = None;
    document
        .components
        .get_or_insert_default()
        .add_security_scheme(
            "session",
            SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer)),
        );
    document
}

/// Any error. `code` says which; a 429 or 503 has a `Retry-After` header.
#[derive(IntoResponses)]
#[response(status = "default")]
#[expect(
    dead_code,
    reason = "describes responses in the OpenAPI document, and is never built"
)]
struct AnyError(ErrorBody);
