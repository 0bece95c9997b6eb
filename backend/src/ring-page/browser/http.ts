import { REQUEST_TIMEOUT_MS } from '@dingdot/contract/limits';

interface TextResponse {
  status: number;
  headers: Headers;
  body: string;
}

/** Resolves with null after a network failure, or if the whole response takes too long. */
export async function sendRequest(url: string, init?: RequestInit): Promise<TextResponse | null> {
  // Safari 15 has no AbortSignal.timeout.
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(url, { ...init, signal: controller.signal });
    return { status: response.status, headers: response.headers, body: await response.text() };
  } catch {
    return null;
  } finally {
    clearTimeout(timer);
  }
}
