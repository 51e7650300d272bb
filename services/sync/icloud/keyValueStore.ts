/** `NSUbiquitousKeyValueStoreChangeReasonKey`, by Apple's numbers. */
export const CHANGE_REASON = { server: 0, initialSync: 1, quota: 2, account: 3 } as const;

/** iCloud's key-value store, as the native module exposes it. */
export type KeyValueStore = {
  readAll(): Record<string, string>;
  set(key: string, value: string): void;
  remove(key: string): void;
  /** False when the app has no iCloud entitlement. */
  synchronize(): boolean;
  addListener(event: 'onChange', listener: (change: { reason: number }) => void): unknown;
};
