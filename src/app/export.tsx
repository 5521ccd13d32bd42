export { ExportScreen as default } from '../features/transfer/export/export-screen';
