mod api_client;
mod fake_clock;
mod fake_smtp_server;
mod map_package;
mod relay_client;
mod server_process;
mod test_app;
mod test_user;

pub use api_client::{ApiClient, ApiResponse, count_status};
pub use fake_smtp_server::{FakeSmtpServer, SmtpBehavior};
pub use map_package::{MapPackage, remove_map};
pub use relay_client::RelayClient;
pub use server_process::{ProcessOptions, ServerProcess};
pub use test_app::{TestApp, build_variables};
pub use test_user::{TestGroup, TestUser, merge_fields};
