export type Routes = Record<'Now' | 'Tasks' | 'History' | 'Export' | 'Privacy', undefined>;
export type RouteName = keyof Routes;

export const SCREEN_TITLES: Record<RouteName, string> = {
  Now: 'Now',
  Tasks: 'All tasks',
  History: 'History',
  Export: 'Export',
  Privacy: 'Privacy and ads',
};

export const SCREEN_ICONS = {
  Now: 'target',
  Tasks: 'list',
  History: 'bar-chart-2',
  Export: 'share',
  Privacy: 'shield',
} as const satisfies Record<RouteName, string>;
