use rlibphonenumber::{NumberLengthType, PhoneNumberFormat};
use serde::Deserialize;
use utoipa::ToSchema;

/// A phone number with its country calling code, such as `+49 178 1234567`.
// Holds the E.164 form. It has no `Debug` or `Display` implementation, so it cannot be logged.
#[derive(Deserialize, ToSchema)]
#[serde(try_from = "String")]
pub struct PhoneNumber(String);

impl PhoneNumber {
    pub fn as_e164(&self) -> &str {
        &self.0
    }

    pub fn as_digits(&self) -> &str {
        self.0.trim_start_matches('+')
    }
}

impl TryFrom<String> for PhoneNumber {
    type Error = &'static str;

    /// Checks only the length, because carriers open ranges before the library's metadata has them.
    fn try_from(text: String) -> Result<Self, Self::Error> {
        rlibphonenumber::PhoneNumber::parse(text, None)
            .ok()
            .filter(|number| number.is_possible_with_reason() == Ok(NumberLengthType::IsPossible))
            .map(|number| Self(number.format_as(PhoneNumberFormat::E164).into_owned()))
            .ok_or("phoneNumber must have a country calling code and a possible length")
    }
}

#[cfg(test)]
mod tests {
    use super::PhoneNumber;

    fn normalize_number(text: &str) -> Option<String> {
        PhoneNumber::try_from(text.to_owned())
            .ok()
            .map(|number| number.0)
    }

    #[test]
    fn removes_formatting_and_the_national_prefix() {
        for text in [
            "+49 178 1234567",
            "+49 0178 1234567",
            "+49 (0)178-123 45 67",
        ] {
            assert_eq!(
                normalize_number(text).as_deref(),
                Some("+491781234567"),
                "{text}"
            );
        }
    }

    #[test]
    fn keeps_the_leading_zero_of_an_italian_number() {
        assert_eq!(
            normalize_number("+39 02 1234 5678").as_deref(),
            Some("+390212345678")
        );
    }

    #[test]
    fn accepts_a_range_that_is_not_in_the_metadata() {
        let text = "+12995550123";
        assert!(
            !rlibphonenumber::PhoneNumber::parse(text, None)
                .unwrap()
                .is_valid()
        );
        assert_eq!(normalize_number(text).as_deref(), Some(text));
    }

    #[test]
    fn rejects_impossible_numbers() {
        for text in [
            "",
            "0178 1234567",
            "+49 1",
            "+1 555 0123",
            "+999 1234567",
            "phone",
        ] {
            assert_eq!(normalize_number(text), None, "{text}");
        }
    }
}
