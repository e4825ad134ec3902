use diesel::connection::SimpleConnection;
use diesel::{QueryDsl, RunQueryDsl};
use diesel_migrations::MigrationHarness;
use hereabouts_server::clock::{Clock, SystemClock};
use hereabouts_server::db::{MIGRATIONS, open_connection};
use hereabouts_server::schema::{auth_sessions, value_slots};
use hereabouts_server::users::queries::find_or_insert_user;
use tempfile::{TempDir, tempdir};

const NAMED_USER_ID: &str = "22222222-2222-4222-8222-222222222222";
const UNNAMED_USER_ID: &str = "11111111-1111-4111-8111-111111111111";

/// Creates a database of release 1.0.0, which had three migrations, with two accounts.
fn create_first_release_database() -> TempDir {
    let data_directory = tempdir().unwrap();
    let mut connection = open_connection(data_directory.path()).unwrap();
    while connection.applied_migrations().unwrap().len() > 3 {
        connection.revert_last_migration(MIGRATIONS).unwrap();
    }
    let statements = format!(
        "INSERT INTO users (id, phone_hash, display_name, push_token, created_at) VALUES
             ('{NAMED_USER_ID}', 'abc-named', 'Zoë', 'device-token', 0),
             ('{UNNAMED_USER_ID}', 'abc-unnamed', NULL, NULL, 0);
         INSERT INTO auth_sessions VALUES ('session', '{NAMED_USER_ID}', 0);"
    );
    connection.batch_execute(&statements).unwrap();
    data_directory
}

#[test]
fn upgrade_keeps_each_account_under_its_phone_hash() {
    let data_directory = create_first_release_database();

    let connection = &mut open_connection(data_directory.path()).unwrap();

    for (phone_hash, expected_id, expected_name) in [
        ("abc-named", NAMED_USER_ID, Some("Zoë")),
        ("abc-unnamed", UNNAMED_USER_ID, None),
    ] {
        let user = find_or_insert_user(connection, phone_hash, SystemClock.now()).unwrap();
        assert_eq!(user.id.to_string(), expected_id);
        assert_eq!(user.display_name.as_deref(), expected_name);
    }
}

#[test]
fn upgrade_keeps_push_tokens() {
    let data_directory = create_first_release_database();

    let connection = &mut open_connection(data_directory.path()).unwrap();

    let values: Vec<String> = value_slots::table
        .select(value_slots::value)
        .load(connection)
        .unwrap();
    assert!(values.contains(&"device-token".to_owned()));
}

#[test]
fn upgrade_keeps_the_rows_that_reference_an_account() {
    let data_directory = create_first_release_database();

    let connection = &mut open_connection(data_directory.path()).unwrap();

    let user_ids: Vec<String> = auth_sessions::table
        .select(auth_sessions::user_id)
        .load(connection)
        .unwrap();
    assert_eq!(user_ids, [NAMED_USER_ID]);
}

#[test]
fn migrations_can_be_reverted_and_applied_again() {
    let data_directory = tempdir().unwrap();
    let mut connection = open_connection(data_directory.path()).unwrap();

    let reverted_count = connection.revert_all_migrations(MIGRATIONS).unwrap().len();
    let applied_count = connection.run_pending_migrations(MIGRATIONS).unwrap().len();

    assert_ne!(applied_count, 0);
    assert_eq!(applied_count, reverted_count);
}

#[test]
fn database_of_a_later_version_is_refused() {
    let data_directory = tempdir().unwrap();
    let statement = "INSERT INTO __diesel_schema_migrations (version) VALUES ('99990101')";
    open_connection(data_directory.path())
        .unwrap()
        .batch_execute(statement)
        .unwrap();

    let error = open_connection(data_directory.path()).err().unwrap();

    assert!(format!("{error:#}").contains("later version"));
}
