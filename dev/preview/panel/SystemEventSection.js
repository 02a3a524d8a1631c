import { useEffect, useState } from 'react';

const MAX_EVENT_COUNT = 3;

const EVENT_LABELS = {
  copy: 'Copied',
  notification: 'Notification',
  openManage: 'Opened the store’s subscriptions',
  openSettings: 'Opened the phone’s settings',
  save: 'Saved',
  share: 'Shared',
};

export const SystemEventSection = ({ onNotificationPress }) => {
  const [events, setEvents] = useState([]);

  useEffect(() => {
    const handleMessage = ({ origin, data }) => {
      if (origin === window.location.origin && data.systemEvent) {
        setEvents(earlierEvents =>
          [data.systemEvent, ...earlierEvents].slice(0, MAX_EVENT_COUNT),
        );
      }
    };
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, []);

  return (
    <section>
      <h2>Sent to the phone’s system</h2>
      {events.length === 0 && (
        <p>Shares, saved files and notifications appear here.</p>
      )}
      {events.map(({ type, id, title, name, text, uri }, index) => (
        <article key={index}>
          <div>
            <h3>{EVENT_LABELS[type]}</h3>
            <p>{title ?? name ?? text}</p>
          </div>
          {type === 'notification' && (
            <button onClick={() => onNotificationPress(id)}>Open</button>
          )}
          {uri && (
            <a href={uri} download={name}>
              Download
            </a>
          )}
        </article>
      ))}
    </section>
  );
};
