use std::io::ErrorKind;

use actix_files::NamedFile;
use actix_web::http::header::{self, ContentType};
use actix_web::web::{Data, Json, Path, Query};
use actix_web::{HttpResponse, Responder, get};
use serde::Deserialize;
use utoipa::IntoParams;
use utoipa_actix_web::service_config::ServiceConfig;

use super::image_store::get_version_directory;
use super::images::is_safe_path;
use super::models::{MapSummary, VenueMap};
use super::queries;
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

const MAX_QUERY_CHARACTERS: usize = 100;
const DEFAULT_PAGE_SIZE: u32 = 50;
const MAX_PAGE_SIZE: u32 = 100;
const IMAGE_CACHE_CONTROL: &str = "public, max-age=31536000, immutable";

pub fn register_routes(config: &mut ServiceConfig) {
    config
        .service(search_catalog)
        .service(get_map)
        .service(get_map_image);
}

#[derive(Deserialize, IntoParams)]
struct SearchParameters {
    /// Words of the name or the place. Case and accents are ignored.
    #[serde(default)]
    #[param(max_length = 100)]
    query: String,
    #[param(minimum = 1, maximum = 100, default = 50)]
    limit: Option<u32>,
    #[serde(default)]
    offset: u32,
}

/// Search the catalog
///
/// Maps whose name starts with the query come first; the order is otherwise alphabetical.
#[utoipa::path(
    tag = "catalog",
    security(()),
    params(SearchParameters),
    responses((status = OK, description = "One page of results", body = Vec<MapSummary>))
)]
#[get("/catalog")]
async fn search_catalog(
    state: Data<AppState>,
    parameters: Query<SearchParameters>,
) -> ApiResult<Json<Vec<MapSummary>>> {
    let SearchParameters {
        query,
        limit,
        offset,
    } = parameters.into_inner();
    if query.chars().count() > MAX_QUERY_CHARACTERS {
        return Err(ApiError::InvalidRequest(format!(
            "query must have at most {MAX_QUERY_CHARACTERS} characters"
        )));
    }
    let limit = limit.unwrap_or(DEFAULT_PAGE_SIZE);
    if !(1..=MAX_PAGE_SIZE).contains(&limit) {
        return Err(ApiError::InvalidRequest(format!(
            "limit must be 1 to {MAX_PAGE_SIZE}, not {limit}"
        )));
    }
    let summaries = state
        .database
        .read(move |connection| {
            Ok(queries::search_summaries(
                connection, &query, limit, offset,
            )?)
        })
        .await?;
    Ok(Json(summaries))
}

/// Get the current version of a map
#[utoipa::path(
    tag = "catalog",
    security(()),
    responses((status = OK, description = "The map", body = VenueMap))
)]
#[get("/maps/{id}")]
async fn get_map(state: Data<AppState>, map_id: Path<String>) -> ApiResult<HttpResponse> {
    let document = state
        .database
        .read(move |connection| {
            queries::find_document(connection, &map_id)?.ok_or(ApiError::NotFound("map"))
        })
        .await?;
    Ok(HttpResponse::Ok()
        .content_type(ContentType::json())
        .body(document))
}

/// Download a thumbnail, floor image or tile
///
/// The content of a URL never changes. The current and the previous version of a map are available.
#[utoipa::path(
    tag = "catalog",
    security(()),
    responses((status = OK, description = "The image", content_type = "image/*"))
)]
#[get("/img/{mapId}/{version}/{path:.*}")]
async fn get_map_image(
    state: Data<AppState>,
    parameters: Path<(String, i32, String)>,
) -> ApiResult<impl Responder> {
    let (map_id, version, relative_path) = parameters.into_inner();
    let path =
        get_version_directory(&state.config.data_directory, &map_id, version).join(&relative_path);
    let file = state
        .database
        .read(move |connection| {
            // A killed import or removal can leave files of a version that is not published.
            let is_published = queries::find_version(connection, &map_id)?
                .is_some_and(|current_version| version <= current_version);
            if !(is_published && is_safe_path(&relative_path) && path.is_file()) {
                return Err(ApiError::NotFound("image"));
            }
            NamedFile::open(path).map_err(|error| match error.kind() {
                ErrorKind::NotFound => ApiError::NotFound("image"),
                _ => ApiError::Internal(error.into()),
            })
        })
        .await?;
    Ok(file
        .disable_content_disposition()
        .customize()
        .insert_header((header::CACHE_CONTROL, IMAGE_CACHE_CONTROL)))
}
