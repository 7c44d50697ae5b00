import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/button';
import { useTheme } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import { useBillingStore } from './use-billing-store';
import { useCheckout } from './use-checkout';
import { useOffer } from './use-offer';

const LINK_PROPS = { variant: 'link', size: 'small' } as const;

export function OfferLinks({ onEnterSchoolCode }: { onEnterSchoolCode?: () => void }) {
  const { t } = useTranslation('premium');
  const { isLargeText } = useTheme();
  const { isStoreEnabled } = useBillingStore();
  const hasSchoolGrant = useOffer('premium').activeGrants.some(({ source }) => source === 'school');
  const schoolCodeLabel = t(hasSchoolGrant ? 'actions.newSchoolCode' : 'actions.schoolCode');
  const { restorePurchases, isRestoring } = useCheckout();
  const rowStyle = [styles.row, { columnGap: isLargeText ? spacing.xxxl : spacing.lg }];
  return (
    <View style={[rowStyle, styles.links]}>
      {onEnterSchoolCode && <Button {...LINK_PROPS} label={schoolCodeLabel} onPress={onEnterSchoolCode} />}
      {/* These links wrap as a group, so that none is left alone on a row. */}
      <View style={rowStyle}>
        {isStoreEnabled && (
          <Button {...LINK_PROPS} label={t('actions.restore')} loading={isRestoring} onPress={restorePurchases} />
        )}
        <Button {...LINK_PROPS} label={t('actions.terms')} onPress={() => router.push('/legal/terms')} />
        <Button {...LINK_PROPS} label={t('actions.privacy')} onPress={() => router.push('/legal/privacy')} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', maxWidth: '100%' },
  links: {
    // The touch targets are taller than their text and supply the vertical spacing.
    marginTop: -spacing.sm,
    marginBottom: -spacing.md,
  },
});
