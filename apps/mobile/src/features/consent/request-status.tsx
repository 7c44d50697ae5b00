import type { ConsentRequest, TimeOfDay } from '@wellness/domain';
import { router } from 'expo-router';
import { PaperPlaneTiltIcon } from 'phosphor-react-native/src/icons/PaperPlaneTilt';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { useState } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { ButtonRow } from '../../ui/button-row';
import { Column } from '../../ui/layout';
import { Skeleton, SkeletonGroup } from '../../ui/skeleton';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { STEP_SCENE_HEIGHT, StepScene } from '../auth/step-illustration';
import { ParentVisibilityLines } from './parent-visibility-lines';
import { RequestPreviewSheet } from './request-preview-sheet';

type PendingStatus = Exclude<ConsentRequest['status'], 'approved'> | 'none';

const SCENE_BY_STATUS: Record<PendingStatus, TimeOfDay> = {
  none: 'morning',
  requested: 'evening',
  expired: 'evening',
  declined: 'afternoon',
  revoked: 'night',
};

function openRequestForm(): void {
  router.push('/ask-parent');
}

function RequestActions({ request }: { request: ConsentRequest }) {
  const { t } = useTranslation('consent');
  const [isPreviewVisible, setIsPreviewVisible] = useState(false);
  return (
    <>
      <ButtonRow>
        <Button
          variant="secondary"
          size="small"
          icon={PaperPlaneTiltIcon}
          label={t('resend')}
          onPress={() => setIsPreviewVisible(true)}
        />
        <Button
          variant="secondary"
          size="small"
          icon={PencilSimpleIcon}
          label={t('readdress')}
          onPress={openRequestForm}
        />
      </ButtonRow>
      <RequestPreviewSheet request={request} isVisible={isPreviewVisible} onClose={() => setIsPreviewVisible(false)} />
    </>
  );
}

export function RequestStatusSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton height={STEP_SCENE_HEIGHT} />
      <Skeleton height={28} width="55%" />
      <Skeleton height={14} />
      <Skeleton height={14} width="80%" />
      <Skeleton height={44} />
    </SkeletonGroup>
  );
}

export function RequestStatus({ status, request }: { status: PendingStatus; request: ConsentRequest | null }) {
  const { t } = useTranslation('consent');
  // With large text, the visibility lines would push the actions out of view.
  const { isLargeText } = useTheme();
  const isRefused = status === 'declined' || status === 'revoked';
  const visibilityLines = !isRefused && <ParentVisibilityLines />;
  return (
    <Column gap="lg">
      <StepScene name={SCENE_BY_STATUS[status]} />
      <Column>
        <Text role="heading" aria-live="polite" variant="display">
          {t(`status.${status}.title`)}
        </Text>
        <Text color="textSecondary">
          <Trans
            t={t}
            i18nKey={`status.${status}.message`}
            values={{ email: request?.parentEmail }}
            components={{ email: <Text weight="bold" /> }}
          />
        </Text>
      </Column>
      {!isLargeText && visibilityLines}
      {request ? <RequestActions request={request} /> : <Button label={t('ask')} onPress={openRequestForm} />}
      {isLargeText && visibilityLines}
    </Column>
  );
}
