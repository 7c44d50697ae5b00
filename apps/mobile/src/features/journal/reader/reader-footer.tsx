import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { ListMagnifyingGlassIcon } from 'phosphor-react-native/src/icons/ListMagnifyingGlass';
import { NotePencilIcon } from 'phosphor-react-native/src/icons/NotePencil';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../../i18n/use-formatters';
import { useAnnouncement } from '../../../ui/announce';
import { IconButton } from '../../../ui/icon-button';
import { Column } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { useTheme } from '../../../ui/theme';
import { useIsNarrowWindow } from '../../../ui/use-is-narrow-window';
import type { TurnDirection } from '../page-curl/curl-geometry';

interface ReaderFooterProps {
  pageIndex: number;
  pageCount: number;
  isReadOnly: boolean;
  onTurn: (direction: TurnDirection) => void;
  onShowList: () => void;
  onWrite: () => void;
}

export function ReaderFooter({ pageIndex, pageCount, isReadOnly, onTurn, onShowList, onWrite }: ReaderFooterProps) {
  const { t } = useTranslation('journal');
  const { formatNumber } = useFormatters();
  const { isLargeText } = useTheme();
  const hasHint = !useIsNarrowWindow() && !isLargeText && pageCount > 1;
  const position = t('reader.position', { number: formatNumber(pageIndex + 1), total: formatNumber(pageCount) });
  useAnnouncement(position);

  const positionText = (
    <Text variant="label" align="center">
      {position}
    </Text>
  );

  return (
    <Column>
      {isLargeText && positionText}
      <View style={styles.footer}>
        <IconButton
          icon={CaretLeftIcon}
          label={t('reader.previous')}
          disabled={pageIndex === 0}
          onPress={() => onTurn(-1)}
        />
        <IconButton variant="plain" icon={ListMagnifyingGlassIcon} label={t('reader.showList')} onPress={onShowList} />
        {!isLargeText && (
          <View style={styles.position}>
            {positionText}
            {hasHint && (
              <Text variant="caption" color="textSecondary" align="center">
                {t('reader.hint')}
              </Text>
            )}
          </View>
        )}
        <IconButton
          variant="plain"
          icon={NotePencilIcon}
          label={t('writePage')}
          disabled={isReadOnly}
          onPress={onWrite}
        />
        <IconButton
          icon={CaretRightIcon}
          label={t('reader.next')}
          disabled={pageIndex === pageCount - 1}
          onPress={() => onTurn(1)}
        />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  position: { flex: 1 },
});
