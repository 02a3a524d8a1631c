import { CopyButton } from './CopyButton';
import { useStandInResource } from './useStandInResource';

export const TestAccountSection = () => {
  const [accounts] = useStandInResource('/test-accounts');

  return (
    <section>
      <h2>Test accounts</h2>
      {accounts?.items.map(({ email, description }) => (
        <article key={email}>
          <div>
            <h3>{email}</h3>
            <p>{description}</p>
          </div>
          <CopyButton text={email} />
        </article>
      ))}
    </section>
  );
};
