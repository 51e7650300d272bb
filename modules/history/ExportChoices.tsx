import { useRef, useState } from 'react';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Panel } from '@/components/ui/Panel';
import { Problem } from '@/components/ui/Problem';
import { Text } from '@/components/ui/Text';
import { buildExport } from '@/core/export';
import type { ExportFormat } from '@/core/export';
import { useAppStore } from '@/hooks/useAppStore';
import { messageOf } from '@/services/errors';

const CHOICES = [
  {
    format: 'json',
    label: 'Export JSON',
    title: 'Everything',
    detail: 'Tasks, completions and settings.',
  },
  {
    format: 'csv',
    label: 'Export CSV',
    title: 'Tasks only',
    detail: 'One row a task, for a spreadsheet.',
  },
] as const;

/** Says nothing on success, since a cancelled share looks just the same. */
export function ExportChoices(): ReactElement {
  const { actions } = useAppStore();
  const sharing = useRef(false);
  const [failure, setFailure] = useState<string | null>(null);

  async function exportAs(format: ExportFormat): Promise<void> {
    // Android throws on a second share while the first is open.
    if (sharing.current) return;
    sharing.current = true;
    setFailure(null);
    try {
      await actions.share((ledger, settings, now) => buildExport(format, ledger, settings, now));
    } catch (error) {
      setFailure(`The file could not be shared: ${messageOf(error)}`);
    }
    sharing.current = false;
  }

  return (
    <>
      {CHOICES.map(({ format, label, title, detail }) => (
        <Panel key={format}>
          <Text strong>{title}</Text>
          <Text size="small" tone="muted">
            {detail}
          </Text>
          <Button label={label} icon="share" onPress={() => void exportAs(format)} />
        </Panel>
      ))}
      <Problem message={failure} />
    </>
  );
}
