use serde_json::{Value, json};

use crate::support::{MapPackage, TestApp, TestGroup, TestUser, merge_fields, remove_map};

async fn start_with_map() -> (TestApp, TestGroup, TestUser, TestUser) {
    let app = TestApp::start().await;
    MapPackage::new("festival").import_into(&app.data_directory);
    let (group, creator, member) = app.create_group_of_two().await;
    (app, group, creator, member)
}

/// Sets a meeting point with `overrides`, and returns the one that is stored afterwards.
async fn set_meeting_point(user: &TestUser, group: &TestGroup, overrides: Value) -> Value {
    let request = merge_fields(group.build_meeting_point(), overrides);
    user.connect()
        .await
        .emit_expecting_ok("meeting:set", request)
        .await;
    user.get_group(group).await["meetingPoint"].take()
}

#[tokio::test]
async fn pin_is_stored_with_its_author_and_time() {
    let (app, group, creator, member) = start_with_map().await;

    let stored_point = set_meeting_point(&member, &group, json!({ "setBy": creator.id })).await;

    let server_fields = json!({ "setBy": member.id, "setAt": app.clock.now() });
    assert_eq!(
        stored_point,
        merge_fields(group.build_meeting_point(), server_fields)
    );
}

#[tokio::test]
async fn pin_reaches_every_socket_of_the_group() {
    let (_app, group, creator, member) = start_with_map().await;
    let mut sockets = [member.connect().await, creator.connect().await];

    sockets[0]
        .emit_expecting_ok("meeting:set", group.build_meeting_point())
        .await;

    let mut stored_group = creator.get_group(&group).await;
    let expected = merge_fields(
        stored_group["meetingPoint"].take(),
        json!({ "revision": stored_group["revision"] }),
    );
    for socket in &mut sockets {
        assert_eq!(socket.wait_for_event("meeting:set").await, expected);
    }
}

#[tokio::test]
async fn area_needs_no_coordinates() {
    let (_app, group, creator, _) = start_with_map().await;
    let overrides = json!({ "areaId": "stage", "x": null, "y": null });
    assert_eq!(
        set_meeting_point(&creator, &group, overrides).await["areaId"],
        "stage"
    );
}

#[tokio::test]
async fn blank_label_replaces_the_previous_label_with_null() {
    let (_app, group, creator, member) = start_with_map().await;
    set_meeting_point(&creator, &group, json!({})).await;

    let stored_point = set_meeting_point(&member, &group, json!({ "label": " " })).await;

    assert_eq!(stored_point.get("label"), Some(&Value::Null));
}

#[tokio::test]
async fn clear_by_another_member_reaches_the_group() {
    let (_app, group, creator, member) = start_with_map().await;
    set_meeting_point(&creator, &group, json!({})).await;
    let mut socket = creator.connect().await;

    member
        .connect()
        .await
        .emit_expecting_ok("meeting:clear", json!({ "groupId": group.id }))
        .await;

    let stored_group = creator.get_group(&group).await;
    assert_eq!(stored_group["meetingPoint"], Value::Null);
    assert_eq!(
        socket.wait_for_event("meeting:clear").await,
        json!({ "groupId": group.id, "revision": stored_group["revision"] })
    );
}

#[tokio::test]
async fn writes_of_one_socket_apply_in_order() {
    let (_app, group, creator, _) = start_with_map().await;
    let events = vec![
        ("meeting:set", group.build_meeting_point()),
        ("meeting:clear", json!({ "groupId": group.id })),
    ];

    creator.connect().await.emit_batch(events).await;

    assert_eq!(creator.get_group(&group).await["meetingPoint"], Value::Null);
}

#[tokio::test]
async fn last_event_of_concurrent_writes_is_the_stored_point() {
    let (_app, group, creator, member) = start_with_map().await;
    let mut socket = creator.connect().await;

    tokio::join!(
        set_meeting_point(&creator, &group, json!({ "label": "North" })),
        set_meeting_point(&member, &group, json!({ "label": "South" })),
    );

    let events = socket.drain_events("meeting:set").await;
    assert_eq!(
        events[1]["label"],
        creator.get_group(&group).await["meetingPoint"]["label"]
    );
}

#[tokio::test]
async fn phone_with_an_earlier_map_version_can_set_a_point() {
    let (app, group, creator, _) = start_with_map().await;
    MapPackage::new("festival")
        .with_field("/name", "Renamed")
        .import_into(&app.data_directory);

    assert_eq!(
        set_meeting_point(&creator, &group, json!({})).await["mapVersion"],
        1
    );
}

#[tokio::test]
async fn phone_with_a_removed_map_can_set_a_point() {
    let (app, group, creator, _) = start_with_map().await;
    remove_map(&app.data_directory, "festival");

    let meeting_point = set_meeting_point(&creator, &group, json!({})).await;

    assert_eq!(meeting_point["mapId"], "festival");
}

#[tokio::test]
async fn invalid_point_is_refused() {
    let (_app, group, creator, _) = start_with_map().await;
    let mut socket = creator.connect().await;

    for (overrides, expected_code) in [
        (json!({ "x": null }), "invalid_request"),
        (json!({ "x": null, "y": null }), "invalid_request"),
        (json!({ "x": -1 }), "invalid_request"),
        (json!({ "y": 301 }), "invalid_request"),
        (json!({ "label": "a".repeat(41) }), "invalid_request"),
        (json!({ "mapVersion": 2 }), "invalid_request"),
        (json!({ "mapId": "unknown" }), "not_found"),
        (json!({ "floorId": "unknown" }), "not_found"),
        (json!({ "areaId": "unknown" }), "not_found"),
    ] {
        socket
            .emit_expecting_error(
                "meeting:set",
                merge_fields(group.build_meeting_point(), overrides),
                expected_code,
            )
            .await;
    }
}

#[tokio::test]
async fn non_member_can_neither_set_nor_clear() {
    let (app, group, ..) = start_with_map().await;
    let mut socket = app.create_user("Cy").await.connect().await;

    socket
        .emit_expecting_error("meeting:set", group.build_meeting_point(), "not_found")
        .await;
    socket
        .emit_expecting_error("meeting:clear", json!({ "groupId": group.id }), "not_found")
        .await;
}
