//! Map images on disk, at `DATA_DIRECTORY/maps/{map_id}/{version}/{path}`.

use std::collections::BTreeSet;
use std::io;
use std::path::{Path, PathBuf};

use fs_err::{self as fs, File};

const ROOT_DIRECTORY_NAME: &str = "maps";
// A map id never starts with a dot, so these names cannot collide with one.
const LOCK_FILE_NAME: &str = ".lock";
const STAGING_DIRECTORY_NAME: &str = ".staging";

pub fn get_version_directory(data_directory: &Path, map_id: &str, version: i32) -> PathBuf {
    data_directory
        .join(ROOT_DIRECTORY_NAME)
        .join(map_id)
        .join(version.to_string())
}

/// Exclusive write access to the images, across processes. The operating system releases the lock
/// when its holder is killed.
pub struct ImageStore {
    root_directory: PathBuf,
    staging_directory: PathBuf,
    /// The files and directories to flush before the staging directory is published.
    staged_paths: BTreeSet<PathBuf>,
    _lock_file: File,
}

impl ImageStore {
    /// Blocks until no other catalog command runs, then discards what a killed import has staged.
    pub fn lock(data_directory: &Path) -> io::Result<Self> {
        let root_directory = data_directory.join(ROOT_DIRECTORY_NAME);
        fs::create_dir_all(&root_directory)?;
        let lock_file = File::create(root_directory.join(LOCK_FILE_NAME))?;
        lock_file.file().lock()?;

        let staging_directory = root_directory.join(STAGING_DIRECTORY_NAME);
        remove_directory_if_exists(&staging_directory)?;
        Ok(Self {
            root_directory,
            staging_directory,
            staged_paths: BTreeSet::new(),
            _lock_file: lock_file,
        })
    }

    pub fn stage_image(&mut self, relative_path: &str, content: &[u8]) -> io::Result<()> {
        let path = self.staging_directory.join(relative_path);
        if let Some(parent_directory) = path.parent() {
            fs::create_dir_all(parent_directory)?;
        }
        self.staged_paths
            .extend(Path::new(relative_path).ancestors().map(Path::to_owned));
        fs::write(path, content)
    }

    /// Moves the staged images to the directory of `version`, durably: a database row that is
    /// committed afterwards has its files after a power failure too.
    pub fn publish_staged_images(&self, map_id: &str, version: i32) -> io::Result<()> {
        let map_directory = self.root_directory.join(map_id);
        let version_directory = map_directory.join(version.to_string());
        fs::create_dir_all(&map_directory)?;
        // An import that was killed before its commit leaves this directory behind.
        remove_directory_if_exists(&version_directory)?;
        fs::rename(&self.staging_directory, version_directory)?;
        flush_path(&map_directory)?;
        flush_path(&self.root_directory)
    }

    /// Writes the staged images through to the disk. This can take seconds.
    pub fn flush_staged_images(&self) -> io::Result<()> {
        self.staged_paths
            .iter()
            .try_for_each(|path| flush_path(&self.staging_directory.join(path)))
    }

    /// Keeps only `current_version` and its predecessor, which a phone may still be downloading.
    pub fn remove_outdated_versions(&self, map_id: &str, current_version: i32) -> io::Result<()> {
        let retained_names =
            [current_version, current_version - 1].map(|version| version.to_string());
        for entry in fs::read_dir(self.root_directory.join(map_id))? {
            let entry = entry?;
            if entry.file_type()?.is_dir()
                && !retained_names
                    .iter()
                    .any(|name| entry.file_name() == name.as_str())
            {
                fs::remove_dir_all(entry.path())?;
            }
        }
        Ok(())
    }

    pub fn remove_all_versions(&self, map_id: &str) -> io::Result<()> {
        remove_directory_if_exists(&self.root_directory.join(map_id))
    }
}

impl Drop for ImageStore {
    fn drop(&mut self) {
        if let Err(error) = remove_directory_if_exists(&self.staging_directory) {
            tracing::warn!(%error, "failed to remove the staging directory");
        }
    }
}

fn flush_path(path: &Path) -> io::Result<()> {
    File::open(path)?.sync_all()
}

fn remove_directory_if_exists(directory: &Path) -> io::Result<()> {
    match fs::remove_dir_all(directory) {
        Err(error) if error.kind() == io::ErrorKind::NotFound => Ok(()),
        result => result,
    }
}
