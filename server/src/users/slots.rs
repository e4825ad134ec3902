//! Stores the values of an account that must leave no trace in the database file when erased.
//!
//! `secure_delete` overwrites a deleted row, but not the stale copy that SQLite occasionally leaves
//! in a page's unused space when it moves a row to another page. So a row of `value_slots` must
//! never move: rows are only appended, keep their size, and are never deleted or indexed by value.

use diesel::{
    ExpressionMethods, OptionalExtension, QueryDsl, QueryResult, RunQueryDsl, SqliteConnection,
};

use crate::schema::{free_slots, value_slots};

pub type SlotId = i32;

/// Stores `value` in a free slot of its size, or else in a new one.
pub fn store_value(connection: &mut SqliteConnection, value: &str) -> QueryResult<SlotId> {
    match take_free_slot(connection, get_byte_count(value))? {
        Some(slot_id) => overwrite_value(connection, slot_id, value).map(|()| slot_id),
        None => diesel::insert_into(value_slots::table)
            .values(value_slots::value.eq(value))
            .returning(value_slots::id)
            .get_result(connection),
    }
}

/// Overwrites the slot's value with spaces, and frees the slot.
pub fn erase_value(connection: &mut SqliteConnection, slot_id: SlotId) -> QueryResult<()> {
    let value: String = value_slots::table
        .find(slot_id)
        .select(value_slots::value)
        .first(connection)?;
    overwrite_value(connection, slot_id, &" ".repeat(value.len()))?;
    diesel::insert_into(free_slots::table)
        .values((
            free_slots::byte_count.eq(get_byte_count(&value)),
            free_slots::slot_id.eq(slot_id),
        ))
        .execute(connection)?;
    Ok(())
}

/// Erases the value of `slot_id`, if any, and stores `value`, if any.
pub fn replace_value(
    connection: &mut SqliteConnection,
    slot_id: Option<SlotId>,
    value: Option<&str>,
) -> QueryResult<Option<SlotId>> {
    if let Some(slot_id) = slot_id {
        erase_value(connection, slot_id)?;
    }
    value
        .map(|value| store_value(connection, value))
        .transpose()
}

/// Request validation limits every value to a few kilobytes.
fn get_byte_count(value: &str) -> i32 {
    value.len() as i32
}

fn take_free_slot(
    connection: &mut SqliteConnection,
    byte_count: i32,
) -> QueryResult<Option<SlotId>> {
    let slot_id = free_slots::table
        .filter(free_slots::byte_count.eq(byte_count))
        .select(free_slots::slot_id)
        .first(connection)
        .optional()?;
    if let Some(slot_id) = slot_id {
        diesel::delete(free_slots::table.find((byte_count, slot_id))).execute(connection)?;
    }
    Ok(slot_id)
}

fn overwrite_value(
    connection: &mut SqliteConnection,
    slot_id: SlotId,
    value: &str,
) -> QueryResult<()> {
    diesel::update(value_slots::table.find(slot_id))
        .set(value_slots::value.eq(value))
        .execute(connection)?;
    Ok(())
}

#[cfg(test)]
mod tests {
    use super::{erase_value, store_value};
    use crate::db::open_connection;

    #[test]
    fn free_slot_is_reused_once_by_a_value_of_its_byte_count() {
        let data_directory = tempfile::tempdir().unwrap();
        let connection = &mut open_connection(data_directory.path()).unwrap();
        let slot_id = store_value(connection, "Zoë").unwrap();
        erase_value(connection, slot_id).unwrap();

        let reuses =
            ["Ben", "Anna", "Noor"].map(|value| store_value(connection, value).unwrap() == slot_id);

        assert_eq!(reuses, [false, true, false]);
    }
}
