mod api_client;
mod fake_clock;
mod test_app;

pub use api_client::{ApiClient, ApiResponse};
pub use test_app::TestApp;
