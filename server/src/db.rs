//! SQLite connections and transactions. Queries run on blocking threads, never on an async worker.

use std::fs::{DirBuilder, File};
use std::os::unix::fs::DirBuilderExt;
use std::path::Path;
use std::sync::Arc;
use std::time::Duration;

use anyhow::{Context, anyhow};
use diesel::connection::SimpleConnection;
use diesel::migration::MigrationSource;
use diesel::r2d2::{self, ConnectionManager, CustomizeConnection, Pool};
use diesel::sql_types::Bool;
use diesel::sqlite::Sqlite;
use diesel::{Connection, QueryResult, QueryableByName, RunQueryDsl, SqliteConnection};
use diesel_migrations::{EmbeddedMigrations, MigrationHarness, embed_migrations};
use tokio::sync::Semaphore;
use tokio::task::spawn_blocking;
use tokio::time::timeout;

use crate::error::{ApiError, ApiResult};

pub const DATABASE_FILE_NAME: &str = "hereabouts.sqlite3";

pub const MIGRATIONS: EmbeddedMigrations = embed_migrations!();
const READER_COUNT: u32 = 4;
/// Per connection. It can be small, because the operating system caches the file too.
const PAGE_CACHE_KIB: u32 = 512;
/// The longest wait for a file lock that another process holds.
const BUSY_TIMEOUT: Duration = Duration::from_secs(3);
/// The longest wait for a free connection. With `BUSY_TIMEOUT`, it is below the app's 15 s timeout.
const QUEUE_TIMEOUT: Duration = Duration::from_secs(10);

/// Several reader connections, and the one writer connection that SQLite permits.
pub struct Database {
    readers: ConnectionPool,
    writer: ConnectionPool,
}

#[derive(QueryableByName)]
struct CheckpointResult {
    #[diesel(column_name = busy, sql_type = Bool)]
    is_blocked: bool,
}

impl Database {
    pub fn open(data_directory: &Path) -> anyhow::Result<Self> {
        open_connection(data_directory)?;
        Ok(Self {
            readers: ConnectionPool::open(data_directory, READER_COUNT)?,
            writer: ConnectionPool::open(data_directory, 1)?,
        })
    }

    /// Runs `query` in a transaction, so that all its statements read the same snapshot.
    pub async fn read<T: Send + 'static>(
        &self,
        query: impl FnOnce(&mut SqliteConnection) -> ApiResult<T> + Send + 'static,
    ) -> ApiResult<T> {
        self.readers
            .run_operation(|connection| connection.transaction(query))
            .await
    }

    /// Runs `transaction` and commits it, or rolls it back if it returns an error.
    ///
    /// It is immediate, because a deferred one fails at once if another process is writing.
    /// A change to a group or a share session uses `groups::changes::commit_changes` instead.
    pub async fn write<T: Send + 'static>(
        &self,
        transaction: impl FnOnce(&mut SqliteConnection) -> ApiResult<T> + Send + 'static,
    ) -> ApiResult<T> {
        self.run_on_writer(|connection| connection.immediate_transaction(transaction))
            .await
    }

    /// Empties the write-ahead log, which otherwise keeps the content of deleted rows.
    ///
    /// A failure is only logged, because the purge job calls this again every minute.
    pub async fn truncate_write_ahead_log(&self) {
        let checkpoint = self.run_on_writer(|connection| {
            let result: CheckpointResult =
                diesel::sql_query("PRAGMA wal_checkpoint(TRUNCATE)").get_result(connection)?;
            if result.is_blocked {
                return Err(ApiError::DatabaseUnavailable(
                    "another process is using it".to_owned(),
                ));
            }
            Ok(())
        });
        if let Err(error) = checkpoint.await {
            tracing::warn!(%error, "cannot truncate the write-ahead log");
        }
    }

    /// Runs `operation` while no other write of this process runs. Once started, it runs to its
    /// end even if the request is cancelled.
    pub async fn run_on_writer<T: Send + 'static>(
        &self,
        operation: impl FnOnce(&mut SqliteConnection) -> ApiResult<T> + Send + 'static,
    ) -> ApiResult<T> {
        self.writer.run_operation(operation).await
    }
}

struct ConnectionPool {
    connections: Pool<ConnectionManager<SqliteConnection>>,
    /// Makes a burst of requests wait in order as tasks, instead of on one blocking thread each.
    permits: Arc<Semaphore>,
}

impl ConnectionPool {
    fn open(data_directory: &Path, connection_count: u32) -> anyhow::Result<Self> {
        let connections = Pool::builder()
            .max_size(connection_count)
            .test_on_check_out(false)
            .idle_timeout(None)
            .max_lifetime(None)
            .connection_timeout(BUSY_TIMEOUT)
            .connection_customizer(Box::new(PragmaCustomizer))
            .build(ConnectionManager::new(get_database_url(data_directory)))?;
        Ok(Self {
            connections,
            permits: Arc::new(Semaphore::new(connection_count as usize)),
        })
    }

    async fn run_operation<T: Send + 'static>(
        &self,
        operation: impl FnOnce(&mut SqliteConnection) -> ApiResult<T> + Send + 'static,
    ) -> ApiResult<T> {
        let Ok(Ok(permit)) =
            timeout(QUEUE_TIMEOUT, Arc::clone(&self.permits).acquire_owned()).await
        else {
            return Err(ApiError::DatabaseUnavailable(
                "every connection is busy".to_owned(),
            ));
        };
        let connections = self.connections.clone();
        spawn_blocking(move || {
            let _permit = permit;
            let mut connection = connections
                .get()
                .map_err(|error| ApiError::DatabaseUnavailable(error.to_string()))?;
            operation(&mut connection)
        })
        .await?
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
    // Two processes that start together must not both switch to WAL or apply the same migration.
    let directory = File::open(data_directory)?;
    directory.lock()?;
    let mut connection = SqliteConnection::establish(&get_database_url(data_directory))?;
    set_pragmas(&mut connection)?;
    // A migration that rebuilds a table drops the old one, which must not delete dependent rows.
    connection.batch_execute("PRAGMA foreign_keys = OFF")?;
    run_migrations(&mut connection).map_err(|error| anyhow!(error))?;
    connection.batch_execute("PRAGMA foreign_keys = ON")?;
    Ok(connection)
}

fn run_migrations(connection: &mut SqliteConnection) -> diesel::migration::Result<()> {
    connection.run_pending_migrations(MIGRATIONS)?;
    let known_count = MigrationSource::<Sqlite>::migrations(&MIGRATIONS)?.len();
    if connection.applied_migrations()?.len() > known_count {
        return Err("it was migrated by a later version of hereabouts-server".into());
    }
    Ok(())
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
         PRAGMA cache_size = -{PAGE_CACHE_KIB};
         PRAGMA journal_mode = WAL;
         PRAGMA synchronous = FULL;
         PRAGMA foreign_keys = ON;
         PRAGMA secure_delete = ON;",
        BUSY_TIMEOUT.as_millis()
    ))
}

#[derive(Debug)]
struct PragmaCustomizer;

impl CustomizeConnection<SqliteConnection, r2d2::Error> for PragmaCustomizer {
    fn on_acquire(&self, connection: &mut SqliteConnection) -> Result<(), r2d2::Error> {
        set_pragmas(connection).map_err(r2d2::Error::QueryError)
    }
}
