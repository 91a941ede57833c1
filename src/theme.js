export const colors = {
  page: '#0f172a',
  card: '#1e293b',
  border: '#334155',
  outline: '#7c8ba1',
  text: '#f8fafc',
  softText: '#cbd5e1',
  mutedText: '#94a3b8',
  action: '#2563eb',
  accent: '#60a5fa',
  alarm: '#b91c1c',
  onFill: '#ffffff',
};

export const tones = {
  neutral: { text: colors.softText, fill: colors.border, border: '#475569' },
  well: { text: '#6ee7b7', fill: '#064e3b', border: '#047857' },
  caution: { text: '#fcd34d', fill: '#422006', border: '#854d0e' },
  trouble: { text: '#fca5a5', fill: '#450a0a', border: '#991b1b' },
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const radius = { control: 8, card: 12, pill: 999 };

export const TOUCH_TARGET_PT = 48;

// Text that does not scroll away must leave room for the text that does.
export const MAX_PINNED_TEXT_SCALE = 1.4;

export const MAX_CONTENT_WIDTH_PT = 640;

export const pressedStyle = { opacity: 0.7 };

const figures = { fontVariant: ['tabular-nums'] };

export const typography = {
  rate: {
    ...figures,
    fontSize: 68,
    fontWeight: '700',
    letterSpacing: -2,
    color: colors.text,
  },
  figure: { ...figures, fontSize: 28, fontWeight: '700', color: colors.text },
  title: {
    fontSize: 24,
    fontWeight: '700',
    letterSpacing: -0.5,
    color: colors.text,
  },
  strong: {
    ...figures,
    fontSize: 16,
    lineHeight: 22,
    fontWeight: '600',
    color: colors.text,
  },
  body: { fontSize: 15, lineHeight: 22, color: colors.softText },
  label: {
    fontSize: 14,
    lineHeight: 20,
    fontWeight: '600',
    color: colors.softText,
  },
  caption: {
    ...figures,
    fontSize: 13,
    lineHeight: 18,
    color: colors.mutedText,
  },
  cardTitle: {
    fontSize: 12,
    fontWeight: '700',
    letterSpacing: 0.8,
    textTransform: 'uppercase',
    color: colors.mutedText,
  },
};
