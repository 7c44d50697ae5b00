import type { UseQueryResult } from '@tanstack/react-query';
import type { InvitePreview } from '@wellness/domain';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { navigateBack } from '../../ui/navigate-back';
import { Screen } from '../../ui/screen';
import { Skeleton, SkeletonGroup } from '../../ui/skeleton';
import { StateView } from '../../ui/state-view';
import { MissingListView } from '../contacts/list-states';

/** The last screen of a link. Its default action closes it. */
export function LinkOutcomeScreen(stateProps: ComponentProps<typeof StateView>) {
  const { t } = useTranslation('common');
  return (
    <Screen navigation="close">
      <StateView action={{ label: t('actions.done'), onPress: navigateBack }} {...stateProps} />
    </Screen>
  );
}

function LinkSkeleton() {
  return (
    <SkeletonGroup style={styles.skeleton}>
      <Skeleton width={164} height={214} />
      <Skeleton width="75%" height={28} />
      <Skeleton width="90%" height={14} />
      <Skeleton width="60%" height={14} />
    </SkeletonGroup>
  );
}

interface UnavailableLinkScreenProps {
  query: UseQueryResult<InvitePreview>;
  skeleton?: ReactNode;
}

/** For a link that is loading, failed to load, or cannot be used. */
export function UnavailableLinkScreen({ query, skeleton = <LinkSkeleton /> }: UnavailableLinkScreenProps) {
  const { t } = useTranslation(['invite-message', 'invites']);
  const errorCode = query.data?.errorCode;
  if (errorCode) {
    return (
      <LinkOutcomeScreen
        kind="error"
        title={t(`linkErrors.${errorCode}.title`)}
        message={t(`linkErrors.${errorCode}.body`)}
      />
    );
  }
  return (
    <Screen navigation="close">
      <MissingListView isFullScreen query={query} errorTitle={t('invites:linkLoadFailed')} skeleton={skeleton} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
