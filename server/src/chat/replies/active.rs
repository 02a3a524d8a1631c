//! The replies that this process is generating.

use std::{
    collections::HashMap,
    sync::{Arc, Mutex, MutexGuard, OnceLock, PoisonError},
};

use tokio::sync::watch;
use tokio_util::sync::CancellationToken;
use uuid::Uuid;

use super::{ReplyContent, events::EndEvent};
use crate::telemetry;

#[derive(Clone)]
pub struct ActiveReplies {
    subscriptions: Arc<Mutex<HashMap<Uuid, ReplySubscription>>>,
    capacity: usize,
}

/// Follows or ends an active reply. The channel holds the whole content instead of a queue, so a
/// stalled subscriber neither delays the reply nor accumulates events.
#[derive(Clone)]
pub(super) struct ReplySubscription {
    pub reply_id: Uuid,
    pub content: watch::Receiver<ReplyContent>,
    pub end_event: Arc<OnceLock<EndEvent>>,
    /// Cancelled after the final write.
    pub finished: CancellationToken,
    pub stop: CancellationToken,
    pub abort: CancellationToken,
    is_committed: bool,
}

/// Write access to an active reply. Dropping it releases the capacity and ends the subscriptions.
pub(super) struct ReplyPublisher {
    pub reply_id: Uuid,
    pub content: watch::Sender<ReplyContent>,
    /// Saves the subscribers a read of the row when it is set.
    pub end_event: Arc<OnceLock<EndEvent>>,
    /// Cancelled when the user stops the reply.
    pub stop: CancellationToken,
    /// Cancelled when the row is no longer `streaming`: it was deleted, or the sweep failed it.
    pub abort: CancellationToken,
    active_replies: ActiveReplies,
}

impl ActiveReplies {
    pub fn new(capacity: usize) -> Self {
        Self {
            subscriptions: Arc::default(),
            capacity,
        }
    }

    /// Registers a reply under a new id, or returns `None` at capacity.
    pub(super) fn register_reply(&self) -> Option<ReplyPublisher> {
        let mut subscriptions = self.lock_subscriptions();
        if subscriptions.len() >= self.capacity {
            return None;
        }
        let publisher = ReplyPublisher {
            reply_id: Uuid::now_v7(),
            content: watch::Sender::default(),
            end_event: Arc::default(),
            stop: CancellationToken::new(),
            abort: CancellationToken::new(),
            active_replies: self.clone(),
        };
        let subscription = ReplySubscription {
            reply_id: publisher.reply_id,
            content: publisher.content.subscribe(),
            end_event: Arc::clone(&publisher.end_event),
            finished: CancellationToken::new(),
            stop: publisher.stop.clone(),
            abort: publisher.abort.clone(),
            is_committed: false,
        };
        subscriptions.insert(publisher.reply_id, subscription);
        telemetry::record_active_replies(subscriptions.len());
        Some(publisher)
    }

    pub(super) fn find_subscription(&self, reply_id: Uuid) -> Option<ReplySubscription> {
        self.lock_subscriptions().get(&reply_id).cloned()
    }

    pub(super) fn list_committed_replies(&self) -> Vec<ReplySubscription> {
        let subscriptions = self.lock_subscriptions();
        let committed_replies = subscriptions.values().filter(|reply| reply.is_committed);
        committed_replies.cloned().collect()
    }

    /// Does nothing when the reply has finished or runs in another process.
    pub(super) fn stop_reply(&self, reply_id: Uuid) {
        if let Some(subscription) = self.find_subscription(reply_id) {
            subscription.stop.cancel();
        }
    }

    fn remove_subscription(&self, reply_id: Uuid) -> Option<ReplySubscription> {
        let mut subscriptions = self.lock_subscriptions();
        let subscription = subscriptions.remove(&reply_id);
        telemetry::record_active_replies(subscriptions.len());
        subscription
    }

    fn lock_subscriptions(&self) -> MutexGuard<'_, HashMap<Uuid, ReplySubscription>> {
        self.subscriptions
            .lock()
            .unwrap_or_else(PoisonError::into_inner)
    }
}

impl ReplyPublisher {
    /// Includes the reply in the heartbeats, which would abort it if its row were not committed.
    pub fn mark_committed(&self) {
        let mut subscriptions = self.active_replies.lock_subscriptions();
        if let Some(subscription) = subscriptions.get_mut(&self.reply_id) {
            subscription.is_committed = true;
        }
    }

    pub fn clone_content(&self) -> ReplyContent {
        self.content.borrow().clone()
    }
}

impl Drop for ReplyPublisher {
    fn drop(&mut self) {
        if let Some(subscription) = self.active_replies.remove_subscription(self.reply_id) {
            subscription.finished.cancel();
        }
    }
}
