//! Delivery of notifications to users' phones.

use std::sync::Arc;

use parking_lot::Mutex;
use serde::Serialize;
use utoipa::ToSchema;

use crate::broadcast::{self, ServerEvent};
use crate::ids::{GroupId, UserId};
use crate::registry::Registry;

/// The `notification` event: a member arrived at an area.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Notification {
    pub group_id: GroupId,
    pub text: String,
    pub user_id: UserId,
    pub display_name: String,
    pub area_name: String,
}

impl ServerEvent for Notification {
    const NAME: &'static str = "notification";
}

pub trait PushGateway: Send + Sync {
    /// Makes one delivery attempt without blocking. An undelivered notification is dropped.
    fn send(&self, user_ids: &[UserId], notification: &Notification);
}

/// Delivers over the relay, and so reaches only the phones that are connected.
pub struct RelayPushGateway {
    pub registry: Arc<Mutex<Registry>>,
}

impl PushGateway for RelayPushGateway {
    fn send(&self, user_ids: &[UserId], notification: &Notification) {
        let registry = self.registry.lock();
        // A recipient may have been removed from the group since `user_ids` was read.
        let member_ids = registry
            .get_members(notification.group_id)
            .iter()
            .map(|member| member.user_id);
        let recipient_ids = member_ids.filter(|user_id| user_ids.contains(user_id));
        broadcast::emit_to_users(&registry, recipient_ids, notification);
    }
}
