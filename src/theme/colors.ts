export const colors = {
  background: '#0F172A',
  card: '#1E293B',
  /** Takes only `text`; the other text colors fall below 7:1 on it. */
  raised: '#334155',
  resultCard: '#112531',
  cardEdge: '#1E3A8A',
  divider: '#334155',
  controlBorder: '#64748B',
  raisedBorder: '#94A3B8',
  scrim: '#020617B3',

  text: '#F1F5F9',
  secondaryText: '#CBD5E1',
  textOnFill: '#020617',
  accent: '#A5B4FC',
  input: '#93C5FD',
  success: '#34D399',
  warning: '#FBBF24',
  danger: '#FDA4AF',
} as const;

export type ColorName = keyof typeof colors;

/** Returns the translucent fill of a tile whose icon has `color`. */
export function getTint(color: ColorName): string {
  return `${colors[color]}1F`;
}
