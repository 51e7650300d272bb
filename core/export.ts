import { unparse } from 'papaparse';

import { oldestFirst } from './arc';
import { asSeenIn } from './day';
import type { Ledger } from './ledger';
import { fullTask } from './model';
import type { Task } from './model';
import { inOrderDone, sessionOn } from './session';
import type { Settings } from './settings';
import { localDateOf, timestampOf } from './time';

export type ExportFormat = 'json' | 'csv';
export type ExportFile = { name: string; format: ExportFormat; text: string };

/** Named one by one, so that an id added to a record can never slip into a file. */
const TASK_COLUMNS = [
  'number',
  'title',
  'ease',
  'motivation',
  'resistance',
  'status',
  'parentNumber',
  'createdAt',
  'updatedAt',
  'doneAt',
  'postponeCount',
  'postponedUntilIndex',
] as const;

type TaskRow = Pick<
  Task & { number: number; parentNumber: number | null },
  (typeof TASK_COLUMNS)[number]
>;
type Numbered = { rows: TaskRow[]; numberOf: (id: string | null) => number | null };

const EXCEL_UTF8_MARK = '\uFEFF';

function numberedTasks(ledger: Ledger, now: number): Numbered {
  const session = sessionOn(ledger, localDateOf(now));
  const tasks = [...ledger.entries.values()]
    .flatMap((entry) => fullTask(entry) ?? [])
    .sort(oldestFirst)
    .map((task) => asSeenIn(session, task));
  const numbers = new Map<string | null, number>(tasks.map(({ id }, index) => [id, index + 1]));
  const numberOf = (id: string | null): number | null => numbers.get(id) ?? null;
  const rows = tasks.map((task, index) => ({
    number: index + 1,
    title: task.title,
    ease: task.ease,
    motivation: task.motivation,
    resistance: task.resistance,
    status: task.status,
    parentNumber: numberOf(task.parentId),
    createdAt: task.createdAt,
    updatedAt: task.updatedAt,
    doneAt: task.doneAt,
    postponeCount: task.postponeCount,
    postponedUntilIndex: task.postponedUntilIndex,
  }));
  return { rows, numberOf };
}

function jsonText(ledger: Ledger, settings: Settings, now: number): string {
  const { rows, numberOf } = numberedTasks(ledger, now);
  const completions = [...ledger.completionsByDate.values()]
    .flat()
    .sort(inOrderDone)
    .map(({ taskId, doneAt, localDate, resistance, points, comboAtFinish }) => ({
      taskNumber: numberOf(taskId),
      doneAt,
      localDate,
      resistance,
      points,
      comboAtFinish,
    }));
  const { adIntroSeen, adConsent, trackingStatus, lastSyncAt, schemaVersion } = settings;
  const content = {
    exportedAt: timestampOf(now),
    tasks: rows,
    completions,
    settings: { adIntroSeen, adConsent, trackingStatus, lastSyncAt, schemaVersion },
  };
  return `${JSON.stringify(content, null, 2)}\n`;
}

function csvText(ledger: Ledger, now: number): string {
  const rows = numberedTasks(ledger, now).rows.map((row) => TASK_COLUMNS.map((name) => row[name]));
  const table = unparse([[...TASK_COLUMNS], ...rows], {
    escapeFormulae: true,
    // Spreadsheets in many locales break an unquoted cell at a semicolon.
    quotes: TASK_COLUMNS.map((name) => name === 'title'),
  });
  return `${EXCEL_UTF8_MARK}${table}\r\n`;
}

export function buildExport(
  format: ExportFormat,
  ledger: Ledger,
  settings: Settings,
  now: number,
): ExportFile {
  return {
    name: `single-task-focus-${localDateOf(now)}.${format}`,
    format,
    text: format === 'json' ? jsonText(ledger, settings, now) : csvText(ledger, now),
  };
}
