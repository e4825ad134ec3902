//! Configuration from `HEREABOUTS_*` environment variables, validated before the server starts.

use std::collections::HashMap;
use std::fmt::Display;
use std::net::{IpAddr, Ipv4Addr, SocketAddr, ToSocketAddrs};
use std::num::NonZeroUsize;
use std::path::PathBuf;

use anyhow::{Context, bail, ensure};
use ipnet::IpNet;
use lettre::Address;
use lettre::message::Mailbox;
use tracing::level_filters::LevelFilter;
use url::Url;

use crate::invite_page::AppLinkConfig;

const VARIABLE_PREFIX: &str = "HEREABOUTS_";
const MIN_SECRET_BYTES: usize = 32;

const DEFAULT_HTTP_ADDRESS: SocketAddr = SocketAddr::new(IpAddr::V4(Ipv4Addr::LOCALHOST), 8080);
const DEFAULT_RELAY_ADDRESS: SocketAddr = SocketAddr::new(IpAddr::V4(Ipv4Addr::LOCALHOST), 8081);
const DEFAULT_SMS_SUBJECT_TEMPLATE: &str = "Hereabouts";
const DEFAULT_SMS_BODY_TEMPLATE: &str = "Your Hereabouts code is {code}";
const DEFAULT_MAX_CODE_REQUESTS_PER_IP_PER_HOUR: usize = 100;
const DEFAULT_MAX_SMS_PER_DAY: usize = 5000;

/// Has no `Debug` implementation, so that the secrets cannot be logged.
pub struct Config {
    pub data_directory: PathBuf,
    pub http_address: SocketAddr,
    pub relay_address: SocketAddr,
    /// The base of invite links, without a trailing slash.
    pub public_url: String,
    pub token_secret: String,
    pub phone_hash_secret: String,
    pub sms: SmsConfig,
    pub max_code_requests_per_ip_per_hour: usize,
    pub max_sms_per_day: usize,
    pub trusted_proxies: Vec<IpNet>,
    pub app_links: AppLinkConfig,
    pub log_level: LevelFilter,
}

#[derive(Clone)]
pub struct SmsConfig {
    pub smtp_url: Url,
    pub sender: Mailbox,
    pub recipient_template: String,
    pub subject_template: String,
    pub body_template: String,
}

impl Config {
    pub fn from_environment(environment: &Environment) -> Result<Self, ConfigError> {
        Ok(Self {
            data_directory: read_data_directory(environment)?,
            http_address: environment
                .parse_optional("HTTP_ADDRESS", parse_socket_address)?
                .unwrap_or(DEFAULT_HTTP_ADDRESS),
            relay_address: environment
                .parse_optional("RELAY_ADDRESS", parse_socket_address)?
                .unwrap_or(DEFAULT_RELAY_ADDRESS),
            public_url: environment.parse_required("PUBLIC_URL", parse_public_url)?,
            token_secret: environment.parse_required("TOKEN_SECRET", parse_secret)?,
            phone_hash_secret: environment.parse_required("PHONE_HASH_SECRET", parse_secret)?,
            sms: SmsConfig::from_environment(environment)?,
            max_code_requests_per_ip_per_hour: environment
                .parse_optional("MAX_CODE_REQUESTS_PER_IP_PER_HOUR", parse_limit)?
                .unwrap_or(DEFAULT_MAX_CODE_REQUESTS_PER_IP_PER_HOUR),
            max_sms_per_day: environment
                .parse_optional("MAX_SMS_PER_DAY", parse_limit)?
                .unwrap_or(DEFAULT_MAX_SMS_PER_DAY),
            trusted_proxies: environment
                .parse_optional("TRUSTED_PROXIES", parse_networks)?
                .unwrap_or_default(),
            app_links: AppLinkConfig::from_environment(environment)?,
            log_level: environment
                .parse_optional("LOG_LEVEL", str::parse)?
                .unwrap_or(LevelFilter::INFO),
        })
    }
}

impl SmsConfig {
    fn from_environment(environment: &Environment) -> Result<Self, ConfigError> {
        Ok(Self {
            smtp_url: environment.parse_required("SMTP_URL", parse_smtp_url)?,
            sender: environment.parse_required("SMS_FROM", str::parse)?,
            recipient_template: environment
                .parse_required("SMS_RECIPIENT_TEMPLATE", parse_recipient_template)?,
            subject_template: environment
                .parse_optional("SMS_SUBJECT_TEMPLATE", str::parse)?
                .unwrap_or_else(|| DEFAULT_SMS_SUBJECT_TEMPLATE.to_owned()),
            body_template: environment
                .parse_optional("SMS_BODY_TEMPLATE", str::parse)?
                .unwrap_or_else(|| DEFAULT_SMS_BODY_TEMPLATE.to_owned()),
        })
        .and_then(Self::check_placeholders)
    }

