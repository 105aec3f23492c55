//! The request body that carries a proof of purchase.

use serde::Deserialize;
use serde::de::{Error as _, value::Error};
use utoipa::ToSchema;

const MAX_PROOF_TEXT_BYTES: usize = 16 * 1024;

#[derive(Deserialize, ToSchema)]
#[serde(tag = "store", rename_all = "camelCase", try_from = "ProofFields")]
pub enum PurchaseProof {
    /// StoreKit's `jwsRepresentation` of a transaction, and of its renewal info.
    #[serde(rename_all = "camelCase")]
    AppStore {
        signed_transaction: String,
        #[schema(required)]
        signed_renewal_info: Option<String>,
    },
    #[serde(rename_all = "camelCase")]
    PlayStore { purchase_token: String },
}

/// Serde buffers a tagged enum and loses the path of an invalid field, so a flat struct is parsed.
#[derive(Deserialize)]
#[serde(rename_all = "camelCase", deny_unknown_fields)]
struct ProofFields {
    store: Store,
    signed_transaction: Option<ProofText>,
    signed_renewal_info: Option<ProofText>,
    purchase_token: Option<ProofText>,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
enum Store {
    AppStore,
    PlayStore,
}

impl TryFrom<ProofFields> for PurchaseProof {
    type Error = Error;

    fn try_from(fields: ProofFields) -> Result<Self, Error> {
        let require_text = |text: Option<ProofText>, name| {
            text.map(|text| text.0)
                .ok_or_else(|| Error::missing_field(name))
        };
        Ok(match fields.store {
            Store::AppStore => Self::AppStore {
                signed_transaction: require_text(fields.signed_transaction, "signedTransaction")?,
                signed_renewal_info: fields.signed_renewal_info.map(|text| text.0),
            },
            Store::PlayStore => Self::PlayStore {
                purchase_token: require_text(fields.purchase_token, "purchaseToken")?,
            },
        })
    }
}

#[derive(Deserialize)]
#[serde(try_from = "String")]
struct ProofText(String);

impl TryFrom<String> for ProofText {
    type Error = String;

    fn try_from(value: String) -> Result<Self, String> {
        if (1..=MAX_PROOF_TEXT_BYTES).contains(&value.len())
            && value.bytes().all(|byte| byte.is_ascii_graphic())
        {
            Ok(Self(value))
        } else {
            Err(format!(
                "expected 1 to {MAX_PROOF_TEXT_BYTES} printable ASCII characters"
            ))
        }
    }
}
