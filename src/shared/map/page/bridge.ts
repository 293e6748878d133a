import type { AppMessage, PageMessage } from '../messages';

declare const ReactNativeWebView: { postMessage(message: string): void };

export function tellApp(message: PageMessage): void {
  ReactNativeWebView.postMessage(JSON.stringify(message));
}

export function listenToApp(onMessage: (message: AppMessage) => void): void {
  // iOS dispatches on the window and Android on the document, without bubbling. The capture phase hears both.
  window.addEventListener('message', (event) => onMessage(JSON.parse(event.data)), { capture: true });
}
