use diesel::Queryable;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::phone_number::PhoneNumber;
use crate::ids::{AuthSessionId, UserId};
use crate::users::models::User;

/// The authenticated sender of a request. As a handler argument, it requires a valid token.
#[derive(Clone, Copy, Queryable)]
pub struct Caller {
    pub user_id: UserId,
    pub auth_session_id: AuthSessionId,
}

/// A one-time code of six digits.
#[derive(Deserialize, ToSchema)]
#[serde(try_from = "String")]
pub struct SignInCode(String);

impl SignInCode {
    pub fn generate() -> Self {
        Self(format!("{:06}", rand::random_range(0..1_000_000)))
    }

    pub fn as_str(&self) -> &str {
        &self.0
    }
}

impl TryFrom<String> for SignInCode {
    type Error = &'static str;

    fn try_from(text: String) -> Result<Self, Self::Error> {
        let is_valid = text.len() == 6 && text.bytes().all(|byte| byte.is_ascii_digit());
        is_valid
            .then_some(Self(text))
            .ok_or("code must have 6 digits")
    }
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CodeRequest {
    pub phone_number: PhoneNumber,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SignInRequest {
    pub phone_number: PhoneNumber,
    pub code: SignInCode,
}

#[derive(Serialize, ToSchema)]
pub struct SignInResponse {
    pub token: String,
    pub user: User,
}

#[derive(Serialize, ToSchema)]
pub struct TokenResponse {
    pub token: String,
}
