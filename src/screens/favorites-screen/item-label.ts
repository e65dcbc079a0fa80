/** Returns the locale key that names what a tap on a sound or a mix does. */
export function getItemLabelKey(item: {
  isLocked: boolean;
  isPlaying: boolean;
}): 'lockedItem' | 'pauseItem' | 'playItem' {
  if (item.isLocked) return 'lockedItem';
  return item.isPlaying ? 'pauseItem' : 'playItem';
}
