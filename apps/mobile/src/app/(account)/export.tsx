export { ExportScreen as default } from '../../features/data-export/export-screen';
