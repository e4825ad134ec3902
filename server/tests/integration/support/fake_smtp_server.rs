use std::io;
use std::sync::Arc;

use parking_lot::Mutex;
use tokio::io::{AsyncBufReadExt, AsyncWriteExt, BufReader};
use tokio::net::{TcpListener, TcpStream};

#[derive(Clone, Copy, Default, PartialEq)]
pub enum SmtpBehavior {
    #[default]
    Accept,
    RejectRecipient,
    NeverReply,
}

#[derive(Default)]
struct Inbox {
    behavior: SmtpBehavior,
    messages: Vec<String>,
}

/// An SMTP server that keeps the messages it receives, in place of an SMS gateway.
pub struct FakeSmtpServer {
    pub url: String,
    inbox: Arc<Mutex<Inbox>>,
}

impl FakeSmtpServer {
    pub async fn start() -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let server = Self {
            url: format!("smtp://{}", listener.local_addr().unwrap()),
            inbox: Arc::default(),
        };
        let inbox = Arc::clone(&server.inbox);
        tokio::spawn(async move {
            while let Ok((stream, _)) = listener.accept().await {
                tokio::spawn(serve_connection(stream, Arc::clone(&inbox)));
            }
        });
        server
    }

    pub fn set_behavior(&self, behavior: SmtpBehavior) {
        self.inbox.lock().behavior = behavior;
    }

    /// Returns each message with its headers.
    pub fn get_messages(&self) -> Vec<String> {
        self.inbox.lock().messages.clone()
    }

    /// Returns the last word of the latest message.
    pub fn get_latest_code(&self) -> String {
        self.get_messages()
            .last()
            .unwrap()
            .split_whitespace()
            .last()
            .unwrap()
            .to_owned()
    }
}

async fn serve_connection(stream: TcpStream, inbox: Arc<Mutex<Inbox>>) -> io::Result<()> {
    let behavior = inbox.lock().behavior;
    let (reader, mut writer) = stream.into_split();
    let mut lines = BufReader::new(reader).lines();
    if behavior != SmtpBehavior::NeverReply {
        writer.write_all(b"220 ready\r\n").await?;
    }
    while let Some(command) = lines.next_line().await? {
        let mut reply = "250 OK\r\n".to_owned();
        if command.starts_with("RCPT") && behavior == SmtpBehavior::RejectRecipient {
            reply = format!("550 rejected {command}\r\n");
        } else if command == "DATA" {
            writer.write_all(b"354 continue\r\n").await?;
            let mut message_lines = Vec::new();
            while let Some(line) = lines.next_line().await?.filter(|line| line != ".") {
                message_lines.push(line);
            }
            inbox.lock().messages.push(message_lines.join("\n"));
        }
        writer.write_all(reply.as_bytes()).await?;
    }
    Ok(())
}
