/** Side length of the square that `LOGO_PATH` is drawn in. */
export const LOGO_VIEW_BOX_SIZE = 100;

function buildCirclePath(centerX: number, centerY: number, radius: number): string {
  const halfArc = `a${radius} ${radius} 0 1 0`;
  return `M${centerX - radius} ${centerY}${halfArc} ${2 * radius} 0${halfArc} ${-2 * radius} 0z`;
}

const BUBBLE_PATH =
  'M21 27A17 17 0 0 1 45 15A18.5 18.5 0 0 1 76 20A17 17 0 0 1 87.5 47A16.5 16.5 0 0 1 68 68A18.5 18.5 0 0 1 39 68A16 16 0 0 1 18 52A14 14 0 0 1 21 27z';

const PLUS_PATH =
  'M47 29a5 5 0 0 1 10 0v8h8a5 5 0 0 1 0 10h-8v8a5 5 0 0 1-10 0v-8h-8a5 5 0 0 1 0-10h8z';

/** A thought bubble with a plus cut out of it. Fill it with the `evenodd` rule. */
export const LOGO_PATH = [
  BUBBLE_PATH,
  PLUS_PATH,
  buildCirclePath(27, 80, 7.5),
  buildCirclePath(14, 88, 4),
].join('');
