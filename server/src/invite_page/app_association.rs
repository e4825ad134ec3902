//! The files that prove to iOS and Android that the app may open this domain's invite links.

use actix_web::web::Data;
use actix_web::{HttpResponse, get};
use serde_json::json;

use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

/// Get the association file for iOS Universal Links
///
/// It exists only when `HEREABOUTS_IOS_TEAM_ID` is set.
#[utoipa::path(
    tag = "invites",
    security(()),
    responses((status = OK, description = "The association file", body = Object))
)]
#[get("/.well-known/apple-app-site-association")]
pub async fn get_ios_association(state: Data<AppState>) -> ApiResult<HttpResponse> {
    let config = &state.config.app_links;
    let Some(team_id) = &config.ios_team_id else {
        return Err(ApiError::NotFound("association file"));
    };
    Ok(HttpResponse::Ok().json(json!({
        "applinks": {
            "details": [{
                "appIDs": [format!("{team_id}.{}", config.app_id)],
                "components": [{ "/": "/join/*" }],
            }],
        },
    })))
}

/// Get the association file for Android App Links
///
/// It exists only when `HEREABOUTS_ANDROID_CERTIFICATE_FINGERPRINTS` is set.
#[utoipa::path(
    tag = "invites",
    security(()),
    responses((status = OK, description = "The association file", body = Vec<Object>))
)]
#[get("/.well-known/assetlinks.json")]
pub async fn get_android_association(state: Data<AppState>) -> ApiResult<HttpResponse> {
    let config = &state.config.app_links;
    if config.android_certificate_fingerprints.is_empty() {
        return Err(ApiError::NotFound("association file"));
    }
    Ok(HttpResponse::Ok().json(json!([{
        "relation": ["delegate_permission/common.handle_all_urls"],
        "target": {
            "namespace": "android_app",
            "package_name": config.app_id,
            "sha256_cert_fingerprints": config.android_certificate_fingerprints,
        },
    }])))
}
