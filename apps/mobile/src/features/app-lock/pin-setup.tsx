import { PIN_RESET_DELAY_HOURS } from '@wellness/domain';
import { DeviceMobileIcon } from 'phosphor-react-native/src/icons/DeviceMobile';
import { EnvelopeSimpleIcon } from 'phosphor-react-native/src/icons/EnvelopeSimple';
import { HandPalmIcon } from 'phosphor-react-native/src/icons/HandPalm';
import { HourglassIcon } from 'phosphor-react-native/src/icons/Hourglass';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../data/services-context';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { PageHeading } from '../../ui/headings';
import { IconLine } from '../../ui/icon-line';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { StepIllustration } from '../auth/step-illustration';
import { lockArtworks } from './lock-artworks';
import { LockOptions } from './lock-options';
import { NewPinEntry } from './new-pin-entry';

interface PinSetupProps {
  onDone: () => void;
  /** Replaces the back button with "Not now". */
  onSkip?: () => void;
}

function PinIntroduction({ onStart, onSkip }: Pick<PinSetupProps, 'onSkip'> & { onStart: () => void }) {
  const { t } = useTranslation(['app-lock', 'common']);
  return (
    <Screen
      navigation={onSkip ? 'none' : 'back'}
      footer={
        <>
          <Button label={t('introduction.start')} onPress={onStart} />
          {onSkip && <Button variant="link" label={t('common:actions.notNow')} onPress={onSkip} />}
        </>
      }
    >
      <StepIllustration artwork={lockArtworks.lockedJournal} />
      <PageHeading title={t('introduction.title')} message={t('introduction.message')} align="center" />
      <Card>
        <Column gap="md">
          <IconLine icon={DeviceMobileIcon}>{t('introduction.phone')}</IconLine>
          <IconLine icon={EnvelopeSimpleIcon}>{t('introduction.inbox')}</IconLine>
          <IconLine icon={HourglassIcon}>{t('introduction.reset', { hourCount: PIN_RESET_DELAY_HOURS })}</IconLine>
          <IconLine icon={HandPalmIcon}>{t('introduction.cancel')}</IconLine>
        </Column>
      </Card>
    </Screen>
  );
}

export function PinSetup({ onDone, onSkip }: PinSetupProps) {
  const { t } = useTranslation(['app-lock', 'common']);
  const hasPin = useAccount().pinId !== null;
  const [isEnteringPin, setIsEnteringPin] = useState(false);
  const closeEntry = () => setIsEnteringPin(false);

  if (hasPin) {
    return (
      <Screen navigation="none" footer={<Button label={t('common:actions.done')} onPress={onDone} />}>
        <StepIllustration artwork={lockArtworks.lockedJournal} />
        <PageHeading title={t('setup.title')} message={t('setup.message')} align="center" />
        <LockOptions isPinConfirmed />
      </Screen>
    );
  }
  if (isEnteringPin) return <NewPinEntry currentPin={null} onSaved={closeEntry} onBack={closeEntry} />;
  return <PinIntroduction onStart={() => setIsEnteringPin(true)} onSkip={onSkip} />;
}
