export const radii = { card: 28, tile: 24, field: 16, chip: 17, iconTile: 13, sheet: 32, round: 999 };

export const spacing = { screenMargin: 20, cardPadding: 16, gap: 12, smallGap: 8 };

export const sizes = { button: 52, touchTarget: 44, chip: 34, tabBar: 64, recordButton: 68 };

export const durationsMs = { short: 160, medium: 260 };
