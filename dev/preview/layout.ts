/** A window with no room for the panel shows the bare app. */
export const NARROW_WINDOW = '(max-width: 859px)';

export const PHONES = ['1', '2'] as const;
