use std::fs;
use std::path::Path;
use std::time::Duration;

use diesel::{QueryDsl, RunQueryDsl, SqliteConnection};
use hereabouts_server::clock::{Clock, SystemClock};
use hereabouts_server::db::open_connection;
use hereabouts_server::error::ApiResult;
use hereabouts_server::schema::{auth_sessions, sign_in_codes, value_slots};
use hereabouts_server::users::queries::{delete_user, find_or_insert_user, update_push_token};
use rand::rngs::StdRng;
use rand::seq::SliceRandom;
use rand::{RngExt, SeedableRng};
use serde_json::json;
use tempfile::tempdir;

use crate::support::{
    MapPackage, ProcessOptions, ServerProcess, SmtpBehavior, TestApp, merge_fields,
};

const PHONE_NUMBER: &str = "+12025550100";

/// Concatenates every file under `directory`.
fn read_all_files(directory: &Path) -> Vec<u8> {
    let paths = fs::read_dir(directory)
        .unwrap()
        .map(|entry| entry.unwrap().path());
    paths
        .flat_map(|path| {
            if path.is_dir() {
                read_all_files(&path)
            } else {
                fs::read(path).unwrap()
            }
        })
        .collect()
}

fn contains_bytes(content: &[u8], pattern: impl AsRef<[u8]>) -> bool {
    content
        .windows(pattern.as_ref().len())
        .any(|window| window == pattern.as_ref())
}

#[tokio::test]
async fn no_position_number_code_or_token_is_stored_or_logged() {
    let data_directory = tempdir().unwrap();
    MapPackage::new("festival").import_into(&data_directory);
    let options = ProcessOptions {
        variables: &[("LOG_LEVEL", "trace")],
        shell_setup: "export RUST_LOG=trace",
    };
    let server = ServerProcess::try_start(&data_directory, options)
        .await
        .unwrap();
    let friend = server.sign_in("+12025550101", "Ben").await;
    let sender = server.sign_in(PHONE_NUMBER, "Ana").await;
    let code = server.smtp_server.get_latest_code();
    let group = sender.create_group().await;
    friend
        .join_group(&group.invite_code)
        .await
        .assert_status(200);
    sender.start_sharing(&group, None).await;
    let mut friend_socket = friend.connect().await;
    let mut sender_socket = sender.connect().await;

    let position = group.build_position();
    for payload in [
        position.clone(),
        merge_fields(
            position.clone(),
            json!({ "lat": position["lat"].to_string() }),
        ),
    ] {
        sender_socket.emit("publish", payload.clone()).await;
        sender
            .client
            .post(&group.build_path("positions"), payload)
            .await;
    }
    assert_eq!(friend_socket.drain_events("position").await.len(), 2);
    server
        .smtp_server
        .set_behavior(SmtpBehavior::RejectRecipient);
    server
        .client
        .post("/auth/request-code", json!({ "phoneNumber": PHONE_NUMBER }))
        .await
        .assert_status(503);

    // The timestamp that starts each line could contain the code by chance.
    let log: String = server
        .read_log()
        .lines()
        .map(|line| line.split_once(' ').unwrap().1)
        .collect();
    assert!(
        log.contains("/groups/{id}/positions"),
        "the log is not verbose: {log}"
    );
    let content = [read_all_files(data_directory.path()), log.into_bytes()].concat();
    for secret in [&PHONE_NUMBER[2..], &code, &sender.token] {
        assert!(!contains_bytes(&content, secret), "found {secret}");
    }
    for coordinate in ["lat", "lon"].map(|field| position[field].as_f64().unwrap()) {
        assert!(
            !contains_bytes(&content, &coordinate.to_string()[..8]),
            "found {coordinate}"
        );
        assert!(
            !contains_bytes(&content, coordinate.to_be_bytes()),
            "found {coordinate} as a double"
        );
    }
}

#[tokio::test]
async fn deleted_account_is_in_no_file() {
    let data_directory = tempdir().unwrap();
    let server = ServerProcess::start(&data_directory).await;
    let user = server.sign_in(PHONE_NUMBER, "Previous display name").await;
    let phone_hash: String = value_slots::table
        .select(value_slots::value)
        .first(&mut open_connection(data_directory.path()).unwrap())
        .unwrap();
    assert_eq!(phone_hash.len(), 64);
    user.client
        .patch(
            "/me",
            json!({ "displayName": "Current name", "pushToken": "device-token" }),
        )
        .await
        .assert_status(200);
    let group = user.create_group().await;
    user.start_sharing(&group, None).await;
    server
        .sign_in("+12025550101", "Remaining member")
        .await
        .join_group(&group.invite_code)
        .await
        .assert_status(200);

    user.client.delete("/me").await.assert_status(204);

    let content = read_all_files(data_directory.path());
    assert!(contains_bytes(&content, "Remaining member"));
    for text in [
        "Previous display name",
        "Current name",
        "device-token",
        &phone_hash,
        &user.id,
    ] {
        assert!(!contains_bytes(&content, text), "found {text}");
    }
}

/// Creates, changes and deletes enough users that SQLite rebalances its pages many times.
fn insert_and_delete_users(connection: &mut SqliteConnection) -> ApiResult<()> {
    let mut random = StdRng::seed_from_u64(1);
    let mut deleted_ids = Vec::new();
    for index in 0..8000 {
        let marker = if index % 4 == 0 {
            "retained"
        } else {
            "deleted"
        };
        let phone_hash = format!("{:032x}{marker:>32}", random.random::<u128>());
        let user = find_or_insert_user(connection, &phone_hash, SystemClock.now())?;
        for _ in 0..2 {
            let push_token = marker.repeat(random.random_range(1..60));
            update_push_token(connection, user.id, Some(&push_token.try_into().unwrap()))?;
        }
        deleted_ids.extend((marker == "deleted").then_some(user.id));
    }
    deleted_ids.shuffle(&mut random);
    for id in deleted_ids {
        delete_user(connection, id)?;
    }
    Ok(())
}

#[tokio::test]
async fn page_rebalancing_leaves_no_copy_of_a_deleted_account() {
    let app = TestApp::start().await;
    let database = &app.state.database;

    database.write(insert_and_delete_users).await.unwrap();
    database.truncate_write_ahead_log().await;

    let content = read_all_files(app.data_directory.path());
    assert!(contains_bytes(&content, "retained"));
    assert!(!contains_bytes(&content, "deleted"));
}

#[tokio::test]
async fn purge_deletes_expired_codes_and_auth_sessions() {
    let app = TestApp::start().await;
    app.create_user("Ana").await;
    app.client
        .post("/auth/request-code", json!({ "phoneNumber": PHONE_NUMBER }))
        .await
        .assert_status(204);
    let connection = &mut open_connection(app.data_directory.path()).unwrap();

    for (elapsed_time, expected_counts) in [
        (Duration::ZERO, (1, 1)),
        (Duration::from_mins(10), (0, 1)),
        (Duration::from_hours(90 * 24), (0, 0)),
    ] {
        app.clock.advance(elapsed_time);
        app.run_purge_job().await;

        let code_count: i64 = sign_in_codes::table.count().get_result(connection).unwrap();
        let session_count: i64 = auth_sessions::table.count().get_result(connection).unwrap();
        assert_eq!((code_count, session_count), expected_counts);
    }
}
