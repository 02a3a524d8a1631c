const { once } = require('node:events');
const { simpleParser } = require('mailparser');
const { SMTPServer } = require('smtp-server');

const { LOOPBACK_ADDRESS } = require('../support/httpServer');

/** Receives SMTP on a free loopback port and adds each mail to `mailbox`. */
async function startSmtpServer(mailbox) {
  async function receiveMail(stream, { envelope }) {
    const { subject, text = '' } = await simpleParser(stream);
    for (const { address } of envelope.rcptTo) {
      mailbox.addMessage({ to: address, subject, text });
    }
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData: (stream, session, callback) =>
      receiveMail(stream, session).then(callback, callback),
  });
  // A client that resets its connection must not end the process.
  smtpServer.on('error', error => console.warn(`SMTP: ${error.message}`));
  const listener = smtpServer.listen(0, LOOPBACK_ADDRESS);
  await once(listener, 'listening');

  return {
    url: `smtp://${LOOPBACK_ADDRESS}:${listener.address().port}`,
    stop: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}

module.exports = { startSmtpServer };
