use std::net::SocketAddr;
use std::time::Duration;

use futures_util::{SinkExt, StreamExt};
use serde_json::{Value, json};
use tokio::net::TcpStream;
use tokio::time::timeout;
use tokio_tungstenite::tungstenite::{self, Message};
use tokio_tungstenite::{MaybeTlsStream, WebSocketStream, connect_async_with_config};

const RECEIVE_TIMEOUT: Duration = Duration::from_secs(30);

// The packet prefixes of Engine.IO 4 and Socket.IO 5.
const CLOSE: &str = "1";
const PING: &str = "2";
const PONG: &str = "3";
const CONNECT: &str = "40";
const EVENT: &str = "42";
const ACK: &str = "43";
const CONNECT_ERROR: &str = "44";

/// A Socket.IO client that reads only when a test asks it to, and can send malformed packets.
pub struct RelayClient {
    stream: WebSocketStream<MaybeTlsStream<TcpStream>>,
    next_ack_id: u32,
    unread_events: Vec<(String, Value)>,
}

impl RelayClient {
    /// Opens the WebSocket without the Socket.IO handshake.
    pub async fn open_transport(address: SocketAddr) -> Self {
        let url = format!("ws://{address}/socket.io/?EIO=4&transport=websocket");
        let disable_nagle = true;
        let (stream, _) = connect_async_with_config(url, None, disable_nagle)
            .await
            .unwrap();
        let mut client = Self {
            stream,
            next_ack_id: 0,
            unread_events: Vec::new(),
        };
        client.receive_packet().await.expect("no open packet");
        client
    }

    /// Returns the message of the `connect_error` if the handshake is refused.
    pub async fn connect(address: SocketAddr, auth: Value) -> Result<Self, String> {
        let mut client = Self::open_transport(address).await;
        client.send_packet(format!("{CONNECT}{auth}")).await;
        let reply = client.receive_packet().await.ok_or("connection closed")?;
        match reply.strip_prefix(CONNECT_ERROR) {
            Some(error) => Err(parse_json(error)["message"].as_str().unwrap().to_owned()),
            None => Ok(client),
        }
    }

    /// Emits an event and returns its acknowledgement.
    pub async fn emit(&mut self, name: &str, payload: Value) -> Value {
        self.emit_batch(vec![(name, payload)]).await.remove(0)
    }

    pub async fn emit_expecting_ok(&mut self, name: &str, payload: Value) {
        assert_eq!(self.emit(name, payload).await, json!({ "ok": true }));
    }

    pub async fn emit_expecting_error(&mut self, name: &str, payload: Value, expected_code: &str) {
        let acknowledgement = self.emit(name, payload.clone()).await;
        assert_eq!(
            acknowledgement,
            json!({ "ok": false, "code": expected_code }),
            "{payload}"
        );
    }

    pub async fn set_foreground(&mut self, is_foreground: bool) {
        self.emit_expecting_ok("foreground:set", json!({ "isForeground": is_foreground }))
            .await;
    }

    /// Emits the events in one write, and returns their acknowledgements in order of arrival.
    pub async fn emit_batch(&mut self, events: Vec<(&str, Value)>) -> Vec<Value> {
        for event in &events {
            self.next_ack_id += 1;
            let packet = format!("{EVENT}{}{}", self.next_ack_id, json!(event));
            self.stream.feed(Message::text(packet)).await.unwrap();
        }
        self.stream.flush().await.unwrap();

        let mut acknowledgements = Vec::new();
        while acknowledgements.len() < events.len() {
            let packet = self
                .receive_packet()
                .await
                .expect("closed before the acknowledgement");
            if packet.starts_with(ACK) {
                acknowledgements
                    .push(parse_json(packet.trim_start_matches(char::is_numeric))[0].take());
            }
        }
        acknowledgements
    }

    /// Returns the payload of the oldest unread event with this name.
    pub async fn wait_for_event(&mut self, name: &str) -> Value {
        loop {
            if let Some(index) = self.unread_events.iter().position(|event| event.0 == name) {
                return self.unread_events.remove(index).1;
            }
            self.receive_packet()
                .await
                .expect("closed before the event");
        }
    }

    /// Returns every unread event that the server has sent so far, as name and payload.
    ///
    /// The acknowledgement of a round trip follows all of them, so no test has to sleep.
    pub async fn drain_all_events(&mut self) -> Vec<(String, Value)> {
        self.emit("round-trip", Value::Null).await;
        std::mem::take(&mut self.unread_events)
    }

    /// Like [`Self::drain_all_events`], and returns the payloads of the events with this name.
    pub async fn drain_events(&mut self, name: &str) -> Vec<Value> {
        let events = self.drain_all_events().await.into_iter();
        events
            .filter(|event| event.0 == name)
            .map(|event| event.1)
            .collect()
    }

    /// Panics unless the server closes the connection. Returns the packets that arrived before.
    pub async fn wait_until_closed(&mut self) -> Vec<String> {
        let mut packets = Vec::new();
        while let Some(packet) = self.receive_packet().await {
            packets.push(packet);
        }
        packets
    }

    pub async fn close(mut self) {
        self.send_packet(CLOSE).await;
        self.wait_until_closed().await;
    }

    pub async fn send_packet(&mut self, packet: impl Into<Message>) {
        // A write to a closed connection shows in the next read.
        self.stream.send(packet.into()).await.ok();
    }

    /// Sends without reading, and fails once the connection is closed.
    pub async fn send_copies(
        &mut self,
        message: Message,
        message_count: usize,
    ) -> tungstenite::Result<()> {
        for _ in 0..message_count {
            self.stream.feed(message.clone()).await?;
        }
        self.stream.flush().await
    }

    /// Returns `None` once the connection is closed.
    async fn receive_packet(&mut self) -> Option<String> {
        let packet = timeout(RECEIVE_TIMEOUT, self.read_past_pings())
            .await
            .expect("no packet arrived")?;
        if let Some(event) = packet.strip_prefix(EVENT) {
            self.unread_events
                .push(serde_json::from_str(event).unwrap());
        }
        Some(packet)
    }

    async fn read_past_pings(&mut self) -> Option<String> {
        loop {
            match self.stream.next().await?.ok()? {
                Message::Text(text) if text == PING => self.send_packet(PONG).await,
                Message::Text(text) => return Some(text.to_string()),
                _ => return None,
            }
        }
    }
}

fn parse_json(text: &str) -> Value {
    serde_json::from_str(text).unwrap()
}
