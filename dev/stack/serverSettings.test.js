import { listSimulatedCapabilities } from './serverSettings';

test('does not simulate a capability that has a real engine', () => {
  const capabilities = listSimulatedCapabilities({
    settings: { CHAT_BASE_URL: 'http://localhost:8080/v1' },
    hasFfmpeg: true,
  });

  expect(capabilities).not.toContain('chat');
  expect(capabilities).toContain('vision');
});

test('leaves voice and video unconfigured without FFmpeg', () => {
  const capabilities = listSimulatedCapabilities({
    settings: {},
    hasFfmpeg: false,
  });

  expect(capabilities).toEqual(['chat', 'vision', 'moderation', 'image']);
});
