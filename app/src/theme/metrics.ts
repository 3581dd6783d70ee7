export const space = { xs: 5, s: 10, m: 15, l: 20, xl: 30 } as const;

export const radius = { sheet: 40, panel: 30, card: 20, chip: 10 } as const;

/** The least height and width of anything that can be tapped. */
export const TOUCH = 44;

/** Centres a column of readable width on a wide screen. */
export const column = { width: '100%', maxWidth: 720, alignSelf: 'center' } as const;
