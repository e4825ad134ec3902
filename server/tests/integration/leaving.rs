use serde_json::json;

use crate::support::TestApp;

#[tokio::test]
async fn removed_member_receives_the_removal_and_nothing_after_it() {
    let app = TestApp::start().await;
    let (group, creator, member) = app.create_group_of_two().await;
    creator.start_sharing(&group, None).await;
    let mut socket = member.connect().await;

    creator
        .remove_member(&group, &member)
        .await
        .assert_status(204);
    creator.post_position(&group).await.assert_status(204);

    let removal = json!({ "groupId": group.id, "userId": member.id });
    assert_eq!(
        socket.drain_all_events().await,
        [("member:removed".to_owned(), removal)]
    );
}

#[tokio::test]
async fn member_who_left_receives_no_position() {
    let app = TestApp::start().await;
    let (group, creator, member) = app.create_group_of_two().await;
    creator.start_sharing(&group, None).await;
    let mut socket = member.connect().await;

    member
        .remove_member(&group, &member)
        .await
        .assert_status(204);
    creator.post_position(&group).await.assert_status(204);

    assert!(socket.drain_events("position").await.is_empty());
}

#[tokio::test]
async fn socket_that_connects_during_the_removal_receives_no_position() {
    let app = TestApp::start().await;
    for _ in 0..20 {
        let (group, creator, member) = app.create_group_of_two().await;
        creator.start_sharing(&group, None).await;

        let (mut socket, _) =
            tokio::join!(member.connect(), creator.remove_member(&group, &member));
        creator.post_position(&group).await.assert_status(204);

        assert!(socket.drain_events("position").await.is_empty());
    }
}

#[tokio::test]
async fn remaining_members_are_told_of_a_removal() {
    let app = TestApp::start().await;
    let (group, creator, member) = app.create_group_of_two().await;
    let mut socket = creator.connect().await;

    creator
        .remove_member(&group, &member)
        .await
        .assert_status(204);

    assert_eq!(
        socket.wait_for_event("member:removed").await["userId"],
        member.id
    );
    assert_eq!(
        socket.wait_for_event("group:updated").await["members"]
            .as_array()
            .unwrap()
            .len(),
        1
    );
}

#[tokio::test]
async fn removed_member_cannot_publish() {
    let app = TestApp::start().await;
    let (group, creator, member) = app.create_group_of_two().await;
    member.start_sharing(&group, None).await;

    creator
        .remove_member(&group, &member)
        .await
        .assert_status(204);

    member
        .post_position(&group)
        .await
        .assert_error(404, "not_found");
}

#[tokio::test]
async fn removed_member_cannot_rejoin_with_the_old_code() {
    let app = TestApp::start().await;
    let (group, creator, member) = app.create_group_of_two().await;

    creator
        .remove_member(&group, &member)
        .await
        .assert_status(204);

    member
        .join_group(&group.invite_code)
        .await
        .assert_error(404, "invite_not_found");
}

#[tokio::test]
async fn removal_of_a_non_member_changes_nothing() {
    let app = TestApp::start().await;
    let (group, creator, _) = app.create_group_of_two().await;
    let expected = creator.get_group(&group).await;

    creator
        .remove_member(&group, &app.create_user("Cy").await)
        .await
        .assert_error(404, "not_found");

    assert_eq!(creator.get_group(&group).await, expected);
}

#[tokio::test]
async fn share_does_not_resume_after_leaving_and_rejoining() {
    let app = TestApp::start().await;
    let (group, _, member) = app.create_group_of_two().await;
    member.start_sharing(&group, None).await;

    member
        .remove_member(&group, &member)
        .await
        .assert_status(204);
    member
        .join_group(&group.invite_code)
        .await
        .assert_status(200);

    member
        .post_position(&group)
        .await
        .assert_error(409, "share_session_inactive");
}

#[tokio::test]
async fn group_of_a_leaving_creator_passes_to_the_longest_standing_member() {
    let app = TestApp::start().await;
    let (group, creator, member) = app.create_group_of_two().await;
    for _ in 0..5 {
        app.create_member(&group, "Cy").await;
    }

    creator
        .remove_member(&group, &creator)
        .await
        .assert_status(204);

    assert_eq!(member.get_group(&group).await["creatorId"], member.id);
}

#[tokio::test]
async fn group_is_deleted_when_its_last_member_leaves() {
    let app = TestApp::start().await;
    let creator = app.create_user("Ana").await;
    let group = creator.create_group().await;

    creator
        .remove_member(&group, &creator)
        .await
        .assert_status(204);

    creator
        .join_group(&group.invite_code)
        .await
        .assert_error(404, "invite_not_found");
}
