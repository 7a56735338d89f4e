// The tests start their own servers, on ports that `npm run dev` leaves free.
// Setting either variable points them at a server that is already running.
export const API_URL = process.env.API_URL ?? 'http://127.0.0.1:3100';
export const PREVIEW_URL = process.env.PREVIEW_URL ?? 'http://127.0.0.1:8182';

export const PREVIEW_BUNDLE_URL = `${PREVIEW_URL}/dev/preview/main.bundle?platform=web&dev=false&minify=false`;
