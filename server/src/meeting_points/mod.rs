//! A group's one meeting point. It is set and cleared over the relay, and the latest write wins.

pub mod editing;
pub mod models;
mod queries;
