/** A phone takes the tabs that are out of view off the screen. A browser only covers them, so the Tab key would walk through them. */
export function keepKeyboardInView(): void {
  addEventListener('keydown', ({ key }) => key === 'Tab' && skipHiddenOnce(), { capture: true });
}

function skipHiddenOnce() {
  const hidden = document.querySelectorAll('[aria-hidden="true"]');
  const setInert = (inert: boolean) => hidden.forEach((element) => element.toggleAttribute('inert', inert));
  setInert(true);
  setTimeout(setInert, 0, false);
}
