import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';

import { SheetContext } from '@/components/ui/SheetFrame';
import { DOUBLE_TAP_MS } from '@/constants/metrics';
import { useActions, useAppState } from '@/hooks/useAppStore';
import { MenuSheet } from '@/modules/now/MenuSheet';
import { TaskSheet } from '@/modules/rating/TaskSheet';
import { SplitSheet } from '@/modules/split/SplitSheet';
import type { Sheet } from '@/store/state';

function contentOf(sheet: Sheet): ReactElement {
  switch (sheet.kind) {
    case 'add':
      return <TaskSheet task={null} />;
    case 'edit':
      return <TaskSheet task={sheet.task} />;
    case 'split':
      return <SplitSheet card={sheet.card} />;
    case 'menu':
      return <MenuSheet />;
  }
}

/** A closed sheet stays a moment to slide away, and to catch the second tap of a double tap. */
export function SheetHost(): ReactElement | null {
  const { closeSheet } = useActions();
  const sheet = useAppState((state) => state.sheet);
  const [shown, setShown] = useState({ sheet, opening: 0 });
  if (sheet && sheet !== shown.sheet) setShown({ sheet, opening: shown.opening + 1 });

  useEffect(() => {
    if (sheet) return;
    const timer = setTimeout(() => setShown((last) => ({ ...last, sheet: null })), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [sheet]);

  return (
    shown.sheet && (
      <SheetContext key={shown.opening} value={{ open: sheet !== null, close: closeSheet }}>
        {contentOf(shown.sheet)}
      </SheetContext>
    )
  );
}
