use std::fs;
use std::path::Path;

use hereabouts_server::catalog::CatalogError;
use hereabouts_server::catalog::publishing::{self, ImportOutcome};
use hereabouts_server::db::open_connection;
use serde_json::{Value, json};
use tempfile::TempDir;

/// A valid map package in a temporary directory. It has the floor `ground`, of 400x300 px, with the
/// area `stage`, named "Stage".
pub struct MapPackage {
    directory: TempDir,
    manifest: Value,
}

impl MapPackage {
    pub fn new(map_id: &str) -> Self {
        let manifest = json!({
            "formatVersion": 1,
            "id": map_id,
            "name": "Larkfield Festival",
            "placeName": "Larkfield Park",
            "attribution": null,
            "centerLat": 51.5,
            "centerLon": -0.1,
            "fileBytes": 0,
            "thumbnailUrl": "thumbnail.png",
            "floors": [{
                "id": "ground",
                "label": "Ground",
                "level": 0,
                "imageUrl": "floors/ground.png",
                "widthPx": 400,
                "heightPx": 300,
                "tiles": null,
                "calibration": null,
            }],
            "controlPoints": [
                { "floorId": "ground", "x": 0.0, "y": 0.0, "lat": 51.501, "lon": -0.102 },
                { "floorId": "ground", "x": 400.0, "y": 0.0, "lat": 51.501, "lon": -0.098 },
                { "floorId": "ground", "x": 0.0, "y": 300.0, "lat": 51.499, "lon": -0.102 },
            ],
            "areas": [{
                "id": "stage",
                "floorId": "ground",
                "name": "Stage",
                "polygon": [[10.0, 10.0], [90.0, 10.0], [50.0, 80.0]],
            }],
        });
        Self {
            directory: tempfile::tempdir().unwrap(),
            manifest,
        }
        .with_image("thumbnail.png", 40, 30)
        .with_image("floors/ground.png", 400, 300)
    }

    /// Replaces the value at a JSON pointer of `map.json`.
    pub fn with_field(mut self, pointer: &str, value: impl Into<Value>) -> Self {
        *self.manifest.pointer_mut(pointer).unwrap() = value.into();
        fs::write(self.path().join("map.json"), self.manifest.to_string()).unwrap();
        self
    }

    /// Adds or replaces an image, and keeps `fileBytes` correct.
    pub fn with_image(self, relative_path: &str, width_px: u32, height_px: u32) -> Self {
        let path = self.path().join(relative_path);
        let replaced_bytes = fs::metadata(&path).map_or(0, |metadata| metadata.len());
        let content = build_png_header(width_px, height_px);
        fs::create_dir_all(path.parent().unwrap()).unwrap();
        fs::write(path, &content).unwrap();

        let other_bytes = self.manifest["fileBytes"].as_u64().unwrap() - replaced_bytes;
        self.with_field("/fileBytes", other_bytes + content.len() as u64)
    }

    /// Makes the floor a square of `side_px`, with one level of 512 px tiles.
    pub fn with_tiles(mut self, side_px: u32) -> Self {
        let tile_size = 512;
        for row in 0..side_px.div_ceil(tile_size) {
            for column in 0..side_px.div_ceil(tile_size) {
                self = self.with_image(
                    &format!("tiles/0/{column}_{row}.png"),
                    tile_size.min(side_px - column * tile_size),
                    tile_size.min(side_px - row * tile_size),
                );
            }
        }
        let url_template = "tiles/{level}/{column}_{row}.png";
        self.with_field("/floors/0/widthPx", side_px)
            .with_field("/floors/0/heightPx", side_px)
            .with_field(
                "/floors/0/tiles",
                json!({ "tileSize": tile_size, "levelCount": 1, "urlTemplate": url_template }),
            )
    }

    pub fn without_thumbnail(mut self) -> Self {
        self.manifest
            .as_object_mut()
            .unwrap()
            .remove("thumbnailUrl");
        let floor_image = fs::metadata(self.path().join("floors/ground.png")).unwrap();
        self.with_field("/fileBytes", floor_image.len())
    }

    pub fn path(&self) -> &Path {
        self.directory.path()
    }

    pub fn get_field(&self, pointer: &str) -> Value {
        self.manifest.pointer(pointer).unwrap().clone()
    }

    pub fn try_import_into(
        &self,
        data_directory: impl AsRef<Path>,
    ) -> Result<ImportOutcome, CatalogError> {
        let data_directory = data_directory.as_ref();
        let mut connection = open_connection(data_directory).unwrap();
        publishing::import_package(&mut connection, data_directory, self.path())
    }

    pub fn import_into(&self, data_directory: impl AsRef<Path>) -> ImportOutcome {
        self.try_import_into(data_directory).unwrap()
    }
}

pub fn remove_map(data_directory: impl AsRef<Path>, map_id: &str) {
    let data_directory = data_directory.as_ref();
    let mut connection = open_connection(data_directory).unwrap();
    publishing::remove_map(&mut connection, data_directory, map_id).unwrap();
}

/// The server reads no more of an image than this.
fn build_png_header(width_px: u32, height_px: u32) -> Vec<u8> {
    let prefix = b"\x89PNG\r\n\x1a\n\0\0\0\x0dIHDR";
    [
        &prefix[..],
        &width_px.to_be_bytes(),
        &height_px.to_be_bytes(),
    ]
    .concat()
}
