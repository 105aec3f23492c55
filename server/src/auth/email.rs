//! Mail addresses in the normal form that identifies an account.

use lettre::Address;
use serde::Deserialize;
use utoipa::ToSchema;

const MAX_ADDRESS_BYTES: usize = 254;

/// A mail address. Case and surrounding spaces are ignored.
#[derive(Clone, PartialEq, Eq, Hash, Deserialize, ToSchema)]
#[serde(try_from = "String")]
#[schema(value_type = String)]
pub struct EmailAddress(Address);

impl EmailAddress {
    pub fn as_str(&self) -> &str {
        self.0.as_ref()
    }

    pub fn to_address(&self) -> Address {
        self.0.clone()
    }
}

impl TryFrom<String> for EmailAddress {
    type Error = &'static str;

    fn try_from(value: String) -> Result<Self, Self::Error> {
        let normalized = value.trim().to_lowercase();
        if normalized.len() > MAX_ADDRESS_BYTES {
            return Err("expected a mail address of at most 254 bytes");
        }
        let address: Address = normalized.parse().map_err(|_| "expected a mail address")?;
        // The standard also allows quoted names, bare hosts and IP literals; no user has one.
        let top_level_domain = address.domain().rsplit_once('.').map(|(_, suffix)| suffix);
        let has_domain_name =
            top_level_domain.is_some_and(|suffix| suffix.starts_with(char::is_alphabetic));
        if !has_domain_name || normalized.contains(['"', '[']) {
            return Err("expected a mail address of the form name@example.org");
        }
        Ok(Self(address))
    }
}
