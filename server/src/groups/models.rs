use diesel::{Insertable, Queryable, Selectable};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};

use crate::broadcast::ServerEvent;
use crate::catalog::models::MapSummary;
use crate::error::{ApiError, ApiResult};
use crate::ids::{GroupId, UserId};
use crate::meeting_points::models::MeetingPoint;
use crate::schema::memberships;
use crate::sharing::models::ShareSession;
use crate::text::{NameError, parse_name};
use crate::timestamp::Timestamp;

/// A group as one of its members sees it.
#[derive(Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Group {
    pub id: GroupId,
    /// The caller's own setting.
    pub arrivals_on: bool,
    #[serde(flatten)]
    pub snapshot: GroupSnapshot,
}

/// The state of a group that is the same for all its members.
#[derive(Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct GroupSnapshot {
    #[serde(skip)]
    pub id: GroupId,
    pub name: String,
    pub creator_id: UserId,
    pub invite_code: String,
    pub invite_url: String,
    pub created_at: Timestamp,
    /// Increases with every change. A client ignores a copy with a lower revision than its own.
    pub revision: i64,
    /// In the order in which they joined.
    pub members: Vec<Member>,
    /// Null if no map was chosen, or if the chosen map was removed from the catalog.
    #[schema(required)]
    pub map: Option<MapSummary>,
    #[schema(required)]
    pub meeting_point: Option<MeetingPoint>,
}

impl GroupSnapshot {
    /// Fails as not found if `user_id` is not a member.
    pub fn into_member_view(self, user_id: UserId) -> ApiResult<Group> {
        let member = self
            .members
            .iter()
            .find(|member| member.user_id == user_id)
            .ok_or(ApiError::NotFound("group"))?;
        Ok(Group {
            id: self.id,
            arrivals_on: member.arrivals_on,
            snapshot: self,
        })
    }
}

#[derive(Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Member {
    pub user_id: UserId,
    pub display_name: String,
    /// A hex colour such as `#FFB84D`.
    pub color: String,
    pub joined_at: Timestamp,
    /// The member's latest session in this group.
    #[schema(required)]
    pub share_session: Option<ShareSession>,
    #[serde(skip)]
    pub arrivals_on: bool,
}

#[derive(Insertable, Queryable, Selectable)]
pub struct Membership {
    pub group_id: GroupId,
    pub user_id: UserId,
    pub color: String,
    pub arrivals_on: bool,
    pub joined_at: Timestamp,
}

/// The `group:updated` event.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct GroupUpdate {
    pub group_id: GroupId,
    /// Present only after the recipient changed their own setting.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub arrivals_on: Option<bool>,
    #[serde(flatten)]
    pub snapshot: GroupSnapshot,
}

impl ServerEvent for GroupUpdate {
    const NAME: &'static str = "group:updated";
}

/// The `member:removed` event: a member left, was removed or deleted their account.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MemberRemoval {
    pub group_id: GroupId,
    pub user_id: UserId,
}

impl ServerEvent for MemberRemoval {
    const NAME: &'static str = "member:removed";
}

/// 1 to 40 graphemes after trimming.
#[derive(Deserialize, ToSchema)]
#[serde(try_from = "String")]
pub struct GroupName(String);

impl GroupName {
    pub fn as_str(&self) -> &str {
        &self.0
    }
}

impl TryFrom<String> for GroupName {
    type Error = NameError;

    fn try_from(text: String) -> Result<Self, NameError> {
        parse_name("name", &text, 1..=40).map(Self)
    }
}

#[derive(Deserialize, IntoParams)]
pub struct GroupPath {
    pub id: GroupId,
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
pub struct MemberPath {
    pub id: GroupId,
    pub user_id: UserId,
}

#[derive(Deserialize, ToSchema)]
pub struct GroupNameRequest {
    pub name: GroupName,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct JoinRequest {
    /// Case, spaces and dashes are ignored.
    pub invite_code: String,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MembershipUpdateRequest {
    pub arrivals_on: bool,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct GroupMapRequest {
    pub map_id: String,
}
