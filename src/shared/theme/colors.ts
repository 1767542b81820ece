export const colors = {
  page: '#f8fafc',
  card: '#ffffff',
  inset: '#f1f5f9',
  border: '#e2e8f0',
  controlBorder: '#cbd5e1',
  inputBorder: '#94a3b8',
  text: '#0f172a',
  textSecondary: '#475569',
  placeholder: '#64748b',
  action: '#2563eb',
  actionTint: '#eff6ff',
  danger: '#dc2626',
  dangerTint: '#fef2f2',
  dangerBorder: '#fecaca',
  pass: '#15803d',
  navy: '#0f1e35',
  onDark: '#ffffff',
  onDarkSecondary: '#cbd5e1',
  onDarkDanger: '#fdb0b0',
  onDarkWarning: '#fde68a',
  onDarkSuccess: '#34d399',
  onDarkInfo: '#60a5fa',
  onDarkFill: 'rgba(255, 255, 255, 0.1)',
  onDarkBorder: 'rgba(255, 255, 255, 0.16)',
  badge: '#f87171',
  scrim: 'rgba(15, 23, 42, 0.6)',
  shadow: 'rgba(15, 23, 42, 0.12)',
  actionShadow: 'rgba(37, 99, 235, 0.28)',
  black: '#000000',
  transparent: 'transparent',
};

/** `text` on `fill` is a status; `accent` is its strip or solid background. */
export const tones = {
  info: { text: '#1d4ed8', fill: '#dbeafe', accent: colors.action },
  success: { text: '#166534', fill: '#dcfce7', accent: colors.pass },
  warning: { text: '#92400e', fill: '#fef3c7', accent: '#d97706' },
  danger: { text: '#b91c1c', fill: '#fee2e2', accent: colors.danger },
  neutral: { text: '#475569', fill: '#e2e8f0', accent: '#64748b' },
};

export type Tone = keyof typeof tones;

export const gradients = {
  header: { stops: [colors.navy, '#1a2e4a', '#1e3a5f'], direction: 'diagonal' },
  signIn: { stops: ['#2563eb', '#1d4ed8', '#1e40af'], direction: 'vertical' },
  button: { stops: ['#2563eb', '#1d4ed8'], direction: 'diagonal' },
  mark: { stops: ['#60a5fa', '#3b82f6'], direction: 'vertical' },
} as const;
