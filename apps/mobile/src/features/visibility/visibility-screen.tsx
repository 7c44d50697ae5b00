import { router } from 'expo-router';
import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { LockKeyIcon } from 'phosphor-react-native/src/icons/LockKey';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { artworks } from '../../ui/artworks';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { PageHeading } from '../../ui/headings';
import { IconLine } from '../../ui/icon-line';
import { Illustration } from '../../ui/illustration';
import { Column, Row } from '../../ui/layout';
import { List } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { useIsWindowShort } from '../../ui/progress-screen';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { MissingListView } from '../contacts/list-states';
import { usePullToRefresh } from '../sync/use-pull-to-refresh';
import { AudienceCard, EmptyAudienceRow } from './audience-card';
import { useAudienceGroups } from './use-audience-groups';

function AudienceList() {
  const { t } = useTranslation('visibility');
  const { groups, queries } = useAudienceGroups();
  // A partial list would state that nobody is in a group that only failed to load.
  const incompleteQuery = queries.find(({ data }) => data === undefined);
  if (incompleteQuery) {
    const refetchAll = () => queries.forEach((query) => void query.refetch());
    return <MissingListView query={incompleteQuery} errorTitle={t('loadFailed')} onRetry={refetchAll} />;
  }
  return (
    <>
      {queries.some(({ isRefetchError }) => isRefetchError) && <Notice icon={CloudSlashIcon} message={t('outdated')} />}
      {groups.map((group) => group.people.length > 0 && <AudienceCard key={group.name} {...group} />)}
      <List>
        {groups.map(({ name, people }) => people.length === 0 && <EmptyAudienceRow key={name} name={name} />)}
      </List>
    </>
  );
}

export function VisibilityScreen() {
  const { t } = useTranslation('visibility');
  const isWindowShort = useIsWindowShort();
  const refreshProps = usePullToRefresh();
  return (
    <Screen {...refreshProps}>
      <PageHeading title={t('title')} />
      <Card color="successContainer">
        <Row gap="md">
          {!isWindowShort && <Illustration artwork={artworks.emptyPermission} width={100} />}
          <Column gap="xxs" style={styles.summary}>
            <Text role="heading" variant="heading">
              {t('private.title')}
            </Text>
            <Text variant="bodySmall">{t('private.message')}</Text>
          </Column>
        </Row>
      </Card>
      <AudienceList />
      <Column gap="xs">
        <IconLine icon={LockKeyIcon}>{t('storage')}</IconLine>
        <Button variant="link" size="small" label={t('privacyNotice')} onPress={() => router.push('/legal/privacy')} />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({ summary: { flex: 1 } });
