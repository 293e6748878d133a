import { useEffect, useEffectEvent, useImperativeHandle, useMemo, useRef } from 'react';

import type { MapFrameProps } from '@/shared/services/mapFrame';

/** What react-native-webview puts into every page, so that the same page runs here unchanged. */
const BRIDGE = `<script>window.ReactNativeWebView = { postMessage: (message) => parent.postMessage(message, '/') };</script>`;

export function IframeMapFrame({ ref, html, label, onMessage }: MapFrameProps) {
  const iframe = useRef<HTMLIFrameElement>(null);
  const page = useMemo(() => html.replace('<head>', `<head>${BRIDGE}`), [html]);
  useImperativeHandle(ref, () => ({ send: (message) => iframe.current?.contentWindow?.postMessage(message, '/') }), []);

  const receive = useEffectEvent((event: MessageEvent) => {
    if (event.source === iframe.current?.contentWindow) onMessage(String(event.data));
  });
  useEffect(() => {
    const listener = (event: MessageEvent) => receive(event);
    window.addEventListener('message', listener);
    return () => window.removeEventListener('message', listener);
  }, []);

  return <iframe ref={iframe} title={label} srcDoc={page} style={{ position: 'absolute', width: '100%', height: '100%', border: 0 }} />;
}
