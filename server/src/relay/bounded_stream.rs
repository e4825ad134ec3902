//! Bounds the replies that wait in memory for a client that does not read them.
//!
//! The WebSocket library answers every Ping frame itself and buffers the Pong without a limit.
//! socketioxide has no setting for that buffer.

use std::io;
use std::pin::Pin;
use std::task::{Context, Poll, ready};

use tokio::io::{AsyncRead, AsyncWrite, ReadBuf};
use tokio::net::TcpStream;

use super::workers::ConnectionToken;

const MAX_BYTES_READ_WHILE_BLOCKED: usize = 64 * 1024;

/// A TCP stream whose reads fail if the client keeps sending while the writes to it are blocked.
pub struct BoundedStream {
    stream: TcpStream,
    is_write_blocked: bool,
    bytes_read_while_blocked: usize,
    _token: ConnectionToken,
}

impl BoundedStream {
    pub fn new(stream: TcpStream, token: ConnectionToken) -> Self {
        Self {
            stream,
            is_write_blocked: false,
            bytes_read_while_blocked: 0,
            _token: token,
        }
    }
}

impl AsyncRead for BoundedStream {
    fn poll_read(
        mut self: Pin<&mut Self>,
        context: &mut Context<'_>,
        buffer: &mut ReadBuf<'_>,
    ) -> Poll<io::Result<()>> {
        if self.bytes_read_while_blocked > MAX_BYTES_READ_WHILE_BLOCKED {
            return Poll::Ready(Err(io::Error::other("the client sends without reading")));
        }
        let previous_length = buffer.filled().len();
        ready!(Pin::new(&mut self.stream).poll_read(context, buffer))?;
        if self.is_write_blocked {
            self.bytes_read_while_blocked += buffer.filled().len() - previous_length;
        }
        Poll::Ready(Ok(()))
    }
}

impl AsyncWrite for BoundedStream {
    fn poll_write(
        mut self: Pin<&mut Self>,
        context: &mut Context<'_>,
        buffer: &[u8],
    ) -> Poll<io::Result<usize>> {
        let result = Pin::new(&mut self.stream).poll_write(context, buffer);
        self.is_write_blocked =
            !matches!(result, Poll::Ready(Ok(length)) if length == buffer.len());
        if !self.is_write_blocked {
            self.bytes_read_while_blocked = 0;
        }
        result
    }

    fn poll_flush(mut self: Pin<&mut Self>, context: &mut Context<'_>) -> Poll<io::Result<()>> {
        Pin::new(&mut self.stream).poll_flush(context)
    }

    fn poll_shutdown(mut self: Pin<&mut Self>, context: &mut Context<'_>) -> Poll<io::Result<()>> {
        Pin::new(&mut self.stream).poll_shutdown(context)
    }
}
