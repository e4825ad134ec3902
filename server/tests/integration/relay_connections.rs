use std::time::Duration;

use futures_util::future::join_all;
use serde_json::json;
use tokio::io::AsyncReadExt;
use tokio::net::TcpStream;
use tokio::time::timeout;
use tokio_tungstenite::tungstenite::Message;

use crate::support::{RelayClient, ServerProcess, TestApp, TestUser, wait_until};

fn count_sockets(app: &TestApp, user: &TestUser) -> usize {
    let user_id = serde_json::from_value(json!(user.id)).unwrap();
    app.state.registry.lock().get_sockets(user_id).len()
}

#[tokio::test]
async fn handshake_without_a_valid_token_is_refused() {
    let app = TestApp::start().await;

    for auth in [
        json!({}),
        json!({ "token": 7 }),
        json!({ "token": "invalid" }),
    ] {
        assert_eq!(
            RelayClient::connect(app.relay_address, auth)
                .await
                .err()
                .unwrap(),
            "unauthorized"
        );
    }
}

#[tokio::test]
async fn publish_directly_after_the_handshake_is_acknowledged() {
    let app = TestApp::start().await;
    let (group, sender, _) = app.create_group_of_two().await;
    sender.start_sharing(&group, None).await;

    join_all((0..10).map(async |_| {
        sender
            .connect()
            .await
            .emit_expecting_ok("publish", group.build_position())
            .await
    }))
    .await;
}

#[tokio::test]
async fn unknown_event_is_acknowledged_with_an_error() {
    let app = TestApp::start().await;
    let mut socket = app.create_user("Ana").await.connect().await;
    socket
        .emit_expecting_error("unknown", json!({}), "invalid_request")
        .await;
}

#[tokio::test]
async fn user_has_at_most_ten_sockets() {
    let app = TestApp::start().await;
    let user = app.create_user("Ana").await;

    let results = join_all((0..12).map(|_| user.try_connect())).await;

    let errors: Vec<String> = results.into_iter().filter_map(Result::err).collect();
    assert_eq!(errors, ["rate_limited"; 2]);
}

#[tokio::test]
async fn closed_sockets_leave_the_registry() {
    let app = TestApp::start().await;
    let user = app.create_user("Ana").await;

    let mut closed_during_handshake = RelayClient::open_transport(app.relay_address).await;
    closed_during_handshake
        .send_packet(format!("40{}", json!({ "token": user.token })))
        .await;
    drop(closed_during_handshake);
    drop(user.connect().await);
    let mut disconnected_from_namespace = user.connect().await;
    disconnected_from_namespace.send_packet("41").await;

    wait_until(|| count_sockets(&app, &user) == 0).await;
}

#[tokio::test]
async fn client_that_stops_reading_is_closed_while_others_receive_everything() {
    let app = TestApp::start().await;
    let (group, sender, friend) = app.create_group_of_two().await;
    let stalled_user = app.create_member(&group, "Cy").await;
    sender.start_sharing(&group, None).await;
    let _stalled_socket = stalled_user.connect().await;
    let mut friend_socket = friend.connect().await;
    let mut sender_socket = sender.connect().await;

    for batch_index in 0.. {
        if count_sockets(&app, &stalled_user) == 0 {
            break;
        }
        assert!(batch_index < 1000, "the stalled socket stayed open");
        sender_socket
            .emit_batch(vec![("publish", group.build_position()); 200])
            .await;
        assert_eq!(friend_socket.drain_events("position").await.len(), 200);
        app.clock.advance(Duration::from_secs(10));
    }
}

#[tokio::test]
async fn oversized_message_closes_the_socket() {
    let app = TestApp::start().await;
    let mut socket = app.create_user("Ana").await.connect().await;

    socket
        .send_packet(format!("42{}", json!(["publish", "a".repeat(8 * 1024)])))
        .await;

    socket.wait_until_closed().await;
}

#[tokio::test]
async fn silent_tcp_connection_is_closed() {
    let app = TestApp::start().await;
    let mut stream = TcpStream::connect(app.relay_address).await.unwrap();

    let result = timeout(Duration::from_secs(30), stream.read_to_end(&mut Vec::new())).await;

    assert!(result.is_ok());
}

#[tokio::test]
async fn websocket_without_a_handshake_is_closed() {
    let app = TestApp::start().await;
    RelayClient::open_transport(app.relay_address)
        .await
        .wait_until_closed()
        .await;
}

#[tokio::test]
async fn client_that_sends_pings_without_reading_the_pongs_is_closed() {
    let app = TestApp::start().await;
    let mut socket = app.create_user("Ana").await.connect().await;

    // The pongs total 64 MB, far more than the kernel's socket buffers hold.
    let result = socket
        .send_copies(Message::Ping(vec![0; 125].into()), 500_000)
        .await;

    assert!(result.is_err());
}

#[tokio::test]
async fn client_errors_add_nothing_to_the_log() {
    let data_directory = tempfile::tempdir().unwrap();
    let server = ServerProcess::start(&data_directory).await;
    let mut socket = RelayClient::open_transport(server.relay_address).await;

    // More requests for an unknown namespace than the socket's queue can hold replies for.
    socket
        .send_copies("40/unknown,".into(), 5000)
        .await
        .unwrap();
    socket.close().await;

    assert_eq!(server.read_log().lines().count(), 1);
}
