import { dayOf } from '@/core/day';
import { applyChange } from '@/core/ledger';
import { mergeIncoming } from '@/core/merge';
import type { Change, Entry, LocalDate } from '@/core/model';
import { comboDeadline, runningCombo } from '@/core/scoring';
import type { Settings } from '@/core/settings';
import { localDateOf } from '@/core/time';
import { purgeDeleted, restoreCompletions } from '@/core/upkeep';
import { pause } from '@/services/clock/clock';
import type { Cancel } from '@/services/clock/clock';
import { messageOf } from '@/services/errors';
import { inSlices } from '@/services/slices';
import { SETTINGS_KEY, VERSION_KEY } from '@/services/storage/layout';
import { createRepository } from '@/services/storage/repository';

import type { AppState, Services, StateStore } from './state';

const NO_CHANGE: Change = { entries: [], sessions: [] };
const FIRST_CARD_MS = 1500;
/** Small, since a tap may have to wait for one slice. */
const BACKGROUND_SLICE = 50;

export type Records = {
  /** Resolves once the card can be shown. Finished tasks are still to come then. */
  load(): Promise<void>;
  whenAllRead(): Promise<void>;
  /** Saves a change and shows its result, in the session on screen unless `date` says otherwise. */
  commit(change: Change, date?: LocalDate, also?: Partial<AppState>): void;
  updateSettings(fields: Partial<Settings>): void;
  /** Moves to today's session and retries what could not be saved. */
  refresh(): void;
  purge(): void;
};

/** Keeps the state in memory and the device's storage in step. */
export function createRecords(state: StateStore, { storage, clock, newId }: Services): Records {
  const repository = createRepository(storage, newId, (writeFailure) => {
    if (writeFailure !== state.getState().writeFailure) state.setState({ writeFailure });
  });
  let cancelComboEnd: Cancel | undefined;
  /** Reads take turns, so another tab's write is never buried under an older read. */
  let lastRead = Promise.resolve();

  const today = (): LocalDate => localDateOf(clock.now());
  const mayWrite = (): boolean => state.getState().launch.phase !== 'tooNew';

  function show(change: Change, date?: LocalDate, also?: Partial<AppState>): void {
    const before = state.getState();
    const ledger = applyChange(before.ledger, change);
    const day = dayOf(ledger, date ?? before.day.session.date);
    const combo = runningCombo(day.session, clock.now());
    state.setState({ ledger, day, combo, ...also });

    cancelComboEnd?.();
    if (combo > 0 && day.session.lastDoneAt) {
      const left = comboDeadline(day.session.lastDoneAt) - clock.now();
      cancelComboEnd = clock.after(left + 1, () => state.setState({ combo: 0 }));
    }
  }

  function commit(change: Change, date?: LocalDate, also?: Partial<AppState>): void {
    if (!mayWrite()) return;
    repository.save(state.getState().ledger, change);
    show(change, date, also);
  }

  function commitIfAny(change: Change): void {
    if (change.entries.length > 0) commit(change);
  }

  function purge(): void {
    commitIfAny(purgeDeleted(state.getState().ledger, clock.now()));
  }

  async function readSettings(): Promise<void> {
    const settings = await repository.readSettings();
    state.setState(settings ? { settings } : { launch: { phase: 'tooNew' } });
  }

  async function readCurrent(): Promise<void> {
    state.setState({ launch: { phase: 'opening' } });
    await readSettings();
    if (!mayWrite()) return;
    state.setState({ launch: { phase: 'loading' } });
    const { entries, sessions, finishedKeys } = await repository.readCurrent();
    const damagedKeys = repository.damagedKeys();
    // Laid over the ledger, which may hold a task that was added during the read.
    show({ entries, sessions }, today(), { launch: { phase: 'ready' }, damagedKeys });
    commitIfAny(restoreCompletions(state.getState().ledger));
    purge();
    if (finishedKeys.length > 0) void inTurn(() => readFinished(finishedKeys));
  }

  /** Only Export and sync need finished tasks, so they load behind the first card. */
  async function readFinished(keys: string[]): Promise<void> {
    await pause(clock, FIRST_CARD_MS);
    const entries: Entry[] = [];
    await inSlices(clock, keys, BACKGROUND_SLICE, async (slice) => {
      entries.push(...(await repository.read(slice)).entries);
    });
    const damagedKeys = repository.damagedKeys();
    show(mergeIncoming(state.getState().ledger, entries), undefined, { damagedKeys });
  }

  async function readOutsideChange(key: string): Promise<void> {
    if (key === SETTINGS_KEY || key === VERSION_KEY) return readSettings();
    const change = await repository.readAround(key);
    // Undo restores old records, which must not land on top of the other tab's work.
    show(change, undefined, { feedback: null });
  }

  function inTurn(read: () => Promise<void>): Promise<void> {
    lastRead = lastRead.then(read).catch((error: unknown) => {
      state.setState({ launch: { phase: 'unreadable', cause: messageOf(error) } });
    });
    return lastRead;
  }

  storage.onOutsideChange?.((key) => void inTurn(() => readOutsideChange(key)));

  return {
    load: () => inTurn(readCurrent),
    whenAllRead: () => lastRead,
    commit,
    purge,
    updateSettings(fields) {
      if (!mayWrite()) return;
      const settings = { ...state.getState().settings, ...fields };
      repository.saveSettings(settings);
      state.setState({ settings });
    },
    refresh() {
      const { day, combo } = state.getState();
      const stale =
        day.session.date !== today() || combo !== runningCombo(day.session, clock.now());
      if (stale) show(NO_CHANGE, today());
      if (mayWrite()) repository.retry();
    },
  };
}
