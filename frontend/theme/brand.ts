/** Values that are the same in dark and light. */
export const brand = {
  white: '#FFFFFF',
  black: '#000000',
  violet: '#7B4DFF',
  /** Carries white text. */
  buttonGradient: ['#6A3DF0', '#C0268F'],
  /** Too light for text: only for the mark, highlighted borders and the active tab. */
  decorativeGradient: ['#7B4DFF', '#E63DAD', '#FFB45C'],
} as const;
