//! Every rate limit of the server. The state is in memory only.

use std::time::Duration;

use ipnet::IpNet;

use crate::concurrency_limit::ConcurrencyLimiter;
use crate::config::Config;
use crate::ids::UserId;
use crate::rate_limit::RateLimiter;
use crate::timestamp::Timestamp;

pub struct RateLimits {
    /// Keyed by `CredentialHasher::derive_phone_key`.
    pub code_requests_by_phone: RateLimiter<String>,
    pub code_requests_by_network: RateLimiter<IpNet>,
    pub sms_messages: RateLimiter<()>,
    pub join_attempts: RateLimiter<UserId>,
    /// Relay events, and the positions and arrivals that are posted over HTTP. A phone that shares
    /// with 20 groups and answers every position request sends 60 in 10 s.
    pub live_events: RateLimiter<UserId>,
    /// All writes share one queue, which a single user must not be able to fill.
    pub requests_in_progress: ConcurrencyLimiter<UserId>,
}

impl RateLimits {
    pub fn new(config: &Config) -> Self {
        let hour = Duration::from_hours(1);
        Self {
            code_requests_by_phone: RateLimiter::new(5, hour),
            code_requests_by_network: RateLimiter::new(
                config.max_code_requests_per_ip_per_hour,
                hour,
            ),
            sms_messages: RateLimiter::new(config.max_sms_per_day, Duration::from_hours(24)),
            join_attempts: RateLimiter::new(10, hour),
            live_events: RateLimiter::new(200, Duration::from_secs(10)),
            requests_in_progress: ConcurrencyLimiter::new(100),
        }
    }

    pub fn purge_expired(&self, now: Timestamp) {
        self.code_requests_by_phone.purge_expired(now);
        self.code_requests_by_network.purge_expired(now);
        self.sms_messages.purge_expired(now);
        self.join_attempts.purge_expired(now);
        self.live_events.purge_expired(now);
        self.requests_in_progress.purge_idle_keys();
    }
}
