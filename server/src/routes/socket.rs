use std::time::Duration;

use actix_web::web::{Data, Payload};
use actix_web::{HttpRequest, HttpResponse, get};
use actix_ws::{CloseCode, Message, MessageStream, Session};
use anyhow::ensure;
use tokio::time::{Instant, MissedTickBehavior, interval_at, timeout};

use super::AnyError;
use crate::accounts::{self, AccountId};
use crate::auth::device::DeviceId;
use crate::error::{ApiError, ApiResult};
use crate::http::extractors::{SignedInDevice, describe_malformed_request};
use crate::server::AppState;
use crate::sync::hub::ChangeListener;

const PING_INTERVAL: Duration = Duration::from_secs(30);
const CLOSE_TIMEOUT: Duration = Duration::from_secs(1);
/// Clients send only control frames.
const MAX_FRAME_BYTES: usize = 1024;

/// Open a WebSocket that announces the account's position.
///
/// Each text frame is a `SyncPosition`: one on connecting, then one after every change. The socket
/// closes on shutdown, and when the device no longer belongs to the account.
#[utoipa::path(
    operation_id = "openSocket",
    security(("session" = [])),
    responses((status = SWITCHING_PROTOCOLS, description = "The socket is open."), AnyError),
)]
#[get("/sync/socket")]
pub async fn open_socket(
    state: Data<AppState>,
    SignedInDevice(device_id): SignedInDevice,
    request: HttpRequest,
    payload: Payload,
) -> ApiResult<HttpResponse> {
    let account = load_account(&state, &device_id).await?;
    let listener = state
        .hub
        .add_listener(account.id)
        .ok_or(ApiError::RateLimited {
            retry_after: PING_INTERVAL,
        })?;
    let (response, session, messages) =
        actix_ws::handle(&request, payload).map_err(describe_malformed_request)?;
    let socket = Socket {
        state,
        device_id,
        session,
    };
    actix_web::rt::spawn(
        socket.run_until_closed(listener, messages.max_frame_size(MAX_FRAME_BYTES)),
    );
    Ok(response)
}

async fn load_account(state: &AppState, device_id: &DeviceId) -> ApiResult<accounts::Account> {
    let device_id = device_id.clone();
    state
        .database
        .read(move |connection| accounts::get_account(connection, &device_id))
        .await
}

struct Socket {
    state: Data<AppState>,
    device_id: DeviceId,
    session: Session,
}

impl Socket {
    async fn run_until_closed(mut self, listener: ChangeListener, messages: MessageStream) {
        let mut shutdown = self.state.shutdown.subscribe();
        let close_code = tokio::select! {
            result = self.relay_changes(listener, messages) => {
                tracing::debug!(?result, "socket closed");
                CloseCode::Normal
            }
            _ = shutdown.wait_for(|has_begun| *has_begun) => CloseCode::Away,
        };
        // Closing fails or stalls only if the peer has already gone.
        let _ = timeout(CLOSE_TIMEOUT, self.session.close(Some(close_code.into()))).await;
    }

    async fn relay_changes(
        &mut self,
        mut listener: ChangeListener,
        mut messages: MessageStream,
    ) -> anyhow::Result<()> {
        let mut ping_timer = interval_at(Instant::now() + PING_INTERVAL, PING_INTERVAL);
        ping_timer.set_missed_tick_behavior(MissedTickBehavior::Delay);
        let mut is_awaiting_pong = false;
        self.send_position(listener.account_id).await?;
        loop {
            tokio::select! {
                () = listener.wait_for_change() => self.send_position(listener.account_id).await?,
                _ = ping_timer.tick() => {
                    ensure!(!is_awaiting_pong, "ping timeout");
                    is_awaiting_pong = true;
                    self.session.ping(b"").await?;
                }
                message = messages.recv() => match message.transpose()? {
                    Some(Message::Ping(bytes)) => self.session.pong(&bytes).await?,
                    Some(Message::Pong(_)) => is_awaiting_pong = false,
                    Some(Message::Close(_)) | None => return Ok(()),
                    Some(_) => {}
                },
            }
        }
    }

    /// Sends the current position. Fails if the device no longer belongs to `account_id`.
    async fn send_position(&mut self, account_id: AccountId) -> anyhow::Result<()> {
        let account = load_account(&self.state, &self.device_id).await?;
        ensure!(account.id == account_id, "device moved to another account");
        Ok(self
            .session
            .text(serde_json::to_string(&account.get_position())?)
            .await?)
    }
}
