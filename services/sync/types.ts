import type { Timestamp } from '@/core/model';
import type { CloudLink } from '@/core/settings';

export type SyncRecord = { key: string; value: string; updatedAt: Timestamp };

/** `until` is what to pass to the next pull. */
export type Pull = { records: SyncRecord[]; until: Timestamp | null };

export type OffReason = 'absent' | 'account' | 'full';
export type CloudStatus = { state: 'on' } | { state: 'off'; reason: OffReason };

export type SyncStore = {
  /** Resolves once the cloud has taken the record. Pushing one again is harmless. */
  push(record: SyncRecord): Promise<void>;
  /** Records by when they arrived, not by `updatedAt`. Null asks for all of them. */
  pullSince(timestamp: Timestamp | null): Promise<Pull>;
  status(): CloudStatus;
  onChange(listener: () => void): void;
  /** The user agrees to upload to the account that is signed in now. */
  acceptAccount?(): void;
};

/** Where a cloud store remembers which account it may upload to. */
export type CloudLinkMemory = { read(): CloudLink | undefined; save(link: CloudLink): void };
