//! Limits the operations that one key has in progress.

use std::collections::HashMap;
use std::hash::Hash;
use std::sync::Arc;
use std::time::Duration;

use parking_lot::Mutex;
use tokio::sync::{OwnedSemaphorePermit, Semaphore};

use crate::error::{ApiError, ApiResult};

const RETRY_DELAY: Duration = Duration::from_secs(1);

pub struct ConcurrencyLimiter<K> {
    limit: usize,
    semaphores: Mutex<HashMap<K, Arc<Semaphore>>>,
}

impl<K: Eq + Hash> ConcurrencyLimiter<K> {
    pub fn new(limit: usize) -> Self {
        Self {
            limit,
            semaphores: Mutex::default(),
        }
    }

    /// Counts an operation for `key` until the permit is dropped.
    pub fn acquire(&self, key: K) -> ApiResult<OwnedSemaphorePermit> {
        let mut semaphores = self.semaphores.lock();
        let semaphore = semaphores
            .entry(key)
            .or_insert_with(|| Arc::new(Semaphore::new(self.limit)));
        Arc::clone(semaphore)
            .try_acquire_owned()
            .map_err(|_| ApiError::RateLimited {
                retry_after: RETRY_DELAY,
            })
    }

    /// Removes the keys that have no operation in progress.
    pub fn purge_idle_keys(&self) {
        self.semaphores
            .lock()
            .retain(|_, semaphore| semaphore.available_permits() < self.limit);
    }
}

#[cfg(test)]
mod tests {
    use super::ConcurrencyLimiter;

    #[test]
    fn admits_an_operation_after_another_has_ended() {
        let limiter = ConcurrencyLimiter::new(1);
        drop(limiter.acquire("a").unwrap());
        assert!(limiter.acquire("a").is_ok());
    }

    #[test]
    fn purge_keeps_only_keys_with_an_operation_in_progress() {
        let limiter = ConcurrencyLimiter::new(1);
        drop(limiter.acquire("idle").unwrap());
        let _permit = limiter.acquire("busy").unwrap();

        limiter.purge_idle_keys();

        assert_eq!(Vec::from_iter(limiter.semaphores.lock().keys()), [&"busy"]);
    }
}
