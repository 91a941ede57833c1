// Good only for the relay that `npm run dev` and the tests start on loopback.
export const DEV_RELAY_SECRET = 'dev-only-secret-for-the-preview';
