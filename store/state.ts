import type { StoreApi } from 'zustand/vanilla';

import { dayOf } from '@/core/day';
import type { Card, Day } from '@/core/day';
import type { TaskDraft } from '@/core/draft';
import { emptyLedger } from '@/core/ledger';
import type { Ledger } from '@/core/ledger';
import type { Change, RatedTitle, Task } from '@/core/model';
import { DEFAULT_SETTINGS } from '@/core/settings';
import type { Settings } from '@/core/settings';
import { localDateOf } from '@/core/time';
import type { AdsProvider, Banner, ConsentHost, ConsentQuestion } from '@/services/ads/types';
import type { Clock } from '@/services/clock/clock';
import type { ShareFile } from '@/services/share/types';
import type { DeviceStorage } from '@/services/storage/types';
import type { SyncState } from '@/services/sync/engine';
import type { CloudLinkMemory, SyncStore } from '@/services/sync/types';

export type Services = {
  clock: Clock;
  newId(): string;
  storage: DeviceStorage;
  openCloud(link: CloudLinkMemory): SyncStore;
  openAds(host: ConsentHost): AdsProvider;
  share: ShareFile;
  tap(): Promise<void>;
};

export type Launch =
  { phase: 'opening' | 'loading' | 'ready' | 'tooNew' } | { phase: 'unreadable'; cause: string };

export type Feedback = { title: string } & (
  | { kind: 'added' }
  | { kind: 'split'; pieces: number }
  | { kind: 'postponed'; reversal: Change }
  | { kind: 'done'; reversal: Change; points: number; combo: number }
);

export type Sheet =
  { kind: 'add' | 'menu' } | { kind: 'edit'; task: Task } | { kind: 'split'; card: Card };

/** A row of the Split sheet. The key outlives reordering, so focus stays with the row. */
export type PieceDraft = RatedTitle & { key: number };

export type AppState = {
  launch: Launch;
  ledger: Ledger;
  settings: Settings;
  day: Day;
  /** The combo while its 30 minutes run, else 0. */
  combo: number;
  feedback: Feedback | null;
  sheet: Sheet | null;
  /** Unsaved input by `draftKeyOf`, kept when a sheet closes by accident. */
  taskDrafts: Record<string, TaskDraft | undefined>;
  pieceDrafts: Record<string, PieceDraft[] | undefined>;
  writeFailure: string | null;
  damagedKeys: string[];
  sync: SyncState;
  question: ConsentQuestion | null;
  banner: Banner | 'loading' | 'failed';
};

export type StateStore = StoreApi<AppState>;

export function initialState(now: number): AppState {
  const ledger = emptyLedger();
  return {
    launch: { phase: 'opening' },
    ledger,
    settings: DEFAULT_SETTINGS,
    day: dayOf(ledger, localDateOf(now)),
    combo: 0,
    feedback: null,
    sheet: null,
    taskDrafts: {},
    pieceDrafts: {},
    writeFailure: null,
    damagedKeys: [],
    sync: { state: 'checking' },
    question: null,
    banner: 'loading',
  };
}

export function reversalIn({ feedback }: AppState): Change | null {
  return feedback && 'reversal' in feedback ? feedback.reversal : null;
}

/** An edit from elsewhere changes the key, so a stale draft never hides it. */
export function draftKeyOf(task: Task | null): string {
  return task ? `${task.id}@${task.updatedAt}` : 'new';
}
