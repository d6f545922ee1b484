import { generateKeyPairSync, sign } from "node:crypto";

import { SignJWT } from "jose";

// Just enough DER to issue a chain shaped like Apple's, since node:crypto only reads certificates.

function der(tag, ...parts) {
  const content = Buffer.concat(parts.map((part) => Buffer.from(part)));
  const size = content.length;
  const length =
    size < 0x80 ? [size] : size < 0x100 ? [0x81, size] : [0x82, size >> 8, size & 0xff];
  return Buffer.from([tag, ...length, ...content]);
}

const base128 = (arc, flag = 0) => [
  ...(arc > 127 ? base128(arc >> 7, 0x80) : []),
  (arc & 127) | flag,
];

function oid(dotted) {
  const [first, second, ...rest] = dotted.split(".").map(Number);
  return der(0x06, [first * 40 + second, ...rest.flatMap((arc) => base128(arc))]);
}

const sequence = (...parts) => der(0x30, ...parts);
const nameOf = (text) => sequence(der(0x31, sequence(oid("2.5.4.3"), der(0x0c, text))));
const startOf = (year) => der(0x17, `${String(year).slice(2)}0101000000Z`);
const extension = (id, value) => sequence(oid(id), der(0x04, value));
const ECDSA_WITH_SHA256 = sequence(oid("1.2.840.10045.4.3.2"));

function issue({ name, issuer, isAuthority, marker, years = [2020, 2040] }) {
  const { publicKey, privateKey } = generateKeyPairSync("ec", { namedCurve: "P-256" });
  const extensions = [
    extension("2.5.29.19", isAuthority ? sequence(der(0x01, [0xff])) : sequence()),
    ...(marker ? [extension(marker, der(0x05))] : []),
  ];
  const signedPart = sequence(
    der(0xa0, der(0x02, [2])),
    der(0x02, [1]),
    ECDSA_WITH_SHA256,
    nameOf(issuer?.name ?? name),
    sequence(...years.map(startOf)),
    nameOf(name),
    publicKey.export({ type: "spki", format: "der" }),
    der(0xa3, sequence(...extensions)),
  );
  const signature = sign("sha256", signedPart, issuer?.privateKey ?? privateKey);
  const certificate = sequence(signedPart, ECDSA_WITH_SHA256, der(0x03, [0], signature));
  return { name, privateKey, base64: certificate.toString("base64") };
}

export const newRoot = () => issue({ name: "Root", isAuthority: true });

/** Signs payloads as the App Store does, with whatever `flaws` are given for a part. */
export function signerUnder(root, flaws = {}) {
  const intermediate = issue({
    name: "Intermediate",
    issuer: root,
    isAuthority: true,
    marker: "1.2.840.113635.100.6.2.1",
    ...flaws.intermediate,
  });
  const leaf = issue({
    name: "Leaf",
    issuer: intermediate,
    marker: "1.2.840.113635.100.6.11.1",
    ...flaws.leaf,
  });
  const x5c = [leaf, intermediate, root].map(({ base64 }) => base64);
  return (payload) =>
    new SignJWT(payload)
      .setProtectedHeader({ alg: "ES256", x5c, ...flaws.header })
      .sign(flaws.key ?? leaf.privateKey);
}
