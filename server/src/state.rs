//! The state that HTTP handlers, relay handlers and jobs share.

use std::sync::Arc;

use parking_lot::Mutex;

use crate::auth::hashing::CredentialHasher;
use crate::auth::tokens::TokenCodec;
use crate::clock::Clock;
use crate::config::Config;
use crate::db::Database;
use crate::limits::RateLimits;
use crate::push::{PushGateway, RelayPushGateway};
use crate::registry::Registry;
use crate::sharing::recent_arrivals::RecentArrivals;
use crate::sms::SmsGateway;

pub struct AppState {
    pub config: Config,
    pub clock: Arc<dyn Clock>,
    pub database: Database,
    pub registry: Arc<Mutex<Registry>>,
    pub rate_limits: RateLimits,
    pub recent_arrivals: RecentArrivals,
    pub hasher: CredentialHasher,
    pub token_codec: TokenCodec,
    pub sms_gateway: SmsGateway,
    pub push_gateway: Box<dyn PushGateway>,
}

impl AppState {
    pub fn new(config: Config, clock: Arc<dyn Clock>) -> anyhow::Result<Self> {
        let registry = Arc::default();
        Ok(Self {
            sms_gateway: SmsGateway::new(config.sms.clone())?,
            database: Database::open(&config.data_directory)?,
            rate_limits: RateLimits::new(&config),
            recent_arrivals: RecentArrivals::default(),
            hasher: CredentialHasher::new(&config.phone_hash_secret),
            token_codec: TokenCodec::new(&config.token_secret)?,
            push_gateway: Box::new(RelayPushGateway {
                registry: Arc::clone(&registry),
            }),
            registry,
            config,
            clock,
        })
    }
}
