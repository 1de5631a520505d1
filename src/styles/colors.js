const sharedColors = {
  primary: '#2563EB',
  confirm: '#047857',
  confirmProgress: '#064E3B',
  destructive: '#DC2626',
  onSolid: '#FFFFFF',
  onSolidSecondary: '#D1D5DB',
  camera: '#111827',
  cameraFrame: '#34D399',
  backdrop: 'rgba(0, 0, 0, 0.55)',
  transparent: 'transparent',
};

export const lightPalette = {
  colors: {
    ...sharedColors,
    screen: '#F9FAFB',
    surface: '#FFFFFF',
    fill: '#F3F4F6',
    divider: '#E5E7EB',
    inputBorder: '#D1D5DB',
    text: '#1C1C1E',
    textSecondary: '#6B7280',
    textOnFill: '#4B5563',
    accent: '#2563EB',
    mutedBar: '#BFDBFE',
  },
  tones: {
    info: { tint: '#EFF6FF', text: '#1D4ED8' },
    success: { tint: '#D1FAE5', text: '#065F46' },
    warning: { tint: '#FEF3C7', text: '#92400E' },
    error: { tint: '#FEE2E2', text: '#B91C1C' },
    neutral: { tint: '#F3F4F6', text: '#4B5563' },
  },
  categoryTones: [
    { tint: '#D1FAE5', text: '#065F46' },
    { tint: '#FEF3C7', text: '#92400E' },
    { tint: '#EDE9FE', text: '#5B21B6' },
    { tint: '#DBEAFE', text: '#1E40AF' },
    { tint: '#FCE7F3', text: '#9D174D' },
    { tint: '#CFFAFE', text: '#155E75' },
  ],
};

export const darkPalette = {
  colors: {
    ...sharedColors,
    screen: '#0B0B0C',
    surface: '#1F1F22',
    fill: '#2E2E32',
    divider: '#2E2E32',
    inputBorder: '#4B5563',
    text: '#F3F4F6',
    textSecondary: '#9CA3AF',
    textOnFill: '#D1D5DB',
    accent: '#60A5FA',
    mutedBar: '#1E3A8A',
  },
  tones: {
    info: { tint: '#172554', text: '#93C5FD' },
    success: { tint: '#052E22', text: '#6EE7B7' },
    warning: { tint: '#3B2506', text: '#FCD34D' },
    error: { tint: '#450A0A', text: '#FCA5A5' },
    neutral: { tint: '#2E2E32', text: '#D1D5DB' },
  },
  categoryTones: [
    { tint: '#064E3B', text: '#6EE7B7' },
    { tint: '#4A2F08', text: '#FCD34D' },
    { tint: '#2E1065', text: '#C4B5FD' },
    { tint: '#172554', text: '#93C5FD' },
    { tint: '#500724', text: '#F9A8D4' },
    { tint: '#083344', text: '#67E8F9' },
  ],
};
