const toe = (x: number, y: number, lean: number) =>
  `M${x - lean} ${y + 11}a8.6 11.3 ${lean * 5} 1 1 ${lean * 2} -22a8.6 11.3 ${lean * 5} 1 1 ${-lean * 2} 22Z`;

/** The paw print, in a 100 × 100 box. The app's icon is drawn from it too. */
export const PAW_PATH = [
  toe(17, 45, -4.6),
  toe(38, 24, -1.6),
  toe(62, 24, 1.6),
  toe(83, 45, 4.6),
  'M50 46c9 0 13 7 18 14s11 10 11 17c0 8-7 12-14 11-6-1-9-3-15-3s-9 2-15 3c-7 1-14-3-14-11 0-7 6-10 11-17s9-14 18-14Z',
].join('');
