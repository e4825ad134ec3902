use std::time::Duration;

use serde_json::{Value, json};

use crate::support::{TestApp, TestGroup, TestUser, merge_fields};

const HOUR: Duration = Duration::from_hours(1);

async fn stop_session(user: &TestUser, group: &TestGroup, session: &Value) {
    let path = group.build_path(&format!(
        "share?sessionId={}",
        session["id"].as_str().unwrap()
    ));
    user.client.delete(&path).await.assert_status(204);
}

fn get_creator_session(group: &Value) -> &Value {
    &group["members"][0]["shareSession"]
}

#[tokio::test]
async fn new_session_reaches_the_group() {
    let app = TestApp::start().await;
    let (group, sender, friend) = app.create_group_of_two().await;
    let mut socket = friend.connect().await;

    let session = sender
        .start_sharing(&group, Some(app.clock.now() + HOUR))
        .await;

    let expected = json!({
        "id": session["id"],
        "groupId": group.id,
        "userId": sender.id,
        "startedAt": app.clock.now(),
        "endsAt": app.clock.now() + HOUR,
        "state": "active",
    });
    assert_eq!(session, expected);
    assert_eq!(
        get_creator_session(&socket.wait_for_event("group:updated").await),
        &expected
    );
}

#[tokio::test]
async fn end_time_must_be_in_the_future_or_explicitly_null() {
    let app = TestApp::start().await;
    let (group, sender, _) = app.create_group_of_two().await;

    for body in [
        json!({ "endsAt": app.clock.now() }),
        json!({ "endsAt": 3600 }),
        json!({}),
    ] {
        sender
            .client
            .put(&group.build_path("share"), body)
            .await
            .assert_error(400, "invalid_request");
    }
}

#[tokio::test]
async fn publish_is_refused_from_the_end_time_on() {
    let app = TestApp::start().await;
    let (group, sender, friend) = app.create_group_of_two().await;
    let millisecond = Duration::from_millis(1);
    sender
        .start_sharing(&group, Some(app.clock.now() + HOUR))
        .await;
    let mut socket = friend.connect().await;

    app.clock.advance(HOUR - millisecond);
    sender.post_position(&group).await.assert_status(204);
    app.clock.advance(millisecond);
    sender
        .post_position(&group)
        .await
        .assert_error(409, "share_session_inactive");

    assert_eq!(socket.drain_events("position").await.len(), 1);
}

#[tokio::test]
async fn group_is_told_of_the_expiry_while_the_sender_is_offline() {
    let app = TestApp::start().await;
    let (group, sender, friend) = app.create_group_of_two().await;
    sender
        .start_sharing(&group, Some(app.clock.now() + HOUR))
        .await;
    let mut socket = friend.connect().await;

    app.clock.advance(HOUR);

    assert_eq!(
        get_creator_session(&socket.wait_for_event("group:updated").await)["state"],
        "expired"
    );
}

#[tokio::test]
async fn session_reads_as_expired_without_waiting_for_the_job() {
    let app = TestApp::start().await;
    let (group, sender, friend) = app.create_group_of_two().await;
    sender
        .start_sharing(&group, Some(app.clock.now() + HOUR))
        .await;

    app.clock.advance(HOUR);

    assert_eq!(
        get_creator_session(&friend.get_group(&group).await)["state"],
        "expired"
    );
}

#[tokio::test]
async fn session_without_an_end_time_does_not_expire() {
    let app = TestApp::start().await;
    let (group, sender, _) = app.create_group_of_two().await;
    sender.start_sharing(&group, None).await;

    app.clock.advance(1000 * HOUR);

    sender.post_position(&group).await.assert_status(204);
}

#[tokio::test]
async fn running_share_can_be_shortened() {
    let app = TestApp::start().await;
    let (group, sender, _) = app.create_group_of_two().await;
    sender.start_sharing(&group, None).await;

    sender
        .start_sharing(&group, Some(app.clock.now() + HOUR))
        .await;
    app.clock.advance(HOUR);

    sender
        .post_position(&group)
        .await
        .assert_error(409, "share_session_inactive");
}

#[tokio::test]
async fn stop_reaches_the_group() {
    let app = TestApp::start().await;
    let (group, sender, friend) = app.create_group_of_two().await;
    sender.start_sharing(&group, None).await;
    let mut socket = friend.connect().await;

    sender
        .client
        .delete(&group.build_path("share"))
        .await
        .assert_status(204);

    assert_eq!(
        get_creator_session(&socket.wait_for_event("group:updated").await)["state"],
        "stopped"
    );
}

#[tokio::test]
async fn publish_is_refused_after_a_stop() {
    let app = TestApp::start().await;
    let (group, sender, _) = app.create_group_of_two().await;
    let session = sender.start_sharing(&group, None).await;

    stop_session(&sender, &group, &session).await;

    sender
        .post_position(&group)
        .await
        .assert_error(409, "share_session_inactive");
}

#[tokio::test]
async fn delayed_stop_does_not_end_a_newer_session() {
    let app = TestApp::start().await;
    let (group, sender, _) = app.create_group_of_two().await;
    let old_session = sender.start_sharing(&group, None).await;
    sender.start_sharing(&group, None).await;

    stop_session(&sender, &group, &old_session).await;

    sender.post_position(&group).await.assert_status(204);
}

#[tokio::test]
async fn only_the_current_session_id_may_publish() {
    let app = TestApp::start().await;
    let (group, sender, _) = app.create_group_of_two().await;
    let old_session = sender.start_sharing(&group, None).await;
    let new_session = sender.start_sharing(&group, None).await;
    let build_position = |session: Value| {
        merge_fields(
            group.build_position(),
            json!({ "sessionId": session["id"] }),
        )
    };
    let mut socket = sender.connect().await;

    socket
        .emit_expecting_error(
            "publish",
            build_position(old_session),
            "share_session_inactive",
        )
        .await;
    socket
        .emit_expecting_ok("publish", build_position(new_session))
        .await;
}
