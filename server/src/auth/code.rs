//! Mailed sign-in codes: single-use, and stored only as Argon2 hashes.

use std::sync::Arc;

use actix_web::web;
use anyhow::{Context, anyhow};
use argon2::Argon2;
use argon2::password_hash::phc::PasswordHash;
use argon2::password_hash::{PasswordHasher, PasswordVerifier};
use diesel::prelude::*;
use rand::Rng;
use serde::Deserialize;
use tokio::sync::Semaphore;
use utoipa::ToSchema;

use super::email::EmailAddress;
use crate::clock::{MINUTE_MS, get_current_time_ms};
use crate::db::schema::sign_in_codes;
use crate::error::{ApiError, ApiResult};

pub const CODE_LIFETIME_MINUTES: i64 = 10;
const MAX_ATTEMPTS: i64 = 5;
/// Each hash takes 19 MiB and a blocking thread.
const MAX_CONCURRENT_HASHES: usize = 1;

/// Six digits. Spaces and hyphens are ignored.
#[derive(Clone, Deserialize, ToSchema)]
#[serde(try_from = "String")]
pub struct SignInCode(String);

impl SignInCode {
    pub fn generate() -> Self {
        Self(format!("{:06}", rand::rng().random_range(0..1_000_000)))
    }

    pub fn as_str(&self) -> &str {
        &self.0
    }
}

impl TryFrom<String> for SignInCode {
    type Error = &'static str;

    fn try_from(mut value: String) -> Result<Self, Self::Error> {
        value.retain(|character| !character.is_whitespace() && character != '-');
        if value.len() == 6 && value.bytes().all(|byte| byte.is_ascii_digit()) {
            Ok(Self(value))
        } else {
            Err("expected 6 digits")
        }
    }
}

/// Runs Argon2 off the async workers, a bounded number of hashes at a time.
pub struct CodeHasher {
    permits: Arc<Semaphore>,
}

impl Default for CodeHasher {
    fn default() -> Self {
        Self {
            permits: Arc::new(Semaphore::new(MAX_CONCURRENT_HASHES)),
        }
    }
}

impl CodeHasher {
    pub async fn hash_code(&self, code: SignInCode) -> ApiResult<String> {
        self.run_with_permit(move || {
            let hash = Argon2::default().hash_password(code.0.as_bytes());
            Ok(hash
                .map_err(|error| anyhow!("hashing a code: {error}"))?
                .to_string())
        })
        .await
    }

    pub async fn verify_code(&self, code: SignInCode, code_hash: String) -> ApiResult<()> {
        self.run_with_permit(move || {
            let hash = PasswordHash::new(&code_hash)
                .map_err(|error| anyhow!("parsing code_hash: {error}"))?;
            Argon2::default()
                .verify_password(code.0.as_bytes(), &hash)
                .map_err(|_| ApiError::InvalidCode)
        })
        .await
    }

    async fn run_with_permit<T: Send + 'static>(
        &self,
        task: impl FnOnce() -> ApiResult<T> + Send + 'static,
    ) -> ApiResult<T> {
        let permit = Arc::clone(&self.permits)
            .acquire_owned()
            .await
            .context("waiting to hash")?;
        web::block(move || {
            let _permit = permit;
            task()
        })
        .await
        .context("running Argon2")?
    }
}

/// Stores `code_hash` as the only valid code of `email`.
pub fn replace_code(
    connection: &mut SqliteConnection,
    email: &EmailAddress,
    code_hash: &str,
) -> ApiResult<()> {
    diesel::replace_into(sign_in_codes::table)
        .values((
            sign_in_codes::email.eq(email.as_str()),
            sign_in_codes::code_hash.eq(code_hash),
            sign_in_codes::attempt_count.eq(0),
            sign_in_codes::expires_at.eq(get_current_time_ms() + CODE_LIFETIME_MINUTES * MINUTE_MS),
        ))
        .execute(connection)?;
    Ok(())
}

/// Counts an attempt and returns the hash to verify it against. Counting comes first so that
/// concurrent guesses cannot exceed `MAX_ATTEMPTS`.
pub fn start_attempt(connection: &mut SqliteConnection, email: &EmailAddress) -> ApiResult<String> {
    let valid_code = sign_in_codes::table
        .find(email.as_str())
        .filter(sign_in_codes::attempt_count.lt(MAX_ATTEMPTS))
        .filter(sign_in_codes::expires_at.gt(get_current_time_ms()));
    diesel::update(valid_code)
        .set(sign_in_codes::attempt_count.eq(sign_in_codes::attempt_count + 1))
        .returning(sign_in_codes::code_hash)
        .get_result(connection)
        .optional()?
        .ok_or(ApiError::InvalidCode)
}

/// Deletes a verified code. Fails if a concurrent request has used or replaced it.
pub fn consume_code(
    connection: &mut SqliteConnection,
    email: &EmailAddress,
    code_hash: &str,
) -> ApiResult<()> {
    let code = sign_in_codes::table
        .find(email.as_str())
        .filter(sign_in_codes::code_hash.eq(code_hash));
    match diesel::delete(code).execute(connection)? {
        0 => Err(ApiError::InvalidCode),
        _ => Ok(()),
    }
}

pub fn delete_expired_codes(connection: &mut SqliteConnection) -> QueryResult<usize> {
    diesel::delete(sign_in_codes::table.filter(sign_in_codes::expires_at.le(get_current_time_ms())))
        .execute(connection)
}
