export { BackupScreen as default } from '../../features/sync/backup-screen';
