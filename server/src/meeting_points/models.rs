use diesel::{Insertable, Queryable, Selectable};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::broadcast::ServerEvent;
use crate::ids::{GroupId, UserId};
use crate::schema::meeting_points;
use crate::timestamp::Timestamp;

/// A named area, or a pin in pixels, on one version of a map.
#[derive(Clone, Insertable, Queryable, Selectable, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MeetingPoint {
    pub group_id: GroupId,
    pub map_id: String,
    pub map_version: i32,
    pub floor_id: String,
    #[schema(required)]
    pub area_id: Option<String>,
    #[schema(required)]
    pub x: Option<f64>,
    #[schema(required)]
    pub y: Option<f64>,
    #[schema(required)]
    pub label: Option<String>,
    /// Null if that user deleted their account.
    #[schema(required)]
    pub set_by: Option<UserId>,
    pub set_at: Timestamp,
}

/// The `meeting:set` event from a client. It needs `areaId`, or `x` and `y`.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MeetingPointRequest {
    pub group_id: GroupId,
    pub map_id: String,
    pub map_version: i32,
    pub floor_id: String,
    pub area_id: Option<String>,
    pub x: Option<f64>,
    pub y: Option<f64>,
    /// Up to 40 graphemes after trimming. A blank label is stored as null.
    pub label: Option<String>,
}

/// The `meeting:clear` event from a client.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MeetingPointClearRequest {
    pub group_id: GroupId,
}

/// The `meeting:set` event from the server.
#[derive(Serialize, ToSchema)]
pub struct MeetingPointUpdate {
    #[serde(flatten)]
    pub meeting_point: MeetingPoint,
    /// The group's new revision.
    pub revision: i64,
}

impl ServerEvent for MeetingPointUpdate {
    const NAME: &'static str = "meeting:set";
}

/// The `meeting:clear` event from the server.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MeetingPointRemoval {
    pub group_id: GroupId,
    /// The group's new revision.
    pub revision: i64,
}

impl ServerEvent for MeetingPointRemoval {
    const NAME: &'static str = "meeting:clear";
}
