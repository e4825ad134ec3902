//! Signed tokens. A valid signature is not sufficient: `sessions` also checks for revocation.

use std::time::Duration;

use anyhow::Context;
use jsonwebtoken::{Algorithm, DecodingKey, EncodingKey, Header, Validation};
use serde::{Deserialize, Serialize};

use super::Caller;
use crate::error::{ApiError, ApiResult};
use crate::ids::{AuthSessionId, UserId};
use crate::timestamp::Timestamp;

pub const TOKEN_LIFETIME: Duration = Duration::from_hours(90 * 24);
const ALGORITHM: Algorithm = Algorithm::HS256;

#[derive(Serialize, Deserialize)]
struct Claims {
    sub: UserId,
    sid: AuthSessionId,
    iat: i64,
    exp: i64,
}

pub struct TokenCodec {
    encoding_key: EncodingKey,
    decoding_key: DecodingKey,
    validation: Validation,
}

impl TokenCodec {
    pub fn new(secret: &str) -> anyhow::Result<Self> {
        let mut validation = Validation::new(ALGORITHM);
        // `decode_token` compares `exp` with the application's clock instead of the system's.
        validation.validate_exp = false;
        Ok(Self {
            encoding_key: EncodingKey::from_secret(secret.as_bytes())?,
            decoding_key: DecodingKey::from_secret(secret.as_bytes())?,
            validation,
        })
    }

    pub fn encode_token(&self, caller: Caller, now: Timestamp) -> ApiResult<String> {
        let claims = Claims {
            sub: caller.user_id,
            sid: caller.auth_session_id,
            iat: now.to_unix_seconds(),
            exp: (now + TOKEN_LIFETIME).to_unix_seconds(),
        };
        let token = jsonwebtoken::encode(&Header::new(ALGORITHM), &claims, &self.encoding_key);
        Ok(token.context("cannot sign the token")?)
    }

    pub fn decode_token(&self, token: &str, now: Timestamp) -> ApiResult<Caller> {
        jsonwebtoken::decode::<Claims>(token, &self.decoding_key, &self.validation)
            .ok()
            .map(|token_data| token_data.claims)
            .filter(|claims| now.to_unix_seconds() < claims.exp)
            .map(|claims| Caller {
                user_id: claims.sub,
                auth_session_id: claims.sid,
            })
            .ok_or(ApiError::Unauthorized)
    }
}
