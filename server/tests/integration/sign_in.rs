use std::time::Duration;

use diesel::connection::SimpleConnection;
use futures_util::future::join_all;
use hereabouts_server::db::open_connection;
use reqwest::Method;
use serde_json::{Value, json};

use crate::support::{ApiResponse, SmtpBehavior, TestApp, count_status};

const PHONE_NUMBER: &str = "+12025550100";
const OTHER_PHONE_NUMBER: &str = "+12025550101";

async fn request_code(app: &TestApp, phone_number: &str) -> ApiResponse {
    app.client
        .post("/auth/request-code", json!({ "phoneNumber": phone_number }))
        .await
}

async fn request_code_forwarded_for(app: &TestApp, client_address: &str) -> ApiResponse {
    let request = app.client.build_request(Method::POST, "/auth/request-code");
    ApiResponse::fetch(
        request
            .header("X-Forwarded-For", client_address)
            .json(&json!({ "phoneNumber": PHONE_NUMBER })),
    )
    .await
}

async fn receive_code(app: &TestApp) -> String {
    request_code(app, PHONE_NUMBER).await.assert_status(204);
    app.smtp_server.get_latest_code()
}

async fn verify_code(app: &TestApp, code: &str) -> ApiResponse {
    app.client
        .post(
            "/auth/verify",
            json!({ "phoneNumber": PHONE_NUMBER, "code": code }),
        )
        .await
}

async fn guess_in_parallel(app: &TestApp, correct_code: &str, attempt_count: usize) {
    let wrong_code = if correct_code == "000000" {
        "111111"
    } else {
        "000000"
    };
    for response in join_all((0..attempt_count).map(|_| verify_code(app, wrong_code))).await {
        response.assert_error(401, "unauthorized");
    }
}

#[tokio::test]
async fn first_sign_in_creates_a_user_without_a_name() {
    let app = TestApp::start().await;

    let user = app.sign_in(PHONE_NUMBER).await;

    let expected =
        json!({ "id": user.id, "displayName": Value::Null, "createdAt": app.clock.now() });
    assert_eq!(user.client.get("/me").await.expect_json(), expected);
}

#[tokio::test]
async fn formats_of_one_number_are_one_account() {
    let app = TestApp::start().await;
    let user = app.sign_in("+491781234567").await;
    assert_eq!(app.sign_in("+49 0178 1234567").await.id, user.id);
}

#[tokio::test]
async fn different_numbers_are_different_accounts() {
    let app = TestApp::start().await;
    assert_ne!(
        app.sign_in(PHONE_NUMBER).await.id,
        app.sign_in(OTHER_PHONE_NUMBER).await.id
    );
}

#[tokio::test]
async fn number_in_a_newly_opened_range_signs_in() {
    let app = TestApp::start().await;
    app.sign_in("+12995550123")
        .await
        .client
        .get("/me")
        .await
        .assert_status(200);
}

#[tokio::test]
async fn impossible_number_gets_no_sms() {
    let app = TestApp::start().await;
    request_code(&app, "+1202")
        .await
        .assert_error(400, "invalid_request");
    assert!(app.smtp_server.get_messages().is_empty());
}

#[tokio::test]
async fn message_follows_the_templates() {
    let app = TestApp::start_with_variables(&[
        ("SMS_RECIPIENT_TEMPLATE", "+{digits}@sms.example"),
        ("SMS_SUBJECT_TEMPLATE", "to {digits}"),
        ("SMS_BODY_TEMPLATE", "Code: {code}"),
    ])
    .await;

    let code = receive_code(&app).await;

    let message = &app.smtp_server.get_messages()[0];
    for expected_line in [
        "To: +12025550100@sms.example",
        "Subject: to 12025550100",
        &format!("Code: {code}"),
    ] {
        assert!(
            message.lines().any(|line| line == expected_line),
            "{message}"
        );
    }
}

#[tokio::test]
async fn code_is_valid_just_before_ten_minutes() {
    let app = TestApp::start().await;
    let code = receive_code(&app).await;
    app.clock.advance(Duration::from_secs(599));
    verify_code(&app, &code).await.assert_status(200);
}

#[tokio::test]
async fn code_expires_after_ten_minutes() {
    let app = TestApp::start().await;
    let code = receive_code(&app).await;
    app.clock.advance(Duration::from_mins(10));
    verify_code(&app, &code)
        .await
        .assert_error(401, "unauthorized");
}

#[tokio::test]
async fn code_works_once_in_parallel_requests() {
    let app = TestApp::start().await;
    let code = receive_code(&app).await;

    let responses = join_all((0..4).map(|_| verify_code(&app, &code))).await;

    assert_eq!(
        (count_status(&responses, 200), count_status(&responses, 401)),
        (1, 3)
    );
}

#[tokio::test]
async fn code_is_accepted_on_the_fifth_attempt() {
    let app = TestApp::start().await;
    let code = receive_code(&app).await;
    guess_in_parallel(&app, &code, 4).await;
    verify_code(&app, &code).await.assert_status(200);
}

#[tokio::test]
async fn code_is_refused_after_five_parallel_attempts() {
    let app = TestApp::start().await;
    let code = receive_code(&app).await;
    guess_in_parallel(&app, &code, 5).await;
    verify_code(&app, &code)
        .await
        .assert_error(401, "unauthorized");
}

#[tokio::test]
async fn new_code_has_its_own_attempts() {
    let app = TestApp::start().await;
    guess_in_parallel(&app, &receive_code(&app).await, 5).await;
    verify_code(&app, &receive_code(&app).await)
        .await
        .assert_status(200);
}

