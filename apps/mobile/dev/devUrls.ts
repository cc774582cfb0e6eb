/** `npm run dev` passes the API's port to Metro, which puts it in the bundle. */
export function getApiUrl(hostname: string): string {
  return `http://${hostname}:${process.env.EXPO_PUBLIC_DEV_API_PORT}`;
}

export const LEGAL_URLS = {
  terms: 'https://example.com/terms',
  privacy: 'https://example.com/privacy',
};
