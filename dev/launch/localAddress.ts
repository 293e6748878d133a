import type { NetworkInterfaceInfo } from 'node:os';

/** Home Wi-Fi first: the other private ranges are more often a VPN's or a container bridge's. */
const PRIVATE_RANGES = [/^192\.168\./, /^10\./, /^172\.(1[6-9]|2\d|3[01])\./];

/** This computer's address on the local network. A public one is never chosen unasked. */
export function localAddressAmong(interfaces: NodeJS.Dict<Pick<NetworkInterfaceInfo, 'address'>[]>): string {
  const addresses = Object.values(interfaces).flatMap((list = []) => list.map(({ address }) => address));
  const [best] = PRIVATE_RANGES.flatMap((range) => addresses.filter((address) => range.test(address)));
  if (!best)
    throw new Error("This computer is on no local network.\nJoin the phone's Wi-Fi, or set HOST to an address that the phone can reach.");
  return best;
}
