use std::cell::Cell;
use std::time::Duration;

use diesel::connection::SimpleConnection;
use futures_util::future::join_all;
use hereabouts_server::clock::{Clock, SystemClock};
use hereabouts_server::db::open_connection;
use reqwest::Method;
use serde_json::json;
use tempfile::tempdir;
use tokio::net::TcpStream;

use crate::support::{ProcessOptions, ServerProcess, TestApp, wait_until};

/// SQLite reports a page limit with the same error as a full disk.
async fn set_max_page_count(app: &TestApp, page_count: u32) {
    // `VACUUM` removes the free pages, which a write could use without growing the file.
    let statement = format!("VACUUM; PRAGMA max_page_count = {page_count}");
    app.state
        .database
        .run_on_writer(move |connection| Ok(connection.batch_execute(&statement)?))
        .await
        .unwrap();
}

#[tokio::test]
async fn sigkill_during_writes_loses_no_acknowledged_write() {
    let data_directory = tempdir().unwrap();
    let mut server = ServerProcess::start(&data_directory).await;
    let user = server.sign_in("+12025550100", "Ana").await;
    let group = user.create_group().await;
    let acknowledged_count = Cell::new(0);

    let rename_until_killed = async {
        loop {
            let body = json!({ "name": (acknowledged_count.get() + 1).to_string() });
            let request = user
                .client
                .build_request(Method::PATCH, &group.path)
                .json(&body);
            let Ok(response) = request.send().await else {
                break;
            };
            assert_eq!(response.status(), 200);
            acknowledged_count.update(|count| count + 1);
        }
    };
    let kill_server = async {
        wait_until(|| acknowledged_count.get() >= 30).await;
        server.stop_with_signal("KILL").await;
    };
    tokio::join!(rename_until_killed, kill_server);

    let server = ServerProcess::start(&data_directory).await;
    let stored_group = server.attach_user(&user).get_group(&group).await;
    let stored_count: u32 = stored_group["name"].as_str().unwrap().parse().unwrap();
    assert!(stored_count >= acknowledged_count.get());
}

#[tokio::test]
async fn running_share_continues_after_a_restart() {
    let data_directory = tempdir().unwrap();
    let mut server = ServerProcess::start(&data_directory).await;
    let sender = server.sign_in("+12025550100", "Ana").await;
    let friend = server.sign_in("+12025550101", "Ben").await;
    let group = sender.create_group().await;
    friend
        .join_group(&group.invite_code)
        .await
        .assert_status(200);
    sender
        .start_sharing(&group, Some(SystemClock.now() + Duration::from_hours(1)))
        .await;

    server.stop_with_signal("KILL").await;
    let server = ServerProcess::start(&data_directory).await;

    let mut socket = server.attach_user(&friend).connect().await;
    server
        .attach_user(&sender)
        .post_position(&group)
        .await
        .assert_status(204);
    assert_eq!(socket.wait_for_event("position").await["userId"], sender.id);
}

#[tokio::test]
async fn share_that_ended_during_the_downtime_is_expired() {
    let mut app = TestApp::start().await;
    let (group, sender, _) = app.create_group_of_two().await;
    // The fake clock stays before this time; the system clock of the next server is after it.
    sender
        .start_sharing(&group, Some(app.clock.now() + Duration::from_millis(1)))
        .await;

    app.shut_down();
    let server = ServerProcess::start(&app.data_directory).await;

    server
        .attach_user(&sender)
        .post_position(&group)
        .await
        .assert_error(409, "share_session_inactive");
}

#[tokio::test]
async fn stopped_share_stays_stopped_in_the_next_process() {
    let mut app = TestApp::start().await;
    let (group, sender, _) = app.create_group_of_two().await;
    sender.start_sharing(&group, None).await;
    sender
        .client
        .delete(&group.build_path("share"))
        .await
        .assert_status(204);

    app.shut_down();
    let server = ServerProcess::start(&app.data_directory).await;

    server
        .attach_user(&sender)
        .post_position(&group)
        .await
        .assert_error(409, "share_session_inactive");
}

