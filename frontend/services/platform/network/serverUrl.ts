export function getServerUrl(): string {
  const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL ?? '';
  if (!/^https?:\/\/[^\s/?#]+\/?$/.test(serverUrl)) {
    throw new Error(
      `EXPO_PUBLIC_SERVER_URL must be set at build time to an origin such as https://time.example.com, but it is "${serverUrl}".`,
    );
  }
  return serverUrl.replace(/\/$/, '');
}
