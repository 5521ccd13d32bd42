export { BackupScreen as default } from '../features/transfer/backup/backup-screen';
