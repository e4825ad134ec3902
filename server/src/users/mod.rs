//! The signed-in user's own account.

mod account;
pub mod models;
pub mod queries;
mod routes;
mod slots;

pub use routes::register_routes;
