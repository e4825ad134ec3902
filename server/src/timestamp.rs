//! The one representation of time: RFC 3339 in JSON, Unix milliseconds in the database.

use std::ops::{Add, RangeInclusive};
use std::time::Duration;

use chrono::{DateTime, SecondsFormat, Utc};
use diesel::deserialize::{self, FromSql, FromSqlRow};
use diesel::expression::AsExpression;
use diesel::serialize::{self, Output, ToSql};
use diesel::sql_types::BigInt;
use diesel::sqlite::{Sqlite, SqliteValue};
use serde::{Deserialize, Serialize, Serializer, ser};
use utoipa::ToSchema;

/// The years 1970 to 9999. RFC 3339 cannot represent a later time.
const UNIX_MILLISECONDS_RANGE: RangeInclusive<i64> = 0..=253_402_300_799_999;

/// An RFC 3339 datetime with millisecond precision. The server writes it in UTC.
#[derive(
    Clone,
    Copy,
    Debug,
    PartialEq,
    Eq,
    PartialOrd,
    Ord,
    Deserialize,
    AsExpression,
    FromSqlRow,
    ToSchema,
)]
#[serde(try_from = "String")]
#[diesel(sql_type = BigInt)]
#[schema(value_type = String, format = DateTime)]
pub struct Timestamp(i64);

impl Timestamp {
    pub fn to_unix_seconds(self) -> i64 {
        self.0.div_euclid(1000)
    }

    pub fn abs_diff(self, other: Self) -> Duration {
        Duration::from_millis(self.0.abs_diff(other.0))
    }
}

impl Add<Duration> for Timestamp {
    type Output = Self;

    fn add(self, duration: Duration) -> Self {
        let milliseconds = i64::try_from(duration.as_millis()).unwrap_or(i64::MAX);
        Self(self.0.saturating_add(milliseconds))
    }
}

impl From<DateTime<Utc>> for Timestamp {
    fn from(datetime: DateTime<Utc>) -> Self {
        Self(datetime.timestamp_millis())
    }
}

impl TryFrom<String> for Timestamp {
    type Error = &'static str;

    fn try_from(text: String) -> Result<Self, Self::Error> {
        DateTime::parse_from_rfc3339(&text)
            .ok()
            .map(|datetime| datetime.timestamp_millis())
            .filter(|milliseconds| UNIX_MILLISECONDS_RANGE.contains(milliseconds))
            .map(Self)
            .ok_or("expected an RFC 3339 datetime in the years 1970 to 9999")
    }
}

impl Serialize for Timestamp {
    fn serialize<S: Serializer>(&self, serializer: S) -> Result<S::Ok, S::Error> {
        let datetime = DateTime::from_timestamp_millis(self.0)
            .ok_or_else(|| ser::Error::custom(format!("timestamp {} is out of range", self.0)))?;
        serializer.serialize_str(&datetime.to_rfc3339_opts(SecondsFormat::Millis, true))
    }
}

impl ToSql<BigInt, Sqlite> for Timestamp {
    fn to_sql<'b>(&'b self, output: &mut Output<'b, '_, Sqlite>) -> serialize::Result {
        ToSql::<BigInt, Sqlite>::to_sql(&self.0, output)
    }
}

impl FromSql<BigInt, Sqlite> for Timestamp {
    fn from_sql(value: SqliteValue<'_, '_, '_>) -> deserialize::Result<Self> {
        FromSql::<BigInt, Sqlite>::from_sql(value).map(Self)
    }
}

#[cfg(test)]
mod tests {
    use serde_json::{from_value, json};

    use super::Timestamp;

    #[test]
    fn converts_an_offset_to_utc_with_milliseconds() {
        let timestamp: Timestamp = from_value(json!("2027-06-01T14:00:00+02:00")).unwrap();
        assert_eq!(json!(timestamp), "2027-06-01T12:00:00.000Z");
    }

    #[test]
    fn rejects_a_datetime_without_an_offset() {
        assert!(from_value::<Timestamp>(json!("2027-06-01T14:00:00")).is_err());
    }

    #[test]
    fn rejects_a_datetime_after_the_year_9999_in_utc() {
        assert!(from_value::<Timestamp>(json!("9999-12-31T23:59:59-01:00")).is_err());
    }
}
