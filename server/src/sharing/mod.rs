//! Share sessions, and what they permit: positions and arrivals. Neither of those is stored.

mod arrivals;
pub mod models;
pub mod positions;
pub mod queries;
pub mod recent_arrivals;
mod routes;
pub mod sessions;

pub use routes::register_routes;
