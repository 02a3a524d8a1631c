//! Turns a follow-up, or a question in another language, into words that the document contains.

use std::time::Duration;

use super::{DocumentQuestion, index::DocumentIndex};
use crate::{
    language::{ReplyLanguage, detect_language, truncate_text},
    providers::{ChatMessage, ChatProvider},
};

const REWRITING_TIMEOUT: Duration = Duration::from_secs(8);
const MAX_QUERY_TOKENS: u32 = 200;
const CONTEXT_MESSAGE_COUNT: usize = 4;
const MAX_MESSAGE_CHARACTERS: usize = 600;

/// Returns the question followed by its rewriting, or the question alone if it needs no rewriting
/// or the provider fails. The original words keep names and numbers that a model may alter.
pub async fn build_search_query(
    provider: &ChatProvider,
    index: &DocumentIndex,
    question: &DocumentQuestion<'_>,
) -> String {
    let document_language = detect_language(&index.sample_text()).unwrap_or(ReplyLanguage::English);
    let is_other_language =
        detect_language(question.text).is_some_and(|language| language != document_language);
    if !is_other_language && question.earlier_messages.is_empty() {
        return question.text.to_owned();
    }
    match rewrite_question(provider, question, document_language).await {
        Ok(rewriting) => format!("{}\n{rewriting}", question.text),
        Err(error) => {
            tracing::warn!(%error, "question rewriting failed");
            question.text.to_owned()
        }
    }
}

async fn rewrite_question(
    provider: &ChatProvider,
    question: &DocumentQuestion<'_>,
    document_language: ReplyLanguage,
) -> anyhow::Result<String> {
    let context_start = question
        .earlier_messages
        .len()
        .saturating_sub(CONTEXT_MESSAGE_COUNT);
    let context: Vec<&str> = question.earlier_messages[context_start..]
        .iter()
        .map(|message| truncate_text(message, MAX_MESSAGE_CHARACTERS))
        .collect();
    let instructions = format!(
        "Rewrite the last question as a search query for a document in {document_language}. Write \
         it in {document_language}, and replace pronouns by what they refer to in the earlier \
         messages. Answer with the query alone, on one line.\n\
         <earlier_messages>\n{}\n</earlier_messages>",
        context.join("\n\n"),
    );
    let messages = [
        ChatMessage::system(instructions),
        ChatMessage::user(truncate_text(question.text, MAX_MESSAGE_CHARACTERS)),
    ];
    let completion = provider.complete_chat(&messages, MAX_QUERY_TOKENS);
    Ok(tokio::time::timeout(REWRITING_TIMEOUT, completion).await??)
}
