import { waitUntil } from '../support/waitUntil';
import { ProviderSimulator } from './ProviderSimulator';

test('applies a behavior to the given number of requests', async () => {
  const providers = new ProviderSimulator();
  providers.setBehavior('image', 'failed', { count: 1 });

  const outcomes = await Promise.all([
    providers.runRequest('image'),
    providers.runRequest('image'),
  ]);

  expect(outcomes).toEqual(['failed', 'done']);
});

test('leaves other capabilities unaffected', async () => {
  const providers = new ProviderSimulator();
  providers.setBehavior('image', 'failed');

  expect(await providers.runRequest('video')).toBe('done');
});

test('ends a paused request with the next behavior', async () => {
  const providers = new ProviderSimulator();
  providers.setBehavior('video', 'paused');
  const pendingOutcome = providers.runRequest('video');

  providers.setBehavior('video', 'blocked');

  expect(await pendingOutcome).toBe('blocked');
});

test('completes paused requests on reset', async () => {
  const providers = new ProviderSimulator();
  providers.setBehavior('video', 'paused');
  const pendingOutcome = providers.runRequest('video');

  providers.reset();

  expect(await pendingOutcome).toBe('done');
});

test('pauses a stream after two thirds of its words', async () => {
  const providers = new ProviderSimulator();
  providers.setBehavior('chat', 'paused');
  const words = [];

  providers.streamText('chat', 'one two three', word => words.push(word));
  await waitUntil('the stream starts', () => words.length > 0);

  expect(words).toEqual(['one ', 'two ']);
});

test('rejects a misspelled capability', () => {
  expect(() => new ProviderSimulator().setBehavior('images', 'failed')).toThrow(
    'Unknown capability "images"',
  );
});
