//! SQLite connections and transactions. Queries run on blocking threads, never on an async worker.

use std::fs::DirBuilder;
use std::os::unix::fs::DirBuilderExt;
use std::path::Path;
use std::sync::Arc;
use std::time::Duration;

use anyhow::{Context, anyhow};
use diesel::connection::SimpleConnection;
use diesel::r2d2::{self, ConnectionManager, CustomizeConnection, Pool};
use diesel::{Connection, QueryResult, SqliteConnection};
use diesel_migrations::{EmbeddedMigrations, MigrationHarness, embed_migrations};
use tokio::sync::{Mutex, Semaphore};
use tokio::task::spawn_blocking;
use tokio::time::timeout;

use crate::error::{ApiError, ApiResult};

pub const DATABASE_FILE_NAME: &str = "hereabouts.sqlite3";

const MIGRATIONS: EmbeddedMigrations = embed_migrations!();
const READER_COUNT: u32 = 4;
/// The longest wait for SQLite's file lock, and separately for the writer connection.
const LOCK_TIMEOUT: Duration = Duration::from_secs(4);

/// A pool of reader connections and the one writer connection that SQLite permits.
pub struct Database {
    readers: Pool<ConnectionManager<SqliteConnection>>,
    /// Makes a burst of reads wait as tasks, instead of occupying one blocking thread each.
    reader_permits: Arc<Semaphore>,
    writer: Arc<Mutex<SqliteConnection>>,
}

impl Database {
    pub fn open(data_directory: &Path) -> anyhow::Result<Self> {
        let writer = open_connection(data_directory)?;
        let readers = Pool::builder()
            .max_size(READER_COUNT)
            .test_on_check_out(false)
            .connection_timeout(LOCK_TIMEOUT)
            .connection_customizer(Box::new(PragmaCustomizer))
            .build(ConnectionManager::new(get_database_url(data_directory)))?;
        Ok(Self {
            readers,
            reader_permits: Arc::new(Semaphore::new(READER_COUNT as usize)),
            writer: Arc::new(Mutex::new(writer)),
        })
    }

    /// Runs `query` in a transaction, so that all its statements read the same snapshot.
    pub async fn read<T: Send + 'static>(
        &self,
        query: impl FnOnce(&mut SqliteConnection) -> ApiResult<T> + Send + 'static,
    ) -> ApiResult<T> {
        let permit = Arc::clone(&self.reader_permits)
            .acquire_owned()
            .await
            .context("the reader semaphore is closed")?;
        let readers = self.readers.clone();
        spawn_blocking(move || {
            let _permit = permit;
            let mut connection = readers
                .get()
                .map_err(|error| ApiError::DatabaseUnavailable(error.to_string()))?;
            SqliteConnection::transaction(&mut connection, query)
        })
        .await?
    }

    /// Runs `transaction` and commits it, or rolls it back if it returns an error.
    ///
    /// It is immediate, because a deferred one fails at once if another process is writing.
    pub async fn write<T: Send + 'static>(
        &self,
        transaction: impl FnOnce(&mut SqliteConnection) -> ApiResult<T> + Send + 'static,
    ) -> ApiResult<T> {
        self.run_on_writer(|connection| connection.immediate_transaction(transaction))
            .await
    }

    /// Empties the write-ahead log, which otherwise keeps the content of deleted rows.
    pub async fn truncate_write_ahead_log(&self) -> ApiResult<()> {
        self.run_on_writer(|connection| {
            Ok(connection.batch_execute("PRAGMA wal_checkpoint(TRUNCATE)")?)
        })
        .await
    }

    /// Runs `operation` while no other write of this process runs. Once started, it runs to its
    /// end even if the request is cancelled.
    pub async fn run_on_writer<T: Send + 'static>(
        &self,
        operation: impl FnOnce(&mut SqliteConnection) -> ApiResult<T> + Send + 'static,
    ) -> ApiResult<T> {
        let mut connection = timeout(LOCK_TIMEOUT, Arc::clone(&self.writer).lock_owned())
            .await
            .map_err(|_| {
                ApiError::DatabaseUnavailable("timed out waiting for earlier writes".into())
            })?;
        spawn_blocking(move || operation(&mut connection)).await?
    }
}

/// Opens the database in `data_directory`, creating both if necessary, and runs the migrations.
pub fn open_connection(data_directory: &Path) -> anyhow::Result<SqliteConnection> {
    create_and_migrate(data_directory).with_context(|| {
        format!(
            "cannot open the database in HEREABOUTS_DATA_DIRECTORY ({})",
            data_directory.display()
        )
    })
}

fn create_and_migrate(data_directory: &Path) -> anyhow::Result<SqliteConnection> {
    DirBuilder::new()
        .recursive(true)
        .mode(0o700)
        .create(data_directory)?;
    let mut connection = SqliteConnection::establish(&get_database_url(data_directory))?;
    set_pragmas(&mut connection)?;
    // The lock stops two processes that start together from applying the same migration.
    connection.immediate_transaction(|connection| {
        connection
            .run_pending_migrations(MIGRATIONS)
            .map(drop)
            .map_err(|error| anyhow!(error))
    })?;
    Ok(connection)
}

fn get_database_url(data_directory: &Path) -> String {
    data_directory
        .join(DATABASE_FILE_NAME)
        .to_string_lossy()
        .into_owned()
}

fn set_pragmas(connection: &mut SqliteConnection) -> QueryResult<()> {
    connection.batch_execute(&format!(
        "PRAGMA busy_timeout = {};
         PRAGMA journal_mode = WAL;
         PRAGMA synchronous = FULL;
         PRAGMA foreign_keys = ON;
         PRAGMA secure_delete = ON;",
        LOCK_TIMEOUT.as_millis()
    ))
}

#[derive(Debug)]
struct PragmaCustomizer;

impl CustomizeConnection<SqliteConnection, r2d2::Error> for PragmaCustomizer {
    fn on_acquire(&self, connection: &mut SqliteConnection) -> Result<(), r2d2::Error> {
        set_pragmas(connection).map_err(r2d2::Error::QueryError)
    }
}

#[cfg(test)]
mod tests {
    use diesel_migrations::MigrationHarness;

    use super::{MIGRATIONS, open_connection};

    #[test]
    fn migrations_can_be_reverted_and_applied_again() {
        let data_directory = tempfile::tempdir().unwrap();
        let mut connection = open_connection(data_directory.path()).unwrap();

        let reverted_count = connection.revert_all_migrations(MIGRATIONS).unwrap().len();
        let applied_count = connection.run_pending_migrations(MIGRATIONS).unwrap().len();

        assert_ne!(applied_count, 0);
        assert_eq!(applied_count, reverted_count);
    }
}
