//! A TCP socket whose reads can be limited to one per tick.
//!
//! A provider sends each token in a packet of its own, and waking for each packet is the largest
//! cost of a reply. A throttled socket is deregistered from the runtime, so its packets accumulate
//! in the kernel and wake no thread.

use std::io::{self, ErrorKind, Read};
use std::pin::Pin;
use std::sync::Arc;
use std::sync::atomic::{AtomicBool, Ordering};
use std::task::{Context, Poll, ready};
use std::time::Duration;

use futures::task::AtomicWaker;
use hyper_util::client::legacy::connect::{Connected, Connection};
use tokio::io::{AsyncRead, AsyncWrite, ReadBuf};
use tokio::net::TcpStream;
use tokio::time::{Sleep, sleep};

use crate::tick::get_next_tick;

/// Bounds the part of a buffer that a throttled read has to initialize.
const MAX_READ_BYTES: usize = 2048;

/// Holds exactly one of its two sockets, unless a conversion between them has failed.
pub struct ThrottledSocket {
    registered_socket: Option<TcpStream>,
    deregistered_socket: Option<std::net::TcpStream>,
    throttle: Arc<ReadThrottle>,
    read_timer: Pin<Box<Sleep>>,
}

/// Controls a [`ThrottledSocket`]. Every response from the socket has it as an extension.
#[derive(Default)]
pub struct ReadThrottle {
    is_enabled: AtomicBool,
    reader_waker: AtomicWaker,
}

/// Disables the throttle when dropped, so that a pooled connection reads without delay.
pub struct ThrottleGuard(Arc<ReadThrottle>);

impl ReadThrottle {
    pub fn enable(self: Arc<Self>) -> ThrottleGuard {
        self.is_enabled.store(true, Ordering::Release);
        ThrottleGuard(self)
    }
}

impl Drop for ThrottleGuard {
    fn drop(&mut self) {
        self.0.is_enabled.store(false, Ordering::Release);
        self.0.reader_waker.wake();
    }
}

impl ThrottledSocket {
    pub fn new(socket: TcpStream) -> Self {
        Self {
            registered_socket: Some(socket),
            deregistered_socket: None,
            throttle: Arc::default(),
            read_timer: Box::pin(sleep(Duration::ZERO)),
        }
    }

    fn register_socket(&mut self) -> io::Result<Pin<&mut TcpStream>> {
        if let Some(socket) = self.deregistered_socket.take() {
            self.registered_socket = Some(TcpStream::from_std(socket)?);
        }
        let socket = self.registered_socket.as_mut().map(Pin::new);
        socket.ok_or(ErrorKind::NotConnected.into())
    }

    fn deregister_socket(&mut self) -> io::Result<&std::net::TcpStream> {
        if let Some(socket) = self.registered_socket.take() {
            self.deregistered_socket = Some(socket.into_std()?);
        }
        let socket = self.deregistered_socket.as_ref();
        socket.ok_or(ErrorKind::NotConnected.into())
    }

    /// Reads without blocking, and defers the next read to the next tick once no bytes remain.
    fn read_available_bytes(&mut self, buffer: &mut ReadBuf<'_>) -> io::Result<()> {
        let target = buffer.initialize_unfilled_to(buffer.remaining().min(MAX_READ_BYTES));
        let result = self.deregister_socket()?.read(target);
        let is_target_full = matches!(result, Ok(byte_count) if byte_count == target.len());
        if !is_target_full {
            self.read_timer.as_mut().reset(get_next_tick());
        }
        result.map(|byte_count| buffer.advance(byte_count))
    }
}

impl Connection for ThrottledSocket {
    fn connected(&self) -> Connected {
        Connected::new().extra(Arc::clone(&self.throttle))
    }
}

impl AsyncRead for ThrottledSocket {
    fn poll_read(
        mut self: Pin<&mut Self>,
        context: &mut Context<'_>,
        buffer: &mut ReadBuf<'_>,
    ) -> Poll<io::Result<()>> {
        self.throttle.reader_waker.register(context.waker());
        while self.throttle.is_enabled.load(Ordering::Acquire) {
            ready!(self.read_timer.as_mut().poll(context));
            match self.read_available_bytes(buffer) {
                Err(error) if error.kind() == ErrorKind::WouldBlock => {}
                result => return Poll::Ready(result),
            }
        }
        self.register_socket()?.poll_read(context, buffer)
    }
}

