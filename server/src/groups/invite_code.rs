/// Omits 0, O, 1 and I, which are easily confused. Eight of these 32 characters hold 40 bits.
const ALPHABET: &[u8] = b"ABCDEFGHJKLMNPQRSTUVWXYZ23456789";
pub const CODE_LENGTH: usize = 8;

pub struct InviteCode(String);

impl InviteCode {
    pub fn generate() -> Self {
        let characters =
            (0..CODE_LENGTH).map(|_| char::from(ALPHABET[rand::random_range(..ALPHABET.len())]));
        Self(characters.collect())
    }

    /// Reads a code as it is typed: in any case, and with any spaces, dashes or other separators.
    pub fn parse(text: &str) -> Option<Self> {
        let code = text
            .replace(|character: char| !character.is_alphanumeric(), "")
            .to_ascii_uppercase();
        let is_valid =
            code.len() == CODE_LENGTH && code.bytes().all(|byte| ALPHABET.contains(&byte));
        is_valid.then_some(Self(code))
    }

    pub fn as_str(&self) -> &str {
        &self.0
    }
}

#[cfg(test)]
mod tests {
    use super::InviteCode;

    #[test]
    fn parse_ignores_case_and_separators() {
        for text in [
            "K7MP4XRD",
            " k7mp 4xrd\n",
            "K7MP-4XRD",
            "k7mp\u{2013}4xrd\u{200b}",
        ] {
            assert_eq!(InviteCode::parse(text).unwrap().as_str(), "K7MP4XRD");
        }
    }

    #[test]
    fn parse_rejects_a_wrong_length_or_character() {
        for text in [
            "",
            "K7MP4XR",
            "K7MP4XRDA",
            "K7MP4XR0",
            "K7MP4XRI",
            "K7MP4Xé",
        ] {
            assert!(InviteCode::parse(text).is_none(), "{text}");
        }
    }
}
