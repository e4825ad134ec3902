mod api_client;
mod fake_clock;
mod map_package;
mod test_app;

pub use api_client::{ApiClient, ApiResponse};
pub use map_package::{MapPackage, remove_map};
pub use test_app::TestApp;
