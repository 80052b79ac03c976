export const offline = {
  title: 'Waiting to send',
  changeCount: { one: '%{count} change', other: '%{count} changes' },
  emptyTitle: 'Everything is sent',
  empty: 'Payments and requests that you enter without a connection wait here until it is back.',
  waitingSection: 'Sends when you reconnect',
  rejectedSection: 'Needs your attention',
  statuses: { queued: 'Queued', sending: 'Sending', rejected: 'Not sent' },
  sendNow: 'Send now',
  editAndRetry: 'Edit and retry',
  switchToEdit: 'To edit this, switch to its portfolio.',
  discard: 'Discard',
  discardTitle: 'Discard this change?',
  discardRejected: '“%{title}” will be deleted from this phone.',
  discardWaiting:
    '“%{title}” will be deleted from this phone. If it has already reached the server, it stays there.',
  queuedToast: 'Saved on this phone. It will be sent when you reconnect.',
  rejectedToast: '“%{title}” was not accepted.',
  storageErrors: {
    read: 'Lintel could not read what it saved on this phone.',
    write: 'Lintel could not save on this phone. Free up some space and try again.',
  },
}
