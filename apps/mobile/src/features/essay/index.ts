export { EssayRow } from './essay-row';
export { EssayScreen } from './essay-screen';
