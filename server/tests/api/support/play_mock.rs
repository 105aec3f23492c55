//! Google's token endpoint and the Play Developer API, on loopback.

use std::net::TcpListener;

use actix_web::http::StatusCode;
use actix_web::{App, HttpResponse, HttpServer, guard, web};
use chrono::DateTime;
use serde_json::{Value, json};

const ACCESS_TOKEN: &str = "mock-access-token";
const SUBSCRIPTION_PATH: &str =
    "/androidpublisher/v3/applications/app.senda.walk/purchases/subscriptionsv2/tokens";

pub const PURCHASE_TOKEN: &str = "mock-purchase-token";

pub fn create_subscription(state: &str, product_id: &str, expires_at: i64) -> Value {
    let expiry_time = DateTime::from_timestamp_millis(expires_at)
        .unwrap()
        .to_rfc3339();
    json!({
        "kind": "androidpublisher#subscriptionPurchaseV2",
        "subscriptionState": format!("SUBSCRIPTION_STATE_{state}"),
        "lineItems": [{ "productId": product_id, "expiryTime": expiry_time }],
    })
}

/// Answers an authorised lookup of `PURCHASE_TOKEN` with `status` and `body`, and any other lookup
/// with 404. Returns the base URL; the token endpoint is at `/token`.
pub fn start_play_mock(status: u16, body: Value) -> String {
    let listener = TcpListener::bind("127.0.0.1:0").unwrap();
    let base_url = format!("http://{}", listener.local_addr().unwrap());
    let server = HttpServer::new(move || {
        let body = body.clone();
        let issue_token =
            || async { web::Json(json!({ "access_token": ACCESS_TOKEN, "expires_in": 3600 })) };
        let send_subscription = move || {
            std::future::ready(
                HttpResponse::build(StatusCode::from_u16(status).unwrap()).json(&body),
            )
        };
        let is_authorized = guard::fn_guard(|context| {
            context
                .head()
                .headers
                .get("authorization")
                .is_some_and(|value| *value == format!("Bearer {ACCESS_TOKEN}"))
        });
        App::new()
            .route("/token", web::post().to(issue_token))
            .route(
                &format!("{SUBSCRIPTION_PATH}/{PURCHASE_TOKEN}"),
                web::get().guard(is_authorized).to(send_subscription),
            )
    });
    actix_web::rt::spawn(
        server
            .workers(1)
            .disable_signals()
            .listen(listener)
            .unwrap()
            .run(),
    );
    base_url
}
