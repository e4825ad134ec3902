//! Sign-in with a one-time code. No step depends on whether the number has an account until the
//! code is verified.

use std::time::Duration;

use diesel::SqliteConnection;
use ipnet::IpNet;
use subtle::ConstantTimeEq;

use super::models::{Caller, SignInCode, SignInResponse};
use super::phone_number::PhoneNumber;
use super::queries;
use super::tokens::TOKEN_LIFETIME;
use crate::error::{ApiError, ApiResult};
use crate::ids::AuthSessionId;
use crate::sms::SendOutcome;
use crate::state::AppState;
use crate::timestamp::Timestamp;
use crate::users;
use crate::users::models::User;

const CODE_LIFETIME: Duration = Duration::from_mins(10);
const MAX_ATTEMPTS_PER_CODE: i32 = 5;

/// Sends a new code. It replaces the number's previous code only if the gateway accepts it.
pub async fn send_code(
    state: &AppState,
    phone_number: &PhoneNumber,
    client_network: IpNet,
) -> ApiResult<()> {
    // Fails while the database is locked, so that no SMS carries a code that cannot be stored.
    state.database.write(|_| Ok(())).await?;
    let phone_key = state.hasher.derive_phone_key(phone_number);
    acquire_sms_quota(state, &phone_key, client_network)?;

    let code = SignInCode::generate();
    let outcome = state
        .sms_gateway
        .send_code(phone_number.as_digits(), code.as_str())
        .await?;
    if outcome != SendOutcome::Accepted {
        // Retries during an outage must not block the number for an hour, or everyone for a day.
        state.rate_limits.code_requests_by_phone.release(&phone_key);
        if outcome == SendOutcome::Rejected {
            state.rate_limits.sms_messages.release(&());
        }
        return Err(ApiError::SmsUnavailable);
    }

    // Hashed after sending, so that a queue of hashes cannot delay the report of a gateway failure.
    let code_hash = state.hasher.hash_code(phone_number, &code).await?;
    let expires_at = state.clock.now() + CODE_LIFETIME;
    state
        .database
        .write(move |connection| {
            Ok(queries::replace_code(
                connection, &phone_key, &code_hash, expires_at,
            )?)
        })
        .await
}

/// Counts a request against all three limits, or against none if one of them refuses it.
fn acquire_sms_quota(state: &AppState, phone_key: &String, client_network: IpNet) -> ApiResult<()> {
    let limits = &state.rate_limits;
    let now = state.clock.now();
    limits
        .code_requests_by_network
        .acquire(client_network, now)?;
    if let Err(error) = limits
        .code_requests_by_phone
        .acquire(phone_key.clone(), now)
    {
        limits.code_requests_by_network.release(&client_network);
        return Err(error);
    }
    limits.sms_messages.acquire((), now).inspect_err(|_| {
        tracing::warn!("refused a code request: HEREABOUTS_MAX_SMS_PER_DAY is reached");
        limits.code_requests_by_network.release(&client_network);
        limits.code_requests_by_phone.release(phone_key);
    })
}

/// Exchanges a code for a token.
pub async fn redeem_code(
    state: &AppState,
    phone_number: &PhoneNumber,
    code: &SignInCode,
) -> ApiResult<SignInResponse> {
    let phone_key = state.hasher.derive_phone_key(phone_number);
    let expected_hash = record_attempt(state, phone_key.clone()).await?;
    let code_hash = state.hasher.hash_code(phone_number, code).await?;
    if code_hash.as_bytes().ct_ne(expected_hash.as_bytes()).into() {
        return Err(ApiError::Unauthorized);
    }

    let phone_hash = state.hasher.hash_phone_number(phone_number).await?;
    let now = state.clock.now();
    let (user, caller) = state
        .database
        .write(move |connection| {
            // Of parallel requests with the correct code, only one deletes it.
            if !queries::delete_code(connection, &phone_key, &code_hash)? {
                return Err(ApiError::Unauthorized);
            }
            create_session(connection, &phone_hash, now)
        })
        .await?;
    Ok(SignInResponse {
        token: state.token_codec.encode_token(caller, now)?,
        user,
    })
}

/// Creates an auth session, and the account on the number's first sign-in.
pub fn create_session(
    connection: &mut SqliteConnection,
    phone_hash: &str,
    now: Timestamp,
) -> ApiResult<(User, Caller)> {
    let user = users::queries::find_or_insert_user(connection, phone_hash, now)?;
    let caller = Caller {
        user_id: user.id,
        auth_session_id: AuthSessionId::generate(),
    };
    queries::insert_session(connection, caller, now + TOKEN_LIFETIME)?;
    Ok((user, caller))
}

/// Commits the attempt before the comparison, so that parallel guesses cannot exceed the limit.
async fn record_attempt(state: &AppState, phone_key: String) -> ApiResult<String> {
    let now = state.clock.now();
    state
        .database
        .write(move |connection| {
            queries::record_code_attempt(connection, &phone_key, MAX_ATTEMPTS_PER_CODE, now)?
                .ok_or(ApiError::Unauthorized)
        })
        .await
}

pub async fn purge_expired_codes(state: &AppState) -> ApiResult<()> {
    let now = state.clock.now();
    state
        .database
        .write(move |connection| Ok(queries::delete_expired_codes(connection, now)?))
        .await
}
