import { useMutation } from '@tanstack/react-query';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import { LockSimpleOpenIcon } from 'phosphor-react-native/src/icons/LockSimpleOpen';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../../data/services-context';
import { useToday } from '../../../data/use-current-time';
import { PDF_PAGE } from '../../../ports/data-export-ports';
import { Button } from '../../../ui/button';
import { paperColors } from '../../../ui/colors';
import { PageHeading } from '../../../ui/headings';
import { IconLine } from '../../../ui/icon-line';
import { Notice } from '../../../ui/notice';
import { Screen } from '../../../ui/screen';
import { radii, shadows, spacing } from '../../../ui/tokens';
import { usePinConfirmation } from '../../app-lock/use-pin-confirmation';
import { useExportDirectories } from '../use-export-directories';

export function SummaryPreviewView({ html, onBack }: { html: string; onBack: () => void }) {
  const { t } = useTranslation('data-export');
  const { HtmlPreview } = useServices();
  const fileName = `summary-${useToday()}.pdf`;
  const { createDirectory } = useExportDirectories();
  const { confirmWithPin, pinSheet } = usePinConfirmation();
  const share = useMutation({
    networkMode: 'always',
    async mutationFn() {
      const directory = createDirectory();
      await directory.printPdf(fileName, html);
      await directory.shareFile(fileName);
    },
  });
  const confirmShare = () => confirmWithPin({ message: t('pinMessage'), onConfirm: () => share.mutate() });

  return (
    <Screen
      title={t('summary.title')}
      hasPageHeading
      onBack={onBack}
      contentStyle={styles.content}
      footer={<Button label={t('ready.share')} icon={ExportIcon} loading={share.isPending} onPress={confirmShare} />}
    >
      {share.isError && <Notice kind="error" message={t('failed')} />}
      <PageHeading variant="title" title={t('summary.previewTitle')} message={t('summary.previewMessage')} />
      <IconLine icon={LockSimpleOpenIcon}>{t('facts.unlocked')}</IconLine>
      <View style={styles.page}>
        <HtmlPreview html={html} label={t('summary.previewLabel')} />
      </View>
      {pinSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
  page: {
    ...shadows.paper,
    marginHorizontal: spacing.md,
    aspectRatio: PDF_PAGE.width / PDF_PAGE.height,
    borderRadius: radii.xs,
    overflow: 'hidden',
    backgroundColor: paperColors.plain,
  },
});
