import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { SheetPanel } from './sheet-panel';
import { useHasOpenSheet, useSheetStore } from './sheet-store';

function SheetStack(): ReactNode {
  const sheets = useSheetStore((state) => state.sheets);
  const topSheet = sheets.findLast((sheet) => sheet.isOpen);
  return sheets.map((sheet) => (
    <SheetPanel key={sheet.id} sheet={sheet} isTopmost={sheet === topSheet} />
  ));
}

/**
 * Draws sheets over `children`. They are plain views because a native modal would cover toasts,
 * and iOS drops one that opens while another closes.
 */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const hasOpenSheet = useHasOpenSheet();
  return (
    <>
      <View className="flex-1" collapsable={false} aria-hidden={hasOpenSheet}>
        {children}
      </View>
      <SheetStack />
    </>
  );
}
