use diesel::Queryable;
use serde::{Deserialize, Deserializer, Serialize};
use utoipa::ToSchema;

use crate::ids::UserId;
use crate::text::{NameError, parse_name};
use crate::timestamp::Timestamp;

const MAX_PUSH_TOKEN_BYTES: usize = 4096;

#[derive(Queryable, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct User {
    pub id: UserId,
    /// Null until the user sets it.
    #[schema(required)]
    pub display_name: Option<String>,
    pub created_at: Timestamp,
}

/// The fields to change. An absent field keeps its value.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UserUpdateRequest {
    #[serde(default, deserialize_with = "deserialize_present")]
    #[schema(nullable = false)]
    pub display_name: Option<DisplayName>,
    /// Null removes the token.
    #[serde(default, deserialize_with = "deserialize_present")]
    pub push_token: Option<Option<PushToken>>,
}

/// Distinguishes a null field from an absent one, which Serde otherwise reads alike.
fn deserialize_present<'de, T: Deserialize<'de>, D: Deserializer<'de>>(
    deserializer: D,
) -> Result<Option<T>, D::Error> {
    T::deserialize(deserializer).map(Some)
}

/// 1 to 30 graphemes after trimming.
#[derive(Deserialize, ToSchema)]
#[serde(try_from = "String")]
pub struct DisplayName(String);

impl DisplayName {
    pub fn as_str(&self) -> &str {
        &self.0
    }
}

impl TryFrom<String> for DisplayName {
    type Error = NameError;

    fn try_from(text: String) -> Result<Self, NameError> {
        parse_name("displayName", &text, 1..=30).map(Self)
    }
}

/// An opaque device token of 1 to 4,096 bytes.
#[derive(Deserialize, ToSchema)]
#[serde(try_from = "String")]
pub struct PushToken(String);

impl PushToken {
    pub fn as_str(&self) -> &str {
        &self.0
    }
}

impl TryFrom<String> for PushToken {
    type Error = String;

    fn try_from(text: String) -> Result<Self, String> {
        match text.len() {
            1..=MAX_PUSH_TOKEN_BYTES => Ok(Self(text)),
            length => Err(format!(
                "pushToken must have 1 to {MAX_PUSH_TOKEN_BYTES} bytes, not {length}"
            )),
        }
    }
}
