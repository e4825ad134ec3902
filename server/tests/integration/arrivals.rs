use std::time::Duration;

use futures_util::future::join_all;
use serde_json::json;

use crate::support::{ApiResponse, MapPackage, TestApp, TestGroup, TestUser, remove_map};

/// Returns a group, its sharing creator "Ana" and its member.
async fn start_with_share() -> (TestApp, TestGroup, TestUser, TestUser) {
    let app = TestApp::start().await;
    MapPackage::new("festival").import_into(&app.data_directory);
    let (group, sender, friend) = app.create_group_of_two().await;
    sender.start_sharing(&group, None).await;
    (app, group, sender, friend)
}

async fn post_arrival(user: &TestUser, group: &TestGroup, area_id: &str) -> ApiResponse {
    user.client
        .post(
            &group.build_path("arrivals"),
            json!({ "mapId": "festival", "areaId": area_id }),
        )
        .await
}

async fn arrive_at_stage(user: &TestUser, group: &TestGroup) {
    post_arrival(user, group, "stage").await.assert_status(204);
}

#[tokio::test]
async fn notification_names_the_member_and_the_area() {
    let (_app, group, sender, friend) = start_with_share().await;
    let mut socket = friend.connect().await;

    arrive_at_stage(&sender, &group).await;

    let expected = json!({
        "groupId": group.id,
        "text": "Ana arrived at Stage",
        "userId": sender.id,
        "displayName": "Ana",
        "areaName": "Stage",
    });
    assert_eq!(socket.drain_events("notification").await, [expected]);
}

#[tokio::test]
async fn background_socket_is_notified() {
    let (_app, group, sender, friend) = start_with_share().await;
    let mut socket = friend.connect().await;
    socket.set_foreground(false).await;

    arrive_at_stage(&sender, &group).await;

    assert_eq!(socket.drain_events("notification").await.len(), 1);
}

#[tokio::test]
async fn sender_is_not_notified() {
    let (_app, group, sender, _) = start_with_share().await;
    let mut socket = sender.connect().await;

    arrive_at_stage(&sender, &group).await;

    assert!(socket.drain_events("notification").await.is_empty());
}

#[tokio::test]
async fn member_with_arrivals_off_is_not_notified() {
    let (_app, group, sender, friend) = start_with_share().await;
    friend
        .set_arrivals_on(&group, false)
        .await
        .assert_status(200);
    let mut socket = friend.connect().await;

    arrive_at_stage(&sender, &group).await;

    assert!(socket.drain_events("notification").await.is_empty());
}

#[tokio::test]
async fn missed_notification_does_not_arrive_later() {
    let (_app, group, sender, friend) = start_with_share().await;
    arrive_at_stage(&sender, &group).await;
    assert!(
        friend
            .connect()
            .await
            .drain_events("notification")
            .await
            .is_empty()
    );
}

#[tokio::test]
async fn repeat_is_suppressed_for_15_minutes() {
    let (app, group, sender, friend) = start_with_share().await;
    arrive_at_stage(&sender, &group).await;
    let mut socket = friend.connect().await;

    for (elapsed_minutes, expected_count) in [(14, 0), (1, 1)] {
        app.clock.advance(Duration::from_mins(elapsed_minutes));
        app.run_purge_job().await;
        arrive_at_stage(&sender, &group).await;
        assert_eq!(
            socket.drain_events("notification").await.len(),
            expected_count
        );
    }
}

#[tokio::test]
async fn concurrent_reports_give_one_notification() {
    let (_app, group, sender, friend) = start_with_share().await;
    let mut socket = friend.connect().await;

    join_all((0..10).map(|_| arrive_at_stage(&sender, &group))).await;

    assert_eq!(socket.drain_events("notification").await.len(), 1);
}

#[tokio::test]
async fn each_friend_in_overlapping_groups_is_notified_once() {
    let (app, group, sender, friend) = start_with_share().await;
    let second_group = sender.create_group().await;
    sender.start_sharing(&second_group, None).await;
    friend
        .join_group(&second_group.invite_code)
        .await
        .assert_status(200);
    let second_friend = app.create_member(&second_group, "Cy").await;
    let sockets = [friend.connect().await, second_friend.connect().await];

    arrive_at_stage(&sender, &group).await;
    arrive_at_stage(&sender, &second_group).await;

    for mut socket in sockets {
        assert_eq!(socket.drain_events("notification").await.len(), 1);
    }
}

#[tokio::test]
async fn arrival_requires_an_active_share() {
    let (_app, group, _, friend) = start_with_share().await;
    post_arrival(&friend, &group, "stage")
        .await
        .assert_error(409, "share_session_inactive");
}

#[tokio::test]
async fn unknown_area_is_refused() {
    let (_app, group, sender, _) = start_with_share().await;
    post_arrival(&sender, &group, "unknown")
        .await
        .assert_error(404, "not_found");
}

#[tokio::test]
async fn arrival_on_an_installed_copy_of_a_removed_map_is_announced() {
    let (app, group, sender, friend) = start_with_share().await;
    let mut socket = friend.connect().await;
    remove_map(&app.data_directory, "festival");

    arrive_at_stage(&sender, &group).await;

    assert_eq!(socket.drain_events("notification").await.len(), 1);
}
