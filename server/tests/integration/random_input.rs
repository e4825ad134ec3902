//! Seeded mutations of valid requests. Each must get an answer that is not a server error.

use std::time::Duration;

use rand::rngs::StdRng;
use rand::seq::IndexedRandom;
use rand::{RngExt, SeedableRng};
use serde_json::{Value, json};
use url::form_urlencoded::byte_serialize;

use crate::support::{
    ApiResponse, MapPackage, ServerProcess, TestApp, TestGroup, TestUser, list_operations,
    merge_fields,
};

const SEED: u64 = 1;
const CASES_PER_ROUTE: usize = 30;
const CASES_PER_EVENT: usize = 150;
const PACKET_CASE_COUNT: usize = 100;
const MUTATION_PROBABILITY: f64 = 0.25;

#[rustfmt::skip]
const TEXT_FRAGMENTS: [&str; 20] = [
    "", " ", "\0", "\r\n", "%", "'; DROP TABLE users; --", "../", "\"", "\\",
    "👩‍👩‍👧", "\u{202e}", "é", "\u{664}\u{669}",
    "+", "+49", "tel:", ";phone-context=", "-1", "9999999999", "9999-12-31T23:59:60Z",
];

fn generate_text(rng: &mut StdRng) -> String {
    let fragment_count = *[1, 1, 2, 4, 40].choose(rng).unwrap();
    (0..fragment_count)
        .map(|_| *TEXT_FRAGMENTS.choose(rng).unwrap())
        .collect()
}

fn generate_value(rng: &mut StdRng) -> Value {
    match rng.random_range(0..10) {
        0 => Value::Null,
        1 => json!(rng.random::<bool>()),
        2 => json!([0, -1, i64::from(i32::MAX), i64::MIN].choose(rng)),
        3 => json!([0.5, -0.0, f64::MAX, f64::MIN_POSITIVE].choose(rng)),
        4 => json!([generate_value(rng), generate_value(rng)]),
        5 => json!({ generate_text(rng): generate_value(rng) }),
        _ => json!(generate_text(rng)),
    }
}

/// Returns valid values for the fields and parameters of every request. Unknown ones are ignored.
fn build_valid_fields(group: &TestGroup, user: &TestUser) -> Value {
    let fields = json!({
        "id": group.id, "userId": user.id, "inviteCode": group.invite_code, "name": "Ski",
        "phoneNumber": "+12025550100", "code": "123456", "displayName": "Ana", "pushToken": "a",
        "arrivalsOn": true, "endsAt": null, "sessionId": null, "isForeground": true,
        "query": "fest", "limit": 10, "offset": 0, "version": 1, "path": "thumbnail.webp",
        "areaId": "stage",
    });
    merge_fields(
        merge_fields(group.build_position(), group.build_meeting_point()),
        fields,
    )
}

fn mutate_fields(rng: &mut StdRng, mut fields: Value) -> Value {
    for value in fields.as_object_mut().unwrap().values_mut() {
        if rng.random_bool(MUTATION_PROBABILITY) {
            *value = generate_value(rng);
        }
    }
    fields
}

fn encode_parameter(value: &Value) -> String {
    let text = value
        .as_str()
        .map_or_else(|| value.to_string(), str::to_owned);
    byte_serialize(text.as_bytes()).collect()
}

fn build_query(fields: &Value) -> String {
    let names = ["query", "limit", "offset", "sessionId"]
        .into_iter()
        .filter(|name| !fields[name].is_null());
    names
        .map(|name| format!("{name}={}", encode_parameter(&fields[name])))
        .collect::<Vec<_>>()
        .join("&")
}

async fn create_sharing_user(app: &TestApp) -> (TestUser, Value) {
    let (group, user, _) = app.create_group_of_two().await;
    user.start_sharing(&group, None).await;
    let valid_fields = build_valid_fields(&group, &user);
    (user, valid_fields)
}

#[tokio::test]
async fn every_route_answers_without_a_server_error() {
    let app = TestApp::start().await;
    MapPackage::new("festival").import_into(&app.data_directory);
    let rng = &mut StdRng::seed_from_u64(SEED);

    for operation in list_operations() {
        let (user, valid_fields) = create_sharing_user(&app).await;
        for _ in 0..CASES_PER_ROUTE {
            let fields = mutate_fields(rng, valid_fields.clone());
            let url = format!(
                "{}?{}",
                operation.build_path(|name| encode_parameter(&fields[name])),
                build_query(&fields)
            );

            let response = ApiResponse::fetch(
                user.client
                    .build_request(operation.method.clone(), &url)
                    .json(&fields),
            )
            .await;

            assert!(response.status < 500, "{} {url} {fields}", operation.method);
            assert!(
                response.status < 400 || response.to_json()["code"].is_string(),
                "{url}"
            );
        }
    }
}

#[tokio::test]
async fn random_phone_numbers_are_answered_without_a_server_error() {
    let app = TestApp::start().await;
    let rng = &mut StdRng::seed_from_u64(SEED);

    for _ in 0..CASES_PER_EVENT {
        let body = json!({ "phoneNumber": format!("+49{}", generate_text(rng)), "code": "123456" });
        let response = app.client.post("/auth/verify", body.clone()).await;
        assert!(matches!(response.status, 400 | 401), "{body}");
    }
}

#[tokio::test]
async fn every_event_is_acknowledged_without_a_server_error() {
    let app = TestApp::start().await;
    MapPackage::new("festival").import_into(&app.data_directory);
    let rng = &mut StdRng::seed_from_u64(SEED);
    let (user, valid_fields) = create_sharing_user(&app).await;
    let mut socket = user.connect().await;

    for event_name in ["publish", "foreground:set", "meeting:set", "meeting:clear"] {
        for _ in 0..CASES_PER_EVENT {
            app.clock.advance(Duration::from_secs(1));
            for payload in [
                mutate_fields(rng, valid_fields.clone()),
                generate_value(rng),
            ] {
                let acknowledgement = socket.emit(event_name, payload.clone()).await;
                assert_ne!(
                    acknowledgement["code"], "internal_error",
                    "{event_name} {payload}"
                );
            }
        }
    }
}

#[tokio::test]
async fn malformed_packets_cause_no_panic() {
    let data_directory = tempfile::tempdir().unwrap();
    let server = ServerProcess::start(&data_directory).await;
    let user = server.sign_in("+12025550100", "Ana").await;
    let rng = &mut StdRng::seed_from_u64(SEED);
    let prefixes = [
        "",
        "0",
        "4",
        "40",
        "40/é,",
        "42",
        "421",
        "4299999999999999999999",
        "43",
        "44",
        "451-",
        "46",
        "b",
    ];

    for _ in 0..PACKET_CASE_COUNT {
        let mut socket = user.connect().await;
        let bodies = [
            generate_text(rng),
            generate_value(rng).to_string(),
            json!(["publish"]).to_string(),
            "[]".to_owned(),
        ];
        let packet = format!(
            "{}{}",
            prefixes.choose(rng).unwrap(),
            bodies.choose(rng).unwrap()
        );
        socket.send_packet(packet.clone()).await;
        socket.send_packet(packet.into_bytes()).await;
        socket.close().await;
    }

    assert!(
        !server.read_log().contains("panicked"),
        "{}",
        server.read_log()
    );
}
