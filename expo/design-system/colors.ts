// On page, card and track, the text, action, danger and ai colours reach 4.5:1. The nutrient,
// water and goal colours reach 3:1: they are for rings and bars, not for text.

export const lightColors = {
  page: '#F6F3EC',
  card: '#FFFDF7',
  track: '#E9E4DA',
  outline: '#CFC8B9',
  text: '#1C1C1A',
  textSecondary: '#59625A',
  action: '#355E52',
  onAction: '#FFFDF7',
  actionSurface: '#E1E9DE',
  danger: '#8E3B33',
  dangerSurface: '#F4E2DC',
  ai: '#374E98',
  aiSurface: '#E6E8F2',
  protein: '#C05238',
  carbs: '#2A8773',
  fat: '#A36A12',
  water: '#3C7CA6',
  withinGoal: '#52864B',
  overGoal: '#A87414',
  farOverGoal: '#A8645E',
  scrim: '#1C1C1A66',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  page: '#1D1913',
  card: '#28231B',
  track: '#353025',
  outline: '#524B3C',
  text: '#F3EFE6',
  textSecondary: '#B5B0A4',
  action: '#A9C6AE',
  onAction: '#16241F',
  actionSurface: '#2F3A2F',
  danger: '#E5AEA6',
  dangerSurface: '#402723',
  ai: '#ADBAE9',
  aiSurface: '#2A2D3D',
  protein: '#E07F66',
  carbs: '#64C7B0',
  fat: '#E0A850',
  water: '#7AB3D6',
  withinGoal: '#8EBB87',
  overGoal: '#EBB44A',
  farOverGoal: '#D18076',
  scrim: '#000000A6',
};
