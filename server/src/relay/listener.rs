//! Serves socketioxide, which is a hyper service, on its own port beside Actix.

use std::convert::Infallible;
use std::io;
use std::sync::Arc;
use std::time::Duration;

use hyper::body::{Body, Incoming};
use hyper::header::{HeaderValue, SEC_WEBSOCKET_KEY};
use hyper::server::conn::http1;
use hyper::service::{Service, service_fn};
use hyper::{HeaderMap, Request, Response};
use hyper_util::rt::{TokioIo, TokioTimer};
use tokio::net::{TcpListener, TcpStream};
use tokio::time::sleep;

use super::bounded_stream::BoundedStream;
use super::workers::WorkerPool;

const HEADER_READ_TIMEOUT: Duration = Duration::from_secs(10);
const ACCEPT_RETRY_DELAY: Duration = Duration::from_millis(100);

pub async fn accept_connections<S, B>(listener: TcpListener, service: S, workers: Arc<WorkerPool>)
where
    S: Service<Request<Incoming>, Response = Response<B>, Error = Infallible, Future: Send>,
    S: Clone + Send + 'static,
    B: Body<Data: Send, Error = Infallible> + Send + 'static,
{
    let service = service_fn(move |request| service.call(shrink_request(request)));
    let mut builder = http1::Builder::new();
    // Without a timer, hyper never closes a connection that sends nothing.
    builder
        .timer(TokioTimer::new())
        .header_read_timeout(HEADER_READ_TIMEOUT);

    loop {
        match accept_stream(&listener).await {
            Ok(stream) => {
                let (runtime, token) = workers.assign_connection();
                let (builder, service) = (builder.clone(), service.clone());
                runtime.spawn(async move {
                    // Registers the stream with the worker's runtime.
                    let stream = BoundedStream::new(TcpStream::from_std(stream)?, token);
                    let connection = builder.serve_connection(TokioIo::new(stream), service);
                    connection.with_upgrades().await.map_err(io::Error::other)
                });
            }
            // The usual cause is the file descriptor limit, which passes when a socket closes.
            Err(error) => {
                tracing::error!(%error, "cannot accept a relay connection");
                sleep(ACCEPT_RETRY_DELAY).await;
            }
        }
    }
}

async fn accept_stream(listener: &TcpListener) -> io::Result<std::net::TcpStream> {
    let (stream, _) = listener.accept().await?;
    stream.set_nodelay(true)?;
    stream.into_std()
}

/// Copies the URI and the one header that the upgrade reads, and drops the other headers.
///
/// A socket keeps its upgrade request, and the original values would keep hyper's whole 8 KiB read
/// buffer allocated with it.
fn shrink_request(mut request: Request<Incoming>) -> Request<Incoming> {
    let key = request
        .headers()
        .get(SEC_WEBSOCKET_KEY)
        .and_then(|key| HeaderValue::from_bytes(key.as_bytes()).ok());
    *request.headers_mut() = HeaderMap::from_iter(key.map(|key| (SEC_WEBSOCKET_KEY, key)));
    *request.uri_mut() = request.uri().to_string().parse().unwrap_or_default();
    request
}
