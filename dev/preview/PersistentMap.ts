import { fromByteArray, toByteArray } from "base64-js";

function encodeBytes(_key: string, value: unknown): unknown {
  return value instanceof Uint8Array ? { base64: fromByteArray(value) } : value;
}

function decodeBytes(_key: string, value: { base64?: string } | null): unknown {
  return value?.base64 === undefined ? value : toByteArray(value.base64);
}

/** A map that mirrors its entries in `localStorage`, so a page reload behaves like a restart of the app. */
export class PersistentMap<Value> extends Map<string, Value> {
  private readonly keyPrefix: string;

  constructor(name: string) {
    super();
    this.keyPrefix = `${name}/`;
    for (const [storageKey, json] of Object.entries<string>(localStorage)) {
      if (storageKey.startsWith(this.keyPrefix)) {
        super.set(storageKey.slice(this.keyPrefix.length), JSON.parse(json, decodeBytes));
      }
    }
  }

  override set(key: string, value: Value): this {
    localStorage.setItem(this.keyPrefix + key, JSON.stringify(value, encodeBytes));
    return super.set(key, value);
  }

  override delete(key: string): boolean {
    localStorage.removeItem(this.keyPrefix + key);
    return super.delete(key);
  }

  override clear(): void {
    for (const key of [...this.keys()]) this.delete(key);
  }
}
