import { PRODUCT_BY_ID, type EntitlementGrant, type SubscriptionDetails } from '@wellness/domain';
import { CalendarCheckIcon } from 'phosphor-react-native/src/icons/CalendarCheck';
import { GiftIcon } from 'phosphor-react-native/src/icons/Gift';
import { GraduationCapIcon } from 'phosphor-react-native/src/icons/GraduationCap';
import { UsersIcon } from 'phosphor-react-native/src/icons/Users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useServices } from '../../data/services-context';
import { useFormatters } from '../../i18n/use-formatters';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { IconDiamond } from '../../ui/diamond';
import type { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toast';
import { spacing } from '../../ui/tokens';

interface SummaryCardProps {
  icon: Icon;
  title: string;
  message: string;
  children?: ReactNode;
}

function SummaryCard({ icon, title, message, children }: SummaryCardProps) {
  return (
    <Card style={styles.card}>
      <Row gap="md" align="flex-start">
        <IconDiamond icon={icon} tint="study" size={44} />
        <Column gap="xxs" style={styles.text}>
          <Text variant="heading">{title}</Text>
          <Text variant="bodySmall" color="textSecondary">
            {message}
          </Text>
        </Column>
      </Row>
      {children}
    </Card>
  );
}

function SubscriptionCard({ store, productId, periodEndsAt, willRenew }: SubscriptionDetails) {
  const { t } = useTranslation('premium');
  const { billing } = useServices();
  const { formatDate } = useFormatters();
  const values = { date: formatDate(periodEndsAt, 'dayMonthYear'), store: t(`stores.${store}`) };
  const instructions = t('grants.otherStore', values);

  function openSettings(): void {
    billing.openSubscriptionSettings(productId).catch(() => showToast({ kind: 'info', message: instructions }));
  }

  return (
    <SummaryCard
      icon={CalendarCheckIcon}
      title={t(`grants.subscription.${PRODUCT_BY_ID[productId].billingPeriod}`)}
      message={t(willRenew ? 'grants.renews' : 'grants.ends', values)}
    >
      {store === billing.storeName ? (
        <Button
          variant="secondary"
          size="small"
          label={t(willRenew ? 'actions.manage' : 'actions.manageCancelled')}
          onPress={openSettings}
        />
      ) : (
        <Text variant="bodySmall">{instructions}</Text>
      )}
    </SummaryCard>
  );
}

function GrantCard({ source, expiresAt, schoolName, subscription }: EntitlementGrant) {
  const { t } = useTranslation('premium');
  const date = useFormatters().formatDate(expiresAt, 'dayMonthYear');

  if (source === 'trial') {
    return (
      <SummaryCard icon={GiftIcon} title={t('grants.trial.title')} message={t('grants.trial.message', { date })} />
    );
  }
  if (schoolName !== null) {
    return <SummaryCard icon={GraduationCapIcon} title={schoolName} message={t('grants.school', { date })} />;
  }
  if (subscription === null) {
    return (
      <SummaryCard
        icon={CalendarCheckIcon}
        title={t('grants.subscription.other')}
        message={t('grants.ends', { date })}
      />
    );
  }
  if (subscription.isFamilyShared) {
    return <SummaryCard icon={UsersIcon} title={t('grants.family.title')} message={t('grants.family.message')} />;
  }
  return <SubscriptionCard {...subscription} />;
}

export function GrantList({ grants }: { grants: EntitlementGrant[] }) {
  const { t } = useTranslation('premium');
  const isPaying = grants.some(({ subscription }) => subscription?.willRenew && !subscription.isFamilyShared);
  const isCoveredBySchool = grants.some(({ source }) => source === 'school');
  return (
    <Column>
      {grants.map((grant, index) => (
        <GrantCard key={index} {...grant} />
      ))}
      {isPaying && isCoveredBySchool && <Notice message={t('grants.alsoCoveredBySchool')} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  text: { flex: 1 },
});
