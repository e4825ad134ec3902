import { colors } from './colors.js';
import { radii } from './spacing.js';

export const surfaces = {
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
};
