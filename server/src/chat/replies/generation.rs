//! Produces a reply's content: moderation, the provider request, and speech in a voice turn.

use std::time::Duration;

use anyhow::Context;
use futures::{TryFutureExt, channel::mpsc};
use tokio::{
    time::{Instant, timeout},
    try_join,
};

use super::{
    ReplyJob, ReplyOutcome, active::ReplyPublisher, citations::extract_citations,
    speech::ReplyAudio, system_prompt::build_system_prompt,
};
use crate::{
    chat::messages::{MessageStatus, ReplyErrorCode},
    documents::{self, DocumentContext, DocumentQuestion, Passage},
    providers::{ChatMessage, ChatStream, ProviderError},
    state::AppState,
    tick::TICK_INTERVAL,
};

/// Ends a reply whose provider keeps sending events without finishing.
const REPLY_TIMEOUT: Duration = Duration::from_mins(10);

/// Intermediate results that must survive when Stop drops the streaming future.
#[derive(Default)]
struct ReplyDraft {
    passages: Vec<Passage>,
    audio: ReplyAudio,
}

pub async fn generate_reply(
    state: &AppState,
    job: &ReplyJob,
    publisher: &ReplyPublisher,
) -> ReplyOutcome {
    generate_moderated_reply(state, job, publisher)
        .await
        .unwrap_or_else(|error| classify_failure(&error))
}

async fn generate_moderated_reply(
    state: &AppState,
    job: &ReplyJob,
    publisher: &ReplyPublisher,
) -> anyhow::Result<ReplyOutcome> {
    let mut draft = ReplyDraft::default();
    let streaming = timeout(
        REPLY_TIMEOUT,
        stream_content(state, job, publisher, &mut draft),
    );
    let status = match publisher.stop.run_until_cancelled(streaming).await {
        Some(result) => {
            result.context("reply exceeded REPLY_TIMEOUT")??;
            MessageStatus::Done
        }
        None => MessageStatus::Stopped,
    };
    Box::pin(build_outcome(state, job, publisher, draft, status)).await
}

/// Checks the streamed text and stores its audio.
async fn build_outcome(
    state: &AppState,
    job: &ReplyJob,
    publisher: &ReplyPublisher,
    draft: ReplyDraft,
    status: MessageStatus,
) -> anyhow::Result<ReplyOutcome> {
    let content = publisher.clone_content();
    if !content.text.is_empty() {
        state.providers.moderation.check_text(&content.text).await?;
    }

    let (audio_file_name, error_code) = match draft.audio.store_file(state, job.key.user_id).await {
        Ok(file_name) => (file_name, None),
        Err(error) => {
            tracing::warn!(error = format!("{error:#}"), "speech synthesis failed");
            (None, Some(ReplyErrorCode::SpeechFailed))
        }
    };
    Ok(ReplyOutcome {
        status,
        error_code,
        citations: extract_citations(&content.text, &draft.passages),
        content,
        audio_file_name,
    })
}

async fn stream_content(
    state: &AppState,
    job: &ReplyJob,
    publisher: &ReplyPublisher,
    draft: &mut ReplyDraft,
) -> anyhow::Result<()> {
    // The provider's body is first read after this join, so no text can precede the verdict.
    let prompt_check = Box::pin(state.providers.moderation.check_text(&job.prompt.text));
    let request = Box::pin(request_reply(state, job, draft));
    let ((), stream) = try_join!(prompt_check.err_into(), request)?;

    let Some(voice) = &job.prompt.voice else {
        return Ok(publish_text(stream, publisher, None).await?);
    };
    let (chunk_sender, chunks) = mpsc::unbounded();
    let speech = Box::pin(draft.audio.speak_text(
        state,
        job.key.user_id,
        &voice.speaking_voice,
        chunks,
        publisher,
    ));
    try_join!(publish_text(stream, publisher, Some(chunk_sender)), speech)?;
    Ok(())
}

