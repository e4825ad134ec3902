//! Scheduled clean-up. Requests check expiry themselves, so a late job never extends access.

use std::sync::Arc;

use tokio_cron_scheduler::{Job, JobScheduler, JobSchedulerError};

use crate::error::ApiResult;
use crate::state::AppState;
use crate::{auth, sharing};

const EVERY_SECOND: &str = "* * * * * *";
const EVERY_MINUTE: &str = "0 * * * * *";

/// Needs a multi-thread runtime: `JobScheduler::add` never returns on a current-thread runtime.
pub async fn start_scheduler(state: &Arc<AppState>) -> Result<JobScheduler, JobSchedulerError> {
    let scheduler = JobScheduler::new().await?;
    for job in [
        build_job("expiry", EVERY_SECOND, state, expire_share_sessions)?,
        build_job("purge", EVERY_MINUTE, state, purge_expired_data)?,
    ] {
        scheduler.add(job).await?;
    }
    scheduler.start().await?;
    Ok(scheduler)
}

async fn expire_share_sessions(state: Arc<AppState>) -> ApiResult<()> {
    sharing::sessions::expire_sessions(&state).await
}

/// Removes expired rate-limit state, arrivals, sign-in codes and auth sessions.
pub async fn purge_expired_data(state: Arc<AppState>) -> ApiResult<()> {
    state.rate_limits.purge_expired(state.clock.now());
    state.recent_arrivals.purge_expired(state.clock.now());
    auth::sign_in::purge_expired_codes(&state).await?;
    auth::sessions::purge_expired_sessions(&state).await?;
    state.database.truncate_write_ahead_log().await;
    Ok(())
}

fn build_job<F: Future<Output = ApiResult<()>> + Send + 'static>(
    name: &'static str,
    schedule: &str,
    state: &Arc<AppState>,
    run: fn(Arc<AppState>) -> F,
) -> Result<Job, JobSchedulerError> {
    let state = Arc::clone(state);
    Job::new_async(schedule, move |_, _| {
        let execution = run(Arc::clone(&state));
        Box::pin(async move {
            if let Err(error) = execution.await {
                tracing::error_span!("job", name).in_scope(|| error.log_server_failure());
            }
        })
    })
}
