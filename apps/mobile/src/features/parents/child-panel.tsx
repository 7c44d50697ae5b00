import type { LinkedChild } from '@wellness/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { artworks } from '../../ui/artworks';
import { Avatar } from '../../ui/avatar';
import { Card } from '../../ui/card';
import { Illustration } from '../../ui/illustration';
import { Row } from '../../ui/layout';
import { List } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import { ConsentSwitch } from './consent-switch';
import { ContactOfferSwitch } from './contact-offer-switch';
import { NoteComposer } from './note-composer';
import type { NoteForm } from './use-note-form';

function PrivacyCard({ name }: { name: string }) {
  const { t } = useTranslation('consent-message');
  const { isLargeText } = useTheme();
  return (
    <Card color="successContainer" style={styles.privacyCard}>
      <Row>
        {!isLargeText && <Illustration artwork={artworks.emptyPermission} width={92} />}
        <View style={styles.text}>
          <Text variant="bodySmall" weight="semibold">
            {t('dashboard.privacyTitle', { name })}
          </Text>
          <Text variant="bodySmall">{t('dashboard.privacyBody')}</Text>
        </View>
      </Row>
    </Card>
  );
}

export function ChildPanel({ child, noteForm }: { child: LinkedChild; noteForm: NoteForm }) {
  const { t } = useTranslation('consent-message');
  return (
    <>
      <Card style={styles.childCard}>
        <Row gap="md">
          <Avatar name={child.name} size={52} />
          <View style={styles.text}>
            <Text role="heading" variant="title">
              {child.name}
            </Text>
            <Text variant="bodySmall" color="textSecondary">
              {t(child.hasConsent ? 'dashboard.linked' : 'dashboard.paused')}
            </Text>
          </View>
        </Row>
        <List>
          <ConsentSwitch child={child} />
          <ContactOfferSwitch child={child} />
        </List>
      </Card>
      {child.hasConsent && <NoteComposer form={noteForm} />}
      <PrivacyCard name={child.name} />
    </>
  );
}

const styles = StyleSheet.create({
  childCard: { paddingBottom: spacing.xs },
  privacyCard: { padding: spacing.md },
  text: { flex: 1 },
});
