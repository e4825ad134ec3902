use actix_web::web::Data;
use actix_web::{HttpResponse, get};
use diesel::{QueryDsl, RunQueryDsl};

use crate::error::ApiResult;
use crate::schema::settings;
use crate::state::AppState;

/// Check that the server is running and can read its database
#[utoipa::path(tag = "health", security(()), responses((status = OK, description = "Healthy")))]
#[get("/health")]
pub async fn get_health(state: Data<AppState>) -> ApiResult<HttpResponse> {
    state
        .database
        .read(|connection| Ok(settings::table.count().get_result::<i64>(connection)?))
        .await?;
    Ok(HttpResponse::Ok().finish())
}
