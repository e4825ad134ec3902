use std::time::Duration;

use serde_json::{Value, json};

use crate::support::{TestApp, merge_fields};

/// Publishes a position with `overrides`, and returns the sender's id and the delivered message.
async fn relay_position(app: &TestApp, overrides: Value) -> (String, Value) {
    let (group, sender, friend) = app.create_group_of_two().await;
    sender.start_sharing(&group, None).await;
    let mut friend_socket = friend.connect().await;
    sender
        .connect()
        .await
        .emit_expecting_ok("publish", merge_fields(group.build_position(), overrides))
        .await;
    (sender.id, friend_socket.wait_for_event("position").await)
}

#[tokio::test]
async fn socket_and_http_deliver_the_same_message() {
    let app = TestApp::start().await;
    let (group, sender, friend) = app.create_group_of_two().await;
    sender.start_sharing(&group, None).await;
    let mut friend_socket = friend.connect().await;

    sender
        .connect()
        .await
        .emit_expecting_ok("publish", group.build_position())
        .await;
    sender.post_position(&group).await.assert_status(204);

    let expected = merge_fields(group.build_position(), json!({ "userId": sender.id }));
    assert_eq!(
        friend_socket.drain_events("position").await,
        [expected.clone(), expected]
    );
}

#[tokio::test]
async fn sender_does_not_receive_their_own_position() {
    let app = TestApp::start().await;
    let (group, sender, _) = app.create_group_of_two().await;
    sender.start_sharing(&group, None).await;
    let mut sender_socket = sender.connect().await;

    sender.post_position(&group).await.assert_status(204);

    assert!(sender_socket.drain_events("position").await.is_empty());
}

#[tokio::test]
async fn position_stays_in_its_group() {
    let app = TestApp::start().await;
    let (_, sender, friend) = app.create_group_of_two().await;
    let other_group = sender.create_group().await;
    sender.start_sharing(&other_group, None).await;
    let mut friend_socket = friend.connect().await;

    sender.post_position(&other_group).await.assert_status(204);

    assert_eq!(friend_socket.drain_all_events().await, []);
}

#[tokio::test]
async fn share_with_one_group_permits_no_publish_to_another() {
    let app = TestApp::start().await;
    let (group, sender, _) = app.create_group_of_two().await;
    sender
        .start_sharing(&sender.create_group().await, None)
        .await;

    sender
        .connect()
        .await
        .emit_expecting_error("publish", group.build_position(), "share_session_inactive")
        .await;
}

#[tokio::test]
async fn non_member_cannot_publish() {
    let app = TestApp::start().await;
    let (group, ..) = app.create_group_of_two().await;
    let non_member = app.create_user("Cy").await;

    non_member
        .connect()
        .await
        .emit_expecting_error("publish", group.build_position(), "not_found")
        .await;
}

#[tokio::test]
async fn socket_receives_a_group_that_its_user_joins_later() {
    let app = TestApp::start().await;
    let (group, sender, _) = app.create_group_of_two().await;
    sender.start_sharing(&group, None).await;
    let new_member = app.create_user("Cy").await;
    let mut socket = new_member.connect().await;

    new_member
        .join_group(&group.invite_code)
        .await
        .assert_status(200);
    sender.post_position(&group).await.assert_status(204);

    assert_eq!(socket.drain_events("position").await.len(), 1);
}

#[tokio::test]
async fn position_is_not_replayed_to_a_later_socket() {
    let app = TestApp::start().await;
    let (group, sender, friend) = app.create_group_of_two().await;
    sender.start_sharing(&group, None).await;
    sender.post_position(&group).await.assert_status(204);

    assert_eq!(friend.connect().await.drain_all_events().await, []);
}

#[tokio::test]
async fn user_id_comes_from_the_token() {
    let app = TestApp::start().await;
    let (sender_id, message) = relay_position(&app, json!({ "userId": "someone-else" })).await;
    assert_eq!(message["userId"], sender_id);
}

#[tokio::test]
async fn future_fix_time_is_limited_to_the_server_time() {
    let app = TestApp::start().await;
    let (_, message) = relay_position(
        &app,
        json!({ "ts": app.clock.now() + Duration::from_mins(5) }),
    )
    .await;
    assert_eq!(message["ts"], json!(app.clock.now()));
}

#[tokio::test]
async fn invalid_position_is_refused() {
    let app = TestApp::start().await;
    let (group, sender, _) = app.create_group_of_two().await;
    sender.start_sharing(&group, None).await;
    let mut socket = sender.connect().await;

    for overrides in [
        json!({ "lat": 90.1 }),
        json!({ "lat": "42" }),
        json!({ "lon": -180.1 }),
        json!({ "lon": null }),
        json!({ "accuracyM": -1 }),
        json!({ "floorLevel": 0.5 }),
        json!({ "mapId": "../festival" }),
        json!({ "ts": "yesterday" }),
        json!({ "groupId": 7 }),
    ] {
        let position = merge_fields(group.build_position(), overrides);
        socket
            .emit_expecting_error("publish", position.clone(), "invalid_request")
            .await;
        sender
            .client
            .post(&group.build_path("positions"), position)
            .await
            .assert_error(400, "invalid_request");
    }
}

#[tokio::test]
async fn posted_position_must_name_the_group_of_the_path() {
    let app = TestApp::start().await;
    let (group, sender, _) = app.create_group_of_two().await;
    sender.start_sharing(&group, None).await;
    let other_path = sender.create_group().await.build_path("positions");

    sender
        .client
        .post(&other_path, group.build_position())
        .await
        .assert_error(400, "invalid_request");
}

#[tokio::test]
async fn user_can_publish_200_positions_in_ten_seconds() {
    let app = TestApp::start().await;
    let (group, sender, _) = app.create_group_of_two().await;
    sender.start_sharing(&group, None).await;
    let mut socket = sender.connect().await;

    let acknowledgements = socket
        .emit_batch(vec![("publish", group.build_position()); 200])
        .await;

    assert_eq!(acknowledgements, vec![json!({ "ok": true }); 200]);
    socket
        .emit_expecting_error("publish", group.build_position(), "rate_limited")
        .await;
    sender
        .post_position(&group)
        .await
        .assert_error(429, "rate_limited");
    app.clock.advance(Duration::from_secs(10));
    socket
        .emit_expecting_ok("publish", group.build_position())
        .await;
}

#[tokio::test]
async fn connecting_member_triggers_a_position_request() {
    let app = TestApp::start().await;
    let (group, sender, friend) = app.create_group_of_two().await;
    sender.start_sharing(&group, None).await;
    let mut sender_socket = sender.connect().await;

    let _friend_socket = friend.connect().await;

    assert_eq!(
        sender_socket.wait_for_event("position:request").await,
        json!({ "groupId": group.id })
    );
}

#[tokio::test]
async fn joining_member_triggers_a_position_request_to_sharing_members_only() {
    let app = TestApp::start().await;
    let (group, sender, friend) = app.create_group_of_two().await;
    let mut friend_socket = friend.connect().await;
    let mut sender_socket = sender.connect().await;
    sender.start_sharing(&group, None).await;

    app.create_member(&group, "Cy").await;

    assert_eq!(
        sender_socket.drain_events("position:request").await.len(),
        1
    );
    assert_eq!(
        friend_socket.drain_events("position:request").await.len(),
        0
    );
}
