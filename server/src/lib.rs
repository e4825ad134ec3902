//! The Hereabouts server: an HTTP API for accounts, groups and the map catalog, and a Socket.IO
//! relay that forwards positions without storing them.

pub mod application;
pub mod catalog;
pub mod clock;
pub mod config;
pub mod db;
pub mod error;
pub mod http;
pub mod ids;
pub mod invite_page;
pub mod logging;
pub mod schema;
pub mod state;
pub mod text;
pub mod timestamp;
