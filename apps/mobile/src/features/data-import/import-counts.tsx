import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../i18n/use-formatters';
import { Card } from '../../ui/card';
import { Grid } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { spacing } from '../../ui/tokens';

const TINT_BY_KIND = { new: 'breathing', added: 'breathing', present: 'relaxation', skipped: 'study' } as const;

export function ImportCounts({ counts }: { counts: [kind: keyof typeof TINT_BY_KIND, count: number][] }) {
  const { t } = useTranslation('data-import');
  const { isLargeText } = useTheme();
  const { formatNumber } = useFormatters();
  return (
    <Grid columnCount={counts.length} gap="sm">
      {counts.map(([kind, count]) => (
        <Card key={kind} color={count === 0 ? 'surface' : TINT_BY_KIND[kind]} style={styles.tile}>
          <View accessible style={isLargeText && styles.row}>
            <Text variant="title" align="center">
              {formatNumber(count)}
            </Text>
            <Text variant="caption" align="center">
              {t(`counts.${kind}`)}
            </Text>
          </View>
        </Card>
      ))}
    </Grid>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, paddingVertical: spacing.md, paddingHorizontal: spacing.xs },
  row: {
    flexDirection: 'row-reverse',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    alignItems: 'center',
    columnGap: spacing.md,
    paddingHorizontal: spacing.md,
  },
});
