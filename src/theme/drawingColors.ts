import type {BandColor} from '../models/colorBand';

export const bandColors: Record<BandColor, string> = {
  pink: '#F9A8D4',
  silver: '#C0C6CE',
  gold: '#C9A227',
  black: '#111111',
  brown: '#7B4526',
  red: '#DC2626',
  orange: '#F97316',
  yellow: '#FDE047',
  green: '#16A34A',
  blue: '#2563EB',
  violet: '#9333EA',
  grey: '#7A7F87',
  white: '#FFFFFF',
};

export const drawingColors = {
  resistorBody: '#E6CFA3',
  precisionResistorBody: '#9CCBEA',
  inductorBody: '#7FD1B9',
  chipBody: '#0A0A0A',
  ceramicBody: '#E9A45B',
  lead: '#94A3B8',
  copper: '#E08D55',
  highlight: '#FFFFFF',
  shadow: '#000000',
} as const;
