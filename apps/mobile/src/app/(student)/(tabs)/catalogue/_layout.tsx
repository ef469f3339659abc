export { PlainStack as default } from '@/shell/layouts/plain-stack';

export const unstable_settings = { anchor: 'index' };
