export const lightColors = {
  screenBackground: '#F7F7F8',
  cardBackground: '#FFFFFF',
  controlBackground: '#EDEDF0',
  divider: 'rgba(17, 19, 24, 0.08)',
  progressTrack: '#D9DADF',
  text: '#111318',
  secondaryText: '#454B56',
  captionText: '#646A75',
  actionBackground: '#14161B',
  actionText: '#FFFFFF',
  messageBackground: '#1C1C1E',
  messageText: '#F4F4F5',
  warningText: '#A34A06',
  warningBackground: '#FDF1E0',
  errorText: '#BE2323',
  errorBackground: '#FDECEC',
  successText: '#14703A',
  successBackground: '#E7F5EC',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  screenBackground: '#101011',
  cardBackground: '#1C1C1E',
  controlBackground: '#2A2A2D',
  divider: 'rgba(255, 255, 255, 0.08)',
  progressTrack: '#3D3D42',
  text: '#F3F4F6',
  secondaryText: '#C6CAD2',
  captionText: '#9BA1AB',
  actionBackground: '#F3F4F6',
  actionText: '#111318',
  messageBackground: '#34343A',
  messageText: '#EDEDF0',
  warningText: '#F5B357',
  warningBackground: '#33260F',
  errorText: '#F98D87',
  errorBackground: '#3A1A1A',
  successText: '#63D690',
  successBackground: '#12301E',
};

export const TONES = {
  neutral: { text: 'secondaryText', background: 'controlBackground' },
  warning: { text: 'warningText', background: 'warningBackground' },
  error: { text: 'errorText', background: 'errorBackground' },
  success: { text: 'successText', background: 'successBackground' },
} as const satisfies Record<string, { text: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;
