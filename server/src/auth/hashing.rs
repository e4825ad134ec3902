//! Hashes of phone numbers and sign-in codes, keyed with `HEREABOUTS_PHONE_HASH_SECRET`.
//!
//! An account is found by its phone hash, so the hash is deterministic. A change to the secret, the
//! salt or a parameter makes every account unreachable.

use std::sync::Arc;

use anyhow::{Context, anyhow, ensure};
use argon2::{Algorithm, Argon2, Params, Version};
use hmac::{Hmac, KeyInit, Mac};
use sha2::Sha256;
use tokio::sync::Semaphore;
use tokio::task::spawn_blocking;

use super::models::SignInCode;
use super::phone_number::PhoneNumber;
use super::queries;
use crate::db::Database;
use crate::error::ApiResult;

/// With one iteration and one lane, this is one of OWASP's settings. It also exceeds glibc's
/// largest mmap threshold (32 MiB), so the memory returns to the operating system after each hash.
const MEMORY_COST_KIB: u32 = 47_104;
const ITERATION_COUNT: u32 = 1;
const LANE_COUNT: u32 = 1;
const HASH_BYTES: usize = 32;
const MAX_CONCURRENT_HASHES: usize = 2;

const PHONE_SALT: &str = "hereabouts:phone-number";
const CODE_SALT: &str = "hereabouts:sign-in-code";
const FINGERPRINT_SETTING: &str = "phone_hash_fingerprint";

pub struct CredentialHasher {
    secret: Arc<[u8]>,
    permits: Arc<Semaphore>,
}

impl CredentialHasher {
    pub fn new(secret: &str) -> Self {
        Self {
            secret: secret.as_bytes().into(),
            permits: Arc::new(Semaphore::new(MAX_CONCURRENT_HASHES)),
        }
    }

    /// Stores a fingerprint of the secret in a new database, and fails if the stored one differs.
    pub async fn check_secret(&self, database: &Database) -> anyhow::Result<()> {
        let fingerprint = self
            .compute_hash(FINGERPRINT_SETTING.to_owned(), PHONE_SALT)
            .await?;
        let is_same_secret = database
            .write(move |connection| {
                Ok(
                    queries::find_or_insert_setting(connection, FINGERPRINT_SETTING, &fingerprint)?
                        == fingerprint,
                )
            })
            .await?;
        ensure!(
            is_same_secret,
            "HEREABOUTS_PHONE_HASH_SECRET differs from the one this database was created with"
        );
        Ok(())
    }

    /// Derives the key of a number's rate limit and pending code. It is cheap, so that both can be
    /// checked before any Argon2 work.
    pub(super) fn derive_phone_key(&self, phone_number: &PhoneNumber) -> String {
        let mac =
            Hmac::<Sha256>::new_from_slice(&self.secret).expect("HMAC accepts any key length");
        hex::encode(
            mac.chain_update(phone_number.as_e164())
                .finalize()
                .into_bytes(),
        )
    }

    pub(super) async fn hash_phone_number(&self, phone_number: &PhoneNumber) -> ApiResult<String> {
        self.compute_hash(phone_number.as_e164().to_owned(), PHONE_SALT)
            .await
    }

    pub(super) async fn hash_code(
        &self,
        phone_number: &PhoneNumber,
        code: &SignInCode,
    ) -> ApiResult<String> {
        self.compute_hash(
            format!("{}:{}", phone_number.as_e164(), code.as_str()),
            CODE_SALT,
        )
        .await
    }

    async fn compute_hash(&self, input: String, salt: &'static str) -> ApiResult<String> {
        let permit = Arc::clone(&self.permits)
            .acquire_owned()
            .await
            .context("the hash semaphore is closed")?;
        let secret = Arc::clone(&self.secret);
        let result = spawn_blocking(move || {
            let _permit = permit;
            run_argon2(&secret, &input, salt)
        });
        Ok(result
            .await?
            .map_err(|error| anyhow!("Argon2 failed: {error}"))?)
    }
}

fn run_argon2(secret: &[u8], input: &str, salt: &str) -> argon2::Result<String> {
    let params = Params::new(
        MEMORY_COST_KIB,
        ITERATION_COUNT,
        LANE_COUNT,
        Some(HASH_BYTES),
    )?;
    let argon2 = Argon2::new_with_secret(secret, Algorithm::Argon2id, Version::V0x13, params)?;
    let mut hash = [0; HASH_BYTES];
    argon2.hash_password_into(input.as_bytes(), salt.as_bytes(), &mut hash)?;
    Ok(hex::encode(hash))
}

#[cfg(test)]
mod tests {
    use super::{CredentialHasher, PhoneNumber};

    /// The expected value is from OpenSSL's Argon2id. Another value orphans every account.
    #[tokio::test]
    async fn phone_hash_never_changes() {
        let phone_number = PhoneNumber::try_from("+12025550100".to_owned()).unwrap();

        let hash = CredentialHasher::new(&"s".repeat(32))
            .hash_phone_number(&phone_number)
            .await;

        assert_eq!(
            hash.unwrap(),
            "953a701311ab21d8890aa3a5c43373623495a3ac4fc899fb80905cbfde7d6845"
        );
    }
}
