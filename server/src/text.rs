//! The rules for names and labels. The app applies the same rules in `utils/nameRules.js`.

use std::ops::RangeInclusive;

use unicode_segmentation::UnicodeSegmentation;

/// A grapheme can hold any number of combining marks, so its count alone does not bound the size.
const MAX_NAME_BYTES: usize = 1024;

#[derive(Debug, PartialEq, thiserror::Error)]
pub enum NameError {
    #[error("{field} must have at most {MAX_NAME_BYTES} bytes")]
    TooManyBytes { field: String },
    #[error("{field} must not contain control characters")]
    ControlCharacter { field: String },
    #[error("{field} must have {} to {} graphemes, not {actual}", expected.start(), expected.end())]
    InvalidLength {
        field: String,
        expected: RangeInclusive<usize>,
        actual: usize,
    },
}

/// Trims `text` and checks its length in extended grapheme clusters. Errors name `field`.
pub fn parse_name(
    field: &str,
    text: &str,
    grapheme_range: RangeInclusive<usize>,
) -> Result<String, NameError> {
    let field = field.to_owned();
    // JavaScript's `trim` also removes the byte order mark.
    let name =
        text.trim_matches(|character: char| character.is_whitespace() || character == '\u{feff}');
    if name.len() > MAX_NAME_BYTES {
        return Err(NameError::TooManyBytes { field });
    }
    if name.chars().any(char::is_control) {
        return Err(NameError::ControlCharacter { field });
    }
    let grapheme_count = name.graphemes(true).count();
    if !grapheme_range.contains(&grapheme_count) {
        return Err(NameError::InvalidLength {
            field,
            expected: grapheme_range,
            actual: grapheme_count,
        });
    }
    Ok(name.to_owned())
}

#[cfg(test)]
mod tests {
    use super::parse_name;

    fn get_error_message(text: &str) -> String {
        parse_name("name", text, 1..=3).unwrap_err().to_string()
    }

    #[test]
    fn trims_unicode_whitespace() {
        assert_eq!(
            parse_name("name", "\u{feff}\u{a0} Ana\u{3000}\n", 1..=3).unwrap(),
            "Ana"
        );
    }

    #[test]
    fn counts_an_emoji_sequence_as_one_grapheme() {
        assert!(parse_name("name", &"👨‍👩‍👧‍👦".repeat(3), 1..=3).is_ok());
    }

    #[test]
    fn rejects_a_blank_name() {
        assert_eq!(
            get_error_message("  "),
            "name must have 1 to 3 graphemes, not 0"
        );
    }

    #[test]
    fn rejects_a_control_character() {
        assert_eq!(
            get_error_message("a\0b"),
            "name must not contain control characters"
        );
    }

    #[test]
    fn rejects_one_grapheme_with_too_many_bytes() {
        let text = format!("a{}", "\u{301}".repeat(600));
        assert_eq!(
            get_error_message(&text),
            "name must have at most 1024 bytes"
        );
    }
}
