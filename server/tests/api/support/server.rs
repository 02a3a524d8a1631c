use std::{
    iter,
    net::SocketAddr,
    path::{Path, PathBuf},
    sync::Arc,
};

use clap::{CommandFactory, FromArgMatches};
use khayal_server::{app, http::TlsListener, settings::Settings, state::AppState};
use serde_json::json;
use sqlx::{ConnectOptions, PgPool, PgTransaction};
use tempfile::TempDir;
use tokio::task::JoinHandle;
use uuid::Uuid;

use super::{Plan, TestClient, mailbox::Mailbox, settings::TestSettings, wait_until};
use crate::provider_mock::ProviderMock;

const CAPABILITIES: [&str; 8] = [
    "chat",
    "moderation",
    "vision",
    "image",
    "video",
    "speech",
    "transcription",
    "cloning",
];

/// The real server on a free loopback port. Dropping it shuts it down.
pub struct TestServer {
    pub pool: PgPool,
    pub state: AppState,
    pub address: SocketAddr,
    pub mailbox: Arc<Mailbox>,
    pub providers: Arc<ProviderMock>,
    pub settings: TestSettings,
    directory: Arc<TempDir>,
    task: Option<JoinHandle<anyhow::Result<()>>>,
}

pub async fn start_test_server(pool: PgPool) -> TestServer {
    start_test_server_with(pool, &[]).await
}

/// `overrides` are settings by environment variable name; `None` unsets one.
pub async fn start_test_server_with(
    pool: PgPool,
    overrides: &[(&str, Option<&str>)],
) -> TestServer {
    let directory = Arc::new(TempDir::new().unwrap());
    let mailbox = Arc::new(Mailbox::start().await);
    let providers = Arc::new(ProviderMock::start().await);

    let mut settings = TestSettings::new(directory.path());
    settings.set_value("DATABASE_URL", pool.connect_options().to_url_lossy());
    settings.set_value("SMTP_URL", format!("smtp://{}", mailbox.address));
    for capability in CAPABILITIES {
        let prefix = capability.to_uppercase();
        settings.set_value(
            &format!("{prefix}_BASE_URL"),
            providers.get_base_url(capability),
        );
        settings.set_value(&format!("{prefix}_MODEL"), format!("{capability}-model"));
    }
    settings.apply_overrides(overrides);

    let (state, address, task) = spawn_server(&settings, &pool).await;
    TestServer {
        pool,
        state,
        address,
        mailbox,
        providers,
        settings,
        directory,
        task: Some(task),
    }
}

impl TestServer {
    /// Shuts down gracefully, and waits for requests and tracked tasks.
    pub async fn stop(&mut self) {
        self.state.shutdown.cancel();
        if let Some(task) = self.task.take() {
            task.await.unwrap().unwrap();
        }
    }

    /// Starts again on the same port, database and storage, so existing clients stay valid.
    pub async fn restart(&mut self) {
        self.stop().await;
        let mut settings = self.settings.clone();
        settings.set_value("LISTEN_ADDRESS", self.address);
        let (state, _, task) = spawn_server(&settings, &self.pool).await;
        self.state = state;
        self.task = Some(task);
    }

    /// Starts a second server that shares the database, storage, mailbox and providers.
    pub async fn start_replica(&self) -> Self {
        let (state, address, task) = spawn_server(&self.settings, &self.pool).await;
        Self {
            pool: self.pool.clone(),
            state,
            address,
            mailbox: self.mailbox.clone(),
            providers: self.providers.clone(),
            settings: self.settings.clone(),
            directory: self.directory.clone(),
            task: Some(task),
        }
    }

    pub fn create_anonymous_client(&self) -> TestClient {
        TestClient::new(self.address)
    }

    /// Creates an English account with a unique address, and buys `plan` for it.
    pub async fn sign_in_user(&self, plan: Plan) -> TestClient {
        let client = self
            .sign_in_as(&format!("user-{}@example.com", Uuid::new_v4().simple()))
            .await;
        if plan != Plan::Free {
            client.purchase_plan(plan).await;
        }
        client
    }

    pub async fn sign_in_as(&self, email: &str) -> TestClient {
        let client = self.create_anonymous_client();
        client
            .post("/auth/code", json!({ "email": email, "language": "en" }))
            .await
            .assert_success();
        let code = self.mailbox.get_latest_code(email);
        let response = client
            .post("/auth/verify", json!({ "email": email, "code": code }))
            .await;
        client.with_session(&response.assert_success().parse_json())
    }

    /// Runs `statement`, typically to move a deadline into the past.
    pub async fn execute_sql(&self, statement: &'static str) {
        sqlx::query(statement).execute(&self.pool).await.unwrap();
    }

    /// Runs `statement`, and returns the transaction that holds its locks.
    pub async fn lock_rows(&self, statement: &'static str) -> PgTransaction<'static> {
        let mut transaction = self.pool.begin().await.unwrap();
        sqlx::query(statement)
            .execute(&mut *transaction)
            .await
            .unwrap();
        transaction
    }

    pub async fn wait_for_blocked_statements(&self, statement_count: usize) {
        let statement = "SELECT FROM pg_stat_activity
            WHERE datname = current_database() AND wait_event_type = 'Lock'";
        wait_until("the statements wait for a lock", async || {
            let rows = sqlx::query(statement).fetch_all(&self.pool).await.unwrap();
            (rows.len() >= statement_count).then_some(())
        })
        .await;
    }

    pub fn get_media_directory(&self) -> PathBuf {
        self.directory.path().join("media")
    }

    pub fn list_media_files(&self) -> Vec<PathBuf> {
        list_files(&self.get_media_directory())
    }
}

impl Drop for TestServer {
    fn drop(&mut self) {
        self.state.shutdown.cancel();
    }
}

async fn spawn_server(
    settings: &TestSettings,
    pool: &PgPool,
) -> (AppState, SocketAddr, JoinHandle<anyhow::Result<()>>) {
    let settings = parse_settings(settings);
    let listener = TlsListener::bind(&settings.listener).await.unwrap();
    let address = listener.local_address().unwrap();
    let state = AppState::new(settings, pool.clone()).unwrap();
    let task = tokio::spawn(app::serve_api(state.clone(), listener));
    (state, address, task)
}

/// Ignores the environment, into which `#[sqlx::test]` loads the developer's `.env`.
fn parse_settings(settings: &TestSettings) -> Settings {
    let arguments = iter::once("serve".to_owned()).chain(settings.build_arguments());
    let command = Settings::command().mut_args(|argument| argument.env(None));
    Settings::from_arg_matches(&command.try_get_matches_from(arguments).unwrap()).unwrap()
}

fn list_files(directory: &Path) -> Vec<PathBuf> {
    std::fs::read_dir(directory)
        .unwrap()
        .map(|entry| entry.unwrap().path())
        .flat_map(|path| {
            if path.is_dir() {
                list_files(&path)
            } else {
                vec![path]
            }
        })
        .collect()
}
