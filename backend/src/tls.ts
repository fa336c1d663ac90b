import { readFileSync, unwatchFile, watchFile } from 'node:fs';
import type { RequestListener, ServerOptions } from 'node:http';
import { createServer, type Server } from 'node:https';
import { createPrivateKey, X509Certificate } from 'node:crypto';
import { log } from './log';
import type { TlsFiles } from './settings';

const LOOK_EVERY_MS = 1000;

function readPair({ certFile, keyFile }: TlsFiles): { cert: Buffer; key: Buffer } {
  const [cert, key] = [readFileSync(certFile), readFileSync(keyFile)];
  // OpenSSL takes an empty file, or a key of another kind than the certificate's, and then fails every handshake.
  if (!new X509Certificate(cert).checkPrivateKey(createPrivateKey(key))) {
    throw new Error('TLS_KEY is not the key of TLS_CERT.');
  }
  return { cert, key };
}

/** An HTTPS server that takes up renewed files. Until both are whole and match, it keeps the pair that it has. */
export function createTlsServer(files: TlsFiles, options: ServerOptions, app: RequestListener): Server {
  const server = createServer({ ...options, ...readPair(files) }, app);
  function renew(): void {
    try {
      server.setSecureContext(readPair(files));
    } catch (error) {
      log.warn({ err: error }, 'TLS_CERT and TLS_KEY are not a usable pair, so the earlier certificate stays in use');
    }
  }
  for (const file of [files.certFile, files.keyFile]) {
    // Polling follows links, which is how Certbot and Kubernetes swap such files.
    watchFile(file, { interval: LOOK_EVERY_MS, persistent: false }, renew);
    server.once('close', () => unwatchFile(file, renew));
  }
  return server;
}
