const { X509Certificate, randomBytes } = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');
const { createCA, createCert } = require('mkcert');

const { LOOPBACK_ADDRESS } = require('../support/httpServer');

const ANDROID_EMULATOR_HOST_ADDRESS = '10.0.2.2';
// iOS rejects server certificates that are valid for more than 825 days.
const VALIDITY_DAYS = 820;

function writePrivateFile(filePath, content) {
  fs.mkdirSync(path.dirname(filePath), { recursive: true });
  fs.writeFileSync(filePath, content, { mode: 0o600 });
}

function isCertificateValid(certificatePath) {
  if (!fs.existsSync(certificatePath)) {
    return false;
  }
  const { validTo } = new X509Certificate(fs.readFileSync(certificatePath));
  return new Date(validTo) > new Date();
}

/**
 * Loads the local CA and server certificate from `directory`, and generates
 * them if they are missing or expired. The CA's private key is never stored,
 * so a device that trusts the CA trusts this one certificate only.
 */
async function prepareCertificate(directory) {
  const caPath = path.join(directory, 'ca.crt');
  const certificatePath = path.join(directory, 'localhost.crt');
  const keyPath = path.join(directory, 'localhost.key');

  if (!isCertificateValid(certificatePath)) {
    const ca = await createCA({
      organization: 'Khayal development CA',
      countryCode: 'PK',
      state: 'Punjab',
      locality: 'Lahore',
      validity: VALIDITY_DAYS,
    });
    const { cert, key } = await createCert({
      ca,
      domains: ['localhost', LOOPBACK_ADDRESS, ANDROID_EMULATOR_HOST_ADDRESS],
      validity: VALIDITY_DAYS,
    });
    writePrivateFile(caPath, ca.cert);
    writePrivateFile(keyPath, key);
    writePrivateFile(certificatePath, cert);
  }

  return {
    certificatePath,
    keyPath,
    ca: fs.readFileSync(caPath, 'utf8'),
    cert: fs.readFileSync(certificatePath, 'utf8'),
    key: fs.readFileSync(keyPath, 'utf8'),
  };
}

/** Returns the secret stored at `filePath`, and generates it on first use. */
function prepareSecret(filePath) {
  if (!fs.existsSync(filePath)) {
    writePrivateFile(filePath, randomBytes(32).toString('hex'));
  }
  return fs.readFileSync(filePath, 'utf8');
}

module.exports = { prepareCertificate, prepareSecret };
