export { TakesScreen as default } from '../takes/list/takes-screen';
