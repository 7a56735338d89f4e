import { createHash, randomInt } from 'node:crypto';

// Crockford's Base32, which has no letter that is easily mistaken for a digit.
const CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const CODE_GROUP_LENGTH = 4;

export function hashText(text: string): string {
  return createHash('sha256').update(text).digest('base64url');
}

function generateCodeGroup(): string {
  const pickCharacter = () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)];
  return Array.from({ length: CODE_GROUP_LENGTH }, pickCharacter).join('');
}

/** Generates a code that people type, such as `7K2M-Q9XD`, with 20 random bits in each group. */
export function generateCode(groupCount: number): string {
  return Array.from({ length: groupCount }, generateCodeGroup).join('-');
}

/** Hashes a typed code, ignoring case, width and separators, and reading O as 0 and I or L as 1. */
export function hashCode(code: string): string {
  const characters = code
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '');
  return hashText(characters.replaceAll('O', '0').replace(/[IL]/g, '1'));
}
