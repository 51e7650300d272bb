import type { ExportFile, ExportFormat } from '@/core/export';

/** Resolves when the share sheet closes. The system does not say whether the user cancelled. */
export type ShareFile = (file: ExportFile) => Promise<void>;

export const MEDIA_TYPES: Record<ExportFormat, { mimeType: string; UTI: string }> = {
  json: { mimeType: 'application/json', UTI: 'public.json' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
};
