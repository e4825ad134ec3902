//! The state that HTTP handlers, relay handlers and jobs share.

use std::sync::Arc;

use crate::clock::Clock;
use crate::config::Config;
use crate::db::Database;

pub struct AppState {
    pub config: Config,
    pub clock: Arc<dyn Clock>,
    pub database: Database,
}

impl AppState {
    pub fn new(config: Config, clock: Arc<dyn Clock>) -> anyhow::Result<Self> {
        Ok(Self {
            database: Database::open(&config.data_directory)?,
            config,
            clock,
        })
    }
}
