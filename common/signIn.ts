export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;
export const MAX_EMAIL_LENGTH = 254;

/** A dot-separated ASCII local part and a domain with at least one dot: one address, and no name. */
export const EMAIL_PATTERN = /^[\w+'-]+(\.[\w+'-]+)*@([A-Za-z0-9-]+\.)+[A-Za-z0-9-]{2,}$/;
