export const EMAIL = {
  name: 'email',
  label: 'Email',
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
};

export const currentPassword = (name, label) => ({
  name,
  label,
  secret: true,
  autoComplete: 'current-password',
});

export const newPassword = (name, label) => ({
  name,
  label,
  secret: true,
  autoComplete: 'new-password',
  hint: 'At least 8 characters.',
});
