import type { Locality } from '@/shared/domain/district';
import type { Point } from '@stillgrass/contract/point';

export type Locator = {
  isAllowed(): Promise<boolean>;
  askPermission(): Promise<boolean>;
  /** Null when there is no fix in time. */
  findPosition(): Promise<Point | null>;
};

/** The device's own geocoder. It needs a network, and on Android the location permission: without them both calls reject. */
export type Geocoder = {
  findLocality(point: Point): Promise<Locality | null>;
  search(name: string): Promise<Point[]>;
};
