use diesel::{
    ExpressionMethods, OptionalExtension, QueryDsl, QueryResult, RunQueryDsl, SelectableHelper,
    SqliteConnection,
};

use super::models::{DisplayName, PushToken, User};
use crate::error::{ApiError, ApiResult};
use crate::ids::UserId;
use crate::schema::users;
use crate::timestamp::Timestamp;

/// Fails as unauthorized if the account was deleted after the request was authenticated.
pub fn require_user(connection: &mut SqliteConnection, user_id: UserId) -> ApiResult<User> {
    let user = users::table
        .find(user_id)
        .select(User::as_select())
        .first(connection)
        .optional()?;
    user.ok_or(ApiError::Unauthorized)
}

pub fn find_or_insert_user(
    connection: &mut SqliteConnection,
    phone_hash: &str,
    now: Timestamp,
) -> QueryResult<User> {
    diesel::insert_into(users::table)
        .values((
            users::id.eq(UserId::generate()),
            users::phone_hash.eq(phone_hash),
            users::created_at.eq(now),
        ))
        .on_conflict(users::phone_hash)
        .do_nothing()
        .execute(connection)?;
    users::table
        .filter(users::phone_hash.eq(phone_hash))
        .select(User::as_select())
        .first(connection)
}

pub fn update_display_name(
    connection: &mut SqliteConnection,
    user_id: UserId,
    display_name: &DisplayName,
) -> QueryResult<()> {
    diesel::update(users::table.find(user_id))
        .set(users::display_name.eq(display_name.as_str()))
        .execute(connection)?;
    Ok(())
}

pub fn update_push_token(
    connection: &mut SqliteConnection,
    user_id: UserId,
    push_token: Option<&PushToken>,
) -> QueryResult<()> {
    diesel::update(users::table.find(user_id))
        .set(users::push_token.eq(push_token.map(PushToken::as_str)))
        .execute(connection)?;
    Ok(())
}

/// Also deletes the user's auth sessions, and sets `set_by` to null on meeting points and maps.
pub fn delete_user(connection: &mut SqliteConnection, user_id: UserId) -> QueryResult<()> {
    diesel::delete(users::table.find(user_id)).execute(connection)?;
    // `secure_delete` overwrites the row, but not the stale copy that SQLite occasionally leaves in
    // a page's unused space when it moves a row. `REINDEX` rewrites every page of this table,
    // because a `WITHOUT ROWID` table is its primary key's index.
    diesel::sql_query("REINDEX users").execute(connection)?;
    Ok(())
}
