//! Serves socketioxide, which is a hyper service, on its own port beside Actix.

use std::convert::Infallible;
use std::io;
use std::time::Duration;

use hyper::body::{Body, Incoming};
use hyper::server::conn::http1;
use hyper::service::HttpService;
use hyper_util::rt::{TokioIo, TokioTimer};
use tokio::net::{TcpListener, TcpStream};
use tokio::time::sleep;

const HEADER_READ_TIMEOUT: Duration = Duration::from_secs(10);
const ACCEPT_RETRY_DELAY: Duration = Duration::from_millis(100);

pub async fn accept_connections<S>(listener: TcpListener, service: S)
where
    S: HttpService<Incoming, Error = Infallible, Future: Send> + Clone + Send + 'static,
    S::ResBody: Body<Data: Send, Error = Infallible> + Send,
{
    let mut builder = http1::Builder::new();
    // Without a timer, hyper never closes a connection that sends nothing.
    builder
        .timer(TokioTimer::new())
        .header_read_timeout(HEADER_READ_TIMEOUT);
    loop {
        match accept_stream(&listener).await {
            Ok(stream) => {
                tokio::spawn(
                    builder
                        .serve_connection(TokioIo::new(stream), service.clone())
                        .with_upgrades(),
                );
            }
            // The usual cause is the file descriptor limit, which passes when a socket closes.
            Err(error) => {
                tracing::error!(%error, "cannot accept a relay connection");
                sleep(ACCEPT_RETRY_DELAY).await;
            }
        }
    }
}

async fn accept_stream(listener: &TcpListener) -> io::Result<TcpStream> {
    let (stream, _) = listener.accept().await?;
    stream.set_nodelay(true)?;
    Ok(stream)
}
