import type { ReactNode } from 'react';
import { formatLocalTime } from '../../test/builders';
import type { FakeAlertScheduler } from '../../test/fakes/FakeAlertScheduler';
import { usePolling } from './usePolling';

export function NotificationLists({
  scheduler,
}: {
  scheduler: FakeAlertScheduler;
}): ReactNode {
  usePolling();
  const { pendingNotifications, deliveredNotifications } = scheduler;
  return (
    <>
      <fieldset>
        <legend>Pending notifications ({pendingNotifications.length})</legend>
        <ul aria-label="Pending notifications">
          {pendingNotifications.map(({ id, fireAt, kind, title }) => (
            <li key={id}>
              <b>{formatLocalTime(fireAt)}</b> ({kind}) {title}
            </li>
          ))}
        </ul>
      </fieldset>
      <fieldset>
        <legend>
          Delivered notifications ({deliveredNotifications.length})
        </legend>
        <ul aria-label="Delivered notifications">
          {deliveredNotifications.toReversed().map((notification, index) => (
            <li key={index}>
              <b>{notification.title}</b>
              <div>{notification.body}</div>
              <button
                onClick={() => void scheduler.pressNotification(notification)}
              >
                Tap
              </button>{' '}
              <button
                onClick={() => void scheduler.pressMovedAction(notification)}
              >
                Moved action
              </button>
            </li>
          ))}
        </ul>
      </fieldset>
    </>
  );
}
