import { CloudCheckIcon } from 'phosphor-react-native/src/icons/CloudCheck';
import { CloudWarningIcon } from 'phosphor-react-native/src/icons/CloudWarning';
import { DeviceMobileIcon } from 'phosphor-react-native/src/icons/DeviceMobile';
import type { RecordSyncStatus } from '../../data/records/record-key';
import type { Icon } from '../../ui/icon';

export const ICON_BY_SYNC_STATUS: Record<RecordSyncStatus, Icon> = {
  pending: DeviceMobileIcon,
  synced: CloudCheckIcon,
  rejected: CloudWarningIcon,
};
