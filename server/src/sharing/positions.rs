//! The publish path. It reads memory only, and keeps no position after the broadcast.

use std::time::Duration;

use super::models::{PositionMessage, PositionRequest, PublishRequest};
use crate::broadcast;
use crate::catalog::is_valid_id;
use crate::error::{ApiError, ApiResult, ensure_valid};
use crate::ids::{GroupId, UserId};
use crate::registry::{Registry, ShareEntry};
use crate::state::AppState;
use crate::timestamp::Timestamp;

/// Shorter than a stationary phone's 60 s heartbeat, so that jitter does not drop every second one.
const BACKGROUND_DELIVERY_INTERVAL: Duration = Duration::from_secs(55);

/// Sends a position to the other members of the group, if the sender is sharing with it.
pub fn publish_position(
    state: &AppState,
    sender_id: UserId,
    request: PublishRequest,
) -> ApiResult<()> {
    let now = state.clock.now();
    let session_id = request.session_id;
    let message = parse_request(request, sender_id, now)?;

    let mut registry = state.registry.lock();
    let share = registry.require_active_share(message.group_id, sender_id, now)?;
    if session_id.is_some_and(|session_id| session_id != share.session_id) {
        return Err(ApiError::ShareSessionInactive);
    }
    let includes_background = acquire_background_delivery(share, now);

    let recipients = registry
        .get_members(message.group_id)
        .iter()
        .filter(|member| member.user_id != sender_id)
        .flat_map(|member| registry.get_sockets(member.user_id))
        .filter(|entry| entry.is_foreground || includes_background);
    broadcast::emit_to_sockets(recipients, &message);
    Ok(())
}

/// Asks the group's other sharing members to publish their latest fix.
pub fn request_positions(
    registry: &Registry,
    group_id: GroupId,
    requester_id: UserId,
    now: Timestamp,
) {
    let sharer_ids = registry
        .get_members(group_id)
        .iter()
        .filter(|member| {
            member
                .share
                .as_ref()
                .is_some_and(|share| share.is_active(now))
        })
        .map(|member| member.user_id)
        .filter(|user_id| *user_id != requester_id);
    broadcast::emit_to_users(registry, sharer_ids, &PositionRequest { group_id });
}

fn parse_request(
    request: PublishRequest,
    user_id: UserId,
    now: Timestamp,
) -> ApiResult<PositionMessage> {
    let PublishRequest {
        group_id,
        lat,
        lon,
        accuracy_m,
        floor_level,
        map_id,
        ts,
        ..
    } = request;
    ensure_valid(
        (-90.0..=90.0).contains(&lat),
        "lat must be between -90 and 90",
    )?;
    ensure_valid(
        (-180.0..=180.0).contains(&lon),
        "lon must be between -180 and 180",
    )?;
    ensure_valid(accuracy_m >= 0.0, "accuracyM must not be negative")?;
    ensure_valid(
        map_id.as_deref().is_none_or(is_valid_id),
        "mapId is not a valid id",
    )?;
    Ok(PositionMessage {
        user_id,
        group_id,
        lat,
        lon,
        accuracy_m,
        floor_level,
        map_id,
        ts: ts.min(now),
    })
}

/// Returns whether background sockets receive this position, and if so starts the next interval.
fn acquire_background_delivery(share: &mut ShareEntry, now: Timestamp) -> bool {
    let is_due = share
        .last_background_delivery_at
        .is_none_or(|time| time.abs_diff(now) >= BACKGROUND_DELIVERY_INTERVAL);
    if is_due {
        share.last_background_delivery_at = Some(now);
    }
    is_due
}
