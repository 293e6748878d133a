export type Direction = 'ltr' | 'rtl';

/** What the device's own settings say about its user. */
export type RegionalSettings = {
  /** BCP 47 tags, the preferred one first. */
  languageTags: string[];
  regionCode: string | null;
  usesFahrenheit: boolean;
  /** 0 is Sunday. */
  firstWeekday: number;
  /** Null where the device leaves it to the language. */
  uses24HourClock: boolean | null;
};

export type System = {
  newId(): string;
  readRegionalSettings(): RegionalSettings;
  /** Reports the state now and at every change, until the returned function is called. */
  watchConnection(listener: (online: boolean) => void): () => void;
  openLink(url: string): Promise<void>;
  openSettings(): Promise<void>;
  /** Removes the stored map tiles and photos, which show where the user has looked. */
  clearCaches(): Promise<void>;
  /** Lays the app out in this direction. A phone reloads the app to do so: save first. */
  applyDirection(direction: Direction): Promise<void>;
};
