use diesel::SqliteConnection;

use super::models::{MeetingPoint, MeetingPointRemoval, MeetingPointRequest, MeetingPointUpdate};
use super::queries;
use crate::catalog::is_valid_id;
use crate::error::{ApiError, ApiResult, ensure_valid};
use crate::groups::changes::{Change, commit_changes};
use crate::groups::membership::require_member;
use crate::ids::{GroupId, UserId};
use crate::state::AppState;
use crate::text::parse_name;
use crate::timestamp::Timestamp;
use crate::{catalog, groups};

pub async fn set_meeting_point(
    state: &AppState,
    user_id: UserId,
    request: MeetingPointRequest,
) -> ApiResult<()> {
    let now = state.clock.now();
    commit_changes(state, move |connection, changes| {
        require_member(connection, request.group_id, user_id)?;
        let meeting_point = parse_request(request, user_id, now)?;
        check_against_map(connection, &meeting_point)?;
        queries::replace_meeting_point(connection, &meeting_point)?;
        let revision = groups::queries::increment_revision(connection, meeting_point.group_id)?;
        changes.record(Change::MeetingPointSet(MeetingPointUpdate {
            meeting_point,
            revision,
        }));
        Ok(())
    })
    .await
}

pub async fn clear_meeting_point(
    state: &AppState,
    user_id: UserId,
    group_id: GroupId,
) -> ApiResult<()> {
    commit_changes(state, move |connection, changes| {
        require_member(connection, group_id, user_id)?;
        queries::delete_meeting_point(connection, group_id)?;
        let revision = groups::queries::increment_revision(connection, group_id)?;
        changes.record(Change::MeetingPointCleared(MeetingPointRemoval {
            group_id,
            revision,
        }));
        Ok(())
    })
    .await
}

fn parse_request(
    request: MeetingPointRequest,
    set_by: UserId,
    set_at: Timestamp,
) -> ApiResult<MeetingPoint> {
    let MeetingPointRequest {
        group_id,
        map_id,
        map_version,
        floor_id,
        area_id,
        x,
        y,
        label,
    } = request;
    ensure_valid(x.is_some() == y.is_some(), "x and y must be given together")?;
    ensure_valid(
        area_id.is_some() || x.is_some(),
        "areaId, or x and y, must be given",
    )?;
    ensure_valid(is_valid_id(&floor_id), "floorId is not a valid id")?;
    ensure_valid(
        area_id.as_deref().is_none_or(is_valid_id),
        "areaId is not a valid id",
    )?;
    let label = parse_name("label", &label.unwrap_or_default(), 0..=40)
        .map_err(|error| ApiError::InvalidRequest(error.to_string()))?;
    let label = (!label.is_empty()).then_some(label);
    Ok(MeetingPoint {
        group_id,
        map_id,
        map_version,
        floor_id,
        area_id,
        x,
        y,
        label,
        set_by: Some(set_by),
        set_at,
    })
}

fn check_against_map(connection: &mut SqliteConnection, point: &MeetingPoint) -> ApiResult<()> {
    let last_version = catalog::queries::find_last_version(connection, &point.map_id)?
        .ok_or(ApiError::NotFound("map"))?;
    ensure_valid(
        (1..=last_version).contains(&point.map_version),
        "mapVersion is not a version of this map",
    )?;
    // A phone can still have an earlier version or a removed map, whose floors the catalog lacks.
    if catalog::queries::find_version(connection, &point.map_id)? != Some(point.map_version) {
        return Ok(());
    }

    let floor = catalog::queries::find_floor(connection, &point.map_id, &point.floor_id)?
        .ok_or(ApiError::NotFound("floor"))?;
    if let Some(area_id) = &point.area_id {
        catalog::queries::find_area(connection, &point.map_id, area_id)?
            .filter(|area| area.floor_id == point.floor_id)
            .ok_or(ApiError::NotFound("area"))?;
    }
    let is_on_image = point.x.zip(point.y).is_none_or(|(x, y)| {
        (0.0..=f64::from(floor.width_px)).contains(&x)
            && (0.0..=f64::from(floor.height_px)).contains(&y)
    });
    ensure_valid(is_on_image, "x and y must be inside the floor's image")
}
