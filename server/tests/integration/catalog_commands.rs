use std::fs;
use std::path::Path;
use std::process::{Command, Output, Stdio};
use std::thread;

use serde_json::json;

use crate::support::{MapPackage, TestApp, remove_map};

fn build_catalog_command(data_directory: impl AsRef<Path>, arguments: &[&str]) -> Command {
    let mut command = Command::new(env!("CARGO_BIN_EXE_hereabouts-server"));
    command
        .arg("catalog")
        .args(arguments)
        .env_clear()
        .env("HEREABOUTS_DATA_DIRECTORY", data_directory.as_ref())
        .stdout(Stdio::piped())
        .stderr(Stdio::piped());
    command
}

fn build_import_command(data_directory: impl AsRef<Path>, package: &MapPackage) -> Command {
    build_catalog_command(
        data_directory,
        &["import", package.path().to_str().unwrap()],
    )
}

#[track_caller]
fn expect_stdout(output: Output) -> String {
    assert!(
        output.status.success(),
        "{}",
        String::from_utf8_lossy(&output.stderr)
    );
    String::from_utf8(output.stdout).unwrap()
}

fn create_renamed_package(name: &str) -> MapPackage {
    MapPackage::new("festival").with_field("/name", name)
}

#[tokio::test]
async fn import_reaches_a_running_server() {
    let app = TestApp::start().await;

    let output = build_import_command(&app.data_directory, &MapPackage::new("festival")).output();

    assert_eq!(
        expect_stdout(output.unwrap()),
        "Imported festival as version 1.\n"
    );
    app.client.get("/maps/festival").await.assert_status(200);
}

#[test]
fn unchanged_package_keeps_its_version() {
    let data_directory = tempfile::tempdir().unwrap();
    MapPackage::new("festival").import_into(&data_directory);

    let outcome = MapPackage::new("festival").import_into(&data_directory);

    assert_eq!((outcome.version, outcome.is_changed), (1, false));
}

#[test]
fn changed_manifest_raises_the_version() {
    let data_directory = tempfile::tempdir().unwrap();
    MapPackage::new("festival").import_into(&data_directory);

    let outcome = create_renamed_package("Renamed").import_into(&data_directory);

    assert_eq!(outcome.version, 2);
}

#[test]
fn changed_image_of_the_same_file_size_raises_the_version() {
    let data_directory = tempfile::tempdir().unwrap();
    MapPackage::new("festival").import_into(&data_directory);

    let outcome = MapPackage::new("festival")
        .with_image("thumbnail.png", 80, 60)
        .import_into(&data_directory);

    assert_eq!(outcome.version, 2);
}

#[tokio::test]
async fn import_restores_lost_images() {
    let app = TestApp::start().await;
    MapPackage::new("festival").import_into(&app.data_directory);
    fs::remove_dir_all(app.data_directory.path().join("maps")).unwrap();

    MapPackage::new("festival").import_into(&app.data_directory);

    app.client
        .get("/img/festival/2/thumbnail.png")
        .await
        .assert_status(200);
}

#[tokio::test]
async fn failed_import_leaves_the_catalog_unchanged() {
    let app = TestApp::start().await;
    MapPackage::new("festival").import_into(&app.data_directory);
    let expected_map = app.client.get("/maps/festival").await.expect_json();
    let package = create_renamed_package("Renamed");
    fs::remove_file(package.path().join("floors/ground.png")).unwrap();

    let output = build_import_command(&app.data_directory, &package)
        .output()
        .unwrap();

    assert_eq!(output.status.code(), Some(1));
    assert_eq!(
        app.client.get("/maps/festival").await.expect_json(),
        expected_map
    );
    assert!(!app.data_directory.path().join("maps/.staging").exists());
}

#[tokio::test]
async fn import_killed_while_copying_leaves_the_catalog_unchanged() {
    let app = TestApp::start().await;
    MapPackage::new("festival").import_into(&app.data_directory);
    let expected_map = app.client.get("/maps/festival").await.expect_json();
    let package = MapPackage::new("festival").with_tiles(16_384);
    let staging_directory = app.data_directory.path().join("maps/.staging");

    let mut process = build_import_command(&app.data_directory, &package)
        .spawn()
        .unwrap();
    while !staging_directory.exists() && process.try_wait().unwrap().is_none() {
        thread::yield_now();
    }
    process.kill().unwrap();
    process.wait().unwrap();

    assert_eq!(
        app.client.get("/maps/festival").await.expect_json(),
        expected_map
    );
    assert_eq!(
        create_renamed_package("Renamed")
            .import_into(&app.data_directory)
            .version,
        2
    );
}

