use std::time::Duration;

use actix_web::FromRequest;
use actix_web::dev::Payload;
use actix_web::test::TestRequest;
use futures_util::{StreamExt, stream};
use senda_server::error::ApiError;
use senda_server::http::extractors::JsonBody;
use serde_json::Value;

#[tokio::test(start_paused = true)]
async fn a_body_that_never_ends_is_rejected() {
    let request = TestRequest::default().to_http_request();
    let mut payload = Payload::from(stream::pending().boxed_local());

    let body = JsonBody::<Value>::from_request(&request, &mut payload);
    let result = tokio::time::timeout(Duration::from_secs(60), body).await;

    assert!(matches!(result, Ok(Err(ApiError::InvalidRequest { .. }))));
}
