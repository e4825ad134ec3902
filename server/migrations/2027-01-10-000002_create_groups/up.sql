CREATE TABLE groups (
    id TEXT NOT NULL PRIMARY KEY,
    name TEXT NOT NULL,
    creator_id TEXT NOT NULL REFERENCES users (id),
    invite_code TEXT NOT NULL UNIQUE,
    revision BIGINT NOT NULL DEFAULT 0,
    created_at BIGINT NOT NULL
) WITHOUT ROWID;

CREATE INDEX groups_creator_id ON groups (creator_id);

CREATE TABLE memberships (
    group_id TEXT NOT NULL REFERENCES groups (id) ON DELETE CASCADE,
    user_id TEXT NOT NULL REFERENCES users (id),
    color TEXT NOT NULL,
    arrivals_on BOOLEAN NOT NULL DEFAULT TRUE,
    joined_at BIGINT NOT NULL,
    PRIMARY KEY (group_id, user_id)
) WITHOUT ROWID;

CREATE INDEX memberships_user_id ON memberships (user_id);

-- Only the latest session of each membership is kept.
CREATE TABLE share_sessions (
    group_id TEXT NOT NULL,
    user_id TEXT NOT NULL,
    id TEXT NOT NULL,
    -- The device that started the session.
    auth_session_id TEXT NOT NULL,
    state TEXT NOT NULL CHECK (state IN ('active', 'expired', 'stopped')),
    started_at BIGINT NOT NULL,
    ends_at BIGINT,
    PRIMARY KEY (group_id, user_id),
    FOREIGN KEY (group_id, user_id) REFERENCES memberships (group_id, user_id) ON DELETE CASCADE
) WITHOUT ROWID;

CREATE INDEX share_sessions_state_ends_at ON share_sessions (state, ends_at);
CREATE INDEX share_sessions_auth_session_id_state ON share_sessions (auth_session_id, state);

-- `map_id` is not a foreign key here or below: a map can leave the catalog while groups use it.
CREATE TABLE group_maps (
    group_id TEXT NOT NULL PRIMARY KEY REFERENCES groups (id) ON DELETE CASCADE,
    map_id TEXT NOT NULL,
    set_by TEXT REFERENCES users (id) ON DELETE SET NULL,
    set_at BIGINT NOT NULL
) WITHOUT ROWID;

CREATE INDEX group_maps_set_by ON group_maps (set_by);

CREATE TABLE meeting_points (
    group_id TEXT NOT NULL PRIMARY KEY REFERENCES groups (id) ON DELETE CASCADE,
    map_id TEXT NOT NULL,
    map_version INTEGER NOT NULL,
    floor_id TEXT NOT NULL,
    area_id TEXT,
    x DOUBLE,
    y DOUBLE,
    label TEXT,
    set_by TEXT REFERENCES users (id) ON DELETE SET NULL,
    set_at BIGINT NOT NULL
) WITHOUT ROWID;

CREATE INDEX meeting_points_set_by ON meeting_points (set_by);
