use std::collections::HashSet;
use std::time::Duration;

use futures_util::future::join_all;
use serde_json::{Value, json};

use crate::support::{TestApp, count_status};

fn get_members(group: &Value) -> &[Value] {
    group["members"].as_array().unwrap()
}

#[tokio::test]
async fn typed_code_may_have_lowercase_spaces_and_dashes() {
    let app = TestApp::start().await;
    let group = app.create_user("Ana").await.create_group().await;
    let typed_code =
        format!(" {} - {}", &group.invite_code[..4], &group.invite_code[4..]).to_lowercase();

    let response = app.create_user("Ben").await.join_group(&typed_code).await;

    assert_eq!(response.expect_json()["id"], group.id);
}

#[tokio::test]
async fn new_member_appears_on_the_other_devices() {
    let app = TestApp::start().await;
    let (group, creator, _) = app.create_group_of_two().await;
    let mut socket = creator.connect().await;

    app.create_member(&group, "Cy").await;

    assert_eq!(
        socket.wait_for_event("group:updated").await["members"][2]["displayName"],
        "Cy"
    );
}

#[tokio::test]
async fn wrong_code_creates_no_membership() {
    let app = TestApp::start().await;
    app.create_group_of_two().await;
    let user = app.create_user("Cy").await;

    for invite_code in ["AAAAAAAA", "%", ""] {
        user.join_group(invite_code)
            .await
            .assert_error(404, "invite_not_found");
    }

    assert_eq!(user.client.get("/groups").await.expect_json(), json!([]));
}

#[tokio::test]
async fn joining_again_keeps_the_membership() {
    let app = TestApp::start().await;
    let (group, _, member) = app.create_group_of_two().await;
    member.start_sharing(&group, None).await;
    let expected = member.get_group(&group).await;

    let joined_group = member.join_group(&group.invite_code).await.expect_json();

    assert_eq!(get_members(&joined_group), get_members(&expected));
}

#[tokio::test]
async fn user_without_a_name_cannot_join_or_create() {
    let app = TestApp::start().await;
    let (group, ..) = app.create_group_of_two().await;
    let user = app.sign_in("+12025550100").await;

    user.join_group(&group.invite_code)
        .await
        .assert_error(409, "display_name_required");
    user.client
        .post("/groups", json!({ "name": "Ski" }))
        .await
        .assert_error(409, "display_name_required");
}

#[tokio::test]
async fn regenerated_invite_replaces_the_old_code() {
    let app = TestApp::start().await;
    let (group, creator, _) = app.create_group_of_two().await;
    let user = app.create_user("Cy").await;

    let updated_group = creator
        .client
        .post(&group.build_path("invite"), json!({}))
        .await
        .expect_json();

    user.join_group(&group.invite_code)
        .await
        .assert_error(404, "invite_not_found");
    user.join_group(updated_group["inviteCode"].as_str().unwrap())
        .await
        .assert_status(200);
}

#[tokio::test]
async fn twelve_members_have_distinct_colors_after_one_is_replaced() {
    let app = TestApp::start().await;
    let (group, creator, member) = app.create_group_of_two().await;
    join_all((0..10).map(|_| app.create_member(&group, "Cy"))).await;

    member
        .remove_member(&group, &member)
        .await
        .assert_status(204);
    app.create_member(&group, "Di").await;

    let full_group = creator.get_group(&group).await;
    let colors: HashSet<&Value> = get_members(&full_group)
        .iter()
        .map(|member| &member["color"])
        .collect();
    assert_eq!(colors.len(), 12);
}

#[tokio::test]
async fn concurrent_joins_stop_at_50_members() {
    let app = TestApp::start().await;
    let creator = app.create_user("Ana").await;
    let group = creator.create_group().await;
    let users = join_all((0..55).map(|_| app.create_user("Ben"))).await;

    let responses = join_all(users.iter().map(|user| user.join_group(&group.invite_code))).await;

    assert_eq!(get_members(&creator.get_group(&group).await).len(), 50);
    responses
        .iter()
        .find(|response| response.status != 200)
        .unwrap()
        .assert_error(409, "group_full");
}

#[tokio::test]
async fn concurrent_creations_stop_at_20_groups() {
    let app = TestApp::start().await;
    let user = app.create_user("Ana").await;

    let responses =
        join_all((0..25).map(|_| user.client.post("/groups", json!({ "name": "Ski" })))).await;

    assert_eq!(
        (count_status(&responses, 200), count_status(&responses, 409)),
        (20, 5)
    );
}

#[tokio::test]
async fn user_in_20_groups_cannot_join_another() {
    let app = TestApp::start().await;
    let (group, ..) = app.create_group_of_two().await;
    let user = app.create_user("Cy").await;
    join_all((0..20).map(|_| user.create_group())).await;

    user.join_group(&group.invite_code)
        .await
        .assert_error(409, "group_limit_reached");
}

#[tokio::test]
async fn concurrent_attempts_stop_at_ten_an_hour() {
    let app = TestApp::start().await;
    let (group, ..) = app.create_group_of_two().await;
    let user = app.create_user("Cy").await;

    let responses = join_all((0..15).map(|_| user.join_group("AAAAAAAA"))).await;

    assert_eq!(count_status(&responses, 404), 10);
    app.clock.advance(Duration::from_mins(59));
    user.join_group(&group.invite_code)
        .await
        .assert_error(429, "rate_limited");
    app.clock.advance(Duration::from_mins(1));
    user.join_group(&group.invite_code).await.assert_status(200);
}
