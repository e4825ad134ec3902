use serde_json::{Value, json};

use crate::support::{MapPackage, TestApp};

#[tokio::test]
async fn display_name_is_trimmed_and_may_have_30_graphemes() {
    let app = TestApp::start().await;
    let name = "👩🏽‍🚀".repeat(30);

    let user = app.create_user(&format!(" {name} ")).await;

    assert_eq!(
        user.client.get("/me").await.expect_json()["displayName"],
        name
    );
}

#[tokio::test]
async fn invalid_display_name_is_refused() {
    let app = TestApp::start().await;
    let user = app.create_user("Ana").await;

    for name in [
        json!(" "),
        json!("a".repeat(31)),
        json!("a\nb"),
        json!(7),
        Value::Null,
    ] {
        user.client
            .patch("/me", json!({ "displayName": name }))
            .await
            .assert_error(400, "invalid_request");
    }
}

#[tokio::test]
async fn new_display_name_reaches_the_group() {
    let app = TestApp::start().await;
    let (_, creator, member) = app.create_group_of_two().await;
    let mut socket = member.connect().await;

    creator.set_display_name("Anna").await;

    assert_eq!(
        socket.wait_for_event("group:updated").await["members"][0]["displayName"],
        "Anna"
    );
}

#[tokio::test]
async fn push_token_is_in_no_response() {
    let app = TestApp::start().await;
    let (group, creator, member) = app.create_group_of_two().await;

    let account = creator
        .client
        .patch("/me", json!({ "pushToken": "device-token" }))
        .await
        .expect_json();

    assert!(
        !json!([account, member.get_group(&group).await])
            .to_string()
            .contains("device-token")
    );
}

#[tokio::test]
async fn deletion_signs_out_every_device() {
    let app = TestApp::start().await;
    let phone = app.sign_in("+12025550100").await;
    let tablet = app.sign_in("+12025550100").await;
    let mut tablet_socket = tablet.connect().await;

    phone.client.delete("/me").await.assert_status(204);

    tablet_socket.wait_until_closed().await;
    tablet
        .client
        .get("/groups")
        .await
        .assert_error(401, "unauthorized");
}

#[tokio::test]
async fn number_of_a_deleted_account_gets_a_new_account() {
    let app = TestApp::start().await;
    let user = app.sign_in("+12025550100").await;
    user.client.delete("/me").await.assert_status(204);

    assert_ne!(app.sign_in("+12025550100").await.id, user.id);
}

#[tokio::test]
async fn group_of_a_deleted_creator_passes_to_the_longest_standing_member() {
    let app = TestApp::start().await;
    let (group, creator, member) = app.create_group_of_two().await;
    let mut socket = app.create_member(&group, "Cy").await.connect().await;

    creator.client.delete("/me").await.assert_status(204);

    assert_eq!(
        socket.wait_for_event("group:updated").await["creatorId"],
        member.id
    );
}

#[tokio::test]
async fn deletion_of_the_last_member_deletes_the_group() {
    let app = TestApp::start().await;
    let creator = app.create_user("Ana").await;
    let group = creator.create_group().await;

    creator.client.delete("/me").await.assert_status(204);

    app.create_user("Ben")
        .await
        .join_group(&group.invite_code)
        .await
        .assert_error(404, "invite_not_found");
}

#[tokio::test]
async fn deletion_keeps_the_map_and_meeting_point_that_the_user_set() {
    let app = TestApp::start().await;
    MapPackage::new("festival").import_into(&app.data_directory);
    let (group, creator, member) = app.create_group_of_two().await;
    creator
        .client
        .put(&group.build_path("map"), json!({ "mapId": "festival" }))
        .await
        .assert_status(200);
    creator
        .connect()
        .await
        .emit_expecting_ok("meeting:set", group.build_meeting_point())
        .await;

    creator.client.delete("/me").await.assert_status(204);

    let remaining_group = member.get_group(&group).await;
    assert_eq!(remaining_group["map"]["id"], "festival");
    assert_eq!(remaining_group["meetingPoint"]["label"], "By the gate");
    assert_eq!(remaining_group["meetingPoint"]["setBy"], Value::Null);
}
