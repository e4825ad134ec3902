//! The Actix application: routes, request limits and middleware.

mod health;
mod openapi;

use std::io;
use std::net::TcpListener;
use std::sync::Arc;

use actix_web::body::MessageBody;
use actix_web::dev::{ServerHandle, ServiceRequest, ServiceResponse};
use actix_web::error::JsonPayloadError;
use actix_web::http::header;
use actix_web::middleware::{Compress, DefaultHeaders, Next, from_fn};
use actix_web::web::{self, Data, JsonConfig, PathConfig, QueryConfig};
use actix_web::{App, HttpResponse, HttpServer};
use utoipa::openapi::OpenApi;
use utoipa_actix_web::AppExt;
use utoipa_actix_web::service_config::ServiceConfig;

use crate::error::{ApiError, ApiResult};
use crate::state::AppState;
use crate::{auth, catalog, groups, invite_page, sharing, users};

const MAX_BODY_BYTES: usize = 16 * 1024;
/// Queries, hashes and file reads run on blocking threads, so the workers only parse and serialize.
const WORKER_COUNT: usize = 2;
const SHUTDOWN_TIMEOUT_SECONDS: u64 = 10;

fn register_routes(config: &mut ServiceConfig) {
    config
        .service(health::get_health)
        .configure(auth::register_routes)
        .configure(users::register_routes)
        .configure(groups::register_routes)
        .configure(sharing::register_routes)
        .configure(catalog::routes::register_routes)
        .configure(invite_page::register_routes);
}

pub fn start_server(listener: TcpListener, state: Arc<AppState>) -> io::Result<ServerHandle> {
    let server = HttpServer::new(move || {
        App::new()
            .into_utoipa_app()
            .configure(register_routes)
            .into_app()
            .default_service(web::to(reject_unknown_route))
            .app_data(Data::from(Arc::clone(&state)))
            .configure(configure_extractors)
            .wrap(Compress::default())
            .wrap(build_default_headers())
            .wrap(from_fn(log_request))
    })
    .workers(WORKER_COUNT)
    .disable_signals()
    .tcp_nodelay(true)
    .shutdown_timeout(SHUTDOWN_TIMEOUT_SECONDS)
    .listen(listener)?
    .run();
    let handle = server.handle();
    tokio::spawn(server);
    Ok(handle)
}

/// Builds the OpenAPI document from the routes that the server registers.
pub fn build_openapi_document() -> OpenApi {
    let (_, mut document) = App::new()
        .into_utoipa_app()
        .openapi(openapi::build_base_document())
        .configure(register_routes)
        .split_for_parts();
    openapi::add_error_responses(&mut document);
    document
}

/// Makes the extractors fail with an [`ApiError`] instead of Actix's plain text.
fn configure_extractors(config: &mut web::ServiceConfig) {
    config
        .app_data(
            JsonConfig::default()
                .limit(MAX_BODY_BYTES)
                .error_handler(|error, _| convert_json_error(error).into()),
        )
        .app_data(
            QueryConfig::default()
                .error_handler(|error, _| ApiError::InvalidRequest(error.to_string()).into()),
        )
        .app_data(PathConfig::default().error_handler(|_, _| ApiError::NotFound("record").into()));
}

fn convert_json_error(error: JsonPayloadError) -> ApiError {
    match error {
        JsonPayloadError::Overflow { limit }
        | JsonPayloadError::OverflowKnownLength { limit, .. } => {
            ApiError::PayloadTooLarge { limit_bytes: limit }
        }
        _ => ApiError::InvalidRequest(error.to_string()),
    }
}

/// Headers for responses whose handler does not set them.
fn build_default_headers() -> DefaultHeaders {
    DefaultHeaders::new()
        .add((header::CACHE_CONTROL, "no-store"))
        .add((header::X_CONTENT_TYPE_OPTIONS, "nosniff"))
}

/// Logs the route pattern rather than the URL, which can hold an invite code or a search.
async fn log_request(
    request: ServiceRequest,
    next: Next<impl MessageBody>,
) -> actix_web::Result<ServiceResponse<impl MessageBody>> {
    let response = next.call(request).await?;
    tracing::debug!(
        method = %response.request().method(),
        route = response.request().match_pattern(),
        status = response.status().as_u16(),
        "handled request"
    );
    Ok(response)
}

async fn reject_unknown_route() -> ApiResult<HttpResponse> {
    Err(ApiError::NotFound("route"))
}
