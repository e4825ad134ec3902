//! What an invite link reaches outside the app: a web page, and the files with which iOS and
//! Android open such links in the app directly.

mod app_association;
mod config;
mod page;

use actix_web::web;
pub use config::AppLinkConfig;
use utoipa_actix_web::service_config::ServiceConfig;

pub fn register_routes(config: &mut ServiceConfig) {
    config
        .service(page::get_invite_page)
        .route("/assets/{name}", web::get().to(page::get_asset))
        .service(app_association::get_ios_association)
        .service(app_association::get_android_association);
}
