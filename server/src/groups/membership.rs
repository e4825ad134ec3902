//! Who may join, leave and manage a group. These functions run inside a write transaction, so the
//! limits hold under concurrent requests.

use std::time::Duration;

use diesel::SqliteConnection;

use super::changes::{Change, ChangeSet};
use super::models::{MemberRemoval, Membership};
use super::queries;
use crate::error::{ApiError, ApiResult};
use crate::ids::{GroupId, UserId};
use crate::timestamp::Timestamp;
use crate::users;

const MAX_MEMBERS_PER_GROUP: usize = 50;
const MAX_GROUPS_PER_USER: usize = 20;
/// The app's `memberColors`.
const MEMBER_COLORS: [&str; 12] = [
    "#FFB84D", "#FF8FB8", "#7DB8FF", "#C9E265", "#FF8A6B", "#C4A3FF", "#FFE566", "#7FD67A",
    "#F29BF2", "#D9B38C", "#B8DCFF", "#FFCFC7",
];

#[derive(PartialEq)]
pub enum Role {
    Creator,
    Member,
}

pub fn find_role(
    connection: &mut SqliteConnection,
    group_id: GroupId,
    user_id: UserId,
) -> ApiResult<Option<Role>> {
    let creator_id = queries::find_creator_id(connection, group_id, user_id)?;
    Ok(creator_id.map(|creator_id| {
        if creator_id == user_id {
            Role::Creator
        } else {
            Role::Member
        }
    }))
}

/// Fails as not found, so that a non-member cannot tell whether the group exists.
pub fn require_member(
    connection: &mut SqliteConnection,
    group_id: GroupId,
    user_id: UserId,
) -> ApiResult<Role> {
    find_role(connection, group_id, user_id)?.ok_or(ApiError::NotFound("group"))
}

pub fn require_creator(
    connection: &mut SqliteConnection,
    group_id: GroupId,
    user_id: UserId,
) -> ApiResult<()> {
    match require_member(connection, group_id, user_id)? {
        Role::Creator => Ok(()),
        Role::Member => Err(ApiError::Forbidden("only the group's creator may do this")),
    }
}

pub fn add_member(
    connection: &mut SqliteConnection,
    group_id: GroupId,
    user_id: UserId,
    now: Timestamp,
) -> ApiResult<()> {
    if users::queries::require_user(connection, user_id)?
        .display_name
        .is_none()
    {
        return Err(ApiError::DisplayNameRequired);
    }
    let memberships = queries::list_memberships(connection, group_id)?;
    if memberships.len() >= MAX_MEMBERS_PER_GROUP {
        return Err(ApiError::GroupFull);
    }
    if queries::list_group_ids(connection, user_id)?.len() >= MAX_GROUPS_PER_USER {
        return Err(ApiError::GroupLimitReached);
    }

    // `joined_at` orders the members, so it must increase even within one millisecond.
    let joined_at = memberships.last().map_or(now, |latest| {
        now.max(latest.joined_at + Duration::from_millis(1))
    });
    let color = choose_color(&memberships).to_owned();
    let membership = Membership {
        group_id,
        user_id,
        color,
        arrivals_on: true,
        joined_at,
    };
    Ok(queries::insert_membership(connection, &membership)?)
}

/// Returns the first of the least used colours.
fn choose_color(memberships: &[Membership]) -> &'static str {
    MEMBER_COLORS
        .into_iter()
        .min_by_key(|color| {
            memberships
                .iter()
                .filter(|membership| membership.color == *color)
                .count()
        })
        .expect("MEMBER_COLORS is not empty")
}

/// Deletes a membership. An empty group is deleted, and a creator's group passes to its
/// longest-standing member. The caller records the group's update afterwards.
pub fn remove_member(
    connection: &mut SqliteConnection,
    changes: &mut ChangeSet,
    group_id: GroupId,
    user_id: UserId,
) -> ApiResult<()> {
    let role = find_role(connection, group_id, user_id)?.ok_or(ApiError::NotFound("member"))?;
    queries::delete_membership(connection, group_id, user_id)?;
    changes.record(Change::MemberRemoved(MemberRemoval { group_id, user_id }));

    match queries::list_memberships(connection, group_id)?.first() {
        None => queries::delete_group(connection, group_id)?,
        Some(oldest) if role == Role::Creator => {
            queries::update_creator(connection, group_id, oldest.user_id)?
        }
        Some(_) => {}
    }
    Ok(())
}
