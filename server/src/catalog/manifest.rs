//! Parses and validates the `map.json` of a package. The calibration is not checked: only the map
//! builder and the app fit one.

use std::collections::HashSet;
use std::fmt::{Debug, Display};
use std::hash::Hash;
use std::ops::RangeInclusive;

use serde_json::Value;

use super::CatalogError;
use super::models::{Area, ControlPoint, Floor, MapContent, TilePyramid};
use crate::text::parse_name;

pub const MANIFEST_FILE_NAME: &str = "map.json";

const BYTE_ORDER_MARK: &[u8] = "\u{feff}".as_bytes();
const FORMAT_VERSION: u32 = 1;
const MAX_ID_LENGTH: usize = 64;
const MAX_MAP_NAME_GRAPHEMES: usize = 80;
const MAX_LABEL_GRAPHEMES: usize = 40;
const MAX_ATTRIBUTION_GRAPHEMES: usize = 500;
const FLOOR_COUNT_RANGE: RangeInclusive<usize> = 1..=32;
const FLOOR_SIDE_RANGE_PX: RangeInclusive<u16> = 1..=16_384;
const TILE_SIZE_RANGE_PX: RangeInclusive<u16> = 256..=2048;
const TILE_LEVEL_COUNT_RANGE: RangeInclusive<u8> = 1..=8;
const CONTROL_POINTS_PER_FLOOR_RANGE: RangeInclusive<usize> = 3..=500;
const AREAS_PER_FLOOR_RANGE: RangeInclusive<usize> = 0..=500;
const VERTEX_COUNT_RANGE: RangeInclusive<usize> = 3..=64;

pub fn parse_manifest(file_content: &[u8]) -> Result<MapContent, CatalogError> {
    let file_content = file_content
        .strip_prefix(BYTE_ORDER_MARK)
        .unwrap_or(file_content);
    let manifest: Value = serde_json::from_slice(file_content).map_err(|error| {
        CatalogError::invalid_file(MANIFEST_FILE_NAME, format!("invalid JSON: {error}"))
    })?;
    // First, because another format can have other fields.
    validate_format_version(&manifest["formatVersion"])?;
    let mut content = serde_path_to_error::deserialize(manifest)
        .map_err(|error| CatalogError::invalid_file(MANIFEST_FILE_NAME, error))?;
    validate_content(&content)?;
    resolve_image_paths(&mut content);
    Ok(content)
}

/// Makes every URL relative to the package directory, and supplies a missing thumbnail.
fn resolve_image_paths(content: &mut MapContent) {
    if content.thumbnail_url.is_empty() {
        content.thumbnail_url = content.floors[0].image_url.clone();
    }
    content.rewrite_urls(|url| url.trim_start_matches('/').to_owned());
}

/// A valid id is safe as a directory name and as a URL segment.
pub fn is_valid_id(id: &str) -> bool {
    id.len() <= MAX_ID_LENGTH
        && id.starts_with(|character: char| character.is_ascii_alphanumeric())
        && id
            .chars()
            .all(|character| character.is_ascii_alphanumeric() || "_-".contains(character))
}

fn validate_format_version(format_version: &Value) -> Result<(), CatalogError> {
    if *format_version == FORMAT_VERSION {
        return Ok(());
    }
    let reason = if format_version.is_null() {
        "is missing; import the output of `npm run map:build`, not its source directory".to_owned()
    } else {
        format!("is {format_version}, but this server reads format {FORMAT_VERSION}")
    };
    Err(CatalogError::invalid_field("formatVersion", reason))
}

fn validate_content(content: &MapContent) -> Result<(), CatalogError> {
    validate_id("id", &content.id)?;
    validate_name("name", &content.name, MAX_MAP_NAME_GRAPHEMES)?;
    validate_name("placeName", &content.place_name, MAX_MAP_NAME_GRAPHEMES)?;
    if let Some(attribution) = &content.attribution {
        validate_name("attribution", attribution, MAX_ATTRIBUTION_GRAPHEMES)?;
    }
    validate_range("centerLat", content.center_lat, -90.0..=90.0)?;
    validate_range("centerLon", content.center_lon, -180.0..=180.0)?;

    validate_range(
        "the number of floors",
        content.floors.len(),
        FLOOR_COUNT_RANGE,
    )?;
    validate_uniqueness("floor id", content.floors.iter().map(|floor| &floor.id))?;
    validate_uniqueness(
        "floor level",
        content.floors.iter().map(|floor| floor.level),
    )?;
    validate_uniqueness("area id", content.areas.iter().map(|area| &area.id))?;

    for (index, point) in content.control_points.iter().enumerate() {
        validate_control_point(&format!("controlPoints[{index}]"), point, &content.floors)?;
    }
    for (index, area) in content.areas.iter().enumerate() {
        validate_area(&format!("areas[{index}]"), area, &content.floors)?;
    }
    for (index, floor) in content.floors.iter().enumerate() {
        validate_floor(&format!("floors[{index}]"), floor, content)?;
    }
    Ok(())
}

