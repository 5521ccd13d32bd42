export { RestoreScreen as default } from '../features/transfer/backup/restore-screen';
