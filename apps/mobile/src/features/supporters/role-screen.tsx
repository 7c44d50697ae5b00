import type { SignUpProfile } from '@wellness/domain';
import { Redirect, router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { artworks } from '../../ui/artworks';
import { Button } from '../../ui/button';
import { RadioGroup } from '../../ui/choice';
import { PageHeading } from '../../ui/headings';
import { Screen } from '../../ui/screen';
import { useAuthFlow } from '../auth/auth-flow';
import { StepIllustration } from '../auth/step-illustration';

const SIGN_UP_ROLES = ['supporter', 'youth'] as const;

/** A sign-up step for an adult who arrived from an invite. */
export function RoleScreen() {
  const { t } = useTranslation(['supporters', 'common']);
  const profile = useAuthFlow((flow) => flow.profile);
  const [role, setRole] = useState<SignUpProfile['role'] | null>(null);
  if (profile === null) return <Redirect href="/sign-up" />;

  function submitRole() {
    if (role === null) return;
    useAuthFlow.setState({ role });
    router.push('/data-consent');
  }

  return (
    <Screen footer={<Button label={t('common:actions.continue')} disabled={role === null} onPress={submitRole} />}>
      <StepIllustration artwork={artworks.emptyJournal} />
      <PageHeading title={t('role.title')} message={t('role.message')} />
      <RadioGroup
        label={t('role.title')}
        options={SIGN_UP_ROLES.map((value) => ({
          value,
          label: t(`role.${value}.label`),
          description: t(`role.${value}.description`),
        }))}
        value={role}
        onChange={setRole}
      />
    </Screen>
  );
}
