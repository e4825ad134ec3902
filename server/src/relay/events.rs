//! The events that a client sends, and their acknowledgements.

use std::sync::Arc;

use parking_lot::Mutex;
use serde::de::DeserializeOwned;
use serde::{Deserialize, Serialize};
use socketioxide::adapter::LocalAdapter;
use socketioxide::extract::{AckSender, Data, Event};
use socketioxide::handler::{FromMessageParts, MessageHandler, Value};
use socketioxide::socket::Socket;
use tokio::task::JoinHandle;
use utoipa::ToSchema;

use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::ids::UserId;
use crate::meeting_points::editing::{clear_meeting_point, set_meeting_point};
use crate::meeting_points::models::MeetingPointClearRequest;
use crate::sharing::positions::{publish_position, request_positions};
use crate::state::AppState;

/// The `foreground:set` event.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ForegroundRequest {
    is_foreground: bool,
}

/// The reply to every client event.
#[derive(Serialize, ToSchema)]
pub struct Acknowledgement {
    ok: bool,
    /// Present if `ok` is false.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    code: Option<ErrorCode>,
}

/// Handles all events of one socket.
///
/// socketioxide runs each async handler as its own task, in no defined order, which could swap two
/// `foreground:set` events. It calls a [`MessageHandler`] directly, in the order of the messages.
pub struct EventHandler {
    state: Arc<AppState>,
    user_id: UserId,
    latest_write: Mutex<Option<JoinHandle<()>>>,
}

impl MessageHandler<LocalAdapter, Self> for EventHandler {
    fn call(&self, socket: Arc<Socket>, value: Value, ack_id: Option<i64>) {
        self.dispatch_message(Message {
            socket,
            value,
            ack_id,
        });
    }
}

impl EventHandler {
    pub fn new(state: Arc<AppState>, user_id: UserId) -> Self {
        Self {
            state,
            user_id,
            latest_write: Mutex::default(),
        }
    }

    fn dispatch_message(&self, mut message: Message) {
        let state = Arc::clone(&self.state);
        let user_id = self.user_id;
        let event = state
            .rate_limits
            .live_events
            .acquire(user_id, state.clock.now())
            .and_then(|()| message.extract_part());
        let event_name = match event {
            Ok(Event(event_name)) => event_name,
            Err(error) => return message.acknowledge(Err(error)),
        };

        match event_name.as_str() {
            "publish" => {
                let result = message
                    .parse_payload()
                    .and_then(|request| publish_position(&state, user_id, request));
                message.acknowledge(result);
            }
            "foreground:set" => {
                let result = message
                    .parse_payload()
                    .map(|request| self.set_foreground(&message.socket, request));
                message.acknowledge(result);
            }
            "meeting:set" => {
                let request = message.parse_payload();
                self.enqueue_write(message, async move {
                    set_meeting_point(&state, user_id, request?).await
                });
            }
            "meeting:clear" => {
                let request = message.parse_payload::<MeetingPointClearRequest>();
                self.enqueue_write(message, async move {
                    clear_meeting_point(&state, user_id, request?.group_id).await
                });
            }
            _ => message.acknowledge(Err(ApiError::InvalidRequest("unknown event".to_owned()))),
        }
    }

    /// Runs `write` after this socket's earlier writes, and then acknowledges `message`.
    fn enqueue_write(
        &self,
        message: Message,
        write: impl Future<Output = ApiResult<()>> + Send + 'static,
    ) {
        let mut latest_write = self.latest_write.lock();
        let previous_write = latest_write.take();
        *latest_write = Some(tokio::spawn(async move {
            if let Some(previous_write) = previous_write {
                previous_write.await.ok();
            }
            message.acknowledge(write.await);
        }));
    }

    fn set_foreground(&self, socket: &Socket, request: ForegroundRequest) {
        let was_foreground = self
            .state
            .registry
            .lock()
            .find_socket_mut(self.user_id, socket.id)
            .map(|entry| std::mem::replace(&mut entry.is_foreground, request.is_foreground));
        if request.is_foreground && was_foreground == Some(false) {
            request_all_positions(&self.state, self.user_id);
        }
    }
}

/// Asks the sharing members of all the user's groups for their positions.
pub fn request_all_positions(state: &AppState, user_id: UserId) {
    let now = state.clock.now();
    let registry = state.registry.lock();
    for &group_id in registry.get_group_ids(user_id) {
        request_positions(&registry, group_id, user_id, now);
    }
}

/// One received event, not yet parsed.
struct Message {
    socket: Arc<Socket>,
    value: Value,
    ack_id: Option<i64>,
}

impl Message {
    fn extract_part<T: FromMessageParts<LocalAdapter>>(&mut self) -> ApiResult<T> {
        T::from_message_parts(&self.socket, &mut self.value, &self.ack_id)
            .map_err(|error| ApiError::InvalidRequest(error.to_string()))
    }

    fn parse_payload<T: DeserializeOwned>(&mut self) -> ApiResult<T> {
        self.extract_part().map(|Data(payload)| payload)
    }

    fn acknowledge(mut self, result: ApiResult<()>) {
        let code = result
            .err()
            .inspect(ApiError::log_server_failure)
            .map(|error| error.code());
        if let Ok(sender) = self.extract_part::<AckSender>() {
            // Sending fails only if the socket is closed or its queue is full.
            sender
                .send(&Acknowledgement {
                    ok: code.is_none(),
                    code,
                })
                .ok();
        }
    }
}
