use actix_web::get;
use actix_web::web::Json;
use serde::Serialize;
use utoipa::ToSchema;

use super::AnyError;

#[derive(Serialize, ToSchema)]
pub struct HealthResponse {
    status: &'static str,
}

/// Report that the process is serving requests.
#[utoipa::path(operation_id = "checkHealth", responses((status = OK, description = "Serving.", body = HealthResponse), AnyError))]
#[get("/health")]
pub async fn check_health() -> Json<HealthResponse> {
    Json(HealthResponse { status: "ok" })
}
