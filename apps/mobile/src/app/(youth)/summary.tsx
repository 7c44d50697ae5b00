export { SummaryScreen as default } from '../../features/data-export/summary/summary-screen';
