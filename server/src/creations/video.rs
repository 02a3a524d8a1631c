//! Video generation, which resumes after a restart without a second submission.

use std::time::Duration;

use anyhow::{Context, anyhow};
use futures::future::try_join_all;

use super::{
    generation::{GenerationError, require_provider},
    model::{CreationOutput, RunningCreation, VideoParams},
    prompt::prepare_prompt,
    video_submissions,
};
use crate::{
    jobs::{Job, JobHandler},
    media::{self, MediaFormat},
    media_files::store_file,
    providers::{ProviderError, VideoJobStatus, VideoProvider},
    state::AppState,
};

const POLL_INTERVAL: Duration = Duration::from_secs(3);

pub async fn generate_video(
    state: &AppState,
    creation: &RunningCreation,
    params: &VideoParams,
) -> Result<CreationOutput, GenerationError> {
    let provider = require_provider(state.providers.video.as_ref())?;
    let job_id = match video_submissions::find_provider_job_id(&state.pool, creation.id).await? {
        Some(job_id) => job_id,
        None => submit_video(state, provider, creation, params).await?,
    };
    wait_for_completion(provider, &job_id).await?;

    let video = media::process_generated_video(&provider.download_video(&job_id).await?).await?;
    let moderation = &state.providers.moderation;
    try_join_all(
        video
            .sampled_frames
            .iter()
            .map(|frame| moderation.check_image(frame)),
    )
    .await?;
    let (file_name, poster_file_name) = tokio::try_join!(
        store_file(state, creation.user_id, MediaFormat::Mp4, video.mp4),
        store_file(state, creation.user_id, MediaFormat::Jpeg, video.poster),
    )?;
    Ok(CreationOutput {
        file_name,
        thumbnail_file_name: Some(poster_file_name),
        duration_seconds: Some(video.duration_seconds),
        waveform: None,
    })
}

/// Returns the id of the provider's new job.
async fn submit_video(
    state: &AppState,
    provider: &VideoProvider,
    creation: &RunningCreation,
    params: &VideoParams,
) -> Result<String, GenerationError> {
    let prompt = prepare_prompt(state, &creation.prompt).await?;
    if !video_submissions::insert_submission(&state.pool, creation.id).await? {
        let cause = anyhow!("an earlier submission was interrupted, or the creation has ended");
        return Err(GenerationError::generation_failed(cause));
    }
    let job_id = provider
        .submit_job(&prompt, params.aspect_ratio, params.duration_seconds)
        .await?;
    if !video_submissions::set_provider_job_id(&state.pool, creation.id, &job_id).await? {
        provider.delete_job(&job_id).await?;
        let cause = anyhow!("the creation ended during its submission");
        return Err(GenerationError::generation_failed(cause));
    }
    Ok(job_id)
}

/// Polls through provider outages. The job's deadline ends the wait.
async fn wait_for_completion(provider: &VideoProvider, job_id: &str) -> Result<(), ProviderError> {
    loop {
        match provider.get_job_status(job_id).await {
            Ok(VideoJobStatus::Completed) => return Ok(()),
            Ok(VideoJobStatus::Failed(error)) => return Err(error),
            Ok(VideoJobStatus::Pending) => {}
            Err(error) => tracing::warn!(%error, "video status request failed"),
        }
        tokio::time::sleep(POLL_INTERVAL).await;
    }
}

/// Deletes the provider's job of a creation that has ended.
pub struct VideoDeletionHandler(pub AppState);

impl JobHandler for VideoDeletionHandler {
    async fn run_job(&self, job: &Job) -> anyhow::Result<()> {
        let Self(state) = self;
        let job_id = video_submissions::find_provider_job_id(&state.pool, job.subject_id).await?;
        if let Some(job_id) = &job_id {
            let provider = state
                .providers
                .video
                .as_ref()
                .context("VIDEO_BASE_URL is not set")?;
            provider.delete_job(job_id).await?;
        }
        let mut transaction = state.pool.begin().await?;
        let latest_job_id =
            video_submissions::delete_submission(&mut transaction, job.subject_id).await?;
        anyhow::ensure!(
            latest_job_id == job_id,
            "the submission finished during its deletion"
        );
        Ok(transaction.commit().await?)
    }
}
