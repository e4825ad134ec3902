//! Keeps the registry and the connected clients in step with the database.
//!
//! A transaction records what it changed in a [`ChangeSet`]. After the commit, and before the next
//! transaction starts, the changes are applied to the registry and broadcast in that order.

use std::sync::Arc;

use diesel::SqliteConnection;

use super::models::{Group, GroupSnapshot, GroupUpdate, MemberRemoval};
use super::queries;
use super::snapshots::SnapshotLoader;
use crate::broadcast::{close_sockets, emit_to_group, emit_to_users};
use crate::error::ApiResult;
use crate::ids::{AuthSessionId, GroupId, UserId};
use crate::meeting_points::models::{MeetingPointRemoval, MeetingPointUpdate};
use crate::registry::{MemberEntry, Registry};
use crate::sharing;
use crate::sharing::models::ShareSession;
use crate::state::AppState;

pub enum Change {
    GroupUpdated(GroupSnapshot),
    /// Concerns only that user's devices.
    MemberSettingsUpdated {
        user_id: UserId,
        group: Group,
    },
    MemberRemoved(MemberRemoval),
    MeetingPointSet(MeetingPointUpdate),
    MeetingPointCleared(MeetingPointRemoval),
    SignedOut {
        user_id: UserId,
        auth_session_id: AuthSessionId,
    },
    UserDeleted(UserId),
}

pub struct ChangeSet {
    loader: SnapshotLoader,
    changes: Vec<Change>,
}

impl ChangeSet {
    pub fn record(&mut self, change: Change) {
        self.changes.push(change);
    }

    /// Gives each group a new revision and records its current state.
    pub fn record_updates(
        &mut self,
        connection: &mut SqliteConnection,
        group_ids: &[GroupId],
    ) -> ApiResult<()> {
        queries::increment_revisions(connection, group_ids)?;
        let snapshots = self.loader.load_snapshots(connection, group_ids)?;
        self.changes
            .extend(snapshots.into_iter().map(Change::GroupUpdated));
        Ok(())
    }

    /// Like [`Self::record_updates`] for one group, and returns it as `user_id` sees it.
    pub fn record_update(
        &mut self,
        connection: &mut SqliteConnection,
        group_id: GroupId,
        user_id: UserId,
    ) -> ApiResult<Group> {
        queries::increment_revisions(connection, &[group_id])?;
        let group = self
            .loader
            .load_member_view(connection, group_id, user_id)?;
        self.record(Change::GroupUpdated(group.snapshot.clone()));
        Ok(group)
    }
}

/// Runs `transaction` and, if it commits, applies the changes that it recorded before returning.
pub async fn commit_changes<T: Send + 'static>(
    state: &AppState,
    transaction: impl FnOnce(&mut SqliteConnection, &mut ChangeSet) -> ApiResult<T> + Send + 'static,
) -> ApiResult<T> {
    let mut change_set = ChangeSet {
        loader: SnapshotLoader::new(state),
        changes: Vec::new(),
    };
    let registry = Arc::clone(&state.registry);
    state
        .database
        .run_on_writer(move |connection| {
            let output = connection
                .immediate_transaction(|connection| transaction(connection, &mut change_set))?;
            for change in change_set.changes {
                apply_change(&mut registry.lock(), change);
            }
            Ok(output)
        })
        .await
}

fn apply_change(registry: &mut Registry, change: Change) {
    match change {
        Change::GroupUpdated(snapshot) => {
            let group_id = snapshot.id;
            let members = snapshot
                .members
                .iter()
                .map(|member| build_member_entry(member.user_id, member.share_session.as_ref()));
            registry.replace_members(group_id, members);
            emit_to_group(
                registry,
                group_id,
                &GroupUpdate {
                    group_id,
                    arrivals_on: None,
                    snapshot,
                },
            );
        }
        Change::MemberSettingsUpdated { user_id, group } => {
            let update = GroupUpdate {
                group_id: group.id,
                arrivals_on: Some(group.arrivals_on),
                snapshot: group.snapshot,
            };
            emit_to_users(registry, [user_id], &update);
        }
        Change::MemberRemoved(removal) => {
            emit_to_group(registry, removal.group_id, &removal);
            registry.remove_member(removal.group_id, removal.user_id);
        }
        Change::MeetingPointSet(update) => {
            emit_to_group(registry, update.meeting_point.group_id, &update)
        }
        Change::MeetingPointCleared(removal) => emit_to_group(registry, removal.group_id, &removal),
        Change::SignedOut {
            user_id,
            auth_session_id,
        } => {
            close_sockets(registry, user_id, |entry| {
                entry.auth_session_id == auth_session_id
            });
        }
        Change::UserDeleted(user_id) => close_sockets(registry, user_id, |_| true),
    }
}

/// Fills the registry from the database. It runs once, before the server accepts connections.
pub async fn load_registry(state: &AppState) -> ApiResult<()> {
    let registry = state
        .database
        .read(|connection| {
            let mut sessions = sharing::queries::load_active_sessions(connection)?;
            let mut registry = Registry::default();
            for (group_id, user_id) in queries::list_all_membership_ids(connection)? {
                let session = sessions.remove(&(group_id, user_id));
                registry.add_member(group_id, build_member_entry(user_id, session.as_ref()));
            }
            Ok(registry)
        })
        .await?;
    *state.registry.lock() = registry;
    Ok(())
}

fn build_member_entry(user_id: UserId, session: Option<&ShareSession>) -> MemberEntry {
    MemberEntry {
        user_id,
        share: session.and_then(ShareSession::to_registry_entry),
    }
}
