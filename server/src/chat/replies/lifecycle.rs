//! Runs a reply and gives it exactly one final status.

use std::time::Duration;

use backon::{ConstantBuilder, Retryable};
use sqlx::PgPool;
use tokio::time::timeout;

use super::{
    ReplyJob, ReplyKey, ReplyOutcome, TurnTarget,
    active::ReplyPublisher,
    events::EndEvent,
    generation::generate_reply,
    queries::{self, FinishedReply},
};
use crate::{
    chat::{
        conversations::titles::{TitleSource, generate_title},
        messages::{MessageRow, MessageStatus},
    },
    credits, media_files, rate_limits,
    state::AppState,
    telemetry,
};

pub const SWEEP_INTERVAL: Duration = Duration::from_secs(5);
const FINAL_WRITE_RETRY_DELAY: Duration = Duration::from_millis(500);
const FINAL_WRITE_TIMEOUT: Duration = Duration::from_secs(30);
/// Exceeds `HEARTBEAT_INTERVAL` plus `FINAL_WRITE_TIMEOUT`, so the sweep fails no live reply.
const HEARTBEAT_TIMEOUT: Duration = Duration::from_secs(40);

pub(super) async fn run_reply(
    state: AppState,
    job: ReplyJob,
    initial_row: MessageRow,
    publisher: ReplyPublisher,
) {
    let outcome = tokio::select! {
        outcome = generate_reply(&state, &job, &publisher) => outcome,
        () = publisher.abort.cancelled() => ReplyOutcome::interrupted(),
    };
    if let Err(error) = Box::pin(finish_reply(&state, &job, initial_row, publisher, outcome)).await
    {
        tracing::error!(error = format!("{error:#}"), "cannot finish reply");
    }
}

/// Fails and refunds the replies whose process has stopped sending heartbeats.
pub async fn fail_abandoned_replies(pool: &PgPool) -> sqlx::Result<()> {
    let keys =
        queries::list_abandoned_replies(&mut *pool.acquire().await?, HEARTBEAT_TIMEOUT).await?;
    for key in keys {
        tracing::warn!(reply_id = %key.id, "failing abandoned reply");
        let outcome = ReplyOutcome::interrupted();
        if store_and_refund(pool, key, &outcome).await?.is_some() {
            telemetry::record_finished_reply(outcome.status.as_label());
        }
    }
    Ok(())
}

async fn finish_reply(
    state: &AppState,
    job: &ReplyJob,
    initial_row: MessageRow,
    publisher: ReplyPublisher,
    outcome: ReplyOutcome,
) -> anyhow::Result<()> {
    // Withdraws the content of a failed or blocked reply from subscribers that have not read it.
    let streamed_content = publisher.content.send_replace(outcome.content.clone());

    let final_write = (|| store_outcome(&state.pool, job, &outcome))
        .retry(
            ConstantBuilder::new()
                .with_delay(FINAL_WRITE_RETRY_DELAY)
                .without_max_times(),
        )
        .notify(|error, _| tracing::warn!(%error, "retrying final write"));
    let finished_reply = timeout(FINAL_WRITE_TIMEOUT, final_write).await??;
    let is_stored = finished_reply.is_some();
    tracing::debug!(status = ?outcome.status, is_stored, "reply finished");
    if is_stored {
        telemetry::record_finished_reply(outcome.status.as_label());
    }

    let is_readable = is_stored && outcome.has_text();
    let segment_file_names = streamed_content.audio_segment_file_names;
    if !is_readable && !segment_file_names.is_empty() {
        media_files::expire_files(&mut *state.pool.acquire().await?, &segment_file_names).await?;
    }
    if let Some(end) =
        finished_reply.and_then(|reply| build_end_event(initial_row, &outcome, reply))
    {
        publisher.end_event.get_or_init(|| end);
    }
    // Lets the subscribers send `end` without waiting for the title.
    drop(publisher);

    if is_readable && job.is_title_pending {
        let source = TitleSource {
            prompt_text: &job.prompt.text,
            reply_text: &outcome.content.text,
            language: job.language,
        };
        generate_title(state, job.key.user_id, job.key.conversation_id, source).await?;
    }
    Ok(())
}

/// Returns `None` when the final write has not read the current balance: a refund followed it, or
/// the period has ended.
fn build_end_event(
    initial_row: MessageRow,
    outcome: &ReplyOutcome,
    reply: FinishedReply,
) -> Option<EndEvent> {
    if !outcome.has_text() {
        return None;
    }
    let credit_balance = reply.credit_balance?;
    let row = MessageRow {
        status: outcome.status,
        error_code: outcome.error_code,
        text: outcome.content.text.clone(),
        citations: reply.citations,
        audio_file_name: outcome.audio_file_name.clone(),
        ..initial_row
    };
    Some(EndEvent {
        message: row.into(),
        credit_balance,
    })
}

/// Returns `None`, and changes nothing, when the reply is no longer `streaming`.
async fn store_outcome(
    pool: &PgPool,
    job: &ReplyJob,
    outcome: &ReplyOutcome,
) -> sqlx::Result<Option<FinishedReply>> {
    if !outcome.has_text() {
        return store_and_refund(pool, job.key, outcome).await;
    }
    if matches!(job.target, TurnTarget::NewTurn) {
        return queries::finish_reply(&mut *pool.acquire().await?, job.key, outcome).await;
    }
    let mut transaction = pool.begin().await?;
    let Some(reply) = queries::finish_reply(&mut transaction, job.key, outcome).await? else {
        return Ok(None);
    };
    queries::supersede_earlier_messages(&mut transaction, job.key.id).await?;
    transaction.commit().await?;
    Ok(Some(reply))
}

async fn store_and_refund(
    pool: &PgPool,
    key: ReplyKey,
    outcome: &ReplyOutcome,
) -> sqlx::Result<Option<FinishedReply>> {
    let mut transaction = pool.begin().await?;
    let Some(reply) = queries::finish_reply(&mut transaction, key, outcome).await? else {
        return Ok(None);
    };
    credits::refund_charge(&mut transaction, key.id).await?;
    if outcome.status == MessageStatus::Blocked {
        rate_limits::record_blocked_request(&mut transaction, key.user_id).await?;
    }
    transaction.commit().await?;
    Ok(Some(reply))
}
