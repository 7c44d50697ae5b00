import { generateKeyPairSync, sign, type KeyObject } from 'node:crypto';
import { AsnConvert, OctetString } from '@peculiar/asn1-schema';
import * as x509 from '@peculiar/asn1-x509';
import { SignJWT } from 'jose';

const COMMON_NAME_OID = '2.5.4.3';
const ECDSA_WITH_SHA256 = new x509.AlgorithmIdentifier({ algorithm: '1.2.840.10045.4.3.2' });
const DER_NULL = new Uint8Array([5, 0]);

interface CertificateOptions {
  issuer?: { name: x509.Name; privateKey: KeyObject };
  isAuthority?: boolean;
  extensionOids?: string[];
  notAfter?: string;
}

function createCertificate(commonName: string, options: CertificateOptions) {
  const { isAuthority = false, extensionOids = [], notAfter = '2040-01-01' } = options;
  const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const value = new x509.AttributeValue({ utf8String: commonName });
  const name = new x509.Name([
    new x509.RelativeDistinguishedName([new x509.AttributeTypeAndValue({ type: COMMON_NAME_OID, value })]),
  ]);
  const issuer = options.issuer ?? { name, privateKey };
  const constraints = AsnConvert.serialize(new x509.BasicConstraints({ cA: isAuthority }));

  const tbsCertificate = new x509.TBSCertificate({
    version: x509.Version.v3,
    serialNumber: new Uint8Array([1]).buffer,
    signature: ECDSA_WITH_SHA256,
    issuer: issuer.name,
    subject: name,
    validity: new x509.Validity({ notBefore: new Date('2020-01-01'), notAfter: new Date(notAfter) }),
    subjectPublicKeyInfo: AsnConvert.parse(
      publicKey.export({ type: 'spki', format: 'der' }),
      x509.SubjectPublicKeyInfo,
    ),
    extensions: new x509.Extensions([
      new x509.Extension({
        extnID: x509.id_ce_basicConstraints,
        critical: true,
        extnValue: new OctetString(constraints),
      }),
      ...extensionOids.map((extnID) => new x509.Extension({ extnID, extnValue: new OctetString(DER_NULL) })),
    ]),
  });
  const signature = sign('sha256', Buffer.from(AsnConvert.serialize(tbsCertificate)), issuer.privateKey);
  const signatureValue = new Uint8Array(signature).buffer;
  const certificate = new x509.Certificate({ tbsCertificate, signatureAlgorithm: ECDSA_WITH_SHA256, signatureValue });
  return { name, privateKey, base64Der: Buffer.from(AsnConvert.serialize(certificate)).toString('base64') };
}

/** Generates a root, an intermediate and a leaf with the structure of the App Store's signing chain. */
export function createCertificateChain(
  overrides: { intermediate?: CertificateOptions; leaf?: CertificateOptions } = {},
) {
  const root = createCertificate('Test Root', { isAuthority: true });
  const intermediate = createCertificate('Test Intermediate', {
    issuer: root,
    isAuthority: true,
    extensionOids: ['1.2.840.113635.100.6.2.1'],
    ...overrides.intermediate,
  });
  const leaf = createCertificate('Test Leaf', {
    issuer: intermediate,
    extensionOids: ['1.2.840.113635.100.6.11.1'],
    ...overrides.leaf,
  });
  const certificates = [leaf, intermediate, root].map(({ base64Der }) => base64Der);

  return {
    certificates,
    rootCertificate: root.base64Der,
    signPayload: (payload: object, x5c = certificates) =>
      new SignJWT({ signedDate: Date.parse('2027-08-10'), ...payload })
        .setProtectedHeader({ alg: 'ES256', x5c })
        .sign(leaf.privateKey),
  };
}
