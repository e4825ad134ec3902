//! Auth sessions. One sign-in creates one session, which all its refreshed tokens share.

use super::tokens::TOKEN_LIFETIME;
use super::{Caller, queries};
use crate::error::ApiResult;
use crate::groups::changes::{Change, commit_changes};
use crate::state::AppState;
use crate::{sharing, users};

pub async fn authenticate_token(state: &AppState, token: &str) -> ApiResult<Caller> {
    let caller = state.token_codec.decode_token(token, state.clock.now())?;
    require_session(state, caller).await?;
    Ok(caller)
}

/// Fails if the caller's session was revoked.
pub async fn require_session(state: &AppState, caller: Caller) -> ApiResult<()> {
    state
        .database
        .read(move |connection| queries::require_session(connection, caller))
        .await
}

/// Issues a further token. Earlier tokens stay valid, because the reply may never arrive.
pub async fn extend_session(state: &AppState, caller: Caller) -> ApiResult<String> {
    let now = state.clock.now();
    let expires_at = now + TOKEN_LIFETIME;
    state
        .database
        .write(move |connection| {
            Ok(queries::extend_session(
                connection,
                caller.auth_session_id,
                expires_at,
            )?)
        })
        .await?;
    state.token_codec.encode_token(caller, now)
}

/// Revokes the session's tokens, stops the shares that it started and closes its sockets.
pub async fn revoke_session(state: &AppState, caller: Caller) -> ApiResult<()> {
    let Caller {
        user_id,
        auth_session_id,
    } = caller;
    commit_changes(state, move |connection, changes| {
        queries::delete_session(connection, auth_session_id)?;
        users::queries::update_push_token(connection, user_id, None)?;
        changes.record(Change::SignedOut {
            user_id,
            auth_session_id,
        });
        let group_ids = sharing::queries::stop_sessions_of_device(connection, auth_session_id)?;
        changes.record_updates(connection, &group_ids)
    })
    .await
}

pub async fn purge_expired_sessions(state: &AppState) -> ApiResult<()> {
    let now = state.clock.now();
    let expired_sessions = state
        .database
        .read(move |connection| Ok(queries::list_expired_sessions(connection, now)?))
        .await?;
    for session in expired_sessions {
        revoke_session(state, session).await?;
    }
    Ok(())
}
