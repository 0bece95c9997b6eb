const { getDefaultConfig } = require('expo/metro-config');

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

function isValidApiUrl(value) {
  if (!URL.canParse(value)) return false;
  const { href, origin, protocol, hostname } = new URL(value);
  const isLoopbackHttp = protocol === 'http:' && LOOPBACK_HOSTNAMES.includes(hostname);
  return href === `${origin}/` && (protocol === 'https:' || isLoopbackHttp);
}

// Every bundle passes through this function, including the one that an Xcode release build makes.
module.exports = () => {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
  if (!isValidApiUrl(apiUrl)) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be the backend's HTTPS origin, such as https://ring.example.com, but is "${apiUrl}". Set it in frontend/.env or in the environment.`,
    );
  }
  // The URL is inlined into cached transforms, and Metro's cache key does not include it.
  return { ...getDefaultConfig(__dirname), cacheVersion: apiUrl };
};
