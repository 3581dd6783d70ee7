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
    const { status, data } = error.response ?? {};
    if (typeof data?.message === 'string') {
      const { code, message: wording, field, ...facts } = data;
      throw {
        status,
        code: String(code),
        wording,
        field,
        facts: withSelectors(facts),
      } satisfies Failure;
    }
    if (status && status < 500)
      throw new CodedError('refusedWithStatus', { status, facts: { status } });
  }
  throw new CodedError('communityUnreachable');
}
