//! Runs the parsers of untrusted files as child processes with resource limits.

use std::{
    io,
    process::{ExitStatus, Stdio},
    time::Duration,
};

use bytes::Bytes;
use tokio::{
    io::{AsyncReadExt, AsyncWriteExt},
    process::{Child, ChildStderr, ChildStdin, ChildStdout, Command},
};

const MAX_STDERR_BYTES: u64 = 2048;

#[derive(Clone, Copy)]
pub struct ProcessLimits {
    pub timeout: Duration,
    /// Limits the heap and other private writable mappings. Enforced on Linux only.
    pub max_memory_bytes: u64,
    pub max_output_bytes: u64,
}

#[derive(Debug, thiserror::Error)]
pub enum ProcessError {
    #[error("child process timed out")]
    TimedOut,
    #[error("child process output exceeds max_output_bytes")]
    OutputTooLarge,
    /// `stderr` is left out of the message, because it can quote the input.
    #[error("child process failed with {status}")]
    Failed { status: ExitStatus, stderr: String },
    #[error("failed to run child process")]
    Io(#[from] io::Error),
}

/// Starts `command`, writes `input` to its stdin once that is ready, and returns its stdout.
///
/// The child inherits only `PATH`, because the environment holds secrets. It is killed when it
/// exceeds `limits` or when the future is dropped.
pub async fn run_process(
    mut command: Command,
    input: impl Future<Output = Bytes>,
    limits: ProcessLimits,
) -> Result<Vec<u8>, ProcessError> {
    command
        .env_clear()
        .envs(std::env::var_os("PATH").map(|path| ("PATH", path)))
        .stdin(Stdio::piped())
        .stdout(Stdio::piped())
        .stderr(Stdio::piped())
        .kill_on_drop(true);
    // SAFETY: between fork and exec the closure only calls setrlimit, a system call that neither
    // allocates nor takes a lock.
    unsafe {
        command.pre_exec(move || apply_resource_limits(limits));
    }
    let output = collect_output(command.spawn()?, input, limits.max_output_bytes);
    tokio::time::timeout(limits.timeout, output)
        .await
        .map_err(|_| ProcessError::TimedOut)?
}

fn apply_resource_limits(limits: ProcessLimits) -> io::Result<()> {
    if cfg!(target_os = "linux") {
        rlimit::Resource::DATA.set(limits.max_memory_bytes, limits.max_memory_bytes)?;
    }
    // A core dump would contain the user's file.
    rlimit::Resource::CORE.set(0, 0)
}

async fn collect_output(
    mut child: Child,
    input: impl Future<Output = Bytes>,
    max_output_bytes: u64,
) -> Result<Vec<u8>, ProcessError> {
    let ((), stdout, stderr) = tokio::try_join!(
        write_stdin(child.stdin.take().expect("stdin is piped"), input),
        read_stdout(
            child.stdout.take().expect("stdout is piped"),
            max_output_bytes
        ),
        read_stderr(child.stderr.take().expect("stderr is piped")),
    )?;
    let status = child.wait().await?;
    if !status.success() {
        return Err(ProcessError::Failed { status, stderr });
    }
    Ok(stdout)
}

async fn write_stdin(
    mut stdin: ChildStdin,
    input: impl Future<Output = Bytes>,
) -> Result<(), ProcessError> {
    match stdin.write_all(&input.await).await {
        // The exit status tells why the child stopped reading.
        Err(error) if error.kind() == io::ErrorKind::BrokenPipe => Ok(()),
        result => Ok(result?),
    }
}

async fn read_stdout(stdout: ChildStdout, max_bytes: u64) -> Result<Vec<u8>, ProcessError> {
    let mut output = Vec::new();
    stdout.take(max_bytes + 1).read_to_end(&mut output).await?;
    if output.len() as u64 > max_bytes {
        return Err(ProcessError::OutputTooLarge);
    }
    Ok(output)
}

/// Returns the start of `stderr` and drains the rest, so that the child never blocks on it.
async fn read_stderr(stderr: ChildStderr) -> Result<String, ProcessError> {
    let mut output = Vec::new();
    let mut limited_stderr = stderr.take(MAX_STDERR_BYTES);
    limited_stderr.read_to_end(&mut output).await?;
    tokio::io::copy(limited_stderr.get_mut(), &mut tokio::io::sink()).await?;
    Ok(String::from_utf8_lossy(&output).into_owned())
}

#[cfg(test)]
mod tests {
    use super::*;

    const LIMITS: ProcessLimits = ProcessLimits {
        timeout: Duration::from_secs(60),
        max_memory_bytes: 32 << 20,
        max_output_bytes: 1 << 20,
    };

    async fn run_script(script: &str, limits: ProcessLimits) -> Result<Vec<u8>, ProcessError> {
        let mut command = Command::new("sh");
        command.args(["-c", script]);
        run_process(command, async { Bytes::new() }, limits).await
    }

    #[tokio::test]
    async fn pipes_input_larger_than_pipe_buffer() {
        let input = Bytes::from(vec![7; 1 << 20]);

        let output = run_process(Command::new("cat"), async { input.clone() }, LIMITS).await;

        assert!(output.unwrap() == input);
    }

    #[tokio::test]
    async fn reports_exit_status_and_stderr() {
        let result = run_script("printf invalid >&2; exit 3", LIMITS).await;

        let Err(ProcessError::Failed { status, stderr }) = result else {
            panic!("unexpected result {result:?}");
        };
        assert_eq!((status.code(), stderr.as_str()), (Some(3), "invalid"));
    }

    #[tokio::test]
    async fn stops_process_at_timeout() {
        let limits = ProcessLimits {
            timeout: Duration::ZERO,
            ..LIMITS
        };

        let result = run_script("exec tail -f /dev/null", limits).await;

        assert!(matches!(result, Err(ProcessError::TimedOut)));
    }

    #[tokio::test]
    async fn stops_process_with_endless_output() {
        let result = run_script("exec yes", LIMITS).await;

        assert!(matches!(result, Err(ProcessError::OutputTooLarge)));
    }

    #[cfg(target_os = "linux")]
    #[tokio::test]
    async fn fails_only_allocation_above_memory_limit() {
        let script = "dd if=/dev/zero of=/dev/null count=1";

        let small_result = run_script(&format!("{script} bs=8M"), LIMITS).await;
        let large_result = run_script(&format!("{script} bs=64M"), LIMITS).await;

        assert!(small_result.is_ok());
        assert!(matches!(large_result, Err(ProcessError::Failed { .. })));
    }

    #[tokio::test]
    async fn hides_server_environment_from_process() {
        assert!(std::env::var_os("CARGO_PKG_NAME").is_some());

        let output = run_script("printf %s \"${CARGO_PKG_NAME-unset}\"", LIMITS).await;

        assert_eq!(output.unwrap(), b"unset");
    }
}
