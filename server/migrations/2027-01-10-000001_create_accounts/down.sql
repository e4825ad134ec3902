DROP TABLE auth_sessions;
DROP TABLE sign_in_codes;
DROP TABLE users;
DROP TABLE settings;
