-- Every `*_at` column holds milliseconds since the Unix epoch.

CREATE TABLE settings (
    name TEXT NOT NULL PRIMARY KEY,
    value TEXT NOT NULL
) WITHOUT ROWID;

CREATE TABLE users (
    id TEXT NOT NULL PRIMARY KEY,
    phone_hash TEXT NOT NULL UNIQUE,
    display_name TEXT,
    push_token TEXT,
    created_at BIGINT NOT NULL
) WITHOUT ROWID;

CREATE TABLE sign_in_codes (
    phone_key TEXT NOT NULL PRIMARY KEY,
    code_hash TEXT NOT NULL,
    attempt_count INTEGER NOT NULL DEFAULT 0,
    expires_at BIGINT NOT NULL
) WITHOUT ROWID;

-- One row per signed-in device. A token is valid only while its row exists.
CREATE TABLE auth_sessions (
    id TEXT NOT NULL PRIMARY KEY,
    user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    expires_at BIGINT NOT NULL
) WITHOUT ROWID;

CREATE INDEX auth_sessions_user_id ON auth_sessions (user_id);
CREATE INDEX auth_sessions_expires_at ON auth_sessions (expires_at);
