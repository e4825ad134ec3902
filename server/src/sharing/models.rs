use diesel::deserialize::{self, FromSql, FromSqlRow};
use diesel::expression::AsExpression;
use diesel::serialize::{self, Output, ToSql};
use diesel::sql_types::Text;
use diesel::sqlite::{Sqlite, SqliteValue};
use diesel::{Insertable, Queryable, Selectable};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};

use crate::broadcast::ServerEvent;
use crate::ids::{GroupId, ShareSessionId, UserId};
use crate::registry::ShareEntry;
use crate::schema::share_sessions;
use crate::timestamp::Timestamp;

#[derive(Clone, Insertable, Queryable, Selectable, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ShareSession {
    pub id: ShareSessionId,
    pub group_id: GroupId,
    pub user_id: UserId,
    pub started_at: Timestamp,
    /// Null means until stopped.
    #[schema(required)]
    pub ends_at: Option<Timestamp>,
    pub state: ShareState,
}

impl ShareSession {
    /// Reports a session as expired from its end time on, before the expiry job has stored that.
    pub fn with_state_at(mut self, now: Timestamp) -> Self {
        if self
            .to_registry_entry()
            .is_some_and(|entry| !entry.is_active(now))
        {
            self.state = ShareState::Expired;
        }
        self
    }

    /// Returns `None` for a session that is stopped or expired.
    pub fn to_registry_entry(&self) -> Option<ShareEntry> {
        (self.state == ShareState::Active).then(|| ShareEntry::new(self.id, self.ends_at))
    }
}

#[derive(Clone, Copy, Debug, PartialEq, Serialize, AsExpression, FromSqlRow, ToSchema)]
#[serde(rename_all = "lowercase")]
#[diesel(sql_type = Text)]
pub enum ShareState {
    Active,
    Expired,
    Stopped,
}

impl ToSql<Text, Sqlite> for ShareState {
    fn to_sql<'b>(&'b self, output: &mut Output<'b, '_, Sqlite>) -> serialize::Result {
        let text = match self {
            Self::Active => "active",
            Self::Expired => "expired",
            Self::Stopped => "stopped",
        };
        ToSql::<Text, Sqlite>::to_sql(text, output)
    }
}

impl FromSql<Text, Sqlite> for ShareState {
    fn from_sql(mut value: SqliteValue<'_, '_, '_>) -> deserialize::Result<Self> {
        match value.read_text() {
            "active" => Ok(Self::Active),
            "expired" => Ok(Self::Expired),
            "stopped" => Ok(Self::Stopped),
            text => Err(format!("unknown share state {text:?}").into()),
        }
    }
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ShareRequest {
    /// A future time, or null to share until stopped.
    // `deserialize_with` makes the field mandatory: a typo must not start an endless share.
    #[serde(deserialize_with = "Option::deserialize")]
    #[schema(required)]
    pub ends_at: Option<Timestamp>,
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
pub struct StopShareQuery {
    /// Stops only this session, so that a delayed request cannot stop a newer one.
    pub session_id: Option<ShareSessionId>,
}

/// The `publish` event, and the body of `POST /groups/{id}/positions`.
// The position types have no `Debug` implementation, so that they cannot be logged.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PublishRequest {
    pub group_id: GroupId,
    /// If given, the position is refused unless this is the sender's active session.
    pub session_id: Option<ShareSessionId>,
    pub lat: f64,
    pub lon: f64,
    pub accuracy_m: f64,
    pub floor_level: Option<i32>,
    pub map_id: Option<String>,
    /// The time of the fix.
    pub ts: Timestamp,
}

/// The `position` event.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PositionMessage {
    pub user_id: UserId,
    pub group_id: GroupId,
    pub lat: f64,
    pub lon: f64,
    pub accuracy_m: f64,
    #[schema(required)]
    pub floor_level: Option<i32>,
    #[schema(required)]
    pub map_id: Option<String>,
    /// The time of the fix, never later than the server's clock.
    pub ts: Timestamp,
}

impl ServerEvent for PositionMessage {
    const NAME: &'static str = "position";
}

/// The `position:request` event: the recipient is asked to publish its latest fix.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PositionRequest {
    pub group_id: GroupId,
}

impl ServerEvent for PositionRequest {
    const NAME: &'static str = "position:request";
}

#[derive(Clone, PartialEq, Eq, Hash, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Arrival {
    pub map_id: String,
    pub area_id: String,
}
