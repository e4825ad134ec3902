use std::collections::HashMap;
use std::net::SocketAddr;
use std::path::Path;
use std::sync::Arc;
use std::thread::{self, JoinHandle};

use hereabouts_server::application::{Application, build_runtime};
use hereabouts_server::auth::sign_in::create_session;
use hereabouts_server::config::{Config, Environment};
use hereabouts_server::jobs::purge_expired_data;
use hereabouts_server::state::AppState;
use tempfile::TempDir;
use tokio::sync::oneshot;
use tokio_util::sync::CancellationToken;

use super::fake_clock::FakeClock;
use super::{ApiClient, FakeSmtpServer, TestGroup, TestUser};

/// The real application on free ports, with a temporary data directory and a fake clock.
pub struct TestApp {
    /// A client without a token.
    pub client: ApiClient,
    pub clock: Arc<FakeClock>,
    pub data_directory: TempDir,
    pub relay_address: SocketAddr,
    pub smtp_server: FakeSmtpServer,
    pub state: Arc<AppState>,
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
        let smtp_server = FakeSmtpServer::start().await;
        let variables = build_variables(data_directory.path(), &smtp_server.url, overrides);
        let config = Config::from_environment(&Environment(variables)).unwrap();
        let clock = Arc::new(FakeClock::new());
        let shutdown_token = CancellationToken::new();
        let (startup_sender, startup_receiver) = oneshot::channel();

        let server_clock = Arc::clone(&clock);
        let shutdown_request = shutdown_token.clone().cancelled_owned();
        let server_thread = thread::spawn(move || {
            build_runtime().unwrap().block_on(async {
                let application = Application::start(config, server_clock).await.unwrap();
                let addresses = (application.http_address, application.relay_address);
                startup_sender
                    .send((addresses, Arc::clone(&application.state)))
                    .ok();
                shutdown_request.await;
                application.shut_down().await.unwrap();
            });
        });

        let ((http_address, relay_address), state) = startup_receiver.await.unwrap();
        Self {
            client: ApiClient::new(http_address),
            clock,
            data_directory,
            relay_address,
            smtp_server,
            state,
            shutdown_token,
            server_thread: Some(server_thread),
        }
    }

    /// Stops the server and keeps the data directory.
    pub fn shut_down(&mut self) {
        self.shutdown_token.cancel();
        if let Some(server_thread) = self.server_thread.take() {
            assert!(
                server_thread.join().is_ok() || thread::panicking(),
                "the server thread panicked"
            );
        }
    }

    pub async fn run_purge_job(&self) {
        purge_expired_data(Arc::clone(&self.state)).await.unwrap();
    }

    /// Signs in through the API. Signing in again with the same number adds a second device.
    pub async fn sign_in(&self, phone_number: &str) -> TestUser {
        TestUser::sign_in(
            &self.client,
            self.relay_address,
            &self.smtp_server,
            phone_number,
        )
        .await
    }

    /// Creates a signed-in user without the SMS and the Argon2 hashes of a sign-in.
    pub async fn create_user(&self, display_name: &str) -> TestUser {
        let phone_hash = format!("hash-{}", rand::random::<u64>());
        let now = self.clock.now();
        let transaction = self
            .state
            .database
            .write(move |connection| create_session(connection, &phone_hash, now));
        let (_, caller) = transaction.await.unwrap();
        let token = self.state.token_codec.encode_token(caller, now).unwrap();
        let user = TestUser::new(
            &self.client,
            self.relay_address,
            &caller.user_id.to_string(),
            &token,
        );
        user.set_display_name(display_name).await;
        user
    }

    /// Returns a new group, its creator "Ana" and its member "Ben".
    pub async fn create_group_of_two(&self) -> (TestGroup, TestUser, TestUser) {
        let creator = self.create_user("Ana").await;
        let group = creator.create_group().await;
        let member = self.create_member(&group, "Ben").await;
        (group, creator, member)
    }

    pub async fn create_member(&self, group: &TestGroup, display_name: &str) -> TestUser {
        let user = self.create_user(display_name).await;
        user.join_group(&group.invite_code).await.assert_status(200);
        user
    }
}

impl Drop for TestApp {
    fn drop(&mut self) {
        self.shut_down();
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
