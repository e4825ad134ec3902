use hereabouts_server::http::build_openapi_document;
use reqwest::Method;
use serde_json::json;

/// One HTTP route. Tests that iterate over all of them cover a new route automatically.
pub struct Operation {
    pub method: Method,
    pub path_template: String,
    pub is_public: bool,
}

impl Operation {
    /// Replaces each `{name}` segment with `get_parameter(name)`.
    pub fn build_path(&self, mut get_parameter: impl FnMut(&str) -> String) -> String {
        let segments =
            self.path_template
                .split('/')
                .map(|segment| match segment.strip_prefix('{') {
                    Some(name) => get_parameter(name.trim_end_matches('}')),
                    None => segment.to_owned(),
                });
        segments.collect::<Vec<_>>().join("/")
    }
}

pub fn list_operations() -> Vec<Operation> {
    let document = json!(build_openapi_document());
    let mut operations = Vec::new();
    for (path_template, path_item) in document["paths"].as_object().unwrap() {
        for (method, operation) in path_item.as_object().unwrap() {
            operations.push(Operation {
                method: method.to_uppercase().parse().unwrap(),
                path_template: path_template.clone(),
                is_public: operation["security"] == json!([{}]),
            });
        }
    }
    operations
}
