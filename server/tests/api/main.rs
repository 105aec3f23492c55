//! Integration tests, in one binary so that they link once.

#[path = "../common/mod.rs"]
mod common;
#[path = "../../dev/stand_ins.rs"]
mod stand_ins;
mod support;

mod app_store;
mod backup;
mod body_timeout;
mod deletion;
mod durability;
mod linking;
mod mail;
mod merge;
mod openapi;
mod play_store;
mod production;
mod rate_limit;
mod session;
mod socket;
mod storage_format;
mod sync;
mod validation;
mod writer;
