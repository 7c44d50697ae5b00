export { AskParentScreen as default } from '../../features/consent/ask-parent-screen';
