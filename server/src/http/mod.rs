//! What the routes share: extractors, middleware and rate limits.

pub mod extractors;
pub mod middleware;
pub mod rate_limit;
