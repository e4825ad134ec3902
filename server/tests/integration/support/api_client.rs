use std::net::SocketAddr;
use std::time::Duration;

use reqwest::header::HeaderMap;
use reqwest::{Client, Method, RequestBuilder};
use serde_json::Value;

const REQUEST_TIMEOUT: Duration = Duration::from_secs(60);

/// An HTTP client for one server, with or without a token.
#[derive(Clone)]
pub struct ApiClient {
    client: Client,
    address: SocketAddr,
    token: Option<String>,
}

impl ApiClient {
    pub fn new(address: SocketAddr) -> Self {
        // An idle keep-alive connection would delay the server's graceful shutdown.
        let client = Client::builder()
            .no_proxy()
            .pool_max_idle_per_host(0)
            .timeout(REQUEST_TIMEOUT);
        Self {
            client: client.build().unwrap(),
            address,
            token: None,
        }
    }

    pub fn with_token(&self, token: &str) -> Self {
        Self {
            token: Some(token.to_owned()),
            ..self.clone()
        }
    }

    /// Starts a request for a test that sets its own headers or body. See [`ApiResponse::fetch`].
    pub fn build_request(&self, method: Method, path: &str) -> RequestBuilder {
        let request = self
            .client
            .request(method, format!("http://{}{path}", self.address));
        match &self.token {
            Some(token) => request.bearer_auth(token),
            None => request,
        }
    }

    pub async fn get(&self, path: &str) -> ApiResponse {
        ApiResponse::fetch(self.build_request(Method::GET, path)).await
    }

    pub async fn delete(&self, path: &str) -> ApiResponse {
        ApiResponse::fetch(self.build_request(Method::DELETE, path)).await
    }

    pub async fn post(&self, path: &str, body: Value) -> ApiResponse {
        ApiResponse::fetch(self.build_request(Method::POST, path).json(&body)).await
    }

    pub async fn put(&self, path: &str, body: Value) -> ApiResponse {
        ApiResponse::fetch(self.build_request(Method::PUT, path).json(&body)).await
    }

    pub async fn patch(&self, path: &str, body: Value) -> ApiResponse {
        ApiResponse::fetch(self.build_request(Method::PATCH, path).json(&body)).await
    }
}

pub struct ApiResponse {
    pub status: u16,
    pub headers: HeaderMap,
    pub body: Vec<u8>,
}

impl ApiResponse {
    pub async fn fetch(request: RequestBuilder) -> Self {
        let response = request.send().await.unwrap();
        Self {
            status: response.status().as_u16(),
            headers: response.headers().clone(),
            body: response.bytes().await.unwrap().to_vec(),
        }
    }

    pub fn get_header(&self, name: &str) -> &str {
        self.headers[name].to_str().unwrap()
    }

    pub fn to_text(&self) -> String {
        String::from_utf8_lossy(&self.body).into_owned()
    }

    #[track_caller]
    pub fn to_json(&self) -> Value {
        serde_json::from_slice(&self.body).unwrap()
    }

    /// Asserts the status 200 and returns the body.
    #[track_caller]
    pub fn expect_json(&self) -> Value {
        self.assert_status(200);
        self.to_json()
    }

    #[track_caller]
    pub fn assert_status(&self, expected_status: u16) {
        assert_eq!(self.status, expected_status, "body: {}", self.to_text());
    }

    #[track_caller]
    pub fn assert_error(&self, expected_status: u16, expected_code: &str) {
        self.assert_status(expected_status);
        assert_eq!(self.to_json()["code"], expected_code);
    }
}

pub fn count_status(responses: &[ApiResponse], status: u16) -> usize {
    responses
        .iter()
        .filter(|response| response.status == status)
        .count()
}
