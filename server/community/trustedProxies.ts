import { isIP } from 'node:net';
import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';
import { OperatorError } from '../OperatorError';

function isAddressOrRange(typed: string): boolean {
  const [, address = '', bits = '1'] = /^([^/]+)(?:\/([1-9]\d*))?$/.exec(typed) ?? [];
  const version = isIP(address);
  return version !== 0 && Number(bits) <= (version === 4 ? 32 : 128);
}

/** Believes only the last address that a proxy on this machine added: a client can send the rest. */
export const isLocalProxy = (address: string, hop: number) =>
  hop === 0 && ipaddr.isValid(address) && ipaddr.process(address).range() === 'loopback';

/** Whom a request is counted against. One household or phone holds a whole IPv6 /64. */
export function clientAddress({ ip, socket }: FastifyRequest): string {
  // Some proxies add the client's port.
  const named = ip.replace(/^\[(.+)\](?::\d+)?$|^([\d.]+):\d+$/, '$1$2');
  if (!ipaddr.isValid(named)) return String(socket.remoteAddress);
  return ipaddr.process(named).toByteArray().slice(0, 8).join('.');
}

/** Reads TRUST_PROXY. */
export function readTrustedProxies(typed?: string): string[] | undefined {
  if (typed?.toLowerCase() === 'none') return [];
  const proxies = typed?.split(/[\s,]+/).filter(Boolean);
  const wrong = proxies?.find((proxy) => !isAddressOrRange(proxy));
  if (wrong === undefined) return proxies;
  throw new OperatorError(
    `TRUST_PROXY must list addresses or ranges such as 10.0.0.0/8, or be none, not "${wrong}".`,
  );
}
