use std::time::Duration;

use hereabouts_server::auth::sessions::{authenticate_token, revoke_session};
use hereabouts_server::auth::tokens::TokenCodec;
use hereabouts_server::error::ApiError;
use hereabouts_server::sharing::sessions::start_session;
use serde_json::json;

use crate::support::{TestApp, TestUser};

const PHONE_NUMBER: &str = "+12025550100";
const DAY: Duration = Duration::from_hours(24);

async fn refresh_token(app: &TestApp, user: &TestUser) -> TestUser {
    let response = user
        .client
        .post("/auth/refresh", json!({}))
        .await
        .expect_json();
    TestUser::new(
        &app.client,
        app.relay_address,
        &user.id,
        response["token"].as_str().unwrap(),
    )
}

async fn sign_out(user: &TestUser) {
    user.client
        .post("/auth/sign-out", json!({}))
        .await
        .assert_status(204);
}

async fn assert_token_is_refused(user: &TestUser) {
    user.client
        .get("/me")
        .await
        .assert_error(401, "unauthorized");
    assert_eq!(user.try_connect().await.err().unwrap(), "unauthorized");
}

#[tokio::test]
async fn token_lasts_90_days() {
    let app = TestApp::start().await;
    let user = app.sign_in(PHONE_NUMBER).await;

    app.clock.advance(89 * DAY);
    user.client.get("/me").await.assert_status(200);
    app.clock.advance(DAY);
    assert_token_is_refused(&user).await;
}

#[tokio::test]
async fn token_signed_with_another_secret_is_refused() {
    let app = TestApp::start().await;
    let user = app.create_user("Ana").await;
    let caller = app
        .state
        .token_codec
        .decode_token(&user.token, app.clock.now())
        .unwrap();
    let token = TokenCodec::new(&"x".repeat(32))
        .unwrap()
        .encode_token(caller, app.clock.now())
        .unwrap();

    assert_token_is_refused(&TestUser::new(
        &app.client,
        app.relay_address,
        &user.id,
        &token,
    ))
    .await;
}

#[tokio::test]
async fn refreshed_token_outlasts_the_original() {
    let app = TestApp::start().await;
    let user = app.create_user("Ana").await;
    app.clock.advance(60 * DAY);
    let refreshed_user = refresh_token(&app, &user).await;

    app.clock.advance(60 * DAY);
    app.run_purge_job().await;

    refreshed_user.client.get("/me").await.assert_status(200);
}

#[tokio::test]
async fn refresh_leaves_the_previous_token_valid() {
    let app = TestApp::start().await;
    let user = app.create_user("Ana").await;
    app.clock.advance(DAY);

    refresh_token(&app, &user).await;

    user.client.get("/me").await.assert_status(200);
}

#[tokio::test]
async fn sign_out_revokes_every_token_of_the_device() {
    let app = TestApp::start().await;
    let user = app.create_user("Ana").await;
    app.clock.advance(DAY);
    let refreshed_user = refresh_token(&app, &user).await;

    sign_out(&refreshed_user).await;

    assert_token_is_refused(&user).await;
    assert_token_is_refused(&refreshed_user).await;
}

#[tokio::test]
async fn sign_out_closes_the_sockets_of_that_device_only() {
    let app = TestApp::start().await;
    let phone = app.sign_in(PHONE_NUMBER).await;
    let tablet = app.sign_in(PHONE_NUMBER).await;
    let mut phone_socket = phone.connect().await;
    let mut tablet_socket = tablet.connect().await;

    sign_out(&phone).await;

    phone_socket.wait_until_closed().await;
    tablet_socket.set_foreground(true).await;
}

#[tokio::test]
async fn sign_out_stops_the_shares_of_that_device_only() {
    let app = TestApp::start().await;
    let phone = app.sign_in(PHONE_NUMBER).await;
    let tablet = app.sign_in(PHONE_NUMBER).await;
    phone.set_display_name("Ana").await;
    let (phone_group, tablet_group) = (phone.create_group().await, phone.create_group().await);
    phone.start_sharing(&phone_group, None).await;
    tablet.start_sharing(&tablet_group, None).await;

    sign_out(&phone).await;

    tablet
        .post_position(&phone_group)
        .await
        .assert_error(409, "share_session_inactive");
    tablet.post_position(&tablet_group).await.assert_status(204);
}

#[tokio::test]
async fn purge_closes_the_socket_of_an_expired_token() {
    let app = TestApp::start().await;
    let mut socket = app.create_user("Ana").await.connect().await;

    app.clock.advance(90 * DAY);
    app.run_purge_job().await;

    socket.wait_until_closed().await;
}

#[tokio::test]
async fn request_authenticated_before_a_sign_out_starts_no_share_after_it() {
    let app = TestApp::start().await;
    let (group, user, _) = app.create_group_of_two().await;
    let group_id = serde_json::from_value(json!(group.id)).unwrap();
    let caller = authenticate_token(&app.state, &user.token).await.unwrap();
    revoke_session(&app.state, caller).await.unwrap();

    let result = start_session(&app.state, caller, group_id, None).await;

    assert!(matches!(result, Err(ApiError::Unauthorized)));
}
