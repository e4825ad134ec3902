use diesel::dsl::exists;
use diesel::{
    ExpressionMethods, OptionalExtension, QueryDsl, QueryResult, RunQueryDsl, SqliteConnection,
};

use super::Caller;
use crate::error::{ApiError, ApiResult};
use crate::ids::AuthSessionId;
use crate::schema::{auth_sessions, settings, sign_in_codes};
use crate::timestamp::Timestamp;

/// Returns the stored value of a setting, after storing `initial_value` if there is none.
pub fn find_or_insert_setting(
    connection: &mut SqliteConnection,
    name: &str,
    initial_value: &str,
) -> QueryResult<String> {
    diesel::insert_or_ignore_into(settings::table)
        .values((settings::name.eq(name), settings::value.eq(initial_value)))
        .execute(connection)?;
    settings::table
        .find(name)
        .select(settings::value)
        .first(connection)
}

pub fn replace_code(
    connection: &mut SqliteConnection,
    phone_key: &str,
    code_hash: &str,
    expires_at: Timestamp,
) -> QueryResult<()> {
    diesel::replace_into(sign_in_codes::table)
        .values((
            sign_in_codes::phone_key.eq(phone_key),
            sign_in_codes::code_hash.eq(code_hash),
            sign_in_codes::expires_at.eq(expires_at),
        ))
        .execute(connection)?;
    Ok(())
}

/// Counts one attempt and returns the code's hash, unless it is expired or has no attempt left.
pub fn record_code_attempt(
    connection: &mut SqliteConnection,
    phone_key: &str,
    max_attempt_count: i32,
    now: Timestamp,
) -> QueryResult<Option<String>> {
    diesel::update(sign_in_codes::table.find(phone_key))
        .filter(sign_in_codes::attempt_count.lt(max_attempt_count))
        .filter(sign_in_codes::expires_at.gt(now))
        .set(sign_in_codes::attempt_count.eq(sign_in_codes::attempt_count + 1))
        .returning(sign_in_codes::code_hash)
        .get_result(connection)
        .optional()
}

/// Returns whether the code still existed.
pub fn delete_code(
    connection: &mut SqliteConnection,
    phone_key: &str,
    code_hash: &str,
) -> QueryResult<bool> {
    let row_count = diesel::delete(sign_in_codes::table.find(phone_key))
        .filter(sign_in_codes::code_hash.eq(code_hash))
        .execute(connection)?;
    Ok(row_count > 0)
}

pub fn delete_expired_codes(connection: &mut SqliteConnection, now: Timestamp) -> QueryResult<()> {
    diesel::delete(sign_in_codes::table)
        .filter(sign_in_codes::expires_at.le(now))
        .execute(connection)?;
    Ok(())
}

pub fn insert_session(
    connection: &mut SqliteConnection,
    caller: Caller,
    expires_at: Timestamp,
) -> QueryResult<()> {
    diesel::insert_into(auth_sessions::table)
        .values((
            auth_sessions::id.eq(caller.auth_session_id),
            auth_sessions::user_id.eq(caller.user_id),
            auth_sessions::expires_at.eq(expires_at),
        ))
        .execute(connection)?;
    Ok(())
}

/// Fails as unauthorized if the caller's session was revoked.
pub fn require_session(connection: &mut SqliteConnection, caller: Caller) -> ApiResult<()> {
    let session = auth_sessions::table
        .find(caller.auth_session_id)
        .filter(auth_sessions::user_id.eq(caller.user_id));
    let has_session: bool = diesel::select(exists(session)).get_result(connection)?;
    has_session.then_some(()).ok_or(ApiError::Unauthorized)
}

pub fn extend_session(
    connection: &mut SqliteConnection,
    session_id: AuthSessionId,
    expires_at: Timestamp,
) -> QueryResult<()> {
    diesel::update(auth_sessions::table.find(session_id))
        .set(auth_sessions::expires_at.eq(expires_at))
        .execute(connection)?;
    Ok(())
}

pub fn delete_session(
    connection: &mut SqliteConnection,
    session_id: AuthSessionId,
) -> QueryResult<()> {
    diesel::delete(auth_sessions::table.find(session_id)).execute(connection)?;
    Ok(())
}

pub fn list_expired_sessions(
    connection: &mut SqliteConnection,
    now: Timestamp,
) -> QueryResult<Vec<Caller>> {
    auth_sessions::table
        .filter(auth_sessions::expires_at.le(now))
        .select((auth_sessions::user_id, auth_sessions::id))
        .load(connection)
}
