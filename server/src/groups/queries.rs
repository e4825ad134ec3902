use diesel::{
    ExpressionMethods, OptionalExtension, QueryDsl, QueryResult, RunQueryDsl, SelectableHelper,
    SqliteConnection,
};

use super::invite_code::InviteCode;
use super::models::{GroupName, Membership};
use crate::ids::{GroupId, UserId};
use crate::schema::{group_maps, groups, memberships};
use crate::timestamp::Timestamp;

pub fn insert_group(
    connection: &mut SqliteConnection,
    name: &GroupName,
    creator_id: UserId,
    now: Timestamp,
) -> QueryResult<GroupId> {
    let group_id = GroupId::generate();
    let invite_code = generate_unused_invite_code(connection)?;
    diesel::insert_into(groups::table)
        .values((
            groups::id.eq(group_id),
            groups::name.eq(name.as_str()),
            groups::creator_id.eq(creator_id),
            groups::invite_code.eq(invite_code.as_str()),
            groups::created_at.eq(now),
        ))
        .execute(connection)?;
    Ok(group_id)
}

pub fn find_group_id_by_invite(
    connection: &mut SqliteConnection,
    invite_code: &InviteCode,
) -> QueryResult<Option<GroupId>> {
    groups::table
        .filter(groups::invite_code.eq(invite_code.as_str()))
        .select(groups::id)
        .first(connection)
        .optional()
}

/// Returns the group's creator, or `None` if `member_id` is not a member of the group.
pub fn find_creator_id(
    connection: &mut SqliteConnection,
    group_id: GroupId,
    member_id: UserId,
) -> QueryResult<Option<UserId>> {
    memberships::table
        .find((group_id, member_id))
        .inner_join(groups::table)
        .select(groups::creator_id)
        .first(connection)
        .optional()
}

pub fn update_name(
    connection: &mut SqliteConnection,
    group_id: GroupId,
    name: &GroupName,
) -> QueryResult<()> {
    diesel::update(groups::table.find(group_id))
        .set(groups::name.eq(name.as_str()))
        .execute(connection)?;
    Ok(())
}

pub fn update_creator(
    connection: &mut SqliteConnection,
    group_id: GroupId,
    creator_id: UserId,
) -> QueryResult<()> {
    diesel::update(groups::table.find(group_id))
        .set(groups::creator_id.eq(creator_id))
        .execute(connection)?;
    Ok(())
}

pub fn regenerate_invite_code(
    connection: &mut SqliteConnection,
    group_id: GroupId,
) -> QueryResult<()> {
    let invite_code = generate_unused_invite_code(connection)?;
    diesel::update(groups::table.find(group_id))
        .set(groups::invite_code.eq(invite_code.as_str()))
        .execute(connection)?;
    Ok(())
}

fn generate_unused_invite_code(connection: &mut SqliteConnection) -> QueryResult<InviteCode> {
    loop {
        let invite_code = InviteCode::generate();
        if find_group_id_by_invite(connection, &invite_code)?.is_none() {
            return Ok(invite_code);
        }
    }
}

/// Returns the new revision.
pub fn increment_revision(
    connection: &mut SqliteConnection,
    group_id: GroupId,
) -> QueryResult<i64> {
    increment_revisions(connection, &[group_id])?;
    groups::table
        .find(group_id)
        .select(groups::revision)
        .first(connection)
}

pub fn increment_revisions(
    connection: &mut SqliteConnection,
    group_ids: &[GroupId],
) -> QueryResult<()> {
    diesel::update(groups::table)
        .filter(groups::id.eq_any(group_ids))
        .set(groups::revision.eq(groups::revision + 1))
        .execute(connection)?;
    Ok(())
}

/// Also deletes the group's map choice and meeting point.
pub fn delete_group(connection: &mut SqliteConnection, group_id: GroupId) -> QueryResult<()> {
    diesel::delete(groups::table.find(group_id)).execute(connection)?;
    Ok(())
}

pub fn list_group_ids(
    connection: &mut SqliteConnection,
    user_id: UserId,
) -> QueryResult<Vec<GroupId>> {
    memberships::table
        .filter(memberships::user_id.eq(user_id))
        .select(memberships::group_id)
        .load(connection)
}

pub fn list_all_membership_ids(
    connection: &mut SqliteConnection,
) -> QueryResult<Vec<(GroupId, UserId)>> {
    memberships::table
        .select((memberships::group_id, memberships::user_id))
        .load(connection)
}

/// Returns the group's memberships, oldest first.
pub fn list_memberships(
    connection: &mut SqliteConnection,
    group_id: GroupId,
) -> QueryResult<Vec<Membership>> {
    memberships::table
        .filter(memberships::group_id.eq(group_id))
        .order(memberships::joined_at)
        .select(Membership::as_select())
        .load(connection)
}

pub fn insert_membership(
    connection: &mut SqliteConnection,
    membership: &Membership,
) -> QueryResult<()> {
    diesel::insert_into(memberships::table)
        .values(membership)
        .execute(connection)?;
    Ok(())
}

pub fn update_arrivals_on(
    connection: &mut SqliteConnection,
    group_id: GroupId,
    user_id: UserId,
    arrivals_on: bool,
) -> QueryResult<()> {
    diesel::update(memberships::table.find((group_id, user_id)))
        .set(memberships::arrivals_on.eq(arrivals_on))
        .execute(connection)?;
    Ok(())
}

/// Also deletes the member's share session.
pub fn delete_membership(
    connection: &mut SqliteConnection,
    group_id: GroupId,
    user_id: UserId,
) -> QueryResult<()> {
    diesel::delete(memberships::table.find((group_id, user_id))).execute(connection)?;
    Ok(())
}

pub fn replace_map(
    connection: &mut SqliteConnection,
    group_id: GroupId,
    map_id: &str,
    set_by: UserId,
    now: Timestamp,
) -> QueryResult<()> {
    diesel::replace_into(group_maps::table)
        .values((
            group_maps::group_id.eq(group_id),
            group_maps::map_id.eq(map_id),
            group_maps::set_by.eq(set_by),
            group_maps::set_at.eq(now),
        ))
        .execute(connection)?;
    Ok(())
}
