import { ImageIcon } from 'phosphor-react-native/src/icons/Image';
import { ImageBrokenIcon } from 'phosphor-react-native/src/icons/ImageBroken';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { VideoCameraSlashIcon } from 'phosphor-react-native/src/icons/VideoCameraSlash';
import { useTranslation } from 'react-i18next';
import { IconLine } from '../../ui/icon-line';
import { Column } from '../../ui/layout';
import type { ImportFile } from './read-import-file';

/** Says what comes with the entries, and what does not. */
export function ImportFacts({ source, entries, photoByName }: Pick<ImportFile, 'source' | 'entries' | 'photoByName'>) {
  const { t } = useTranslation('data-import');
  if (source === 'daylio') return <IconLine icon={ImageBrokenIcon}>{t('facts.daylioMedia')}</IconLine>;

  const photoNames = entries.flatMap((entry) => entry.photoNames);
  const photoCount = photoNames.filter((name) => photoByName.has(name)).length;
  const missingPhotoCount = photoNames.length - photoCount;
  const omittedCount = entries.reduce((sum, { omittedMediaCount }) => sum + omittedMediaCount, 0);
  return (
    <Column gap="md">
      {photoCount > 0 && <IconLine icon={ImageIcon}>{t('facts.photos', { count: photoCount })}</IconLine>}
      {missingPhotoCount > 0 && (
        <IconLine icon={ImageBrokenIcon}>{t('facts.missingPhotos', { count: missingPhotoCount })}</IconLine>
      )}
      {omittedCount > 0 && (
        <IconLine icon={VideoCameraSlashIcon}>{t('facts.omittedMedia', { count: omittedCount })}</IconLine>
      )}
      <IconLine icon={MapPinIcon}>{t('facts.metadata')}</IconLine>
    </Column>
  );
}
