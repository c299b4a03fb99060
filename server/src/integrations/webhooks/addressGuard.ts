import {lookup} from 'node:dns/promises';
import {isIP} from 'node:net';
import ipaddr from 'ipaddr.js';
import type {Settings} from '../../platform/settings';

declare module '../../platform/subject' {
  interface Ports {
    resolveHost: typeof resolveHost;
  }
}

export async function resolveHost(hostname: string) {
  return (await lookup(hostname, {all: true})).map(({address}) => address);
}

const GLOBAL_IPV6 = '2000::/3';

function isAllowed(address: string, allowedNetworks: string[]) {
  const ip = ipaddr.process(address);
  const isIn = (network: string) => {
    const [first, bits] = ipaddr.parseCIDR(network);
    return first.kind() === ip.kind() && ip.match(first, bits);
  };
  const isPublic =
    ip.range() === 'unicast' && (ip.kind() === 'ipv4' || isIn(GLOBAL_IPV6));
  return isPublic || allowedNetworks.some(isIn);
}

interface Guard {
  resolveHost: typeof resolveHost;
  settings: Pick<Settings, 'webhookAllowedNetworks'>;
}

/** The only addresses that a connection to this URL may use, or why there are none. */
export async function vetAddresses(
  guard: Guard,
  url: string,
): Promise<string[] | 'unreachable' | 'blocked'> {
  if (!URL.canParse(url)) {
    return 'unreachable';
  }
  const host = new URL(url).hostname.replace(/^\[|\]$/g, '');
  const addresses = isIP(host)
    ? [host]
    : await guard.resolveHost(host).catch(() => []);
  if (addresses.length === 0) {
    return 'unreachable';
  }
  const networks = guard.settings.webhookAllowedNetworks;
  return addresses.every(address => isAllowed(address, networks))
    ? addresses
    : 'blocked';
}
