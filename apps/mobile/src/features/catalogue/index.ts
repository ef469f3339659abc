export { CatalogueScreen } from './browse/catalogue-screen';
export { CoursePage } from './page/course-page';
