//! Keyset pagination. A cursor is the last item's sort key, as base64url JSON.

use base64::{Engine, prelude::BASE64_URL_SAFE_NO_PAD};
use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize, de::DeserializeOwned};
use utoipa::{IntoParams, ToSchema};
use validator::Validate;

use super::ApiError;

const DEFAULT_PAGE_SIZE: u16 = 30;

#[derive(Deserialize, Validate, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct PageQuery {
    /// `nextCursor` of the previous page.
    cursor: Option<String>,
    /// Page size; 30 by default.
    #[validate(range(min = 1, max = 100))]
    #[param(minimum = 1, maximum = 100)]
    limit: Option<u16>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Page<T> {
    pub items: Vec<T>,
    /// Null on the last page.
    #[schema(required)]
    pub next_cursor: Option<String>,
}

/// A time in a sort key. As 64-bit nanoseconds it lies between the years 1677 and 2262, so a
/// forged cursor cannot hold a time that PostgreSQL rejects.
#[derive(Clone, Copy, Serialize, Deserialize)]
pub struct CursorTime(#[serde(with = "chrono::serde::ts_nanoseconds")] pub DateTime<Utc>);

impl PageQuery {
    /// Returns the sort key after which the page starts, or `None` for the first page.
    pub fn decode_cursor<K: DeserializeOwned>(&self) -> Result<Option<K>, ApiError> {
        let Some(cursor) = &self.cursor else {
            return Ok(None);
        };
        let json = BASE64_URL_SAFE_NO_PAD.decode(cursor).ok();
        json.and_then(|json| serde_json::from_slice(&json).ok())
            .ok_or_else(|| ApiError::validation_failed("cursor is malformed"))
    }

    /// The SQL `LIMIT`: one row more than the page size, which shows whether a next page exists.
    pub fn row_limit(&self) -> i64 {
        i64::from(self.page_size()) + 1
    }

    /// Builds the page from at most [`Self::row_limit`] `rows`.
    pub fn build_page<R, T: From<R>, K: Serialize>(
        &self,
        mut rows: Vec<R>,
        get_sort_key: impl Fn(&R) -> K,
    ) -> Page<T> {
        let page_size = usize::from(self.page_size());
        let has_next_page = rows.len() > page_size;
        rows.truncate(page_size);
        let next_cursor = rows.last().filter(|_| has_next_page).map(|row| {
            BASE64_URL_SAFE_NO_PAD.encode(serde_json::json!(get_sort_key(row)).to_string())
        });
        Page {
            items: rows.into_iter().map(T::from).collect(),
            next_cursor,
        }
    }

    fn page_size(&self) -> u16 {
        self.limit.unwrap_or(DEFAULT_PAGE_SIZE)
    }
}
