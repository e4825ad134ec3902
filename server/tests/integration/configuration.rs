use std::path::Path;

use hereabouts_server::config::{Config, Environment};
use tempfile::tempdir;

use crate::support::{ProcessOptions, ServerProcess, TestApp, build_variables};

fn parse_config(name: &str, value: &str) -> Result<Config, String> {
    let variables = build_variables(Path::new("data"), "smtp://127.0.0.1", &[(name, value)]);
    Config::from_environment(&Environment(variables)).map_err(|error| error.to_string())
}

async fn get_startup_error(data_directory: &Path, name: &str, value: &str) -> String {
    let options = ProcessOptions {
        variables: &[(name, value)],
        ..ProcessOptions::default()
    };
    ServerProcess::try_start(data_directory, options)
        .await
        .err()
        .unwrap()
}

#[test]
fn missing_variable_is_named() {
    for name in [
        "DATA_DIRECTORY",
        "PUBLIC_URL",
        "TOKEN_SECRET",
        "PHONE_HASH_SECRET",
        "SMTP_URL",
        "SMS_FROM",
        "SMS_RECIPIENT_TEMPLATE",
    ] {
        assert_eq!(
            parse_config(name, "").err().unwrap(),
            format!("HEREABOUTS_{name} is not set")
        );
    }
}

#[test]
fn invalid_variable_is_named() {
    for (name, value) in [
        ("HTTP_ADDRESS", "8080"),
        ("RELAY_ADDRESS", "127.0.0.1"),
        ("PUBLIC_URL", "hereabouts.example"),
        ("PUBLIC_URL", "https://hereabouts.example?a=b"),
        ("TOKEN_SECRET", "short"),
        ("SMTP_URL", "https://mail.example"),
        ("SMTP_URL", "smtp://mail.example"),
        ("SMTP_URL", "smtp://mail.example?tls=opportunistic"),
        ("SMS_FROM", "Hereabouts"),
        ("SMS_RECIPIENT_TEMPLATE", "{digits}"),
        ("SMS_RECIPIENT_TEMPLATE", "gateway@sms.example"),
        ("SMS_BODY_TEMPLATE", "Welcome"),
        ("MAX_CODE_REQUESTS_PER_IP_PER_HOUR", "0"),
        ("MAX_SMS_PER_DAY", "many"),
        ("TRUSTED_PROXIES", "caddy"),
        ("LOG_LEVEL", "verbose"),
    ] {
        let message = parse_config(name, value).err().expect(value);
        assert!(
            message.starts_with(&format!("HEREABOUTS_{name} is invalid: ")),
            "{message}"
        );
    }
}

#[test]
fn smtp_url_may_be_encrypted_or_loopback() {
    for url in [
        "smtps://user:password@mail.example",
        "smtp://mail.example:587?tls=required",
        "smtp://localhost:2525",
        "smtp://[::1]:2525",
    ] {
        assert_eq!(parse_config("SMTP_URL", url).err(), None);
    }
}

#[test]
fn listeners_default_to_loopback() {
    assert!(
        parse_config("HTTP_ADDRESS", "")
            .unwrap()
            .http_address
            .ip()
            .is_loopback()
    );
    assert!(
        parse_config("RELAY_ADDRESS", "")
            .unwrap()
            .relay_address
            .ip()
            .is_loopback()
    );
}

#[tokio::test]
async fn short_secret_stops_the_start_without_being_printed() {
    let output = get_startup_error(tempdir().unwrap().path(), "TOKEN_SECRET", "short").await;
    assert_eq!(
        output,
        "error: HEREABOUTS_TOKEN_SECRET is invalid: expected at least 32 bytes, found 5\n"
    );
}

#[tokio::test]
async fn changed_phone_hash_secret_stops_the_start() {
    let data_directory = tempdir().unwrap();
    ServerProcess::start(&data_directory)
        .await
        .stop_with_signal("TERM")
        .await;

    let output =
        get_startup_error(data_directory.path(), "PHONE_HASH_SECRET", &"x".repeat(32)).await;

    assert!(
        output.contains("HEREABOUTS_PHONE_HASH_SECRET differs"),
        "{output}"
    );
}

#[tokio::test]
async fn occupied_port_stops_the_start() {
    let listener = std::net::TcpListener::bind("127.0.0.1:0").unwrap();
    let address = listener.local_addr().unwrap().to_string();

    let output = get_startup_error(tempdir().unwrap().path(), "RELAY_ADDRESS", &address).await;

    assert!(
        output.contains("cannot listen on HEREABOUTS_RELAY_ADDRESS"),
        "{output}"
    );
}

#[tokio::test]
async fn data_directory_of_a_running_server_stops_the_start() {
    let app = TestApp::start().await;

    let result = ServerProcess::try_start(&app.data_directory, ProcessOptions::default()).await;

    let output = result.err().unwrap();
    assert!(output.contains("HEREABOUTS_DATA_DIRECTORY"), "{output}");
}
