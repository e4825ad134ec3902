//! Groups, their members, invites and map choice.

pub mod changes;
pub mod invite_code;
pub mod membership;
pub mod models;
pub mod queries;
mod routes;
pub mod snapshots;

pub use routes::register_routes;
