import type { JoinRequest } from '@wellness/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useErrorMessage } from '../../data/api/use-error-message';
import { Button } from '../../ui/button';
import { ButtonRow } from '../../ui/button-row';
import { Card } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';
import { useApproveJoinRequest, useDiscardJoinRequest } from './use-books';

export function JoinRequestCard({ bookId, request }: { bookId: string; request: JoinRequest }) {
  const { t } = useTranslation('shared-books');
  const getErrorMessage = useErrorMessage();
  const approval = useApproveJoinRequest();
  const refusal = useDiscardJoinRequest();
  const ids = { bookId, userId: request.id };
  const error = approval.error ?? refusal.error;
  return (
    <Card style={styles.card}>
      <ListRow
        avatarName={request.name}
        title={t('request.title', { name: request.name })}
        description={t('request.description', { name: request.inviteName })}
      />
      <Text variant="bodySmall" style={styles.caution}>
        {t('request.caution')}
      </Text>
      {error && <Notice kind="error" message={getErrorMessage(error)} />}
      <ButtonRow>
        <Button
          size="small"
          label={t('request.approve')}
          loading={approval.isPending}
          disabled={refusal.isPending}
          onPress={() => approval.mutate(ids)}
        />
        <Button
          size="small"
          variant="secondary"
          label={t('request.decline')}
          loading={refusal.isPending}
          disabled={approval.isPending}
          onPress={() => refusal.mutate(ids)}
        />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.sm },
  caution: { marginTop: -spacing.xs, marginBottom: spacing.xs },
});
