import { CREDIT_GROUPS, type CreditGroup } from '@wellness/domain';
import { ClipboardTextIcon } from 'phosphor-react-native/src/icons/ClipboardText';
import { CodeIcon } from 'phosphor-react-native/src/icons/Code';
import { LifebuoyIcon } from 'phosphor-react-native/src/icons/Lifebuoy';
import { ScrollIcon } from 'phosphor-react-native/src/icons/Scroll';
import { ShapesIcon } from 'phosphor-react-native/src/icons/Shapes';
import { TextAaIcon } from 'phosphor-react-native/src/icons/TextAa';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { artworks } from '../../ui/artworks';
import { Button } from '../../ui/button';
import { PageHeading } from '../../ui/headings';
import { List, ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { Sheet } from '../../ui/sheet';
import { StepIllustration } from '../auth/step-illustration';

const APPEARANCE_BY_GROUP = {
  instruments: { icon: ClipboardTextIcon, tint: 'breathing' },
  trainingData: { icon: LifebuoyIcon, tint: 'cbt' },
  fonts: { icon: TextAaIcon, tint: 'study' },
  icons: { icon: ShapesIcon, tint: 'grounding' },
  libraries: { icon: CodeIcon, tint: 'relaxation' },
  licenseTexts: { icon: ScrollIcon, tint: 'breathing' },
} as const;

export function LicensesView() {
  const { t } = useTranslation(['legal-notices', 'common']);
  const [openGroup, setOpenGroup] = useState<CreditGroup | null>(null);
  const closeGroup = () => setOpenGroup(null);

  return (
    <Screen>
      <StepIllustration artwork={artworks.emptyTrends} />
      <PageHeading title={t('licenses.title')} message={t('licenses.introduction')} align="center" />
      <List>
        {CREDIT_GROUPS.map((group) => (
          <ListRow
            key={group.id}
            title={t(`licenses.groups.${group.id}`)}
            {...APPEARANCE_BY_GROUP[group.id]}
            onPress={() => setOpenGroup(group)}
          />
        ))}
      </List>
      {openGroup && (
        <Sheet
          isVisible
          onClose={closeGroup}
          title={t(`licenses.groups.${openGroup.id}`)}
          footer={<Button variant="secondary" label={t('common:actions.done')} onPress={closeGroup} />}
        >
          <List>
            {openGroup.credits.map(({ name, notice }) => (
              <ListRow key={name} title={name} description={notice} />
            ))}
          </List>
        </Sheet>
      )}
    </Screen>
  );
}
