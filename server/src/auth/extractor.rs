//! Reads the [`Caller`] of an HTTP request from its `Authorization` header.

use std::pin::Pin;

use actix_web::dev::Payload;
use actix_web::http::header::AUTHORIZATION;
use actix_web::web::Data;
use actix_web::{FromRequest, HttpMessage, HttpRequest};
use anyhow::Context;

use super::{Caller, sessions};
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

impl FromRequest for Caller {
    type Error = ApiError;
    type Future = Pin<Box<dyn Future<Output = ApiResult<Self>>>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        let request = request.clone();
        Box::pin(async move {
            let state = request
                .app_data::<Data<AppState>>()
                .context("AppState is not registered")?;
            let token = get_bearer_token(&request).ok_or(ApiError::Unauthorized)?;
            let caller = sessions::authenticate_token(state, token).await?;
            let permit = state
                .rate_limits
                .requests_in_progress
                .acquire(caller.user_id)?;
            request.extensions_mut().insert(permit);
            Ok(caller)
        })
    }
}

fn get_bearer_token(request: &HttpRequest) -> Option<&str> {
    let (scheme, token) = request
        .headers()
        .get(AUTHORIZATION)?
        .to_str()
        .ok()?
        .split_once(' ')?;
    scheme
        .eq_ignore_ascii_case("Bearer")
        .then_some(token.trim())
}
