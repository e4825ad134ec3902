//! The text normalization that makes a search ignore case and accents.

use deunicode::deunicode;

/// Transliterates `text` to lowercase ASCII with single spaces, so "Tromsø" equals "tromso".
pub fn normalize_search_text(text: &str) -> String {
    let ascii_text = deunicode(&text.to_lowercase()).to_ascii_lowercase();
    ascii_text.split_whitespace().collect::<Vec<_>>().join(" ")
}

/// Returns the text that a map is found and sorted by. The separator sorts before a space, so
/// "Expo" precedes "Expo 2" wherever the two are.
pub fn build_search_text(name: &str, place_name: &str) -> String {
    format!(
        "{}\n{}",
        normalize_search_text(name),
        normalize_search_text(place_name)
    )
}
