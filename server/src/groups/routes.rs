use actix_web::web::{Data, Json, Path};
use actix_web::{HttpResponse, delete, get, patch, post, put};
use utoipa_actix_web::service_config::ServiceConfig;

use super::changes::{Change, commit_changes};
use super::invite_code::InviteCode;
use super::models::{
    Group, GroupMapRequest, GroupNameRequest, GroupPath, JoinRequest, MemberPath,
    MembershipUpdateRequest,
};
use super::snapshots::SnapshotLoader;
use super::{membership, queries};
use crate::auth::Caller;
use crate::error::{ApiError, ApiResult};
use crate::sharing::positions::request_positions;
use crate::state::AppState;
use crate::{catalog, users};

pub fn register_routes(config: &mut ServiceConfig) {
    config
        .service(list_groups)
        .service(create_group)
        .service(join_group)
        .service(get_group)
        .service(rename_group)
        .service(regenerate_invite)
        .service(update_membership)
        .service(remove_member)
        .service(set_group_map);
}

/// List the caller's groups, oldest first
#[utoipa::path(tag = "groups", responses((status = OK, body = Vec<Group>)))]
#[get("/groups")]
async fn list_groups(state: Data<AppState>, caller: Caller) -> ApiResult<Json<Vec<Group>>> {
    let loader = SnapshotLoader::new(&state);
    state
        .database
        .read(move |connection| {
            let group_ids = queries::list_group_ids(connection, caller.user_id)?;
            let snapshots = loader.load_snapshots(connection, &group_ids)?;
            snapshots
                .into_iter()
                .map(|snapshot| snapshot.into_member_view(caller.user_id))
                .collect()
        })
        .await
        .map(Json)
}

/// Create a group with the caller as its creator
#[utoipa::path(tag = "groups", responses((status = OK, body = Group)))]
#[post("/groups")]
async fn create_group(
    state: Data<AppState>,
    caller: Caller,
    body: Json<GroupNameRequest>,
) -> ApiResult<Json<Group>> {
    let now = state.clock.now();
    commit_changes(&state, move |connection, changes| {
        // A concurrent account deletion must be reported as such, not as a foreign key error.
        users::queries::require_user(connection, caller.user_id)?;
        let group_id = queries::insert_group(connection, &body.name, caller.user_id, now)?;
        membership::add_member(connection, group_id, caller.user_id, now)?;
        changes.record_update(connection, group_id, caller.user_id)
    })
    .await
    .map(Json)
}

/// Join a group by its invite code, or get it if the caller is already a member
#[utoipa::path(tag = "groups", responses((status = OK, body = Group)))]
#[post("/groups/join")]
async fn join_group(
    state: Data<AppState>,
    caller: Caller,
    body: Json<JoinRequest>,
) -> ApiResult<Json<Group>> {
    let now = state.clock.now();
    state
        .rate_limits
        .join_attempts
        .acquire(caller.user_id, now)?;
    let invite_code = InviteCode::parse(&body.invite_code).ok_or(ApiError::InviteNotFound)?;

    let group = commit_changes(&state, move |connection, changes| {
        let group_id = queries::find_group_id_by_invite(connection, &invite_code)?
            .ok_or(ApiError::InviteNotFound)?;
        if membership::find_role(connection, group_id, caller.user_id)?.is_none() {
            membership::add_member(connection, group_id, caller.user_id, now)?;
        }
        changes.record_update(connection, group_id, caller.user_id)
    })
    .await?;
    request_positions(&state.registry.lock(), group.id, caller.user_id, now);
    Ok(Json(group))
}

/// Get one of the caller's groups
#[utoipa::path(tag = "groups", params(GroupPath), responses((status = OK, body = Group)))]
#[get("/groups/{id}")]
async fn get_group(
    state: Data<AppState>,
    caller: Caller,
    path: Path<GroupPath>,
) -> ApiResult<Json<Group>> {
    let loader = SnapshotLoader::new(&state);
    state
        .database
        .read(move |connection| loader.load_member_view(connection, path.id, caller.user_id))
        .await
        .map(Json)
}

