//! The three kinds of synced record. None has a field for steps or daily distance.
//!
//! These types are also the storage format, so a new field needs a default. The variants of the
//! ordered enums are declared in the merge's tie-break order, which the app shares.

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::values::{ContentId, Distance, Timestamp};
use crate::error::{ApiError, ApiResult};

pub const MAX_CREDIT_WINDOWS_PER_RUN: usize = 5_000;

#[derive(Debug, Clone, PartialEq, Serialize, Deserialize)]
#[serde(rename_all = "camelCase")]
pub enum Record {
    Run(Run),
    Coin(EarnedCoin),
    Settings(Settings),
}

impl Record {
    /// Returns the key that is shared by all versions of this record within an account.
    pub fn get_key(&self) -> String {
        match self {
            Self::Run(run) => format!("run:{}", run.id),
            Self::Coin(coin) => format!("coin:{}", coin.coin_id.as_str()),
            Self::Settings(_) => "settings".to_owned(),
        }
    }
}

/// One walk of a journey.
#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase", deny_unknown_fields)]
pub struct Run {
    pub id: Uuid,
    pub journey_id: ContentId,
    pub mode: RunMode,
    pub extended: bool,
    pub state: RunState,
    #[schema(required)]
    pub pause_reason: Option<PauseReason>,
    pub progress_m: Distance,
    pub started_at: Timestamp,
    pub last_credited_at: Timestamp,
    #[schema(required)]
    pub completed_at: Option<Timestamp>,
    pub updated_at: Timestamp,
    pub state_updated_at: Timestamp,
    #[schema(max_items = 5000)]
    pub credit_windows: Vec<CreditWindow>,
}

impl Run {
    /// Checks `credit_windows`, naming it `field` in an error.
    pub fn validate_credit_windows(&self, field: &str) -> ApiResult<()> {
        if self.credit_windows.len() > MAX_CREDIT_WINDOWS_PER_RUN {
            let reason = format!("the limit is {MAX_CREDIT_WINDOWS_PER_RUN} windows");
            return Err(ApiError::invalid_field(field, reason));
        }
        match self
            .credit_windows
            .iter()
            .position(CreditWindow::is_reversed)
        {
            Some(index) => Err(ApiError::invalid_field(
                format!("{field}[{index}].endsAt"),
                "is before startsAt",
            )),
            None => Ok(()),
        }
    }
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, PartialOrd, Ord, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum RunMode {
    Normal,
    Hero,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, PartialOrd, Ord, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum RunState {
    Active,
    Paused,
    Abandoned,
    Completed,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, PartialOrd, Ord, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum PauseReason {
    Lapse,
    User,
}

/// An interval during which a run was active.
#[derive(Debug, Clone, Copy, PartialEq, Eq, PartialOrd, Ord, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase", deny_unknown_fields)]
pub struct CreditWindow {
    pub starts_at: Timestamp,
    /// Null while the window is open.
    #[schema(required)]
    pub ends_at: Option<Timestamp>,
}

impl CreditWindow {
    fn is_reversed(&self) -> bool {
        self.ends_at.is_some_and(|ends_at| ends_at < self.starts_at)
    }
}

#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase", deny_unknown_fields)]
pub struct EarnedCoin {
    pub coin_id: ContentId,
    pub earned_at: Timestamp,
    pub active_journey_id: Uuid,
}

#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase", deny_unknown_fields)]
pub struct Settings {
    pub units: Units,
    /// Null follows the device's language.
    #[schema(required)]
    pub language: Option<Language>,
    pub appearance: Appearance,
    /// 0 marks a fresh install's defaults, which are not stored.
    pub updated_at: Timestamp,
}

impl Settings {
    pub fn is_edited(&self) -> bool {
        self.updated_at > Timestamp::ZERO
    }
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, PartialOrd, Ord, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum Units {
    Km,
    Mi,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, PartialOrd, Ord, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum Language {
    Ca,
    En,
    Es,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, PartialOrd, Ord, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum Appearance {
    Dark,
    Light,
    System,
}
