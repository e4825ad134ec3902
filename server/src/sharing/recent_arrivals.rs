//! Suppresses repeated arrival notifications. The state is in memory only.

use std::collections::HashMap;
use std::time::Duration;

use parking_lot::Mutex;

use super::models::Arrival;
use crate::ids::UserId;
use crate::timestamp::Timestamp;

const REPEAT_INTERVAL: Duration = Duration::from_mins(15);

/// The time until which each recipient is not notified again.
type Suppressions = HashMap<UserId, Timestamp>;

/// The key has no group, so a recipient who is in two of the sender's groups is notified once.
#[derive(Default)]
pub struct RecentArrivals(Mutex<HashMap<(UserId, Arrival), Suppressions>>);

impl RecentArrivals {
    /// Records an arrival, and returns the candidates who were not notified of it recently.
    pub fn select_recipients(
        &self,
        sender_id: UserId,
        arrival: Arrival,
        candidate_ids: impl Iterator<Item = UserId>,
        now: Timestamp,
    ) -> Vec<UserId> {
        let mut arrivals = self.0.lock();
        let suppressions = arrivals.entry((sender_id, arrival)).or_default();
        remove_expired(suppressions, now);
        let recipient_ids: Vec<UserId> = candidate_ids
            .filter(|user_id| !suppressions.contains_key(user_id))
            .collect();
        suppressions.extend(
            recipient_ids
                .iter()
                .map(|user_id| (*user_id, now + REPEAT_INTERVAL)),
        );
        recipient_ids
    }

    pub fn purge_expired(&self, now: Timestamp) {
        self.0.lock().retain(|_, suppressions| {
            remove_expired(suppressions, now);
            !suppressions.is_empty()
        });
    }
}

fn remove_expired(suppressions: &mut Suppressions, now: Timestamp) {
    suppressions.retain(|_, expires_at| now < *expires_at);
}
