use actix_web::web::{Data, Json, Path, Query};
use actix_web::{HttpResponse, delete, post, put};
use utoipa_actix_web::service_config::ServiceConfig;

use super::models::{Arrival, PublishRequest, ShareRequest, ShareSession, StopShareQuery};
use super::{arrivals, positions, sessions};
use crate::auth::Caller;
use crate::error::{ApiResult, ensure_valid};
use crate::groups::models::GroupPath;
use crate::state::AppState;

pub fn register_routes(config: &mut ServiceConfig) {
    config
        .service(start_sharing)
        .service(stop_sharing)
        .service(publish_position)
        .service(announce_arrival);
}

/// Start a share session, which replaces the caller's running one
#[utoipa::path(tag = "sharing", params(GroupPath), responses((status = OK, body = ShareSession)))]
#[put("/groups/{id}/share")]
async fn start_sharing(
    state: Data<AppState>,
    caller: Caller,
    path: Path<GroupPath>,
    body: Json<ShareRequest>,
) -> ApiResult<Json<ShareSession>> {
    sessions::start_session(&state, caller, path.id, body.ends_at)
        .await
        .map(Json)
}

/// Stop sharing with a group
#[utoipa::path(
    tag = "sharing",
    params(GroupPath, StopShareQuery),
    responses((status = NO_CONTENT, description = "Stopped, or already ended"))
)]
#[delete("/groups/{id}/share")]
async fn stop_sharing(
    state: Data<AppState>,
    caller: Caller,
    path: Path<GroupPath>,
    query: Query<StopShareQuery>,
) -> ApiResult<HttpResponse> {
    sessions::stop_session(&state, caller.user_id, path.id, query.session_id).await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Publish a position without a socket
#[utoipa::path(
    tag = "sharing",
    params(GroupPath),
    responses((status = NO_CONTENT, description = "Relayed"))
)]
#[post("/groups/{id}/positions")]
async fn publish_position(
    state: Data<AppState>,
    caller: Caller,
    path: Path<GroupPath>,
    body: Json<PublishRequest>,
) -> ApiResult<HttpResponse> {
    state
        .rate_limits
        .live_events
        .acquire(caller.user_id, state.clock.now())?;
    ensure_valid(
        body.group_id == path.id,
        "groupId must equal the id in the path",
    )?;
    positions::publish_position(&state, caller.user_id, body.0)?;
    Ok(HttpResponse::NoContent().finish())
}

/// Notify the group that the caller arrived at an area
#[utoipa::path(
    tag = "sharing",
    params(GroupPath),
    responses((status = NO_CONTENT, description = "Sent, or suppressed as a repeat"))
)]
#[post("/groups/{id}/arrivals")]
async fn announce_arrival(
    state: Data<AppState>,
    caller: Caller,
    path: Path<GroupPath>,
    body: Json<Arrival>,
) -> ApiResult<HttpResponse> {
    state
        .rate_limits
        .live_events
        .acquire(caller.user_id, state.clock.now())?;
    arrivals::announce_arrival(&state, caller.user_id, path.id, body.0).await?;
    Ok(HttpResponse::NoContent().finish())
}
