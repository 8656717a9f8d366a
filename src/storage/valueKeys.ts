import { PREFIXES } from './storageFormat';

/** The storage key of a local JSON value, tagged with the value's type. */
export type ValueKey<Value> = string & { readonly valueType?: Value };

/** Names a value that is cleared with the user's data. */
export function buildUserKey<Value>(name: string): ValueKey<Value> {
  return PREFIXES.userValue + name;
}

/** Names a value that outlives a sign-out. It must hold nothing about the user. */
export function buildDeviceKey<Value>(name: string): ValueKey<Value> {
  return PREFIXES.deviceValue + name;
}

export function getValue<Value>(
  values: ReadonlyMap<string, unknown>,
  key: ValueKey<Value>,
): Value | undefined {
  return values.get(key) as Value | undefined;
}

/** Returns the values whose keys start with `prefix`. */
export function listValues<Value>(
  values: ReadonlyMap<string, unknown>,
  prefix: ValueKey<Value>,
): Value[] {
  return [...values]
    .filter(([key]) => key.startsWith(prefix))
    .map(([, value]) => value as Value);
}
