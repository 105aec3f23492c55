//! Shared by the tests and the benchmark.

pub mod process;
pub mod records;
