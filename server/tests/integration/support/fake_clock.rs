use std::time::Duration;

use hereabouts_server::clock::{Clock, SystemClock};
use hereabouts_server::timestamp::Timestamp;
use parking_lot::Mutex;

/// A clock that moves only when a test advances it.
pub struct FakeClock(Mutex<Timestamp>);

impl FakeClock {
    pub fn new() -> Self {
        Self(Mutex::new(SystemClock.now()))
    }

    pub fn now(&self) -> Timestamp {
        *self.0.lock()
    }

    pub fn advance(&self, duration: Duration) {
        let mut time = self.0.lock();
        *time = *time + duration;
    }
}

impl Clock for FakeClock {
    fn now(&self) -> Timestamp {
        Self::now(self)
    }
}
