/** For a part that appears both on the screen's background and on a card or sheet. */
export const BACKGROUND_CLASSES = { surface: 'bg-surface', background: 'bg-background' };

export type Background = keyof typeof BACKGROUND_CLASSES;
