import { mergeIncoming } from '@/core/merge';
import { timestampOf } from '@/core/time';
import { createSyncEngine } from '@/services/sync/engine';
import type { SyncEngine } from '@/services/sync/engine';

import type { Records } from './records';
import { reversalIn } from './state';
import type { Services, StateStore } from './state';

export type Sync = SyncEngine & { acceptAccount(): void };

/** Connects the sync engine to the records. */
export function createSync(state: StateStore, records: Records, services: Services): Sync {
  const { clock } = services;
  const cloud = services.openCloud({
    read: () => state.getState().settings.cloudLink,
    save: (cloudLink) => records.updateSettings({ cloudLink }),
  });

  const engine = createSyncEngine(cloud, clock, {
    entries: () => state.getState().ledger.entries,
    isHeld: () => reversalIn(state.getState()) !== null,
    receive(entries) {
      const news = mergeIncoming(state.getState().ledger, entries);
      if (news.entries.length === 0) return;
      records.commit(news);
      records.updateSettings({ lastHeardAt: timestampOf(clock.now()) });
    },
    report(sync) {
      state.setState({ sync });
      if (sync.state === 'handedOver') {
        records.updateSettings({ lastSyncAt: timestampOf(clock.now()) });
      }
    },
  });

  state.subscribe((now, before) => {
    if (reversalIn(before) && !reversalIn(now)) engine.wake();
  });

  return {
    ...engine,
    acceptAccount() {
      cloud.acceptAccount?.();
      engine.wake();
    },
  };
}
