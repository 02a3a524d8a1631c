//! The services that handlers and workers share.

use std::{ops::Deref, sync::Arc};

use axum::extract::FromRef;
use sqlx::PgPool;
use tokio_util::{sync::CancellationToken, task::TaskTracker};

use crate::{
    accounts::ReceiptVerifier, auth::Authenticator, chat::ActiveReplies,
    documents::DocumentRuntime, jobs::JobQueue, mail::Mailer, media::MediaStore,
    providers::Providers, request_queue::RequestQueue, settings::Settings, voices::StockVoices,
};

#[derive(Clone)]
pub struct AppState(Arc<Services>);

pub struct Services {
    pub settings: Settings,
    pub pool: PgPool,
    pub request_queue: RequestQueue,
    pub providers: Providers,
    pub media: MediaStore,
    pub jobs: JobQueue,
    pub mailer: Mailer,
    pub receipt_verifier: ReceiptVerifier,
    pub authenticator: Authenticator,
    pub active_replies: ActiveReplies,
    pub documents: DocumentRuntime,
    pub stock_voices: StockVoices,
    /// Tasks that shutdown waits for.
    pub tasks: TaskTracker,
    /// Cancelled when shutdown begins.
    pub shutdown: CancellationToken,
}

impl AppState {
    /// Builds every service. Fails with the name of the first invalid setting.
    pub fn new(settings: Settings, pool: PgPool) -> anyhow::Result<Self> {
        let providers = Providers::new(&settings.providers, &settings.transport_policy)?;
        Ok(Self(Arc::new(Services {
            request_queue: RequestQueue::new(pool.clone()),
            media: MediaStore::new(&settings.media, &settings.transport_policy)?,
            jobs: JobQueue::default(),
            mailer: Mailer::new(&settings.mail, &settings.transport_policy)?,
            receipt_verifier: ReceiptVerifier::new(&settings.billing)?,
            authenticator: Authenticator::new(&settings.auth)?,
            active_replies: ActiveReplies::new(providers.chat.max_concurrency()),
            documents: DocumentRuntime::new(&settings.documents)?,
            stock_voices: StockVoices::new(&settings.voices)?,
            tasks: TaskTracker::new(),
            shutdown: CancellationToken::new(),
            providers,
            pool,
            settings,
        })))
    }
}

impl Deref for AppState {
    type Target = Services;

    fn deref(&self) -> &Services {
        &self.0
    }
}

impl FromRef<AppState> for PgPool {
    fn from_ref(state: &AppState) -> Self {
        state.pool.clone()
    }
}
