use diesel::{
    ExpressionMethods, JoinOnDsl, NullableExpressionMethods, OptionalExtension, QueryDsl,
    Queryable, RunQueryDsl, Selectable, SelectableHelper, SqliteConnection,
};

use super::models::{DisplayName, PushToken, User};
use super::slots::{self, SlotId};
use crate::error::{ApiError, ApiResult};
use crate::ids::UserId;
use crate::schema::{users, value_slots};
use crate::timestamp::Timestamp;

/// An index can keep a stale copy of its keys, so it holds too few digits to identify a number.
const PHONE_HASH_PREFIX_LENGTH: usize = 3;

#[derive(Queryable, Selectable)]
#[diesel(table_name = users)]
struct UserSlots {
    phone_hash_slot_id: SlotId,
    display_name_slot_id: Option<SlotId>,
    push_token_slot_id: Option<SlotId>,
}

/// Fails as unauthorized if the account was deleted after the request was authenticated.
pub fn require_user(connection: &mut SqliteConnection, user_id: UserId) -> ApiResult<User> {
    let is_display_name = users::display_name_slot_id.eq(value_slots::id.nullable());
    let user = users::table
        .find(user_id)
        .left_join(value_slots::table.on(is_display_name))
        .select((users::id, value_slots::value.nullable(), users::created_at))
        .first(connection)
        .optional()?;
    user.ok_or(ApiError::Unauthorized)
}

/// No constraint makes `phone_hash` unique, so this must run in a write transaction.
pub fn find_or_insert_user(
    connection: &mut SqliteConnection,
    phone_hash: &str,
    now: Timestamp,
) -> ApiResult<User> {
    let prefix: String = phone_hash.chars().take(PHONE_HASH_PREFIX_LENGTH).collect();
    let existing_user_id = users::table
        .inner_join(value_slots::table.on(value_slots::id.eq(users::phone_hash_slot_id)))
        .filter(users::phone_hash_prefix.eq(&prefix))
        .filter(value_slots::value.eq(phone_hash))
        .select(users::id)
        .first(connection)
        .optional()?;
    if let Some(user_id) = existing_user_id {
        return require_user(connection, user_id);
    }

    let user_id = UserId::generate();
    diesel::insert_into(users::table)
        .values((
            users::id.eq(user_id),
            users::phone_hash_prefix.eq(prefix),
            users::phone_hash_slot_id.eq(slots::store_value(connection, phone_hash)?),
            users::created_at.eq(now),
        ))
        .execute(connection)?;
    require_user(connection, user_id)
}

pub fn update_display_name(
    connection: &mut SqliteConnection,
    user_id: UserId,
    display_name: &DisplayName,
) -> ApiResult<()> {
    let slot_id = require_slots(connection, user_id)?.display_name_slot_id;
    let slot_id = slots::replace_value(connection, slot_id, Some(display_name.as_str()))?;
    diesel::update(users::table.find(user_id))
        .set(users::display_name_slot_id.eq(slot_id))
        .execute(connection)?;
    Ok(())
}

pub fn update_push_token(
    connection: &mut SqliteConnection,
    user_id: UserId,
    push_token: Option<&PushToken>,
) -> ApiResult<()> {
    let slot_id = require_slots(connection, user_id)?.push_token_slot_id;
    let slot_id = slots::replace_value(connection, slot_id, push_token.map(PushToken::as_str))?;
    diesel::update(users::table.find(user_id))
        .set(users::push_token_slot_id.eq(slot_id))
        .execute(connection)?;
    Ok(())
}

/// Also deletes the user's auth sessions, and sets `set_by` to null on meeting points and maps.
pub fn delete_user(connection: &mut SqliteConnection, user_id: UserId) -> ApiResult<()> {
    let user_slots = require_slots(connection, user_id)?;
    diesel::delete(users::table.find(user_id)).execute(connection)?;
    let slot_ids = [
        Some(user_slots.phone_hash_slot_id),
        user_slots.display_name_slot_id,
        user_slots.push_token_slot_id,
    ];
    for slot_id in slot_ids.into_iter().flatten() {
        slots::erase_value(connection, slot_id)?;
    }
    Ok(())
}

fn require_slots(connection: &mut SqliteConnection, user_id: UserId) -> ApiResult<UserSlots> {
    let user_slots = users::table
        .find(user_id)
        .select(UserSlots::as_select())
        .first(connection)
        .optional()?;
    user_slots.ok_or(ApiError::Unauthorized)
}
