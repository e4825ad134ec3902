use std::fs;

use serde_json::json;

use crate::support::{MapPackage, TestApp};

/// Starts a server whose catalog has one map for each name and place.
async fn start_with_maps(entries: &[(&str, &str)]) -> TestApp {
    let app = TestApp::start().await;
    for (index, &(name, place_name)) in entries.iter().enumerate() {
        MapPackage::new(&format!("map{index}"))
            .with_field("/name", name)
            .with_field("/placeName", place_name)
            .import_into(&app.data_directory);
    }
    app
}

async fn start_with_package(package: &MapPackage) -> TestApp {
    let app = TestApp::start().await;
    package.import_into(&app.data_directory);
    app
}

async fn search_names(app: &TestApp, query_string: &str) -> Vec<String> {
    let summaries = app
        .client
        .get(&format!("/catalog?{query_string}"))
        .await
        .expect_json();
    let summaries = summaries.as_array().unwrap().iter();
    summaries
        .map(|summary| summary["name"].as_str().unwrap().to_owned())
        .collect()
}

#[tokio::test]
async fn catalog_returns_summaries() {
    let app = start_with_package(&MapPackage::new("festival")).await;

    assert_eq!(
        app.client.get("/catalog").await.expect_json(),
        json!([{
            "id": "festival",
            "name": "Larkfield Festival",
            "placeName": "Larkfield Park",
            "version": 1,
            "fileBytes": 48,
            "floorCount": 1,
            "thumbnailUrl": "/img/festival/1/thumbnail.png",
        }])
    );
}

#[tokio::test]
async fn search_ignores_case_and_accents() {
    let app = start_with_maps(&[("Zoo", "Zürich"), ("Fjord", "Tromsø"), ("Парк", "Київ")]).await;

    assert_eq!(search_names(&app, "query=zurich").await, ["Zoo"]);
    assert_eq!(search_names(&app, "query=ZU\u{308}RICH").await, ["Zoo"]);
    assert_eq!(search_names(&app, "query=tromso").await, ["Fjord"]);
    assert_eq!(search_names(&app, "query=КИЇВ").await, ["Парк"]);
}

#[tokio::test]
async fn search_finds_part_of_a_name_without_spaces() {
    let app = start_with_maps(&[("東京タワー", "港区"), ("Zoo", "Zürich")]).await;
    assert_eq!(search_names(&app, "query=タワー").await, ["東京タワー"]);
}

#[tokio::test]
async fn search_requires_every_word_in_the_name_or_the_place() {
    let app = start_with_maps(&[
        ("City Zoo", "Zürich"),
        ("Old Town", "Zürich"),
        ("Zoo", "Basel"),
    ])
    .await;
    assert_eq!(
        search_names(&app, "query=+zurich++zoo+").await,
        ["City Zoo"]
    );
}

#[tokio::test]
async fn search_treats_sql_wildcards_as_text() {
    let app = start_with_maps(&[("100% Snow", "Alps"), ("Hall_B", "Expo"), ("Zoo", "Basel")]).await;

    assert_eq!(search_names(&app, "query=%25").await, ["100% Snow"]);
    assert_eq!(search_names(&app, "query=_").await, ["Hall_B"]);
}

#[tokio::test]
async fn search_ranks_a_name_that_starts_with_the_query_first() {
    let app = start_with_maps(&[("City Park", "Leeds"), ("Park Live", "York")]).await;
    assert_eq!(
        search_names(&app, "query=park").await,
        ["Park Live", "City Park"]
    );
}

#[tokio::test]
async fn pages_are_in_alphabetical_order() {
    let app = start_with_maps(&[("Zoo", "Basel"), ("Étoile", "Paris"), ("arena", "Leeds")]).await;

    assert_eq!(search_names(&app, "limit=2").await, ["arena", "Étoile"]);
    assert_eq!(search_names(&app, "limit=2&offset=2").await, ["Zoo"]);
}

#[tokio::test]
async fn pages_continue_from_the_first_rank_into_the_second() {
    let names = ["Park A", "Park B", "Park C", "City Park", "Deer Park"];
    let app = start_with_maps(&names.map(|name| (name, "York"))).await;

    for (index, expected_names) in names.chunks(2).enumerate() {
        let query_string = format!("query=park&limit=2&offset={}", 2 * index);
        assert_eq!(search_names(&app, &query_string).await, expected_names);
    }
}

