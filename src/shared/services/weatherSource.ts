import type { Point } from '@stillgrass/contract/point';
import type { WeatherSnapshot } from '@stillgrass/contract/weather';

export type WeatherSource = { fetchSnapshot(point: Point): Promise<WeatherSnapshot> };
