//! Synced records: their types, merge rules, storage and change announcements.

pub mod hub;
pub mod merge;
pub mod records;
pub mod store;
pub mod values;

use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};

use crate::error::{ApiError, ApiResult};
use records::{EarnedCoin, Record, Run, Settings};

pub const MAX_RECORDS_PER_PUSH: usize = 200;

/// A point in an account's history.
#[derive(Debug, Clone, PartialEq, Serialize, ToSchema)]
pub struct SyncPosition {
    /// Random and opaque. Replaced when the database is restored from a backup.
    pub epoch: String,
    /// Number of times that the account's progress has been deleted.
    pub generation: u64,
    /// Increases with every changed record and every deletion.
    pub revision: u64,
}

#[derive(Debug, Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
#[serde(deny_unknown_fields)]
pub struct PullQuery {
    /// The `revision` of the previous page, or 0.
    pub since: u64,
    /// Omitted only on a device's first pull.
    pub epoch: Option<String>,
    /// Omitted only on a device's first pull.
    pub generation: Option<u64>,
}

impl PullQuery {
    /// Returns the device's position, or `None` on its first pull.
    pub fn into_position(self) -> ApiResult<Option<SyncPosition>> {
        match (self.epoch, self.generation) {
            (Some(epoch), Some(generation)) => Ok(Some(SyncPosition {
                epoch,
                generation,
                revision: self.since,
            })),
            (None, None) if self.since == 0 => Ok(None),
            (Some(_), None) => Err(ApiError::invalid_field("generation", "required with epoch")),
            (None, _) => Err(ApiError::invalid_field(
                "epoch",
                "required after the first pull",
            )),
        }
    }
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PullResponse {
    pub epoch: String,
    pub generation: u64,
    /// The next request's `since`.
    pub revision: u64,
    pub has_more: bool,
    pub runs: Vec<Run>,
    pub coins: Vec<EarnedCoin>,
    /// Null unless the settings changed within this page.
    #[schema(required)]
    pub settings: Option<Settings>,
}

impl PullResponse {
    fn create_empty(position: SyncPosition) -> Self {
        Self {
            epoch: position.epoch,
            generation: position.generation,
            revision: position.revision,
            has_more: false,
            runs: Vec::new(),
            coins: Vec::new(),
            settings: None,
        }
    }
}

/// At most 200 records in all.
#[derive(Debug, Deserialize, ToSchema)]
#[serde(deny_unknown_fields)]
pub struct PushRequest {
    pub epoch: String,
    pub generation: u64,
    pub runs: Vec<Run>,
    pub coins: Vec<EarnedCoin>,
    #[schema(required)]
    pub settings: Option<Settings>,
}

impl PushRequest {
    /// Checks the rules that span several values; each value's range is checked as it is parsed.
    pub fn validate(&self) -> ApiResult<()> {
        let record_count =
            self.runs.len() + self.coins.len() + usize::from(self.settings.is_some());
        if record_count > MAX_RECORDS_PER_PUSH {
            let field = if self.runs.len() >= self.coins.len() {
                "runs"
            } else {
                "coins"
            };
            let reason =
                format!("push has {record_count} records, the limit is {MAX_RECORDS_PER_PUSH}");
            return Err(ApiError::invalid_field(field, reason));
        }
        for (index, run) in self.runs.iter().enumerate() {
            run.validate_credit_windows(&format!("runs[{index}].creditWindows"))?;
        }
        Ok(())
    }

    /// Returns the records to store, which exclude a fresh install's default settings.
    pub fn into_records(self) -> impl Iterator<Item = Record> {
        let settings = self.settings.filter(Settings::is_edited);
        let runs = self.runs.into_iter().map(Record::Run);
        let coins = self.coins.into_iter().map(Record::Coin);
        runs.chain(coins).chain(settings.map(Record::Settings))
    }
}

#[derive(Debug, Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
#[serde(deny_unknown_fields)]
pub struct DeleteQuery {
    pub epoch: String,
    /// The generation to delete. An older one has already been deleted, so nothing happens.
    pub generation: u64,
}