impl AsyncWrite for ThrottledSocket {
    fn poll_write(
        mut self: Pin<&mut Self>,
        context: &mut Context<'_>,
        buffer: &[u8],
    ) -> Poll<io::Result<usize>> {
        self.register_socket()?.poll_write(context, buffer)
    }

    /// A TCP socket has no buffer to flush.
    fn poll_flush(self: Pin<&mut Self>, _context: &mut Context<'_>) -> Poll<io::Result<()>> {
        Poll::Ready(Ok(()))
    }

    fn poll_shutdown(mut self: Pin<&mut Self>, context: &mut Context<'_>) -> Poll<io::Result<()>> {
        self.register_socket()?.poll_shutdown(context)
    }
}

#[cfg(test)]
mod tests {
    use futures::FutureExt;
    use tokio::io::{AsyncReadExt, AsyncWriteExt};
    use tokio::net::TcpListener;
    use tokio::task::yield_now;
    use tokio::time::{Instant, timeout};

    use super::*;
    use crate::tick::TICK_INTERVAL;

    const READ_TIMEOUT: Duration = Duration::from_secs(30);

    /// Returns a throttled socket, its guard and its peer.
    async fn connect_sockets() -> (ThrottledSocket, ThrottleGuard, TcpStream) {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let socket = TcpStream::connect(listener.local_addr().unwrap()).await;
        let (peer, _) = listener.accept().await.unwrap();
        let socket = ThrottledSocket::new(socket.unwrap());
        let guard = Arc::clone(&socket.throttle).enable();
        (socket, guard, peer)
    }

    fn postpone_tick(socket: &mut ThrottledSocket) {
        let distant_tick = Instant::now() + 2 * READ_TIMEOUT;
        socket.read_timer.as_mut().reset(distant_tick);
    }

    #[tokio::test]
    async fn reads_every_byte_across_ticks_until_peer_closes() {
        let (mut socket, _guard, mut peer) = connect_sockets().await;
        let packets = [1, MAX_READ_BYTES, 3 * MAX_READ_BYTES + 1]
            .map(|size| Vec::from_iter((0..=250).cycle().take(size)));
        let expected_bytes = packets.concat();
        tokio::spawn(async move {
            for packet in packets {
                peer.write_all(&packet).await.unwrap();
                sleep(2 * TICK_INTERVAL).await;
            }
        });

        let mut bytes = Vec::new();
        socket.read_to_end(&mut bytes).await.unwrap();

        assert_eq!(bytes, expected_bytes);
    }

    #[tokio::test]
    async fn does_not_read_before_tick() {
        let (mut socket, _guard, mut peer) = connect_sockets().await;
        postpone_tick(&mut socket);

        peer.write_u8(7).await.unwrap();

        assert!(socket.read_u8().now_or_never().is_none());
    }

    #[tokio::test]
    async fn resumes_waiting_read_when_guard_is_dropped() {
        let (mut socket, guard, mut peer) = connect_sockets().await;
        postpone_tick(&mut socket);
        peer.write_u8(7).await.unwrap();
        let read = tokio::spawn(async move { socket.read_u8().await.unwrap() });
        yield_now().await;

        drop(guard);

        assert_eq!(timeout(READ_TIMEOUT, read).await.unwrap().unwrap(), 7);
    }

    #[tokio::test]
    async fn exchanges_bytes_after_throttled_response() {
        let (mut socket, guard, mut peer) = connect_sockets().await;
        peer.write_u8(1).await.unwrap();
        socket.read_u8().await.unwrap();
        drop(guard);

        socket.write_u8(2).await.unwrap();
        peer.write_u8(3).await.unwrap();

        assert_eq!(peer.read_u8().await.unwrap(), 2);
        assert_eq!(socket.read_u8().await.unwrap(), 3);
    }
}
