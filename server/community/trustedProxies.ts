import { isIP } from 'node:net';
import { OperatorError } from '../OperatorError';

function isAddressOrRange(typed: string): boolean {
  const [, address = '', bits = '1'] = /^([^/]+)(?:\/([1-9]\d*))?$/.exec(typed) ?? [];
  const version = isIP(address);
  return version !== 0 && Number(bits) <= (version === 4 ? 32 : 128);
}

/** Reads TRUST_PROXY. Unless a proxy is named, X-Forwarded-For is ignored: anyone can send it. */
export function readTrustedProxies(typed?: string): string[] | undefined {
  const proxies = typed?.split(/[\s,]+/).filter(Boolean);
  const wrong = proxies?.find((proxy) => !isAddressOrRange(proxy));
  if (wrong === undefined) return proxies;
  throw new OperatorError(
    `TRUST_PROXY must list addresses or ranges such as 127.0.0.1, not "${wrong}".`,
  );
}
