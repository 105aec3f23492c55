//! Reads a device's WebSocket.

use futures_util::StreamExt;
use serde_json::Value;
use tokio_tungstenite::tungstenite::Message;

use super::WAIT_TIMEOUT;
use super::device::{Device, Socket};

pub async fn receive_message(socket: &mut Socket) -> Message {
    tokio::time::timeout(WAIT_TIMEOUT, socket.next())
        .await
        .unwrap()
        .unwrap()
        .unwrap()
}

pub async fn receive_position(socket: &mut Socket) -> Value {
    serde_json::from_str(receive_message(socket).await.to_text().unwrap()).unwrap()
}

/// Opens a socket and consumes the position that it sends on connecting.
pub async fn open_idle_socket(device: &Device) -> Socket {
    let mut socket = device.open_socket().await.unwrap();
    receive_position(&mut socket).await;
    socket
}
