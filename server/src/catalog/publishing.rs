//! Adds maps to the catalog and removes them. The database commit is the only step that a client
//! can observe: files are written before it and deleted after it.

use std::path::Path;

use diesel::SqliteConnection;

use super::image_store::{ImageStore, get_version_directory};
use super::manifest::is_valid_id;
use super::models::VenueMap;
use super::package::Package;
use super::{CatalogError, queries};

#[derive(Debug, PartialEq)]
pub struct ImportOutcome {
    pub map_id: String,
    pub version: i32,
    /// False if the catalog already had the same content.
    pub is_changed: bool,
}

pub fn import_package(
    connection: &mut SqliteConnection,
    data_directory: &Path,
    package_directory: &Path,
) -> Result<ImportOutcome, CatalogError> {
    let package = Package::open(package_directory)?;
    let map_id = package.content.id.clone();
    let mut image_store = ImageStore::lock(data_directory)?;
    let content_hash =
        package.copy_images(|path, content| image_store.stage_image(path, content))?;

    // A database that was restored without its images needs the import although the hash matches.
    if let Some(version) = queries::find_version_by_hash(connection, &map_id, &content_hash)?
        && get_version_directory(data_directory, &map_id, version).is_dir()
    {
        return Ok(ImportOutcome {
            map_id,
            version,
            is_changed: false,
        });
    }

    // Outside the transaction, which blocks the writes of a running server.
    image_store.flush_staged_images()?;
    let version = connection.immediate_transaction(|connection| {
        let version = queries::allocate_version(connection, &map_id)?;
        queries::replace_map(
            connection,
            &VenueMap::new(package.content, version),
            &content_hash,
        )?;
        image_store.publish_staged_images(&map_id, version)?;
        Ok::<_, CatalogError>(version)
    })?;

    if let Err(error) = image_store.remove_outdated_versions(&map_id, version) {
        tracing::warn!(%error, "failed to remove the images of an outdated version");
    }
    Ok(ImportOutcome {
        map_id,
        version,
        is_changed: true,
    })
}

pub fn remove_map(
    connection: &mut SqliteConnection,
    data_directory: &Path,
    map_id: &str,
) -> Result<(), CatalogError> {
    if !is_valid_id(map_id) {
        return Err(CatalogError::MapNotFound(map_id.to_owned()));
    }
    let image_store = ImageStore::lock(data_directory)?;
    let was_listed = queries::delete_map(connection, map_id)?;
    // Also for an unlisted map, so that repeating a killed removal completes it.
    image_store.remove_all_versions(map_id)?;
    if was_listed {
        Ok(())
    } else {
        Err(CatalogError::MapNotFound(map_id.to_owned()))
    }
}
