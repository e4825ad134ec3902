-- Phone hashes, display names and push tokens. `src/users/slots.rs` has the rules for this table.
CREATE TABLE value_slots (
    id INTEGER NOT NULL PRIMARY KEY,
    value TEXT NOT NULL
);

-- The erased slots, which a value of `byte_count` bytes can reuse.
CREATE TABLE free_slots (
    byte_count INTEGER NOT NULL,
    slot_id INTEGER NOT NULL,
    PRIMARY KEY (byte_count, slot_id)
) WITHOUT ROWID;

CREATE TABLE new_users (
    id TEXT NOT NULL PRIMARY KEY,
    phone_hash_prefix TEXT NOT NULL,
    phone_hash_slot_id INTEGER NOT NULL REFERENCES value_slots (id),
    display_name_slot_id INTEGER REFERENCES value_slots (id),
    push_token_slot_id INTEGER REFERENCES value_slots (id),
    created_at BIGINT NOT NULL
) WITHOUT ROWID;

-- Each column gets its own range of slot ids, so that the slots can be appended in order.
INSERT INTO new_users
SELECT
    id,
    substr(phone_hash, 1, 3),
    row_index,
    iif(display_name IS NULL, NULL, row_index + row_count),
    iif(push_token IS NULL, NULL, row_index + 2 * row_count),
    created_at
FROM
    (SELECT *, row_number() OVER (ORDER BY id) AS row_index FROM users),
    (SELECT count(*) AS row_count FROM users);

INSERT INTO value_slots
SELECT phone_hash_slot_id, phone_hash FROM new_users JOIN users USING (id) ORDER BY id;

INSERT INTO value_slots
SELECT display_name_slot_id, display_name FROM new_users JOIN users USING (id)
WHERE display_name IS NOT NULL ORDER BY id;

INSERT INTO value_slots
SELECT push_token_slot_id, push_token FROM new_users JOIN users USING (id)
WHERE push_token IS NOT NULL ORDER BY id;

DROP TABLE users;
ALTER TABLE new_users RENAME TO users;

CREATE INDEX users_phone_hash_prefix ON users (phone_hash_prefix);
