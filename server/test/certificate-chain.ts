import { KJUR } from 'jsrsasign';
import { generateKeyPairSync, sign, X509Certificate } from 'node:crypto';

// Apple's library requires these extensions of the intermediate and the leaf. `0500` is DER NULL.
const APPLE_INTERMEDIATE_EXTENSION = { extname: '1.2.840.113635.100.6.2.1', extn: '0500' };
const APPLE_LEAF_EXTENSION = { extname: '1.2.840.113635.100.6.11.1', extn: '0500' };
const AUTHORITY_EXTENSION = { extname: 'basicConstraints', cA: true };

export function generateEcKeyPair() {
  return generateKeyPairSync('ec', {
    namedCurve: 'P-256',
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
}

/** Generates a root, an intermediate and a leaf certificate in the shape of the App Store's. */
export function createCertificateChain() {
  const root = { name: 'Test Root', ...generateEcKeyPair() };
  const intermediate = { name: 'Test Intermediate', ...generateEcKeyPair() };
  const leaf = { name: 'Test Leaf', ...generateEcKeyPair() };
  const rootCertificate = issueCertificate(root, root, [AUTHORITY_EXTENSION]);
  const x5c = [
    issueCertificate(leaf, intermediate, [APPLE_LEAF_EXTENSION]),
    issueCertificate(intermediate, root, [AUTHORITY_EXTENSION, APPLE_INTERMEDIATE_EXTENSION]),
    rootCertificate,
  ].map((certificate) => certificate.toString('base64'));

  return {
    rootCertificate,
    /** Returns a JWS that is signed with the leaf's key. */
    signPayload(payload: object) {
      const content = `${encodeSegment({ alg: 'ES256', x5c })}.${encodeSegment(payload)}`;
      const key = { key: leaf.privateKey, dsaEncoding: 'ieee-p1363' } as const;
      return `${content}.${sign('sha256', Buffer.from(content), key).toString('base64url')}`;
    },
  };
}

function encodeSegment(value: object) {
  return Buffer.from(JSON.stringify(value)).toString('base64url');
}

function issueCertificate(
  subject: { name: string; publicKey: string },
  issuer: { name: string; privateKey: string },
  extensions: { extname: string }[],
) {
  const certificate = new KJUR.asn1.x509.Certificate({
    version: 3,
    serial: { int: 1 },
    subject: { str: `/CN=${subject.name}` },
    issuer: { str: `/CN=${issuer.name}` },
    notbefore: '200101000000Z',
    notafter: '20991231000000Z',
    sbjpubkey: subject.publicKey,
    ext: extensions,
    sigalg: 'SHA256withECDSA',
    cakey: issuer.privateKey,
  });
  return new X509Certificate(certificate.getPEM()).raw;
}
