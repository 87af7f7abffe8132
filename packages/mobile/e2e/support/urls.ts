// These ports differ from the development ones, so that both can run at once.
export const PREVIEW_URL = new URL('http://localhost:8181');
export const SERVER_URL = new URL('http://localhost:3181');
