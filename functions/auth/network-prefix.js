import { isIPv6 } from 'node:net'

const IPV6_GROUP_COUNT = 8
const PREFIX_GROUP_COUNT = 4

// The part of an IP address that identifies one subscriber: all of an IPv4 address, and the /64 of an IPv6 address.
export function getNetworkPrefix (address) {
  // An IPv4-mapped address, such as ::ffff:192.0.2.1, counts as IPv4.
  if (!isIPv6(address) || address.includes('.')) return address
  const [head, tail = []] = address.split('::').map((groups) => groups.split(':').filter(Boolean))
  const omittedGroups = Array(IPV6_GROUP_COUNT - head.length - tail.length).fill('0')
  return [...head, ...omittedGroups, ...tail].slice(0, PREFIX_GROUP_COUNT).join(':')
}