/// Rename a group (creator only)
#[utoipa::path(tag = "groups", params(GroupPath), responses((status = OK, body = Group)))]
#[patch("/groups/{id}")]
async fn rename_group(
    state: Data<AppState>,
    caller: Caller,
    path: Path<GroupPath>,
    body: Json<GroupNameRequest>,
) -> ApiResult<Json<Group>> {
    commit_changes(&state, move |connection, changes| {
        membership::require_creator(connection, path.id, caller.user_id)?;
        queries::update_name(connection, path.id, &body.name)?;
        changes.record_update(connection, path.id, caller.user_id)
    })
    .await
    .map(Json)
}

/// Replace a group's invite code (creator only)
#[utoipa::path(tag = "groups", params(GroupPath), responses((status = OK, body = Group)))]
#[post("/groups/{id}/invite")]
async fn regenerate_invite(
    state: Data<AppState>,
    caller: Caller,
    path: Path<GroupPath>,
) -> ApiResult<Json<Group>> {
    commit_changes(&state, move |connection, changes| {
        membership::require_creator(connection, path.id, caller.user_id)?;
        queries::regenerate_invite_code(connection, path.id)?;
        changes.record_update(connection, path.id, caller.user_id)
    })
    .await
    .map(Json)
}

/// Turn the caller's own arrival notifications on or off
#[utoipa::path(tag = "groups", params(MemberPath), responses((status = OK, body = Group)))]
#[patch("/groups/{id}/members/{userId}")]
async fn update_membership(
    state: Data<AppState>,
    caller: Caller,
    path: Path<MemberPath>,
    body: Json<MembershipUpdateRequest>,
) -> ApiResult<Json<Group>> {
    let user_id = caller.user_id;
    let loader = SnapshotLoader::new(&state);
    commit_changes(&state, move |connection, changes| {
        membership::require_member(connection, path.id, user_id)?;
        if path.user_id != user_id {
            return Err(ApiError::Forbidden("userId must be the caller's own id"));
        }
        queries::update_arrivals_on(connection, path.id, user_id, body.arrivals_on)?;
        let group = loader.load_member_view(connection, path.id, user_id)?;
        changes.record(Change::MemberSettingsUpdated {
            user_id,
            group: group.clone(),
        });
        Ok(group)
    })
    .await
    .map(Json)
}

/// Leave a group, or remove another member (creator only)
///
/// Removing another member also replaces the invite code, so that they cannot rejoin.
#[utoipa::path(
    tag = "groups",
    params(MemberPath),
    responses((status = NO_CONTENT, description = "Removed"))
)]
#[delete("/groups/{id}/members/{userId}")]
async fn remove_member(
    state: Data<AppState>,
    caller: Caller,
    path: Path<MemberPath>,
) -> ApiResult<HttpResponse> {
    commit_changes(&state, move |connection, changes| {
        if path.user_id != caller.user_id {
            membership::require_creator(connection, path.id, caller.user_id)?;
            queries::regenerate_invite_code(connection, path.id)?;
        }
        membership::remove_member(connection, changes, path.id, path.user_id)?;
        changes.record_updates(connection, &[path.id])
    })
    .await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Choose a group's map from the catalog
#[utoipa::path(tag = "groups", params(GroupPath), responses((status = OK, body = Group)))]
#[put("/groups/{id}/map")]
async fn set_group_map(
    state: Data<AppState>,
    caller: Caller,
    path: Path<GroupPath>,
    body: Json<GroupMapRequest>,
) -> ApiResult<Json<Group>> {
    let now = state.clock.now();
    commit_changes(&state, move |connection, changes| {
        membership::require_member(connection, path.id, caller.user_id)?;
        catalog::queries::find_version(connection, &body.map_id)?
            .ok_or(ApiError::NotFound("map"))?;
        queries::replace_map(connection, path.id, &body.map_id, caller.user_id, now)?;
        changes.record_update(connection, path.id, caller.user_id)
    })
    .await
    .map(Json)
}
