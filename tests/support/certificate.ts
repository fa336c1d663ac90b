import { generateKeyPairSync } from 'node:crypto';
import { md, pki } from 'node-forge';

/** A key and a certificate for 127.0.0.1. */
export function selfSigned(name: string) {
  const key = generateKeyPairSync('rsa', { modulusLength: 2048 }).privateKey.export({ type: 'pkcs1', format: 'pem' });
  const privateKey = pki.privateKeyFromPem(String(key));
  const certificate = pki.createCertificate();
  certificate.publicKey = pki.setRsaPublicKey(privateKey.n, privateKey.e);
  certificate.serialNumber = '01';
  certificate.validity.notAfter = new Date(Date.now() + 3_600_000);
  certificate.setSubject([{ name: 'commonName', value: name }]);
  certificate.setIssuer(certificate.subject.attributes);
  certificate.setExtensions([{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }]);
  certificate.sign(privateKey, md.sha256.create());
  return { key: String(key), cert: pki.certificateToPem(certificate) };
}
