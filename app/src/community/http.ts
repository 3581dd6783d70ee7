// One call to the community's API.
import axios, { isAxiosError, type AxiosRequestConfig } from 'axios';
import { SERVER_URL, SERVER_URL_FAULT } from '@/device/serverUrl';
import type { Failure } from './Failure';

export type Call = Pick<AxiosRequestConfig, 'url' | 'method' | 'params' | 'data' | 'timeout'>;

export type Answer = { data: unknown; error?: undefined } | { data?: undefined; error: Failure };

const UNREACHABLE = "Couldn't reach the community. Check your connection and try again.";

// No absolute addresses, so that the token can go nowhere else.
const server = axios.create({ baseURL: SERVER_URL, allowAbsoluteUrls: false, timeout: 15_000 });

export async function callServer(call: Call, token?: string): Promise<Answer> {
  if (SERVER_URL_FAULT) return { error: { message: SERVER_URL_FAULT } };
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  try {
    const { status, data } = await server.request({ ...call, headers });
    // A page in place of JSON is a Wi-Fi portal's or a proxy's, and acknowledges nothing.
    if (status === 204 || typeof data === 'object') return { data: data || null };
  } catch (error) {
    if (!isAxiosError(error)) throw error;
    const { status, data } = error.response ?? {};
    if (typeof data?.message === 'string') {
      return { error: { status, code: data.code, message: data.message } };
    }
    if (status && status < 500) {
      return { error: { status, message: `The server refused this (error ${status}).` } };
    }
  }
  return { error: { message: UNREACHABLE } };
}
