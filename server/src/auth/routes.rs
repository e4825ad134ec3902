use actix_web::web::{Data, Json};
use actix_web::{HttpRequest, HttpResponse, post};
use anyhow::Context;
use utoipa_actix_web::service_config::ServiceConfig;

use super::client_network::get_client_network;
use super::models::{Caller, CodeRequest, SignInRequest, SignInResponse, TokenResponse};
use super::{sessions, sign_in};
use crate::error::ApiResult;
use crate::state::AppState;

pub fn register_routes(config: &mut ServiceConfig) {
    config
        .service(request_code)
        .service(verify_code)
        .service(refresh_token)
        .service(sign_out);
}

/// Send a sign-in code by SMS
#[utoipa::path(
    tag = "auth",
    security(()),
    responses((status = NO_CONTENT, description = "The code was sent"))
)]
#[post("/auth/request-code")]
async fn request_code(
    state: Data<AppState>,
    request: HttpRequest,
    body: Json<CodeRequest>,
) -> ApiResult<HttpResponse> {
    let client_network = get_client_network(&request, &state.config.trusted_proxies)
        .context("the connection has no peer address")?;
    sign_in::send_code(&state, &body.phone_number, client_network).await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Exchange a sign-in code for a token
#[utoipa::path(tag = "auth", security(()), responses((status = OK, body = SignInResponse)))]
#[post("/auth/verify")]
async fn verify_code(
    state: Data<AppState>,
    body: Json<SignInRequest>,
) -> ApiResult<Json<SignInResponse>> {
    sign_in::redeem_code(&state, &body.phone_number, &body.code)
        .await
        .map(Json)
}

/// Get a token with a new expiry time
#[utoipa::path(tag = "auth", responses((status = OK, body = TokenResponse)))]
#[post("/auth/refresh")]
async fn refresh_token(state: Data<AppState>, caller: Caller) -> ApiResult<Json<TokenResponse>> {
    let token = sessions::extend_session(&state, caller).await?;
    Ok(Json(TokenResponse { token }))
}

/// Revoke this device's tokens, stop its shares and close its sockets
#[utoipa::path(tag = "auth", responses((status = NO_CONTENT, description = "Signed out")))]
#[post("/auth/sign-out")]
async fn sign_out(state: Data<AppState>, caller: Caller) -> ApiResult<HttpResponse> {
    sessions::revoke_session(&state, caller).await?;
    Ok(HttpResponse::NoContent().finish())
}
