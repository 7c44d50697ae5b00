import { router, type Href } from 'expo-router';
import { BooksIcon } from 'phosphor-react-native/src/icons/Books';
import { EyeIcon } from 'phosphor-react-native/src/icons/Eye';
import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import { GraduationCapIcon } from 'phosphor-react-native/src/icons/GraduationCap';
import { HandHeartIcon } from 'phosphor-react-native/src/icons/HandHeart';
import { NoteIcon } from 'phosphor-react-native/src/icons/Note';
import { UsersIcon } from 'phosphor-react-native/src/icons/Users';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import type { Tint } from '../../ui/colors';
import { SectionHeader } from '../../ui/headings';
import type { Icon } from '../../ui/icon';
import { IconLine } from '../../ui/icon-line';
import { List, ListRow } from '../../ui/list-row';
import { spacing } from '../../ui/tokens';
import type { AudienceGroup } from './use-audience-groups';

const PRESENTATION_BY_GROUP: Record<AudienceGroup['name'], { icon: Icon; tint: Tint; href: Href }> = {
  parent: { icon: HandHeartIcon, tint: 'cbt', href: '/parent-notes' },
  supporters: { icon: NoteIcon, tint: 'study', href: '/notes' },
  members: { icon: BooksIcon, tint: 'relaxation', href: '/shared-books' },
  contacts: { icon: UsersIcon, tint: 'breathing', href: '/contacts' },
  school: { icon: GraduationCapIcon, tint: 'grounding', href: '/premium' },
};

export function AudienceCard({ name, people }: AudienceGroup) {
  const { t } = useTranslation('visibility');
  return (
    <Card>
      <SectionHeader title={t(`groups.${name}.title`)} />
      <List>
        {people.map((person) => (
          <ListRow key={person.id} avatarName={person.name} title={person.name} description={person.detail} />
        ))}
      </List>
      <IconLine icon={EyeIcon}>{t(`groups.${name}.visible`)}</IconLine>
      <IconLine icon={EyeSlashIcon}>{t(`groups.${name}.hidden`)}</IconLine>
      <Button
        variant="secondary"
        size="small"
        label={t(`groups.${name}.action`)}
        onPress={() => router.push(PRESENTATION_BY_GROUP[name].href)}
        style={styles.button}
      />
    </Card>
  );
}

export function EmptyAudienceRow({ name }: Pick<AudienceGroup, 'name'>) {
  const { t } = useTranslation('visibility');
  const { icon, tint } = PRESENTATION_BY_GROUP[name];
  return <ListRow icon={icon} tint={tint} title={t(`groups.${name}.title`)} description={t(`groups.${name}.empty`)} />;
}

const styles = StyleSheet.create({
  button: { marginTop: spacing.xs },
});
