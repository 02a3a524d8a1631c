import { CopyButton } from './CopyButton';
import { useStandInResource } from './useStandInResource';

const MAX_MESSAGE_COUNT = 3;

export const MailboxSection = () => {
  const [mailbox] = useStandInResource('/mailbox');
  const messages = mailbox?.items.slice(0, MAX_MESSAGE_COUNT) ?? [];

  return (
    <section>
      <h2>Mailbox</h2>
      {messages.length === 0 && (
        <p>Sign in with any address, and its code appears here.</p>
      )}
      {messages.map(({ id, to, subject, code }) => (
        <article key={id}>
          <div>
            <h3 className={code ? 'code' : undefined}>{code ?? subject}</h3>
            <p>{to}</p>
          </div>
          {code && <CopyButton text={code} />}
        </article>
      ))}
    </section>
  );
};
