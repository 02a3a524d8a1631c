import { once } from 'node:events';
import fs from 'node:fs';
import net from 'node:net';

import { LOOPBACK_ADDRESS } from '../support/httpServer';
import { runIsolated } from './runIsolated';

/**
 * Runs a script whose child process ignores SIGINT, and interrupts it once that
 * child has sent the path of its new temporary directory through a socket.
 */
async function runInterruptedScript() {
  const server = net.createServer().listen(0, LOOPBACK_ADDRESS);
  await once(server, 'listening');
  const childSource = `
    process.on('SIGINT', () => {});
    net
      .connect(${server.address().port}, '${LOOPBACK_ADDRESS}')
      .write(fs.mkdtempSync(path.join(os.tmpdir(), 'child-')));`;
  const parentSource = `
    child_process.spawn(process.execPath, ['--eval', process.argv[1]]);`;

  async function receiveDirectory() {
    const [socket] = await once(server, 'connection');
    server.close();
    const [directory] = await once(socket.setEncoding('utf8'), 'data');
    return { directory, socketClosure: once(socket, 'close') };
  }

  const child = receiveDirectory();
  await runIsolated(['--eval', parentSource, childSource], child);
  return child;
}

test('resolves with the exit code of the script', async () => {
  const noInterruption = new Promise(() => {});

  const status = await runIsolated(
    ['--eval', 'process.exit(3)'],
    noInterruption,
  );

  expect(status).toBe(3);
});

test('removes the temporary directories of an interrupted script', async () => {
  const { directory } = await runInterruptedScript();

  expect(fs.existsSync(directory)).toBe(false);
});

test('kills a child process that ignores SIGINT', async () => {
  const { socketClosure } = await runInterruptedScript();

  await expect(socketClosure).resolves.toEqual([false]);
});
