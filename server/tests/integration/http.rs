use diesel::connection::SimpleConnection;
use futures_util::StreamExt;
use futures_util::stream::FuturesUnordered;
use hereabouts_server::db::open_connection;
use hereabouts_server::http::build_openapi_document;
use reqwest::Method;
use serde_json::{Value, json};

use crate::support::{ApiResponse, TestApp, list_operations};

#[tokio::test]
async fn health_needs_no_token() {
    let app = TestApp::start().await;
    app.client.get("/health").await.assert_status(200);
}

#[tokio::test]
async fn response_has_the_date_that_the_app_sets_its_clock_by() {
    let app = TestApp::start().await;
    assert!(
        app.client
            .get("/health")
            .await
            .get_header("Date")
            .ends_with(" GMT")
    );
}

#[tokio::test]
async fn personal_data_is_not_cacheable() {
    let app = TestApp::start().await;
    let user = app.create_user("Ana").await;
    assert_eq!(
        user.client.get("/groups").await.get_header("Cache-Control"),
        "no-store"
    );
}

#[tokio::test]
async fn unknown_route_returns_an_error_body() {
    let app = TestApp::start().await;
    app.client
        .get("/unknown")
        .await
        .assert_error(404, "not_found");
}

#[tokio::test]
async fn malformed_id_is_not_found() {
    let app = TestApp::start().await;
    app.create_user("Ana")
        .await
        .client
        .get("/groups/1")
        .await
        .assert_error(404, "not_found");
}

#[tokio::test]
async fn every_route_that_is_not_public_requires_a_token() {
    let app = TestApp::start().await;
    let (group, ..) = app.create_group_of_two().await;

    for operation in list_operations()
        .into_iter()
        .filter(|operation| !operation.is_public)
    {
        let path = operation.build_path(|_| group.id.clone());
        ApiResponse::fetch(app.client.build_request(operation.method, &path))
            .await
            .assert_error(401, "unauthorized");
    }
}

#[tokio::test]
async fn malformed_body_is_an_invalid_request() {
    let app = TestApp::start().await;
    let user = app.create_user("Ana").await;
    let nested_arrays = "[".repeat(10_000);

    for (content_type, body) in [
        ("application/json", ""),
        ("application/json", r#"{"name": "#),
        ("application/json", r#"{"name": 7}"#),
        ("application/json", r#"{"name": "\ud800"}"#),
        ("application/json", &nested_arrays),
        ("text/plain", r#"{"name": "Ski"}"#),
    ] {
        let request = user
            .client
            .build_request(Method::POST, "/groups")
            .header("Content-Type", content_type);
        ApiResponse::fetch(request.body(body.to_owned()))
            .await
            .assert_error(400, "invalid_request");
    }
}

#[tokio::test]
async fn user_has_at_most_100_requests_in_progress() {
    let app = TestApp::start().await;
    let user = app.create_user("Ana").await;
    let mut other_connection = open_connection(app.data_directory.path()).unwrap();
    other_connection.batch_execute("BEGIN EXCLUSIVE").unwrap();

    let responses: FuturesUnordered<_> = (0..120)
        .map(|_| user.client.patch("/me", json!({})))
        .collect();

    assert!(responses.any(async |response| response.status == 429).await);
}

#[tokio::test]
async fn body_over_16_kib_is_refused() {
    let app = TestApp::start().await;
    let body = json!({ "phoneNumber": "1".repeat(16 * 1024) });
    app.client
        .post("/auth/request-code", body)
        .await
        .assert_error(413, "payload_too_large");
}

#[test]
fn committed_openapi_document_is_current() {
    let committed_document: Value =
        serde_json::from_str(include_str!("../../openapi.json")).unwrap();
    assert!(
        json!(build_openapi_document()) == committed_document,
        "run `npm run api:generate`"
    );
}
