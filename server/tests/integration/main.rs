//! Tests of the real application over HTTP and WebSocket. They form one binary, which links once.
#![allow(clippy::unwrap_used, reason = "a panic is how a test fails")]

mod account;
mod arrivals;
mod background_delivery;
mod catalog_commands;
mod catalog_routes;
mod catalog_validation;
mod configuration;
mod faults;
mod groups;
mod http;
mod invite_page;
mod joining;
mod leaving;
mod meeting_points;
mod migrations;
mod positions;
mod privacy;
mod random_input;
mod relay_connections;
mod share_sessions;
mod sign_in;
mod support;
mod tokens;
