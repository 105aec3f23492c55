//! Conflict resolution.
//!
//! Every rule takes the maximum under a total order, so the merge is commutative, associative and
//! idempotent. The app implements the same rules, and both run `tests/fixtures/merge-cases.json`.

use std::cmp::{Ordering, max_by, max_by_key, min_by_key};

use super::records::{EarnedCoin, Record, Run, RunState, Settings};

/// Merges two versions of one record. Returns `None` if their kinds differ.
pub fn merge_records(left: &Record, right: &Record) -> Option<Record> {
    match (left, right) {
        (Record::Run(left), Record::Run(right)) => Some(Record::Run(merge_runs(left, right))),
        (Record::Coin(left), Record::Coin(right)) => Some(Record::Coin(merge_coins(left, right))),
        (Record::Settings(left), Record::Settings(right)) => {
            Some(Record::Settings(merge_settings(left, right)))
        }
        _ => None,
    }
}

/// Merges progress and state separately, so that distance walked with one device cannot undo a
/// pause or an abandon on another.
pub fn merge_runs(left: &Run, right: &Run) -> Run {
    let identity = max_by_key(left, right, |run| {
        (run.started_at, &run.journey_id, run.mode, run.extended)
    });
    let progress = max_by(left, right, |left, right| compare_progress(left, right));
    let state = max_by_key(left, right, |run| {
        (
            get_finality(run.state),
            run.state_updated_at,
            run.state,
            run.pause_reason,
            run.completed_at,
            &run.credit_windows,
        )
    });
    Run {
        id: identity.id,
        journey_id: identity.journey_id.clone(),
        mode: identity.mode,
        extended: identity.extended,
        started_at: identity.started_at,
        progress_m: progress.progress_m,
        last_credited_at: progress.last_credited_at,
        updated_at: progress.updated_at,
        state: state.state,
        pause_reason: state.pause_reason,
        completed_at: state.completed_at,
        state_updated_at: state.state_updated_at,
        credit_windows: state.credit_windows.clone(),
    }
}

pub fn merge_coins(left: &EarnedCoin, right: &EarnedCoin) -> EarnedCoin {
    min_by_key(left, right, |coin| (coin.earned_at, coin.active_journey_id)).clone()
}

pub fn merge_settings(left: &Settings, right: &Settings) -> Settings {
    max_by_key(left, right, |settings| {
        (
            settings.updated_at,
            settings.units,
            settings.language,
            settings.appearance,
        )
    })
    .clone()
}

fn compare_progress(left: &Run, right: &Run) -> Ordering {
    left.progress_m
        .compare(right.progress_m)
        .then(left.updated_at.cmp(&right.updated_at))
        .then(left.last_credited_at.cmp(&right.last_credited_at))
}

fn get_finality(state: RunState) -> u8 {
    match state {
        RunState::Active | RunState::Paused => 0,
        RunState::Abandoned => 1,
        RunState::Completed => 2,
    }
}
