//! Sends events to the sockets in the registry.
//!
//! Sending only queues a packet and never blocks, so callers hold the registry's lock meanwhile.
//! That is why no event reaches a member after the change that removes them.

use serde::Serialize;
use serde_json::value::to_raw_value;
use socketioxide::{SendError, SocketError};

use crate::ids::{GroupId, UserId};
use crate::registry::{Registry, SocketEntry};

/// The payload of an event that the server emits.
pub trait ServerEvent: Serialize {
    const NAME: &'static str;
}

pub fn emit_to_group(registry: &Registry, group_id: GroupId, event: &impl ServerEvent) {
    let member_ids = registry
        .get_members(group_id)
        .iter()
        .map(|member| member.user_id);
    emit_to_users(registry, member_ids, event);
}

pub fn emit_to_users(
    registry: &Registry,
    user_ids: impl IntoIterator<Item = UserId>,
    event: &impl ServerEvent,
) {
    emit_to_sockets(
        user_ids
            .into_iter()
            .flat_map(|user_id| registry.get_sockets(user_id)),
        event,
    );
}

/// Serializes `event` once, and not at all if there is no recipient.
pub fn emit_to_sockets<'a, E: ServerEvent>(
    entries: impl Iterator<Item = &'a SocketEntry>,
    event: &E,
) {
    let mut entries = entries.peekable();
    if entries.peek().is_none() {
        return;
    }
    match to_raw_value(event) {
        Ok(payload) => {
            for entry in entries {
                let result = entry.socket.emit(E::NAME, &payload);
                // The client stopped reading and has missed this event. It reloads on reconnecting.
                if let Err(SendError::Socket(SocketError::InternalChannelFull)) = result {
                    entry.socket.close_connection();
                }
            }
        }
        Err(error) => tracing::error!(event = E::NAME, %error, "cannot serialize event"),
    }
}

/// Closes the user's sockets that match `predicate`.
pub fn close_sockets(
    registry: &mut Registry,
    user_id: UserId,
    predicate: impl Fn(&SocketEntry) -> bool,
) {
    for entry in registry.remove_sockets(user_id, predicate) {
        entry.socket.close_connection();
    }
}
