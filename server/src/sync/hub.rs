//! Tells an account's open sockets that the account has changed.

use std::collections::HashMap;
use std::sync::{Arc, Mutex, MutexGuard, PoisonError};

use tokio::sync::watch;

use crate::accounts::AccountId;

pub const MAX_SOCKETS_PER_ACCOUNT: usize = 20;

#[derive(Default)]
pub struct ChangeHub {
    senders: Mutex<HashMap<AccountId, watch::Sender<()>>>,
}

impl ChangeHub {
    /// Returns `None` if the account already has `MAX_SOCKETS_PER_ACCOUNT` listeners.
    pub fn add_listener(self: &Arc<Self>, account_id: AccountId) -> Option<ChangeListener> {
        let mut senders = self.lock_senders();
        let sender = senders.entry(account_id).or_default();
        (sender.receiver_count() < MAX_SOCKETS_PER_ACCOUNT).then(|| ChangeListener {
            hub: Arc::clone(self),
            account_id,
            receiver: sender.subscribe(),
        })
    }

    pub fn announce_change(&self, account_id: AccountId) {
        if let Some(sender) = self.lock_senders().get(&account_id) {
            sender.send_replace(());
        }
    }

    fn lock_senders(&self) -> MutexGuard<'_, HashMap<AccountId, watch::Sender<()>>> {
        self.senders.lock().unwrap_or_else(PoisonError::into_inner)
    }
}

pub struct ChangeListener {
    hub: Arc<ChangeHub>,
    pub account_id: AccountId,
    receiver: watch::Receiver<()>,
}

impl ChangeListener {
    /// Completes once for any number of changes since the previous call.
    pub async fn wait_for_change(&mut self) {
        self.receiver
            .changed()
            .await
            .expect("the hub keeps a sender while it has a receiver");
    }
}

impl Drop for ChangeListener {
    fn drop(&mut self) {
        let mut senders = self.hub.lock_senders();
        // Release the receiver under the lock, so that concurrent drops see an exact count.
        self.receiver = watch::channel(()).1;
        if senders
            .get(&self.account_id)
            .is_some_and(watch::Sender::is_closed)
        {
            senders.remove(&self.account_id);
        }
    }
}
