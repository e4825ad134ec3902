//! The threads that serve the relay's connections.
//!
//! Threads that share a load wake each other, which adds up to half to the CPU time of a position.
//! So each has its own runtime, and gets connections only when the threads before it are full.

use std::io;
use std::sync::Arc;
use std::thread;

use tokio::runtime::{Builder, Handle};
use tokio::sync::oneshot;

const WORKER_COUNT: usize = 4;
/// This many members, in groups of 50 and publishing every 10 s, use less than half of a core.
const FULL_CONNECTION_COUNT: usize = 6000;

/// Counts as one connection of a worker until it is dropped.
pub type ConnectionToken = Arc<()>;

/// Dropping the pool stops the threads and cancels their tasks.
pub struct WorkerPool {
    workers: Vec<Worker>,
}

struct Worker {
    runtime: Handle,
    token: ConnectionToken,
    _stop_sender: oneshot::Sender<()>,
}

impl WorkerPool {
    pub fn start() -> io::Result<Self> {
        let workers = (0..WORKER_COUNT)
            .map(|_| Worker::start())
            .collect::<io::Result<_>>()?;
        Ok(Self { workers })
    }

    /// Returns the runtime for a new connection, and the token that the connection must keep.
    pub fn assign_connection(&self) -> (&Handle, ConnectionToken) {
        let connection_counts: Vec<usize> = self
            .workers
            .iter()
            .map(|worker| Arc::strong_count(&worker.token) - 1)
            .collect();
        let worker = &self.workers[choose_worker_index(&connection_counts)];
        (&worker.runtime, Arc::clone(&worker.token))
    }
}

impl Worker {
    fn start() -> io::Result<Self> {
        let runtime = Builder::new_current_thread().enable_all().build()?;
        let (stop_sender, stop_receiver) = oneshot::channel();
        let worker = Self {
            runtime: runtime.handle().clone(),
            token: Arc::default(),
            _stop_sender: stop_sender,
        };
        thread::Builder::new()
            .name("relay".to_owned())
            .spawn(move || runtime.block_on(stop_receiver))?;
        Ok(worker)
    }
}

/// The first worker that is not full, or else the one with the fewest connections.
fn choose_worker_index(connection_counts: &[usize]) -> usize {
    (0..connection_counts.len())
        .min_by_key(|&index| connection_counts[index].max(FULL_CONNECTION_COUNT - 1))
        .unwrap_or_default()
}

#[cfg(test)]
mod tests {
    use super::{FULL_CONNECTION_COUNT as FULL, choose_worker_index};

    #[test]
    fn first_worker_that_is_not_full_is_chosen() {
        assert_eq!(choose_worker_index(&[FULL, FULL - 1, 0]), 1);
    }

    #[test]
    fn least_loaded_worker_is_chosen_when_all_are_full() {
        assert_eq!(choose_worker_index(&[FULL + 2, FULL + 3, FULL + 1]), 2);
    }
}
