// All that the first card does not need. It is one module so that the web gets one extra download.
export { SwipeSurface } from '@/components/ui/SwipeSurface';
export { PrivacyScreen } from '@/modules/consent/PrivacyScreen';
export { ExportChoices } from '@/modules/history/ExportChoices';
export { ExportScreen } from '@/modules/history/ExportScreen';
export { HistoryScreen } from '@/modules/history/HistoryScreen';
export { AllTasksScreen } from '@/modules/tasks/AllTasksScreen';

export { SheetHost } from './SheetHost';
