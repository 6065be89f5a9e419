import { isIPv6 } from 'node:net';

const IPV6_GROUP_COUNT = 8;
const IPV6_PREFIX_GROUP_COUNT = 4;

function expandIpv6Groups(address: string): string[] {
  const [head = [], tail = []] = address
    .split('::')
    .map((part) => part.split(':').filter((group) => group !== ''));
  const omittedGroups = Array<string>(IPV6_GROUP_COUNT - head.length - tail.length).fill('0');
  return [...head, ...omittedGroups, ...tail];
}

/** Returns the rate limit key of `ipAddress`. One IPv6 client controls a whole /64 prefix. */
export function getClientKey(ipAddress: string): string {
  // A dual-stack socket reports an IPv4 client as ::ffff:192.0.2.1.
  if (!isIPv6(ipAddress) || ipAddress.includes('.')) {
    return ipAddress;
  }
  return expandIpv6Groups(ipAddress).slice(0, IPV6_PREFIX_GROUP_COUNT).join(':');
}
