export const DISCARD_TOKEN_DIALOG = {
  title: 'Discard this token?',
  message: 'It has not been saved, and Supabase shows a token only once.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};
