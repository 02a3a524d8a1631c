//! Selects the parts of a document that are sent to the chat provider with a question.

mod bm25;
mod index;
mod index_cache;
mod intent;
mod rewriting;
mod summary;
mod terms;

use uuid::Uuid;

use self::index::MAX_PASSAGE_COUNT;
pub use self::{index::Passage, index_cache::IndexCache};
use crate::state::AppState;

pub struct DocumentQuestion<'a> {
    pub document_id: Uuid,
    pub text: &'a str,
    /// The texts of the conversation's earlier messages, oldest first.
    pub earlier_messages: &'a [String],
}

#[derive(Default)]
pub struct DocumentContext {
    /// At most five passages, which the reply may cite.
    pub passages: Vec<Passage>,
    /// A summary of the whole document, if the question asks for one.
    pub summary: Option<String>,
}

/// Returns the context for a question about a ready document. It may call the chat provider, so
/// the caller must not hold a database connection.
pub async fn retrieve_context(
    state: &AppState,
    question: DocumentQuestion<'_>,
) -> anyhow::Result<DocumentContext> {
    let index = state
        .documents
        .index_cache
        .load_index(&state.pool, question.document_id)
        .await?;

    let last_page_number = index.pages.last().map_or(0, |page| page.page_number);
    let page_numbers = intent::find_page_numbers(question.text, last_page_number);
    let page_passages = index.list_page_passages(&page_numbers);
    if !page_passages.is_empty() {
        return Ok(DocumentContext {
            passages: page_passages,
            summary: None,
        });
    }

    // A short document is sent whole, so neither rewriting nor a summary would add anything.
    if index.chunk_count() <= MAX_PASSAGE_COUNT {
        return Ok(DocumentContext {
            passages: index.search_passages(question.text),
            summary: None,
        });
    }

    let summary = if intent::is_summary_request(question.text) {
        Some(summary::load_summary(state, question.document_id, &index.pages).await?)
    } else {
        None
    };
    let query = rewriting::build_search_query(&state.providers.chat, &index, &question).await;
    Ok(DocumentContext {
        passages: index.search_passages(&query),
        summary,
    })
}
