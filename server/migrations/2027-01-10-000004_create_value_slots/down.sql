CREATE TABLE old_users (
    id TEXT NOT NULL PRIMARY KEY,
    phone_hash TEXT NOT NULL UNIQUE,
    display_name TEXT,
    push_token TEXT,
    created_at BIGINT NOT NULL
) WITHOUT ROWID;

INSERT INTO old_users
SELECT
    id,
    (SELECT value FROM value_slots WHERE value_slots.id = phone_hash_slot_id),
    (SELECT value FROM value_slots WHERE value_slots.id = display_name_slot_id),
    (SELECT value FROM value_slots WHERE value_slots.id = push_token_slot_id),
    created_at
FROM users;

DROP TABLE users;
ALTER TABLE old_users RENAME TO users;
DROP TABLE free_slots;
DROP TABLE value_slots;
