import { isIP } from 'node:net';
import { Refusal } from '../Refusal';

/** Reads TRUST_PROXY. Unless a proxy is named, X-Forwarded-For is ignored: anyone can send it. */
export function readTrustedProxies(typed?: string): string[] | undefined {
  const proxies = typed?.split(/[\s,]+/).filter(Boolean);
  const wrong = proxies?.find((proxy) => !isIP(proxy.replace(/\/\d{1,3}$/, '')));
  if (wrong === undefined) return proxies;
  throw new Refusal(`TRUST_PROXY must list addresses or ranges such as 127.0.0.1, not "${wrong}".`);
}
