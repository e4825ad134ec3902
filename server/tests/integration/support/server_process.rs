use std::fs::{self, File};
use std::net::SocketAddr;
use std::path::Path;
use std::process::ExitStatus;

use tempfile::NamedTempFile;
use tokio::process::{Child, Command};

use super::test_app::build_variables;
use super::{ApiClient, FakeSmtpServer, TestUser, wait_until};

/// The `serve` command as a child process, for tests of signals, logs and resource limits.
pub struct ServerProcess {
    pub client: ApiClient,
    pub relay_address: SocketAddr,
    pub smtp_server: FakeSmtpServer,
    child: Child,
    log_file: NamedTempFile,
}

#[derive(Default)]
pub struct ProcessOptions<'a> {
    /// Named without the `HEREABOUTS_` prefix.
    pub variables: &'a [(&'a str, &'a str)],
    /// Runs in the shell that then becomes the server, such as `ulimit -n 64`.
    pub shell_setup: &'a str,
}

impl ServerProcess {
    pub async fn start(data_directory: impl AsRef<Path>) -> Self {
        Self::try_start(data_directory, ProcessOptions::default())
            .await
            .unwrap()
    }

    /// Returns the process's output if it exits with a failure instead of listening.
    pub async fn try_start(
        data_directory: impl AsRef<Path>,
        options: ProcessOptions<'_>,
    ) -> Result<Self, String> {
        let smtp_server = FakeSmtpServer::start().await;
        let log_file = NamedTempFile::new().unwrap();
        let open_log = || File::options().append(true).open(&log_file).unwrap();
        let mut child = Command::new("/bin/sh")
            .args(["-c", &format!("{}\nexec \"$0\" serve", options.shell_setup)])
            .arg(env!("CARGO_BIN_EXE_hereabouts-server"))
            .env_clear()
            .envs(build_variables(
                data_directory.as_ref(),
                &smtp_server.url,
                options.variables,
            ))
            .stdout(open_log())
            .stderr(open_log())
            .kill_on_drop(true)
            .spawn()
            .unwrap();

        let read_log = || fs::read_to_string(&log_file).unwrap();
        wait_until(|| find_addresses(&read_log()).is_some() || child.try_wait().unwrap().is_some())
            .await;
        let Some((http_address, relay_address)) = find_addresses(&read_log()) else {
            assert!(!child.wait().await.unwrap().success());
            return Err(read_log());
        };
        Ok(Self {
            client: ApiClient::new(http_address),
            relay_address,
            smtp_server,
            child,
            log_file,
        })
    }

    pub async fn sign_in(&self, phone_number: &str, display_name: &str) -> TestUser {
        let user = TestUser::sign_in(
            &self.client,
            self.relay_address,
            &self.smtp_server,
            phone_number,
        )
        .await;
        user.set_display_name(display_name).await;
        user
    }

    /// Returns a user of an earlier process, with the addresses of this one.
    pub fn attach_user(&self, user: &TestUser) -> TestUser {
        TestUser::new(&self.client, self.relay_address, &user.id, &user.token)
    }

    /// Sends a signal such as `TERM`, and waits for the process to exit.
    pub async fn stop_with_signal(&mut self, signal_name: &str) -> ExitStatus {
        let command = format!("kill -s {signal_name} {}", self.child.id().unwrap());
        assert!(
            Command::new("/bin/sh")
                .args(["-c", &command])
                .status()
                .await
                .unwrap()
                .success()
        );
        self.child.wait().await.unwrap()
    }

    pub fn read_log(&self) -> String {
        fs::read_to_string(&self.log_file).unwrap()
    }
}

/// Returns the HTTP and relay addresses from the "listening" line.
fn find_addresses(log: &str) -> Option<(SocketAddr, SocketAddr)> {
    let find_address = |prefix| {
        log.split_whitespace()
            .find_map(|word| word.strip_prefix(prefix)?.parse().ok())
    };
    find_address("http_address=").zip(find_address("relay_address="))
}
