use std::fs;
use std::os::unix::fs::symlink;

use serde_json::{Value, json};

use crate::support::MapPackage;

#[track_caller]
fn assert_accepted(package: &MapPackage) {
    assert!(package.import_into(tempfile::tempdir().unwrap()).is_changed);
}

#[track_caller]
fn assert_rejected(package: &MapPackage, expected_text: &str) {
    let data_directory = tempfile::tempdir().unwrap();
    let message = package
        .try_import_into(&data_directory)
        .unwrap_err()
        .to_string();
    assert!(message.contains(expected_text), "message: {message}");
}

#[track_caller]
fn assert_field_rejected(pointer: &str, value: impl Into<Value>, expected_text: &str) {
    assert_rejected(
        &MapPackage::new("festival").with_field(pointer, value),
        expected_text,
    );
}

#[test]
fn rejects_a_directory_without_a_manifest() {
    let package = MapPackage::new("festival");
    fs::remove_file(package.path().join("map.json")).unwrap();
    assert_rejected(&package, "map.json: missing from");
}

#[test]
fn rejects_malformed_json_with_its_line() {
    let package = MapPackage::new("festival");
    fs::write(package.path().join("map.json"), "{\n  id: 1\n}").unwrap();
    assert_rejected(&package, "line 2");
}

#[test]
fn rejects_a_manifest_above_the_size_limit() {
    let package = MapPackage::new("festival");
    fs::write(package.path().join("map.json"), vec![b' '; 9_000_000]).unwrap();
    assert_rejected(&package, "map.json: the file has 9000000 bytes");
}

#[test]
fn rejects_a_map_source_with_a_hint_to_build_it() {
    assert_field_rejected("/formatVersion", Value::Null, "npm run map:build");
}

#[test]
fn rejects_a_newer_format() {
    assert_field_rejected("/formatVersion", 2, "formatVersion is 2");
}

#[test]
fn rejects_a_wrong_type_with_its_field() {
    assert_field_rejected(
        "/floors/0/widthPx",
        "400",
        "floors[0].widthPx: invalid type",
    );
}

#[test]
fn rejects_an_id_that_is_a_path() {
    assert_field_rejected("/id", "../festival", "id must have 1 to 64 characters");
}

#[test]
fn rejects_a_name_above_the_length_limit() {
    assert_field_rejected("/name", "a".repeat(81), "name must have 1 to 80 graphemes");
}

#[test]
fn rejects_a_map_without_floors() {
    assert_field_rejected("/floors", json!([]), "floors must be 1 to 32, not 0");
}

#[test]
fn rejects_two_floors_on_one_level() {
    let package = MapPackage::new("festival");
    let floors = vec![package.get_field("/floors/0"); 2];
    let package = package
        .with_field("/floors", floors)
        .with_field("/floors/1/id", "upper");
    assert_rejected(&package, "floor level 0 is used more than once");
}

#[test]
fn rejects_a_duplicate_area_id() {
    let areas = vec![MapPackage::new("festival").get_field("/areas/0"); 2];
    assert_field_rejected("/areas", areas, "area id \"stage\" is used more than once");
}

#[test]
fn rejects_a_floor_with_two_control_points() {
    let points = vec![MapPackage::new("festival").get_field("/controlPoints/0"); 2];
    assert_field_rejected(
        "/controlPoints",
        points,
        "control points on floors[0] must be 3 to 500, not 2",
    );
}

#[test]
fn rejects_a_latitude_out_of_range() {
    assert_field_rejected(
        "/controlPoints/1/lat",
        91,
        "controlPoints[1].lat must be -90 to 90",
    );
}

#[test]
fn rejects_an_area_on_an_unknown_floor() {
    assert_field_rejected(
        "/areas/0/floorId",
        "roof",
        "areas[0].floorId must be the id of a floor",
    );
}

#[test]
fn rejects_a_polygon_with_two_vertices() {
    assert_field_rejected(
        "/areas/0/polygon",
        json!([[0, 0], [9, 9]]),
        "areas[0].polygon must be 3 to 64",
    );
}

#[test]
fn rejects_a_path_that_leaves_the_package() {
    assert_field_rejected(
        "/thumbnailUrl",
        "../thumbnail.png",
        "stay inside the package",
    );
}

#[test]
fn rejects_a_symbolic_link_that_leaves_the_package() {
    let package = MapPackage::new("festival").with_field("/thumbnailUrl", "link.png");
    let other_package = MapPackage::new("other");
    symlink(
        other_package.path().join("thumbnail.png"),
        package.path().join("link.png"),
    )
    .unwrap();
    assert_rejected(
        &package,
        "link.png: a symbolic link leads out of the package",
    );
}

#[test]
fn rejects_a_file_that_is_not_an_image() {
    assert_field_rejected("/thumbnailUrl", "map.json", "not a WebP, PNG or JPEG image");
}

#[test]
fn rejects_a_floor_image_of_another_size() {
    assert_field_rejected(
        "/floors/0/widthPx",
        800,
        "400x300 px, but map.json requires 800x300 px",
    );
}

#[test]
fn rejects_a_large_floor_without_tiles() {
    let package = MapPackage::new("festival")
        .with_field("/floors/0/widthPx", 4097)
        .with_image("floors/ground.png", 4097, 300);
    assert_rejected(&package, "the limit is 4096 px a side");
}

#[test]
fn rejects_a_missing_tile() {
    let package = MapPackage::new("festival").with_tiles(600);
    fs::remove_file(package.path().join("tiles/0/1_1.png")).unwrap();
    assert_rejected(&package, "tiles/0/1_1.png: missing from");
}

#[test]
fn rejects_a_tile_template_without_a_placeholder() {
    let package = MapPackage::new("festival").with_tiles(600).with_field(
        "/floors/0/tiles/urlTemplate",
        "tiles/{level}/{column}_0.png",
    );
    assert_rejected(&package, "urlTemplate must contain {row}");
}

#[test]
fn rejects_images_that_are_smaller_than_file_bytes() {
    assert_field_rejected(
        "/fileBytes",
        1000,
        "fileBytes is 1000, but the images total 48 bytes",
    );
}

#[test]
fn accepts_a_byte_order_mark() {
    let package = MapPackage::new("festival");
    let manifest = format!("\u{feff}{}", package.get_field(""));
    fs::write(package.path().join("map.json"), manifest).unwrap();
    assert_accepted(&package);
}

#[test]
fn accepts_a_url_with_a_leading_slash() {
    assert_accepted(
        &MapPackage::new("festival").with_field("/floors/0/imageUrl", "/floors/ground.png"),
    );
}
