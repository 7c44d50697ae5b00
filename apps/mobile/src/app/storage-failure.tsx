export { StorageFailureScreen as default } from '../features/failures/storage-failure-screen';
