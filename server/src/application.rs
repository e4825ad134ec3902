//! Starts and stops the parts of the server.

use std::io;
use std::net::{SocketAddr, TcpListener};
use std::sync::Arc;

use actix_web::dev::ServerHandle;
use anyhow::Context;
use tokio::runtime::{Builder, Runtime};

use crate::clock::Clock;
use crate::config::Config;
use crate::http;
use crate::state::AppState;

/// Builds the runtime of the relay and the jobs. Actix starts its own worker threads.
pub fn build_runtime() -> io::Result<Runtime> {
    Builder::new_multi_thread()
        .worker_threads(1)
        .enable_all()
        .build()
}

/// A running server.
pub struct Application {
    pub http_address: SocketAddr,
    http_server: ServerHandle,
}

impl Application {
    pub async fn start(config: Config, clock: Arc<dyn Clock>) -> anyhow::Result<Self> {
        let listener = TcpListener::bind(config.http_address).context("cannot listen")?;
        let http_address = listener.local_addr()?;
        let state = Arc::new(AppState::new(config, clock)?);
        let http_server = http::start_server(listener, state)?;
        Ok(Self {
            http_address,
            http_server,
        })
    }

    pub async fn shut_down(self) -> anyhow::Result<()> {
        self.http_server.stop(true).await;
        Ok(())
    }
}
