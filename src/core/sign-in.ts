export const CODE_LENGTH = 6;

const CODE_PATTERN = /\b\d{3}[\s-]?\d{3}\b/;

/** Catches typing mistakes only; the server validates the address. */
export function isPlausibleEmail(text: string): boolean {
  return /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/.test(text.trim());
}

/** Returns the digits of a typed code, or of the code within a pasted sentence. */
export function extractCode(text: string): string {
  const code = CODE_PATTERN.exec(text)?.[0] ?? text;
  return code.replace(/\D/g, '').slice(0, CODE_LENGTH);
}
