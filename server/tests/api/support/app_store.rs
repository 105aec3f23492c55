//! Signs transactions as the App Store does.

use base64::prelude::{BASE64_STANDARD, Engine};
use jsonwebtoken::{Algorithm, EncodingKey, Header};
use rcgen::{
    BasicConstraints, CertificateParams, CertifiedIssuer, CustomExtension, DnType, IsCa, KeyPair,
    KeyUsagePurpose, PKCS_ECDSA_P256_SHA256,
};
use senda_server::clock::{DAY_MS, get_current_time_ms};
use senda_server::entitlement::Product;
use senda_server::entitlement::app_store::{AppStoreConfig, AppStoreVerifier};
use senda_server::error::ApiResult;
use serde_json::{Value, json};

const INTERMEDIATE_OID: [u64; 8] = [1, 2, 840, 113_635, 100, 6, 2, 1];
const LEAF_OID: [u64; 8] = [1, 2, 840, 113_635, 100, 6, 11, 1];
const ASN1_NULL: [u8; 2] = [5, 0];

/// A generated certificate chain of the App Store's form, and a verifier that trusts its root.
pub struct TestAppStore {
    pub root_certificate: Vec<u8>,
    pub header: Header,
    pub signing_key: EncodingKey,
    pub verifier: AppStoreVerifier,
}

impl TestAppStore {
    pub fn generate() -> Self {
        let generate_key = || KeyPair::generate_for(&PKCS_ECDSA_P256_SHA256).unwrap();
        let root = CertifiedIssuer::self_signed(create_params("Root", true, None), generate_key())
            .unwrap();
        let intermediate_params = create_params("Intermediate", true, Some(&INTERMEDIATE_OID));
        let intermediate =
            CertifiedIssuer::signed_by(intermediate_params, generate_key(), &root).unwrap();
        let leaf_key = generate_key();
        let leaf = create_params("Leaf", false, Some(&LEAF_OID))
            .signed_by(&leaf_key, &intermediate)
            .unwrap();

        let mut header = Header::new(Algorithm::ES256);
        header.x5c = Some(
            [leaf.der(), intermediate.der(), root.der()]
                .map(|der| BASE64_STANDARD.encode(der))
                .to_vec(),
        );
        let config = AppStoreConfig {
            root_certificate: root.der().to_vec(),
            app_apple_id: 1,
        };
        let product = Product {
            app_id: "app.senda.walk".to_owned(),
            product_id: "voyager_yearly".to_owned(),
        };
        Self {
            root_certificate: config.root_certificate.clone(),
            header,
            signing_key: EncodingKey::from_ec_der(&leaf_key.serialize_der()),
            verifier: AppStoreVerifier::new(&config, &product).unwrap(),
        }
    }

    /// Signs a valid payload after replacing the fields in `overrides`.
    pub fn sign_payload(&self, overrides: Value) -> String {
        let mut payload = json!({
            "originalTransactionId": "1000",
            "bundleId": "app.senda.walk",
            "productId": "voyager_yearly",
            "environment": "Production",
            "signedDate": get_current_time_ms(),
            "expiresDate": get_current_time_ms() + DAY_MS,
        });
        payload
            .as_object_mut()
            .unwrap()
            .extend(overrides.as_object().unwrap().clone());
        jsonwebtoken::encode(&self.header, &payload, &self.signing_key).unwrap()
    }

    pub fn verify_transaction(&self, overrides: Value) -> ApiResult<i64> {
        self.verifier
            .get_expiry_time(&self.sign_payload(overrides), None)
    }
}

fn create_params(
    name: &str,
    is_authority: bool,
    extension_oid: Option<&[u64]>,
) -> CertificateParams {
    let mut params = CertificateParams::default();
    params.distinguished_name.push(DnType::CommonName, name);
    if is_authority {
        params.is_ca = IsCa::Ca(BasicConstraints::Unconstrained);
        params.key_usages = vec![KeyUsagePurpose::KeyCertSign];
    }
    params.custom_extensions.extend(
        extension_oid.map(|oid| CustomExtension::from_oid_content(oid, ASN1_NULL.to_vec())),
    );
    params
}
