//! Starts and stops the parts of the server.

use std::fs::{File, TryLockError};
use std::io;
use std::net::SocketAddr;
use std::path::Path;
use std::sync::Arc;

use actix_web::dev::ServerHandle;
use anyhow::{Context, bail};
use tokio::net::{TcpListener, TcpSocket};
use tokio::runtime::{Builder, Runtime};
use tokio_cron_scheduler::JobScheduler;

use crate::clock::Clock;
use crate::config::Config;
use crate::groups::changes::load_registry;
use crate::relay::Relay;
use crate::state::AppState;
use crate::{http, jobs};

/// After a restart, every client reconnects within a few seconds.
const LISTEN_BACKLOG: u32 = 4096;
const LOCK_FILE_NAME: &str = "serve.lock";

/// Builds the runtime of the jobs and the relay's listener. Actix and the relay start their own
/// worker threads.
pub fn build_runtime() -> io::Result<Runtime> {
    Builder::new_multi_thread()
        .worker_threads(1)
        .enable_all()
        .build()
}

/// A running server.
pub struct Application {
    pub http_address: SocketAddr,
    pub relay_address: SocketAddr,
    pub state: Arc<AppState>,
    http_server: ServerHandle,
    relay: Relay,
    scheduler: JobScheduler,
    _lock_file: File,
}

impl Application {
    pub async fn start(config: Config, clock: Arc<dyn Clock>) -> anyhow::Result<Self> {
        let state = Arc::new(AppState::new(config, clock)?);
        state.hasher.check_secret(&state.database).await?;
        let lock_file = lock_data_directory(&state.config.data_directory)
            .context("cannot lock HEREABOUTS_DATA_DIRECTORY")?;
        load_registry(&state).await?;

        let http_listener = bind_listener(state.config.http_address)
            .context("cannot listen on HEREABOUTS_HTTP_ADDRESS")?;
        let relay_listener = bind_listener(state.config.relay_address)
            .context("cannot listen on HEREABOUTS_RELAY_ADDRESS")?;
        let http_address = http_listener.local_addr()?;
        let relay_address = relay_listener.local_addr()?;

        let application = Self {
            http_address,
            relay_address,
            scheduler: jobs::start_scheduler(&state).await?,
            relay: Relay::start(relay_listener, Arc::clone(&state))?,
            http_server: http::start_server(http_listener.into_std()?, Arc::clone(&state))?,
            state,
            _lock_file: lock_file,
        };
        tracing::info!(%http_address, %relay_address, "listening");
        Ok(application)
    }

    /// Lets running HTTP requests finish, so that their events are sent before the sockets close.
    pub async fn shut_down(mut self) -> anyhow::Result<()> {
        self.scheduler.shutdown().await?;
        self.http_server.stop(true).await;
        self.relay.shut_down().await;
        self.state.database.truncate_write_ahead_log().await;
        tracing::info!("stopped");
        Ok(())
    }
}

/// A second server's registry would miss this one's changes, and keep relaying to removed members.
fn lock_data_directory(data_directory: &Path) -> anyhow::Result<File> {
    let lock_file = File::create(data_directory.join(LOCK_FILE_NAME))?;
    match lock_file.try_lock() {
        Ok(()) => Ok(lock_file),
        Err(TryLockError::WouldBlock) => bail!("another `hereabouts-server serve` is using it"),
        Err(TryLockError::Error(error)) => Err(error.into()),
    }
}

fn bind_listener(address: SocketAddr) -> anyhow::Result<TcpListener> {
    let socket = if address.is_ipv4() {
        TcpSocket::new_v4()?
    } else {
        TcpSocket::new_v6()?
    };
    socket.set_reuseaddr(true)?;
    socket.bind(address).context(address)?;
    Ok(socket.listen(LISTEN_BACKLOG)?)
}