async fn request_reply(
    state: &AppState,
    job: &ReplyJob,
    draft: &mut ReplyDraft,
) -> anyhow::Result<ChatStream> {
    // Not concurrent with the request: the check may need the vision permit that a stream holds.
    if let Some(file_name) = &job.prompt.attachment_file_name {
        let photo = state.media.read(file_name).await?;
        state.providers.moderation.check_image(&photo).await?;
    }
    let document = retrieve_document_context(state, job).await?;
    let messages = build_messages(state, job, document.as_ref()).await?;
    draft.passages = document
        .map(|document| document.passages)
        .unwrap_or_default();
    Ok(open_provider_stream(state, job, messages).await?)
}

async fn retrieve_document_context(
    state: &AppState,
    job: &ReplyJob,
) -> anyhow::Result<Option<DocumentContext>> {
    let Some(document_id) = job.document_id else {
        return Ok(None);
    };
    let question = DocumentQuestion {
        document_id,
        text: &job.prompt.text,
        earlier_messages: &job.history.list_texts(),
    };
    Ok(Some(documents::retrieve_context(state, question).await?))
}

/// Returns the system message, a user and an assistant message per earlier turn, and the prompt.
async fn build_messages(
    state: &AppState,
    job: &ReplyJob,
    document: Option<&DocumentContext>,
) -> anyhow::Result<Vec<ChatMessage>> {
    let mut messages = vec![ChatMessage::system(build_system_prompt(job, document))];
    for turn in &job.history.turns {
        messages.push(
            build_user_message(
                state,
                &turn.prompt_text,
                turn.attachment_file_name.as_deref(),
            )
            .await?,
        );
        messages.push(ChatMessage::assistant(&turn.reply_text));
    }
    let prompt = &job.prompt;
    messages.push(
        build_user_message(state, &prompt.text, prompt.attachment_file_name.as_deref()).await?,
    );
    Ok(messages)
}

async fn build_user_message(
    state: &AppState,
    text: &str,
    photo_file_name: Option<&str>,
) -> anyhow::Result<ChatMessage> {
    let message = ChatMessage::user(text);
    match photo_file_name {
        Some(file_name) => Ok(message.with_image(&state.media.read(file_name).await?)),
        None => Ok(message),
    }
}

/// After a context overflow, repeats the request without the older half of the history.
async fn open_provider_stream(
    state: &AppState,
    job: &ReplyJob,
    mut messages: Vec<ChatMessage>,
) -> Result<ChatStream, ProviderError> {
    let provider = match &state.providers.vision {
        Some(vision) if job.has_photo() => vision,
        _ => &state.providers.chat,
    };
    let max_tokens = state.settings.chat.chat_max_completion_tokens;
    let mut turn_count = job.history.turns.len();
    loop {
        match provider.stream_chat(&messages, max_tokens).await {
            Err(ProviderError::ContextOverflow) if turn_count > 0 => {
                let dropped_turn_count = turn_count.div_ceil(2);
                messages.drain(1..=dropped_turn_count * 2);
                turn_count -= dropped_turn_count;
            }
            result => return result,
        }
    }
}

async fn publish_text(
    mut stream: ChatStream,
    publisher: &ReplyPublisher,
    speech_sender: Option<mpsc::UnboundedSender<String>>,
) -> Result<(), ProviderError> {
    let mut first_text_time = None;
    while let Some(chunk) = stream.read_text().await? {
        publisher
            .content
            .send_modify(|content| content.text.push_str(&chunk));
        if let Some(sender) = &speech_sender {
            // The receiver is dropped when speech has failed or reached its character limit.
            sender.unbounded_send(chunk).ok();
        } else if first_text_time.get_or_insert_with(Instant::now).elapsed() > TICK_INTERVAL {
            // Deltas wait for the tick anyway. Speech and a reply that arrives at once do not.
            stream.throttle_reads();
        }
    }
    stream.release_connection();
    Ok(())
}

fn classify_failure(error: &anyhow::Error) -> ReplyOutcome {
    let error_code = match error.downcast_ref() {
        Some(ProviderError::Blocked) => {
            return ReplyOutcome::without_content(MessageStatus::Blocked, None);
        }
        Some(ProviderError::ContextOverflow) => ReplyErrorCode::MessageTooLong,
        _ => ReplyErrorCode::ProviderFailed,
    };
    tracing::warn!(error = format!("{error:#}"), "reply failed");
    ReplyOutcome::without_content(MessageStatus::Failed, Some(error_code))
}