#[tokio::test]
async fn sigterm_closes_the_transports_and_exits_successfully() {
    let data_directory = tempdir().unwrap();
    let mut server = ServerProcess::start(&data_directory).await;
    let mut socket = server.sign_in("+12025550100", "Ana").await.connect().await;

    assert!(server.stop_with_signal("TERM").await.success());

    // A Socket.IO client does not reconnect after the DISCONNECT packet "41".
    assert!(!socket.wait_until_closed().await.contains(&"41".to_owned()));
}

#[tokio::test]
async fn locked_database_refuses_writes_until_it_is_unlocked() {
    let app = TestApp::start().await;
    let user = app.create_user("Ana").await;
    let mut other_connection = open_connection(app.data_directory.path()).unwrap();

    other_connection.batch_execute("BEGIN EXCLUSIVE").unwrap();
    user.client
        .post("/groups", json!({ "name": "Ski" }))
        .await
        .assert_error(503, "database_unavailable");

    other_connection.batch_execute("ROLLBACK").unwrap();
    user.client
        .post("/groups", json!({ "name": "Ski" }))
        .await
        .assert_status(200);
}

#[tokio::test]
async fn relay_works_while_the_database_is_locked() {
    let app = TestApp::start().await;
    let (group, sender, friend) = app.create_group_of_two().await;
    sender.start_sharing(&group, None).await;
    let mut other_connection = open_connection(app.data_directory.path()).unwrap();
    other_connection.batch_execute("BEGIN EXCLUSIVE").unwrap();

    let mut socket = friend.connect().await;
    sender
        .connect()
        .await
        .emit_expecting_ok("publish", group.build_position())
        .await;

    assert_eq!(socket.drain_events("position").await.len(), 1);
}

#[tokio::test]
async fn full_disk_refuses_writes_until_there_is_space() {
    let app = TestApp::start().await;
    let user = app.create_user("Ana").await;
    let large_update = json!({ "pushToken": "a".repeat(4096) });

    set_max_page_count(&app, 1).await;
    user.client
        .patch("/me", large_update.clone())
        .await
        .assert_error(503, "database_unavailable");

    set_max_page_count(&app, 1_000_000).await;
    user.client
        .patch("/me", large_update)
        .await
        .assert_status(200);
}

#[tokio::test]
async fn write_succeeds_after_a_commit_that_failed_for_lack_of_space() {
    let data_directory = tempdir().unwrap();
    // The write-ahead log reaches this file size limit after a few hundred pages.
    let options = ProcessOptions {
        shell_setup: "trap '' XFSZ; ulimit -f 1024",
        ..ProcessOptions::default()
    };
    let server = ServerProcess::try_start(&data_directory, options)
        .await
        .unwrap();
    let user = server.sign_in("+12025550100", "Ana").await;

    for write_index in 0.. {
        let push_token = format!("{write_index:04}").repeat(1000);
        let response = user
            .client
            .patch("/me", json!({ "pushToken": push_token }))
            .await;
        if response.status != 200 {
            response.assert_error(503, "database_unavailable");
            break;
        }
    }

    let mut other_connection = open_connection(data_directory.path()).unwrap();
    other_connection
        .batch_execute("PRAGMA wal_checkpoint(TRUNCATE)")
        .unwrap();
    user.set_display_name("Anna").await;
}

#[tokio::test]
async fn relay_accepts_again_after_running_out_of_file_descriptors() {
    let data_directory = tempdir().unwrap();
    let descriptor_limit = 72;
    let options = ProcessOptions {
        shell_setup: &format!("ulimit -n {descriptor_limit}"),
        ..ProcessOptions::default()
    };
    let server = ServerProcess::try_start(&data_directory, options)
        .await
        .unwrap();
    let user = server.sign_in("+12025550100", "Ana").await;

    let streams =
        join_all((0..descriptor_limit).map(|_| TcpStream::connect(server.relay_address))).await;
    wait_until(|| {
        server
            .read_log()
            .contains("cannot accept a relay connection")
    })
    .await;
    drop(streams);

    user.connect().await.set_foreground(true).await;
}
