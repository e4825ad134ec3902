use actix_web::web::{Data, Json};
use actix_web::{HttpResponse, delete, get, patch};
use utoipa_actix_web::service_config::ServiceConfig;

use super::models::{User, UserUpdateRequest};
use super::{account, queries};
use crate::auth::Caller;
use crate::error::ApiResult;
use crate::state::AppState;

pub fn register_routes(config: &mut ServiceConfig) {
    config
        .service(get_account)
        .service(update_account)
        .service(delete_account);
}

/// Get the caller's account
#[utoipa::path(tag = "account", responses((status = OK, body = User)))]
#[get("/me")]
async fn get_account(state: Data<AppState>, caller: Caller) -> ApiResult<Json<User>> {
    state
        .database
        .read(move |connection| queries::require_user(connection, caller.user_id))
        .await
        .map(Json)
}

/// Change the caller's display name or push token
#[utoipa::path(tag = "account", responses((status = OK, body = User)))]
#[patch("/me")]
async fn update_account(
    state: Data<AppState>,
    caller: Caller,
    body: Json<UserUpdateRequest>,
) -> ApiResult<Json<User>> {
    account::update_account(&state, caller.user_id, body.0)
        .await
        .map(Json)
}

/// Delete the caller's account
#[utoipa::path(tag = "account", responses((status = NO_CONTENT, description = "Deleted")))]
#[delete("/me")]
async fn delete_account(state: Data<AppState>, caller: Caller) -> ApiResult<HttpResponse> {
    account::delete_account(&state, caller.user_id).await?;
    Ok(HttpResponse::NoContent().finish())
}
