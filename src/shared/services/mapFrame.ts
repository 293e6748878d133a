import type { Ref } from 'react';

export type MapFrameHandle = {
  /** Nothing is queued: a message sent before the page says that it is ready is lost. */
  send(message: string): void;
};

/** A frame shows the map page, fills its parent, and carries text both ways. It may load the page afresh at any time. */
export type MapFrameProps = {
  ref: Ref<MapFrameHandle>;
  html: string;
  /** The address that the page counts as coming from, which the tile server sees as the Referer. */
  baseUrl: string;
  label: string;
  onMessage(message: string): void;
};
