//! Tests of the real application over HTTP and WebSocket. They form one binary, which links once.
#![allow(clippy::unwrap_used, reason = "a panic is how a test fails")]

mod http;
mod support;
