import type { UseQueryResult } from '@tanstack/react-query';
import type { InvitePreview } from '@wellness/domain';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { navigateBack } from '../../ui/navigate-back';
import { Screen } from '../../ui/screen';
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

/** For a link that is loading, failed to load, or cannot be used. */
export function UnavailableLinkScreen({ query }: { query: UseQueryResult<InvitePreview> }) {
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
      <MissingListView isFullScreen query={query} errorTitle={t('invites:linkLoadFailed')} />
    </Screen>
  );
}