#[tokio::test]
async fn files_of_an_import_killed_before_its_commit_are_never_served() {
    let app = TestApp::start().await;
    MapPackage::new("festival").import_into(&app.data_directory);
    let uncommitted_directory = app.data_directory.path().join("maps/festival/2");
    fs::create_dir(&uncommitted_directory).unwrap();
    fs::write(uncommitted_directory.join("stale.png"), "stale").unwrap();

    app.client
        .get("/img/festival/2/stale.png")
        .await
        .assert_status(404);
    create_renamed_package("Renamed").import_into(&app.data_directory);
    app.client
        .get("/img/festival/2/stale.png")
        .await
        .assert_status(404);
}

#[test]
fn concurrent_imports_get_consecutive_versions() {
    let data_directory = tempfile::tempdir().unwrap();
    let packages = ["A", "B", "C", "D"].map(create_renamed_package);

    let processes = packages.each_ref().map(|package| {
        build_import_command(&data_directory, package)
            .spawn()
            .unwrap()
    });
    let mut outputs = processes.map(|process| expect_stdout(process.wait_with_output().unwrap()));

    outputs.sort();
    assert_eq!(
        outputs,
        [1, 2, 3, 4].map(|version| format!("Imported festival as version {version}.\n"))
    );
}

#[test]
fn list_prints_one_row_per_map() {
    let data_directory = tempfile::tempdir().unwrap();
    MapPackage::new("festival").import_into(&data_directory);

    let output = build_catalog_command(&data_directory, &["list"])
        .output()
        .unwrap();

    assert_eq!(
        expect_stdout(output),
        "ID        VERSION  FLOORS       SIZE  NAME\n\
         festival        1       1     0.0 MB  Larkfield Festival (Larkfield Park)\n"
    );
}

#[tokio::test]
async fn remove_deletes_the_map_and_its_images() {
    let app = TestApp::start().await;
    MapPackage::new("festival").import_into(&app.data_directory);

    let output = build_catalog_command(&app.data_directory, &["remove", "festival"]).output();

    assert_eq!(expect_stdout(output.unwrap()), "Removed festival.\n");
    assert_eq!(app.client.get("/catalog").await.expect_json(), json!([]));
    app.client
        .get("/maps/festival")
        .await
        .assert_error(404, "not_found");
    assert!(!app.data_directory.path().join("maps/festival").exists());
}

#[test]
fn remove_fails_for_an_unknown_map() {
    let data_directory = tempfile::tempdir().unwrap();

    let output = build_catalog_command(&data_directory, &["remove", "unknown"])
        .output()
        .unwrap();

    assert_eq!(output.status.code(), Some(1));
    assert_eq!(
        output.stderr,
        b"error: the catalog has no map with id \"unknown\"\n"
    );
}

#[test]
fn remove_does_not_treat_its_argument_as_a_path() {
    let data_directory = tempfile::tempdir().unwrap();
    MapPackage::new("festival").import_into(&data_directory);

    build_catalog_command(&data_directory, &["remove", "festival/1"])
        .output()
        .unwrap();

    assert!(data_directory.path().join("maps/festival/1").exists());
}

#[test]
fn version_is_not_reused_after_a_removal() {
    let data_directory = tempfile::tempdir().unwrap();
    MapPackage::new("festival").import_into(&data_directory);
    remove_map(&data_directory, "festival");

    let outcome = MapPackage::new("festival").import_into(&data_directory);

    assert_eq!(outcome.version, 2);
}

#[tokio::test]
async fn group_remains_usable_after_its_map_is_removed() {
    let app = TestApp::start().await;
    MapPackage::new("festival").import_into(&app.data_directory);
    let (group, creator, member) = app.create_group_of_two().await;
    let map_choice = json!({ "mapId": "festival" });
    creator
        .client
        .put(&group.build_path("map"), map_choice)
        .await
        .assert_status(200);

    remove_map(&app.data_directory, "festival");

    assert_eq!(
        member.client.get(&group.path).await.expect_json()["map"],
        json!(null)
    );
    member
        .client
        .put(&group.build_path("share"), json!({ "endsAt": null }))
        .await
        .assert_status(200);
}
