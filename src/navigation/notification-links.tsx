/** Rendered inside the navigation container once it is ready. */
export function NotificationLinks(): null {
  return null;
}
