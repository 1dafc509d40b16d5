/** Hides an input's own text. Android reads the value of 'transparent', 0, as no colour and draws black. */
export const TRANSPARENT_TEXT_COLOR = '#FFFFFF00';
