-- One narrow row per map, so that a search scans little data.
CREATE TABLE maps (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    place_name TEXT NOT NULL,
    version INTEGER NOT NULL,
    file_bytes BIGINT NOT NULL,
    floor_count INTEGER NOT NULL,
    thumbnail_url TEXT NOT NULL,
    search_text TEXT NOT NULL,
    content_hash BLOB NOT NULL
);

CREATE INDEX maps_by_search_text ON maps (search_text, id);

-- The response body of GET /maps/{id}.
CREATE TABLE map_documents (
    map_id TEXT PRIMARY KEY NOT NULL REFERENCES maps (id) ON DELETE CASCADE,
    document TEXT NOT NULL
);

-- The floors and areas that meeting points and arrivals are validated against.
CREATE TABLE map_floors (
    map_id TEXT NOT NULL REFERENCES maps (id) ON DELETE CASCADE,
    id TEXT NOT NULL,
    width_px INTEGER NOT NULL,
    height_px INTEGER NOT NULL,
    PRIMARY KEY (map_id, id)
) WITHOUT ROWID;

-- Outlives the removal of a map, because phones still report arrivals on their installed copies.
CREATE TABLE map_areas (
    map_id TEXT NOT NULL,
    id TEXT NOT NULL,
    floor_id TEXT NOT NULL,
    name TEXT NOT NULL,
    PRIMARY KEY (map_id, id)
) WITHOUT ROWID;

-- Outlives the removal of a map: image URLs contain the version and are cached as immutable, so a
-- version is never assigned twice.
CREATE TABLE map_version_counters (
    map_id TEXT PRIMARY KEY NOT NULL,
    last_version INTEGER NOT NULL
) WITHOUT ROWID;
