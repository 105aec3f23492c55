//! Middleware that every request passes through.

use std::time::Instant;

use actix_web::Error;
use actix_web::body::{BoxBody, MessageBody};
use actix_web::dev::{ServiceRequest, ServiceResponse};
use actix_web::middleware::Next;

use super::extractors::get_state;

/// Logs the matched route rather than the URL, and no header or client address, so that nothing a
/// client sends reaches the log.
pub async fn log_request(
    request: ServiceRequest,
    next: Next<impl MessageBody>,
) -> Result<ServiceResponse<impl MessageBody>, Error> {
    let started_at = Instant::now();
    let response = next.call(request).await?;
    tracing::info!(
        route = response.request().match_name(),
        status = response.status().as_u16(),
        duration_us = started_at.elapsed().as_micros() as u64,
        "request"
    );
    Ok(response)
}

pub async fn limit_request_rate(
    request: ServiceRequest,
    next: Next<BoxBody>,
) -> Result<ServiceResponse, Error> {
    let limiters = &get_state(request.request()).rate_limiters;
    match limiters.check_request(limiters.identify_client(request.request())) {
        Ok(()) => next.call(request).await,
        Err(error) => Ok(request.error_response(error)),
    }
}
