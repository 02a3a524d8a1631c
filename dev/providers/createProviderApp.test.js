import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';

import { readSampleDocument } from '../fixtures/sampleDocument';
import { startHttpServer } from '../support/httpServer';
import { parseEventStream } from '../support/parseEventStream';
import { withTemporaryDirectory } from '../support/temporaryDirectory';
import { ProviderSimulator } from './ProviderSimulator';
import { CONVERSATIONS } from './content/conversations';
import { createProviderApp } from './createProviderApp';

let providers;
let server;

beforeEach(async () => {
  providers = new ProviderSimulator();
  server = await startHttpServer(createProviderApp(providers));
});

afterEach(() => server.stop());

function postJson(route, body) {
  return fetch(`${server.url}${route}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
}

async function streamReply(instructions, question) {
  const response = await postJson('/chat/v1/chat/completions', {
    stream: true,
    messages: [
      { role: 'system', content: instructions },
      { role: 'user', content: question },
    ],
  });
  const choices = parseEventStream(await response.text())
    .filter(({ data }) => data !== '[DONE]')
    .map(({ data }) => JSON.parse(data).choices[0]);
  return {
    text: choices.map(({ delta }) => delta.content).join(''),
    finishReason: choices.at(-1).finish_reason,
  };
}

async function generateImage(size) {
  const body = { prompt: 'A lake', size };
  const response = await postJson('/image/v1/images/generations', body);
  return (await response.json()).data[0].b64_json;
}

function probeMedia(response) {
  return withTemporaryDirectory(async directory => {
    const filePath = path.join(directory, 'media');
    fs.writeFileSync(filePath, Buffer.from(await response.arrayBuffer()));
    const options = ['-v', 'error', '-show_streams', '-of', 'json'];
    const output = execFileSync('ffprobe', [...options, filePath]);
    const [stream] = JSON.parse(output).streams;
    return { ...stream, duration: Number(stream.duration) };
  });
}

test.each([
  ['English', 'en'],
  ['Urdu', 'ur'],
  ['Roman Urdu', 'ur-Latn'],
])('replies in %s when the request names it', async (name, language) => {
  const reply = await streamReply(`Reply language: ${name}`, 'Hunza');

  expect(reply).toEqual({
    text: CONVERSATIONS.hunza[language].reply,
    finishReason: 'stop',
  });
});

test('quotes and cites the passage that answers the question', async () => {
  const passages = readSampleDocument().pageTexts.map(
    (text, pageIndex) => `<passage index="${pageIndex + 1}">${text}</passage>`,
  );

  const { text } = await streamReply(
    passages.join('\n'),
    'When is my deposit returned?',
  );

  expect(text).toMatch(/The deposit is returned within 30 days.* \[3\]$/);
});

test('repeats the summary of a document when one is sent', async () => {
  const { text } = await streamReply(
    '<summary>\nA lease of eleven months.\n</summary>',
    'Summarize this file',
  );

  expect(text).toContain('A lease of eleven months.');
});

test('ends a blocked reply with the content filter reason', async () => {
  providers.setBehavior('chat', 'blocked');

  expect(await streamReply('', 'Hello')).toEqual({
    text: '',
    finishReason: 'content_filter',
  });
});

test('flags every input while moderation is set to blocked', async () => {
  providers.setBehavior('moderation', 'blocked');

  const response = await postJson('/moderation/v1/moderations', {
    input: 'Hi',
  });

  expect((await response.json()).results[0].flagged).toBe(true);
});

test('renders an image at the requested size', async () => {
  const image = Buffer.from(await generateImage('864x1152'), 'base64');

  expect(await sharp(image).metadata()).toMatchObject({
    width: 864,
    height: 1152,
  });
});

test('renders four different images for one prompt', async () => {
  const images = await Promise.all(
    Array.from({ length: 4 }, () => generateImage('64x64')),
  );

  expect(new Set(images).size).toBe(4);
});

test('renders a video at the requested size and duration', async () => {
  const body = { prompt: 'Kites', size: '180x320', seconds: '10' };
  const { id } = await (await postJson('/video/v1/videos', body)).json();

  const response = await fetch(`${server.url}/video/v1/videos/${id}/content`);

  expect(await probeMedia(response)).toMatchObject({
    codec_name: 'h264',
    width: 180,
    height: 320,
    duration: 10,
  });
});

test('renders one second of speech per 12 characters', async () => {
  const input = 'ک'.repeat(36);

  const response = await postJson('/speech/v1/audio/speech', { input });

  expect((await probeMedia(response)).duration).toBe(3);
});
