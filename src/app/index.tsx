export { ScriptsScreen as default } from '../scripts/scripts-screen';
