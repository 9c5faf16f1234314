/** Values for the `boxShadow` style. */
export const SHADOW = {
  card: '0 1px 3px rgba(17, 24, 39, 0.06)',
  floating: '0 4px 12px rgba(17, 24, 39, 0.22)',
} as const;

export const BACKDROP_COLOR = 'rgba(3, 7, 18, 0.55)';
