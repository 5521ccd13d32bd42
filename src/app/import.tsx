export { ImportScreen as default } from '../features/transfer/import/import-screen';
