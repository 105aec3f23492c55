//! The API's errors, and the one JSON shape in which they are sent.

use std::time::Duration;

use actix_web::http::{StatusCode, header};
use actix_web::{HttpResponse, ResponseError};
use serde::Serialize;
use utoipa::ToSchema;

use crate::http::extractors::MAX_BODY_BYTES;
use crate::sync::SyncPosition;
use crate::sync::store::{MAX_BYTES_PER_ACCOUNT, MAX_RECORDS_PER_ACCOUNT};

pub type ApiResult<T> = Result<T, ApiError>;

#[derive(Debug, thiserror::Error)]
pub enum ApiError {
    #[error("{message}")]
    InvalidRequest {
        field: Option<String>,
        message: String,
    },
    #[error("code is wrong, expired or already used")]
    InvalidCode,
    #[error("session token is missing, invalid or expired")]
    Unauthorized,
    #[error("account has no verified subscription")]
    SubscriptionRequired,
    #[error("proof of purchase was refused: {0}")]
    PurchaseRefused(&'static str),
    #[error("no such route")]
    NotFound,
    #[error("epoch is not the account's current epoch")]
    EpochChanged(SyncPosition),
    #[error("generation is older than the account's latest deletion")]
    GenerationChanged(SyncPosition),
    #[error("epoch belongs to a deleted account")]
    AccountDeleted,
    #[error("request body exceeds {MAX_BODY_BYTES} bytes")]
    BodyTooLarge,
    #[error(
        "account would exceed {MAX_RECORDS_PER_ACCOUNT} records or {MAX_BYTES_PER_ACCOUNT} bytes"
    )]
    AccountFull,
    #[error("rate limit exceeded")]
    RateLimited { retry_after: Duration },
    #[error("write queue is full")]
    Overloaded,
    #[error("store could not be reached")]
    StoreUnavailable(#[source] anyhow::Error),
    #[error("mail could not be sent")]
    MailUnavailable(#[source] anyhow::Error),
    #[error("internal error")]
    Database(#[from] diesel::result::Error),
    #[error("internal error")]
    Internal(#[from] anyhow::Error),
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ErrorCode {
    InvalidRequest,
    InvalidCode,
    Unauthorized,
    SubscriptionRequired,
    PurchaseRefused,
    NotFound,
    EpochChanged,
    GenerationChanged,
    AccountDeleted,
    BodyTooLarge,
    AccountFull,
    RateLimited,
    Overloaded,
    StoreUnavailable,
    MailUnavailable,
    Internal,
}

/// The body of every 4xx and 5xx response.
#[derive(Debug, Serialize, ToSchema)]
pub struct ErrorBody {
    code: ErrorCode,
    /// For developers; never shown to users.
    message: String,
    /// Path of the invalid field, such as `runs[0].progressM`.
    #[schema(required)]
    field: Option<String>,
    /// The account's current position. Set only on a 409.
    #[schema(required)]
    position: Option<SyncPosition>,
}

impl ApiError {
    pub fn invalid_field(field: impl Into<String>, reason: impl std::fmt::Display) -> Self {
        let field = field.into();
        Self::InvalidRequest {
            message: format!("{field}: {reason}"),
            field: Some(field),
        }
    }

    fn get_status_and_code(&self) -> (StatusCode, ErrorCode) {
        use {ErrorCode as Code, StatusCode as Status};
        match self {
            Self::InvalidRequest { .. } => (Status::BAD_REQUEST, Code::InvalidRequest),
            Self::InvalidCode => (Status::BAD_REQUEST, Code::InvalidCode),
            Self::Unauthorized => (Status::UNAUTHORIZED, Code::Unauthorized),
            Self::SubscriptionRequired => (Status::FORBIDDEN, Code::SubscriptionRequired),
            Self::PurchaseRefused(_) => (Status::FORBIDDEN, Code::PurchaseRefused),
            Self::NotFound => (Status::NOT_FOUND, Code::NotFound),
            Self::EpochChanged(_) => (Status::CONFLICT, Code::EpochChanged),
            Self::GenerationChanged(_) => (Status::CONFLICT, Code::GenerationChanged),
            Self::AccountDeleted => (Status::GONE, Code::AccountDeleted),
            Self::BodyTooLarge => (Status::PAYLOAD_TOO_LARGE, Code::BodyTooLarge),
            Self::AccountFull => (Status::UNPROCESSABLE_ENTITY, Code::AccountFull),
            Self::RateLimited { .. } => (Status::TOO_MANY_REQUESTS, Code::RateLimited),
            Self::Overloaded => (Status::SERVICE_UNAVAILABLE, Code::Overloaded),
            Self::StoreUnavailable(_) => (Status::SERVICE_UNAVAILABLE, Code::StoreUnavailable),
            Self::MailUnavailable(_) => (Status::SERVICE_UNAVAILABLE, Code::MailUnavailable),
            Self::Database(_) | Self::Internal(_) => {
                (Status::INTERNAL_SERVER_ERROR, Code::Internal)
            }
        }
    }

    fn get_retry_after_seconds(&self) -> Option<u64> {
        match self {
            Self::RateLimited { retry_after } => Some(retry_after.as_secs() + 1),
            Self::Overloaded => Some(1),
            Self::StoreUnavailable(_) | Self::MailUnavailable(_) => Some(30),
            _ => None,
        }
    }
}

impl ResponseError for ApiError {
    fn status_code(&self) -> StatusCode {
        self.get_status_and_code().0
    }

    fn error_response(&self) -> HttpResponse {
        let (status, code) = self.get_status_and_code();
        if status.is_server_error() {
            tracing::error!(error = ?self, "request failed");
        }

        let mut response = HttpResponse::build(status);
        if let Some(seconds) = self.get_retry_after_seconds() {
            response.insert_header((header::RETRY_AFTER, seconds));
        }
        if status == StatusCode::UNAUTHORIZED {
            response.insert_header((header::WWW_AUTHENTICATE, "Bearer"));
        }
        response.json(ErrorBody {
            code,
            message: self.to_string(),
            field: match self {
                Self::InvalidRequest { field, .. } => field.clone(),
                _ => None,
            },
            position: match self {
                Self::EpochChanged(position) | Self::GenerationChanged(position) => {
                    Some(position.clone())
                }
                _ => None,
            },
        })
    }
}
