//! Loads groups with everything that belongs to them, in three queries for any number of groups.

use std::collections::HashMap;

use diesel::{
    BoolExpressionMethods, ExpressionMethods, JoinOnDsl, NullableExpressionMethods, QueryDsl,
    QueryResult, Queryable, RunQueryDsl, Selectable, SelectableHelper, SqliteConnection,
};

use super::models::{Group, GroupSnapshot, Member, Membership};
use crate::catalog;
use crate::error::{ApiError, ApiResult};
use crate::ids::{GroupId, UserId};
use crate::meeting_points::models::MeetingPoint;
use crate::schema::{
    group_maps, groups, meeting_points, memberships, share_sessions, users, value_slots,
};
use crate::sharing::models::ShareSession;
use crate::state::AppState;
use crate::timestamp::Timestamp;

#[derive(Queryable, Selectable)]
#[diesel(table_name = groups)]
struct GroupRow {
    id: GroupId,
    name: String,
    creator_id: UserId,
    invite_code: String,
    revision: i64,
    created_at: Timestamp,
    #[diesel(select_expression = group_maps::map_id.nullable())]
    map_id: Option<String>,
    #[diesel(embed)]
    meeting_point: Option<MeetingPoint>,
}

/// Holds the parts of a snapshot's input that are not in the database.
pub struct SnapshotLoader {
    public_url: String,
    now: Timestamp,
}

impl SnapshotLoader {
    pub fn new(state: &AppState) -> Self {
        Self {
            public_url: state.config.public_url.clone(),
            now: state.clock.now(),
        }
    }

    /// Fails as not found if `user_id` is not a member.
    pub fn load_member_view(
        &self,
        connection: &mut SqliteConnection,
        group_id: GroupId,
        user_id: UserId,
    ) -> ApiResult<Group> {
        let snapshot = self.load_snapshots(connection, &[group_id])?.pop();
        snapshot
            .ok_or(ApiError::NotFound("group"))?
            .into_member_view(user_id)
    }

    /// Returns the groups that exist, oldest first.
    pub fn load_snapshots(
        &self,
        connection: &mut SqliteConnection,
        group_ids: &[GroupId],
    ) -> QueryResult<Vec<GroupSnapshot>> {
        let rows: Vec<GroupRow> = groups::table
            .left_join(group_maps::table)
            .left_join(meeting_points::table)
            .filter(groups::id.eq_any(group_ids))
            .order(groups::created_at)
            .select(GroupRow::as_select())
            .load(connection)?;
        let mut members_by_group = self.load_members(connection, group_ids)?;
        let map_ids: Vec<&str> = rows
            .iter()
            .filter_map(|row| row.map_id.as_deref())
            .collect();
        let maps = catalog::queries::find_summaries(connection, &map_ids)?;

        let snapshots = rows.into_iter().map(|row| GroupSnapshot {
            id: row.id,
            name: row.name,
            creator_id: row.creator_id,
            invite_url: format!("{}/join/{}", self.public_url, row.invite_code),
            invite_code: row.invite_code,
            created_at: row.created_at,
            revision: row.revision,
            members: members_by_group.remove(&row.id).unwrap_or_default(),
            map: maps
                .iter()
                .find(|map| Some(&map.id) == row.map_id.as_ref())
                .cloned(),
            meeting_point: row.meeting_point,
        });
        Ok(snapshots.collect())
    }

    pub fn load_members(
        &self,
        connection: &mut SqliteConnection,
        group_ids: &[GroupId],
    ) -> QueryResult<HashMap<GroupId, Vec<Member>>> {
        let is_session_of_membership = share_sessions::group_id
            .eq(memberships::group_id)
            .and(share_sessions::user_id.eq(memberships::user_id));
        // A user cannot join a group without a display name.
        let is_display_name = users::display_name_slot_id.eq(value_slots::id.nullable());
        let rows: Vec<(Membership, String, Option<ShareSession>)> = memberships::table
            .inner_join(users::table)
            .inner_join(value_slots::table.on(is_display_name))
            .left_join(share_sessions::table.on(is_session_of_membership))
            .filter(memberships::group_id.eq_any(group_ids))
            .order(memberships::joined_at)
            .select((
                Membership::as_select(),
                value_slots::value,
                Option::<ShareSession>::as_select(),
            ))
            .load(connection)?;

        let mut members_by_group: HashMap<GroupId, Vec<Member>> = HashMap::new();
        for (membership, display_name, share_session) in rows {
            members_by_group
                .entry(membership.group_id)
                .or_default()
                .push(Member {
                    user_id: membership.user_id,
                    display_name,
                    color: membership.color,
                    joined_at: membership.joined_at,
                    share_session: share_session.map(|session| session.with_state_at(self.now)),
                    arrivals_on: membership.arrivals_on,
                });
        }
        Ok(members_by_group)
    }
}
