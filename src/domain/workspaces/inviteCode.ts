const INVITE_CODE_PATTERN = /\b[A-Z0-9]{4}-[A-Z0-9]{4}-[A-Z0-9]{4}\b/gi;

/** People paste the whole invitation, which has the code after the workspace's name. */
export function extractInviteCode(text: string): string {
  const normalizedText = text.normalize('NFKC').trim();
  return normalizedText.match(INVITE_CODE_PATTERN)?.at(-1) ?? normalizedText;
}
