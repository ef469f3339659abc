export { NotFoundScreen as default } from '@/shell/layouts/fault-screens';
