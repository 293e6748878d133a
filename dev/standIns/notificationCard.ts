import type { LocalNotification } from '@/shared/services/notifier';

const SHOWN_FOR_MS = 8000;

const tray = document.createElement('section');
tray.ariaLabel = 'Preview notifications';
tray.style.cssText = 'position:fixed;top:8px;inset-inline:8px;z-index:10000;max-width:374px;margin:auto;display:grid;gap:6px';

/** Draws a notification over the page for a few seconds, as a phone does. */
export function showNotificationCard({ title, body }: LocalNotification, onTap: () => void) {
  const heading = document.createElement('strong');
  heading.textContent = title;

  const card = document.createElement('button');
  card.dir = 'auto';
  card.style.cssText = `display:grid;gap:2px;padding:12px 16px;border:0;border-radius:18px;cursor:pointer;text-align:start;
    font:14px/1.35 system-ui,sans-serif;color:#fff;background:#2b3136;box-shadow:0 6px 20px #0005`;
  card.append(heading, body);
  card.addEventListener('click', () => {
    clearNotificationCards();
    onTap();
  });

  tray.prepend(card);
  document.body.append(tray);
  setTimeout(() => card.remove(), SHOWN_FOR_MS);
}

export function clearNotificationCards() {
  tray.replaceChildren();
}
