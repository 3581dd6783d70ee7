// One call to the community's API.
import axios, { isAxiosError, type AxiosRequestConfig } from 'axios';
import { HAS_USABLE_SERVER, SERVER_URL } from '@/device/serverUrl';
import { CodedError, type Failure } from '@/failures/Failure';

export type Call = Pick<AxiosRequestConfig, 'url' | 'method' | 'params' | 'data' | 'timeout'>;

// No absolute addresses, so that the token can go nowhere else.
const server = axios.create({ baseURL: SERVER_URL, allowAbsoluteUrls: false, timeout: 15_000 });

/** The catalogue picks a message's variant by `context`, and its plural by `count`. */
const withSelectors = (facts: Record<string, unknown>) => ({
  ...facts,
  context: facts.subject ?? facts.limit,
  count: facts.minutes,
});

const secondsUntil = (secondsOrDate: string) =>
  Number(secondsOrDate) || (Date.parse(secondsOrDate) - Date.now()) / 1000 || 0;

/** Rejects with a Failure. */
export async function callServer(call: Call, token?: string): Promise<unknown> {
  if (!HAS_USABLE_SERVER) throw new CodedError('noServerAddress');
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  try {
    const { status, data } = await server.request({ ...call, headers });
    // A page in place of JSON is a Wi-Fi portal's or a proxy's, and acknowledges nothing.
    if (status === 204 || typeof data === 'object') return data || null;
  } catch (error) {
    if (!isAxiosError(error)) throw error;
    const { status, data, headers } = error.response ?? {};
    // A proxy in front of the server says it only in the header.
    const wait = headers?.['retry-after'] && {
      retryAfterSeconds: secondsUntil(headers['retry-after']),
    };
    if (typeof data?.message === 'string') {
      const { code, message: wording, field, ...facts } = data;
      throw {
        status,
        code: String(code),
        wording,
        field,
        facts: withSelectors({ ...wait, ...facts }),
      } satisfies Failure;
    }
    if (status && status < 500)
      throw new CodedError('refusedWithStatus', { status, facts: { status, ...wait } });
  }
  throw new CodedError('communityUnreachable');
}
