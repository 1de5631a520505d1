import { create } from 'xmlbuilder2';

const MIG_VERSION = '4.1';
const ENTITY_PATTERN = /&.*;/s;

/**
 * Prepares a user's text for `serializeMessage`, and omits an empty one. xmlbuilder2 does not escape
 * what resembles an entity (`R&D;`, `&#65;`), so such text goes into CDATA, split at each `]]>`.
 */
export function createTextNode(text) {
  if (!text) return null;
  return ENTITY_PATTERN.test(text) ? { $: text.split(/(?<=\]\])(?=>)/) } : text;
}

/** Serializes one MIG document. Elements whose value is null or undefined are omitted. */
export function serializeMessage(messageType, rootName, content) {
  const namespace = `urn:GEINV:eInvoiceMessage:${messageType}:${MIG_VERSION}`;
  return create(
    { version: '1.0', encoding: 'UTF-8', invalidCharReplacement: ' ' },
    { [rootName]: { '@xmlns': namespace, ...content } },
  ).end();
}
