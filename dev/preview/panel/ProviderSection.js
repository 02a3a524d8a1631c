import { useStandInResource } from './useStandInResource';

const BEHAVIOR_LABELS = {
  normal: 'Works',
  slow: 'Is slow',
  paused: 'Is paused',
  failed: 'Fails',
  blocked: 'Blocks',
};

export const ProviderSection = () => {
  const [switches, updateSwitches] = useStandInResource('/switches');

  return (
    <section>
      <h2>AI providers</h2>
      {switches === null && <p>Waiting for the stand-in server.</p>}
      {Object.entries(switches ?? {}).map(([capability, behavior]) => (
        <label key={capability}>
          <span>{capability}</span>
          <select
            value={behavior}
            onChange={({ target }) =>
              updateSwitches({ capability, behavior: target.value })
            }
          >
            {Object.entries(BEHAVIOR_LABELS).map(([value, label]) => (
              <option key={value} value={value}>
                {label}
              </option>
            ))}
          </select>
        </label>
      ))}
    </section>
  );
};
