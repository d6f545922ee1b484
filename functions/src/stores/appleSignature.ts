import { X509Certificate } from "node:crypto";

import { compactVerify, decodeJwt, decodeProtectedHeader } from "jose";
import { z } from "zod";

import { extensionIdsOf } from "./certificateExtensions";

// Apple's root also vouches for every developer's certificate. These mark the App Store's own.
/** 1.2.840.113635.100.6.11.1 */
const LEAF_MARKER = "2a864886f76364060b01";
/** 1.2.840.113635.100.6.2.1 */
const INTERMEDIATE_MARKER = "2a864886f76364060201";

export const certificateSchema = z
  .base64()
  .transform((der) => new X509Certificate(Buffer.from(der, "base64")));

// The third is the sender's own idea of the root, which proves nothing.
const chainSchema = z.tuple([certificateSchema, certificateSchema, z.string()]);

const isIssuedBy = (certificate: X509Certificate, issuer: X509Certificate) =>
  issuer.ca && certificate.checkIssued(issuer) && certificate.verify(issuer.publicKey);

const isValidAt = (certificate: X509Certificate, time: number) =>
  Date.parse(certificate.validFrom) <= time && time <= Date.parse(certificate.validTo);

/** The payload of a JWS that the App Store signed, or null for anything else. */
export async function payloadSignedByApple(jws: string, root: X509Certificate): Promise<unknown> {
  try {
    const [leaf, intermediate] = chainSchema.parse(decodeProtectedHeader(jws).x5c);
    await compactVerify(jws, leaf.publicKey, { algorithms: ["ES256"] });
    const payload = decodeJwt(jws);
    // A phone keeps a transaction for years, so the dates must hold when it was signed, not now.
    const signedAt = z.number().parse(payload.signedDate);
    const isTrusted =
      isIssuedBy(leaf, intermediate) &&
      isIssuedBy(intermediate, root) &&
      extensionIdsOf(leaf).includes(LEAF_MARKER) &&
      extensionIdsOf(intermediate).includes(INTERMEDIATE_MARKER) &&
      [leaf, intermediate, root].every((certificate) => isValidAt(certificate, signedAt));
    return isTrusted ? payload : null;
  } catch {
    // Nothing above reaches the network, so whatever throws is a fault of the JWS.
    return null;
  }
}
