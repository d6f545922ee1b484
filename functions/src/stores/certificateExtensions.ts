import type { X509Certificate } from "node:crypto";

// node:crypto verifies certificates but does not list their extensions, so this walks the DER.

const EXTENSIONS_TAG = 0xa3;
const LONG_LENGTH = 0x80;

type Element = { tag: number; content: Buffer };

function childrenOf(parent: Pick<Element, "content"> | undefined): Element[] {
  const children: Element[] = [];
  for (let rest = parent?.content; rest?.length;) {
    const first = rest.readUInt8(1);
    const lengthBytes = first < LONG_LENGTH ? 0 : first - LONG_LENGTH;
    const start = 2 + lengthBytes;
    const end = start + (lengthBytes === 0 ? first : rest.readUIntBE(2, lengthBytes));
    children.push({ tag: rest.readUInt8(0), content: rest.subarray(start, end) });
    rest = rest.subarray(end);
  }
  return children;
}

/** The object identifiers of a certificate's extensions, each as the hex of its encoding. */
export function extensionIdsOf(certificate: X509Certificate): string[] {
  const [whole] = childrenOf({ content: certificate.raw });
  const [signedPart] = childrenOf(whole);
  const [extensions] = childrenOf(childrenOf(signedPart).find(({ tag }) => tag === EXTENSIONS_TAG));
  return childrenOf(extensions).flatMap((one) => childrenOf(one)[0]?.content.toString("hex") ?? []);
}
