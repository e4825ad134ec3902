//! The page behind an invite link. Its assets are compiled into the binary.

use actix_web::http::header::{self, ContentType};
use actix_web::web::{Data, Path};
use actix_web::{HttpResponse, get};
use anyhow::Context;
use askama::Template;

use super::AppLinkConfig;
use crate::error::{ApiError, ApiResult};
use crate::groups::invite_code::CODE_LENGTH;
use crate::state::AppState;

const CONTENT_SECURITY_POLICY: &str = "default-src 'self'; base-uri 'none'; frame-ancestors 'none'";

#[derive(Template)]
#[template(path = "invite.html")]
struct InvitePage<'a> {
    invite_code: &'a str,
    displayed_code: String,
    public_url: &'a str,
    app_links: &'a AppLinkConfig,
}

/// Get the web page of an invite link
///
/// The code is not looked up, so the page reveals nothing about a group, or whether one exists.
#[utoipa::path(
    tag = "invites",
    security(()),
    responses((status = OK, description = "The page", content_type = "text/html", body = String))
)]
#[get("/join/{inviteCode}")]
pub async fn get_invite_page(
    state: Data<AppState>,
    path_segment: Path<String>,
) -> ApiResult<HttpResponse> {
    let invite_code = extract_invite_code(&path_segment);
    let (first_half, second_half) = invite_code.split_at(invite_code.len() / 2);
    let page = InvitePage {
        invite_code: &invite_code,
        displayed_code: format!("{first_half} {second_half}"),
        public_url: &state.config.public_url,
        app_links: &state.config.app_links,
    };
    Ok(HttpResponse::Ok()
        .content_type(ContentType::html())
        .insert_header((header::CONTENT_SECURITY_POLICY, CONTENT_SECURITY_POLICY))
        // The URL holds the code, which an app store must not learn.
        .insert_header((header::REFERRER_POLICY, "no-referrer"))
        .body(page.render().context("cannot render the invite page")?))
}

pub async fn get_asset(name: Path<String>) -> ApiResult<HttpResponse> {
    let (content_type, content): (_, &[u8]) = match name.as_str() {
        "icon.png" => ("image/png", include_bytes!("assets/icon.png")),
        "invite.css" => ("text/css", include_bytes!("assets/invite.css")),
        "invite.js" => ("text/javascript", include_bytes!("assets/invite.js")),
        "montserrat-bold.woff2" => ("font/woff2", include_bytes!("assets/montserrat-bold.woff2")),
        "venue.webp" => ("image/webp", include_bytes!("assets/venue.webp")),
        _ => return Err(ApiError::NotFound("asset")),
    };
    Ok(HttpResponse::Ok()
        .content_type(content_type)
        .insert_header((header::CACHE_CONTROL, "public, max-age=86400"))
        .body(content))
}

/// Drops separators, and the punctuation that a messenger can take for the end of a link.
fn extract_invite_code(path_segment: &str) -> String {
    path_segment
        .chars()
        .filter(char::is_ascii_alphanumeric)
        .take(CODE_LENGTH)
        .map(|character| character.to_ascii_uppercase())
        .collect()
}
