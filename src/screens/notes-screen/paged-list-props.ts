import type { FlashListProps } from '@shopify/flash-list';

import { GUTTER } from '../../theme';

/** What the note list and the task list have in common. Each sits below a text field. */
export const pagedListProps = {
  contentContainerStyle: { paddingHorizontal: GUTTER, paddingBottom: 16 },
  keyboardDismissMode: 'on-drag',
  keyboardShouldPersistTaps: 'handled',
  // The default would scroll to keep a new first row out of view.
  maintainVisibleContentPosition: { disabled: true },
  onEndReachedThreshold: 2,
  showsVerticalScrollIndicator: false,
} satisfies Partial<FlashListProps<unknown>>;
