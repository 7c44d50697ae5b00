import { SAFETY_PLAN_STEPS, type SafetyPlan, type SafetyPlanItem, type SafetyPlanSection } from '@wellness/domain';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { PhoneIcon } from 'phosphor-react-native/src/icons/Phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../ui/card';
import type { Color } from '../../ui/colors';
import { Diamond } from '../../ui/diamond';
import { HandwritingText } from '../../ui/handwriting-text';
import { IconButton } from '../../ui/icon-button';
import { Column, Row } from '../../ui/layout';
import { List, ListRow } from '../../ui/list-row';
import { StickyNote } from '../../ui/sticky-note';
import { Text } from '../../ui/text';
import { ThemeOverride } from '../../ui/theme';
import { layout, spacing } from '../../ui/tokens';
import { LaunchFailureCard } from '../hotlines/launch-failure-card';
import { usePrimaryHotline } from '../hotlines/use-hotlines';
import { useLauncher } from '../hotlines/use-launcher';
import { getSectionTint } from './section-appearance';

interface PlanViewProps {
  plan: SafetyPlan;
  /** Undefined when plan is read-only. */
  onEdit?: (section: SafetyPlanSection) => void;
  cardColor?: Color;
}

interface SectionTitleProps extends Pick<PlanViewProps, 'onEdit'> {
  section: SafetyPlanSection;
  children?: ReactNode;
}

function SectionTitle({ section, onEdit, children }: SectionTitleProps) {
  const { t } = useTranslation('safety-plan');
  const title = t(`sections.${section}.title`);
  return (
    <Row style={styles.titleRow}>
      {children}
      <Text role="heading" variant="heading" style={styles.title}>
        {title}
      </Text>
      {onEdit && (
        <IconButton
          variant="plain"
          icon={PencilSimpleIcon}
          label={t('editItem', { text: title })}
          onPress={() => onEdit(section)}
        />
      )}
    </Row>
  );
}

function StepItem({ text, phoneNumber }: Omit<SafetyPlanItem, 'id'>) {
  const { t } = useTranslation('safety-plan');
  const { dialNumber, failedTarget } = useLauncher();
  if (phoneNumber === undefined) return <Text style={styles.textItem}>{text}</Text>;

  const callButton = (
    <IconButton
      variant="primary"
      icon={PhoneIcon}
      iconWeight="fill"
      label={t('call', { name: text })}
      onPress={() => dialNumber(phoneNumber)}
    />
  );
  return (
    <>
      <ListRow title={text} description={phoneNumber} trailing={callButton} />
      <LaunchFailureCard target={failedTarget} />
    </>
  );
}

function ReasonsNote({ plan, onEdit }: PlanViewProps) {
  const { t } = useTranslation('safety-plan');
  return (
    <StickyNote seed="reasonsForLiving" style={styles.note}>
      <SectionTitle section="reasonsForLiving" onEdit={onEdit} />
      {plan.reasonsForLiving.length === 0 && <Text variant="bodySmall">{t('sections.reasonsForLiving.hint')}</Text>}
      {plan.reasonsForLiving.map(({ id, text, authorName }) => (
        <View key={id} style={styles.reason}>
          <HandwritingText color="textPrimary">{text}</HandwritingText>
          {authorName !== undefined && (
            <Text variant="caption" align="right">
              {t('noteAuthor', { name: authorName })}
            </Text>
          )}
        </View>
      ))}
    </StickyNote>
  );
}

export function PlanView({ plan, onEdit, cardColor = 'surfaceRaised' }: PlanViewProps) {
  const { t } = useTranslation('safety-plan');
  const hotline = usePrimaryHotline();
  return (
    <Column gap="md">
      <ReasonsNote plan={plan} onEdit={onEdit} />
      {SAFETY_PLAN_STEPS.map((step, index) => (
        <Card key={step} color={cardColor} style={styles.card}>
          <SectionTitle section={step} onEdit={onEdit}>
            <ThemeOverride colorScheme="light">
              <Diamond size={36} color={getSectionTint(step)}>
                <Text variant="label" weight="bold" maxScale={1.3}>
                  {index + 1}
                </Text>
              </Diamond>
            </ThemeOverride>
          </SectionTitle>
          <List>
            {plan[step].length === 0 && (
              <Text variant="bodySmall" color="textSecondary" style={styles.textItem}>
                {t(`sections.${step}.hint`)}
              </Text>
            )}
            {plan[step].map((item) => (
              <StepItem key={item.id} {...item} />
            ))}
            {step === 'professionals' && <StepItem text={hotline.name} phoneNumber={hotline.phoneNumber} />}
          </List>
        </Card>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.sm },
  note: { marginVertical: spacing.sm },
  reason: { marginBottom: spacing.sm },
  titleRow: { minHeight: layout.minTouchTarget },
  title: { flex: 1, paddingVertical: spacing.xs },
  textItem: { paddingVertical: 10 },
});
