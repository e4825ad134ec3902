//! The parts of the OpenAPI document that no single handler declares.

use utoipa::OpenApi as _;
use utoipa::openapi::security::{Http, HttpAuthScheme, SecurityScheme};
use utoipa::openapi::{Content, OpenApi, Ref, ResponseBuilder};

use crate::error::ErrorBody;
use crate::groups::models::{GroupUpdate, MemberRemoval};
use crate::meeting_points::models::{
    MeetingPointClearRequest, MeetingPointRemoval, MeetingPointRequest, MeetingPointUpdate,
};
use crate::push::Notification;
use crate::relay::events::{Acknowledgement, ForegroundRequest};
use crate::sharing::models::{PositionMessage, PositionRequest};

#[derive(utoipa::OpenApi)]
#[openapi(
    info(
        title = "Hereabouts",
        description = "The HTTP API. The schemas also include the payloads of the Socket.IO relay."
    ),
    security(("bearerToken" = [])),
    components(schemas(
        Acknowledgement,
        ErrorBody,
        ForegroundRequest,
        GroupUpdate,
        MeetingPointClearRequest,
        MeetingPointRemoval,
        MeetingPointRequest,
        MeetingPointUpdate,
        MemberRemoval,
        Notification,
        PositionMessage,
        PositionRequest,
    ))
)]
struct BaseDocument;

pub fn build_base_document() -> OpenApi {
    let mut document = BaseDocument::openapi();
    document.info.license = None;
    document
        .components
        .get_or_insert_default()
        .add_security_scheme(
            "bearerToken",
            SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer)),
        );
    document
}

/// Declares [`ErrorBody`] as the default response of every operation.
pub fn add_error_responses(document: &mut OpenApi) {
    let response = ResponseBuilder::new()
        .description("An error")
        .content(
            "application/json",
            Content::new(Some(Ref::from_schema_name("ErrorBody"))),
        )
        .build();
    for path in document.paths.paths.values_mut() {
        let operations = [
            &mut path.get,
            &mut path.post,
            &mut path.put,
            &mut path.patch,
            &mut path.delete,
        ];
        for operation in operations.into_iter().flatten() {
            operation
                .responses
                .responses
                .insert("default".to_owned(), response.clone().into());
        }
    }
}
