//! The life cycle of a share session: it starts, and is then replaced, stopped or expired.

use super::models::{ShareSession, ShareState};
use super::queries;
use crate::auth::{self, Caller};
use crate::error::{ApiResult, ensure_valid};
use crate::groups::changes::commit_changes;
use crate::groups::membership::require_member;
use crate::ids::{GroupId, ShareSessionId, UserId};
use crate::state::AppState;
use crate::timestamp::Timestamp;

/// Every "until end of day" share ends at once. Batches let requests write in between.
const EXPIRY_BATCH_GROUP_COUNT: usize = 20;

/// Starts a session, which replaces the caller's previous session in this group.
pub async fn start_session(
    state: &AppState,
    caller: Caller,
    group_id: GroupId,
    ends_at: Option<Timestamp>,
) -> ApiResult<ShareSession> {
    let now = state.clock.now();
    commit_changes(state, move |connection, changes| {
        // A sign-out since the authentication of this request would not have stopped this session.
        auth::queries::require_session(connection, caller)?;
        require_member(connection, group_id, caller.user_id)?;
        ensure_valid(
            ends_at.is_none_or(|ends_at| ends_at > now),
            "endsAt must be in the future",
        )?;
        let session = ShareSession {
            id: ShareSessionId::generate(),
            group_id,
            user_id: caller.user_id,
            started_at: now,
            ends_at,
            state: ShareState::Active,
        };
        queries::replace_session(connection, &session, caller.auth_session_id)?;
        changes.record_updates(connection, &[group_id])?;
        Ok(session)
    })
    .await
}

/// Stops the user's active session, unless `session_id` names another one. It is idempotent.
pub async fn stop_session(
    state: &AppState,
    user_id: UserId,
    group_id: GroupId,
    session_id: Option<ShareSessionId>,
) -> ApiResult<()> {
    commit_changes(state, move |connection, changes| {
        require_member(connection, group_id, user_id)?;
        if let Some(active_id) = queries::find_active_session_id(connection, group_id, user_id)?
            && session_id.is_none_or(|session_id| session_id == active_id)
        {
            queries::stop_session(connection, group_id, user_id)?;
            changes.record_updates(connection, &[group_id])?;
        }
        Ok(())
    })
    .await
}

/// Stores the expiry of the sessions that have ended, and notifies their groups.
pub async fn expire_sessions(state: &AppState) -> ApiResult<()> {
    let now = state.clock.now();
    let group_ids = state
        .database
        .read(move |connection| Ok(queries::list_groups_with_ended_sessions(connection, now)?))
        .await?;
    for batch in group_ids.chunks(EXPIRY_BATCH_GROUP_COUNT).map(Vec::from) {
        commit_changes(state, move |connection, changes| {
            let changed_group_ids = queries::expire_sessions(connection, &batch, now)?;
            changes.record_updates(connection, &changed_group_ids)
        })
        .await?;
    }
    Ok(())
}
