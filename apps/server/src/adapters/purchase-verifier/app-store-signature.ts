import { X509Certificate, type KeyObject } from 'node:crypto';
import { AsnConvert } from '@peculiar/asn1-schema';
import { Certificate } from '@peculiar/asn1-x509';
import { decodeJwt, jwtVerify } from 'jose';

const CHAIN_LENGTH = 3;
/** Apple's root also signs developers' certificates. Only the App Store's signing chain has these extensions. */
const LEAF_EXTENSION_OID = '1.2.840.113635.100.6.11.1';
const INTERMEDIATE_EXTENSION_OID = '1.2.840.113635.100.6.2.1';

function hasExtension(certificate: X509Certificate, oid: string): boolean {
  const { extensions } = AsnConvert.parse(certificate.raw, Certificate).tbsCertificate;
  return extensions?.some((extension) => extension.extnID === oid) ?? false;
}

function isIssuedBy(certificate: X509Certificate, issuer: X509Certificate): boolean {
  return issuer.ca && certificate.checkIssued(issuer) && certificate.verify(issuer.publicKey);
}

function isValidAt(certificate: X509Certificate, time: Date): boolean {
  return certificate.validFromDate <= time && time <= certificate.validToDate;
}

export function parseCertificate(base64Der: string): X509Certificate {
  return new X509Certificate(Buffer.from(base64Der, 'base64'));
}

/** The root inside chain is ignored: only rootCertificate is trusted. */
function getTrustedLeafKey(chain: string[], rootCertificate: X509Certificate, signedAt: Date): KeyObject {
  const [leaf, intermediate] = chain.map(parseCertificate);
  if (!leaf || !intermediate || chain.length !== CHAIN_LENGTH) {
    throw new Error(`x5c must hold ${CHAIN_LENGTH} certificates, received ${chain.length}`);
  }
  if (!isIssuedBy(intermediate, rootCertificate) || !isIssuedBy(leaf, intermediate)) {
    throw new Error('x5c does not lead to rootCertificate');
  }
  if (!hasExtension(leaf, LEAF_EXTENSION_OID) || !hasExtension(intermediate, INTERMEDIATE_EXTENSION_OID)) {
    throw new Error('x5c lacks an App Store extension');
  }
  if (![leaf, intermediate, rootCertificate].every((certificate) => isValidAt(certificate, signedAt))) {
    throw new Error('A certificate is not valid at signedDate');
  }
  return leaf.publicKey;
}

/** Resolves to the payload of a JWS that the App Store signed, and rejects for any other text. */
export async function verifySignedPayload<Payload>(jws: string, rootCertificate: X509Certificate): Promise<Payload> {
  const signedAt = new Date(decodeJwt<{ signedDate: number }>(jws).signedDate);
  const { payload } = await jwtVerify<Payload>(
    jws,
    ({ x5c = [] }) => getTrustedLeafKey(x5c, rootCertificate, signedAt),
    { algorithms: ['ES256'] },
  );
  return payload;
}
