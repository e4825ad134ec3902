use std::collections::HashMap;
use std::path::Path;
use std::sync::Arc;
use std::thread::{self, JoinHandle};

use hereabouts_server::application::{Application, build_runtime};
use hereabouts_server::config::{Config, Environment};
use tempfile::TempDir;
use tokio::sync::oneshot;
use tokio_util::sync::CancellationToken;

use super::ApiClient;
use super::fake_clock::FakeClock;

/// The real application on free ports, with a temporary data directory and a fake clock.
pub struct TestApp {
    /// A client without a token.
    pub client: ApiClient,
    pub clock: Arc<FakeClock>,
    pub data_directory: TempDir,
    shutdown_token: CancellationToken,
    server_thread: Option<JoinHandle<()>>,
}

impl TestApp {
    pub async fn start() -> Self {
        Self::start_with_variables(&[]).await
    }

    /// Starts the application with further variables, named without the `HEREABOUTS_` prefix.
    pub async fn start_with_variables(overrides: &[(&str, &str)]) -> Self {
        let data_directory = tempfile::tempdir().unwrap();
        let variables = build_variables(data_directory.path(), "smtp://127.0.0.1:4199", overrides);
        let config = Config::from_environment(&Environment(variables)).unwrap();
        let clock = Arc::new(FakeClock::new());
        let shutdown_token = CancellationToken::new();
        let (address_sender, address_receiver) = oneshot::channel();

        let server_clock = Arc::clone(&clock);
        let shutdown_request = shutdown_token.clone().cancelled_owned();
        let server_thread = thread::spawn(move || {
            build_runtime().unwrap().block_on(async {
                let application = Application::start(config, server_clock).await.unwrap();
                address_sender.send(application.http_address).unwrap();
                shutdown_request.await;
                application.shut_down().await.unwrap();
            });
        });

        Self {
            client: ApiClient::new(address_receiver.await.unwrap()),
            clock,
            data_directory,
            shutdown_token,
            server_thread: Some(server_thread),
        }
    }
}

impl Drop for TestApp {
    fn drop(&mut self) {
        self.shutdown_token.cancel();
        let result = self.server_thread.take().unwrap().join();
        assert!(
            result.is_ok() || thread::panicking(),
            "the server thread panicked"
        );
    }
}

/// Returns a valid environment for the server, with `overrides` applied.
pub fn build_variables(
    data_directory: &Path,
    smtp_url: &str,
    overrides: &[(&str, &str)],
) -> HashMap<String, String> {
    let defaults = [
        ("DATA_DIRECTORY", data_directory.to_str().unwrap()),
        ("HTTP_ADDRESS", "127.0.0.1:0"),
        ("RELAY_ADDRESS", "127.0.0.1:0"),
        ("PUBLIC_URL", "https://hereabouts.example"),
        ("TOKEN_SECRET", "test-token-secret-of-at-least-32-bytes"),
        (
            "PHONE_HASH_SECRET",
            "test-phone-secret-of-at-least-32-bytes",
        ),
        ("SMTP_URL", smtp_url),
        ("SMS_FROM", "codes@hereabouts.example"),
        ("SMS_RECIPIENT_TEMPLATE", "{digits}@sms.example"),
    ];
    defaults
        .iter()
        .chain(overrides)
        .map(|(name, value)| (format!("HEREABOUTS_{name}"), (*value).to_owned()))
        .collect()
}
