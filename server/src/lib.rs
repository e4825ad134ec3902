//! The Hereabouts server: an HTTP API for accounts, groups and the map catalog, and a Socket.IO
//! relay that forwards positions without storing them.

pub mod application;
pub mod auth;
pub mod broadcast;
pub mod catalog;
pub mod clock;
pub mod concurrency_limit;
pub mod config;
pub mod db;
pub mod error;
pub mod groups;
pub mod http;
pub mod ids;
pub mod invite_page;
pub mod jobs;
pub mod limits;
pub mod logging;
pub mod meeting_points;
pub mod push;
pub mod rate_limit;
pub mod registry;
pub mod relay;
pub mod schema;
pub mod sharing;
pub mod sms;
pub mod state;
pub mod text;
pub mod timestamp;
pub mod users;
