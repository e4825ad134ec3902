//! Authenticates a socket, and keeps it in the registry for as long as it is open.

use std::sync::Arc;
use std::time::Duration;

use serde::Deserialize;
use socketioxide::SocketIo;
use socketioxide::extract::{SocketRef, TryData};
use socketioxide::handler::ConnectHandler;

use super::events::{EventHandler, request_all_positions};
use crate::auth::{Caller, sessions};
use crate::error::{ApiError, ApiResult};
use crate::registry::SocketEntry;
use crate::state::AppState;

const MAX_SOCKETS_PER_USER: usize = 10;
/// The heartbeat (a ping every 25 s, answered within 20 s) closes a dead socket within this time.
const DEAD_SOCKET_TIMEOUT: Duration = Duration::from_secs(45);

#[derive(Deserialize)]
struct Handshake {
    token: String,
}

pub fn register_namespace(io: &SocketIo, state: Arc<AppState>) {
    let middleware = async move |socket: SocketRef, TryData(handshake): TryData<Handshake>| {
        admit_socket(state, socket, handshake.ok())
            .await
            .map_err(|error| {
                error.log_server_failure();
                error.code()
            })
    };
    // The client may emit before a connect handler runs, so the middleware does all the set-up.
    io.ns("/", (async || {}).with(middleware));
}

async fn admit_socket(
    state: Arc<AppState>,
    socket: SocketRef,
    handshake: Option<Handshake>,
) -> ApiResult<()> {
    let token = handshake.ok_or(ApiError::Unauthorized)?.token;
    let caller = state.token_codec.decode_token(&token, state.clock.now())?;

    // In this order, a concurrent sign-out either fails the check or finds the socket to close.
    register_socket(&state, caller, &socket)?;
    sessions::require_session(&state, caller)
        .await
        .inspect_err(|_| unregister_socket(&state, caller, &socket))?;

    request_all_positions(&state, caller.user_id);
    socket.on_fallback(EventHandler::new(Arc::clone(&state), caller.user_id));
    socket.on_disconnect(async |socket: SocketRef| socket.close_connection());
    // A disconnect handler would miss a socket that closes during its handshake.
    tokio::spawn(async move {
        socket.closed().await;
        unregister_socket(&state, caller, &socket);
    });
    Ok(())
}

fn register_socket(state: &AppState, caller: Caller, socket: &SocketRef) -> ApiResult<()> {
    let mut registry = state.registry.lock();
    if registry.get_sockets(caller.user_id).len() >= MAX_SOCKETS_PER_USER {
        return Err(ApiError::RateLimited {
            retry_after: DEAD_SOCKET_TIMEOUT,
        });
    }
    let entry = SocketEntry {
        socket: socket.clone(),
        auth_session_id: caller.auth_session_id,
        is_foreground: true,
    };
    registry.add_socket(caller.user_id, entry);
    Ok(())
}

fn unregister_socket(state: &AppState, caller: Caller, socket: &SocketRef) {
    state
        .registry
        .lock()
        .remove_sockets(caller.user_id, |entry| entry.socket == *socket);
}
