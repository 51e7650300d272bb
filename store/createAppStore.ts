import { createStore } from 'zustand/vanilla';

import type { ExportFile } from '@/core/export';
import type { Ledger } from '@/core/ledger';
import type { Settings } from '@/core/settings';

import { createAdActions } from './adActions';
import type { AdActions } from './adActions';
import { createRecords } from './records';
import { createSheetActions } from './sheetActions';
import type { SheetActions } from './sheetActions';
import { initialState } from './state';
import type { Services, StateStore } from './state';
import { createSync } from './sync';
import { createTaskActions } from './taskActions';
import type { TaskActions } from './taskActions';

export type Actions = TaskActions &
  SheetActions &
  AdActions & {
    open(): Promise<void>;
    /** A screen came into view: the day may roll over now. */
    refresh(): void;
    enterForeground(): void;
    enterBackground(): void;
    acknowledgeDamage(): void;
    acknowledgeSyncPause(): void;
    acceptCloudAccount(): void;
    /** The builder is passed in so that the export code loads with its screen. */
    share(build: (ledger: Ledger, settings: Settings, now: number) => ExportFile): Promise<void>;
  };

export type AppStore = { state: StateStore; actions: Actions };

export function createAppStore(services: Services): AppStore {
  const state = createStore(() => initialState(services.clock.now()));
  const records = createRecords(state, services);
  const sync = createSync(state, records, services);
  const tasks = createTaskActions(state, records, sync, services);
  const ads = createAdActions(state, records, services);

  const actions: Actions = {
    ...tasks,
    ...ads,
    ...createSheetActions(state),
    async open() {
      await records.load();
      const { launch, settings } = state.getState();
      if (launch.phase !== 'ready') return;
      void records.whenAllRead().then(sync.start);
      if (settings.consentStarted) void ads.runConsent();
    },
    refresh: records.refresh,
    enterForeground() {
      records.refresh();
      records.purge();
      sync.wake();
    },
    // Ending the Undo offer lets the last change go to the cloud before the app is suspended.
    enterBackground() {
      tasks.dismissFeedback();
      sync.runNow();
    },
    acknowledgeDamage: () => records.updateSettings({ damageSeen: state.getState().damagedKeys }),
    acknowledgeSyncPause() {
      const { cloudLink } = state.getState().settings;
      records.updateSettings({ cloudLink: cloudLink && { ...cloudLink, pauseSeen: true } });
    },
    acceptCloudAccount: sync.acceptAccount,
    async share(build) {
      await records.whenAllRead();
      const { ledger, settings } = state.getState();
      return services.share(build(ledger, settings, services.clock.now()));
    },
  };

  return { state, actions };
}
