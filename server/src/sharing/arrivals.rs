//! Arrival notifications. The phone detects an arrival; the server adds the text and recipients.

use super::models::Arrival;
use crate::catalog;
use crate::error::{ApiError, ApiResult};
use crate::groups::models::Member;
use crate::groups::snapshots::SnapshotLoader;
use crate::ids::{GroupId, UserId};
use crate::push::Notification;
use crate::state::AppState;

pub async fn announce_arrival(
    state: &AppState,
    sender_id: UserId,
    group_id: GroupId,
    arrival: Arrival,
) -> ApiResult<()> {
    let now = state.clock.now();
    state
        .registry
        .lock()
        .require_active_share(group_id, sender_id, now)?;
    let (members, area_name) = load_members_and_area_name(state, group_id, arrival.clone()).await?;
    let sender = members
        .iter()
        .find(|member| member.user_id == sender_id)
        .ok_or(ApiError::NotFound("group"))?;

    let candidate_ids = members
        .iter()
        .filter(|member| member.arrivals_on && member.user_id != sender_id)
        .map(|member| member.user_id);
    let recipient_ids =
        state
            .recent_arrivals
            .select_recipients(sender_id, arrival, candidate_ids, now);
    let notification = Notification {
        group_id,
        text: format!("{} arrived at {area_name}", sender.display_name),
        user_id: sender_id,
        display_name: sender.display_name.clone(),
        area_name,
    };
    state.push_gateway.send(&recipient_ids, &notification);
    Ok(())
}

async fn load_members_and_area_name(
    state: &AppState,
    group_id: GroupId,
    arrival: Arrival,
) -> ApiResult<(Vec<Member>, String)> {
    let loader = SnapshotLoader::new(state);
    state
        .database
        .read(move |connection| {
            let area = catalog::queries::find_area(connection, &arrival.map_id, &arrival.area_id)?
                .ok_or(ApiError::NotFound("area"))?;
            let members = loader
                .load_members(connection, &[group_id])?
                .remove(&group_id);
            Ok((members.unwrap_or_default(), area.name))
        })
        .await
}
