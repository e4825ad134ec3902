//! Reads a map package, the output of `npm run map:build`.

use std::collections::HashSet;
use std::path::{Path, PathBuf};

use fs_err as fs;
use sha2::{Digest, Sha256};

use super::CatalogError;
use super::images::{is_safe_path, list_images};
use super::manifest::{MANIFEST_FILE_NAME, parse_manifest};
use super::models::MapContent;

const MAX_MANIFEST_BYTES: u64 = 8 * 1024 * 1024;
const MAX_IMAGE_BYTES: u64 = 64 * 1024 * 1024;

/// A package with a valid manifest.
pub struct Package {
    directory: PathBuf,
    pub content: MapContent,
}

impl Package {
    pub fn open(directory: &Path) -> Result<Self, CatalogError> {
        let directory = fs::canonicalize(directory)?;
        let manifest = read_package_file(&directory, MANIFEST_FILE_NAME, MAX_MANIFEST_BYTES)?;
        Ok(Self {
            directory,
            content: parse_manifest(&manifest)?,
        })
    }

    /// Validates each image of the manifest and passes its path and content to `write_image`.
    /// Returns a hash of everything that a phone receives.
    ///
    /// Each file is read once, so the copy is what was validated and hashed, even if the package
    /// changes meanwhile.
    pub fn copy_images(
        &self,
        mut write_image: impl FnMut(&str, &[u8]) -> std::io::Result<()>,
    ) -> Result<Vec<u8>, CatalogError> {
        let mut hasher = Sha256::new_with_prefix(serde_json::to_vec(&self.content)?);
        let mut copied_paths = HashSet::new();
        let mut total_bytes = 0;

        for image in list_images(&self.content) {
            if !copied_paths.insert(image.path.clone()) {
                return Err(CatalogError::invalid_file(
                    image.path,
                    "map.json refers to this file more than once",
                ));
            }
            let file_content = read_package_file(&self.directory, &image.path, MAX_IMAGE_BYTES)?;
            image.validate_content(&file_content)?;
            write_image(&image.path, &file_content)?;
            hasher.update(Sha256::digest(&file_content));
            total_bytes += file_content.len() as i64;
        }

        let expected_bytes = self.content.file_bytes;
        if total_bytes != expected_bytes {
            return Err(CatalogError::invalid_field(
                "fileBytes",
                format!(
                    "is {expected_bytes}, but the images total {total_bytes} bytes; \
                     a file was truncated or changed after the build"
                ),
            ));
        }
        Ok(hasher.finalize().to_vec())
    }
}

fn read_package_file(
    directory: &Path,
    relative_path: &str,
    max_bytes: u64,
) -> Result<Vec<u8>, CatalogError> {
    let create_error = |reason: &str| CatalogError::invalid_file(relative_path, reason);

    if !is_safe_path(relative_path) {
        return Err(create_error(
            "a path must be relative, stay inside the package and use only A-Z, a-z, 0-9, '.', '_' and '-'",
        ));
    }
    let path =
        fs::canonicalize(directory.join(relative_path)).map_err(|error| match error.kind() {
            std::io::ErrorKind::NotFound => {
                create_error(&format!("missing from {}", directory.display()))
            }
            _ => error.into(),
        })?;
    if !path.starts_with(directory) {
        return Err(create_error("a symbolic link leads out of the package"));
    }
    let metadata = fs::metadata(&path)?;
    if !metadata.is_file() {
        return Err(create_error("not a regular file"));
    }
    if metadata.len() > max_bytes {
        return Err(create_error(&format!(
            "the file has {} bytes; the limit is {max_bytes}",
            metadata.len()
        )));
    }
    Ok(fs::read(path)?)
}
