//! A phone, as the API sees it.

use std::sync::LazyLock;

use reqwest::header::HeaderMap;
use reqwest::{Client, Method, RequestBuilder};
use serde_json::{Value, json};
use tokio::net::TcpStream;
use tokio_tungstenite::tungstenite::client::IntoClientRequest;
use tokio_tungstenite::{MaybeTlsStream, WebSocketStream, tungstenite};

use crate::common::records::create_push;

pub type Socket = WebSocketStream<MaybeTlsStream<TcpStream>>;

/// Each test has its own runtime, so connections are not pooled across them.
static CLIENT: LazyLock<Client> = LazyLock::new(|| {
    Client::builder()
        .no_proxy()
        .pool_max_idle_per_host(0)
        .build()
        .unwrap()
});

#[derive(Debug)]
pub struct Reply {
    pub status: u16,
    pub headers: HeaderMap,
    pub body: Value,
}

impl Reply {
    pub async fn fetch(request: RequestBuilder) -> Self {
        let response = request.send().await.unwrap();
        let (status, headers) = (response.status().as_u16(), response.headers().clone());
        let body = if status == 204 {
            Value::Null
        } else {
            response.json().await.unwrap()
        };
        Self {
            status,
            headers,
            body,
        }
    }

    #[track_caller]
    pub fn expect_success(self) -> Value {
        assert!((200..300).contains(&self.status), "{self:?}");
        self.body
    }

    #[track_caller]
    pub fn assert_error(&self, status: u16, code: &str) {
        assert_eq!(
            (self.status, self.body["code"].as_str()),
            (status, Some(code)),
            "{self:?}"
        );
    }

    #[track_caller]
    pub fn assert_invalid_field(&self, field: &str) {
        self.assert_error(400, "invalid_request");
        assert_eq!(self.body["field"], field, "{self:?}");
    }
}

#[derive(Clone)]
pub struct Device {
    pub base_url: String,
    pub device_token: String,
    pub session_token: String,
    pub epoch: String,
    pub generation: u64,
}

impl Device {
    pub fn new(base_url: &str) -> Self {
        Self {
            base_url: base_url.to_owned(),
            device_token: hex::encode(rand::random::<[u8; 32]>()),
            session_token: String::new(),
            epoch: String::new(),
            generation: 0,
        }
    }

    pub fn create_request(&self, method: Method, path: &str) -> RequestBuilder {
        CLIENT
            .request(method, format!("{}{path}", self.base_url))
            .bearer_auth(&self.session_token)
    }

    pub async fn send_empty(&self, method: Method, path: &str) -> Reply {
        Reply::fetch(self.create_request(method, path)).await
    }

    pub async fn send_json(&self, method: Method, path: &str, body: &Value) -> Reply {
        Reply::fetch(self.create_request(method, path).json(body)).await
    }

    /// Starts a session and adopts the account's position.
    pub async fn sign_in(&mut self) {
        let body = json!({ "deviceToken": self.device_token });
        let session = self
            .send_json(Method::POST, "/auth/session", &body)
            .await
            .expect_success();
        self.session_token = session["sessionToken"].as_str().unwrap().to_owned();
        self.adopt_position().await;
    }

    pub async fn adopt_position(&mut self) {
        let position = &self.get_account().await.expect_success()["position"];
        self.epoch = position["epoch"].as_str().unwrap().to_owned();
        self.generation = position["generation"].as_u64().unwrap();
    }

    pub async fn request_code(&self, email: &str) -> Reply {
        self.send_json(
            Method::POST,
            "/auth/code",
            &json!({ "email": email, "language": "en" }),
        )
        .await
    }

    pub async fn submit_code(&self, email: &str, code: &str) -> Reply {
        let body = json!({ "deviceToken": self.device_token, "mailedCode": { "email": email, "code": code } });
        self.send_json(Method::POST, "/auth/session", &body).await
    }

    pub async fn submit_purchase(&self, purchase_token: &str) -> Reply {
        let body = json!({ "store": "playStore", "purchaseToken": purchase_token });
        self.send_json(Method::POST, "/purchase", &body).await
    }

    pub async fn get_account(&self) -> Reply {
        self.send_empty(Method::GET, "/account").await
    }

    pub async fn delete_account(&self) -> Reply {
        self.send_empty(Method::DELETE, "/account").await
    }

    pub fn create_push(&self, runs: &[Value], coins: &[Value]) -> Value {
        create_push(&self.epoch, self.generation, runs, coins)
    }

    pub async fn push_body(&self, body: &Value) -> Reply {
        self.send_json(Method::PUT, "/sync", body).await
    }

    pub async fn push_runs(&self, runs: &[Value]) -> Reply {
        self.push_body(&self.create_push(runs, &[])).await
    }

    pub async fn push_coins(&self, coins: &[Value]) -> Reply {
        self.push_body(&self.create_push(&[], coins)).await
    }

    pub async fn pull_since(&self, since: u64) -> Reply {
        let path = format!(
            "/sync?since={since}&epoch={}&generation={}",
            self.epoch, self.generation
        );
        self.send_empty(Method::GET, &path).await
    }

    pub async fn pull_first_page(&self) -> Value {
        self.pull_since(0).await.expect_success()
    }

    pub async fn pull_all_pages(&self) -> Vec<Value> {
        let mut pages = vec![self.pull_first_page().await];
        while let Some(page) = pages.last().filter(|page| page["hasMore"] == true) {
            pages.push(
                self.pull_since(page["revision"].as_u64().unwrap())
                    .await
                    .expect_success(),
            );
        }
        pages
    }

    pub async fn delete_records(&self) -> Reply {
        let path = format!("/sync?epoch={}&generation={}", self.epoch, self.generation);
        self.send_empty(Method::DELETE, &path).await
    }

    pub async fn open_socket(&self) -> tungstenite::Result<Socket> {
        let mut request =
            format!("{}/sync/socket", self.base_url.replace("http", "ws")).into_client_request()?;
        request.headers_mut().insert(
            "Authorization",
            format!("Bearer {}", self.session_token).parse().unwrap(),
        );
        Ok(tokio_tungstenite::connect_async(request).await?.0)
    }
}
