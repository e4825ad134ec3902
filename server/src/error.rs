//! The errors that clients receive, over HTTP and in relay acknowledgements.

use std::time::Duration;

use actix_web::http::{StatusCode, header};
use actix_web::{HttpResponse, ResponseError};
use diesel::result::Error as DieselError;
use serde::Serialize;
use tokio::task::JoinError;
use utoipa::ToSchema;

/// Diesel does not expose SQLite's result code, so these conditions are matched by their message:
/// `SQLITE_BUSY`, `SQLITE_FULL`, `SQLITE_IOERR` and `SQLITE_READONLY`.
const SQLITE_UNAVAILABLE_MESSAGES: [&str; 4] = [
    "database is locked",
    "database or disk is full",
    "disk I/O error",
    "attempt to write a readonly database",
];

pub type ApiResult<T> = Result<T, ApiError>;

#[derive(Debug, thiserror::Error)]
pub enum ApiError {
    #[error("{0}")]
    InvalidRequest(String),
    #[error("the token or code is missing, invalid or expired")]
    Unauthorized,
    #[error("{0}")]
    Forbidden(&'static str),
    /// Holds the kind of record, such as `"group"`.
    #[error("{0} not found")]
    NotFound(&'static str),
    #[error("no group has this inviteCode")]
    InviteNotFound,
    #[error("the group has the maximum number of members")]
    GroupFull,
    #[error("the user is in the maximum number of groups")]
    GroupLimitReached,
    #[error("set displayName before creating or joining a group")]
    DisplayNameRequired,
    #[error("the user has no such active share session in this group")]
    ShareSessionInactive,
    #[error("the request body exceeds {limit_bytes} bytes")]
    PayloadTooLarge { limit_bytes: usize },
    #[error("rate limit exceeded; retry in {} s", round_up_to_seconds(*retry_after))]
    RateLimited { retry_after: Duration },
    #[error("the SMS gateway did not accept the message")]
    SmsUnavailable,
    #[error("the database is unavailable: {0}")]
    DatabaseUnavailable(String),
    #[error("internal server error")]
    Internal(#[from] anyhow::Error),
}

/// The stable identifier of an error. Clients choose their wording by it.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ErrorCode {
    InvalidRequest,
    Unauthorized,
    Forbidden,
    NotFound,
    InviteNotFound,
    GroupFull,
    GroupLimitReached,
    DisplayNameRequired,
    ShareSessionInactive,
    PayloadTooLarge,
    RateLimited,
    SmsUnavailable,
    DatabaseUnavailable,
    InternalError,
}

impl std::fmt::Display for ErrorCode {
    fn fmt(&self, formatter: &mut std::fmt::Formatter<'_>) -> std::fmt::Result {
        self.serialize(formatter)
    }
}

/// The body of every HTTP error response.
#[derive(Serialize, ToSchema)]
pub struct ErrorBody {
    code: ErrorCode,
    /// A description for developers, not for display.
    message: String,
}

impl ApiError {
    pub fn code(&self) -> ErrorCode {
        match self {
            Self::InvalidRequest(_) => ErrorCode::InvalidRequest,
            Self::Unauthorized => ErrorCode::Unauthorized,
            Self::Forbidden(_) => ErrorCode::Forbidden,
            Self::NotFound(_) => ErrorCode::NotFound,
            Self::InviteNotFound => ErrorCode::InviteNotFound,
            Self::GroupFull => ErrorCode::GroupFull,
            Self::GroupLimitReached => ErrorCode::GroupLimitReached,
            Self::DisplayNameRequired => ErrorCode::DisplayNameRequired,
            Self::ShareSessionInactive => ErrorCode::ShareSessionInactive,
            Self::PayloadTooLarge { .. } => ErrorCode::PayloadTooLarge,
            Self::RateLimited { .. } => ErrorCode::RateLimited,
            Self::SmsUnavailable => ErrorCode::SmsUnavailable,
            Self::DatabaseUnavailable(_) => ErrorCode::DatabaseUnavailable,
            Self::Internal(_) => ErrorCode::InternalError,
        }
    }

    /// Logs a failure of the server. A client's error is not logged: it can quote the request.
    pub fn log_server_failure(&self) {
        match self {
            Self::DatabaseUnavailable(_) => tracing::error!("{self}"),
            Self::Internal(cause) => tracing::error!("{self}: {cause:#}"),
            _ => {}
        }
    }
}

impl ResponseError for ApiError {
    fn status_code(&self) -> StatusCode {
        match self {
            Self::InvalidRequest(_) => StatusCode::BAD_REQUEST,
            Self::Unauthorized => StatusCode::UNAUTHORIZED,
            Self::Forbidden(_) => StatusCode::FORBIDDEN,
            Self::NotFound(_) | Self::InviteNotFound => StatusCode::NOT_FOUND,
            Self::GroupFull
            | Self::GroupLimitReached
            | Self::DisplayNameRequired
            | Self::ShareSessionInactive => StatusCode::CONFLICT,
            Self::PayloadTooLarge { .. } => StatusCode::PAYLOAD_TOO_LARGE,
            Self::RateLimited { .. } => StatusCode::TOO_MANY_REQUESTS,
            Self::SmsUnavailable | Self::DatabaseUnavailable(_) => StatusCode::SERVICE_UNAVAILABLE,
            Self::Internal(_) => StatusCode::INTERNAL_SERVER_ERROR,
        }
    }

    fn error_response(&self) -> HttpResponse {
        self.log_server_failure();
        let mut response = HttpResponse::build(self.status_code());
        if let Self::RateLimited { retry_after } = self {
            response.insert_header((header::RETRY_AFTER, round_up_to_seconds(*retry_after)));
        }
        response.json(ErrorBody {
            code: self.code(),
            message: self.to_string(),
        })
    }
}

impl From<DieselError> for ApiError {
    fn from(error: DieselError) -> Self {
        match error {
            DieselError::DatabaseError(_, details)
                if SQLITE_UNAVAILABLE_MESSAGES.contains(&details.message()) =>
            {
                Self::DatabaseUnavailable(details.message().to_owned())
            }
            DieselError::RollbackErrorOnCommit { commit_error, .. } => Self::from(*commit_error),
            _ => Self::Internal(error.into()),
        }
    }
}

impl From<JoinError> for ApiError {
    fn from(error: JoinError) -> Self {
        Self::Internal(error.into())
    }
}

/// Fails as an invalid request with `message` unless `is_valid`.
pub fn ensure_valid(is_valid: bool, message: &str) -> ApiResult<()> {
    if is_valid {
        Ok(())
    } else {
        Err(ApiError::InvalidRequest(message.to_owned()))
    }
}

fn round_up_to_seconds(duration: Duration) -> u64 {
    duration.as_secs() + u64::from(duration.subsec_nanos() > 0)
}
