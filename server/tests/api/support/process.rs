//! The `khayal-server` binary as a child process, for tests of startup, logs and signals.

use reqwest::Method;
use tempfile::NamedTempFile;
use tokio::process::{Child, Command};

use super::{TestServer, wait_until};

pub struct ServerProcess {
    child: Child,
    log_file: NamedTempFile,
}

impl TestServer {
    /// Returns `khayal-server serve` with this server's settings as its environment.
    pub fn build_serve_command(&self, overrides: &[(&str, Option<&str>)]) -> Command {
        let mut settings = self.settings.clone();
        settings.apply_overrides(overrides);
        let mut command = Command::new(env!("CARGO_BIN_EXE_khayal-server"));
        command
            .arg("serve")
            .env_clear()
            .env("PATH", std::env::var_os("PATH").unwrap_or_default())
            .envs(settings.get_variables())
            .kill_on_drop(true);
        command
    }

    /// Stops the in-process server and starts the binary on its port.
    pub async fn replace_with_process(&mut self) -> ServerProcess {
        self.stop().await;
        let log_file = NamedTempFile::new().unwrap();
        let child = self
            .build_serve_command(&[("LISTEN_ADDRESS", Some(&self.address.to_string()))])
            .stdout(log_file.reopen().unwrap())
            .spawn()
            .unwrap();
        let client = self.create_anonymous_client();
        let get_health = async || {
            client
                .build_request(Method::GET, "/health")
                .send()
                .await
                .ok()
        };
        wait_until("the server process listens", get_health).await;
        ServerProcess { child, log_file }
    }
}

impl ServerProcess {
    pub fn read_log(&self) -> String {
        std::fs::read_to_string(self.log_file.path()).unwrap()
    }

    pub async fn send_sigkill(mut self) {
        self.child.kill().await.unwrap();
    }

    /// Asserts a clean exit, and returns the log.
    pub async fn send_sigterm(mut self) -> String {
        let kill_command = format!("kill -TERM {}", self.child.id().unwrap());
        Command::new("sh")
            .args(["-c", &kill_command])
            .status()
            .await
            .unwrap();
        let status = self.child.wait().await.unwrap();
        assert!(status.success(), "{status}");
        self.read_log()
    }
}
