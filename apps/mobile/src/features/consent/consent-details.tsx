import { APP_NAME } from '@wellness/domain';
import { router } from 'expo-router';
import { ArrowCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowCounterClockwise';
import { EyeIcon } from 'phosphor-react-native/src/icons/Eye';
import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { artworks } from '../../ui/artworks';
import { Button } from '../../ui/button';
import { PageHeading } from '../../ui/headings';
import { Column } from '../../ui/layout';
import { List, ListRow } from '../../ui/list-row';
import { Skeleton, SkeletonGroup } from '../../ui/skeleton';
import { StepIllustration } from '../auth/step-illustration';

const POINTS = [
  { key: 'visible', icon: EyeIcon, tint: 'study' },
  { key: 'hidden', icon: EyeSlashIcon, tint: 'breathing' },
  { key: 'withdraw', icon: ArrowCounterClockwiseIcon, tint: 'relaxation' },
] as const;

export function ConsentDetailsSkeleton() {
  return (
    <SkeletonGroup style={styles.skeleton}>
      <Column gap="md" align="center">
        <Skeleton height={132} width={132} radius={40} />
        <Skeleton height={28} width="75%" />
        <Skeleton height={28} width="60%" />
        <Skeleton height={14} width="90%" />
        <Skeleton height={14} width="80%" />
      </Column>
      {POINTS.map(({ key }) => (
        <Skeleton key={key} height={52} />
      ))}
      <Column style={styles.skeletonActions}>
        <Skeleton height={56} />
        <Skeleton height={56} />
      </Column>
    </SkeletonGroup>
  );
}

/** What a parent reads before deciding. */
export function ConsentDetails({ childName: name }: { childName: string }) {
  const { t, i18n } = useTranslation('consent-message');
  return (
    <>
      <StepIllustration artwork={artworks.mail} />
      <PageHeading
        align="center"
        title={t('request.title', { name })}
        message={t('approval.summary', { appName: APP_NAME })}
      />
      <Column gap="xxs">
        <List>
          {POINTS.map(({ key, icon, tint }) => (
            <ListRow
              key={key}
              icon={icon}
              tint={tint}
              title={t(`approval.points.${key}.title`, { name })}
              description={t(`approval.points.${key}.description`)}
            />
          ))}
        </List>
        <Button
          variant="link"
          size="small"
          label={t('approval.storage.link')}
          onPress={() =>
            router.push({ pathname: '/legal/[name]', params: { name: 'privacy', language: i18n.language } })
          }
        />
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  skeleton: { flexGrow: 1 },
  skeletonActions: { marginTop: 'auto' },
});
