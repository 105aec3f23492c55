//! In-memory rate limits, per client and per mail address.

use std::hash::Hash;
use std::net::{IpAddr, Ipv6Addr};
use std::num::NonZeroU32;

use actix_web::HttpRequest;
use actix_web::http::header::HeaderName;
use governor::clock::Clock;
use governor::{DefaultKeyedRateLimiter, Quota, RateLimiter};

use crate::auth::email::EmailAddress;
use crate::error::{ApiError, ApiResult};

#[derive(Debug, Clone, Copy)]
pub struct RateLimits {
    pub requests_per_client: Quota,
    /// Covers sign-ins and proofs of purchase, which create accounts, hash codes or call a store.
    pub verifications_per_client: Quota,
    pub codes_per_client: Quota,
    pub codes_per_address: Quota,
}

impl RateLimits {
    pub const PRODUCTION: Self = Self {
        requests_per_client: Quota::per_minute(NonZeroU32::new(1200).unwrap()),
        verifications_per_client: Quota::per_minute(NonZeroU32::new(60).unwrap()),
        codes_per_client: Quota::per_hour(NonZeroU32::new(20).unwrap()),
        codes_per_address: Quota::per_hour(NonZeroU32::MIN)
            .allow_burst(NonZeroU32::new(5).unwrap()),
    };
}

/// A client's IPv4 address or IPv6 /64 network. `None` if the connection has no peer address.
#[derive(Debug, Clone, Copy, PartialEq, Eq, Hash)]
pub struct ClientAddress(Option<IpAddr>);

pub struct RateLimiters {
    client_ip_header: Option<HeaderName>,
    requests_per_client: DefaultKeyedRateLimiter<ClientAddress>,
    verifications_per_client: DefaultKeyedRateLimiter<ClientAddress>,
    codes_per_client: DefaultKeyedRateLimiter<ClientAddress>,
    codes_per_address: DefaultKeyedRateLimiter<EmailAddress>,
}

impl RateLimiters {
    pub fn new(limits: RateLimits, client_ip_header: Option<HeaderName>) -> Self {
        Self {
            client_ip_header,
            requests_per_client: RateLimiter::keyed(limits.requests_per_client),
            verifications_per_client: RateLimiter::keyed(limits.verifications_per_client),
            codes_per_client: RateLimiter::keyed(limits.codes_per_client),
            codes_per_address: RateLimiter::keyed(limits.codes_per_address),
        }
    }

    pub fn identify_client(&self, request: &HttpRequest) -> ClientAddress {
        let address = self
            .read_forwarded_address(request)
            .or_else(|| request.peer_addr().map(|peer| peer.ip()));
        ClientAddress(address.map(|address| match address.to_canonical() {
            IpAddr::V6(address) => {
                Ipv6Addr::from_bits(address.to_bits() & (u128::MAX << 64)).into()
            }
            address => address,
        }))
    }

    pub fn check_request(&self, client: ClientAddress) -> ApiResult<()> {
        check_limit(&self.requests_per_client, &client)
    }

    pub fn check_verification(&self, client: ClientAddress) -> ApiResult<()> {
        check_limit(&self.verifications_per_client, &client)
    }

    pub fn check_code_request(&self, client: ClientAddress, email: &EmailAddress) -> ApiResult<()> {
        check_limit(&self.codes_per_client, &client)?;
        check_limit(&self.codes_per_address, email)
    }

    /// Frees the entries whose quota has refilled.
    pub fn remove_idle_entries(&self) {
        self.requests_per_client.retain_recent();
        self.verifications_per_client.retain_recent();
        self.codes_per_client.retain_recent();
        self.codes_per_address.retain_recent();
    }

    /// Reads the last address in the configured header: the proxy appends that one, and the client
    /// controls any before it.
    fn read_forwarded_address(&self, request: &HttpRequest) -> Option<IpAddr> {
        let value = request
            .headers()
            .get_all(self.client_ip_header.as_ref()?)
            .last()?;
        value.to_str().ok()?.rsplit(',').next()?.trim().parse().ok()
    }
}

fn check_limit<K: Hash + Eq + Clone>(
    limiter: &DefaultKeyedRateLimiter<K>,
    key: &K,
) -> ApiResult<()> {
    limiter
        .check_key(key)
        .map_err(|denial| ApiError::RateLimited {
            retry_after: denial.wait_time_from(limiter.clock().now()),
        })
}
