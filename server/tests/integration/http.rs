use crate::support::TestApp;

#[tokio::test]
async fn health_needs_no_token() {
    let app = TestApp::start().await;
    app.client.get("/health").await.assert_status(200);
}

#[tokio::test]
async fn unknown_route_returns_an_error_body() {
    let app = TestApp::start().await;
    app.client
        .get("/unknown")
        .await
        .assert_error(404, "not_found");
}
