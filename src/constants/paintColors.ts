import type { ColourFamily } from '../../common/catalogs/colours';

/** How each family of car paint is drawn. Black is lightened to show on the dark background. */
export const PAINT_COLORS: Record<ColourFamily, string> = {
  white: '#EEF1F7',
  black: '#3B4152',
  grey: '#7B8394',
  silver: '#B3BCCB',
  blue: '#4F83D1',
  red: '#D1525F',
  green: '#6BA394',
  yellow: '#E8C85A',
  orange: '#E8914F',
  brown: '#93705A',
  purple: '#9478C9',
  pink: '#E8A3BD',
  gold: '#CDB58A',
  beige: '#DDD2BC',
};
