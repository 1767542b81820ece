export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };

export const radius = {
  small: 10,
  control: 14,
  card: 16,
  dialog: 24,
  header: 24,
  signIn: 32,
  pill: 999,
};

export const targetSize = { minimum: 48, primary: 56 };
