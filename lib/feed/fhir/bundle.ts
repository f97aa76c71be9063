import { isEqual } from 'es-toolkit/predicate/isEqual';
import { z } from 'zod';

import { formatCount } from '@/lib/money';
import { append } from '@/lib/multimap';

import { MAX_MESSAGES, Unreadable } from '../reading/statement';

import { anyResource, type Reference, type ResourceType, SCHEMAS } from './resources';

interface Place {
  type: string;
  /** Its own within the message. */
  key: string;
  /** The key of the resource within which "#id" is looked up. */
  scope: string;
}

export type Resource<Type extends ResourceType> = z.infer<(typeof SCHEMAS)[Type]> & Place;

export function parseFhir<Schema extends z.ZodType>(schema: Schema, value: unknown, name: string) {
  const parsed = schema.safeParse(value);
  if (parsed.success) return parsed.data;
  const path = z.core.toDotPath([name, ...(parsed.error.issues[0]?.path ?? [])]);
  throw new Unreadable(`${path} is not written as FHIR R4 has it.`);
}

const MAX_DEPTH = 5;

/** Every resource of a message. A reference is looked up among them, and never fetched. */
export function openBundle(root: unknown) {
  const byType = new Map<string, Place[]>();
  const byAddress = new Map<string, Place[]>();
  let count = 0;
  let training = false;

  function add(value: unknown, depth: number, url?: string | null, container?: string) {
    if (depth > MAX_DEPTH || ++count > MAX_MESSAGES) {
      throw new Unreadable(
        `It has more than ${formatCount(MAX_MESSAGES)} resources, or nests them too deeply.`
      );
    }
    const { resourceType: type, id, meta, ...rest } = parseFhir(anyResource, value, 'Resource');
    const key = `resource ${count}`;
    training ||= [...(meta?.security ?? []), ...(meta?.tag ?? [])].some(it => it.code === 'HTEST');
    if (Object.keys(SCHEMAS).includes(type)) {
      const fields = parseFhir(SCHEMAS[type as ResourceType], value, type);
      const resource = { ...fields, type, key, scope: container ?? key };
      append(byType, type, resource);
      const addresses = container ? [`${container}#${id}`] : [url, id && `${type}/${id}`];
      for (const address of new Set(addresses)) if (address) append(byAddress, address, resource);
    }
    for (const inner of rest.contained) add(inner, depth + 1, null, container ?? key);
    for (const entry of (type === 'Bundle' && rest.entry) || []) {
      if (entry.resource) add(entry.resource, depth + 1, entry.fullUrl);
    }
  }
  add(root, 0);

  function find<Type extends ResourceType>(type: Type, from: Place, to?: Reference | null) {
    const address = (to?.reference ?? '').split('/_history/')[0] ?? '';
    const [found, ...namesakes] =
      byAddress.get(address.startsWith('#') ? from.scope + address : address) ??
      byAddress.get(address.split('/').slice(-2).join('/')) ??
      [];
    const contentOf = (resource?: Place) => ({ ...resource, key: null, scope: null });
    if (namesakes.some(other => !isEqual(contentOf(other), contentOf(found)))) {
      throw new Unreadable(`It has two different ${found?.type} resources with one id.`);
    }
    return found?.type === type ? (found as Resource<Type>) : undefined;
  }

  return {
    training,
    find,
    findAll: <Type extends ResourceType>(type: Type, from: Place, references: Reference[]) =>
      references.map(to => find(type, from, to)).filter(it => it !== undefined),
    all: <Type extends ResourceType>(type: Type) => (byType.get(type) ?? []) as Resource<Type>[],
  };
}

export type Bundle = ReturnType<typeof openBundle>;
