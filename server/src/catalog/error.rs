use crate::text::NameError;

/// A failure of a catalog command.
#[derive(Debug, thiserror::Error)]
pub enum CatalogError {
    #[error("map.json: {field} {reason}")]
    InvalidField { field: String, reason: String },
    #[error("map.json: {0}")]
    InvalidName(NameError),
    #[error("{path}: {reason}")]
    InvalidFile { path: String, reason: String },
    #[error("the catalog has no map with id {0:?}")]
    MapNotFound(String),
    #[error(transparent)]
    Io(#[from] std::io::Error),
    #[error(transparent)]
    Json(#[from] serde_json::Error),
    #[error(transparent)]
    Database(#[from] diesel::result::Error),
}

impl CatalogError {
    pub(super) fn invalid_field(field: impl ToString, reason: impl ToString) -> Self {
        Self::InvalidField {
            field: field.to_string(),
            reason: reason.to_string(),
        }
    }

    pub(super) fn invalid_file(path: impl ToString, reason: impl ToString) -> Self {
        Self::InvalidFile {
            path: path.to_string(),
            reason: reason.to_string(),
        }
    }
}
