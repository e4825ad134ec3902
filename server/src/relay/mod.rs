//! The Socket.IO relay. Thousands of sockets share each of its threads, so nothing in it may block.

mod bounded_stream;
mod connection;
pub mod events;
mod listener;
mod workers;

use std::sync::Arc;
use std::time::Duration;

use socketioxide::{ParserConfig, SocketIo, TransportType};
use tokio::net::TcpListener;
use tokio::task::JoinHandle;
use tokio::time::timeout;

use self::workers::WorkerPool;
use crate::state::AppState;

const MAX_MESSAGE_BYTES: usize = 8 * 1024;
/// Allocated for every socket. It holds one `publish` message, and grows for a longer message.
const READ_BUFFER_BYTES: usize = 512;
/// Holds one position from every member of a user's 20 full groups, all answering one request.
const MAX_QUEUED_PACKETS: usize = 1024;
/// The time from the WebSocket upgrade to a successful Socket.IO handshake.
const HANDSHAKE_TIMEOUT: Duration = Duration::from_secs(10);
const SHUTDOWN_TIMEOUT: Duration = Duration::from_secs(5);

pub struct Relay {
    io: SocketIo,
    accept_task: JoinHandle<()>,
    /// Outlives `accept_task`, so that the sockets can close in order.
    _workers: Arc<WorkerPool>,
}

impl Relay {
    pub fn start(listener: TcpListener, state: Arc<AppState>) -> std::io::Result<Self> {
        let (service, io) = SocketIo::builder()
            .transports([TransportType::Websocket])
            .with_parser(ParserConfig::common().max_incoming_binaries(0))
            .ws_max_message_size(MAX_MESSAGE_BYTES)
            .ws_max_frame_size(MAX_MESSAGE_BYTES)
            .ws_read_buffer_size(READ_BUFFER_BYTES)
            .max_buffer_size(MAX_QUEUED_PACKETS)
            .connect_timeout(HANDSHAKE_TIMEOUT)
            .build_svc();
        connection::register_namespace(&io, state);
        let workers = Arc::new(WorkerPool::start()?);
        let accepting = listener::accept_connections(listener, service, Arc::clone(&workers));
        Ok(Self {
            io,
            accept_task: tokio::spawn(accepting),
            _workers: workers,
        })
    }

    /// Closes every transport. Clients treat that as a network failure, and reconnect.
    pub async fn shut_down(self) {
        self.accept_task.abort();
        if timeout(SHUTDOWN_TIMEOUT, self.io.close()).await.is_err() {
            tracing::warn!(
                "some sockets did not close within {} s",
                SHUTDOWN_TIMEOUT.as_secs()
            );
        }
    }
}
