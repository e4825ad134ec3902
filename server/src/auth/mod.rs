//! Phone sign-in, tokens and the authentication of requests.

mod client_network;
mod extractor;
pub mod hashing;
mod models;
mod phone_number;
pub mod queries;
mod routes;
pub mod sessions;
pub mod sign_in;
pub mod tokens;

pub use models::Caller;
pub use routes::register_routes;
