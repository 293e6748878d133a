import type { Locality } from '@/shared/domain/district';
import type { Point } from '@stillgrass/contract/point';

/** A rough fix, as "approximate location" gives, may be kilometres out. */
export type Fix = Point & { isRough?: boolean };

export type Locator = {
  /** The phone's own switch for all apps. With `ask`, Android first offers to turn it on. */
  isSwitchedOn(options: { ask: boolean }): Promise<boolean>;
  isAllowed(): Promise<boolean>;
  askPermission(): Promise<boolean>;
  /** Null when there is no fix in time. */
  findPosition(): Promise<Fix | null>;
};

/** The device's own geocoder. It needs a network, and on Android the location permission: without them both calls reject. */
export type Geocoder = {
  findLocality(point: Point): Promise<Locality | null>;
  search(name: string): Promise<Point[]>;
};
