import { PIN_RESET_DELAY_HOURS, type Instant } from '@wellness/domain';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../data/api/use-error-message';
import { useCurrentTime } from '../../data/use-current-time';
import { useFormatters } from '../../i18n/use-formatters';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { StateView } from '../../ui/state-view';
import { lockArtworks } from './lock-artworks';

interface PinResetStatusProps {
  pinResetAt: Instant | null;
  isPending: boolean;
  error: Error | null;
  /** Starts or completes the reset. */
  onContinue: () => void;
  onBack: () => void;
}

function getResetStage(pinResetAt: Instant | null, now: Date): 'start' | 'waiting' | 'ready' {
  if (pinResetAt === null) return 'start';
  return now.getTime() < Date.parse(pinResetAt) ? 'waiting' : 'ready';
}

export function PinResetStatus({ pinResetAt, isPending, error, onContinue, onBack }: PinResetStatusProps) {
  const { t } = useTranslation(['app-lock', 'common']);
  const { formatDate, formatTime } = useFormatters();
  const getErrorMessage = useErrorMessage();
  const stage = getResetStage(pinResetAt, useCurrentTime());
  const date = pinResetAt && formatDate(pinResetAt, 'weekdayDayMonth');
  const time = pinResetAt && formatTime(pinResetAt);

  return (
    <Screen
      onBack={onBack}
      footer={
        stage === 'waiting' ? (
          <Button label={t('common:actions.done')} onPress={onBack} />
        ) : (
          <>
            {error && <Notice kind="error" message={getErrorMessage(error)} />}
            <Button label={t(`reset.${stage}.action`)} loading={isPending} onPress={onContinue} />
          </>
        )
      }
    >
      <StateView
        kind="permission"
        artwork={lockArtworks.hourglass}
        title={t(`reset.${stage}.title`)}
        message={t(`reset.${stage}.message`, { hourCount: PIN_RESET_DELAY_HOURS, date, time })}
      >
        <Notice kind="success" message={t('reset.reassurance')} />
      </StateView>
    </Screen>
  );
}
