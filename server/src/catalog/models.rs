use diesel::{Insertable, Queryable, Selectable};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::schema::{map_areas, map_floors, maps};

/// A catalog entry.
#[derive(Debug, Clone, PartialEq, Serialize, ToSchema, Queryable, Selectable, Insertable)]
#[diesel(table_name = maps)]
#[serde(rename_all = "camelCase")]
pub struct MapSummary {
    pub id: String,
    pub name: String,
    pub place_name: String,
    pub version: i32,
    /// The total size of the files that a phone downloads.
    pub file_bytes: i64,
    pub floor_count: i32,
    pub thumbnail_url: String,
}

/// A published map. Its URLs are relative to the server's origin.
#[derive(Debug, Serialize, ToSchema)]
pub struct VenueMap {
    /// Rises with every import that changes the map.
    pub version: i32,
    #[serde(flatten)]
    #[schema(inline)]
    pub content: MapContent,
}

/// The part of a map that its publisher provides. In a package, its URLs are relative file paths.
#[derive(Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MapContent {
    pub id: String,
    pub name: String,
    pub place_name: String,
    #[schema(required)]
    pub attribution: Option<String>,
    pub center_lat: f64,
    pub center_lon: f64,
    /// The total size of the thumbnail, floor images and tiles.
    pub file_bytes: i64,
    /// The image of the first floor if the package names no thumbnail.
    #[serde(default)]
    #[schema(required)]
    pub thumbnail_url: String,
    pub floors: Vec<Floor>,
    pub control_points: Vec<ControlPoint>,
    pub areas: Vec<Area>,
}

#[derive(Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Floor {
    pub id: String,
    pub label: String,
    pub level: i32,
    /// The full image, or the overview of a tiled floor.
    pub image_url: String,
    /// The width at full resolution, which all pixel coordinates refer to.
    pub width_px: u16,
    /// The height at full resolution.
    pub height_px: u16,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub tiles: Option<TilePyramid>,
    /// The solved transform from GPS to pixels. The server does not interpret it.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub calibration: Option<serde_json::Value>,
}

/// The tiles of a large floor. Level 0 has full resolution, and each further level half of the last.
#[derive(Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TilePyramid {
    pub tile_size: u16,
    pub level_count: u8,
    /// Contains the placeholders `{level}`, `{column}` and `{row}`.
    pub url_template: String,
}

#[derive(Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ControlPoint {
    pub floor_id: String,
    pub x: f64,
    pub y: f64,
    pub lat: f64,
    pub lon: f64,
}

#[derive(Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Area {
    pub id: String,
    pub floor_id: String,
    pub name: String,
    /// Vertices as `[x, y]`, in pixels.
    pub polygon: Vec<[f64; 2]>,
}

#[derive(Debug, Queryable, Selectable)]
#[diesel(table_name = map_floors)]
pub struct FloorRecord {
    pub width_px: i32,
    pub height_px: i32,
}

#[derive(Debug, Queryable, Selectable)]
#[diesel(table_name = map_areas)]
pub struct AreaRecord {
    pub floor_id: String,
    pub name: String,
}

impl MapContent {
    pub fn rewrite_urls(&mut self, rewrite_url: impl Fn(&str) -> String) {
        self.thumbnail_url = rewrite_url(&self.thumbnail_url);
        for floor in &mut self.floors {
            floor.image_url = rewrite_url(&floor.image_url);
            if let Some(tiles) = &mut floor.tiles {
                tiles.url_template = rewrite_url(&tiles.url_template);
            }
        }
    }
}

impl VenueMap {
    /// Assigns `version` to the content of a package and turns its file paths into image URLs.
    pub fn new(mut content: MapContent, version: i32) -> Self {
        let url_prefix = format!("/img/{}/{version}/", content.id);
        content.rewrite_urls(|path| format!("{url_prefix}{path}"));
        Self { version, content }
    }

    pub fn to_summary(&self) -> MapSummary {
        MapSummary {
            id: self.content.id.clone(),
            name: self.content.name.clone(),
            place_name: self.content.place_name.clone(),
            version: self.version,
            file_bytes: self.content.file_bytes,
            floor_count: self.content.floors.len() as i32,
            thumbnail_url: self.content.thumbnail_url.clone(),
        }
    }
}
