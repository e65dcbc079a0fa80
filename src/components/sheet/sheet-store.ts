import type { ReactNode } from 'react';
import { create } from 'zustand';

export interface SheetEntry {
  id: string;
  title: string;
  description?: string;
  hasOwnScroll?: boolean;
  children: ReactNode;
  onClose(): void;
  /** False while the sheet slides away. */
  isOpen: boolean;
}

/** The sheets on screen, the topmost last. */
export const useSheetStore = create<{ sheets: SheetEntry[] }>(() => ({ sheets: [] }));

export function useHasOpenSheet(): boolean {
  return useSheetStore((state) => state.sheets.some((sheet) => sheet.isOpen));
}

export function showSheet(entry: SheetEntry): void {
  useSheetStore.setState(({ sheets }) => ({
    sheets: sheets.some(({ id }) => id === entry.id)
      ? sheets.map((sheet) => (sheet.id === entry.id ? entry : sheet))
      : [...sheets, entry],
  }));
}

export function hideSheet(id: string): void {
  useSheetStore.setState(({ sheets }) => ({
    sheets: sheets.map((sheet) => (sheet.id === id ? { ...sheet, isOpen: false } : sheet)),
  }));
}

export function removeSheet(id: string): void {
  useSheetStore.setState(({ sheets }) => ({ sheets: sheets.filter((sheet) => sheet.id !== id) }));
}
