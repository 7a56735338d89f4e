/** Folds width and case and removes spaces, so that two spellings of one name compare equal. */
export function normalizeText(text: string): string {
  return text.normalize('NFKC').toLowerCase().replace(/\s+/g, '');
}
