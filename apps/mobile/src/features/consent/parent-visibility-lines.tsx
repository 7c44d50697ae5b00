import { EyeIcon } from 'phosphor-react-native/src/icons/Eye';
import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import { useTranslation } from 'react-i18next';
import { IconLine } from '../../ui/icon-line';
import { Column } from '../../ui/layout';

export function ParentVisibilityLines() {
  const { t } = useTranslation('consent');
  return (
    <Column>
      <IconLine icon={EyeIcon}>{t('visible')}</IconLine>
      <IconLine icon={EyeSlashIcon}>{t('hidden')}</IconLine>
    </Column>
  );
}
