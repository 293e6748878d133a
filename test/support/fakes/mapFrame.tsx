import { useEffect, useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

import type { MapFrameProps } from '@/shared/services/mapFrame';

/** A frame with no page in it. It keeps what the app sends, and lets a test speak for the newest page. */
export function createFakeMapFrame() {
  const pages = [];

  function MapFrame({ ref, label, onMessage }: MapFrameProps) {
    const [page] = useState(createPage);
    useImperativeHandle(ref, () => ({ send: page.receive }), [page]);
    useEffect(() => page.listen(onMessage), [page, onMessage]);
    useEffect(() => {
      pages.push(page);
      page.load();
      return () => void pages.splice(pages.indexOf(page), 1);
    }, [page]);
    return <View aria-label={label} />;
  }

  return { MapFrame, page: () => pages.at(-1) };
}

function createPage() {
  let listener;
  const page = {
    received: [],
    markers: new Map(),
    listen(next) {
      listener = next;
    },
    post: (message) => listener(JSON.stringify(message)),
    /** Starts with nothing, as the page does at first and after its process has died. */
    load() {
      page.received = [];
      page.markers.clear();
      page.post({ type: 'ready' });
    },
    receive(text) {
      const message = JSON.parse(text);
      page.received.push(message);
      if (message.type !== 'markers') return;
      message.remove.forEach((id) => page.markers.delete(id));
      message.put.forEach((marker) => page.markers.set(marker.id, marker));
    },
  };
  return page;
}
