use diesel::{QueryDsl, QueryResult, RunQueryDsl, SqliteConnection};

use super::models::MeetingPoint;
use crate::ids::GroupId;
use crate::schema::meeting_points;

pub fn replace_meeting_point(
    connection: &mut SqliteConnection,
    meeting_point: &MeetingPoint,
) -> QueryResult<()> {
    diesel::replace_into(meeting_points::table)
        .values(meeting_point)
        .execute(connection)?;
    Ok(())
}

pub fn delete_meeting_point(
    connection: &mut SqliteConnection,
    group_id: GroupId,
) -> QueryResult<()> {
    diesel::delete(meeting_points::table.find(group_id)).execute(connection)?;
    Ok(())
}