#[tokio::test]
async fn search_rejects_parameters_out_of_range() {
    let app = TestApp::start().await;
    let long_query = format!("query={}", "a".repeat(101));

    for query_string in [&long_query, "limit=0", "limit=101", "limit=x", "offset=-1"] {
        let response = app.client.get(&format!("/catalog?{query_string}")).await;
        response.assert_error(400, "invalid_request");
    }
}

#[tokio::test]
async fn map_has_the_control_points_and_areas_of_its_package() {
    let package = MapPackage::new("festival");
    let app = start_with_package(&package).await;

    let venue_map = app.client.get("/maps/festival").await.expect_json();

    assert_eq!(
        venue_map["controlPoints"],
        package.get_field("/controlPoints")
    );
    assert_eq!(venue_map["areas"], package.get_field("/areas"));
}

#[tokio::test]
async fn map_has_versioned_image_urls() {
    let app = start_with_package(&MapPackage::new("festival").with_tiles(600)).await;

    let floor = &app.client.get("/maps/festival").await.expect_json()["floors"][0];

    assert_eq!(floor["imageUrl"], "/img/festival/1/floors/ground.png");
    assert_eq!(
        floor["tiles"]["urlTemplate"],
        "/img/festival/1/tiles/{level}/{column}_{row}.png"
    );
}

#[tokio::test]
async fn calibration_keeps_every_digit() {
    // serde_json misreads the last digit of this number without its `float_roundtrip` feature.
    let calibration = json!({ "origin": 51.248178375505404 });
    let app = start_with_package(
        &MapPackage::new("festival").with_field("/floors/0/calibration", calibration),
    )
    .await;

    let body = app.client.get("/maps/festival").await.to_text();

    assert!(
        body.contains(r#""calibration":{"origin":51.248178375505404}"#),
        "{body}"
    );
}

#[tokio::test]
async fn image_is_served_as_immutable() {
    let package = MapPackage::new("festival");
    let app = start_with_package(&package).await;

    let response = app.client.get("/img/festival/1/floors/ground.png").await;

    assert_eq!(
        response.body,
        fs::read(package.path().join("floors/ground.png")).unwrap()
    );
    assert_eq!(response.get_header("content-type"), "image/png");
    assert_eq!(
        response.get_header("cache-control"),
        "public, max-age=31536000, immutable"
    );
}

#[tokio::test]
async fn missing_image_is_not_cached() {
    let app = start_with_package(&MapPackage::new("festival")).await;

    let response = app.client.get("/img/festival/2/thumbnail.png").await;

    response.assert_error(404, "not_found");
    assert_eq!(response.get_header("cache-control"), "no-store");
}

#[tokio::test]
async fn only_the_last_two_versions_have_images() {
    let app = TestApp::start().await;
    for name in ["First", "Second", "Third"] {
        MapPackage::new("festival")
            .with_field("/name", name)
            .import_into(&app.data_directory);
    }

    for (version, expected_status) in [(1, 404), (2, 200), (3, 200)] {
        let path = format!("/img/festival/{version}/thumbnail.png");
        app.client.get(&path).await.assert_status(expected_status);
    }
}

#[tokio::test]
async fn only_images_of_the_manifest_are_served() {
    let package = MapPackage::new("festival");
    fs::write(package.path().join("report.html"), "<html>").unwrap();
    let app = start_with_package(&package).await;

    for relative_path in [
        "report.html",
        "map.json",
        "floors",
        "",
        "%00",
        "..%2F..%2F..%2Fhereabouts.sqlite3",
    ] {
        let response = app
            .client
            .get(&format!("/img/festival/1/{relative_path}"))
            .await;
        response.assert_error(404, "not_found");
    }
}

#[tokio::test]
async fn thumbnail_defaults_to_the_image_of_the_first_floor() {
    let app = TestApp::start().await;
    MapPackage::new("festival")
        .without_thumbnail()
        .import_into(&app.data_directory);

    let venue_map = app.client.get("/maps/festival").await.expect_json();

    assert_eq!(
        venue_map["thumbnailUrl"],
        "/img/festival/1/floors/ground.png"
    );
}
