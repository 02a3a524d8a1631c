//! The parts of the OpenAPI document that all routes share.

use utoipa::{
    OpenApi, ToSchema,
    openapi::{
        self, Content, Ref, ResponseBuilder,
        security::{Http, HttpAuthScheme, SecurityScheme},
    },
};

use super::ErrorBody;

#[derive(OpenApi)]
#[openapi(info(title = "Khayal API"), security(("bearer" = [])), components(schemas(ErrorBody)))]
struct BaseDocument;

/// Every route requires the bearer token unless it declares `security(())`.
pub fn build_base_document() -> openapi::OpenApi {
    let mut document = BaseDocument::openapi();
    document.info.license = None;
    document
        .components
        .get_or_insert_default()
        .add_security_scheme(
            "bearer",
            SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer)),
        );
    document
}

pub fn add_error_responses(document: &mut openapi::OpenApi) {
    let operations = document.paths.paths.values_mut().flat_map(|path| {
        [
            &mut path.get,
            &mut path.post,
            &mut path.put,
            &mut path.patch,
            &mut path.delete,
        ]
    });
    for operation in operations.flatten() {
        for (status_range, description) in [("4XX", "Request refused"), ("5XX", "Server failure")] {
            let content = Content::new(Some(Ref::from_schema_name(ErrorBody::name())));
            let response = ResponseBuilder::new()
                .description(description)
                .content("application/json", content);
            operation
                .responses
                .responses
                .insert(status_range.to_owned(), response.build().into());
        }
    }
}