fn validate_floor(field: &str, floor: &Floor, content: &MapContent) -> Result<(), CatalogError> {
    validate_id(&format!("{field}.id"), &floor.id)?;
    validate_name(&format!("{field}.label"), &floor.label, MAX_LABEL_GRAPHEMES)?;
    validate_range(
        &format!("{field}.widthPx"),
        floor.width_px,
        FLOOR_SIDE_RANGE_PX,
    )?;
    validate_range(
        &format!("{field}.heightPx"),
        floor.height_px,
        FLOOR_SIDE_RANGE_PX,
    )?;
    if let Some(pyramid) = &floor.tiles {
        validate_tile_pyramid(&format!("{field}.tiles"), pyramid)?;
    }
    validate_range(
        &format!("the number of control points on {field}"),
        content
            .control_points
            .iter()
            .filter(|point| point.floor_id == floor.id)
            .count(),
        CONTROL_POINTS_PER_FLOOR_RANGE,
    )?;
    validate_range(
        &format!("the number of areas on {field}"),
        content
            .areas
            .iter()
            .filter(|area| area.floor_id == floor.id)
            .count(),
        AREAS_PER_FLOOR_RANGE,
    )
}

fn validate_tile_pyramid(field: &str, pyramid: &TilePyramid) -> Result<(), CatalogError> {
    validate_range(
        &format!("{field}.tileSize"),
        pyramid.tile_size,
        TILE_SIZE_RANGE_PX,
    )?;
    validate_range(
        &format!("{field}.levelCount"),
        pyramid.level_count,
        TILE_LEVEL_COUNT_RANGE,
    )?;
    for placeholder in ["{level}", "{column}", "{row}"] {
        if !pyramid.url_template.contains(placeholder) {
            return Err(CatalogError::invalid_field(
                format!("{field}.urlTemplate"),
                format!("must contain {placeholder}"),
            ));
        }
    }
    Ok(())
}

fn validate_control_point(
    field: &str,
    point: &ControlPoint,
    floors: &[Floor],
) -> Result<(), CatalogError> {
    validate_floor_reference(&format!("{field}.floorId"), &point.floor_id, floors)?;
    validate_range(&format!("{field}.lat"), point.lat, -90.0..=90.0)?;
    validate_range(&format!("{field}.lon"), point.lon, -180.0..=180.0)
}

fn validate_area(field: &str, area: &Area, floors: &[Floor]) -> Result<(), CatalogError> {
    validate_id(&format!("{field}.id"), &area.id)?;
    validate_floor_reference(&format!("{field}.floorId"), &area.floor_id, floors)?;
    validate_name(&format!("{field}.name"), &area.name, MAX_LABEL_GRAPHEMES)?;
    validate_range(
        &format!("the number of vertices of {field}.polygon"),
        area.polygon.len(),
        VERTEX_COUNT_RANGE,
    )
}

fn validate_floor_reference(
    field: &str,
    floor_id: &str,
    floors: &[Floor],
) -> Result<(), CatalogError> {
    if floors.iter().any(|floor| floor.id == floor_id) {
        return Ok(());
    }
    Err(CatalogError::invalid_field(
        field,
        format!("must be the id of a floor, not {floor_id:?}"),
    ))
}

fn validate_id(field: &str, id: &str) -> Result<(), CatalogError> {
    if is_valid_id(id) {
        return Ok(());
    }
    Err(CatalogError::invalid_field(
        field,
        format!(
            "must have 1 to {MAX_ID_LENGTH} characters of A-Z, a-z, 0-9, '_' and '-' \
             and start with a letter or digit, unlike {id:?}"
        ),
    ))
}

fn validate_name(field: &str, name: &str, max_graphemes: usize) -> Result<(), CatalogError> {
    parse_name(field, name, 1..=max_graphemes)
        .map(drop)
        .map_err(CatalogError::InvalidName)
}

fn validate_range<T: PartialOrd + Display>(
    field: &str,
    value: T,
    range: RangeInclusive<T>,
) -> Result<(), CatalogError> {
    if range.contains(&value) {
        return Ok(());
    }
    Err(CatalogError::invalid_field(
        field,
        format!("must be {} to {}, not {value}", range.start(), range.end()),
    ))
}

fn validate_uniqueness<T: Copy + Debug + Eq + Hash>(
    field: &str,
    mut values: impl Iterator<Item = T>,
) -> Result<(), CatalogError> {
    let mut seen_values = HashSet::new();
    match values.find(|value| !seen_values.insert(*value)) {
        Some(value) => Err(CatalogError::invalid_field(
            field,
            format!("{value:?} is used more than once"),
        )),
        None => Ok(()),
    }
}
