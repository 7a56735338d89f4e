/** The link itself if it is http or https. Any other scheme could start an action in another app. */
export function getWebUrl(sourceUrl: string | null | undefined): string | null {
  return sourceUrl && /^https?:\/\//i.test(sourceUrl) ? sourceUrl : null;
}

/** A `tel:` URL for the first number in `phoneText`. An extension, as in 400…转1234, follows a pause. */
export function getDialUrl(phoneText: string | null | undefined): string | null {
  const compactText = (phoneText ?? '').normalize('NFKC').replace(/[()-]|(?<!\d{11}) /g, '');
  const match = /(\+?\d{3,})(?:(?:转|分机|ext\.?)(\d+))?/i.exec(compactText);
  if (!match) return null;
  const [, number, extension] = match;
  return extension ? `tel:${number},${extension}` : `tel:${number}`;
}
