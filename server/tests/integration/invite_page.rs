use serde_json::json;

use crate::support::TestApp;

const IOS_ASSOCIATION_PATH: &str = "/.well-known/apple-app-site-association";
const ANDROID_ASSOCIATION_PATH: &str = "/.well-known/assetlinks.json";

async fn get_page(app: &TestApp, invite_code: &str) -> String {
    let response = app.client.get(&format!("/join/{invite_code}")).await;
    response.assert_status(200);
    response.to_text()
}

#[tokio::test]
async fn page_shows_the_code() {
    let app = TestApp::start().await;
    assert!(get_page(&app, "K7MP4XRD").await.contains(">K7MP 4XRD<"));
}

#[tokio::test]
async fn page_opens_the_app() {
    let app = TestApp::start().await;
    let page = get_page(&app, "K7MP4XRD").await;
    assert!(page.contains(r#"href="hereabouts://join/K7MP4XRD""#));
}

#[tokio::test]
async fn page_is_the_same_for_a_valid_and_an_invalid_code() {
    let app = TestApp::start().await;
    let creator = app.create_user("Ana").await;
    let group = creator.create_group().await;
    let page_while_valid = get_page(&app, &group.invite_code).await;

    let path = group.build_path("invite");
    creator.client.post(&path, json!({})).await.expect_json();

    assert_eq!(get_page(&app, &group.invite_code).await, page_while_valid);
}

#[tokio::test]
async fn page_ignores_case_and_punctuation_in_the_code() {
    let app = TestApp::start().await;
    assert_eq!(
        get_page(&app, "k7mp-4xrd).").await,
        get_page(&app, "K7MP4XRD").await
    );
}

#[tokio::test]
async fn page_contains_no_markup_from_the_url() {
    let app = TestApp::start().await;
    assert!(!get_page(&app, "%3Cmark%3E").await.contains("<mark"));
}

#[tokio::test]
async fn page_links_only_to_configured_downloads() {
    let app = TestApp::start_with_variables(&[("IOS_APP_URL", "https://store.example/ios")]).await;

    let page = get_page(&app, "K7MP4XRD").await;

    assert!(page.contains(r#"href="https://store.example/ios""#));
    assert!(!page.contains("Android"));
}

#[tokio::test]
async fn page_sends_no_referrer_to_a_download_link() {
    let app = TestApp::start().await;
    let response = app.client.get("/join/K7MP4XRD").await;
    assert_eq!(response.get_header("referrer-policy"), "no-referrer");
}

#[tokio::test]
async fn every_asset_of_the_page_is_served() {
    let app = TestApp::start().await;
    let page = get_page(&app, "K7MP4XRD").await;

    let paths: Vec<_> = page
        .split('"')
        .filter_map(|text| text.strip_prefix(".."))
        .collect();

    assert!(!paths.is_empty());
    for path in paths {
        app.client.get(path).await.assert_status(200);
    }
}

#[tokio::test]
async fn association_files_are_absent_by_default() {
    let app = TestApp::start().await;
    for path in [IOS_ASSOCIATION_PATH, ANDROID_ASSOCIATION_PATH] {
        app.client.get(path).await.assert_error(404, "not_found");
    }
}

#[tokio::test]
async fn ios_association_covers_invite_links() {
    let app = TestApp::start_with_variables(&[("IOS_TEAM_ID", "ABCDE12345")]).await;

    let association = app.client.get(IOS_ASSOCIATION_PATH).await.expect_json();

    assert_eq!(
        association["applinks"]["details"],
        json!([{ "appIDs": ["ABCDE12345.app.hereabouts"], "components": [{ "/": "/join/*" }] }])
    );
}

#[tokio::test]
async fn android_association_has_normalized_fingerprints() {
    let fingerprints = format!("{}, {}", "0a".repeat(32), ["CD"; 32].join(":"));
    let app = TestApp::start_with_variables(&[
        ("APP_ID", "com.example.hereabouts"),
        ("ANDROID_CERTIFICATE_FINGERPRINTS", &fingerprints),
    ])
    .await;

    let association = app.client.get(ANDROID_ASSOCIATION_PATH).await.expect_json();

    assert_eq!(
        association[0]["target"],
        json!({
            "namespace": "android_app",
            "package_name": "com.example.hereabouts",
            "sha256_cert_fingerprints": [(["0A"; 32].join(":")), (["CD"; 32].join(":"))],
        })
    );
}
