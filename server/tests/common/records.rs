//! Valid request bodies.

use serde_json::{Value, json};
use uuid::Uuid;

pub const STARTED_AT: i64 = 1_800_000_000_000;

pub fn create_run(index: u64, progress_m: f64) -> Value {
    json!({
        "id": Uuid::from_u128(index.into()),
        "journeyId": "last-lantern",
        "mode": "normal",
        "extended": false,
        "state": "active",
        "pauseReason": null,
        "progressM": progress_m,
        "startedAt": STARTED_AT,
        "lastCreditedAt": STARTED_AT,
        "completedAt": null,
        "updatedAt": STARTED_AT,
        "stateUpdatedAt": STARTED_AT,
        "creditWindows": [{ "startsAt": STARTED_AT, "endsAt": null }],
    })
}

pub fn create_coin(index: u64) -> Value {
    json!({ "coinId": format!("coin-{index}"), "earnedAt": STARTED_AT, "activeJourneyId": Uuid::nil() })
}

pub fn create_push(epoch: &str, generation: u64, runs: &[Value], coins: &[Value]) -> Value {
    json!({ "epoch": epoch, "generation": generation, "runs": runs, "coins": coins, "settings": null })
}
