//! Tests of the real application over HTTP and WebSocket. They form one binary, which links once.
#![allow(clippy::unwrap_used, reason = "a panic is how a test fails")]

mod catalog_commands;
mod catalog_routes;
mod catalog_validation;
mod http;
mod invite_page;
mod positions;
mod sign_in;
mod support;
