use std::time::Duration;

use serde_json::json;

use crate::support::{RelayClient, TestApp, TestGroup, TestUser};

/// A sharing member, and the background socket of a friend who has received the first position.
struct Fixture {
    app: TestApp,
    group: TestGroup,
    sender: TestUser,
    friend: TestUser,
    socket: RelayClient,
}

impl Fixture {
    async fn start() -> Self {
        let app = TestApp::start().await;
        let (group, sender, friend) = app.create_group_of_two().await;
        sender.start_sharing(&group, None).await;
        let mut socket = friend.connect().await;
        socket.set_foreground(false).await;
        let mut fixture = Self {
            app,
            group,
            sender,
            friend,
            socket,
        };
        assert!(fixture.publish_and_check_delivery().await);
        fixture
    }

    /// Publishes one position, and returns whether the socket received it.
    async fn publish_and_check_delivery(&mut self) -> bool {
        self.sender
            .post_position(&self.group)
            .await
            .assert_status(204);
        !self.socket.drain_events("position").await.is_empty()
    }
}

#[tokio::test]
async fn next_position_is_delivered_after_55_seconds() {
    let mut fixture = Fixture::start().await;

    fixture.app.clock.advance(Duration::from_secs(54));
    assert!(!fixture.publish_and_check_delivery().await);
    fixture.app.clock.advance(Duration::from_secs(1));
    assert!(fixture.publish_and_check_delivery().await);
    assert!(!fixture.publish_and_check_delivery().await);
}

#[tokio::test]
async fn first_position_of_a_new_session_is_delivered() {
    let mut fixture = Fixture::start().await;
    fixture.sender.start_sharing(&fixture.group, None).await;
    assert!(fixture.publish_and_check_delivery().await);
}

#[tokio::test]
async fn change_to_the_group_does_not_restart_the_interval() {
    let mut fixture = Fixture::start().await;
    fixture.app.create_member(&fixture.group, "Cy").await;
    assert!(!fixture.publish_and_check_delivery().await);
}

#[tokio::test]
async fn foreground_socket_of_the_same_user_receives_every_position() {
    let mut fixture = Fixture::start().await;
    let mut foreground_socket = fixture.friend.connect().await;

    assert!(!fixture.publish_and_check_delivery().await);

    assert_eq!(foreground_socket.drain_events("position").await.len(), 1);
}

#[tokio::test]
async fn background_state_applies_to_a_group_joined_later() {
    let mut fixture = Fixture::start().await;
    fixture.group = fixture.sender.create_group().await;
    fixture.sender.start_sharing(&fixture.group, None).await;

    fixture
        .friend
        .join_group(&fixture.group.invite_code)
        .await
        .assert_status(200);

    assert!(fixture.publish_and_check_delivery().await);
    assert!(!fixture.publish_and_check_delivery().await);
}

#[tokio::test]
async fn other_events_are_delivered_as_usual() {
    let mut fixture = Fixture::start().await;
    fixture
        .sender
        .remove_member(&fixture.group, &fixture.friend)
        .await
        .assert_status(204);
    assert_eq!(fixture.socket.drain_events("member:removed").await.len(), 1);
}

#[tokio::test]
async fn return_to_the_foreground_resumes_delivery() {
    let mut fixture = Fixture::start().await;
    fixture.socket.set_foreground(true).await;
    assert!(fixture.publish_and_check_delivery().await);
}

#[tokio::test]
async fn return_to_the_foreground_triggers_a_position_request() {
    let mut fixture = Fixture::start().await;
    let mut sender_socket = fixture.sender.connect().await;

    fixture.socket.set_foreground(true).await;

    assert_eq!(
        sender_socket.drain_events("position:request").await,
        [json!({ "groupId": fixture.group.id })]
    );
}

#[tokio::test]
async fn state_changes_in_one_write_apply_in_order() {
    let mut fixture = Fixture::start().await;

    let events = [true, false].map(|value| ("foreground:set", json!({ "isForeground": value })));
    fixture.socket.emit_batch(events.into()).await;

    assert!(!fixture.publish_and_check_delivery().await);
}
