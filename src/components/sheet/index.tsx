import { useIsFocused } from '@react-navigation/native';
import { useId, useLayoutEffect, type ReactNode } from 'react';

import { hideSheet, showSheet } from './sheet-store';

interface SheetProps {
  isOpen: boolean;
  title: string;
  description?: string;
  /** For content that is a list: the sheet is tall, unpadded and does not scroll it. */
  hasOwnScroll?: boolean;
  onClose(): void;
  children: ReactNode;
}

/**
 * A bottom sheet, drawn by SheetHost above the navigator while its screen has the focus.
 * Keep the state of a text input in a component among `children`: the parent's state reaches
 * the host one render later, which moves the caret on phones.
 */
export function Sheet({ isOpen, ...content }: SheetProps): null {
  const isFocused = useIsFocused();
  const isVisible = isOpen && isFocused;
  const id = useId();

  useLayoutEffect(() => {
    if (isVisible) showSheet({ ...content, id, isOpen: true });
  });

  useLayoutEffect(() => (isVisible ? () => hideSheet(id) : undefined), [id, isVisible]);

  return null;
}
