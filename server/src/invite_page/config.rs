use anyhow::ensure;
use url::Url;

use crate::config::{ConfigError, Environment, parse_http_url};

const DEFAULT_APP_ID: &str = "app.hereabouts";
const TEAM_ID_LENGTH: usize = 10;
const FINGERPRINT_BYTE_COUNT: usize = 32;

/// Identifies the operator's release builds of the app.
pub struct AppLinkConfig {
    /// The iOS bundle identifier and the Android package name.
    pub app_id: String,
    pub ios_app_url: Option<Url>,
    pub ios_team_id: Option<String>,
    pub android_app_url: Option<Url>,
    /// The SHA-256 fingerprints of the signing certificates, as `AB:CD:…`.
    pub android_certificate_fingerprints: Vec<String>,
}

impl AppLinkConfig {
    pub fn from_environment(environment: &Environment) -> Result<Self, ConfigError> {
        Ok(Self {
            app_id: environment
                .parse_optional("APP_ID", str::parse)?
                .unwrap_or_else(|| DEFAULT_APP_ID.to_owned()),
            ios_app_url: environment.parse_optional("IOS_APP_URL", parse_http_url)?,
            ios_team_id: environment.parse_optional("IOS_TEAM_ID", parse_team_id)?,
            android_app_url: environment.parse_optional("ANDROID_APP_URL", parse_http_url)?,
            android_certificate_fingerprints: environment
                .parse_optional("ANDROID_CERTIFICATE_FINGERPRINTS", parse_fingerprints)?
                .unwrap_or_default(),
        })
    }
}

fn parse_team_id(text: &str) -> anyhow::Result<String> {
    ensure!(
        text.len() == TEAM_ID_LENGTH && text.bytes().all(|byte| byte.is_ascii_alphanumeric()),
        "expected {TEAM_ID_LENGTH} letters and digits"
    );
    Ok(text.to_ascii_uppercase())
}

fn parse_fingerprints(text: &str) -> anyhow::Result<Vec<String>> {
    text.split([',', ' '])
        .filter(|entry| !entry.is_empty())
        .map(parse_fingerprint)
        .collect()
}

/// Accepts the notations of `keytool` (`AB:CD:…`) and `apksigner` (`abcd…`).
fn parse_fingerprint(text: &str) -> anyhow::Result<String> {
    let bytes = hex::decode(text.replace(':', "")).unwrap_or_default();
    ensure!(
        bytes.len() == FINGERPRINT_BYTE_COUNT,
        "expected SHA-256 fingerprints of {FINGERPRINT_BYTE_COUNT} hexadecimal bytes each"
    );
    let digit_pairs: Vec<_> = bytes.iter().map(|byte| format!("{byte:02X}")).collect();
    Ok(digit_pairs.join(":"))
}
