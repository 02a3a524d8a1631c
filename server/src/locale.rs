//! The languages of the app's interface and of mails.

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[sqlx(type_name = "locale")]
pub enum Locale {
    #[serde(rename = "ur")]
    #[sqlx(rename = "ur")]
    Urdu,
    #[serde(rename = "en")]
    #[sqlx(rename = "en")]
    English,
}
