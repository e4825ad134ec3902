//! The public catalog of venue maps: package import, search and image delivery.

pub mod cli;
mod error;
mod image_store;
mod images;
mod manifest;
pub mod models;
mod package;
pub mod publishing;
pub mod queries;
pub mod routes;
mod search;

pub use error::CatalogError;
pub use manifest::is_valid_id;
