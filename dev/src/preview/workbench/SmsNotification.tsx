import { useState } from 'react';
import { devEndpoints } from '../../api/endpoints';
import { useDevQuery } from '../panel/queries';

/** Shows each new SMS over the phone, for a window in which the drawer hides the outbox. */
export function SmsNotification() {
  const messages = useDevQuery(devEndpoints.listSms).data?.items;
  return messages && <LatestNewMessage messages={messages} />;
}

function LatestNewMessage({ messages }: { messages: { to: string; text: string }[] }) {
  const [initialCount] = useState(messages.length);
  const message = messages.slice(initialCount).at(-1);
  if (!message) return null;

  // A new key restarts the animation that hides the notification.
  return (
    <div key={messages.length} role="status" aria-label="New SMS" className="sms-notification">
      <strong>SMS to {message.to}</strong>
      {message.text}
    </div>
  );
}
