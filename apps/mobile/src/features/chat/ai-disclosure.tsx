import { useTranslation } from 'react-i18next';
import { Notice } from '../../ui/notice';

export function AiDisclosure() {
  const { t } = useTranslation('chat');
  return <Notice title={t('disclosure.title')} message={t('disclosure.message')} />;
}
