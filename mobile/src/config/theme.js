// Every colour in the app is here. Fills keep the brand's values; the `Text` twins reach 4.5:1 on card and page.
const light = {
  primary: '#005B96',
  onPrimary: '#FFFFFF',
  primarySoft: '#E6F1F9',
  accent: '#00A6FB',
  header: '#005B96',
  onHeader: '#FFFFFF',
  page: '#F8FAFC',
  card: '#FFFFFF',
  border: '#E5E7EB',
  divider: '#F3F4F6',
  control: '#8A919E',
  text: '#111827',
  muted: '#6B7280',
  call: '#059669',
  callText: '#047857',
  callSoft: '#E3F7EE',
  put: '#DC2626',
  putText: '#B91C1C',
  putSoft: '#FDECEC',
  warning: '#D97706',
  warningText: '#A14A08',
  warningSoft: '#FEF3DC',
  flip: '#6D28D9',
  flipSoft: '#F1EAFE',
  inTheMoney: '#E7F1FB',
  cursor: 'rgba(17, 24, 39, 0.07)',
  painZone: 'rgba(245, 158, 11, 0.14)',
  backdrop: 'rgba(0, 0, 0, 0.45)',
  lines: ['#005B96', '#D97706', '#7C3AED', '#0E7490', '#BE185D', '#4D7C0F'],
}

const dark = {
  primary: '#5CB8F5',
  onPrimary: '#06202F',
  primarySoft: '#143149',
  accent: '#00A6FB',
  header: '#0A3A5C',
  onHeader: '#FFFFFF',
  page: '#0B1220',
  card: '#131C2E',
  border: '#2A364B',
  divider: '#1D283B',
  control: '#66738A',
  text: '#F1F5F9',
  muted: '#9CA9BD',
  call: '#10B981',
  callText: '#34D399',
  callSoft: '#11382F',
  put: '#F05252',
  putText: '#FB8585',
  putSoft: '#42202A',
  warning: '#F59E0B',
  warningText: '#FBBF24',
  warningSoft: '#3A2E17',
  flip: '#C4B0FC',
  flipSoft: '#2D2552',
  inTheMoney: '#18263D',
  cursor: 'rgba(241, 245, 249, 0.1)',
  painZone: 'rgba(245, 158, 11, 0.17)',
  backdrop: 'rgba(0, 0, 0, 0.45)',
  lines: ['#5CB8F5', '#FBBF24', '#B79CFB', '#22D3EE', '#F472B6', '#A3E635'],
}

// Gains share the colour of calls, and losses that of puts.
export const THEMES = { light: { dark: false, colors: light }, dark: { dark: true, colors: dark } }

// One family a weight, since Android does not pick a bundled font by `fontWeight`. Plex's digits are tabular.
export const FONTS = {
  regular: 'IBMPlexSans-Regular',
  medium: 'IBMPlexSans-SemiBold',
  bold: 'IBMPlexSans-Bold',
}

export const TYPE = {
  display: { fontFamily: FONTS.bold, fontSize: 24, lineHeight: 30 },
  figure: { fontFamily: FONTS.bold, fontSize: 18, lineHeight: 24 },
  title: { fontFamily: FONTS.bold, fontSize: 17, lineHeight: 22 },
  strong: { fontFamily: FONTS.medium, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  cellStrong: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 18 },
  cell: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: FONTS.bold,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 0.3,
    textTransform: 'uppercase',
  },
  badge: { fontFamily: FONTS.medium, fontSize: 11, lineHeight: 15 },
  footnote: { fontFamily: FONTS.regular, fontSize: 11, lineHeight: 15 },
  columnHead: { fontFamily: FONTS.bold, fontSize: 10, lineHeight: 14, textTransform: 'uppercase' },
}

// The most that the system's text size multiplies any of these.
export const LARGEST_TEXT = 2

export const SPACE = { page: 16, gap: 12, card: 12 }
export const RADIUS = { card: 12, button: 10, sheet: 20 }
export const TOUCH_TARGET = 44
export const PRESSED = { opacity: 0.6 }
export const DISABLED = { opacity: 0.35 }
