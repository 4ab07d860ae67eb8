import { generateKeyPairSync, sign, X509Certificate } from 'node:crypto';
import jsrsasign from 'jsrsasign';

/** The extensions that Apple's library requires of the intermediate and the leaf certificate. */
const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const LEAF_OID = '1.2.840.113635.100.6.11.1';

function issueCertificate(name, issuer?, extensionOid?) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', {
    namedCurve: 'P-256',
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
  const pem = new jsrsasign.KJUR.asn1.x509.Certificate({
    serial: { int: 1 },
    issuer: { str: `/CN=${issuer?.name ?? name}` },
    subject: { str: `/CN=${name}` },
    notbefore: '200101000000Z',
    notafter: '491231000000Z',
    sbjpubkey: publicKey,
    ext: [
      { extname: 'basicConstraints', cA: extensionOid !== LEAF_OID },
      ...(extensionOid ? [{ extname: extensionOid, extn: '0500' }] : []),
    ],
    sigalg: 'SHA256withECDSA',
    cakey: issuer?.privateKey ?? privateKey,
  }).getPEM();
  return { name, privateKey, der: new X509Certificate(pem).raw };
}

/** A new certificate chain in the shape of Apple's, and a function that signs a JWS with it. */
export function createSigningChain() {
  const root = issueCertificate('Test root');
  const intermediate = issueCertificate('Test intermediate', root, INTERMEDIATE_OID);
  const leaf = issueCertificate('Test leaf', intermediate, LEAF_OID);
  const header = {
    alg: 'ES256',
    x5c: [leaf, intermediate, root].map(({ der }) => der.toString('base64')),
  };

  function signPayload(payload) {
    const content = [header, payload]
      .map((part) => Buffer.from(JSON.stringify(part)).toString('base64url'))
      .join('.');
    const signature = sign('sha256', Buffer.from(content), {
      key: leaf.privateKey,
      dsaEncoding: 'ieee-p1363',
    });
    return `${content}.${signature.toString('base64url')}`;
  }

  return { rootCertificate: root.der, signPayload };
}
