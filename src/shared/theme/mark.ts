/** The app's mark: tall grass standing in still water. `Logo` and the icon files both draw it from here. */
export const mark = {
  /** The side of the square that the shapes lie in, and the radius of its corners when it is drawn as a tile. */
  side: 100,
  corner: 24,
  shapes: [
    // Three blades.
    'M47 68C43.5 47 47 28 59 14C54 31 52.5 49 53 68Z',
    'M39 67C37.5 53 33 41 25 31C37 38 43 50 44.5 68Z',
    'M55.5 68C56 50 63 36 77 28C67.5 39 62.5 52 61 67Z',
    // Two ripples around them.
    'M34 60.5C28 62 25 64 25 66.5C25 72 36 76.5 50 76.5S75 72 75 66.5C75 64 72 62 66.5 60.5C69 62 70 63.5 70 65C70 69 61 72.2 50 72.2S30 69 30 65C30 63.5 31.5 62 34 60.5Z',
    'M15 68C19 76.5 33 81.8 50 81.8S81 76.5 85 68C84 78.5 69 86 50 86S16 78.5 15 68Z',
  ],
};
