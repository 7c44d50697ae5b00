import { FlowerLotusIcon } from 'phosphor-react-native/src/icons/FlowerLotus';
import { FootprintsIcon } from 'phosphor-react-native/src/icons/Footprints';
import { HeartbeatIcon } from 'phosphor-react-native/src/icons/Heartbeat';
import { MoonIcon } from 'phosphor-react-native/src/icons/Moon';
import { IconDiamond } from '../../ui/diamond';
import { Row } from '../../ui/layout';

export const HEALTH_ICONS = { sleep: MoonIcon, steps: FootprintsIcon, heart: HeartbeatIcon, mindful: FlowerLotusIcon };

export function HealthIconRow({ size = 56 }: { size?: number }) {
  return (
    <Row aria-hidden gap="xs">
      <IconDiamond icon={HEALTH_ICONS.sleep} tint="relaxation" size={size} />
      <IconDiamond icon={HEALTH_ICONS.steps} tint="study" size={size} />
      <IconDiamond icon={HEALTH_ICONS.heart} tint="cbt" size={size} />
      <IconDiamond icon={HEALTH_ICONS.mindful} tint="breathing" size={size} />
    </Row>
  );
}
