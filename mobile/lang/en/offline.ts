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
  sentToast: '“%{title}” was sent.',
  notQueued:
    'Lintel cannot reach the server, and this change cannot be queued. Try again when you are connected.',
  signOutWarning: {
    one: '%{count} change has not been sent. It stays on this phone, and is sent only after you sign in here again.',
    other:
      '%{count} changes have not been sent. They stay on this phone, and are sent only after you sign in here again.',
  },
  banner: {
    offline: 'You are offline.',
    unreachable: 'The server is not answering.',
    updatedToday: 'Last updated at %{time}.',
    updatedEarlier: 'Last updated on %{date} at %{time}.',
    queuedCount: { one: '%{count} queued', other: '%{count} queued' },
    rejectedCount: { one: '%{count} not sent', other: '%{count} not sent' },
  },
  rejectedToast: '“%{title}” was not accepted.',
  storageErrors: {
    read: 'Lintel could not read what it saved on this phone.',
    unreadableWrites: 'Some unsent changes on this phone cannot be read. Check your latest entries.',
    write: 'Lintel could not save on this phone. Free up some space and try again.',
  },
}
