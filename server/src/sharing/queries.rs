use std::collections::HashMap;

use diesel::{
    ExpressionMethods, OptionalExtension, QueryDsl, QueryResult, RunQueryDsl, SelectableHelper,
    SqliteConnection,
};

use super::models::{ShareSession, ShareState};
use crate::ids::{AuthSessionId, GroupId, ShareSessionId, UserId};
use crate::schema::share_sessions;
use crate::timestamp::Timestamp;

pub fn replace_session(
    connection: &mut SqliteConnection,
    session: &ShareSession,
    auth_session_id: AuthSessionId,
) -> QueryResult<()> {
    diesel::replace_into(share_sessions::table)
        .values((session, share_sessions::auth_session_id.eq(auth_session_id)))
        .execute(connection)?;
    Ok(())
}

pub fn find_active_session_id(
    connection: &mut SqliteConnection,
    group_id: GroupId,
    user_id: UserId,
) -> QueryResult<Option<ShareSessionId>> {
    share_sessions::table
        .find((group_id, user_id))
        .filter(share_sessions::state.eq(ShareState::Active))
        .select(share_sessions::id)
        .first(connection)
        .optional()
}

pub fn load_active_sessions(
    connection: &mut SqliteConnection,
) -> QueryResult<HashMap<(GroupId, UserId), ShareSession>> {
    let sessions = share_sessions::table
        .filter(share_sessions::state.eq(ShareState::Active))
        .select(ShareSession::as_select())
        .load(connection)?;
    Ok(sessions
        .into_iter()
        .map(|session| ((session.group_id, session.user_id), session))
        .collect())
}

pub fn stop_session(
    connection: &mut SqliteConnection,
    group_id: GroupId,
    user_id: UserId,
) -> QueryResult<()> {
    diesel::update(share_sessions::table.find((group_id, user_id)))
        .set(share_sessions::state.eq(ShareState::Stopped))
        .execute(connection)?;
    Ok(())
}

/// Returns the groups of the stopped sessions.
pub fn stop_sessions_of_device(
    connection: &mut SqliteConnection,
    auth_session_id: AuthSessionId,
) -> QueryResult<Vec<GroupId>> {
    diesel::update(share_sessions::table)
        .filter(share_sessions::auth_session_id.eq(auth_session_id))
        .filter(share_sessions::state.eq(ShareState::Active))
        .set(share_sessions::state.eq(ShareState::Stopped))
        .returning(share_sessions::group_id)
        .get_results(connection)
}

/// Returns the groups that have a session which is stored as active although it has ended.
pub fn list_groups_with_ended_sessions(
    connection: &mut SqliteConnection,
    now: Timestamp,
) -> QueryResult<Vec<GroupId>> {
    share_sessions::table
        .filter(share_sessions::state.eq(ShareState::Active))
        .filter(share_sessions::ends_at.le(now))
        .select(share_sessions::group_id)
        .distinct()
        .load(connection)
}

/// Returns the group of each session that it expired.
pub fn expire_sessions(
    connection: &mut SqliteConnection,
    group_ids: &[GroupId],
    now: Timestamp,
) -> QueryResult<Vec<GroupId>> {
    diesel::update(share_sessions::table)
        .filter(share_sessions::group_id.eq_any(group_ids))
        .filter(share_sessions::state.eq(ShareState::Active))
        .filter(share_sessions::ends_at.le(now))
        .set(share_sessions::state.eq(ShareState::Expired))
        .returning(share_sessions::group_id)
        .get_results(connection)
}
