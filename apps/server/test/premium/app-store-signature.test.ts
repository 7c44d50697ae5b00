import { SignJWT } from 'jose';
import { describe, expect, it } from 'vitest';
import { parseCertificate, verifySignedPayload } from '../../src/adapters/purchase-verifier/app-store-signature.ts';
import { createCertificateChain } from './certificate-chain.ts';

const trustedChain = createCertificateChain();
const otherChain = createCertificateChain();
const verifyJws = (jws, chain = trustedChain) => verifySignedPayload(jws, parseCertificate(chain.rootCertificate));

describe('verifySignedPayload', () => {
  it('returns a payload that the trusted chain signed', async () => {
    expect(await verifyJws(await trustedChain.signPayload({ productId: 'a' }))).toMatchObject({ productId: 'a' });
  });

  it('rejects a chain whose root has the same name and another key', async () => {
    await expect(verifyJws(await otherChain.signPayload({}))).rejects.toThrow('does not lead to rootCertificate');
  });

  it('rejects a leaf that the intermediate did not issue', async () => {
    const x5c = [otherChain.certificates[0], ...trustedChain.certificates.slice(1)];
    await expect(verifyJws(await otherChain.signPayload({}, x5c))).rejects.toThrow('does not lead to rootCertificate');
  });

  it("rejects a signature by a key other than the leaf's", async () => {
    const jws = await otherChain.signPayload({}, trustedChain.certificates);
    await expect(verifyJws(jws)).rejects.toMatchObject({ code: 'ERR_JWS_SIGNATURE_VERIFICATION_FAILED' });
  });

  it('rejects a chain of two certificates', async () => {
    const jws = await trustedChain.signPayload({}, trustedChain.certificates.slice(0, 2));
    await expect(verifyJws(jws)).rejects.toThrow('x5c must hold 3 certificates, received 2');
  });

  it('rejects an algorithm other than ES256', async () => {
    const jws = await new SignJWT({})
      .setProtectedHeader({ alg: 'HS256', x5c: trustedChain.certificates })
      .sign(new Uint8Array(32));
    await expect(verifyJws(jws)).rejects.toMatchObject({ code: 'ERR_JOSE_ALG_NOT_ALLOWED' });
  });

  it('rejects a payload without signedDate', async () => {
    await expect(verifyJws(await trustedChain.signPayload({ signedDate: undefined }))).rejects.toThrow('signedDate');
  });

  it.each([
    [{ leaf: { extensionOids: [] } }, 'lacks an App Store extension'],
    [{ intermediate: { extensionOids: [] } }, 'lacks an App Store extension'],
    [{ intermediate: { isAuthority: false } }, 'does not lead to rootCertificate'],
    [{ leaf: { notAfter: '2027-01-01' } }, 'not valid at signedDate'],
  ])('rejects a chain with %j', async (overrides, expectedMessage) => {
    const chain = createCertificateChain(overrides);
    await expect(verifyJws(await chain.signPayload({}), chain)).rejects.toThrow(expectedMessage);
  });
});
