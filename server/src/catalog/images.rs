//! The image files that a manifest refers to, and the size that each must have.

use imagesize::{ImageSize, ImageType};

use super::CatalogError;
use super::models::{Floor, MapContent, TilePyramid};

/// Android cannot draw a larger bitmap.
const MAX_IMAGE_SIDE_PX: usize = 4096;

#[derive(Debug, PartialEq)]
pub struct ImageEntry {
    /// Relative to the package directory.
    pub path: String,
    /// Width and height in pixels. A thumbnail or an overview has no prescribed size.
    pub expected_size: Option<(usize, usize)>,
}

pub fn list_images(content: &MapContent) -> Vec<ImageEntry> {
    let mut images = Vec::new();
    for floor in &content.floors {
        images.push(ImageEntry {
            path: floor.image_url.clone(),
            expected_size: floor.tiles.is_none().then(|| get_level_size(floor, 0)),
        });
        if let Some(pyramid) = &floor.tiles {
            images.extend(
                (0..pyramid.level_count).flat_map(|level| list_tiles(floor, pyramid, level)),
            );
        }
    }
    if !images
        .iter()
        .any(|image| image.path == content.thumbnail_url)
    {
        images.insert(
            0,
            ImageEntry {
                path: content.thumbnail_url.clone(),
                expected_size: None,
            },
        );
    }
    images
}

fn get_level_size(floor: &Floor, level: u8) -> (usize, usize) {
    let divisor = 1 << level;
    (
        usize::from(floor.width_px).div_ceil(divisor),
        usize::from(floor.height_px).div_ceil(divisor),
    )
}

fn list_tiles(floor: &Floor, pyramid: &TilePyramid, level: u8) -> Vec<ImageEntry> {
    let tile_size = usize::from(pyramid.tile_size);
    let (level_width, level_height) = get_level_size(floor, level);
    let mut tiles = Vec::new();
    for row in 0..level_height.div_ceil(tile_size) {
        for column in 0..level_width.div_ceil(tile_size) {
            tiles.push(ImageEntry {
                path: format_tile_path(&pyramid.url_template, level, column, row),
                expected_size: Some((
                    tile_size.min(level_width - column * tile_size),
                    tile_size.min(level_height - row * tile_size),
                )),
            });
        }
    }
    tiles
}

fn format_tile_path(url_template: &str, level: u8, column: usize, row: usize) -> String {
    url_template
        .replace("{level}", &level.to_string())
        .replace("{column}", &column.to_string())
        .replace("{row}", &row.to_string())
}

impl ImageEntry {
    /// Checks the header in `file_content` against the file extension and the expected size.
    pub fn validate_content(&self, file_content: &[u8]) -> Result<(), CatalogError> {
        let create_error = |reason: String| CatalogError::invalid_file(&self.path, reason);

        let extension = self.path.rsplit('.').next();
        match (imagesize::image_type(file_content), extension) {
            (Ok(ImageType::Webp), Some("webp"))
            | (Ok(ImageType::Png), Some("png"))
            | (Ok(ImageType::Jpeg), Some("jpg" | "jpeg")) => {}
            _ => {
                return Err(create_error(
                    "not a WebP, PNG or JPEG image with the matching file extension".to_owned(),
                ));
            }
        }

        let ImageSize { width, height } = imagesize::blob_size(file_content)
            .map_err(|error| create_error(format!("unreadable image header: {error}")))?;
        if width.max(height) > MAX_IMAGE_SIDE_PX {
            return Err(create_error(format!(
                "the image is {width}x{height} px; the limit is {MAX_IMAGE_SIDE_PX} px a side"
            )));
        }
        match self.expected_size {
            Some((expected_width, expected_height))
                if (width, height) != (expected_width, expected_height) =>
            {
                Err(create_error(format!(
                    "the image is {width}x{height} px, but map.json requires {expected_width}x{expected_height} px"
                )))
            }
            _ => Ok(()),
        }
    }
}

/// Whether `path` stays inside its base directory and needs no escaping in a URL.
pub fn is_safe_path(path: &str) -> bool {
    path.split('/').all(|segment| {
        segment.starts_with(|character: char| character.is_ascii_alphanumeric())
            && segment
                .chars()
                .all(|character| character.is_ascii_alphanumeric() || "._-".contains(character))
    })
}
