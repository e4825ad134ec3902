//! Log output. No log statement may include a position, phone number, name, code or token.

use std::io::{IsTerminal, stderr};

use tracing::level_filters::LevelFilter;
use tracing_subscriber::filter::Targets;
use tracing_subscriber::layer::SubscriberExt;
use tracing_subscriber::util::SubscriberInitExt;

/// socketioxide at debug and tungstenite at trace log whole packets, with coordinates and tokens.
const MAX_DEPENDENCY_LEVEL: LevelFilter = LevelFilter::WARN;
/// These log an error for each bad packet or request, so any client could flood the log.
const SILENCED_TARGETS: [&str; 3] = ["actix_http", "engineioxide", "socketioxide"];

pub fn initialize_logging(level: LevelFilter) {
    let filter = Targets::new()
        .with_target(env!("CARGO_CRATE_NAME"), level)
        .with_targets(SILENCED_TARGETS.map(|target| (target, LevelFilter::OFF)))
        .with_default(level.min(MAX_DEPENDENCY_LEVEL));
    let output = tracing_subscriber::fmt::layer()
        .with_writer(stderr)
        .with_ansi(stderr().is_terminal());
    tracing_subscriber::registry()
        .with(output)
        .with(filter)
        .init();
}
