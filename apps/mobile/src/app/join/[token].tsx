export { JoinLinkScreen as default } from '../../features/shared-books/join-link-screen';
