import { normalizeText } from '../../../common/normalizeText';
import { EMAIL_PATTERN, MAX_EMAIL_LENGTH, SIGN_IN_CODE_LENGTH } from '../../../common/signIn';

/** Accepts what a Chinese keyboard types, such as ＠ and 。. Returns null if it is not an address. */
export function parseEmail(text: string): string | null {
  const email = normalizeText(text).replace(/。/g, '.');
  return email.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(email) ? email : null;
}

/** Keeps the digits of a typed or pasted code. */
export function parseSignInCode(text: string): string {
  return normalizeText(text).replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}
