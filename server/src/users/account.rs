//! Changes to an account, and their effects on its groups.

use super::models::{User, UserUpdateRequest};
use super::queries;
use crate::error::ApiResult;
use crate::groups;
use crate::groups::changes::{Change, commit_changes};
use crate::ids::UserId;
use crate::state::AppState;

pub async fn update_account(
    state: &AppState,
    user_id: UserId,
    update: UserUpdateRequest,
) -> ApiResult<User> {
    commit_changes(state, move |connection, changes| {
        if let Some(push_token) = update.push_token {
            queries::update_push_token(connection, user_id, push_token.as_ref())?;
        }
        if let Some(display_name) = update.display_name {
            queries::update_display_name(connection, user_id, &display_name)?;
            let group_ids = groups::queries::list_group_ids(connection, user_id)?;
            changes.record_updates(connection, &group_ids)?;
        }
        queries::require_user(connection, user_id)
    })
    .await
}

/// Leaves every group, deletes the user, closes their sockets and erases their data from disk.
pub async fn delete_account(state: &AppState, user_id: UserId) -> ApiResult<()> {
    commit_changes(state, move |connection, changes| {
        let group_ids = groups::queries::list_group_ids(connection, user_id)?;
        for &group_id in &group_ids {
            groups::membership::remove_member(connection, changes, group_id, user_id)?;
        }
        queries::delete_user(connection, user_id)?;
        changes.record(Change::UserDeleted(user_id));
        changes.record_updates(connection, &group_ids)
    })
    .await?;
    state.database.truncate_write_ahead_log().await;
    Ok(())
}
