//! Who is a member, who is sharing and who is connected: all that the publish path reads.
//!
//! The members and shares mirror the database. They are loaded at start-up and replaced after each
//! commit that changes a group. A group's room is not stored: it is the sockets of its current
//! members, so a socket can never remain in the room of a group that its user has left.

use std::collections::HashMap;
use std::hash::Hash;

use rustc_hash::FxHashMap;
use smallvec::SmallVec;
use socketioxide::extract::SocketRef;
use socketioxide::socket::Sid;

use crate::error::{ApiError, ApiResult};
use crate::ids::{AuthSessionId, GroupId, ShareSessionId, UserId};
use crate::timestamp::Timestamp;

/// The keys are random ids that the server generated, so the hash need not resist chosen input.
/// Most users have one socket, which is stored inline.
type Multimap<K, V> = FxHashMap<K, SmallVec<[V; 1]>>;

#[derive(Default)]
pub struct Registry {
    members_by_group: Multimap<GroupId, MemberEntry>,
    group_ids_by_user: Multimap<UserId, GroupId>,
    sockets_by_user: Multimap<UserId, SocketEntry>,
}

pub struct MemberEntry {
    pub user_id: UserId,
    pub share: Option<ShareEntry>,
}

/// A share session that was active at the last commit. Its end time may have passed since.
pub struct ShareEntry {
    pub session_id: ShareSessionId,
    pub ends_at: Option<Timestamp>,
    /// When a position of this session was last sent to background sockets.
    pub last_background_delivery_at: Option<Timestamp>,
}

pub struct SocketEntry {
    pub socket: SocketRef,
    pub auth_session_id: AuthSessionId,
    pub is_foreground: bool,
}

impl ShareEntry {
    pub fn new(session_id: ShareSessionId, ends_at: Option<Timestamp>) -> Self {
        Self {
            session_id,
            ends_at,
            last_background_delivery_at: None,
        }
    }

    pub fn is_active(&self, now: Timestamp) -> bool {
        self.ends_at.is_none_or(|ends_at| now < ends_at)
    }
}

impl Registry {
    pub fn add_member(&mut self, group_id: GroupId, member: MemberEntry) {
        self.group_ids_by_user
            .entry(member.user_id)
            .or_default()
            .push(group_id);
        self.members_by_group
            .entry(group_id)
            .or_default()
            .push(member);
    }

    pub fn remove_member(&mut self, group_id: GroupId, user_id: UserId) {
        remove_values(&mut self.group_ids_by_user, user_id, |id| *id == group_id);
        remove_values(&mut self.members_by_group, group_id, |member| {
            member.user_id == user_id
        });
    }

    /// Replaces a group's members. A share session that continues keeps its entry.
    pub fn replace_members(
        &mut self,
        group_id: GroupId,
        members: impl IntoIterator<Item = MemberEntry>,
    ) {
        let mut previous_shares = HashMap::new();
        for member in self.members_by_group.remove(&group_id).unwrap_or_default() {
            remove_values(&mut self.group_ids_by_user, member.user_id, |id| {
                *id == group_id
            });
            previous_shares.extend(member.share.map(|share| (share.session_id, share)));
        }
        for MemberEntry { user_id, share } in members {
            let share =
                share.map(|share| previous_shares.remove(&share.session_id).unwrap_or(share));
            self.add_member(group_id, MemberEntry { user_id, share });
        }
    }

    pub fn get_members(&self, group_id: GroupId) -> &[MemberEntry] {
        self.members_by_group
            .get(&group_id)
            .map_or(&[], SmallVec::as_slice)
    }

    pub fn get_group_ids(&self, user_id: UserId) -> &[GroupId] {
        self.group_ids_by_user
            .get(&user_id)
            .map_or(&[], SmallVec::as_slice)
    }

    /// Fails unless the user is a member of the group and is sharing with it at `now`.
    pub fn require_active_share(
        &mut self,
        group_id: GroupId,
        user_id: UserId,
        now: Timestamp,
    ) -> ApiResult<&mut ShareEntry> {
        let member = self
            .members_by_group
            .get_mut(&group_id)
            .and_then(|members| members.iter_mut().find(|member| member.user_id == user_id))
            .ok_or(ApiError::NotFound("group"))?;
        member
            .share
            .as_mut()
            .filter(|share| share.is_active(now))
            .ok_or(ApiError::ShareSessionInactive)
    }

    pub fn add_socket(&mut self, user_id: UserId, entry: SocketEntry) {
        self.sockets_by_user.entry(user_id).or_default().push(entry);
    }

    pub fn get_sockets(&self, user_id: UserId) -> &[SocketEntry] {
        self.sockets_by_user
            .get(&user_id)
            .map_or(&[], SmallVec::as_slice)
    }

    pub fn find_socket_mut(&mut self, user_id: UserId, socket_id: Sid) -> Option<&mut SocketEntry> {
        self.sockets_by_user
            .get_mut(&user_id)?
            .iter_mut()
            .find(|entry| entry.socket.id == socket_id)
    }

    /// Removes and returns the user's sockets that match `predicate`.
    pub fn remove_sockets(
        &mut self,
        user_id: UserId,
        predicate: impl Fn(&SocketEntry) -> bool,
    ) -> Vec<SocketEntry> {
        remove_values(&mut self.sockets_by_user, user_id, predicate)
    }
}

/// Removes and returns the matching values of `key`. It removes `key` if no value remains.
fn remove_values<K: Eq + Hash, V>(
    multimap: &mut Multimap<K, V>,
    key: K,
    predicate: impl Fn(&V) -> bool,
) -> Vec<V> {
    let values = multimap.remove(&key).unwrap_or_default();
    let (removed, remaining): (Vec<V>, Vec<V>) = values.into_iter().partition(predicate);
    if !remaining.is_empty() {
        multimap.insert(key, SmallVec::from_iter(remaining));
    }
    removed
}
