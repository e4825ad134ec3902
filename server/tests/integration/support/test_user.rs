use std::net::SocketAddr;

use hereabouts_server::timestamp::Timestamp;
use serde_json::{Value, json};

use super::{ApiClient, ApiResponse, FakeSmtpServer, RelayClient};

/// One signed-in device.
#[derive(Clone)]
pub struct TestUser {
    pub id: String,
    pub token: String,
    pub client: ApiClient,
    relay_address: SocketAddr,
}

impl TestUser {
    pub fn new(client: &ApiClient, relay_address: SocketAddr, id: &str, token: &str) -> Self {
        Self {
            id: id.to_owned(),
            token: token.to_owned(),
            client: client.with_token(token),
            relay_address,
        }
    }

    pub async fn sign_in(
        client: &ApiClient,
        relay_address: SocketAddr,
        smtp_server: &FakeSmtpServer,
        phone_number: &str,
    ) -> Self {
        client
            .post("/auth/request-code", json!({ "phoneNumber": phone_number }))
            .await
            .assert_status(204);
        let request = json!({ "phoneNumber": phone_number, "code": smtp_server.get_latest_code() });
        let response = client.post("/auth/verify", request).await.expect_json();
        Self::new(
            client,
            relay_address,
            response["user"]["id"].as_str().unwrap(),
            response["token"].as_str().unwrap(),
        )
    }

    pub async fn set_display_name(&self, display_name: &str) {
        self.client
            .patch("/me", json!({ "displayName": display_name }))
            .await
            .assert_status(200);
    }

    pub async fn create_group(&self) -> TestGroup {
        let group = self
            .client
            .post("/groups", json!({ "name": "Ski" }))
            .await
            .expect_json();
        let id = group["id"].as_str().unwrap().to_owned();
        TestGroup {
            path: format!("/groups/{id}"),
            id,
            invite_code: group["inviteCode"].as_str().unwrap().to_owned(),
        }
    }

    pub async fn join_group(&self, invite_code: &str) -> ApiResponse {
        self.client
            .post("/groups/join", json!({ "inviteCode": invite_code }))
            .await
    }

    pub async fn get_group(&self, group: &TestGroup) -> Value {
        self.client.get(&group.path).await.expect_json()
    }

    pub async fn remove_member(&self, group: &TestGroup, member: &Self) -> ApiResponse {
        self.client.delete(&group.build_member_path(member)).await
    }

    pub async fn set_arrivals_on(&self, group: &TestGroup, arrivals_on: bool) -> ApiResponse {
        self.client
            .patch(
                &group.build_member_path(self),
                json!({ "arrivalsOn": arrivals_on }),
            )
            .await
    }

    /// Returns the share session.
    pub async fn start_sharing(&self, group: &TestGroup, ends_at: Option<Timestamp>) -> Value {
        self.client
            .put(&group.build_path("share"), json!({ "endsAt": ends_at }))
            .await
            .expect_json()
    }

    /// Publishes a position over HTTP.
    pub async fn post_position(&self, group: &TestGroup) -> ApiResponse {
        self.client
            .post(&group.build_path("positions"), group.build_position())
            .await
    }

    pub async fn try_connect(&self) -> Result<RelayClient, String> {
        RelayClient::connect(self.relay_address, json!({ "token": self.token })).await
    }

    pub async fn connect(&self) -> RelayClient {
        self.try_connect().await.unwrap()
    }
}

pub struct TestGroup {
    pub id: String,
    pub path: String,
    pub invite_code: String,
}

impl TestGroup {
    pub fn build_path(&self, suffix: &str) -> String {
        format!("{}/{suffix}", self.path)
    }

    pub fn build_member_path(&self, member: &TestUser) -> String {
        self.build_path(&format!("members/{}", member.id))
    }

    pub fn build_position(&self) -> Value {
        json!({
            "groupId": self.id,
            "lat": 42.3552369,
            "lon": -71.0633788,
            "accuracyM": 7.5,
            "floorLevel": 1,
            "mapId": "festival",
            "ts": "2020-06-01T12:00:00.000Z",
        })
    }

    /// A pin on the map of `MapPackage::new("festival")`.
    pub fn build_meeting_point(&self) -> Value {
        json!({
            "groupId": self.id,
            "mapId": "festival",
            "mapVersion": 1,
            "floorId": "ground",
            "areaId": null,
            "x": 120.123456789,
            "y": 80.5,
            "label": "By the gate",
        })
    }
}

/// Returns `object` with the fields of `overrides`.
pub fn merge_fields(mut object: Value, overrides: Value) -> Value {
    object
        .as_object_mut()
        .unwrap()
        .extend(overrides.as_object().unwrap().clone());
    object
}
