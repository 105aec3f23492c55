//! Senda's private cloud sync: an HTTP API over one SQLite file.

pub mod accounts;
pub mod auth;
pub mod clock;
pub mod config;
pub mod db;
pub mod entitlement;
pub mod error;
pub mod http;
pub mod jobs;
pub mod mail;
pub mod routes;
pub mod server;
pub mod sync;