#[tokio::test]
async fn code_of_another_number_is_refused() {
    let app = TestApp::start().await;
    request_code(&app, OTHER_PHONE_NUMBER)
        .await
        .assert_status(204);
    verify_code(&app, &app.smtp_server.get_latest_code())
        .await
        .assert_error(401, "unauthorized");
}

#[tokio::test]
async fn refusal_is_the_same_with_and_without_an_account() {
    let app = TestApp::start().await;
    let without_account = verify_code(&app, "123456").await;
    app.sign_in(PHONE_NUMBER).await;

    let with_account = verify_code(&app, "123456").await;

    assert_eq!(
        (with_account.status, with_account.body),
        (without_account.status, without_account.body)
    );
}

#[tokio::test]
async fn number_gets_five_codes_an_hour() {
    let app = TestApp::start().await;

    let responses = join_all((0..8).map(|_| request_code(&app, PHONE_NUMBER))).await;

    assert_eq!(count_status(&responses, 429), 3);
    assert_eq!(app.smtp_server.get_messages().len(), 5);
}

#[tokio::test]
async fn address_limit_reports_the_remaining_time() {
    let app = TestApp::start_with_variables(&[("MAX_CODE_REQUESTS_PER_IP_PER_HOUR", "1")]).await;
    receive_code(&app).await;
    app.clock.advance(Duration::from_mins(20));

    let response = request_code(&app, OTHER_PHONE_NUMBER).await;

    response.assert_error(429, "rate_limited");
    assert_eq!(response.get_header("Retry-After"), "2400");
}

#[tokio::test]
async fn refused_number_does_not_use_up_the_limit_of_its_address() {
    let app = TestApp::start_with_variables(&[("MAX_CODE_REQUESTS_PER_IP_PER_HOUR", "6")]).await;
    for _ in 0..8 {
        request_code(&app, PHONE_NUMBER).await;
    }
    request_code(&app, OTHER_PHONE_NUMBER)
        .await
        .assert_status(204);
}

#[tokio::test]
async fn forwarded_address_is_ignored_by_default() {
    let app = TestApp::start_with_variables(&[("MAX_CODE_REQUESTS_PER_IP_PER_HOUR", "1")]).await;
    request_code_forwarded_for(&app, "192.0.2.1")
        .await
        .assert_status(204);
    request_code_forwarded_for(&app, "192.0.2.2")
        .await
        .assert_status(429);
}

#[tokio::test]
async fn forwarded_address_is_read_from_a_trusted_proxy() {
    let app = TestApp::start_with_variables(&[
        ("MAX_CODE_REQUESTS_PER_IP_PER_HOUR", "1"),
        ("TRUSTED_PROXIES", "::1, 127.0.0.1"),
    ])
    .await;
    request_code_forwarded_for(&app, "192.0.2.1")
        .await
        .assert_status(204);
    request_code_forwarded_for(&app, "192.0.2.2")
        .await
        .assert_status(204);
}

#[tokio::test]
async fn daily_limit_lasts_24_hours() {
    let app = TestApp::start_with_variables(&[("MAX_SMS_PER_DAY", "1")]).await;
    receive_code(&app).await;

    app.clock.advance(Duration::from_hours(23));
    request_code(&app, OTHER_PHONE_NUMBER)
        .await
        .assert_error(429, "rate_limited");
    app.clock.advance(Duration::from_hours(1));
    request_code(&app, OTHER_PHONE_NUMBER)
        .await
        .assert_status(204);
}

#[tokio::test]
async fn silent_gateway_gives_sms_unavailable() {
    let app = TestApp::start().await;
    app.smtp_server.set_behavior(SmtpBehavior::NeverReply);
    request_code(&app, PHONE_NUMBER)
        .await
        .assert_error(503, "sms_unavailable");
}

#[tokio::test]
async fn failed_resend_leaves_the_previous_code_valid() {
    let app = TestApp::start().await;
    let code = receive_code(&app).await;
    app.smtp_server.set_behavior(SmtpBehavior::RejectRecipient);

    request_code(&app, PHONE_NUMBER)
        .await
        .assert_error(503, "sms_unavailable");

    verify_code(&app, &code).await.assert_status(200);
}

#[tokio::test]
async fn gateway_outage_does_not_use_up_the_limit_of_a_number() {
    let app = TestApp::start().await;
    app.smtp_server.set_behavior(SmtpBehavior::RejectRecipient);
    join_all((0..5).map(|_| request_code(&app, PHONE_NUMBER))).await;

    app.smtp_server.set_behavior(SmtpBehavior::Accept);

    request_code(&app, PHONE_NUMBER).await.assert_status(204);
}

#[tokio::test]
async fn rejected_message_does_not_count_toward_the_daily_limit() {
    let app = TestApp::start_with_variables(&[("MAX_SMS_PER_DAY", "1")]).await;
    app.smtp_server.set_behavior(SmtpBehavior::RejectRecipient);
    request_code(&app, PHONE_NUMBER).await;

    app.smtp_server.set_behavior(SmtpBehavior::Accept);

    request_code(&app, PHONE_NUMBER).await.assert_status(204);
}

#[tokio::test]
async fn locked_database_refuses_a_code_request_before_the_sms_is_sent() {
    let app = TestApp::start().await;
    let mut other_connection = open_connection(app.data_directory.path()).unwrap();
    other_connection.batch_execute("BEGIN EXCLUSIVE").unwrap();

    let response = request_code(&app, PHONE_NUMBER).await;

    response.assert_error(503, "database_unavailable");
    assert!(app.smtp_server.get_messages().is_empty());
}