    /// Gateways differ in where they read the number and the text, so any template may hold them.
    fn check_placeholders(self) -> Result<Self, ConfigError> {
        let is_in_message = |placeholder| {
            self.subject_template.contains(placeholder) || self.body_template.contains(placeholder)
        };
        if !self.recipient_template.contains("{digits}") && !is_in_message("{digits}") {
            return Err(ConfigError::Invalid {
                name: "SMS_RECIPIENT_TEMPLATE",
                reason: "no SMS template contains {digits}".to_owned(),
            });
        }
        if !is_in_message("{code}") {
            return Err(ConfigError::Invalid {
                name: "SMS_BODY_TEMPLATE",
                reason: "neither the body nor the subject contains {code}".to_owned(),
            });
        }
        Ok(self)
    }
}

/// Reads the one variable that the `catalog` commands need.
pub fn read_data_directory(environment: &Environment) -> Result<PathBuf, ConfigError> {
    environment.parse_required("DATA_DIRECTORY", str::parse)
}

/// Names the variable but not its value, which can be a secret.
#[derive(Debug, thiserror::Error)]
pub enum ConfigError {
    #[error("{VARIABLE_PREFIX}{name} is not set")]
    Missing { name: &'static str },
    #[error("{VARIABLE_PREFIX}{name} is invalid: {reason}")]
    Invalid { name: &'static str, reason: String },
}

/// Environment variables by their full name. A blank value counts as unset.
pub struct Environment(pub HashMap<String, String>);

impl Environment {
    pub fn from_process() -> Self {
        let variables = std::env::vars_os().filter_map(|(name, value)| {
            Some((name.into_string().ok()?, value.into_string().ok()?))
        });
        Self(variables.collect())
    }

    /// Parses the variable `name`, which is given without the prefix.
    pub fn parse_optional<T, E: Display>(
        &self,
        name: &'static str,
        parse: impl FnOnce(&str) -> Result<T, E>,
    ) -> Result<Option<T>, ConfigError> {
        self.0
            .get(&format!("{VARIABLE_PREFIX}{name}"))
            .map(|value| value.trim())
            .filter(|value| !value.is_empty())
            .map(parse)
            .transpose()
            .map_err(|error| ConfigError::Invalid {
                name,
                reason: error.to_string(),
            })
    }

    pub fn parse_required<T, E: Display>(
        &self,
        name: &'static str,
        parse: impl FnOnce(&str) -> Result<T, E>,
    ) -> Result<T, ConfigError> {
        self.parse_optional(name, parse)?
            .ok_or(ConfigError::Missing { name })
    }
}

pub fn parse_http_url(text: &str) -> anyhow::Result<Url> {
    Url::parse(text)
        .ok()
        .filter(|url| matches!(url.scheme(), "http" | "https"))
        .context("expected an http:// or https:// URL")
}

fn parse_public_url(text: &str) -> anyhow::Result<String> {
    let url = parse_http_url(text)?;
    ensure!(
        url.query().is_none() && url.fragment().is_none(),
        "expected no query and no fragment"
    );
    Ok(url.as_str().trim_end_matches('/').to_owned())
}

fn parse_socket_address(text: &str) -> anyhow::Result<SocketAddr> {
    text.to_socket_addrs()
        .ok()
        .and_then(|mut addresses| addresses.next())
        .context("expected host:port")
}

fn parse_secret(text: &str) -> anyhow::Result<String> {
    ensure!(
        text.len() >= MIN_SECRET_BYTES,
        "expected at least {MIN_SECRET_BYTES} bytes, found {}",
        text.len()
    );
    Ok(text.to_owned())
}

fn parse_limit(text: &str) -> anyhow::Result<usize> {
    text.parse()
        .map(NonZeroUsize::get)
        .context("expected a positive integer")
}

fn parse_networks(text: &str) -> anyhow::Result<Vec<IpNet>> {
    text.split([',', ' '])
        .filter(|entry| !entry.is_empty())
        .map(|entry| {
            entry
                .parse()
                .or_else(|_| entry.parse::<IpAddr>().map(IpNet::from))
                .with_context(|| format!("{entry:?} is neither an IP address nor a CIDR range"))
        })
        .collect()
}

fn parse_smtp_url(text: &str) -> anyhow::Result<Url> {
    let url = Url::parse(text)?;
    let is_encrypted = match url.scheme() {
        "smtps" => true,
        "smtp" => url
            .query_pairs()
            .any(|(name, value)| name == "tls" && value == "required"),
        _ => bail!("expected an smtp:// or smtps:// URL"),
    };
    let host = url
        .host_str()
        .context("expected a host")?
        .trim_matches(['[', ']']);
    let is_loopback = host == "localhost"
        || host
            .parse()
            .is_ok_and(|address: IpAddr| address.is_loopback());
    ensure!(
        is_encrypted || is_loopback,
        "plain smtp:// is allowed only to loopback; use smtps:// or add ?tls=required"
    );
    Ok(url)
}

fn parse_recipient_template(text: &str) -> anyhow::Result<String> {
    text.replace("{digits}", "12025550100")
        .parse::<Address>()
        .context("expected an email address such as {digits}@sms.example.com")?;
    Ok(text.to_owned())
}
