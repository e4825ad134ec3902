use serde_json::json;

use crate::support::{MapPackage, TestApp};

#[tokio::test]
async fn new_group_has_its_creator_as_the_only_member() {
    let app = TestApp::start().await;
    let creator = app.create_user("Ana").await;

    let group = creator.create_group().await;

    let expected = json!({
        "id": group.id,
        "name": "Ski",
        "creatorId": creator.id,
        "inviteCode": group.invite_code,
        "inviteUrl": format!("https://hereabouts.example/join/{}", group.invite_code),
        "createdAt": app.clock.now(),
        "revision": 1,
        "arrivalsOn": true,
        "members": [{
            "userId": creator.id,
            "displayName": "Ana",
            "color": "#FFB84D",
            "joinedAt": app.clock.now(),
            "shareSession": null,
        }],
        "map": null,
        "meetingPoint": null,
    });
    assert_eq!(creator.get_group(&group).await, expected);
}

#[tokio::test]
async fn new_group_reaches_the_sockets_of_its_creator() {
    let app = TestApp::start().await;
    let creator = app.create_user("Ana").await;
    let mut socket = creator.connect().await;

    let group = creator.create_group().await;

    assert_eq!(
        socket.wait_for_event("group:updated").await["groupId"],
        group.id
    );
}

#[tokio::test]
async fn group_name_has_1_to_40_graphemes() {
    let app = TestApp::start().await;
    let user = app.create_user("Ana").await;

    for (grapheme_count, expected_status) in [(0, 400), (1, 200), (40, 200), (41, 400)] {
        let name = "🇨🇭".repeat(grapheme_count);
        user.client
            .post("/groups", json!({ "name": name }))
            .await
            .assert_status(expected_status);
    }
}

#[tokio::test]
async fn list_has_only_the_groups_of_the_caller() {
    let app = TestApp::start().await;
    let (group, creator, member) = app.create_group_of_two().await;
    creator.create_group().await;

    let groups = member.client.get("/groups").await.expect_json();

    assert_eq!(groups, json!([member.get_group(&group).await]));
}

#[tokio::test]
async fn non_member_gets_not_found_from_every_group_route() {
    let app = TestApp::start().await;
    MapPackage::new("festival").import_into(&app.data_directory);
    let (group, _, member) = app.create_group_of_two().await;
    let non_member = app.create_user("Cy").await;
    let client = &non_member.client;
    let arrival = json!({ "mapId": "festival", "areaId": "stage" });

    for response in [
        client.get(&group.path).await,
        client.patch(&group.path, json!({ "name": "Mine" })).await,
        client.post(&group.build_path("invite"), json!({})).await,
        client
            .put(&group.build_path("map"), json!({ "mapId": "festival" }))
            .await,
        client
            .put(&group.build_path("share"), json!({ "endsAt": null }))
            .await,
        client.delete(&group.build_path("share")).await,
        client.post(&group.build_path("arrivals"), arrival).await,
        non_member.post_position(&group).await,
        non_member.set_arrivals_on(&group, false).await,
        non_member.remove_member(&group, &member).await,
        non_member.remove_member(&group, &non_member).await,
    ] {
        response.assert_error(404, "not_found");
    }
}

#[tokio::test]
async fn member_lacks_the_rights_of_the_creator() {
    let app = TestApp::start().await;
    let (group, creator, member) = app.create_group_of_two().await;

    for response in [
        member
            .client
            .patch(&group.path, json!({ "name": "Mine" }))
            .await,
        member
            .client
            .post(&group.build_path("invite"), json!({}))
            .await,
        member.remove_member(&group, &creator).await,
    ] {
        response.assert_error(403, "forbidden");
    }
}

#[tokio::test]
async fn rename_reaches_the_members_with_the_next_revision() {
    let app = TestApp::start().await;
    let (group, creator, member) = app.create_group_of_two().await;
    let revision = member.get_group(&group).await["revision"].as_i64().unwrap();
    let mut socket = member.connect().await;

    creator
        .client
        .patch(&group.path, json!({ "name": " Alps " }))
        .await
        .assert_status(200);

    let update = socket.wait_for_event("group:updated").await;
    assert_eq!(update["name"], "Alps");
    assert_eq!(update["revision"], revision + 1);
}

#[tokio::test]
async fn map_choice_of_any_member_reaches_the_group() {
    let app = TestApp::start().await;
    MapPackage::new("festival").import_into(&app.data_directory);
    let (group, creator, member) = app.create_group_of_two().await;
    let mut socket = creator.connect().await;

    member
        .client
        .put(&group.build_path("map"), json!({ "mapId": "festival" }))
        .await
        .assert_status(200);

    let catalog = app.client.get("/catalog").await.expect_json();
    assert_eq!(
        socket.wait_for_event("group:updated").await["map"],
        catalog[0]
    );
}

#[tokio::test]
async fn unknown_map_cannot_be_chosen() {
    let app = TestApp::start().await;
    let (group, creator, _) = app.create_group_of_two().await;

    creator
        .client
        .put(&group.build_path("map"), json!({ "mapId": "unknown" }))
        .await
        .assert_error(404, "not_found");
}

#[tokio::test]
async fn arrivals_switch_reaches_only_the_devices_of_its_user() {
    let app = TestApp::start().await;
    let (group, creator, member) = app.create_group_of_two().await;
    let mut creator_socket = creator.connect().await;
    let mut member_socket = member.connect().await;

    member
        .set_arrivals_on(&group, false)
        .await
        .assert_status(200);

    assert_eq!(
        member_socket.wait_for_event("group:updated").await["arrivalsOn"],
        false
    );
    assert_eq!(creator_socket.drain_all_events().await, []);
}

#[tokio::test]
async fn arrivals_switch_of_another_member_is_forbidden() {
    let app = TestApp::start().await;
    let (group, creator, member) = app.create_group_of_two().await;

    creator
        .client
        .patch(
            &group.build_member_path(&member),
            json!({ "arrivalsOn": false }),
        )
        .await
        .assert_error(403, "forbidden");
}
