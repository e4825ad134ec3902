use std::collections::BTreeSet;

use diesel::dsl::not;
use diesel::sql_types::Text;
use diesel::{
    ExpressionMethods, OptionalExtension, QueryDsl, QueryResult, RunQueryDsl, SelectableHelper,
    SqliteConnection, define_sql_function,
};

use super::models::{AreaRecord, FloorRecord, MapSummary, VenueMap};
use super::search::{build_search_text, normalize_search_text};
use crate::schema::{map_areas, map_documents, map_floors, map_version_counters, maps};

define_sql_function! {
    /// The 1-based position of `substring` in `text`, or 0. Unlike `LIKE`, it has no wildcards.
    fn instr(text: Text, substring: Text) -> Integer;
}

/// Returns the maps whose name or place contains every word of `query`: first those whose name
/// starts with `query`, then the others, each in alphabetical order.
pub fn search_summaries(
    connection: &mut SqliteConnection,
    query: &str,
    limit: u32,
    offset: u32,
) -> QueryResult<Vec<MapSummary>> {
    let query = normalize_search_text(query);
    // Two statements in index order are several times faster than one that sorts by rank.
    let prefix_end = format!("{query}{}", char::MAX);
    let starts_with_query = maps::search_text.between(&query, &prefix_end);
    let sorted_summaries = maps::table
        .select(MapSummary::as_select())
        .order_by((maps::search_text, maps::id));

    let mut page = sorted_summaries
        .filter(starts_with_query)
        .limit(limit.into())
        .offset(offset.into())
        .load(connection)?;
    let prefix_match_count: i64 = maps::table
        .filter(starts_with_query)
        .count()
        .get_result(connection)?;

    let mut other_matches = sorted_summaries
        .filter(not(starts_with_query))
        .limit(i64::from(limit) - page.len() as i64)
        .offset((i64::from(offset) - prefix_match_count).max(0))
        .into_boxed();
    for word in query.split_whitespace().collect::<BTreeSet<_>>() {
        other_matches = other_matches.filter(instr(maps::search_text, word).gt(0));
    }
    page.extend(other_matches.load::<MapSummary>(connection)?);
    Ok(page)
}

pub fn list_summaries(connection: &mut SqliteConnection) -> QueryResult<Vec<MapSummary>> {
    maps::table
        .select(MapSummary::as_select())
        .order_by(maps::id)
        .load(connection)
}

/// Returns the summaries of those `map_ids` that are in the catalog.
pub fn find_summaries(
    connection: &mut SqliteConnection,
    map_ids: &[&str],
) -> QueryResult<Vec<MapSummary>> {
    maps::table
        .filter(maps::id.eq_any(map_ids))
        .select(MapSummary::as_select())
        .load(connection)
}

pub fn find_version(connection: &mut SqliteConnection, map_id: &str) -> QueryResult<Option<i32>> {
    maps::table
        .find(map_id)
        .select(maps::version)
        .first(connection)
        .optional()
}

/// Returns the highest version that was ever assigned, also for a map that has been removed.
pub fn find_last_version(
    connection: &mut SqliteConnection,
    map_id: &str,
) -> QueryResult<Option<i32>> {
    map_version_counters::table
        .find(map_id)
        .select(map_version_counters::last_version)
        .first(connection)
        .optional()
}

/// Returns the version of the map if it was imported from a package with `content_hash`.
pub fn find_version_by_hash(
    connection: &mut SqliteConnection,
    map_id: &str,
    content_hash: &[u8],
) -> QueryResult<Option<i32>> {
    maps::table
        .find(map_id)
        .filter(maps::content_hash.eq(content_hash))
        .select(maps::version)
        .first(connection)
        .optional()
}

/// Returns the map as a serialized [`VenueMap`].
pub fn find_document(
    connection: &mut SqliteConnection,
    map_id: &str,
) -> QueryResult<Option<String>> {
    map_documents::table
        .find(map_id)
        .select(map_documents::document)
        .first(connection)
        .optional()
}

pub fn find_floor(
    connection: &mut SqliteConnection,
    map_id: &str,
    floor_id: &str,
) -> QueryResult<Option<FloorRecord>> {
    map_floors::table
        .find((map_id, floor_id))
        .select(FloorRecord::as_select())
        .first(connection)
        .optional()
}

pub fn find_area(
    connection: &mut SqliteConnection,
    map_id: &str,
    area_id: &str,
) -> QueryResult<Option<AreaRecord>> {
    map_areas::table
        .find((map_id, area_id))
        .select(AreaRecord::as_select())
        .first(connection)
        .optional()
}

/// Returns a version that `map_id` has never had.
pub fn allocate_version(connection: &mut SqliteConnection, map_id: &str) -> QueryResult<i32> {
    use map_version_counters::last_version;

    diesel::insert_into(map_version_counters::table)
        .values((map_version_counters::map_id.eq(map_id), last_version.eq(1)))
        .on_conflict(map_version_counters::map_id)
        .do_update()
        .set(last_version.eq(last_version + 1))
        .returning(last_version)
        .get_result(connection)
}

pub fn replace_map(
    connection: &mut SqliteConnection,
    venue_map: &VenueMap,
    content_hash: &[u8],
) -> QueryResult<()> {
    let content = &venue_map.content;
    let document = serde_json::to_string(venue_map)
        .map_err(|error| diesel::result::Error::SerializationError(error.into()))?;

    delete_map(connection, &content.id)?;
    diesel::delete(map_areas::table.filter(map_areas::map_id.eq(&content.id)))
        .execute(connection)?;

    diesel::insert_into(maps::table)
        .values((
            venue_map.to_summary(),
            maps::search_text.eq(build_search_text(&content.name, &content.place_name)),
            maps::content_hash.eq(content_hash),
        ))
        .execute(connection)?;
    diesel::insert_into(map_documents::table)
        .values((
            map_documents::map_id.eq(&content.id),
            map_documents::document.eq(document),
        ))
        .execute(connection)?;
    for floor in &content.floors {
        diesel::insert_into(map_floors::table)
            .values((
                map_floors::map_id.eq(&content.id),
                map_floors::id.eq(&floor.id),
                map_floors::width_px.eq(i32::from(floor.width_px)),
                map_floors::height_px.eq(i32::from(floor.height_px)),
            ))
            .execute(connection)?;
    }
    for area in &content.areas {
        diesel::insert_into(map_areas::table)
            .values((
                map_areas::map_id.eq(&content.id),
                map_areas::id.eq(&area.id),
                map_areas::floor_id.eq(&area.floor_id),
                map_areas::name.eq(&area.name),
            ))
            .execute(connection)?;
    }
    Ok(())
}

/// Deletes a map with its document and floors. Returns whether it existed.
pub fn delete_map(connection: &mut SqliteConnection, map_id: &str) -> QueryResult<bool> {
    let row_count = diesel::delete(maps::table.find(map_id)).execute(connection)?;
    Ok(row_count > 0)
}
