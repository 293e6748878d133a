export type PhotoSource = 'camera' | 'gallery';

export type PickOutcome = 'kept' | 'cancelled' | 'camera_refused' | 'unreadable';

/** The photos of posts that are not sent yet. Records hold a photo's id and never its path, which changes when iOS updates the app. */
export type Photos = {
  /** Lets the user take or choose a photo, and keeps it under this id as a small, upright JPEG without metadata. */
  pick(source: PhotoSource, id: string): Promise<PickOutcome>;
  /** The same for a photo that was being taken when Android ended the app. */
  recover(id: string): Promise<PickOutcome>;
  /** The JPEG in base64, or null if it is gone. */
  read(id: string): Promise<string | null>;
  list(): Promise<string[]>;
  remove(id: string): Promise<void>;
  /** Removes every photo and every cached copy. */
  clear(): Promise<void>;
};
