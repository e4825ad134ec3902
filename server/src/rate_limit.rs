//! An exact sliding-window rate limiter. A token bucket would admit almost twice the limit in the
//! first window.

use std::collections::{HashMap, VecDeque};
use std::hash::Hash;
use std::time::Duration;

use parking_lot::Mutex;

use crate::error::{ApiError, ApiResult};
use crate::timestamp::Timestamp;

/// Admits at most `limit` events per key in any period of length `window`.
pub struct RateLimiter<K> {
    limit: usize,
    window: Duration,
    event_times: Mutex<HashMap<K, VecDeque<Timestamp>>>,
}

impl<K: Eq + Hash> RateLimiter<K> {
    pub fn new(limit: usize, window: Duration) -> Self {
        Self {
            limit,
            window,
            event_times: Mutex::default(),
        }
    }

    /// Records an event for `key`, or fails with the time until the next one is admitted.
    pub fn acquire(&self, key: K, now: Timestamp) -> ApiResult<()> {
        let mut event_times = self.event_times.lock();
        let times = event_times.entry(key).or_default();
        self.remove_expired(times, now);
        match times.front() {
            Some(&oldest) if times.len() >= self.limit => Err(ApiError::RateLimited {
                retry_after: (oldest + self.window).abs_diff(now),
            }),
            _ => {
                times.push_back(now);
                Ok(())
            }
        }
    }

    /// Reverts the latest [`Self::acquire`] for `key`.
    pub fn release(&self, key: &K) {
        if let Some(times) = self.event_times.lock().get_mut(key) {
            times.pop_back();
        }
    }

    /// Removes the keys that have no event in the current window.
    pub fn purge_expired(&self, now: Timestamp) {
        self.event_times.lock().retain(|_, times| {
            self.remove_expired(times, now);
            !times.is_empty()
        });
    }

    fn remove_expired(&self, times: &mut VecDeque<Timestamp>, now: Timestamp) {
        // The absolute difference also removes events left in the future by a clock adjustment.
        while times
            .front()
            .is_some_and(|time| time.abs_diff(now) >= self.window)
        {
            times.pop_front();
        }
    }
}

#[cfg(test)]
mod tests {
    use std::time::Duration;

    use chrono::DateTime;

    use super::RateLimiter;
    use crate::error::ApiError;
    use crate::timestamp::Timestamp;

    fn build_time(seconds: u64) -> Timestamp {
        Timestamp::from(DateTime::UNIX_EPOCH) + Duration::from_secs(seconds)
    }

    fn build_limiter(limit: usize) -> RateLimiter<&'static str> {
        RateLimiter::new(limit, Duration::from_secs(60))
    }

    #[test]
    fn admits_exactly_the_limit_in_one_window() {
        let limiter = build_limiter(10);
        let admitted = (0..60).filter(|&second| limiter.acquire("a", build_time(second)).is_ok());
        assert_eq!(admitted.count(), 10);
    }

    #[test]
    fn reports_the_time_until_the_oldest_event_expires() {
        let limiter = build_limiter(1);
        limiter.acquire("a", build_time(0)).unwrap();

        let error = limiter.acquire("a", build_time(20)).unwrap_err();

        assert!(
            matches!(error, ApiError::RateLimited { retry_after } if retry_after.as_secs() == 40)
        );
    }

    #[test]
    fn counts_each_key_separately() {
        let limiter = build_limiter(1);
        limiter.acquire("a", build_time(0)).unwrap();
        assert!(limiter.acquire("b", build_time(0)).is_ok());
    }

    #[test]
    fn admits_an_event_after_the_clock_is_set_back() {
        let limiter = build_limiter(1);
        limiter.acquire("a", build_time(3600)).unwrap();
        assert!(limiter.acquire("a", build_time(0)).is_ok());
    }

    #[test]
    fn purge_keeps_only_keys_with_current_events() {
        let limiter = build_limiter(1);
        limiter.acquire("expired", build_time(0)).unwrap();
        limiter.acquire("current", build_time(30)).unwrap();

        limiter.purge_expired(build_time(60));

        assert_eq!(
            Vec::from_iter(limiter.event_times.lock().keys()),
            [&"current"]
        );
    }
}
