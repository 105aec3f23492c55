use std::fmt::Debug;

use proptest::prelude::*;
use proptest::sample::select;
use proptest::test_runner::{Config, RngSeed};
use senda_server::sync::merge::{merge_coins, merge_runs, merge_settings};
use senda_server::sync::records::{EarnedCoin, Run, Settings};
use serde::Deserialize;
use serde::de::DeserializeOwned;
use serde_json::{Value, json};
use uuid::Uuid;

#[derive(Deserialize)]
struct MergeCases {
    runs: Vec<MergeCase<Run>>,
    coins: Vec<MergeCase<EarnedCoin>>,
    settings: Vec<MergeCase<Settings>>,
}

#[derive(Deserialize)]
struct MergeCase<T> {
    name: String,
    left: T,
    right: T,
    expected: T,
}

fn load_cases() -> MergeCases {
    serde_json::from_str(include_str!("../fixtures/merge-cases.json")).unwrap()
}

fn assert_cases<T: PartialEq + Debug>(cases: &[MergeCase<T>], merge: fn(&T, &T) -> T) {
    assert!(!cases.is_empty());
    for MergeCase {
        name,
        left,
        right,
        expected,
    } in cases
    {
        assert_eq!(&merge(left, right), expected, "{name}");
        assert_eq!(&merge(right, left), expected, "{name} (arguments swapped)");
    }
}

#[test]
fn runs_match_the_shared_cases() {
    assert_cases(&load_cases().runs, merge_runs);
}

#[test]
fn coins_match_the_shared_cases() {
    assert_cases(&load_cases().coins, merge_coins);
}

#[test]
fn settings_match_the_shared_cases() {
    assert_cases(&load_cases().settings, merge_settings);
}

/// Generates records whose fields each take one of a few `choices`, so that ties are frequent.
fn generate_record<T: DeserializeOwned + Debug>(choices: Value) -> impl Strategy<Value = T> {
    let fields: Vec<_> = choices
        .as_object()
        .unwrap()
        .iter()
        .map(|(name, values)| {
            (
                Just(name.clone()),
                select(values.as_array().unwrap().clone()),
            )
        })
        .collect();
    fields.prop_map(|fields| {
        serde_json::from_value(Value::Object(fields.into_iter().collect())).unwrap()
    })
}

fn generate_run() -> impl Strategy<Value = Run> {
    generate_record(json!({
        "id": [Uuid::nil()],
        "journeyId": ["last-lantern", "winter-post"],
        "mode": ["normal", "hero"],
        "extended": [false, true],
        "state": ["active", "paused", "completed", "abandoned"],
        "pauseReason": [null, "user", "lapse"],
        "progressM": [0.0, 0.3, 0.300_000_000_000_000_04],
        "startedAt": [1, 2],
        "lastCreditedAt": [1, 2],
        "completedAt": [null, 1, 2],
        "updatedAt": [1, 2],
        "stateUpdatedAt": [1, 2],
        "creditWindows": [[], [{ "startsAt": 1, "endsAt": null }], [{ "startsAt": 1, "endsAt": 2 }]],
    }))
}

fn generate_coin() -> impl Strategy<Value = EarnedCoin> {
    generate_record(
        json!({ "coinId": ["coin"], "earnedAt": [1, 2], "activeJourneyId": [Uuid::nil(), Uuid::max()] }),
    )
}

fn generate_settings() -> impl Strategy<Value = Settings> {
    generate_record(json!({
        "units": ["km", "mi"],
        "language": [null, "en", "es", "ca"],
        "appearance": ["system", "light", "dark"],
        "updatedAt": [0, 1],
    }))
}

fn assert_semilattice<T: PartialEq + Debug>([a, b, c]: &[T; 3], merge: fn(&T, &T) -> T) {
    assert_eq!(&merge(a, a), a, "idempotence");
    assert_eq!(merge(a, b), merge(b, a), "commutativity");
    assert_eq!(
        merge(&merge(a, b), c),
        merge(a, &merge(b, c)),
        "associativity"
    );
}

proptest! {
    #![proptest_config(Config { cases: 2000, rng_seed: RngSeed::Fixed(1), failure_persistence: None, ..Config::default() })]

    #[test]
    fn run_merge_is_a_semilattice(runs in [generate_run(), generate_run(), generate_run()]) {
        assert_semilattice(&runs, merge_runs);
    }

    #[test]
    fn coin_merge_is_a_semilattice(coins in [generate_coin(), generate_coin(), generate_coin()]) {
        assert_semilattice(&coins, merge_coins);
    }

    #[test]
    fn settings_merge_is_a_semilattice(
        settings in [generate_settings(), generate_settings(), generate_settings()]
    ) {
        assert_semilattice(&settings, merge_settings);
    }
}
