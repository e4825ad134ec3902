//! Sends sign-in codes through an SMTP-to-SMS gateway.

use std::time::Duration;

use anyhow::Context;
use lettre::message::header::ContentType;
use lettre::transport::smtp;
use lettre::{AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor};
use tokio::time::timeout;

use crate::config::SmsConfig;

/// Covers the whole SMTP exchange. lettre's own timeout covers only the connection attempt.
const SEND_TIMEOUT: Duration = Duration::from_secs(8);

#[derive(PartialEq)]
pub enum SendOutcome {
    Accepted,
    Rejected,
    /// The gateway may still deliver the message, and charge for it.
    TimedOut,
}

pub struct SmsGateway {
    transport: AsyncSmtpTransport<Tokio1Executor>,
    config: SmsConfig,
}

impl SmsGateway {
    pub fn new(config: SmsConfig) -> anyhow::Result<Self> {
        let transport = AsyncSmtpTransport::<Tokio1Executor>::from_url(config.smtp_url.as_str())
            .context("HEREABOUTS_SMTP_URL is invalid")?
            .build();
        Ok(Self { transport, config })
    }

    /// Sends `code` to the number `digits`, which is in E.164 format without the plus sign.
    pub async fn send_code(&self, digits: &str, code: &str) -> anyhow::Result<SendOutcome> {
        let message = self.build_message(digits, code)?;
        let (outcome, reason) = match timeout(SEND_TIMEOUT, self.transport.send(message)).await {
            Ok(Ok(_)) => return Ok(SendOutcome::Accepted),
            Ok(Err(error)) => (SendOutcome::Rejected, describe_error(&error)),
            Err(_) => (
                SendOutcome::TimedOut,
                format!("no reply within {} s", SEND_TIMEOUT.as_secs()),
            ),
        };
        tracing::error!(reason, "the SMS gateway did not accept a message");
        Ok(outcome)
    }

    fn build_message(&self, digits: &str, code: &str) -> anyhow::Result<Message> {
        let render_template =
            |template: &str| template.replace("{digits}", digits).replace("{code}", code);
        Ok(Message::builder()
            .from(self.config.sender.clone())
            .to(render_template(&self.config.recipient_template).parse()?)
            .subject(render_template(&self.config.subject_template))
            .message_id(None)
            .header(ContentType::TEXT_PLAIN)
            .body(render_template(&self.config.body_template))?)
    }
}

/// Omits the text of the gateway's reply, which can quote the recipient's phone number.
fn describe_error(error: &smtp::Error) -> String {
    match error.status() {
        Some(status) => format!("SMTP status {status}"),
        None if error.is_response() => "malformed SMTP reply".to_owned(),
        None => error.to_string(),
    }
}
